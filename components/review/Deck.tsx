import {
  createContext,
  memo,
  useContext,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  type PanGesture,
} from 'react-native-gesture-handler';
// It sets itself up on import, which belongs with loading this code and not with the first card.
import 'react-native-reanimated';
import { SPACE } from '@/constants/theme';
import type { Move, Visit } from '@/rules/visit';
import { answerCard } from '@/store/actions/review';
import { useAppDispatch } from '@/store/hooks';
import { claimTouches } from '@/utils/platform/claimTouches';
import { usePrefersStillness } from '@/utils/platform/motion';
import { TopCardContext, type TopCard } from './CardFront';
import {
  createDeckGesture,
  showPlace,
  useDeckMotion,
  type DeckMotion,
  type Direction,
} from './deckMotion';
import { MovingCard } from './MovingCard';
import type { DeckCard } from './useDealtCards';

/** The side that the last card left by, or comes back from. */
function directionOf(move: Move | undefined): Direction {
  const act = move?.undid ?? move?.what;
  if (act === 'regret') return -1;
  return act === 'worth_it' || act === 'tipPassed' ? 1 : 0;
}

const CardsContext = createContext<ReactElement[]>([]);
const Cards = (): ReactElement[] => useContext(CardsContext);

/** The detector sets its handlers up again on every render, so the cards are passed around it. */
const TouchArea = memo(function TouchArea({
  gesture,
  motion,
}: {
  gesture: PanGesture;
  motion: DeckMotion;
}): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <GestureDetector gesture={gesture}>
        <View ref={claimTouches(() => motion.touch.get())} collapsable={false} style={styles.stack}>
          <Cards />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
});

/** One gesture serves the whole deck, so the next card takes input without anything being attached. */
export function Deck({ visit, cards }: { visit: Visit; cards: DeckCard[] }): ReactElement {
  const dispatch = useAppDispatch();
  const { place, sheet } = visit;
  const isAsking = sheet?.kind === 'regret';
  const takesInput = !sheet;
  const direction = directionOf(visit.move);
  const isStill = usePrefersStillness();
  const motion = useDeckMotion(place);
  const [releases, setReleases] = useState(0);
  const [gesture] = useState(() =>
    createDeckGesture(motion, (side, releasedPlace) => {
      dispatch(answerCard(releasedPlace, side > 0 ? 'worth_it' : 'regret'));
      setReleases((count) => count + 1);
    }),
  );

  // After each release, even one that changed nothing, but not after every render: on a phone the
  // gesture runs ahead of React, and a render in between would bring the card that left back.
  useLayoutEffect(
    () => showPlace(motion, place, { direction, takesInput, isStill }),
    [motion, place, direction, takesInput, isStill, releases],
  );

  const [readerPlace, setReaderPlace] = useState<number>();
  const top = useMemo(
    (): TopCard => ({
      place,
      isAsking,
      takesReader: place === readerPlace,
      isTap: () => motion.touch.get().isTap,
      onAnswer(verdict, how) {
        if (how?.byReader) setReaderPlace(place + 1);
        dispatch(answerCard(place, verdict));
      },
    }),
    [dispatch, motion, place, isAsking, readerPlace],
  );
  const shown = cards.map(({ key, purchase, slot, ...card }) => (
    <MovingCard key={key} place={card.place} {...slot} {...{ purchase, motion, isStill }} />
  ));
  return (
    <TopCardContext value={top}>
      <CardsContext value={shown.reverse()}>
        <TouchArea gesture={gesture} motion={motion} />
      </CardsContext>
    </TopCardContext>
  );
}

const styles = StyleSheet.create({
  // It reaches the edges of the screen. In a browser the library drops the move that leaves its view,
  // which can be most of a quick swipe.
  root: {
    flex: 1,
    justifyContent: 'center',
    marginHorizontal: -SPACE.gutter,
    paddingBottom: 4,
    zIndex: 1,
  },
  stack: { flex: 1, maxHeight: 560 },
});
