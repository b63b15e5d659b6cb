import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card, SectionTitle } from '@/components/ui/Card';
import { GoalProgress } from '@/components/ui/GoalProgress';
import { Column, Row } from '@/components/ui/Layout';
import { Badge } from '@/components/ui/Marks';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { goalsCopy as copy } from '@/constants/copy/goals';
import { currentResult, endedResults } from '@/rules/goals';
import type { Goal } from '@/rules/records';
import { useAppSelector } from '@/store/hooks';
import { selectGoals } from '@/store/selectors/goals';
import { selectPurchases } from '@/store/selectors/purchases';
import { selectToday } from '@/store/selectors/records';
import { spanText } from '@/utils/format/dates';
import { dotted } from '@/utils/format/dotted';
import { capMargin, goalCounts, goalPercent } from '@/utils/format/goals';
import { Challenges } from './Challenges';
import { StreakCalendar } from './StreakCalendar';

const RESULTS_SHOWN = 6;

function GoalCard({ goal }: { goal: Goal }): ReactElement {
  const today = useAppSelector(selectToday);
  const purchases = useAppSelector(selectPurchases);
  const [result, ended] = useMemo(
    () => [currentResult(goal, purchases, today), endedResults(goal, purchases, today)] as const,
    [goal, purchases, today],
  );
  return (
    <Card testID="goal-card">
      <GoalProgress goal={goal} result={result} today={today} />
      {ended.length > 0 && (
        <Text variant="label">
          {copy.tally(ended.filter(({ status }) => status === 'met').length, ended.length)}
        </Text>
      )}
      {ended.slice(0, RESULTS_SHOWN).map((past) => (
        <Column key={past.from} gap={0}>
          <Row spread>
            <Text variant="caption">{spanText(past, today)}</Text>
            <Badge
              label={copy.statuses[past.status]}
              tone={past.status === 'met' ? 'accent' : 'textMuted'}
            />
          </Row>
          <Text variant="caption" color="textMuted">
            {dotted(goalCounts(goal, past), goalPercent(goal, past), capMargin(goal, past))}
          </Text>
        </Column>
      ))}
      <Button
        kind="plain"
        icon="Pencil"
        label={copy.editTitle}
        onPress={() => router.navigate({ pathname: '/goal/[id]', params: { id: goal.id } })}
      />
    </Card>
  );
}

export function GoalsScreen(): ReactElement {
  const goals = useAppSelector(selectGoals);
  return (
    <Screen kind="tab" title={copy.title}>
      <SectionTitle>{common.tabs.goals}</SectionTitle>
      {goals.length === 0 && <Text color="textMuted">{copy.noGoals}</Text>}
      {goals.map((goal) => (
        <GoalCard key={goal.id} goal={goal} />
      ))}
      <Button
        kind="secondary"
        icon="Plus"
        label={copy.add}
        onPress={() => router.navigate('/goal/new')}
      />
      <StreakCalendar />
      <Challenges />
    </Screen>
  );
}
