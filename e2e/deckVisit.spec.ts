import { daysAgo, expect, shops, test } from './harness';

test('a sync never changes the card under the finger', async ({ app, page }) => {
  await app.start('/review', [{ merchant: 'Shop 1', date: daysAgo(3) }]);
  await app.expectTop(1);
  await app.drag([30, 0], [150, 0]);
  await app.addPurchases([{ merchant: 'Shop 2' }]);
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await expect(app.text('1 of 2')).toBeVisible();
  await app.expectTop(1);
  await app.touch('touchEnd');
  await expect.poll(app.ratings).toEqual({ 'Shop 1': 'worth_it', 'Shop 2': 'unrated' });
});

test('a card can be edited without being rated, with reduced motion too', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.start('/review', shops(2));
  await app.press('Edit');
  await app.id('amount').fill('7');
  await app.id('save-purchase').click();
  await expect(app.id('amount')).toBeHidden();
  await app.expectTop(1);
  await expect(app.id('top-card')).toContainText('Shop 1$7.00');
  await app.swipe('right');
  await app.expectTop(2);
});

test('a card deleted elsewhere stays under the finger, and its swipe rates no other', async ({
  app,
  page,
}) => {
  await app.start('/review', shops(2));
  await app.expectTop(1);
  await app.drag([30, 0], [150, 0]);
  const { changes } = await app.call('GET', '/sync?since=');
  await app.put('purchase', [null], changes.find(({ data }) => data.merchant === 'Shop 1').id);
  await app.addPurchases([{ merchant: 'Shop 3', date: daysAgo(5) }]);
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await expect(app.text('1 of 3')).toBeVisible();
  await app.expectTop(1);
  await app.touch('touchEnd');
  await expect(app.text('That purchase was deleted on another device.')).toBeVisible();
  await app.expectTop(2);
  expect(await app.ratings()).toEqual({ 'Shop 2': 'unrated', 'Shop 3': 'unrated' });
});

test('cards rated elsewhere leave the deck, but for the one under the finger', async ({
  app,
  page,
}) => {
  await app.start('/review', shops(3));
  await app.expectTop(1);
  await app.drag([30, 0], [150, 0]);
  const { changes } = await app.call('GET', '/sync?since=');
  for (const { id, data } of changes.filter(({ data }) => /Shop [12]/.test(data.merchant)))
    await app.put('purchase', [{ ...data, rating: 'regret', mood: 'sad' }], id);
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await expect(app.text('1 of 2')).toBeVisible();
  await app.expectTop(1);
  await app.touch('touchEnd');
  await app.expectTop(3);
  await expect.poll(app.ratings).toMatchObject({ 'Shop 1': 'worth_it' });
  await app.press('Undo');
  await expect
    .poll(() => app.records('purchase'))
    .toContainEqual(expect.objectContaining({ merchant: 'Shop 1', rating: 'regret', mood: 'sad' }));
});

