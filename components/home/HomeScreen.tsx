import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { GoalProgress } from '@/components/ui/GoalProgress';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Message } from '@/components/ui/Message';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { homeCopy as copy } from '@/constants/copy/home';
import { syncNow } from '@/store/actions/online';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectNewestGoal, selectSuggestedLesson } from '@/store/selectors/habits';
import { selectStreak } from '@/store/selectors/streak';
import {
  selectLinkedAccounts,
  selectPurchaseCount,
  selectUnratedCount,
} from '@/store/selectors/purchases';
import { selectToday } from '@/store/selectors/records';
import { weekdayAndDate } from '@/utils/format/dates';
import { openLesson } from '@/utils/navigation';
import { usePrepareScreen } from '@/utils/preparedScreens';
import { themed } from '@/utils/theme';
import { SyncLine } from './SyncLine';
import { WaitingPauses } from './WaitingPauses';

const openAccounts = (): void => router.navigate('/settings/accounts');

function TodayFigures(): ReactElement {
  const styles = useStyles();
  const streak = useAppSelector(selectStreak);
  const unrated = useAppSelector(selectUnratedCount);
  const openDeck = usePrepareScreen('review', unrated > 0);
  return (
    <Row gap={12} style={styles.even}>
      <Card style={styles.half}>
        <Column testID="home-streak" gap={0} accessible>
          <Text variant="figure">{streak.current}</Text>
          <Text variant="control">{copy.streakUnit}</Text>
        </Column>
        <Text variant="caption" color="textMuted">
          {copy.streakNote(streak)}
        </Text>
      </Card>
      <Card
        testID="home-unrated"
        onPress={openDeck}
        style={[styles.half, unrated > 0 && styles.waiting]}
      >
        <Column gap={0}>
          <Row spread>
            <Text variant="figure">{unrated}</Text>
            <Icon name="ChevronRight" />
          </Row>
          <Text variant="control">{copy.unrated}</Text>
        </Column>
        <Text variant="caption" color={unrated > 0 ? 'accent' : 'textMuted'}>
          {unrated > 0 ? copy.rateNow : copy.nothingToRate}
        </Text>
      </Card>
    </Row>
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

export function HomeScreen(): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const lesson = useAppSelector(selectSuggestedLesson);
  const accounts = useAppSelector(selectLinkedAccounts);
  const hasPurchases = useAppSelector((state) => selectPurchaseCount(state) > 0);
  const expired = new Set(
    accounts
      .filter(({ status }) => status === 'needs_reauth')
      .map(({ institutionName }) => institutionName),
  );
  const add = (
    <Button
      testID="home-add-purchase"
      grow
      kind="secondary"
      icon="Plus"
      label={common.addPurchase}
      onPress={() => router.navigate('/purchases/new')}
    />
  );
  return (
    <Screen
      kind="tab"
      title={common.today}
      overline={weekdayAndDate(today, today)}
      onRefresh={() => dispatch(syncNow())}
    >
      <SyncLine />
      {[...expired].map((name) => (
        <Notice
          key={name}
          text={copy.expired(name)}
          action={{ label: copy.reconnect, onPress: openAccounts }}
        />
      ))}
      <TodayFigures />
      {hasPurchases || accounts.length > 0 ? (
        <Row wrap gap={12}>
          {add}
          <Button
            grow
            kind="secondary"
            icon="Receipt"
            label={copy.purchases}
            onPress={() => router.navigate('/purchases')}
          />
        </Row>
      ) : (
        <Card>
          <Message icon="Receipt" title={copy.emptyTitle} body={copy.emptyBody}>
            {add}
            <Button kind="plain" label={copy.link} onPress={openAccounts} />
          </Message>
        </Card>
      )}
      <Column gap={6}>
        <Card onPress={() => router.navigate('/pause')} style={styles.pause}>
          <Row>
            <Icon name="Pause" color="onAccent" size={28} />
            <Text variant="title" color="onAccent">
              {copy.pause}
            </Text>
          </Row>
        </Card>
        <Text variant="caption" color="textMuted" centered>
          {copy.pauseNote}
        </Text>
      </Column>
      <WaitingPauses />
      <NewestGoal today={today} />
      {lesson && (
        <Card>
          <Text variant="overline" color="textMuted">
            {copy.lesson}
          </Text>
          <ListRow
            label={lesson.title}
            note={lesson.summary}
            onPress={() => openLesson(lesson.id)}
          />
        </Card>
      )}
    </Screen>
  );
}

const useStyles = themed((colors) => ({
  even: { alignItems: 'stretch' },
  half: { flex: 1, gap: 2 },
  waiting: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  pause: {
    backgroundColor: colors.accent,
    borderColor: colors.accent,
    paddingVertical: 20,
    alignItems: 'center',
  },
}));
