import { useIsFocused } from 'expo-router';
import {
  createContext,
  memo,
  useContext,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { SPACE } from '@/constants/theme';
import type { Outcome } from '@/rules/visit';
import type { Verdict } from '@/types/vocabulary';
import { claimTouches } from '@/utils/platform/claimTouches';
import { usePrefersStillness } from '@/utils/platform/motion';
import { TopCardContext } from './CardFront';
import { dealCards } from './dealCards';
import {
  bringBack,
  createDeckGesture,
  sendAway,
  showPlace,
  useDeckMotion,
  type Direction,
} from './deckMotion';
import { MovingCard } from './MovingCard';
import { useCurrentReview } from './useReview';

const VERDICT_OF = { [-1]: 'regret', 0: 'neutral', 1: 'worth_it' } as const;
const DIRECTION_OF = { regret: -1, neutral: 0, later: 0, worth_it: 1 } as const;

export interface DeckHandle {
  sendAway(outcome: Outcome, place: number): void;
}

interface Props {
  ref: Ref<DeckHandle>;
  /** A screen reader's action. */
  onRate: (verdict: Verdict) => void;
}

const CardsContext = createContext<ReactElement[]>([]);
const Cards = (): ReactElement[] => useContext(CardsContext);

/** The detector sets its handlers up again on every render, so the cards are passed around it. */
const TouchArea = memo(function TouchArea({ gesture }: { gesture: ComposedGesture }): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <GestureDetector gesture={gesture}>
        <View ref={claimTouches} collapsable={false} style={styles.stack}>
          <Cards />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
});

/** One gesture serves the whole deck, so the next card takes input without anything being attached. */
export function Deck({ ref, onRate }: Props): ReactElement {
  const review = useCurrentReview();
  const { place, undone } = review;
  const isAsking = review.regret !== undefined;
  const isFocused = useIsFocused();
  const isStill = usePrefersStillness();
  const motion = useDeckMotion(place);
  const [releases, setReleases] = useState(0);
  const onRelease = useLatestCallback((direction: Direction, releasedPlace: number): void => {
    if (releasedPlace === place) review.decide(VERDICT_OF[direction]);
    setReleases((count) => count + 1);
  });
  const [gesture] = useState(() => createDeckGesture(motion, onRelease));

  // After each release, even one that changed nothing, but not after every render: on a phone the
  // gesture runs ahead of React, and a render in between would bring the card that left back.
  useLayoutEffect(
    () => showPlace(motion, place, isFocused && !isAsking),
    [motion, place, isFocused, isAsking, releases],
  );
  useLayoutEffect(() => {
    if (undone && !isStill) bringBack(motion, DIRECTION_OF[undone.outcome]);
  }, [motion, undone, isStill]);
  useImperativeHandle(
    ref,
    () => ({ sendAway: (outcome, from) => sendAway(motion, DIRECTION_OF[outcome], from) }),
    [motion],
  );

  const cards = dealCards(review);
  const [readerPlace, setReaderPlace] = useState<number>();
  const top = useMemo(
    () => ({
      place,
      isFocused,
      isAsking,
      takesReader: place === readerPlace,
      onRate(verdict: Verdict): void {
        setReaderPlace(place + 1);
        onRate(verdict);
      },
    }),
    [place, isFocused, isAsking, readerPlace, onRate],
  );
  return (
    <TopCardContext value={top}>
      <CardsContext
        value={cards.reverse().map(({ key, ...card }) => (
          <MovingCard key={key} {...card} motion={motion} isStill={isStill} />
        ))}
      >
        <TouchArea gesture={gesture} />
      </CardsContext>
    </TopCardContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, justifyContent: 'center', paddingBottom: SPACE.gap, zIndex: 1 },
  stack: { flex: 1, maxHeight: 460 },
});
