import { daysAgo, expect, test } from './harness';

const fromBank = (bankText: string, rating: string, days: number) => ({
  source: 'linked',
  merchant: bankText,
  bankText,
  category: 'other',
  rating,
  date: daysAgo(days),
});

test('a merchant is corrected once on its page, and the form follows', async ({ app, page }) => {
  await app.start('/purchases', [
    fromBank('AMZN Mktp US*5T81KQ0Z4', 'regret', 0),
    fromBank('AMAZON.COM', 'worth_it', 1),
    fromBank('Amazon.com*2K4LP', 'unrated', 2),
    fromBank('LIDL 2210', 'unrated', 3),
  ]);
  const rows = app.id('purchase-row').filter({ visible: true });
  await expect(rows.filter({ hasText: /Amazon.*Shopping/ })).toHaveCount(3);
  await rows.first().click();
  await app.press(/^About this merchant/);
  await expect(app.id('merchant-figures')).toHaveText(
    '$37.503 purchases1 worth it · 1 regret · 1 unrated',
  );

  await app.press('Rename');
  await page.getByLabel('Name', { exact: true }).fill(' ');
  await app.press('Save');
  await expect(page.getByRole('alert')).toBeVisible();
  await page.getByLabel('Name', { exact: true }).fill('Late-night orders');
  await app.press('Save');
  await expect(app.id('merchant-name')).toHaveText('Late-night orders');
  await app.press(/^Category/);
  await app.press('Electronics');
  await expect(rows.filter({ hasText: /Late-night orders.*Electronics/ })).toHaveCount(3);
  await page.getByRole('switch', { name: 'Don’t ask about this merchant' }).click();
  await expect
    .poll(() => app.records('merchant'))
    .toMatchObject([{ name: 'Late-night orders', category: 'electronics', muted: true }]);

  // The page outlives the purchase that it was opened by.
  await rows.first().click();
  await app.press('Delete');
  await expect(app.id('merchant-figures')).toContainText('2 purchases');

  await app.open('/purchases/new');
  for (const [typed, category] of [
    ['late-night orders', 'Electronics'],
    ['Ryanair', 'Travel'],
  ]) {
    await app.id('merchant').fill(typed!);
    await expect(app.button(category!)).toHaveAttribute('aria-pressed', 'true');
  }
});
