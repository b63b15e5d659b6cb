import { useEffect } from 'react';
import type { ShownPurchase } from '@/rules/merchants/shown';
import type { Search } from '@/rules/search/search';
import { useAppSelector } from '@/store/hooks';
import { selectSearch } from '@/store/selectors/search';

/** Gets the search ready a little in each frame, so that the first key is as quick as the rest. */
export function usePreparedSearch(): Search<ShownPurchase> {
  const search = useAppSelector(selectSearch);
  useEffect(() => {
    let frame: number;
    const goOn = (steps: readonly (() => void)[]): void => {
      frame = requestAnimationFrame(() => {
        steps[0]?.();
        if (steps.length > 1) goOn(steps.slice(1));
      });
    };
    // The first frame is the list's own.
    frame = requestAnimationFrame(() => goOn(search.preparations));
    return () => cancelAnimationFrame(frame);
  }, [search]);
  return search;
}
