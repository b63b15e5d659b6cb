import { daysAgo, expect, shops, test } from './harness';

const STATES = [
  { name: 'no ratings', purchases: [], words: '10 more ratings to unlock' },
  {
    name: 'no regrets',
    purchases: shops(10, () => ({ rating: 'worth_it' })),
    words: 'No regrets in this period, so',
  },
  {
    name: 'only regrets',
    purchases: shops(10, () => ({ rating: 'regret', mood: 'sad' })),
    words: 'More than two in three',
  },
];

for (const { name, purchases, words } of STATES) {
  test(`Insights says why it has no pattern with ${name}`, async ({ app, page }) => {
    await app.start('/insights', purchases);
    await expect(app.text(words)).toBeVisible();
    await expect(app.id('saved-total')).toHaveText('$0.00');
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.screenshot({
        path: test.info().outputPath(`state-${name.replace(' ', '')}-${colorScheme}.png`),
      });
    }
  });
}

test('the period narrows the patterns, and a month without ratings is a dash', async ({ app }) => {
  await app.start(
    '/insights',
    shops(12, (index) => ({
      date: daysAgo(100 + index),
      rating: index < 4 ? 'regret' : 'neutral',
      trigger: index < 4 ? 'sale' : null,
    })),
  );
  await expect(app.id('regret-rate')).toHaveText('–');
  await expect(app.id('pattern-trigger-sale')).toContainText('Sale: 4 of 4 tagged regrets.');
  await app.press('90 days');
  await expect(app.id('pattern-trigger-sale')).toBeHidden();
  await expect(app.text('Nothing is rated in this period.')).toBeVisible();
});
