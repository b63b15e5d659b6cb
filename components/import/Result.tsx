import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Message } from '@/components/ui/Message';
import { Screen } from '@/components/ui/Screen';
import { common } from '@/constants/copy/common';
import { importCopy as copy } from '@/constants/copy/imports';
import type { Fate } from '@/rules/imports/statementRows';
import type { Proposal } from '@/store/actions/importStatement';
import { useAppSelector } from '@/store/hooks';
import { selectSetAsideCount, selectToRateCount } from '@/store/selectors/review';
import type { Import } from './useImport';

interface Props {
  flow: Import;
  proposal: Proposal;
  onFinished: (next: 'cards' | 'back') => void;
}

export function Result({ flow, proposal: { rowsBy, plan }, onFinished }: Props): ReactElement {
  const toRate = useAppSelector(selectToRateCount);
  const setAside = useAppSelector(selectSetAsideCount);
  const count = (fate: Fate): number => rowsBy.get(fate)?.length ?? 0;
  const sentences = [
    plan.typedCount > 0 && copy.meetsTyped(plan.typedCount),
    count('known') > 0 && copy.wereKnown(count('known')),
    count('refunding') > 0 && copy.wereRefunded(count('refunding')),
    toRate > 0 && copy.toRate(toRate),
    count('added') > 0 && setAside > 0 && copy.setAside,
  ];
  const next = toRate + setAside > 0 ? 'cards' : 'back';
  return (
    <Screen kind="page" title={copy.title} onBack={() => onFinished('back')}>
      <Column testID="import-result" role="status">
        <Message
          icon="Check"
          title={copy.added(count('added'))}
          body={sentences.filter(Boolean).join(' ') || copy.nothingChanged}
        >
          <Button
            testID="import-rate"
            label={next === 'cards' ? copy.rate : common.done}
            onPress={() => onFinished(next)}
          />
          <Button kind="secondary" label={copy.importAnother} onPress={flow.startOver} />
        </Message>
      </Column>
    </Screen>
  );
}
