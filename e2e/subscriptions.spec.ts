import { daysAgo, expect, test } from './harness';

const charges = (merchant: string, amountMinor: number, ...ages: number[]) =>
  ages.map((age) => ({ merchant, amountMinor, date: daysAgo(age), category: 'subscriptions' }));

test('choices change the totals, can be undone, and outlast reading the steps', async ({ app }) => {
  await app.start('/subscriptions', [
    ...charges('Streamly', 1000, 65, 35, 5),
    ...charges('Tunebox', 500, 62, 32, 2),
  ]);
  const streamly = app.id('subscription-row').filter({ hasText: 'Streamly' });
  const press = (name: string) => streamly.getByRole('button', { name, exact: true }).click();
  const totals = app.id('subscription-totals');
  await expect(totals).toContainText(/\$15\.00.*\$18\d\.\d\d/);

  await press('Mark cancelled');
  await expect(totals).toContainText('$5.00');
  await app.press('Undo');
  await expect(streamly).toContainText('Detected');
  await expect(totals).toContainText('$15.00');

  await press('Keep');
  await press('Cancel');
  await expect(app.text('How to cancel Streamly')).toBeVisible();
  await app.press('Close');
  await expect(app.text('How to cancel Streamly')).toBeHidden();
  await expect(streamly).toContainText('Kept');
  await expect.poll(() => app.records('subscription')).toMatchObject([{ status: 'kept' }]);
});

test('a charge after cancelling is on Home, and first in the list', async ({ app, page }) => {
  await app.start('/subscriptions', [
    ...charges('Streamly', 999, 95, 65, 35),
    ...charges('Tunebox', 500, 100, 70, 40),
  ]);
  await app
    .id('subscription-row')
    .filter({ hasText: 'Streamly' })
    .getByRole('button', { name: 'Mark cancelled' })
    .click();
  await expect.poll(() => app.records('subscription')).toHaveLength(1);
  await app.addPurchases(charges('Streamly', 1299, 0));
  await app.open('/');
  await page.getByText('Streamly charged again after you cancelled').click();
  await expect(app.id('subscription-row').first()).toContainText(
    /Streamly\$12\.99.*Charged again after you cancelled/,
  );
});
