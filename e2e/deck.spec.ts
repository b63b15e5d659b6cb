import { daysAgo, expect, shops, test, type App } from './harness';

const expectTop = (app: App, number: number) =>
  expect(app.id('top-card').getByText(`Shop ${number}`, { exact: true })).toBeVisible();

test('50 cards swiped without waiting are each rated once, as swiped', async ({ app, page }) => {
  await app.start('/review', shops(50));
  await expectTop(app, 1);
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
  await expectTop(app, 1);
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

test('a tap is neutral, and a double tap rates one card', async ({ app, page }) => {
  await page.clock.install();
  await app.start('/review', shops(3));
  await expectTop(app, 1);
  // With the clock stopped, a slow machine cannot stretch the double tap.
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.touchscreen.tap(190, 330);
  await page.clock.runFor(100);
  await expectTop(app, 2);
  await page.touchscreen.tap(190, 330);
  await page.clock.runFor(400);
  await expectTop(app, 2);
  await page.touchscreen.tap(190, 330);
  await page.clock.resume();
  await expect
    .poll(app.ratings)
    .toEqual({ 'Shop 1': 'neutral', 'Shop 2': 'neutral', 'Shop 3': 'unrated' });
});

test('mouse, buttons and keys rate, and Undo goes back through the visit', async ({
  app,
  page,
}) => {
  await app.start('/review', shops(5));
  await expectTop(app, 1);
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
    await expectTop(app, number);
  }
  await expect
    .poll(async () =>
      (await app.records('purchase')).filter(({ rating, mood }) => rating !== 'unrated' || mood),
    )
    .toEqual([]);
  await page.reload();
  await expectTop(app, 1);
  await expect(app.text('Swipe left')).toBeHidden();
});

test('every way out of the regret sheet keeps the regret, and Undo takes it back', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.start('/review', shops(4));
  await app.press('Regret');
  for (const name of ['Bored', 'Happy', 'Sale', 'Reward', 'Skip', 'Done'])
    await expect(app.button(name)).toBeInViewport({ ratio: 1 });
  await app.id('regret-sheet').getByRole('button', { name: 'Undo' }).click();
  await expect(app.id('regret-sheet')).toBeHidden();
  await expectTop(app, 1);
  const exits = [
    () => app.id('sheet-backdrop').click({ position: { x: 180, y: 20 } }),
    async () => {
      await app.drag([0, 20], [0, 80], [0, 160]);
      await app.touch('touchEnd');
    },
    () => app.press('Done'),
    () => page.reload(),
  ];
  for (const leave of exits) {
    await app.press('Regret');
    await app.button('Bored').click({ trial: true });
    await leave();
    await expect(app.id('regret-sheet')).toBeHidden();
  }
  await expect
    .poll(async () => Object.values(await app.ratings()))
    .toEqual(Array(4).fill('regret'));
});

test('a sync never changes the card under the finger', async ({ app, page }) => {
  await app.start('/review', [{ merchant: 'Shop 1', date: daysAgo(3) }]);
  await expectTop(app, 1);
  await app.drag([30, 0], [150, 0]);
  await app.addPurchases([{ merchant: 'Shop 2' }]);
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await expect(app.text('1 of 2')).toBeVisible();
  await expectTop(app, 1);
  await app.touch('touchEnd');
  await expect.poll(app.ratings).toEqual({ 'Shop 1': 'worth_it', 'Shop 2': 'unrated' });
});

test('a card can be edited without being rated, with reduced motion too', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.start('/review', shops(2));
  await app.press('Edit');
  await app.id('amount').fill('7');
  await app.id('save-purchase').click();
  await expect(app.id('top-card')).toContainText('Shop 1$7.00');
  await app.swipe('right');
  await expectTop(app, 2);
});

test('a short flick rates, and the same distance with a rest does not', async ({ app, page }) => {
  await page.clock.install();
  await app.start('/review', shops(2));
  await expectTop(app, 1);
  // The page's clock is stepped by hand, so the speed is the same on any machine.
  await page.clock.pauseAt(Date.now() + 60_000);
  for (const restMs of [300, 0]) {
    await app.drag();
    for (const x of [20, 40, 60, 80]) {
      await page.clock.runFor(10);
      await app.touch('touchMove', 190 + x);
    }
    await page.clock.runFor(restMs);
    await app.touch('touchEnd');
    await page.clock.runFor(600);
  }
  await page.clock.resume();
  await expect.poll(app.ratings).toEqual({ 'Shop 1': 'worth_it', 'Shop 2': 'unrated' });
});
