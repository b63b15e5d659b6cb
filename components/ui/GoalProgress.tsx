import type { ReactElement } from 'react';
import { goalsCopy } from '@/constants/copy/goals';
import type { GoalResult } from '@/rules/goals';
import type { GoalData } from '@/rules/records';
import type { Day } from '@/types/values';
import { spanText } from '@/utils/format/dates';
import { goalCounts, goalPercent, goalTitle } from '@/utils/format/goals';
import { totalsText } from '@/utils/format/prices';
import { Row } from './Layout';
import { ProgressBar } from './Marks';
import { Text } from './Text';

export function GoalProgress({
  goal,
  result,
  today,
}: {
  goal: GoalData;
  result: GoalResult;
  today: Day;
}): ReactElement {
  const title = goalTitle(goal);
  return (
    <>
      <Row spread>
        <Text variant="strong">{title}</Text>
        <Text variant="amount">{goalPercent(goal, result)}</Text>
      </Row>
      <ProgressBar label={title} share={result.share} isQuiet={goal.type !== 'no_spend_days'} />
      <Text variant="caption" color="textMuted">
        {`${goalCounts(goal, result)}\n${spanText(result, today)}`}
      </Text>
      {Object.keys(result.otherCurrencies).length > 0 && (
        <Text variant="caption" color="textMuted">
          {goalsCopy.notCounted(totalsText(result.otherCurrencies, '', ', '))}
        </Text>
      )}
    </>
  );
}