test('a tip answers the recent triggers, and the end sums up the visit, offline too', async ({
  app,
  page,
}) => {
  await app.start('/', shops(10));
  await app.id('home-unrated').click();
  await app.expectTop(1);
  await page.context().setOffline(true);
  for (const name of ['Regret', 'Happy', 'Friends']) await app.press(name);
  await expect(app.id('regret-sheet')).toBeHidden();
  for (let count = 0; count < 4; count += 1) await app.press('Neutral');
  await expect(app.id('tip-card')).toContainText('Decide on the way there');
  await expect(app.text('5 of 10')).toBeVisible();
  await app.press('Continue');
  for (let count = 0; count < 5; count += 1) await app.press('Worth it');
  await expect(app.text('All caught up')).toBeVisible();
  for (const stat of ['Regret1', 'Neutral4', 'Worth it5', 'Regretted$12.50', 'Streak1 day'])
    await expect(page.getByText(stat, { exact: true })).toBeVisible();
  await app.press('See Insights');
  await expect(app.id('regret-rate')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(async () => Object.values(await app.ratings())).not.toContain('unrated');
});

test('cards put off until later can be taken up at the end, in the same visit', async ({ app }) => {
  await app.start('/review', shops(2));
  for (const name of ['Later', 'Worth it', 'Rate the 1 you put off']) await app.press(name);
  await app.expectTop(1);
  await app.swipe('right');
  await expect(app.text('All caught up')).toBeVisible();
  await expect(app.text('You rated 2 purchases.')).toBeVisible();
  await expect.poll(app.ratings).toEqual({ 'Shop 1': 'worth_it', 'Shop 2': 'worth_it' });
  for (const number of [1, 2]) {
    await app.press('Undo');
    await app.expectTop(number);
  }
});

test('one Undo takes back a delete, a put-off and an edit, and each ending agrees with Home', async ({
  app,
  page,
}) => {
  const expectProgress = async (words: string, percent: number) => {
    await expect(app.id('deck-progress')).toHaveText(words);
    await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', `${percent}`);
  };
  await app.start('/', shops(3));
  await app.id('home-unrated').click();
  await app.press('Edit');
  await app.id('amount').fill('7');
  await app.id('save-purchase').click();
  await expect(app.id('top-card')).toContainText('$7.00');
  for (const name of ['Later', 'Edit', /^Delete/]) await app.press(name);
  await expectProgress('2 of 2', 50);
  await expect(app.id('deck-message')).toContainText(/Deleted .?Shop 2/);
  await expect(app.button('Undo')).toHaveCount(1);
  await app.press('Neutral');
  await expect(app.text('Done for now')).toBeVisible();
  await expect(app.text('You rated 1 purchase. 1 left to rate.')).toBeVisible();

  for (const [shop, words, percent] of [
    [3, '2 of 2', 50],
    [2, '2 of 3', 33],
    [1, '1 of 3', 0],
  ] as const) {
    await app.press('Undo');
    await app.expectTop(shop);
    await expectProgress(words, percent);
  }
  await app.press('Undo');
  await expect(app.id('top-card')).toContainText('$12.50');
  await expect(app.button('Undo')).toBeDisabled();

  for (const name of ['Edit', /^Delete/, 'Later', 'Worth it']) await app.press(name);
  await expect(app.text('You rated 1 purchase. 1 left to rate.')).toBeVisible();
  await app.press('Done');
  await expect(app.id('home-unrated')).toContainText('1');
  await expect.poll(app.ratings).toEqual({ 'Shop 2': 'unrated', 'Shop 3': 'worth_it' });
});

test('a tip lies ready under the fifth card, and gives way to one for the trigger just named', async ({
  app,
  page,
}) => {
  await app.start('/review', shops(6));
  for (let count = 0; count < 4; count += 1) await app.press('Neutral');
  await expect(page.getByText('Name it to spot it')).toBeAttached();
  for (const name of ['Regret', 'Happy', 'Sale']) await app.press(name);
  await expect(app.id('tip-card')).toContainText('Would you pay full price?');
});

test('nothing of the deck is mounted ahead, and it opens on the newest purchase', async ({
  app,
  page,
}) => {
  await app.start('/', [{ merchant: 'Shop 2', date: daysAgo(2) }]);
  await app.addByHand('4', 'Shop 1');
  await expect(page.getByText('Shop 2')).not.toBeAttached();
  await app.id('home-unrated').click();
  await app.expectTop(1);
  await expect(app.text('1 of 2')).toBeVisible();
});

test('closing the deck ends the visit, by its button or by Back', async ({ app, page }) => {
  await app.start('/', shops(3));
  const exits = [() => page.goBack(), () => app.press('Close'), () => page.goBack()];
  for (const [index, leave] of exits.entries()) {
    await app.id('home-unrated').click();
    await app.expectTop(index + 1);
    await expect(app.text(`1 of ${3 - index}`)).toBeVisible();
    await expect(app.button('Undo')).toBeDisabled();
    await app.swipe('right');
    await expect(app.button('Undo')).toBeEnabled();
    await leave();
    await expect(app.id('home-unrated')).toContainText(String(2 - index));
  }
});
