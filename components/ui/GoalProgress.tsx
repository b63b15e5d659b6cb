import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { goalsCopy } from '@/constants/copy/goals';
import { SPACE } from '@/constants/theme';
import type { GoalResult } from '@/rules/goals';
import type { GoalData } from '@/rules/records';
import type { Day } from '@/types/values';
import { spanText } from '@/utils/format/dates';
import { capMargin, goalCounts, goalPercent, goalTitle } from '@/utils/format/goals';
import { totalsText } from '@/utils/format/prices';
import { textWidth } from '@/utils/theme';
import { Column, Row } from './Layout';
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
  const margin = capMargin(goal, result);
  return (
    <>
      <Row spread wrap gap={0} style={styles.line}>
        <Text variant="strong" style={styles.title}>
          {title}
        </Text>
        <Text variant="amount">{goalPercent(goal, result)}</Text>
      </Row>
      <ProgressBar label={title} share={result.share} isQuiet={goal.type !== 'no_spend_days'} />
      <Column gap={0}>
        <Row spread wrap gap={0} style={styles.line}>
          <Text variant="caption" color="textMuted">
            {goalCounts(goal, result)}
          </Text>
          {margin && (
            <Text variant="label" color={result.share > 1 ? 'warning' : 'text'}>
              {margin}
            </Text>
          )}
        </Row>
        <Text variant="caption" color="textMuted">
          {spanText(result, today)}
        </Text>
      </Column>
      {Object.keys(result.otherCurrencies).length > 0 && (
        <Text variant="caption" color="textMuted">
          {goalsCopy.notCounted(totalsText(result.otherCurrencies, '', ', '))}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { columnGap: SPACE.tight },
  title: { flexGrow: 1, flexBasis: textWidth(140) },
});
