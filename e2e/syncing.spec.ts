import { daysAgo, expect, shops, test } from './harness';

test.use({ serviceWorkers: 'block' });

test('trouble shows on the first screen, and pulling down syncs', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.start('/', shops(1));
  await expect(app.id('home-unrated')).toHaveText(/^1/);
  await expect(app.id('sync-line')).toBeHidden();

  await app.addPurchases(shops(2));
  await app.drag([0, 40], [0, 90], [0, 140]);
  await app.touch('touchEnd');
  await expect(app.id('home-unrated')).toHaveText(/^3/);

  await page.route('**/sync*', (route) => route.fulfill({ status: 500, json: {} }));
  await app.addByHand('4', 'Kiosk');
  await expect(app.id('sync-line')).toHaveText(/^Could not sync.*1 change waiting to sync$/);
  await expect(app.id('sync-line')).toBeInViewport({ ratio: 1 });
});

test('a download that was cut says so, and resumes', async ({ app, page }) => {
  const old = Array.from({ length: 2500 }, () => ({ merchant: 'Kiosk', date: daysAgo(1) }));
  await page.route(/\/sync\?since=\d/, (route) => route.abort());
  // With the settings on the first page, the app opens before the rest has come.
  const session = JSON.stringify(await app.register([]));
  await app.addPurchases(old);
  await app.open('/health');
  await page.evaluate((stored) => localStorage.setItem('coach.session', stored), session);
  await app.open('/');
  await expect(app.id('home-unrated')).toHaveText(/^999/);
  await expect(app.text(/^Only part of your history/)).toBeInViewport();

  await page.unrouteAll();
  await page.reload();
  await expect(app.id('home-unrated')).toHaveText(/^2,?500/);
  await expect(app.text(/^Only part of your history/)).toBeHidden();
});

test('clearing the site’s data with the app open loses nothing', async ({ app, page }) => {
  await app.start('/review', shops(5));
  await app.expectTop(1);
  await page.evaluate(() => localStorage.clear());
  await app.press('Worth it');
  await expect.poll(app.ratings).toMatchObject({ 'Shop 1': 'worth_it' });
  await app.open('/');
  await app.signInAgain();
  await expect(app.id('home-unrated')).toHaveText(/^4/);
});
