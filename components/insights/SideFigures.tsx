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
import { textWidth, themed } from '@/utils/theme';

const PADDING = 10;
/** Of a caption's digit, near enough. */
const DIGIT_WIDTH = 7.5;

interface Props {
  label: string;
  side: Side;
  /** With less room than this, it takes a line of its own. */
  width: number;
}

function SideFigure({ label, side, width }: Props): ReactElement {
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
    <Tappable onPress={() => openEvidence(scope)} style={[styles.side, { flexBasis: width }]}>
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
  const currency = useAppSelector(selectCurrency);
  const prices = Object.values(sides).flatMap(({ regretted }) =>
    totalsText(regretted, currency).split('\n'),
  );
  const longest = Math.max(...prices.map(({ length }) => length));
  const width = textWidth(longest * DIGIT_WIDTH + 2 * PADDING);
  return (
    <View style={useStyles().pair}>
      {Object.entries(sides).map(([label, side]) => (
        <SideFigure key={label} label={label} side={side} width={width} />
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight },
  side: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'flex-start',
    padding: PADDING,
    borderRadius: CORNERS.row,
    backgroundColor: colors.page,
  },
}));
