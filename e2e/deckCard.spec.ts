import { daysAgo, expect, shops, test } from './harness';

const FROM_BANK = { source: 'linked' };

test('a card helps the user remember, and says nothing of earlier ratings', async ({ app }) => {
  const earlier = [3, 4, 5].map((day) => ({
    merchant: 'Corner Shop',
    date: `2025-03-0${day}`,
    amountMinor: day * 100,
    rating: 'regret',
  }));
  await app.start('/review', [
    ...earlier,
    { merchant: 'Shop 2', date: '2025-03-20', time: '08:05', amountMinor: 90 },
    {
      ...FROM_BANK,
      merchant: 'Corner Shop',
      bankText: 'SQ *CORNER SHOP',
      date: '2025-03-20',
      time: '21:40',
      category: 'clothing',
      note: '<b>Gift</b>',
      refundedOn: '2025-03-25',
    },
  ]);
  const card = app.id('top-card');
  for (const words of ['$12.50', '9:40 pm', 'Clothing', '<b>Gift</b>', 'SQ *CORNER SHOP'])
    await expect(card).toContainText(words);
  for (const fact of ['Refunded', '4th in March', 'Usually $4.00'])
    await expect(card).toContainText(fact);
  await expect(card).not.toContainText(/regret/i);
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

test('the longest card can be read on the smallest phone, and its note opens whole', async ({
  app,
  page,
}) => {
  const merchant =
    'The Wonderful Emporium of Magnificent Widgets, Gadgets and Household Ironmongery';
  const note = `${'Walked past it for a week. '.repeat(18)}Then I gave in`;
  expect([merchant.length, note.length]).toEqual([80, 500]);
  await page.setViewportSize({ width: 320, height: 568 });
  await app.start('/review', [{ merchant, note, amountMinor: 100_000_000, time: '21:40' }]);
  const card = app.id('top-card');
  await expect(card).toContainText(merchant);
  const { smallest, isCut } = await card.evaluate((root) => {
    const texts = [...root.querySelectorAll<HTMLElement>('[dir=auto]')];
    const sizeOf = (text: HTMLElement) =>
      (parseFloat(getComputedStyle(text).fontSize) *
        Math.round(text.getBoundingClientRect().height)) /
      text.offsetHeight;
    return {
      smallest: Math.min(...texts.map(sizeOf)),
      isCut: root.scrollHeight > root.clientHeight,
    };
  });
  expect(smallest).toBeGreaterThanOrEqual(13);
  expect(isCut).toBe(false);

  await app.id('card-note').tap();
  await expect(app.id('note-sheet').getByText(note)).toBeVisible();
  await app.press('Done');
  await app.press('Worth it');
  await expect.poll(app.ratings).toEqual({ [merchant]: 'worth_it' });
});

test('muted merchants, bills and old bank rows wait under "All caught up"', async ({ app }) => {
  await app.start('/', [
    ...shops(2),
    { merchant: 'Shop 1', date: daysAgo(9), amountMinor: 300 },
    { ...FROM_BANK, merchant: 'Shop 3', date: daysAgo(2), amountMinor: 900, category: 'bills' },
    { ...FROM_BANK, merchant: 'Shop 4', date: daysAgo(93), amountMinor: 700 },
  ]);
  await expect(app.id('home-unrated')).toContainText('3');
  await app.id('home-unrated').click();
  await app.press("Don't ask about this merchant");
  await expect(app.id('deck-progress')).toHaveText('1 of 1');
  await expect(app.id('deck-message')).toContainText(/No more cards from .?Shop 1/);
  await app.press('Undo');
  await expect(app.id('deck-progress')).toHaveText('1 of 3');
  for (const name of ["Don't ask about this merchant", 'Worth it']) await app.press(name);
  await expect(app.text('All caught up')).toBeVisible();
  await expect.poll(() => app.records('merchant')).toMatchObject([{ muted: true }]);

  await app.press(/^Rate the 4 set aside/);
  await app.expectTop(1);
  await app.press('Ask again about this merchant');
  await app.press('Close');
  await expect(app.id('home-unrated')).toContainText('2');
});

test('a card asks about a possible twin and about equal rows, and no answer rates it', async ({
  app,
}) => {
  await app.start('/review', [
    { ...FROM_BANK, merchant: 'Shop 1', amountMinor: 290, repeats: 2 },
    { ...FROM_BANK, merchant: 'Shop 2', date: daysAgo(1) },
    { merchant: 'Lunch', date: daysAgo(2) },
  ]);
  await app.press('Count both');
  await expect(app.id('top-card')).toContainText('$5.80');
  await app.press('Worth it');
  await app.press('Same');
  await expect(app.id('top-card')).toContainText('Lunch');
  await expect(app.id('deck-progress')).toHaveText('2 of 2');
  await app.press('Undo');
  await expect(app.id('deck-progress')).toHaveText('2 of 3');
  await expect
    .poll(app.ratings)
    .toEqual({ 'Shop 1': 'worth_it', 'Shop 2': 'unrated', Lunch: 'unrated' });
});

test("a card leads to its merchant's page and back, unrated", async ({ app, page }) => {
  await app.start('/review', shops(3));
  await app.press('Worth it');
  await app.press('About this merchant');
  await expect(page.getByRole('heading', { name: 'Shop 2' })).toBeVisible();
  await page.keyboard.press('ArrowLeft');
  await app.press('Back');
  await expect(app.id('deck-progress')).toHaveText('2 of 3');
  await app.swipe('right');
  await expect
    .poll(app.ratings)
    .toEqual({ 'Shop 1': 'worth_it', 'Shop 2': 'worth_it', 'Shop 3': 'unrated' });
});

test('a card that is too tall scrolls under a finger, which rates nothing', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.start(
    '/review',
    shops(2, () => ({ merchant: 'Long name '.repeat(8).trim(), note: 'A gift' })),
  );
  await app.id('top-card').waitFor();
  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
  await expect(app.id('card-note')).not.toBeInViewport({ ratio: 1 });
  await app.drag([0, -20], [4, -90], [8, -160], [8, -220]);
  await app.touch('touchEnd');
  await expect(app.id('card-note')).toBeInViewport({ ratio: 0.9 });
  await expect(app.id('deck-progress')).toHaveText('1 of 2');
});
