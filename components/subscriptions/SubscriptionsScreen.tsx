import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card, SectionTitle } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Stat } from '@/components/ui/Marks';
import { Message } from '@/components/ui/Message';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { subscriptionsCopy as copy } from '@/constants/copy/subscriptions';
import { runningCost, type SubscriptionRow } from '@/rules/subscriptions/rows';
import { reviewSubscription } from '@/store/actions/subscriptions';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { UNDO_MS } from '@/store/queue';
import { selectCurrency } from '@/store/selectors/settings';
import { selectSubscriptions } from '@/store/selectors/subscriptions';
import type { SubscriptionChoice } from '@/types/vocabulary';
import { totalsText } from '@/utils/format/prices';
import { showToast } from '@/utils/toast';
import { CancelSteps } from './CancelSteps';
import { SubscriptionCard } from './SubscriptionCard';

type Section = 'current' | 'habits' | 'stale' | 'dismissed';

function sectionOf({ flag, status, isRecent, mayBeHabit }: SubscriptionRow): Section {
  if (status === 'dismissed') return 'dismissed';
  if (mayBeHabit) return 'habits';
  return isRecent || flag ? 'current' : 'stale';
}

function RunningCost({ rows }: { rows: SubscriptionRow[] }): ReactElement | null {
  const currency = useAppSelector(selectCurrency);
  const { month, year } = runningCost(rows);
  if (Object.keys(year).length === 0) return null;
  return (
    <Card testID="subscription-totals">
      <Row>
        <Stat label={copy.perMonth} value={totalsText(month, currency)} />
        <Stat label={copy.perYear} value={totalsText(year, currency)} />
      </Row>
      <Text variant="caption" color="textMuted">
        {copy.totalNote}
      </Text>
    </Card>
  );
}

export function SubscriptionsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const rows = useAppSelector(selectSubscriptions);
  const [showsDismissed, setShowsDismissed] = useState(false);
  const [cancellingId, setCancellingId] = useState<string>();
  const cancelling = rows.find(({ id }) => id === cancellingId);
  const dismissed = rows.filter(({ status }) => status === 'dismissed').length;

  const choose = (row: SubscriptionRow, choice: SubscriptionChoice): void => {
    const undo = dispatch(reviewSubscription(row, choice));
    showToast(copy.chosen(row.merchant, copy.statuses[choice]), {
      action: { label: common.undo, onPress: undo },
      lasts: UNDO_MS,
    });
  };
  const section = (name: Section): ReactElement[] => {
    const cards = rows
      .filter((row) => sectionOf(row) === name)
      .map((row) => (
        <SubscriptionCard
          key={row.id}
          row={row}
          onChoose={choose}
          onCancel={({ id }) => setCancellingId(id)}
        />
      ));
    if (name === 'current' || cards.length === 0) return cards;
    return [<SectionTitle key={name}>{copy[name]}</SectionTitle>, ...cards];
  };
  return (
    <Screen kind="page" title={copy.title}>
      {rows.length === dismissed && (
        <Message icon="Repeat" title={copy.emptyTitle} body={copy.emptyBody} />
      )}
      <RunningCost rows={rows} />
      {section('current')}
      {section('habits')}
      {section('stale')}
      {showsDismissed
        ? section('dismissed')
        : dismissed > 0 && (
            <Button
              kind="plain"
              label={copy.showDismissed(dismissed)}
              onPress={() => setShowsDismissed(true)}
            />
          )}
      {cancelling && (
        <CancelSteps
          merchant={cancelling.merchant}
          onCancelled={() => {
            setCancellingId(undefined);
            choose(cancelling, 'cancelled');
          }}
          onClosed={() => {
            setCancellingId(undefined);
            // Reading the steps overwrites no choice, and clears no flag.
            if (cancelling.status === 'detected' && !cancelling.flag)
              choose(cancelling, 'cancel_pending');
          }}
        />
      )}
    </Screen>
  );
}
