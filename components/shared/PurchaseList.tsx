import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { groupByDay, newestFirst } from '@/rules/purchases';
import type { Purchase } from '@/rules/records';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors/records';
import type { Day } from '@/types/values';
import { dayText } from '@/utils/format/dates';
import { PurchaseRow } from './PurchaseRow';
import { PurchaseSheet } from './PurchaseSheet';

/** Purchases under their days, newest first. Only the rows near the screen are rendered. */
export function PurchaseList({
  purchases,
  empty,
}: {
  purchases: readonly Purchase[];
  empty: ReactElement;
}): ReactElement {
  const today = useAppSelector(selectToday);
  const [opened, setOpened] = useState<Purchase>();
  const items = useMemo(
    () =>
      groupByDay(purchases).flatMap((group): (Day | Purchase)[] => [
        group.day,
        ...group.purchases.sort(newestFirst),
      ]),
    [purchases],
  );
  return (
    <>
      <FlatList
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? `day/${item}` : item.id)}
        initialNumToRender={12}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={empty}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Text
              variant="overline"
              color="textMuted"
              role="heading"
              aria-level={2}
              style={styles.day}
            >
              {dayText(item, today)}
            </Text>
          ) : (
            <PurchaseRow purchase={item} onOpen={setOpened} />
          )
        }
      />
      {opened && <PurchaseSheet purchase={opened} onClosed={() => setOpened(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({ day: { paddingVertical: SPACE.tight } });
