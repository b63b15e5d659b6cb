import { COLORS } from '../constants/theme';
import { daysAgo, expect, shops, test } from './harness';
import { pauseFor } from './pausing';

const HOUR = 3_600_000;

test('1. New sign-in', async ({ app, page }) => {
  await app.open('/settings');
  await app.id('email').fill(` ${app.email.toUpperCase()} `);
  await app.id('send-code').click();
  const code = await app.code();
  await page.getByLabel('Sign-in code').fill(code === '000000' ? '111111' : '000000');
  await expect(app.text('That code is not right')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await app.press('Dining');
  await page.screenshot({ path: test.info().outputPath('onboarding.png') });
  await app.press('Next');
  await app.id('goal-target').fill('200');
  await app.press('Next');
  await expect(app.text('Link an account?')).toBeVisible();
  await page.reload();
  await app.press('Skip');
  await expect(app.id('home-goal')).toContainText('≤ $200 dining per month0%');
  await expect(app.id('home-streak')).toHaveText(/^0/);
});

test('2. First daily action', async ({ app }) => {
  await app.start('/');
  for (const merchant of ['One', 'Two', 'Three']) await app.addByHand('3,80', merchant);
  await expect(app.id('home-unrated')).toHaveText(/^3/);
  await app.id('home-unrated').click();
  for (const position of [1, 2, 3]) {
    await expect(app.text(`${position} of 3`)).toBeVisible();
    await expect(app.id('top-card')).toContainText('$3.80');
    await app.swipe('right');
  }
  await expect(app.page.getByRole('heading', { name: 'All caught up' })).toBeVisible();
  await app.press('Done');
  await expect(app.id('home-streak')).toHaveText(/^1/);
  await expect.poll(app.ratings).toEqual({ One: 'worth_it', Two: 'worth_it', Three: 'worth_it' });
});

test('3. Regret sheet', async ({ app }) => {
  await app.start('/review', shops(1));
  await expect(app.id('top-card')).toBeVisible();
  await app.swipe('left');
  await app.press('Bored');
  await app.press('Social media');
  await expect(app.id('regret-sheet')).toBeHidden();
  await expect
    .poll(() => app.records('purchase'))
    .toMatchObject([{ rating: 'regret', mood: 'bored', trigger: 'social_media' }]);
});

test('4. Insights threshold', async ({ app }) => {
  const regret = { rating: 'regret', mood: 'bored', time: '21:30' };
  await app.start(
    '/insights',
    shops(10, (index) => ({
      date: daysAgo(0),
      ...(index < 3 ? regret : { rating: index < 9 ? 'neutral' : 'unrated', time: '12:30' }),
    })),
  );
  await expect(app.text('1 more rating to unlock')).toBeVisible();
  await app.press('Rate 1 purchase');
  await app.press('Worth it');
  await app.press('See Insights');
  await expect(app.id('regret-rate')).toHaveText('30%');
  await expect(app.button('Bored: 3 regrets · Pattern')).toBeVisible();
  await app.press(/^Show all/);
  await expect(app.id('pattern-window-21')).toContainText('9 pm to midnight: 3 of 3 were regrets');

  await app.id('pattern-window-21').click();
  await expect(app.id('purchase-row')).toHaveCount(3);
  await app.id('purchase-row').first().click();
  await app.press('Neutral');
  await app.press('Done');
  await app.press('Back');
  await expect(app.id('regret-rate')).toHaveText('20%');
  await app.press('Tag 2 regrets');
  await app.press('Sale');
  await expect(app.id('regret-sheet')).toContainText('2 of 2');
  await app.press('Sale');
  await expect(app.button('Sale: 2 regrets')).toBeVisible();
});

test('5. Pause skip', async ({ app, page }) => {
  await page.clock.install();
  await app.start('/');
  await pauseFor(app, 'Skip');
  await app.tab('Insights');
  await expect(app.id('saved-total')).toHaveText('$120.00');
});

test('6. Pause wait', async ({ app, page, context }) => {
  await context.grantPermissions(['notifications']);
  await page.clock.install();
  await app.start('/');
  await pauseFor(app, 'Wait 24h');
  await expect(app.id('waiting-pause')).toContainText('Jacket');
  await expect
    .poll(() =>
      page.evaluate(() => Object.keys(localStorage).some((key) => key.endsWith('reminders'))),
    )
    .toBe(true);
  await page.clock.fastForward(23 * HOUR);
  await expect(app.text('Do you still want Jacket?')).toBeHidden();
  await page.clock.fastForward(HOUR + 5000);
  await expect(app.text('Do you still want Jacket?')).toBeVisible();
  await app.tab('Insights');
  await expect(app.id('saved-total')).toHaveText('$0.00');
  await page.clock.fastForward(7 * 24 * HOUR + 60_000);
  await expect(app.id('saved-total')).toHaveText('$120.00');
});

test('7. Lesson resume', async ({ app }) => {
  await app.start('/learn');
  await app.id('lesson-row').first().click();
  await app.press('Next');
  await app.press('Next');
  await app.press('Close');
  await app.page.reload();
  await app.id('lesson-row').first().click();
  await expect(app.page.getByRole('progressbar', { name: 'Page 3 of 6' })).toBeVisible();
});

test('8. Subscription detection', async ({ app }) => {
  await app.start(
    '/subscriptions',
    ['2026-01-01', '2026-01-31', '2026-03-02'].map((date) => ({
      merchant: 'Streamly',
      amountMinor: 999,
      date,
    })),
  );
  await expect(app.id('subscription-row')).toContainText('Streamly$9.99Monthly');
  await app.press('Cancel');
  await expect(app.text('How to cancel Streamly')).toBeVisible();
  await app.press('Mark cancelled');
  await expect(app.id('subscription-row')).toContainText('MonthlyCancelled');
});

test('9. Missed streak', async ({ app, page }) => {
  await page.clock.install();
  await app.start('/', [], () =>
    app.put('streak', [{ activeDays: [0, 1, 2, 3, 4].map(daysAgo) }], 'streak'),
  );
  await expect(app.id('home-streak')).toHaveText(/^5/);
  await page.clock.fastForward(48 * HOUR);
  await expect(app.id('home-streak')).toHaveText(/^0/);
  await app.tab('Goals');
  await expect(app.text(/Longest streak\s*5 days/)).toBeVisible();
});

test('10. Offline purchase', async ({ app, context }) => {
  await app.start('/');
  await expect(app.id('home-streak')).toBeVisible();
  await context.setOffline(true);
  await app.addByHand('12', '<b>=1+1</b>');
  await expect(app.id('sync-line')).toHaveText("You're offline · 1 change waiting to sync");
  expect(await app.ratings()).toEqual({});
  await context.setOffline(false);
  await expect.poll(app.ratings).toEqual({ '<b>=1+1</b>': 'unrated' });
});

test('11. Expired link', async ({ app }) => {
  await app.start('/settings/accounts');
  await app.press('Link new');
  await app.press(/^Summit/);
  await expect(app.text('not accepting new connections')).toBeVisible();
  await expect(app.button('Retry')).toBeVisible();
  await app.press(/^Meadow/);
  await app.press('Refresh');
  await expect(app.text('Access expired')).toBeVisible();
  expect(await app.records('account')).toMatchObject([{ status: 'needs_reauth' }]);
  await app.press('Back');
  await expect(app.text('Access to Meadow Demo Credit Union has expired.')).toBeVisible();
});

test('12. Dark mode', async ({ app, page }) => {
  const rgb = (hex: string) =>
    `rgb(${[1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(', ')})`;
  await app.start('/', shops(1));
  for (const route of [
    '/',
    '/insights',
    '/learn',
    '/goals',
    '/review',
    '/purchases',
    '/purchases/new',
    '/import',
    '/pause',
    '/pauses',
    '/subscriptions',
    '/settings',
    '/settings/accounts',
  ]) {
    await app.open(route);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await expect(page.getByRole('heading').first()).toHaveCSS(
        'color',
        rgb(COLORS[colorScheme].text),
      );
    }
  }
});
