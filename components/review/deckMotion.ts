import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATIONS } from '@/constants/theme';
import { tick } from '@/utils/platform/haptics';

// Every worklet of the app is here. They capture only numbers, shared values and stable callbacks.

/** -1 is left, 1 is right and 0 is neither. */
export type Direction = -1 | 0 | 1;

const COMMIT_DISTANCE = 100;
const FLICK_DISTANCE = 56;
const FLICK_SPEED = 650;
/** A finger that rested this long before lifting was not flicking. */
const REST_MS = 100;
const TAP_SLOP = 8;
const RETURN_SLOP = 12;
const FLIGHT_DISTANCE = 620;
/** Less than a card's bottom margin, so that only the edge of the next one shows. */
const SUNK_BY = 10;
const SHRUNK_BY = 0.06;
/** Degrees for each point dragged. */
const TILT = 1 / 30;
const SPRING = { damping: 26, stiffness: 320, mass: 0.8 };
/** Reduced motion is handled here, by fading, so the library must not skip the timing. */
const FLIGHT = { duration: DURATIONS.sheet, reduceMotion: ReduceMotion.Never };

interface Touch {
  /** Where it began, and on which card. */
  x: number;
  y: number;
  place: number;
  /** Its reach to the left and to the right. */
  least: number;
  most: number;
  /** When it last moved the card. */
  movedAt: number;
  /** One finger that has stayed where it landed. */
  isTap: boolean;
}

const NEW_TOUCH: Touch = { x: 0, y: 0, place: 0, least: 0, most: 0, movedAt: 0, isTap: true };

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
  leaving: SharedValue<{ x: number; y: number; direction: number }>;
  touch: SharedValue<Touch>;
}

export function useDeckMotion(firstPlace: number): DeckMotion {
  const values = {
    top: useSharedValue(firstPlace),
    isOpen: useSharedValue(1),
    dragX: useSharedValue(0),
    dragY: useSharedValue(0),
    flight: useSharedValue(1),
    leaving: useSharedValue({ x: 0, y: 0, direction: 0 }),
    touch: useSharedValue(NEW_TOUCH),
  };
  return useState(values)[0];
}

function sendAway(motion: DeckMotion, direction: number): void {
  'worklet';
  motion.leaving.set({
    x: motion.dragX.get(),
    y: motion.dragY.get(),
    direction,
  });
  motion.dragX.set(0);
  motion.dragY.set(0);
  motion.flight.set(0);
  motion.flight.set(withTiming(1, FLIGHT));
  motion.top.set(motion.top.get() + 1);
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
  const hasTurned = farthest - distance > RETURN_SLOP;
  // The speed is fitted to a curve, which points backwards for a finger that only slowed sharply.
  const wasThrownBack = hasTurned && outward < -FLICK_SPEED;
  if (distance < Math.abs(y) || wasThrownBack) return false;
  if (distance >= COMMIT_DISTANCE) return true;
  const wasBroughtBack = hasTurned || farthestBack > FLICK_DISTANCE;
  return distance >= FLICK_DISTANCE && outward >= FLICK_SPEED && !wasBroughtBack;
}

/** It takes only sideways drags, so a card that is too tall for its screen can be scrolled. */
export function createDeckGesture(
  motion: DeckMotion,
  onRelease: (side: -1 | 1, place: number) => void,
): PanGesture {
  const { top, isOpen, dragX, dragY, touch } = motion;
  // A button or Undo may change the card while a finger is down; that touch then counts for nothing.
  const isLive = (): boolean => {
    'worklet';
    return isOpen.get() === 1 && touch.get().place === top.get();
  };
  const release = (side: -1 | 1): void => {
    'worklet';
    const place = top.get();
    isOpen.set(0);
    sendAway(motion, side);
    scheduleOnRN(onRelease, side, place);
  };

  return Gesture.Pan()
    .withTestId('deck-pan')
    .activeOffsetX([-TAP_SLOP, TAP_SLOP])
    .maxPointers(1)
    .onBegin(({ absoluteX, absoluteY }) => {
      // Measured from here, since the library's own translation starts only once a drag is recognised.
      touch.set({ ...NEW_TOUCH, x: absoluteX, y: absoluteY, place: top.get() });
    })
    .onTouchesDown(({ numberOfTouches }) => {
      if (numberOfTouches > 1) touch.set({ ...touch.get(), place: NaN, isTap: false });
    })
    .onTouchesMove(({ allTouches: [finger] }) => {
      const start = touch.get();
      if (!start.isTap || !finger) return;
      const distance = Math.hypot(finger.absoluteX - start.x, finger.absoluteY - start.y);
      if (distance > TAP_SLOP) touch.set({ ...start, isTap: false });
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
}

/** Brings the motion in line with the visit. A button thus sends a card off just as a swipe does. */
export function showPlace(
  motion: DeckMotion,
  place: number,
  {
    direction,
    takesInput,
    isStill,
  }: { direction: Direction; takesInput: boolean; isStill: boolean },
): void {
  const shown = motion.top.get();
  if (place > shown) sendAway(motion, direction);
  if (place < shown && !isStill) {
    motion.dragX.set(direction * COMMIT_DISTANCE * 2);
    motion.dragX.set(withTiming(0, { duration: DURATIONS.sheet }));
  }
  motion.top.set(place);
  motion.isOpen.set(takesInput ? 1 : 0);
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
        { rotate: `${isStill ? 0 : x * TILT}deg` },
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
