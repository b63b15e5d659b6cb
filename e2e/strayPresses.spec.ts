import { daysAgo, expect, shops, test, type App } from './harness';

const outcomes = async (app: App) =>
  (await app.records('pauseSession')).map(({ outcome }) => outcome).sort();

const startWithPauses = (app: App, count: number) =>
  app.start('/', [], () =>
    app.put(
      'pauseSession',
      Array.from({ length: count }, (_, index) => ({
        item: `Thing ${index + 1}`,
        priceMinor: 1000,
        currency: 'USD',
        startedAt: new Date().toISOString(),
        outcome: 'waiting',
        remindAt: new Date(Date.now() + 86_400_000).toISOString(),
      })),
    ),
  );

/** Has every press keep the page busy, as a long render on a slow phone does. */
const slowEachPress = (app: App, ms: number) =>
  app.page.evaluate((busyMs) => {
    const work = () => {
      for (const until = performance.now() + busyMs; performance.now() < until;);
    };
    addEventListener('click', work, true);
  }, ms);

for (const by of ['touch', 'mouse'] as const) {
  test(`by ${by}, a double tap skips one waiting pause and taps half a second apart all count, on a slow phone too`, async ({
    app,
  }) => {
    // Unscrolled, each row moves up into the place of the one before.
    await app.page.setViewportSize({ width: 390, height: 1400 });
    await startWithPauses(app, 12);
    const waiting = app.id('waiting-pause');
    const skip = app.button('Skip').first();
    await skip.click();
    await app.doubleTap(skip, by);
    await expect(waiting).toHaveCount(10);
    await slowEachPress(app, 700);
    await app.doubleTap(skip, by);
    await expect(waiting).toHaveCount(9);
    await app.tapAgain(skip, [500, 500], by);
    await expect(waiting).toHaveCount(6);
    await expect
      .poll(() => outcomes(app))
      .toEqual([...Array(6).fill('skipped'), ...Array(6).fill('waiting')]);
  });
}

test("a double tap on Pause's last answer shows the choice", async ({ app, page }) => {
  await app.start('/pause');
  await page.getByLabel('Item').fill('Jacket');
  await page.getByLabel('Price').fill('120');
  await app.press('Start');
  await expect(app.text(/seconds left/)).toBeVisible();
  // Playwright's own clock would also replace the times of the taps.
  await page.evaluate(() => {
    const { now } = Date;
    Date.now = () => now() + 61_000;
  });
  await app.doubleTap(app.button('A want'));
  await app.doubleTap(app.button('I will have forgotten it'));
  await expect(app.text('You said: A want · I will have forgotten it')).toBeVisible();
  await app.press('Skip');
  await expect.poll(() => outcomes(app)).toEqual(['skipped']);
});

for (const action of ['Keep', 'Dismiss', 'Mark cancelled']) {
  test(`a double tap on ${action} changes one subscription`, async ({ app }) => {
    const charges = ['Streamly', 'Tunebox', 'Cloudbin'].flatMap((merchant) =>
      [2, 32, 62].map((days) => ({ merchant, category: 'subscriptions', date: daysAgo(days) })),
    );
    await app.start('/subscriptions', charges);
    await app.doubleTap(app.button(action).first());
    await expect.poll(() => app.records('subscription')).toHaveLength(1);
    await expect(app.id('subscription-row').filter({ hasText: 'Detected' })).toHaveCount(2);
  });
}

test('a double tap starts one challenge', async ({ app }) => {
  await app.start('/goals');
  await app.doubleTap(app.button(/^Start/).nth(2));
  await expect
    .poll(() => app.records('challenge'))
    .toMatchObject([{ status: 'active', dailyChecks: [] }]);
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
});

test('a double tap in onboarding chooses a chip, or goes on, once', async ({ app, page }) => {
  await app.open('/');
  await app.id('email').fill(app.email);
  await app.id('send-code').click();
  await page.getByLabel('Sign-in code').fill(await app.code());
  await app.doubleTap(app.button('Dining'));
  await expect(app.button('Dining')).toHaveAttribute('aria-pressed', 'true');
  await app.doubleTap(app.button('Next'));
  await expect(app.text('Step 2 of 3')).toBeVisible();
  await expect(app.id('goal-target')).not.toHaveAttribute('aria-invalid', 'true');
  await app.id('goal-target').fill('200');
  await app.doubleTap(app.button('Next'));
  await expect(app.text('Step 3 of 3')).toBeVisible();
});

test('a double tap on Save adds one purchase and stays on Home', async ({ app, page }) => {
  await app.start('/');
  await app.id('home-add-purchase').click();
  await app.id('amount').fill('4');
  await app.id('merchant').fill('Kiosk');
  await app.doubleTap(app.id('save-purchase'));
  await expect.poll(() => app.records('purchase')).toHaveLength(1);
  await expect(page).toHaveURL(`${app.server.url}/`);
});

test('a double tap that opens a sheet does not close it', async ({ app, page }) => {
  await app.start('/purchases', shops(1));
  await app.doubleTap(app.id('purchase-row'));
  await page.getByRole('dialog').getByRole('button', { name: 'Worth it' }).click();
  await expect.poll(app.ratings).toEqual({ 'Shop 1': 'worth_it' });
});

test('a switch takes a double tap once, and every key', async ({ app, page, context }) => {
  await context.grantPermissions(['notifications']);
  await app.start('/settings');
  const toggle = page.getByRole('switch').first();
  await app.doubleTap(toggle);
  await expect(toggle).not.toBeChecked();
  await toggle.press('Space');
  await expect(toggle).toBeChecked();
});

test('keys and a screen reader are heard straight after a tap', async ({ app, page }) => {
  await startWithPauses(app, 4);
  const skip = app.button('Skip').first();
  await skip.click();
  await skip.press('Enter');
  await skip.evaluate((button: HTMLElement) => button.click());
  await expect(page.getByTestId('waiting-pause')).toHaveCount(1);
});
