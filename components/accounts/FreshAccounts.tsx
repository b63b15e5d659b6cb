import { useEffect } from 'react';
import { device } from '@/services/device';
import { keepAccountsFresh } from '@/store/accountKeeper';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { selectLinkedAccounts } from '@/store/selectors/purchases';

/** While it is mounted, linked accounts refresh by themselves. */
export function FreshAccounts(): null {
  const store = useAppStore();
  const hasAccounts = useAppSelector((state) => selectLinkedAccounts(state).length > 0);
  useEffect(
    () => (hasAccounts ? keepAccountsFresh(store, device) : undefined),
    [store, hasAccounts],
  );
  return null;
}
