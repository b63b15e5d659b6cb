import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { PurchaseList } from '@/components/shared/PurchaseList';
import { Message } from '@/components/ui/Message';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { insightsCopy as copy } from '@/constants/copy/insights';
import { FACET_KINDS, PERIODS, purchasesBehind, spanOf } from '@/rules/insights/facets';
import { useAppSelector } from '@/store/hooks';
import { selectPurchases } from '@/store/selectors/purchases';
import { selectToday } from '@/store/selectors/records';
import { facetName } from './facetText';

/** The purchases behind one bar or pattern. */
export function EvidenceScreen(): ReactElement {
  const params = useLocalSearchParams();
  const kind = FACET_KINDS.find((known) => known === params.kind) ?? 'category';
  const period = PERIODS.find((known) => known === params.period) ?? 'all';
  const value = String(params.value);
  const all = useAppSelector(selectPurchases);
  const today = useAppSelector(selectToday);
  const purchases = useMemo(
    () => purchasesBehind(all, { kind, value }, spanOf(period, today)),
    [all, kind, value, period, today],
  );
  const regrets = purchases.filter(({ rating }) => rating === 'regret').length;
  return (
    <Screen
      kind="page"
      isFixed
      title={facetName({ kind, value, name: purchases[0]?.merchant })}
      overline={kind === 'month' ? undefined : copy.periods[period]}
    >
      <Text color="textMuted">{copy.evidenceSummary({ rated: purchases.length, regrets })}</Text>
      <PurchaseList
        purchases={purchases}
        empty={
          <Message icon="Receipt" title={copy.evidenceEmptyTitle} body={copy.evidenceEmptyBody} />
        }
      />
    </Screen>
  );
}
