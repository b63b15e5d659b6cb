import type { Locator } from '@playwright/test';
import { expect, shops, test, type App } from './harness';

/** How the card that holds this part is drawn. */
const poseOf = (part: Locator) =>
  part.evaluate((node) => {
    const { transform, opacity } = getComputedStyle(node.closest('[style*="translateX"]')!);
    const { a, b, e } = new DOMMatrix(transform);
    return { x: Math.round(e), tilt: Math.sign(b), scale: Math.hypot(a, b), opacity: +opacity };
  });

test('50 cards swiped without waiting are each rated once, as swiped', async ({ app, page }) => {
  await app.start('/review', shops(50));
  await app.expectTop(1);
  const expected: Record<string, string> = {};
  const tips = new Set<string | null>();
  for (let number = 1; number <= 50; number += 1) {
    const isRegret = number % 7 === 0;
    expected[`Shop ${number}`] = isRegret ? 'regret' : 'worth_it';
    await app.swipe(isRegret ? 'left' : 'right');
    if (isRegret) {
      await app.press('Skip');
      await expect(app.id('regret-sheet')).toBeHidden();
    }
    if (number % 5 === 0 && number < 50) {
      tips.add(await app.id('tip-card').textContent());
      await app.swipe('left');
    }
    expect(await page.getByText(/^Shop \d+$/).count()).toBeLessThanOrEqual(3);
  }
  await expect(app.text('You rated 50 purchases.')).toBeVisible();
  expect(tips.size).toBe(9);
  await expect.poll(app.ratings).toEqual(expected);
});

test('a short, returned, vertical or cancelled drag rates nothing', async ({ app }) => {
  await app.start('/review', shops(2));
  await app.expectTop(1);
  const drags: [number, number][][] = [
    [
      [18, 0],
      [30, 0],
    ],
    [
      [40, 0],
      [150, 0],
      [60, 0],
      [4, 0],
    ],
    [
      [0, 40],
      [10, 160],
    ],
  ];
  for (const offsets of drags) {
    await app.drag(...offsets);
    await app.touch('touchEnd');
  }
  await app.drag([40, 0], [150, 0]);
  await app.touch('touchCancel');
  await expect(app.text('1 of 2')).toBeVisible();
  await app.swipe('right');
  await expect.poll(app.ratings).toEqual({ 'Shop 1': 'worth_it', 'Shop 2': 'unrated' });
});

test('mouse, buttons and keys rate, and Undo goes back through the visit', async ({
  app,
  page,
}) => {
  await app.start('/review', shops(5));
  await app.expectTop(1);
  await expect(app.text('Swipe left')).toBeVisible();
  await page.mouse.move(190, 330);
  await page.mouse.down();
  await page.mouse.move(340, 330, { steps: 5 });
  await page.mouse.up();
  await app.press('Neutral');
  await app.press('Later');
  await page.keyboard.press('ArrowLeft');
  await app.button('Tired').press('Enter');
  await page.keyboard.press('Escape');
  await expect(app.id('regret-sheet')).toBeHidden();
  await expect(page.locator('#announcer')).toContainText('Shop 4: Regret. Next: Shop 5');
  await expect.poll(app.ratings).toEqual({
    'Shop 1': 'worth_it',
    'Shop 2': 'neutral',
    'Shop 3': 'unrated',
    'Shop 4': 'regret',
    'Shop 5': 'unrated',
  });
  for (const number of [4, 3, 2, 1]) {
    await app.press('Undo');
    await app.expectTop(number);
  }
  await expect
    .poll(async () =>
      (await app.records('purchase')).filter(({ rating, mood }) => rating !== 'unrated' || mood),
    )
    .toEqual([]);
  await page.reload();
  await app.expectTop(1);
  await expect(app.text('Swipe left')).toBeHidden();
});

/** Drags through each offset after its wait, on a stopped clock, and lifts after a rest. */
async function timedDrag(app: App, moves: { x: number; afterMs: number }[], restMs = 0) {
  await app.drag();
  for (const { x, afterMs } of moves) {
    await app.page.clock.runFor(afterMs);
    await app.touch('touchMove', 190 + x);
  }
  await app.page.clock.runFor(restMs);
  await app.touch('touchEnd');
  await app.page.clock.runFor(600);
}

const steadily = (...offsets: number[]) => offsets.map((x) => ({ x, afterMs: 10 }));

test('a short flick rates, and the same distance with a rest does not', async ({ app, page }) => {
  await page.clock.install();
  await app.start('/review', shops(2));
  await app.expectTop(1);
  await app.stopClock();
  for (const restMs of [300, 0]) await timedDrag(app, steadily(20, 40, 60, 80), restMs);
  await page.clock.resume();
  await expect.poll(app.ratings).toEqual({ 'Shop 1': 'worth_it', 'Shop 2': 'unrated' });
});

