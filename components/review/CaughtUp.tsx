import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NewFindings } from '@/components/shared/NewFindings';
import { ReminderOffer } from '@/components/shared/ReminderOffer';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { IconTile } from '@/components/ui/Marks';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { reviewCopy as copy } from '@/constants/copy/review';
import { RATINGS_TO_UNLOCK } from '@/rules/insights/tally';
import { stepsOfRound, type Visit } from '@/rules/visit';
import { summarize } from '@/rules/visitSummary';
import { takeUpCards } from '@/store/actions/review';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectRatedCount } from '@/store/selectors/purchases';
import { selectPile, selectSetAsideCount, selectToRateCount } from '@/store/selectors/review';
import { goBack } from '@/utils/navigation';
import { MoveLine } from './MoveLine';
import { Tally } from './Tally';

function closingWords(rated: number, left: number): string {
  const sentences = [rated > 0 && copy.ratedBody(rated), left > 0 && copy.waitingBody(left)];
  return sentences.filter(Boolean).join(' ') || copy.nothingBody;
}

/** The end of the cards. What it says is left is Home's own count: all of that was put off. */
export function CaughtUp({ visit: { steps, round, move } }: { visit: Visit }): ReactElement {
  const dispatch = useAppDispatch();
  const pile = useAppSelector(selectPile);
  const left = useAppSelector(selectToRateCount);
  const setAside = useAppSelector(selectSetAsideCount);
  const toUnlock = RATINGS_TO_UNLOCK - useAppSelector(selectRatedCount);
  const whole = summarize(steps, pile);
  const rated = whole.ratedIds.length;
  const lastRound = useMemo(
    () => summarize(stepsOfRound(steps, round.number), pile),
    [steps, round, pile],
  );
  return (
    <Column grow style={styles.middle}>
      <MoveLine move={move} />
      <Column gap={4} style={styles.words}>
        <IconTile icon={left > 0 ? 'Clock' : 'Check'} tone="accent" size={56} />
        <Text variant="figure" role="heading" centered>
          {left > 0 ? copy.doneForNowTitle : copy.doneTitle}
        </Text>
        <Text color="textMuted" centered>
          {closingWords(rated, left)}
        </Text>
      </Column>
      {rated > 0 && (
        <Card style={styles.summary}>
          <Tally {...whole} />
          <NewFindings purchaseIds={lastRound.ratedIds} />
          <ReminderOffer />
        </Card>
      )}
      {left > 0 && (
        <Button
          kind="secondary"
          label={copy.rateLater(left)}
          onPress={() => dispatch(takeUpCards('putOff'))}
        />
      )}
      {left === 0 && setAside > 0 && (
        <Card testID="set-aside">
          <ListRow
            icon="Archive"
            label={copy.rateSetAside(setAside)}
            note={copy.setAsideNote}
            onPress={() => dispatch(takeUpCards('setAside'))}
          />
        </Card>
      )}
      {toUnlock > 0 ? (
        <>
          <Text
            variant="strong"
            centered
          >{`${common.unlock(toUnlock)} ${common.tabs.insights}`}</Text>
          <Button label={common.addPurchase} onPress={() => router.navigate('/purchases/new')} />
        </>
      ) : (
        <Button label={copy.seeInsights} onPress={() => router.dismissTo('/insights')} />
      )}
      <Button kind="plain" label={common.done} onPress={goBack} />
    </Column>
  );
}

const styles = StyleSheet.create({
  middle: { justifyContent: 'center', flexBasis: 'auto' },
  words: { alignItems: 'center', marginBottom: 8 },
  summary: { gap: 16 },
});
