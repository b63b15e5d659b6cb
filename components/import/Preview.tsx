import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CurrencySheet } from '@/components/ui/CurrencySheet';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { FATE_COPY, importCopy as copy } from '@/constants/copy/imports';
import type { Fate } from '@/rules/imports/statementRows';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors/records';
import { spanText } from '@/utils/format/dates';
import { dotted } from '@/utils/format/dotted';
import { totalsText } from '@/utils/format/prices';
import { Paged } from './Paged';
import { Progress } from './Progress';
import { Questions } from './Questions';
import { RowLine } from './RowLine';
import { RowsSheet } from './RowsSheet';
import type { Import, Previewed } from './useImport';

const SAMPLES = 4;
const LEFT_OUT: Fate[] = [
  'known',
  'deleted',
  'transfer',
  'cash',
  'fee',
  'pending',
  'income',
  'refund',
];

export function Preview({ flow, previewed }: { flow: Import; previewed: Previewed }): ReactElement {
  const today = useAppSelector(selectToday);
  const [sheet, setSheet] = useState<Fate | 'currency'>();
  const { reading, answers, proposal } = previewed;
  const { rows, questions, unread, assumedCurrency } = reading;
  const { rowsBy, totals, span, plan, merchantOf } = proposal;
  const added = rowsBy.get('added') ?? [];
  const leftOut = LEFT_OUT.filter((fate) => rowsBy.has(fate));
  const currencies = [...new Set(rows.map(({ currency }) => currency))];
  const fateRow = (fate: Fate): ReactElement => (
    <ListRow
      key={fate}
      label={FATE_COPY[fate].name}
      note={FATE_COPY[fate].why}
      value={String(rowsBy.get(fate)?.length)}
      onPress={() => setSheet(fate)}
    />
  );
  return (
    <Screen
      kind="page"
      title={copy.title}
      onBack={flow.startOver}
      footer={
        <Progress flow={flow}>
          <Button
            testID="import-confirm"
            label={copy.confirm(added.length)}
            onPress={() => flow.confirm(previewed)}
          />
        </Progress>
      }
    >
      <Column testID="import-preview">
        {questions.length > 0 && (
          <Questions
            questions={questions}
            answers={answers}
            onAnswer={(given) => flow.answer(previewed, given)}
          />
        )}
        <Card title={copy.found(added.length)}>
          {added[0] && <Text variant="figure">{totalsText(totals, added[0].currency)}</Text>}
          <Text variant="caption" color="textMuted">
            {dotted(spanText(span, today), !assumedCurrency && currencies.join(', '))}
          </Text>
          {plan.typedCount > 0 && (
            <Text variant="caption" color="textMuted">
              {copy.meetsTyped(plan.typedCount)}
            </Text>
          )}
          {assumedCurrency && (
            <ListRow
              label={copy.currency}
              note={copy.currencyAssumed}
              value={assumedCurrency}
              onPress={() => setSheet('currency')}
            />
          )}
          {rowsBy.has('refunding') && fateRow('refunding')}
        </Card>
        {added.length > 0 && (
          <Card title={copy.samples}>
            {added.slice(0, SAMPLES).map((row) => (
              <RowLine key={row.index} row={row} merchant={merchantOf(row).fields} />
            ))}
            {(added.length > SAMPLES || proposal.takenIn.size > 0) && (
              <Button kind="plain" label={copy.showAll} onPress={() => setSheet('added')} />
            )}
          </Card>
        )}
        {unread.length > 0 && (
          <Card title={copy.unread(unread.length)}>
            <Paged items={unread} atFirst={SAMPLES}>
              {({ line, reason }, index) => (
                <Text key={index} variant="caption" color="warning">
                  {copy.unreadLine(line, reason)}
                </Text>
              )}
            </Paged>
          </Card>
        )}
        {leftOut.length > 0 && <Card title={copy.leftOut}>{leftOut.map(fateRow)}</Card>}
      </Column>
      {sheet === 'currency' && assumedCurrency && (
        <CurrencySheet
          currency={assumedCurrency}
          onChoose={(currency) => flow.answer(previewed, { currency })}
          onClosed={() => setSheet(undefined)}
        />
      )}
      {sheet && sheet !== 'currency' && (
        <RowsSheet
          fate={sheet}
          proposal={proposal}
          onClosed={(takenIn) => {
            setSheet(undefined);
            if (takenIn !== proposal.takenIn) flow.takeIn(previewed, takenIn);
          }}
        />
      )}
    </Screen>
  );
}
