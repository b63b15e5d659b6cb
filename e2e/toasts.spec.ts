import type { Locator } from '@playwright/test';
import { expect, shops, test, type App } from './harness';

const row = (app: App, shop: number) =>
  app.id('purchase-row').filter({ has: app.page.getByText(`Shop ${shop}`, { exact: true }) });
const toast = (app: App, words: string) => app.page.getByRole('alert').filter({ hasText: words });

async function edges(locator: Locator) {
  await locator.hover({ trial: true });
  const { y, height } = (await locator.boundingBox())!;
  return { top: y, bottom: y + height };
}

async function deleteShop(app: App, shop: number) {
  await row(app, shop).click();
  await app.press('Delete');
  await expect(toast(app, `Shop ${shop}`)).toBeVisible();
}

test('after two deletes in a row, both can be undone', async ({ app }) => {
  await app.start('/purchases', shops(3));
  await deleteShop(app, 1);
  await deleteShop(app, 2);
  await toast(app, 'Shop 1').getByRole('button').click();
  await toast(app, 'Shop 2').getByRole('button').click();
  await expect(app.id('purchase-row')).toHaveCount(3);
});

test('a toast can be used over a sheet, and covers none of it', async ({ app }) => {
  await app.start('/purchases', shops(3));
  await deleteShop(app, 1);
  await row(app, 2).click();
  const sheet = await edges(app.id('sheet-handle'));
  expect((await edges(toast(app, 'Shop 1'))).bottom).toBeLessThan(sheet.top);
  await toast(app, 'Shop 1').getByRole('button').click();
  await expect(app.id('purchase-row')).toHaveCount(3);
  await expect(app.id('sheet-handle')).toBeVisible();
});

test('a tap aimed at an Undo that has just left does nothing', async ({ app, page }) => {
  await page.clock.install();
  await app.start(
    '/purchases',
    shops(12, () => ({ date: '2026-03-01' })),
  );
  await deleteShop(app, 1);
  const { top, bottom } = await edges(toast(app, 'Shop 1'));
  const tap = () => page.touchscreen.tap(195, (top + bottom) / 2);
  await app.stopClock();
  await expect(toast(app, 'Shop 1')).toBeHidden();
  await tap();
  await page.clock.runFor(600);
  await expect(app.id('sheet-handle')).toHaveCount(0);
  await tap();
  await expect(app.id('sheet-handle')).toBeAttached();
});
