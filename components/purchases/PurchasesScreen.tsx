import { router } from 'expo-router';
import {
  memo,
  useDeferredValue,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import { ImportButton } from '@/components/shared/ImportButton';
import { PurchaseList } from '@/components/shared/PurchaseList';
import { Button, RoundButton } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Layout';
import { Message } from '@/components/ui/Message';
import { Screen } from '@/components/ui/Screen';
import { Switcher } from '@/components/ui/Switcher';
import { Text } from '@/components/ui/Text';
import { common, RATING_NAMES } from '@/constants/copy/common';
import { importCopy } from '@/constants/copy/imports';
import { purchasesCopy as copy } from '@/constants/copy/purchases';
import { spendingOf } from '@/rules/money';
import type { Purchase } from '@/rules/records';
import { useAppSelector } from '@/store/hooks';
import { selectPurchaseCount } from '@/store/selectors/purchases';
import { selectCurrency } from '@/store/selectors/settings';
import { RATINGS } from '@/types/vocabulary';
import { totalsText } from '@/utils/format/prices';
import { usePreparedSearch } from './usePreparedSearch';

const FILTERS = ['all', ...RATINGS] as const;
const FILTER_NAMES = { all: copy.all, ...RATING_NAMES };

const add = (): void => router.navigate('/purchases/new');

function Total({ purchases }: { purchases: readonly Purchase[] }): ReactElement {
  const currency = useAppSelector(selectCurrency);
  return (
    <Row testID="purchases-total" role="status" spread wrap style={styles.total}>
      <Text color="textMuted">{copy.results(purchases.length)}</Text>
      <Text variant="amount" style={styles.sums}>
        {totalsText(spendingOf(purchases), currency)}
      </Text>
    </Row>
  );
}

/** Memoised, so that a key shows in the field before its results are worked out. */
const Results = memo(function Results({
  query,
  list,
}: {
  query: string;
  list: Ref<FlatList>;
}): ReactElement {
  const hasPurchases = useAppSelector(selectPurchaseCount) > 0;
  const search = usePreparedSearch();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const shown = useMemo(() => {
    const found = search.find(query);
    return filter === 'all' ? found : found.filter(({ rating }) => rating === filter);
  }, [filter, search, query]);
  return (
    <PurchaseList
      ref={list}
      purchases={shown}
      searchKey={`${filter}/${query}`}
      header={
        <Column>
          <Switcher
            label={copy.filter}
            values={FILTERS}
            names={FILTER_NAMES}
            chosen={filter}
            onChoose={setFilter}
          />
          {shown.length > 0 && <Total purchases={shown} />}
        </Column>
      }
      empty={
        hasPurchases ? (
          <Message icon="Search" title={copy.noMatchTitle} body={copy.noMatchBody} />
        ) : (
          <Message icon="Receipt" title={copy.emptyTitle} body={copy.emptyBody}>
            <Button label={common.addPurchase} onPress={add} />
            <ImportButton kind="secondary" />
          </Message>
        )
      }
    />
  );
});

export function PurchasesScreen(): ReactElement {
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const list = useRef<FlatList>(null);
  const search = (text: string): void => {
    setTyped(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };
  return (
    <Screen
      kind="page"
      title={copy.title}
      isFixed
      action={
        <Row>
          <RoundButton
            icon="FileUp"
            label={importCopy.title}
            onPress={() => router.navigate('/import')}
          />
          <RoundButton icon="Plus" label={common.addPurchase} onPress={add} />
        </Row>
      }
    >
      <Field
        label={copy.search}
        hidesLabel
        placeholder={copy.search}
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        onChangeText={search}
      />
      <Results query={query} list={list} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'baseline' },
  sums: { textAlign: 'right', marginLeft: 'auto' },
});
