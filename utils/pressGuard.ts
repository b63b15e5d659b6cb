import type { LayoutRectangle } from 'react-native';
import { DURATIONS, TOUCH_TARGET } from '@/constants/theme';

/** A spot in the window, and the time that the system gave the touch, on the clock of `performance.now`. */
export interface Touch {
  x: number;
  y: number;
  at: number;
}

type Press = Touch & { liftedAt: number };

function isRepeatOf(last: Press, { x, y, at }: Touch): boolean {
  // A longer hold does not stretch the wait, or slow taps half a second apart would be lost.
  const endedAt = Math.min(last.liftedAt, last.at + DURATIONS.tap);
  return at - endedAt <= DURATIONS.doubleTap && Math.hypot(x - last.x, y - last.y) < TOUCH_TARGET;
}

function isInside(area: LayoutRectangle, { x, y }: Touch): boolean {
  return x >= area.x && x <= area.x + area.width && y >= area.y && y <= area.y + area.height;
}

/**
 * Tells a press that was meant from a stray one: the second half of a double tap, or one aimed at
 * something that has just left. It goes by when the finger came down, not by when the app got round
 * to it, so a long render between two taps changes nothing.
 */
export class PressGuard {
  private touch?: Press;
  private lastPress?: Press;
  private vacated: { area: LayoutRectangle; until: number }[] = [];

  touchDown(touch: Touch): void {
    this.touch = { ...touch, liftedAt: Infinity };
    this.vacated = this.vacated.filter(({ until }) => touch.at <= until);
  }

  touchUp(at: number): void {
    if (this.touch) this.touch.liftedAt = at;
  }

  /** What is pressed next is pressed without a finger. */
  forgetTouch(): void {
    this.touch = undefined;
  }

  /** Something that could be pressed has left this part of the window by itself. */
  vacate(area: LayoutRectangle, at = performance.now()): void {
    this.vacated.push({ area, until: at + DURATIONS.lateTap });
  }

  /** Whether the press of the latest touch counts. Ask once for each press. */
  admitsPress(): boolean {
    const { touch, lastPress } = this;
    if (!touch || touch === lastPress) return true;
    this.lastPress = touch;
    if (lastPress && isRepeatOf(lastPress, touch)) return false;
    return !this.vacated.some(({ area }) => isInside(area, touch));
  }
}
