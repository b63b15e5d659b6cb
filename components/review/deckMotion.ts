import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATIONS, TOUCH_TARGET } from '@/constants/theme';
import { lastPress, type Press } from '@/utils/lastPress';
import { tick } from '@/utils/platform/haptics';

// Every worklet of the app is here. They capture only numbers, shared values and stable callbacks.
// Times come from `Date`: on iOS, each thread's `performance.now` reads a different clock.

/** -1 is left, 1 is right and 0 is a tap. */
export type Direction = -1 | 0 | 1;

const COMMIT_DISTANCE = 100;
const FLICK_DISTANCE = 56;
const FLICK_SPEED = 650;
/** A finger that rested this long before lifting was not flicking. */
const REST_MS = 100;
const TAP_SLOP = 6;
const TAP_GUARD_MS = DURATIONS.doubleTap;
/** Counted from the start of the first tap, so it allows for that tap too. */
const SAME_SPOT_GUARD_MS = DURATIONS.tap + DURATIONS.doubleTap;
const FLIGHT_DISTANCE = 620;
const SUNK_BY = 24;
const SHRUNK_BY = 0.06;
const SPRING = { damping: 26, stiffness: 320, mass: 0.8 };
/** Reduced motion is handled here, by fading, so the library must not skip the timing. */
const FLIGHT = { duration: DURATIONS.sheet, reduceMotion: ReduceMotion.Never };

/**
 * Cards are told apart by their place in the visit. The dragged card and the leaving card have
 * values of their own, so nothing is reset under a card that is showing.
 */
export interface DeckMotion {
  top: SharedValue<number>;
  /** 1 while the deck takes input. A release sets it to 0 until the app has dealt with that card. */
  isOpen: SharedValue<number>;
  dragX: SharedValue<number>;
  dragY: SharedValue<number>;
  flight: SharedValue<number>;
  leaving: SharedValue<{ x: number; y: number; direction: number; at: number }>;
  /** Where and when the touch began, and on which card. */
  touch: SharedValue<Press & { place: number; least: number; most: number; movedAt: number }>;
  /** The press of a control that came before the top card. */
  openedBy: SharedValue<Press>;
}

export function useDeckMotion(firstPlace: number): DeckMotion {
  const values = {
    top: useSharedValue(firstPlace),
    isOpen: useSharedValue(1),
    dragX: useSharedValue(0),
    dragY: useSharedValue(0),
    flight: useSharedValue(1),
    leaving: useSharedValue({ x: 0, y: 0, direction: 0, at: 0 }),
    touch: useSharedValue({ x: 0, y: 0, at: 0, place: 0, least: 0, most: 0, movedAt: 0 }),
    openedBy: useSharedValue(lastPress()),
  };
  return useState(values)[0];
}

/** Sends the top card away. A button calls it too, so it looks the same as a swipe. */
export function sendAway(motion: DeckMotion, direction: number, place: number): void {
  'worklet';
  motion.leaving.set({
    x: motion.dragX.get(),
    y: motion.dragY.get(),
    direction,
    at: Date.now(),
  });
  motion.dragX.set(0);
  motion.dragY.set(0);
  motion.flight.set(0);
  motion.flight.set(withTiming(1, FLIGHT));
  motion.top.set(place + 1);
}

/** Whether a drag that ended here rates the card. `farthestBack` is its reach on the other side. */
function commits(
  x: number,
  y: number,
  speed: number,
  farthest: number,
  farthestBack: number,
): boolean {
  'worklet';
  const distance = Math.abs(x);
  const outward = speed * Math.sign(x);
  if (distance < Math.abs(y) || outward < -FLICK_SPEED) return false;
  if (distance >= COMMIT_DISTANCE) return true;
  const wasBroughtBack = farthestBack > FLICK_DISTANCE || farthest - distance > TAP_SLOP * 2;
  return distance >= FLICK_DISTANCE && outward >= FLICK_SPEED && !wasBroughtBack;
}

/** Either way round, so that a clock that was set back does not hold off taps. */
function isWithin(ms: number, one: number, other: number): boolean {
  'worklet';
  return Math.abs(one - other) < ms;
}

