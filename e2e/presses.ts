import { setTimeout as sleep } from 'node:timers/promises';
import type { Locator, Page } from '@playwright/test';
import { DURATIONS, TOUCH_TARGET } from '@/constants/theme';

type Options = Parameters<Locator['click']>[0];

const PAUSE_MS = DURATIONS.lateTap + 20;

/** Runs in the page. It keeps what the app's guard goes by: the last press, and what has left. */
function survey(element: Element, { pause, reach }: { pause: number; reach: number }) {
  const page = window as any;
  if (!page.lastSeen) {
    page.lastSeen = { x: 0, y: 0, pressAt: -pause, leftAt: -pause };
    const notePress = ({ x, y }: PointerEvent) =>
      Object.assign(page.lastSeen, { x, y, pressAt: performance.now() });
    addEventListener('pointerup', notePress, true);
    const leavers = '[data-testid=sheet-handle], [role=alert] button';
    new MutationObserver((changes) => {
      const removed = changes.flatMap(({ removedNodes }) => [...removedNodes] as Element[]);
      if (removed.some((node) => node.querySelector?.(leavers)))
        page.lastSeen.leftAt = performance.now();
    }).observe(document.body, { childList: true, subtree: true });
  }
  const { x, y, pressAt, leftAt } = page.lastSeen;
  const box = element.getBoundingClientRect();
  const spot = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const isNear = Math.hypot(spot.x - x, spot.y - y) <= reach;
  return { spot, waitMs: Math.max(leftAt, isNear ? pressAt : leftAt) + pause - performance.now() };
}

/** Waits until the app would take a press on the control as meant, and gives its middle. */
export async function aim(control: Locator, { force, position, timeout }: Options = {}) {
  await control.hover({ force, position, timeout, trial: true });
  const limits = { pause: PAUSE_MS, reach: position ? Infinity : TOUCH_TARGET + 1 };
  const { spot, waitMs } = await control.evaluate(survey, limits);
  if (waitMs > 0) await sleep(waitMs);
  return spot;
}

/**
 * A script presses faster than a person can mean to, and the app ignores such presses. This has
 * every locator's `click` and `tap` take aim first. `page.mouse` and `page.touchscreen` stay raw.
 */
export function pressDeliberately(page: Page) {
  const locators = Object.getPrototypeOf(page.locator('body'));
  if (locators.takesAim) return;
  locators.takesAim = true;
  for (const name of ['click', 'tap']) {
    const press = locators[name];
    locators[name] = async function (this: Locator, options: Options) {
      await aim(this, options);
      return press.call(this, options);
    };
  }
}
