import { expect, shops, test } from './harness';

test('every way out of the regret sheet keeps the regret, and Undo takes it back', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.start('/review', shops(4));
  await app.press('Regret');
  const chips = app.id('regret-sheet').getByRole('group').getByRole('button');
  await expect(chips).toHaveText([
    ...['Bored', 'Stressed', 'Sad', 'Tired', 'Excited', 'Happy'],
    ...['Sale', 'Boredom', 'Social media', 'Stress', 'Ad', 'Friends', 'Convenience', 'Reward'],
  ]);
  for (const control of [...(await chips.all()), app.button('Skip'), app.button('Add a note')])
    await expect(control).toBeInViewport({ ratio: 1 });
  await expect(app.button('Done')).toHaveCount(0);
  await app.id('regret-sheet').getByRole('button', { name: 'Undo' }).click();
  await expect(app.id('regret-sheet')).toBeHidden();
  await app.expectTop(1);
  const exits = [
    () => app.id('sheet-backdrop').click({ position: { x: 180, y: 20 } }),
    async () => {
      await app.drag([0, 20], [0, 80], [0, 160]);
      await app.touch('touchEnd');
    },
    () => app.press('Skip'),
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

test('the last card gets its sheet, which closes itself after a swipe and two taps', async ({
  app,
}) => {
  await app.start('/review', shops(1));
  await app.expectTop(1);
  await app.swipe('left');
  await expect(app.id('regret-sheet')).toContainText('$12.50 · Shop 1');
  await app.button('Ad').tap();
  await app.button('Stressed').tap();
  await expect(app.id('regret-sheet')).toBeHidden();
  await expect(app.text('All caught up')).toBeVisible();
  await expect
    .poll(() => app.records('purchase'))
    .toMatchObject([{ rating: 'regret', mood: 'stressed', trigger: 'ad' }]);
});

test('"Add a note" keeps the sheet open, and the note is kept whichever way it is left', async ({
  app,
  page,
}) => {
  await app.start('/', shops(3));
  await app.id('home-unrated').click();
  for (const name of ['Regret', 'Add a note', 'Bored', 'Sale']) await app.press(name);
  await expect(app.button('Skip')).toHaveCount(0);
  await app.id('regret-note').fill('x'.repeat(501));
  await app.press('Done');
  await expect(app.id('regret-sheet').getByRole('alert')).toContainText('500');
  await app.id('regret-note').fill('');
  // Both letters are also keys of the deck.
  await app.id('regret-note').pressSequentially('lazy day');
  await app.press('Done');

  for (const name of ['Regret', 'Add a note']) await app.press(name);
  await app.id('regret-note').fill('Never worn');
  await page.goBack();
  await expect
    .poll(async () => (await app.records('purchase')).sort((a, b) => (a.date < b.date ? 1 : -1)))
    .toMatchObject([
      { rating: 'regret', mood: 'bored', trigger: 'sale', note: 'lazy day' },
      { rating: 'regret', note: 'Never worn' },
      { rating: 'unrated' },
    ]);
});

test('the sheet holds focus, and neither keys nor touches reach the deck', async ({
  app,
  page,
}) => {
  await app.start('/review', shops(3));
  await app.press('Regret');
  await app.button('Bored').click();
  for (let presses = 0; presses < 20; presses += 1) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('ArrowRight');
  await app.touch('touchStart', 100, 220);
  for (const x of [140, 220, 300]) await app.touch('touchMove', x, 220);
  await app.touch('touchEnd');
  await app.press('Skip');
  await app.expectTop(2);
  await expect
    .poll(app.ratings)
    .toEqual({ 'Shop 1': 'regret', 'Shop 2': 'unrated', 'Shop 3': 'unrated' });
  expect(await app.records('purchase')).toContainEqual(expect.objectContaining({ mood: 'bored' }));
});

test('dragging the sheet by a chip with the mouse does not choose it', async ({ app, page }) => {
  await app.start('/review', shops(2));
  await app.press('Regret');
  const chip = app.button('Bored');
  await chip.hover();
  const { x, y } = (await chip.boundingBox())!;
  await page.mouse.move(x + 20, y + 8);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 48, { steps: 8 });
  await page.mouse.up();
  await app.press('Sale');
  await expect(app.button('Sale')).toHaveAttribute('aria-pressed', 'true');
  await expect(chip).toHaveAttribute('aria-pressed', 'false');
});

test("the browser's Back keeps the regret and its chip, and leaves no sheet behind", async ({
  app,
  page,
}) => {
  await app.start('/', shops(2));
  await app.id('home-unrated').click();
  await app.press('Regret');
  await app.press('Tired');
  await page.goBack();
  await expect(app.id('regret-sheet')).toBeHidden();
  await expect(app.id('home-unrated')).toContainText('1');
  await expect
    .poll(() => app.records('purchase'))
    .toContainEqual(expect.objectContaining({ rating: 'regret', mood: 'tired' }));
  await page.goForward();
  await app.expectTop(2);
  await expect(app.id('regret-sheet')).toBeHidden();
});

test('from Purchases, the sheet changes a mood and a trigger and stays until Done', async ({
  app,
}) => {
  await app.start(
    '/purchases',
    shops(1, () => ({ rating: 'regret', mood: 'sad', trigger: 'ad' })),
  );
  await app.press(/Shop 1/);
  await app.press(/^Mood and trigger/);
  await expect(app.button('Sad')).toHaveAttribute('aria-pressed', 'true');
  await app.press('Excited');
  await app.press('Sale');
  await expect
    .poll(() => app.records('purchase'))
    .toMatchObject([{ mood: 'excited', trigger: 'sale' }]);
  await app.id('regret-sheet').getByRole('button', { name: 'Done' }).click();
  await expect(app.id('regret-sheet')).toBeHidden();
});
