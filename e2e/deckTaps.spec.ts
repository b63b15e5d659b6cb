import { expect, shops, test, type App } from './harness';

/** In the order of the shops' numbers. */
const ratings = async (app: App) => {
  const byShop = await app.ratings();
  return Object.keys(byShop).map((_, index) => byShop[`Shop ${index + 1}`]);
};

test('a tap is neutral, a double tap rates one card, and taps half a second apart all count', async ({
  app,
}) => {
  await app.start('/review', shops(5));
  await app.doubleTap(app.id('top-card'));
  await app.expectTop(2);
  await app.tapAgain(app.id('top-card'), [500, 500]);
  await expect.poll(() => ratings(app)).toEqual([...Array(4).fill('neutral'), 'unrated']);
});

test('a swipe is taken straight after a tap, and a finger that rests is no tap', async ({
  app,
  page,
}) => {
  await app.start('/review', shops(3));
  await app.expectTop(1);
  await app.drag();
  await page.waitForTimeout(900);
  await app.touch('touchEnd');
  await page.touchscreen.tap(190, 330);
  await app.swipe('right');
  await expect.poll(() => ratings(app)).toEqual(['neutral', 'worth_it', 'unrated']);
});

for (const by of ['touch', 'mouse'] as const) {
  test(`by ${by}, a double tap on a button of the deck acts once`, async ({ app, page }) => {
    await app.start('/', shops(8));
    await app.doubleTap(app.id('home-unrated'), by);
    await app.expectTop(1);
    for (const [name, next] of [
      ['Worth it', 2],
      ['Later', 3],
      ['Neutral', 4],
      ['Undo', 3],
      ["Don't ask about this merchant", 4],
    ] as const) {
      await app.doubleTap(app.button(name), by);
      await app.expectTop(next);
    }
    await app.tapAgain(app.button('Worth it'), [500, 500], by);
    await app.doubleTap(app.button('Continue'), by);
    await app.expectTop(7);

    await app.doubleTap(app.button('Regret'), by);
    await app.press('Add a note');
    await app.doubleTap(app.button('Done'), by);
    await app.expectTop(8);
    await app.doubleTap(app.button('Worth it'), by);
    await expect(app.text('You rated 6 purchases. 1 left to rate.')).toBeVisible();
    await expect(page).toHaveURL(/\/review$/);
    await expect
      .poll(() => ratings(app))
      .toEqual([
        ...['worth_it', 'unrated', 'unrated', 'worth_it'],
        ...['worth_it', 'worth_it', 'regret', 'worth_it'],
      ]);
    expect((await app.records('purchase')).filter((it) => it.mood || it.trigger)).toEqual([]);
  });
}

test('a double tap on Skip, or on the last card, does nothing more', async ({ app, page }) => {
  await app.start('/review', shops(2));
  await app.press('Regret');
  await app.doubleTap(app.button('Skip'));
  await app.expectTop(2);
  await app.doubleTap(app.id('top-card'));
  await expect(app.text('All caught up')).toBeVisible();
  await expect(page).toHaveURL(/\/review$/);
  await expect.poll(() => ratings(app)).toEqual(['regret', 'neutral']);
});

test('a tap meant for the sheet that has just closed itself rates nothing', async ({
  app,
  page,
}) => {
  await app.start('/review', shops(3));
  await app.expectTop(1);
  const worthIt = (await app.button('Worth it').boundingBox())!;
  await app.swipe('left');
  await app.button('Bored').tap();
  await page.evaluate(() => {
    const isGone = () => !document.querySelector('[data-testid=regret-sheet]');
    (window as any).goneAt = new Promise((resolve) =>
      new MutationObserver(() => isGone() && resolve(Date.now())).observe(document.body, {
        childList: true,
        subtree: true,
      }),
    );
  });
  await app.button('Sale').tap();
  const goneAt: number = await page.evaluate(() => (window as any).goneAt);
  const spot = { x: worthIt.x + worthIt.width / 2, y: worthIt.y + worthIt.height / 2 };
  // The touch carries its own time, so a busy machine cannot make it a deliberate one.
  for (const [type, touchPoints] of [
    ['touchStart', [spot]],
    ['touchEnd', []],
  ] as const) {
    await (
      await app.devtools()
    ).send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [...touchPoints],
      timestamp: (goneAt + 300) / 1000,
    });
  }
  await app.press('Neutral');
  await expect.poll(() => ratings(app)).toEqual(['regret', 'neutral', 'unrated']);
});
