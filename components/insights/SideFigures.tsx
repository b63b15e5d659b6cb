import type { ReactElement } from 'react';
import { View } from 'react-native';
import { percentText } from '@/components/shared/findingText';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { stepsCopy } from '@/constants/copy/findings';
import { insightsCopy as copy } from '@/constants/copy/insights';
import { CORNERS, SPACE, TEXT_STEPS } from '@/constants/theme';
import { isTag } from '@/rules/insights/facets';
import type { Side } from '@/rules/insights/scope';
import { useAppSelector } from '@/store/hooks';
import { selectCurrency } from '@/store/selectors/settings';
import { openEvidence } from '@/utils/evidenceAddress';
import { totalsText } from '@/utils/format/prices';
import { themed } from '@/utils/theme';

function SideFigure({ label, side }: { label: string; side: Side }): ReactElement {
  const styles = useStyles();
  const currency = useAppSelector(selectCurrency);
  const { rated, regrets, unrated, tagged, scope } = side;
  const isShare = isTag(scope.facet?.kind);
  const outOf = isShare ? tagged : rated;
  const lines = [
    outOf > 0 && (isShare ? stepsCopy.tagged(regrets, tagged) : copy.regrettedOf(side)),
    outOf > 0 && copy.amountRegretted(totalsText(side.regretted, currency)),
    unrated > 0 && copy.unrated(unrated),
  ].filter(Boolean);
  return (
    <Tappable onPress={() => openEvidence(scope)} style={styles.side}>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <Text variant="subtitle">{percentText({ regrets, rated: outOf })}</Text>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={TEXT_STEPS.control.cap}>
        {lines.join('\n') || (isShare ? stepsCopy.noTagged : copy.noPurchases)}
      </Text>
    </Tappable>
  );
}

/** Two stretches of time beside each other, the earlier first. Each opens its purchases. */
export function SideFigures({ sides }: { sides: Record<string, Side> }): ReactElement {
  return (
    <View style={useStyles().pair}>
      {Object.entries(sides).map(([label, side]) => (
        <SideFigure key={label} label={label} side={side} />
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  pair: { flexDirection: 'row', gap: SPACE.tight },
  side: {
    flex: 1,
    justifyContent: 'flex-start',
    padding: 10,
    borderRadius: CORNERS.row,
    backgroundColor: colors.page,
  },
}));
