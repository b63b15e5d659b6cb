import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Badge } from '@/components/ui/Marks';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { subscriptionsCopy as copy } from '@/constants/copy/subscriptions';
import type { SubscriptionRow } from '@/rules/subscriptions/rows';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors/records';
import type { SubscriptionChoice } from '@/types/vocabulary';
import { dateText } from '@/utils/format/dates';
import { dotted } from '@/utils/format/dotted';
import { priceText } from '@/utils/format/prices';

interface Props {
  row: SubscriptionRow;
  onChoose: (row: SubscriptionRow, choice: SubscriptionChoice) => void;
  onCancel: (row: SubscriptionRow) => void;
}

export function SubscriptionCard({ row, onChoose, onCancel }: Props): ReactElement {
  const today = useAppSelector(selectToday);
  const { status, flag, currency } = row;
  const choose = (choice: SubscriptionChoice) => (): void => onChoose(row, choice);
  const isRunning = !row.isCancelled;
  return (
    <Card testID="subscription-row">
      <Row spread wrap>
        <Text variant="heading">{row.merchant}</Text>
        <Text variant="amount">{priceText(row)}</Text>
      </Row>
      <Row wrap>
        <Badge label={copy.cadences[row.cadence]} />
        <Badge
          label={copy.statuses[isRunning ? status : 'cancelled']}
          tone={isRunning ? 'textMuted' : 'accent'}
        />
        {row.demo && <Badge label={common.demo} />}
      </Row>
      <Text variant="caption" color="textMuted">
        {dotted(
          copy.last(dateText(row.lastChargeDate, today)),
          row.isRecent && isRunning && copy.next(dateText(row.nextExpectedDate, today)),
        )}
      </Text>
      {flag && (
        <Notice
          text={
            flag === 'charged_again'
              ? copy.chargedAgain
              : copy.priceRose(priceText({ amountMinor: row.choice?.amountMinor ?? 0, currency }))
          }
        />
      )}
      <Row wrap>
        {status !== 'kept' && (
          <Button grow kind="secondary" label={copy.keep} onPress={choose('kept')} />
        )}
        {isRunning && (
          <Button grow kind="secondary" label={copy.cancel} onPress={() => onCancel(row)} />
        )}
      </Row>
      <Row wrap spread>
        {isRunning && (
          <Button kind="plain" label={copy.markCancelled} onPress={choose('cancelled')} />
        )}
        {status !== 'dismissed' && (
          <Button kind="plain" label={copy.dismiss} onPress={choose('dismissed')} />
        )}
      </Row>
    </Card>
  );
}
