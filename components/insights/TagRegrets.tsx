import { useState, type ReactElement } from 'react';
import { RegretSheet } from '@/components/shared/RegretSheet';
import { Button } from '@/components/ui/Button';
import { SheetWindow } from '@/components/ui/SheetWindow';
import { insightsCopy as copy } from '@/constants/copy/insights';
import { spanOf, type Period } from '@/rules/insights/facets';
import { lacksTags, newestFirst } from '@/rules/purchases';
import type { Purchase } from '@/rules/records';
import { useAppStore } from '@/store/hooks';
import { selectPurchases } from '@/store/selectors/purchases';
import { selectToday } from '@/store/selectors/records';

/** Goes through the regrets that lack a mood or trigger, one after another. */
export function TagRegrets({ count, period }: { count: number; period: Period }): ReactElement {
  const store = useAppStore();
  const [{ regrets, index }, setRun] = useState<{ regrets: Purchase[]; index: number }>({
    regrets: [],
    index: 0,
  });
  const purchase = regrets[index];
  const begin = (): void => {
    const { from, to } = spanOf(period, selectToday(store.getState()));
    const untagged = selectPurchases(store.getState()).filter(
      (it) => lacksTags(it) && it.date >= from && it.date <= to,
    );
    setRun({ regrets: untagged.sort(newestFirst), index: 0 });
  };
  return (
    <>
      {count > 0 && (
        <Button kind="secondary" icon="Pencil" label={copy.tagRegrets(count)} onPress={begin} />
      )}
      {purchase && (
        <SheetWindow>
          <RegretSheet
            key={purchase.id}
            purchase={purchase}
            closesWhenFull
            note={copy.tagPosition(index + 1, regrets.length)}
            onFinished={() => setRun({ regrets, index: index + 1 })}
            onClosed={() => setRun({ regrets: [], index: 0 })}
          />
        </SheetWindow>
      )}
    </>
  );
}
