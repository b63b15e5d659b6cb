import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { PurchaseList } from '@/components/shared/PurchaseList';
import { Column } from '@/components/ui/Layout';
import { Message } from '@/components/ui/Message';
import { Screen } from '@/components/ui/Screen';
import { merchantCopy as copy } from '@/constants/copy/merchants';
import { SPACE } from '@/constants/theme';
import type { ShownPurchase } from '@/rules/merchants/shown';
import { useAppSelector } from '@/store/hooks';
import { selectMerchantIdOf } from '@/store/selectors/merchants';
import { selectPurchase, selectPurchases } from '@/store/selectors/purchases';
import { Corrections } from './Corrections';
import { MerchantFigures } from './MerchantFigures';

const HEADER = { paddingBottom: SPACE.tight };

/** All purchases from the merchant of this one, also once this one is deleted. */
function usePurchasesLike(purchaseId: string): ShownPurchase[] {
  const purchases = useAppSelector(selectPurchases);
  const idOf = useAppSelector(selectMerchantIdOf);
  const opened = useAppSelector((state) => selectPurchase(state, purchaseId));
  const [lastName, setLastName] = useState(opened?.merchantName);
  if (opened && opened.merchantName !== lastName) setLastName(opened.merchantName);
  const id = opened?.merchantId ?? (lastName && idOf(lastName));
  return useMemo(() => purchases.filter(({ merchantId }) => merchantId === id), [purchases, id]);
}

export function MerchantScreen(): ReactElement {
  const purchases = usePurchasesLike(useLocalSearchParams<{ id: string }>().id);
  const [example] = purchases;
  return (
    <Screen
      kind="page"
      isFixed
      title={example?.merchantName ?? copy.title}
      titleTestID="merchant-name"
    >
      <PurchaseList
        purchases={purchases}
        header={
          example && (
            <Column style={HEADER}>
              <MerchantFigures purchases={purchases} />
              <Corrections example={example} purchases={purchases} />
            </Column>
          )
        }
        empty={<Message icon="Receipt" title={copy.goneTitle} body={copy.goneBody} />}
      />
    </Screen>
  );
}
