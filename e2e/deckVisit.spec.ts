import { App, daysAgo, expect, shops, test } from './harness';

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
  await expect(app.id('top-card')).toContainText('Shop 1$7.00');
  await app.swipe('right');
  await app.expectTop(2);
});

test('a card shows its facts, newest first', async ({ app }) => {
  await app.start('/review', [
    { merchant: 'Shop 2', date: daysAgo(1), time: '08:05' },
    {
      merchant: 'Shop 1',
      date: daysAgo(1),
      time: '21:40',
      category: 'clothing',
      note: '<b>Gift</b>',
    },
  ]);
  await expect(app.text('1 of 2')).toBeVisible();
  for (const words of ['Shop 1', '$12.50', 'Yesterday, 9:40 pm', 'Clothing', '<b>Gift</b>'])
    await expect(app.id('top-card')).toContainText(words);
});

test('a card from a bank names its account', async ({ app }) => {
  let names: string[] = [];
  await app.start('/review', [], async () => {
    const { institutions } = await app.call('GET', '/accounts/institutions');
    const linked = await app.call('POST', '/accounts/link', { institutionId: institutions[0].id });
    names = linked.accounts.map(({ accountName }) => accountName);
  });
  await expect(app.id('top-card')).toContainText(new RegExp(`· (${names.join('|')}) · Demo`));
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
  await app.openPreparedDeck();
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

test('a card that was deleted and brought back is dealt again', async ({ app, page }) => {
  await app.start('/review', shops(2));
  for (const name of ['Edit', /^Delete/]) await app.press(name);
  await expect(app.text('1 of 1')).toBeVisible();
  await page.getByRole('alert').getByRole('button', { name: 'Undo' }).click();
  await expect(app.text('1 of 2')).toBeVisible();
  await page.keyboard.press('ArrowDown');
  await app.expectTop(1);
  await page.keyboard.press('l');
  await expect(app.text('Done for now')).toBeVisible();
  await expect.poll(app.ratings).toEqual({ 'Shop 1': 'unrated', 'Shop 2': 'neutral' });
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

test('the prepared deck takes no input, and opens on the newest purchase', async ({
  app,
  page,
}) => {
  await app.start('/', [{ merchant: 'Shop 2', date: daysAgo(2) }]);
  await app.deckPrepared();
  await expect(page.getByText('Shop 2')).toBeHidden();
  await expect(app.button('Worth it')).toHaveCount(0);
  await page.keyboard.press('ArrowRight');
  await app.addByHand('4', 'Shop 1');
  await app.id('home-unrated').click();
  await app.expectTop(1);
  await expect(app.text('1 of 2')).toBeVisible();
  await expect(page).toHaveURL(/\/review$/);
});

test('closing the deck ends the visit, by its button or by Back', async ({ app, page }) => {
  await app.start('/', shops(3));
  const exits = [() => page.goBack(), () => app.press('Close'), () => page.goBack()];
  for (const [index, leave] of exits.entries()) {
    await app.openPreparedDeck();
    await app.expectTop(index + 1);
    await expect(app.text(`1 of ${3 - index}`)).toBeVisible();
    await expect(app.button('Undo')).toBeDisabled();
    await app.swipe('right');
    await expect(app.button('Undo')).toBeEnabled();
    await leave();
    await expect(app.id('home-unrated')).toContainText(String(2 - index));
  }
});

test('a prepared deck leaves nothing for the next person who signs in', async ({ app, page }) => {
  await app.start('/', [{ merchant: 'Pharmacy' }]);
  await expect(page.getByText('Pharmacy')).toBeAttached();
  for (const name of ['Settings', /^Sign out/]) await app.press(name);
  await expect(app.id('email')).toBeVisible();
  await expect(page.getByText('Pharmacy')).not.toBeAttached();

  const next = new App(page, app.server);
  await next.register(shops(1));
  await next.signInAgain();
  await next.openPreparedDeck();
  await next.expectTop(1);
  await expect(next.text('1 of 1')).toBeVisible();
  await expect(page.getByText('Pharmacy')).not.toBeAttached();
});