for (const [rating, side] of Object.entries({ worth_it: 1, regret: -1 })) {
  test(`a swipe that slows to a stop rates, and one thrown back does not: ${rating}`, async ({
    app,
    page,
  }) => {
    await page.clock.install();
    await app.start('/review', shops(2));
    await app.expectTop(1);
    await app.stopClock();
    await timedDrag(app, steadily(...[60, 140, 180, 160, 135, 110].map((x) => x * side)));
    await app.expectTop(1);
    await timedDrag(app, [
      { x: 25 * side, afterMs: 60 },
      { x: 80 * side, afterMs: 8 },
      { x: 125 * side, afterMs: 32 },
    ]);
    await page.clock.resume();
    await expect.poll(app.ratings).toEqual({ 'Shop 1': rating, 'Shop 2': 'unrated' });
  });
}

test('the card follows the finger and tilts, its verdict fades in and the next card rises', async ({
  app,
  page,
}) => {
  await app.start('/review', shops(3));
  await app.expectTop(1);
  const card = app.id('top-card');
  const next = page.getByText('Shop 2', { exact: true });
  const verdicts = () =>
    Promise.all(
      ['Regret', 'Worth it'].map((words) =>
        card
          .locator('..')
          .getByText(words)
          .evaluate((node) => +getComputedStyle(node.parentElement!.parentElement!).opacity),
      ),
    );
  expect(await verdicts()).toEqual([0, 0]);
  expect((await poseOf(next)).scale).toBeLessThan(0.95);

  await app.drag([30, 0], [56, 0]);
  await expect.poll(() => poseOf(card)).toMatchObject({ x: 56, tilt: 1 });
  await expect.poll(verdicts).toEqual([0, 0.5]);
  await app.touch('touchMove', 70);
  await expect.poll(() => poseOf(card)).toMatchObject({ x: -120, tilt: -1 });
  await expect.poll(verdicts).toEqual([1, 0]);
  expect((await poseOf(next)).scale).toBe(1);

  await app.touch('touchCancel');
  await expect.poll(() => poseOf(card)).toMatchObject({ x: 0, tilt: 0 });
  await expect.poll(verdicts).toEqual([0, 0]);
});

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`the last card flies off before the summary, or fades with less motion: ${reducedMotion}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await page.clock.install();
    await app.start('/review', shops(1));
    await app.expectTop(1);
    await app.stopClock();
    await app.press('Worth it');
    await page.clock.runFor(130);
    const { x, opacity } = await poseOf(page.getByText('Shop 1', { exact: true }));
    if (reducedMotion === 'reduce') expect([x, opacity < 0.7]).toEqual([0, true]);
    else expect(x).toBeGreaterThan(100);
    await page.clock.resume();
    await expect(app.text('All caught up')).toBeVisible();
  });
}

test('a second finger ends a drag, and rates nothing', async ({ app }) => {
  await app.start('/review', shops(2));
  await app.expectTop(1);
  await app.drag([30, 0]);
  await app.touchWith('touchStart', [220, 330], [340, 350]);
  await app.touch('touchEnd');
  await expect.poll(() => poseOf(app.id('top-card'))).toMatchObject({ x: 0 });
  await app.swipe('right');
  await expect.poll(app.ratings).toEqual({ 'Shop 1': 'worth_it', 'Shop 2': 'unrated' });
});

test('Undo brings each card back from the side it left by', async ({ app, page }) => {
  await page.clock.install();
  await app.start('/review', shops(3));
  for (const name of ['Regret', 'Skip', 'Worth it']) await app.press(name);
  await app.expectTop(3);
  await app.stopClock();
  for (const tilt of [1, -1]) {
    await page.keyboard.press('z');
    await page.clock.runFor(100);
    expect(await poseOf(app.id('top-card'))).toMatchObject({ tilt });
    await page.clock.runFor(400);
  }
});

test('100 cards thrown by mouse on a slowed processor are all taken', async ({ app, page }) => {
  await app.start('/review', shops(100));
  await app.expectTop(1);
  await (await app.devtools()).send('Emulation.setCPUThrottlingRate', { rate: 3 });
  const tips = 19;
  for (let thrown = 0; thrown < 100 + tips; thrown += 1) {
    await page.mouse.move(100, 330);
    await page.mouse.down();
    await page.mouse.move(300, 330, { steps: 2 });
    await page.mouse.up();
  }
  await expect(app.text('You rated 100 purchases.')).toBeVisible();
  await expect
    .poll(async () => Object.values(await app.ratings()))
    .toEqual(Array(100).fill('worth_it'));
});
