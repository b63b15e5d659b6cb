import type { ReactElement } from 'react';
import { VERDICT_LOOKS, VERDICTS } from '@/components/shared/verdicts';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { RATING_NAMES } from '@/constants/copy/common';
import { reviewCopy as copy } from '@/constants/copy/review';
import { SPACE } from '@/constants/theme';
import type { Summary } from '@/rules/visitSummary';
import { useAppSelector } from '@/store/hooks';
import { selectCurrency } from '@/store/selectors/settings';
import { selectStreak } from '@/store/selectors/streak';
import { totalsText } from '@/utils/format/prices';
import { themed } from '@/utils/theme';

/** The three counts in the order of their buttons, the amount regretted and the streak. */
export function Tally({ counts, regretted }: Summary): ReactElement {
  const styles = useStyles();
  const figures = {
    [copy.regretted]: totalsText(regretted, useAppSelector(selectCurrency)),
    [copy.streak]: copy.days(useAppSelector(selectStreak).current),
  };
  return (
    <Column gap={SPACE.tight} style={styles.wide}>
      <Row gap={6} style={styles.even}>
        {VERDICTS.map((verdict) => {
          const { tone } = VERDICT_LOOKS[verdict];
          return (
            <Column key={verdict} grow gap={0} accessible style={[styles.count, styles[tone]]}>
              <Text variant="label" color={tone} centered>
                {RATING_NAMES[verdict]}
              </Text>
              <Text variant="subtitle" color={tone} centered>
                {counts[verdict]}
              </Text>
            </Column>
          );
        })}
      </Row>
      <Row style={styles.even}>
        {Object.entries(figures).map(([label, value]) => (
          <Column key={label} grow gap={0} accessible>
            <Text variant="label" color="textMuted" centered>
              {label}
            </Text>
            <Text variant="subtitle" centered>
              {value}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = themed((colors) => ({
  wide: { alignSelf: 'stretch' },
  even: { alignItems: 'stretch' },
  count: { paddingTop: SPACE.tight, paddingBottom: 4, borderRadius: SPACE.gap },
  regret: { backgroundColor: colors.regretTint },
  textMuted: { backgroundColor: colors.page },
  accent: { backgroundColor: colors.accentTint },
}));
