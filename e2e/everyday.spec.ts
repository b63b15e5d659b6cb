import { readFileSync } from 'node:fs';
import { App, expect, shops, test } from './harness';

test('a bad amount is explained and kept, and leaving asks first', async ({ app }) => {
  await app.start('/');
  await app.id('home-add-purchase').click();
  await expect(app.id('amount')).toBeFocused();
  await app.id('amount').pressSequentially('12.999');
  await app.id('save-purchase').click();
  await expect(app.text('USD has at most 2 decimals.')).toBeVisible();
  await expect(app.id('amount')).toHaveValue('12.999');
  await app.press('Close');
  await app.press('Discard');
  await expect(app.id('home-unrated')).toBeVisible();
});

test('a purchase can be found, deleted and brought back', async ({ app, page }) => {
  await app.start('/purchases', [...shops(3), { merchant: 'Café Möwe' }]);
  await page.getByLabel('Search purchases').fill('CAFE');
  await expect(app.id('purchase-row')).toHaveCount(1);
  await app.id('purchase-row').click();
  await app.press('Delete');
  await app.press('Undo');
  await app.id('purchase-row').click();
  await app.press('Delete');
  await expect(app.id('purchase-row')).toHaveCount(0);
  await expect
    .poll(async () => Object.keys(await app.ratings()).sort())
    .toEqual(['Shop 1', 'Shop 2', 'Shop 3']);
});

test('goals and challenges are made, edited and checked', async ({ app }) => {
  await app.start('/goals');
  await app.press('Add a goal');
  await app.press('Regret rate');
  await app.id('goal-target').fill('101');
  await app.press('Save');
  await expect(app.text('from 1 to 100')).toBeVisible();
  await app.id('goal-target').fill('25%');
  await app.press('Save');
  await expect(app.id('goal-card')).toContainText('Regret rate under 25% each month');
  await app.press('Start Quiet evenings');
  await app.press('Check in');
  await expect(app.text(/Current streak\s*1 day/)).toBeVisible();
  await app.press('Edit goal');
  await app.press('Delete goal');
  await expect(app.text('No goals yet')).toBeVisible();
});

test('a full storage is seen over a sheet, and the rating still reaches the server', async ({
  app,
  page,
}) => {
  await app.start('/review', shops(2));
  await expect(app.id('top-card')).toBeVisible();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await app.press('Regret');
  await expect(app.id('regret-sheet')).toContainText('Could not save to this device');
  await expect.poll(app.ratings).toEqual({ 'Shop 1': 'regret', 'Shop 2': 'unrated' });
});

test('data is exported as a file, and deleting the account wipes the device', async ({
  app,
  page,
}) => {
  await app.start('/settings', shops(1));
  const download = page.waitForEvent('download');
  await app.press(/^Export data/);
  expect(JSON.parse(readFileSync(await (await download).path(), 'utf8')).purchases).toMatchObject([
    { merchant: 'Shop 1', amount: 12.5 },
  ]);
  await app.press('Delete account');
  await app.press('Delete everything');
  await expect(app.text('Your account and its data were deleted.')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('signing out and in again leads to Home with the same data', async ({ app }) => {
  await app.start('/', shops(2));
  await app.press('Settings');
  await app.press(/^Sign out/);
  await app.signInAgain();
  await expect(app.id('home-unrated')).toHaveText(/^2/);
  await expect(app.id('home-unrated')).toBeVisible();
});

test('hourly pay adds the hours of work to a Pause, and blocked reminders are explained', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await page.clock.install();
  await app.start('/settings');
  await expect(app.text('allow notifications for this site')).toBeVisible();
  await app.press(/^Hourly pay/);
  await page.getByRole('textbox', { name: 'Hourly pay' }).fill('16,00');
  await app.press('Save');
  await expect(app.button(/^Hourly pay \$16.00/)).toBeVisible();
  await app.open('/pause');
  await page.getByLabel('Item').fill('Jacket');
  await page.getByLabel('Price').fill('120');
  await app.press('Start');
  await expect(app.text(/seconds left/)).toBeVisible();
  await page.screenshot({ path: test.info().outputPath('state-breathing.png') });
  await page.clock.fastForward(61_000);
  await app.press('A want');
  await expect(app.text('That is 7 hours 30 minutes of work')).toBeVisible();
  await page.screenshot({ path: test.info().outputPath('state-prompt.png') });
  await app.press('Close');
  await expect.poll(() => app.records('pauseSession')).toMatchObject([{ outcome: 'abandoned' }]);
});

test('two tabs that cannot reach the server lose nothing', async ({ app, context }) => {
  await app.start('/');
  await expect(app.id('home-streak')).toBeVisible();
  await context.route('**/sync*', (route) => route.abort());
  const other = new App(await context.newPage(), app.server);
  await other.open('/');
  await app.addByHand('1', 'First tab');
  await other.addByHand('2', 'Second tab');
  await expect(app.id('home-unrated')).toHaveText(/^2/);
  await other.page.close();
  await context.unroute('**/sync*');
  await app.page.reload();
  await expect.poll(app.ratings).toEqual({ 'First tab': 'unrated', 'Second tab': 'unrated' });
});

test('demo purchases are named as such, and removed in one step', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await app.start('/settings/accounts', shops(1));
  await app.press('Link new');
  await app.press(/^Harbor/);
  await expect(app.text('Everyday checking')).toBeVisible();
  await app.open('/subscriptions');
  await expect(app.id('subscription-row').filter({ hasText: 'Netflix' })).toContainText(
    'Demo data',
  );
  await app.open('/settings/accounts');
  await app.button('Remove demo data').click({ trial: true });
  await page.screenshot({ path: test.info().outputPath('state-desktop.png') });
  await app.press('Remove demo data');
  await app.press('Remove');
  await expect(app.text('No linked accounts')).toBeVisible();
  expect(await app.ratings()).toEqual({ 'Shop 1': 'unrated' });
});

test('a switch to dark mode is followed while the router is rendering', async ({ app, page }) => {
  // Each render of a route reads the page's first scheme query. This reads it in every frame.
  await page.addInitScript(() => {
    const { matchMedia } = window;
    window.matchMedia = (media) => {
      const query = matchMedia(media);
      if (media.includes('color-scheme')) {
        window.matchMedia = matchMedia;
        setInterval(() => query.matches);
      }
      return query;
    };
  });
  await app.start('/');
  const title = page.getByRole('heading').first();
  for (const colorScheme of ['dark', 'light', 'dark', 'light', 'dark'] as const) {
    const before = await title.evaluate((node) => getComputedStyle(node).color);
    await page.emulateMedia({ colorScheme });
    await expect(title).not.toHaveCSS('color', before);
  }
});
