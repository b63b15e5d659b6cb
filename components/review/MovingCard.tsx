import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { VERDICT_LOOKS } from '@/components/shared/verdicts';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RATING_NAMES } from '@/constants/copy/common';
import { CORNERS, SPACE } from '@/constants/theme';
import type { ShownPurchase } from '@/rules/merchants/shown';
import { themed, useColors } from '@/utils/theme';
import { useCardStyle, useVerdictStyle, type DeckMotion } from './deckMotion';
import { PurchaseFace } from './PurchaseFace';
import { TipFace } from './TipFace';

/** The alpha of the verdict's colour, which lies over the card so that no name covers its words. */
const SEE_THROUGH = '24';

interface WashProps {
  motion: DeckMotion;
  place: number;
  side: -1 | 1;
}

function VerdictWash({ motion, place, side }: WashProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const verdict = side > 0 ? 'worth_it' : 'regret';
  const { icon, tone } = VERDICT_LOOKS[verdict];
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.wash,
        { backgroundColor: colors[tone] + SEE_THROUGH, borderColor: colors[tone] },
        side < 0 && styles.toEnd,
        useVerdictStyle(motion, place, side),
      ]}
    >
      <View style={[styles.stamp, { backgroundColor: colors[tone] }]}>
        <Icon name={icon} color="onAccent" size={18} />
        <Text variant="control" color="onAccent">
          {RATING_NAMES[verdict]}
        </Text>
      </View>
    </Animated.View>
  );
}

/** A tip's slot comes as plain numbers, so that a card is not rendered again as others turn. */
interface Props {
  place: number;
  purchase?: ShownPurchase;
  round?: number;
  after?: number;
  motion: DeckMotion;
  isStill: boolean;
}

export const MovingCard = memo(function MovingCard({
  place,
  purchase,
  round = 0,
  after = 0,
  motion,
  isStill,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.card, useCardStyle(motion, place, isStill)]}
    >
      {purchase ? (
        <PurchaseFace place={place} purchase={purchase} />
      ) : (
        <TipFace place={place} slot={{ round, after }} />
      )}
      {purchase &&
        ([-1, 1] as const).map((side) => (
          <VerdictWash key={side} motion={motion} place={place} side={side} />
        ))}
    </Animated.View>
  );
});

// A touch must not land on a leaving card, which is removed before the finger lifts.
const CARD_ON_PHONE: ViewStyle = { pointerEvents: 'box-none' };
// Reanimated writes styles inline, where `box-none` means nothing. `willChange` has a browser move
// a finished picture, instead of painting it again for each frame.
const CARD_IN_BROWSER = { pointerEvents: 'none', willChange: 'transform, opacity' } as ViewStyle;

const useStyles = themed((colors) => ({
  card: {
    marginHorizontal: SPACE.gutter,
    borderRadius: CORNERS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    transformOrigin: 'bottom',
    boxShadow: '0 6px 18px rgba(16, 20, 24, 0.08)',
    ...(Platform.OS === 'web' ? CARD_IN_BROWSER : CARD_ON_PHONE),
  },
  wash: {
    position: 'absolute',
    top: -1,
    right: -1,
    bottom: -1,
    left: -1,
    padding: SPACE.gap,
    alignItems: 'flex-start',
    borderRadius: CORNERS.card,
    borderWidth: 2,
    pointerEvents: 'none',
  },
  toEnd: { alignItems: 'flex-end' },
  stamp: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.gap,
    paddingVertical: 6,
    borderRadius: CORNERS.round,
  },
}));
