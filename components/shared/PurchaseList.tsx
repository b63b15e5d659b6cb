import { memo, useCallback, useMemo, useState, type ReactElement, type Ref } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { spendingOf } from '@/rules/money';
import { groupByDay, newestFirst, type DayOfPurchases } from '@/rules/purchases';
import type { Purchase } from '@/rules/records';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors/records';
import { selectCurrency } from '@/store/selectors/settings';
import { dayText } from '@/utils/format/dates';
import { totalsText } from '@/utils/format/prices';
import { useAfterPaint } from '@/utils/useAfterPaint';
import { PurchaseRow } from './PurchaseRow';
import { PurchaseSheet } from './PurchaseSheet';

type Item = DayOfPurchases | Purchase;

/** Days are put in order only as the user scrolls towards them. */
const ITEMS_PER_PAGE = 400;
/** A day's heading takes the room of half a row. */
const ROWS_ON_SCREEN = 9.5;
const ITEMS_ON_SCREEN = 12;

function itemsOf(days: readonly DayOfPurchases[], wanted: number): Item[] {
  let items: Item[] = [];
  for (const day of days) {
    if (items.length >= wanted) break;
    items = items.concat(day, day.purchases.sort(newestFirst));
  }
  return items;
}

function screenfulOf(days: readonly DayOfPurchases[]): Item[] {
  let rows = 0;
  return itemsOf(days, ITEMS_ON_SCREEN).filter(
    (item) => (rows += 'day' in item ? 0.5 : 1) <= ROWS_ON_SCREEN,
  );
}

const keyOf = (item: Item): string => ('day' in item ? `day/${item.day}` : item.id);

const DayHeading = memo(function DayHeading({ day, purchases }: DayOfPurchases): ReactElement {
  const today = useAppSelector(selectToday);
  const currency = useAppSelector(selectCurrency);
  return (
    <Row testID="purchase-day" spread wrap gap={0} style={styles.day}>
      <Text variant="overline" color="textMuted" role="heading" aria-level={2}>
        {dayText(day, today)}
      </Text>
      <Text variant="label" color="textMuted">
        {totalsText(spendingOf(purchases), currency, ' · ')}
      </Text>
    </Row>
  );
});

interface Props {
  purchases: readonly Purchase[];
  empty: ReactElement;
  /** Scrolls away with the list. */
  header?: ReactElement;
  /** When this changes, one screenful shows first and the rest follows. */
  searchKey?: string;
  ref?: Ref<FlatList>;
}

/** Purchases under their days, newest first. Only the rows near the screen are rendered. */
export function PurchaseList({ purchases, empty, header, searchKey, ref }: Props): ReactElement {
  const [opened, setOpened] = useState<Purchase>();
  const [wanted, setWanted] = useState(ITEMS_PER_PAGE);
  const days = useMemo(() => groupByDay(purchases), [purchases]);
  const isNewSearch = useAfterPaint(searchKey, searchKey) !== searchKey;
  const items = useMemo(
    () => (isNewSearch ? screenfulOf(days) : itemsOf(days, wanted)),
    [days, wanted, isNewSearch],
  );
  const renderItem = useCallback(
    ({ item }: { item: Item }) =>
      'day' in item ? <DayHeading {...item} /> : <PurchaseRow purchase={item} onOpen={setOpened} />,
    [],
  );
  return (
    <>
      <FlatList
        ref={ref}
        data={items}
        keyExtractor={keyOf}
        initialNumToRender={ITEMS_ON_SCREEN}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        onEndReached={() => setWanted(Math.max(wanted, items.length + ITEMS_PER_PAGE))}
        onEndReachedThreshold={5}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        renderItem={renderItem}
      />
      {opened && <PurchaseSheet purchase={opened} onClosed={() => setOpened(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: SPACE.tight, columnGap: SPACE.tight },
});