export function createDeckGesture(
  motion: DeckMotion,
  onRelease: (direction: Direction, place: number) => void,
): ComposedGesture {
  const { top, isOpen, dragX, dragY, touch, leaving, openedBy } = motion;
  // A button or Undo may change the card while a finger is down; that touch then counts for nothing.
  const isLive = (): boolean => {
    'worklet';
    return isOpen.get() === 1 && touch.get().place === top.get();
  };
  const release = (direction: Direction): void => {
    'worklet';
    const place = top.get();
    isOpen.set(0);
    sendAway(motion, direction, place);
    scheduleOnRN(onRelease, direction, place);
  };

  const pan = Gesture.Pan()
    .withTestId('deck-pan')
    .minDistance(TAP_SLOP)
    .maxPointers(1)
    .onBegin(({ absoluteX, absoluteY }) => {
      // Measured from here, since the library's own translation starts only once a drag is recognised.
      const press = { x: absoluteX, y: absoluteY, at: Date.now() };
      touch.set({ ...press, place: top.get(), least: 0, most: 0, movedAt: 0 });
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      if (!isLive()) return;
      const start = touch.get();
      const x = absoluteX - start.x;
      if (Math.abs(x) >= COMMIT_DISTANCE && Math.abs(dragX.get()) < COMMIT_DISTANCE)
        scheduleOnRN(tick);
      touch.set({
        ...start,
        least: Math.min(start.least, x),
        most: Math.max(start.most, x),
        movedAt: Date.now(),
      });
      dragX.set(x);
      dragY.set((absoluteY - start.y) * 0.3);
    })
    .onEnd(({ absoluteX, absoluteY, velocityX }, wasLifted) => {
      const { x: startX, y: startY, least, most, movedAt } = touch.get();
      const x = absoluteX - startX;
      const speed = Date.now() - movedAt > REST_MS ? 0 : velocityX;
      if (
        wasLifted &&
        isLive() &&
        commits(x, absoluteY - startY, speed, x > 0 ? most : -least, x > 0 ? -least : most)
      ) {
        release(x > 0 ? 1 : -1);
      } else {
        dragX.set(withSpring(0, SPRING));
        dragY.set(withSpring(0, SPRING));
      }
    });

  const tap = Gesture.Tap()
    .withTestId('deck-tap')
    .maxDistance(TAP_SLOP)
    .onTouchesDown(({ numberOfTouches }) => {
      if (numberOfTouches > 1) touch.set({ ...touch.get(), place: NaN });
    })
    .onEnd((_event, wasTapped) => {
      const { x, y, at, movedAt } = touch.get();
      const opener = openedBy.get();
      const isSecondTap =
        isWithin(TAP_GUARD_MS, at, leaving.get().at) ||
        (isWithin(SAME_SPOT_GUARD_MS, at, opener.at) &&
          Math.hypot(x - opener.x, y - opener.y) < TOUCH_TARGET);
      // The library reports a finger that lands during a drag as a tap of its own.
      if (wasTapped && isLive() && movedAt === 0 && !isSecondTap) release(0);
    });
  return Gesture.Race(pan, tap);
}

/** Brings the motion in line with the visit. */
export function showPlace(motion: DeckMotion, place: number, takesInput: boolean): void {
  motion.top.set(place);
  motion.isOpen.set(takesInput ? 1 : 0);
  motion.openedBy.set(lastPress());
}

/** Slides the top card in from the side that it left by. */
export function bringBack(motion: DeckMotion, direction: Direction): void {
  motion.dragX.set(direction * COMMIT_DISTANCE * 2);
  motion.dragX.set(withTiming(0, { duration: DURATIONS.sheet }));
}

type Style = ReturnType<typeof useAnimatedStyle<ViewStyle>>;

function pulledShare(x: number): number {
  'worklet';
  return Math.min(1, Math.abs(x) / COMMIT_DISTANCE);
}

export function useCardStyle(motion: DeckMotion, place: number, isStill: boolean): Style {
  const { top, dragX, dragY, flight, leaving } = motion;
  return useAnimatedStyle<ViewStyle>(() => {
    const depth = place - top.get();
    const gone = flight.get();
    const left = leaving.get();
    let [x, y, scale, opacity] = [0, 0, 1, 1];
    if (depth < 0) {
      x = left.x + (isStill ? 0 : left.direction * FLIGHT_DISTANCE * gone);
      y = left.y - (isStill || left.direction !== 0 ? 0 : 40 * gone);
      opacity = depth < -1 ? 0 : 1 - (isStill || left.direction === 0 ? gone : gone ** 4);
    } else if (depth === 0) {
      // It began to rise while the card before it was dragged, and finishes as that one leaves.
      const sunk = isStill ? 0 : (1 - pulledShare(left.x)) * (1 - gone);
      x = dragX.get();
      y = SUNK_BY * sunk + dragY.get();
      scale = 1 - SHRUNK_BY * sunk;
    } else {
      const sunk = isStill || depth > 1 ? 1 : 1 - pulledShare(dragX.get());
      y = SUNK_BY * sunk;
      scale = 1 - SHRUNK_BY * sunk;
      // The third card shows only as the second one rises.
      opacity = depth === 1 ? 1 : isStill ? 0 : pulledShare(dragX.get());
    }
    return {
      opacity,
      transform: [
        { translateX: x },
        { translateY: y },
        { rotate: `${isStill ? 0 : x / 22}deg` },
        { scale },
      ],
    };
  });
}

/** A verdict fades in as the card moves to its side, and stays on it as it leaves. */
export function useVerdictStyle(motion: DeckMotion, place: number, side: -1 | 1): Style {
  const { top, dragX, leaving } = motion;
  return useAnimatedStyle<ViewStyle>(() => {
    const depth = place - top.get();
    if (depth !== 0) return { opacity: depth < 0 && leaving.get().direction === side ? 1 : 0 };
    return {
      opacity: Math.max(0, Math.min(1, (side * dragX.get() - 12) / (COMMIT_DISTANCE - 12))),
    };
  });
}
