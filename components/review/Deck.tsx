import {
  memo,
  useImperativeHandle,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { VERDICT_LOOKS } from '@/components/purchase/verdicts';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RATING_NAMES } from '@/constants/copy/common';
import { CORNERS, SPACE } from '@/constants/theme';
import { usePrefersStillness } from '@/utils/motion';
import { themed, useColors } from '@/utils/theme';
import {
  useDeckMotion,
  sendAway,
  useCardStyle,
  createDeckGesture,
  useDeckPlace,
  useVerdictStyle,
  type DeckMotion,
  type Direction,
} from './deckMotion';

export interface DeckCard {
  /** The purchase's or the tip's id. */
  key: string;
  place: number;
  isRateable: boolean;
  face: ReactNode;
}

export interface DeckHandle {
  sendAway(direction: Direction, place: number): void;
}

interface Props {
  ref: Ref<DeckHandle>;
  /** The one that just left, the top one and the next, in that order. */
  cards: DeckCard[];
  place: number;
  takesInput: boolean;
  onRelease: (direction: Direction) => void;
}

const VerdictWash = memo(function VerdictWash({
  motion,
  place,
  side,
}: {
  motion: DeckMotion;
  place: number;
  side: -1 | 1;
}): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const verdict = side > 0 ? 'worth_it' : 'regret';
  const { icon, tone, tint } = VERDICT_LOOKS[verdict];
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.wash,
        { backgroundColor: colors[tint], borderColor: colors[tone] },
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
});

interface CardProps {
  card: DeckCard;
  motion: DeckMotion;
  isTop: boolean;
  /** Behind the regret sheet, the next purchase must not be taken for the one being asked about. */
  isBlank: boolean;
  isStill: boolean;
}

function MovingCard({ card, motion, isTop, isBlank, isStill }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <Animated.View
      aria-hidden={!isTop}
      style={[
        StyleSheet.absoluteFill,
        styles.card,
        !isTop && styles.untouchable,
        useCardStyle(motion, card.place, isStill),
      ]}
    >
      {card.isRateable &&
        ([-1, 1] as const).map((side) => (
          <VerdictWash key={side} motion={motion} place={card.place} side={side} />
        ))}
      <View style={[styles.face, isBlank && styles.blank]}>{card.face}</View>
    </Animated.View>
  );
}

/** One gesture serves the whole deck, so the next card takes input without anything being attached. */
export function Deck({ ref, cards, place, takesInput, onRelease }: Props): ReactElement {
  const styles = useStyles();
  const isStill = usePrefersStillness();
  const motion = useDeckMotion();
  const [, setReleases] = useState(0);
  // The gesture is made once, so it reaches the latest render through this.
  const [relay] = useState(() => new Set<(direction: Direction, place: number) => void>());
  const [gesture] = useState(() =>
    createDeckGesture(motion, (direction, releasedPlace) =>
      relay.forEach((listener) => listener(direction, releasedPlace)),
    ),
  );
  useLayoutEffect(() => {
    const listener = (direction: Direction, releasedPlace: number): void => {
      if (releasedPlace === place) onRelease(direction);
      // A render opens the deck again, even when the release changed nothing.
      setReleases((count) => count + 1);
    };
    relay.add(listener);
    return () => void relay.delete(listener);
  }, [relay, place, onRelease]);

  useDeckPlace(motion, place, takesInput, isStill);
  useImperativeHandle(
    ref,
    () => ({ sendAway: (direction, from) => sendAway(motion, direction, from) }),
    [motion],
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.stack}>
          {[...cards].reverse().map((card) => (
            <MovingCard
              key={card.key}
              card={card}
              motion={motion}
              isTop={card.place === place}
              isBlank={!takesInput && card.place >= place}
              isStill={isStill}
            />
          ))}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const useStyles = themed((colors) => ({
  root: { flex: 1, justifyContent: 'center', paddingBottom: SPACE.gap, zIndex: 1 },
  stack: { flex: 1, maxHeight: 460 },
  card: {
    borderRadius: CORNERS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    boxShadow: '0 6px 18px rgba(16, 20, 24, 0.08)',
  },
  face: { flex: 1 },
  blank: { opacity: 0 },
  untouchable: { pointerEvents: 'none' },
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
