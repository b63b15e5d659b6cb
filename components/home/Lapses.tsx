import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { homeCopy as copy } from '@/constants/copy/home';
import { totalsOf } from '@/rules/money';
import { lapsesAt, priceOf } from '@/rules/pauses';
import type { PauseSession } from '@/rules/records';
import { preferencesChanged } from '@/store/events';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectUnseenLapses } from '@/store/selectors/habits';
import { selectCurrency } from '@/store/selectors/settings';
import { totalsText } from '@/utils/format/prices';

/** Says once that waits became skips, since the saved total changed without the user's doing. */
export function Lapses(): ReactElement | null {
  const dispatch = useAppDispatch();
  const currency = useAppSelector(selectCurrency);
  const unseen = useAppSelector(selectUnseenLapses, shallowEqual);
  const [shown, setShown] = useState<PauseSession[]>([]);
  useFocusEffect(
    useCallback(() => {
      if (unseen.length === 0) return;
      setShown(unseen);
      const lapsesSeenUntil = Math.max(...unseen.map(({ remindAt }) => lapsesAt(remindAt ?? '')));
      dispatch(preferencesChanged({ lapsesSeenUntil }));
    }, [dispatch, unseen]),
  );
  if (shown.length === 0) return null;

  const total = totalsText(totalsOf(shown.map(priceOf)), currency, ' + ');
  return (
    <Card testID="lapsed-pauses">
      <Text>
        {copy.lapsed(
          shown.map(({ item }) => item),
          total,
        )}
      </Text>
      <Row wrap>
        <Button grow kind="secondary" label={common.ok} onPress={() => setShown([])} />
        <Button
          kind="plain"
          label={copy.correct}
          onPress={() => {
            setShown([]);
            router.navigate('/pauses');
          }}
        />
      </Row>
    </Card>
  );
}
