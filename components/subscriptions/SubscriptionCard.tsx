import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Badge } from '@/components/ui/Marks';
import { Notice, RequestProblem } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { subscriptionsCopy as copy } from '@/constants/copy/subscriptions';
import { cancelPageOf, GENERIC_CANCEL_STEPS } from '@/data/cancelGuides';
import type { SubscriptionRow } from '@/rules/subscriptions/rows';
import { reviewSubscription } from '@/store/actions/subscriptions';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors/records';
import type { SubscriptionChoice } from '@/types/vocabulary';
import { dateText } from '@/utils/format/dates';
import { dotted } from '@/utils/format/dotted';
import { priceText } from '@/utils/format/prices';
import { useRequest } from '@/utils/useRequest';

function CancelSteps({
  merchant,
  onCancelled,
  onClosed,
}: {
  merchant: string;
  onCancelled: () => void;
  onClosed: () => void;
}): ReactElement {
  const request = useRequest();
  const page = cancelPageOf(merchant);
  return (
    <Sheet
      title={copy.howTo(merchant)}
      onClosed={onClosed}
      action={(close) => <Button kind="plain" label={common.close} onPress={() => close()} />}
    >
      {(close) => (
        <>
          {GENERIC_CANCEL_STEPS.map((step, index) => (
            <Text key={step}>{`${index + 1}. ${step}`}</Text>
          ))}
          {page && (
            <Text variant="caption" color="textMuted" selectable>
              {page}
            </Text>
          )}
          {page && (
            <Button
              kind="secondary"
              label={copy.openPage}
              onPress={() => request.run(() => Linking.openURL(`https://${page}`))}
            />
          )}
          <RequestProblem request={request} />
          <Button
            label={copy.markCancelled}
            onPress={() =>
              close(() => {
                onClosed();
                onCancelled();
              })
            }
          />
        </>
      )}
    </Sheet>
  );
}

export function SubscriptionCard({ row }: { row: SubscriptionRow }): ReactElement {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const [showsSteps, setShowsSteps] = useState(false);
  const { status, flag, currency } = row;
  const choose = (choice: SubscriptionChoice) => (): void =>
    dispatch(reviewSubscription(row, choice));
  const isRunning = status !== 'cancelled';
  return (
    <Card testID="subscription-row">
      <Row spread wrap>
        <Text variant="heading">{row.merchant}</Text>
        <Text variant="amount">{priceText(row)}</Text>
      </Row>
      <Row wrap>
        <Badge label={copy.cadences[row.cadence]} />
        <Badge label={copy.statuses[status]} tone={isRunning ? 'textMuted' : 'accent'} />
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
              : copy.priceRose(priceText({ amountMinor: row.reviewedAmountMinor ?? 0, currency }))
          }
        />
      )}
      <Row wrap>
        {status !== 'kept' && (
          <Button grow kind="secondary" label={copy.keep} onPress={choose('kept')} />
        )}
        {isRunning && (
          <Button
            grow
            kind="secondary"
            label={copy.cancel}
            onPress={() => {
              choose('cancel_pending')();
              setShowsSteps(true);
            }}
          />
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
      {showsSteps && (
        <CancelSteps
          merchant={row.merchant}
          onCancelled={choose('cancelled')}
          onClosed={() => setShowsSteps(false)}
        />
      )}
    </Card>
  );
}
