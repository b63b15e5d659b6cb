import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/Card';
import { Message } from '@/components/ui/Message';
import { Screen } from '@/components/ui/Screen';
import { subscriptionsCopy as copy } from '@/constants/copy/subscriptions';
import type { SubscriptionRow } from '@/rules/subscriptions/rows';
import { useAppSelector } from '@/store/hooks';
import { selectSubscriptions } from '@/store/selectors/insights';
import { SubscriptionCard } from './SubscriptionCard';

export function SubscriptionsScreen(): ReactElement {
  const rows = useAppSelector(selectSubscriptions);
  const [showsDismissed, setShowsDismissed] = useState(false);
  const listed = rows.filter(({ status }) => status !== 'dismissed');
  const dismissed = rows.filter(({ status }) => status === 'dismissed');
  const stale = listed.filter(({ isRecent }) => !isRecent);
  const cards = (some: SubscriptionRow[]): ReactElement[] =>
    some.map((row) => <SubscriptionCard key={row.id} row={row} />);
  return (
    <Screen kind="page" title={copy.title}>
      {listed.length === 0 && (
        <Message icon="Repeat" title={copy.emptyTitle} body={copy.emptyBody} />
      )}
      {cards(listed.filter(({ isRecent }) => isRecent))}
      {stale.length > 0 && <SectionTitle>{copy.stale}</SectionTitle>}
      {cards(stale)}
      {dismissed.length > 0 &&
        (showsDismissed ? (
          <SectionTitle>{copy.dismissed}</SectionTitle>
        ) : (
          <Button
            kind="plain"
            label={copy.showDismissed(dismissed.length)}
            onPress={() => setShowsDismissed(true)}
          />
        ))}
      {showsDismissed && cards(dismissed)}
    </Screen>
  );
}
