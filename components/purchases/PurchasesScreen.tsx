import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { PurchaseList } from '@/components/shared/PurchaseList';
import { tagsText } from '@/components/shared/PurchaseRow';
import { Button, RoundButton } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Message } from '@/components/ui/Message';
import { Screen } from '@/components/ui/Screen';
import { Switcher } from '@/components/ui/Switcher';
import { CATEGORY_NAMES, common, RATING_NAMES } from '@/constants/copy/common';
import { purchasesCopy as copy } from '@/constants/copy/purchases';
import { amountToText } from '@/rules/amountText';
import { matcherFor } from '@/rules/purchases';
import type { Purchase } from '@/rules/records';
import { useAppSelector } from '@/store/hooks';
import { selectPurchases } from '@/store/selectors/purchases';
import { RATINGS } from '@/types/vocabulary';
import { dotted } from '@/utils/format/dotted';
import { decimalMark } from '@/utils/platform/locale';

const FILTERS = ['all', ...RATINGS] as const;
const FILTER_NAMES = { all: copy.all, ...RATING_NAMES };

function searchText(purchase: Purchase): string {
  const { merchant, note, category } = purchase;
  return dotted(
    merchant,
    note,
    CATEGORY_NAMES[category],
    tagsText(purchase),
    amountToText(purchase, decimalMark()),
  );
}

export function PurchasesScreen(): ReactElement {
  const purchases = useAppSelector(selectPurchases);
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const query = useDeferredValue(typed);
  const shown = useMemo(
    () =>
      purchases
        .filter(({ rating }) => filter === 'all' || rating === filter)
        .filter(matcherFor(query, searchText)),
    [purchases, filter, query],
  );
  const add = (): void => router.navigate('/purchases/new');
  return (
    <Screen
      kind="page"
      title={copy.title}
      isFixed
      action={<RoundButton icon="Plus" label={common.addPurchase} onPress={add} />}
    >
      <Field
        label={copy.search}
        hidesLabel
        placeholder={copy.search}
        inputMode="search"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      <Switcher
        label={copy.filter}
        values={FILTERS}
        names={FILTER_NAMES}
        chosen={filter}
        onChoose={setFilter}
      />
      <PurchaseList
        purchases={shown}
        empty={
          purchases.length > 0 ? (
            <Message icon="Receipt" title={copy.noMatchTitle} body={copy.noMatchBody} />
          ) : (
            <Message icon="Receipt" title={copy.emptyTitle} body={copy.emptyBody}>
              <Button label={common.addPurchase} onPress={add} />
            </Message>
          )
        }
      />
    </Screen>
  );
}
