import { expect, shops, test } from './harness';

test('a tap is neutral, and a double tap rates one card', async ({ app, page }) => {
  await page.clock.install();
  await app.start('/review', shops(3));
  await app.expectTop(1);
  await app.stopClock();
  await page.touchscreen.tap(190, 330);
  await page.clock.runFor(100);
  await app.expectTop(2);
  await page.touchscreen.tap(190, 330);
  await page.clock.runFor(400);
  await app.expectTop(2);
  await page.touchscreen.tap(190, 330);
  await page.clock.resume();
  await expect
    .poll(app.ratings)
    .toEqual({ 'Shop 1': 'neutral', 'Shop 2': 'neutral', 'Shop 3': 'unrated' });
});

test('a swipe is taken straight after a tap', async ({ app, page }) => {
  await page.clock.install();
  await app.start('/review', shops(3));
  await app.expectTop(1);
  await app.stopClock();
  await page.touchscreen.tap(190, 330);
  await page.clock.runFor(20);
  await app.id('top-card').hover();
  await app.swipe('right');
  await page.clock.resume();
  await expect
    .poll(app.ratings)
    .toEqual({ 'Shop 1': 'neutral', 'Shop 2': 'worth_it', 'Shop 3': 'unrated' });
});

test('a second tap that is held past the wait is still half of a double tap', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.start('/review', shops(2));
  await app.expectTop(1);
  await app.stopClock();
  await page.touchscreen.tap(190, 330);
  await page.clock.runFor(250);
  await app.drag();
  await page.clock.runFor(120);
  await app.touch('touchEnd');
  await page.clock.resume();
  await app.swipe('right');
  await expect.poll(app.ratings).toEqual({ 'Shop 1': 'neutral', 'Shop 2': 'worth_it' });
});

test('a double tap that opens the deck rates nothing', async ({ app, page }) => {
  await page.clock.install();
  await app.start('/', shops(2));
  await app.deckPrepared();
  const { x, y, height } = (await app.id('home-unrated').boundingBox())!;
  const tap = () => page.touchscreen.tap(x + 60, y + height - 20);
  await app.stopClock();
  await tap();
  await page.clock.runFor(150);
  await app.expectTop(1);
  await tap();
  await page.clock.runFor(600);
  await app.expectTop(1);
  await tap();
  await page.clock.resume();
  await expect.poll(app.ratings).toEqual({ 'Shop 1': 'neutral', 'Shop 2': 'unrated' });
});

for (const gapMs of [100, 280]) {
  test(`a double tap on Regret presses nothing in the sheet: ${gapMs} ms`, async ({
    app,
    page,
  }) => {
    await page.clock.install();
    await app.start('/review', shops(2));
    const { x, y, height } = (await app.button('Regret').boundingBox())!;
    const tap = () => page.touchscreen.tap(x + 50, y + height - 12);
    await app.stopClock();
    await tap();
    await expect(app.id('regret-sheet')).toBeAttached();
    await page.clock.runFor(gapMs);
    await tap();
    await page.clock.runFor(600);
    await page.clock.resume();
    await app.press('Done');
    await app.expectTop(2);
    await expect.poll(app.ratings).toEqual({ 'Shop 1': 'regret', 'Shop 2': 'unrated' });
    const purchases = await app.records('purchase');
    expect(purchases.filter(({ mood, trigger }) => mood || trigger)).toEqual([]);
  });
}
