import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TopFinding } from '@/components/shared/TopFinding';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { GoalProgress } from '@/components/ui/GoalProgress';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { homeCopy as copy } from '@/constants/copy/home';
import { pauseCopy } from '@/constants/copy/pause';
import { SPACE } from '@/constants/theme';
import { syncNow } from '@/store/actions/online';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  selectNewestGoal,
  selectPastPauses,
  selectSuggestedLesson,
} from '@/store/selectors/habits';
import { selectLinkedAccounts, selectPurchaseCount } from '@/store/selectors/purchases';
import { selectToday } from '@/store/selectors/records';
import { selectToRateCount } from '@/store/selectors/review';
import { selectFlaggedSubscriptions } from '@/store/selectors/subscriptions';
import { weekdayAndDate } from '@/utils/format/dates';
import { openLesson } from '@/utils/navigation';
import { CheckIns } from './CheckIns';
import { Lapses } from './Lapses';
import { SyncLine } from './SyncLine';
import { PauseTile, StreakTile, ToRateTile } from './Tiles';
import { WaitingPauses } from './WaitingPauses';

const openAccounts = (): void => router.navigate('/settings/accounts');
const openForm = (): void => router.navigate('/purchases/new');
const openPurchases = (): void => router.navigate('/purchases');

function ExpiredAccess(): ReactElement[] {
  const names = useAppSelector(selectLinkedAccounts)
    .filter(({ status }) => status === 'needs_reauth')
    .map(({ institutionName }) => institutionName);
  return [...new Set(names)].map((name) => (
    <Notice
      key={name}
      text={copy.expired(name)}
      action={{ label: copy.reconnect, onPress: openAccounts }}
    />
  ));
}

function FlaggedSubscriptions(): ReactElement | null {
  const flagged = useAppSelector(selectFlaggedSubscriptions);
  if (flagged.length === 0) return null;
  return (
    <Card testID="home-subscription">
      <ListRow
        icon="Repeat"
        label={copy.flagged(flagged)}
        onPress={() => router.navigate('/subscriptions')}
      />
    </Card>
  );
}

/** Leads with the cards while any wait, else with Pause, and on an empty account with a way in. */
function Now(): ReactElement {
  const toRate = useAppSelector(selectToRateCount);
  const isEmpty = useAppSelector(
    (state) => selectPurchaseCount(state) === 0 && selectLinkedAccounts(state).length === 0,
  );
  const add = (
    <Button
      testID="home-add-purchase"
      grow
      kind="secondary"
      icon="Plus"
      label={common.addPurchase}
      onPress={openForm}
    />
  );
  const figures = (
    <Row gap={SPACE.gap} style={styles.even}>
      <StreakTile />
      {toRate > 0 ? <PauseTile /> : <ToRateTile count={0} />}
    </Row>
  );
  const pauseNote = (
    <Text variant="caption" color="textMuted" centered>
      {copy.pauseNote}
    </Text>
  );
  if (isEmpty) {
    return (
      <>
        <Card title={copy.emptyTitle}>
          <Text color="textMuted">{copy.emptyBody}</Text>
          <Button icon="FileUp" label={copy.import} onPress={() => router.navigate('/import')} />
          {add}
          <Button kind="plain" label={copy.link} onPress={openAccounts} />
        </Card>
        {figures}
        <Row>
          <PauseTile />
        </Row>
        {pauseNote}
      </>
    );
  }
  return (
    <>
      {toRate > 0 ? <ToRateTile count={toRate} /> : <PauseTile leads />}
      {toRate === 0 && pauseNote}
      {figures}
      <Row wrap gap={SPACE.gap}>
        {add}
        <Button
          grow
          kind="secondary"
          icon="Receipt"
          label={copy.purchases}
          onPress={openPurchases}
        />
      </Row>
    </>
  );
}

function NewestGoal({ today }: { today: string }): ReactElement {
  const newest = useAppSelector(selectNewestGoal);
  if (!newest)
    return (
      <Card>
        <ListRow icon="Target" label={copy.noGoal} onPress={() => router.navigate('/goal/new')} />
      </Card>
    );
  return (
    <Card testID="home-goal">
      <GoalProgress {...newest} today={today} />
    </Card>
  );
}

function SuggestedLesson(): ReactElement | null {
  const lesson = useAppSelector(selectSuggestedLesson);
  if (!lesson) return null;
  return (
    <Card>
      <Text variant="overline" color="textMuted">
        {copy.lesson}
      </Text>
      <ListRow label={lesson.title} note={lesson.summary} onPress={() => openLesson(lesson.id)} />
    </Card>
  );
}

export function HomeScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const hasPauses = useAppSelector((state) => selectPastPauses(state).length > 0);
  return (
    <Screen
      kind="tab"
      title={common.today}
      overline={weekdayAndDate(today, today)}
      onRefresh={() => dispatch(syncNow())}
    >
      <SyncLine />
      <ExpiredAccess />
      <Now />
      <FlaggedSubscriptions />
      <Lapses />
      <CheckIns />
      <WaitingPauses />
      <NewestGoal today={today} />
      <TopFinding />
      <SuggestedLesson />
      {hasPauses && (
        <Button
          kind="plain"
          icon="Clock"
          label={pauseCopy.past}
          onPress={() => router.navigate('/pauses')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ even: { alignItems: 'stretch' } });
