import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { ROUTES } from '../__tests__/harness/routes';
import { App, daysAgo, expect, shops } from './harness';
import { NEXT, test } from './releases';

const HISTORY = shops(12, (index) => (index < 3 ? {} : { rating: 'worth_it' }));

const untilKept = (page: Page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null), {
      timeout: 60_000,
    })
    .toBe(true);
const comeBack = (page: Page) => page.evaluate(() => dispatchEvent(new Event('focus')));
const cacheNames = (page: Page) => page.evaluate(() => caches.keys());

/** Which releases the scripts that a tab has run came from. */
async function releasesIn(page: Page) {
  const loaded = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );
  const scripts = loaded.filter((name) => name.endsWith('.js'));
  return [...new Set(scripts.map((name) => (name.includes(`-${NEXT}`) ? 'next' : 'first')))];
}

async function startKept(app: App) {
  const purchase = { source: 'manual', amountMinor: 100, currency: 'USD', category: 'dining' };
  const p0 = { ...purchase, merchant: 'Kiosk', date: daysAgo(20), rating: 'unrated' };
  await app.start('/', HISTORY, () => app.put('purchase', [p0], 'p0'));
  await expect(app.id('home-streak')).toBeVisible();
  await untilKept(app.page);
  // What is left then is only what the worker kept.
  await (await app.devtools()).send('Network.clearBrowserCache');
}

async function importStatement(app: App) {
  const choosing = app.page.waitForEvent('filechooser');
  await app.id('import-pick').click();
  const rows = `Date,Description,Amount\n${daysAgo(1)},Night Market,-7.50\n`;
  await (
    await choosing
  ).setFiles({ name: 'statement.csv', mimeType: 'text/csv', buffer: Buffer.from(rows) });
  await app.id('import-confirm').click();
  await expect(app.id('import-result')).toBeVisible();
}

test('the app can be installed, and asks the browser to keep its storage', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    const { persist } = StorageManager.prototype;
    StorageManager.prototype.persist = function () {
      Object.assign(window, { hasAsked: true });
      return persist.call(this);
    };
  });
  await startKept(app);
  expect(await page.evaluate(() => 'hasAsked' in window)).toBe(true);
  const { errors, data } = await (await app.devtools()).send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { display, icons } = JSON.parse(data!);
  expect(display).toBe('standalone');
  for (const { src, sizes } of icons) {
    const drawn = await page.evaluate(async (address) => {
      const { width, height } = await createImageBitmap(await (await fetch(address)).blob());
      return `${width}x${height}`;
    }, src);
    expect(drawn).toBe(sizes);
  }
});

test('with the server gone every route starts, and what is done reaches it later', async ({
  app,
  page,
  host,
}) => {
  await startKept(app);
  await page.reload();
  await page.evaluate(() => fetch('/health'));
  await host.stop();
  const missing: string[] = [];
  page.on('requestfailed', (request) => {
    const isRefused = request.failure()?.errorText !== 'net::ERR_ABORTED';
    if (isRefused && request.resourceType() !== 'fetch') missing.push(request.url());
  });

  for (const [route, words] of Object.entries(ROUTES)) {
    await app.open(route);
    await expect(app.text(words), route).toBeVisible();
  }
  await app.open('/review');
  await app.expectTop(1);
  await app.swipe('left');
  await app.press('Bored');
  await app.press('Sale');
  await app.expectTop(2);
  await app.open('/insights');
  await expect(app.button('Bored: 1 regret')).toBeVisible();
  await app.open('/import');
  await importStatement(app);
  expect(missing).toEqual([]);

  const kept = await page.evaluate(async () => {
    const [name] = await caches.keys();
    return (await (await caches.open(name!)).keys()).map(({ url }) => new URL(url).pathname);
  });
  expect(kept.filter((file) => !existsSync(path.join(host.web, file)))).toEqual([]);
  await expect(page.evaluate(() => fetch('/health'))).rejects.toThrow();

  await host.start();
  await comeBack(page);
  await expect.poll(app.ratings).toMatchObject({ 'Shop 1': 'regret', 'Night Market': 'unrated' });
  expect(await (await page.goto(`${host.url}/health`))!.json()).toMatchObject({ status: 'ok' });
});

test('a new release takes over without mixing files or losing a write', async ({
  app,
  page,
  context,
  host,
}) => {
  await startKept(app);
  await app.open('/import');
  await expect(app.id('import-pick')).toBeVisible();
  await host.stop();
  await host.release();
  await host.start();
  await context.route('**/sync*', (route) => route.abort());
  await comeBack(page);
  await expect(app.text('A new version is ready.')).toBeVisible();

  const second = new App(await context.newPage(), host);
  await second.open('/review');
  await second.expectTop(1);
  await second.swipe('right');
  await second.expectTop(2);
  expect(await releasesIn(second.page)).toEqual(['next']);
  await second.page.close();

  // The old tab now needs scripts that it has not loaded yet, and that the server no longer has.
  await importStatement(app);
  expect(await releasesIn(page)).toEqual(['first']);
  expect(await cacheNames(page)).toHaveLength(2);

  await page.reload();
  await expect(app.id('import-pick')).toBeVisible();
  expect(await releasesIn(page)).toEqual(['next']);
  await expect.poll(() => cacheNames(page)).toHaveLength(1);
  expect(await app.ratings()).not.toHaveProperty('Night Market');
  await context.unroute('**/sync*');
  await comeBack(page);
  await expect.poll(app.ratings).toMatchObject({ 'Shop 1': 'worth_it', 'Night Market': 'unrated' });
});

test('a release that arrives in part leaves the old one working, and a whole one is offered', async ({
  app,
  page,
  host,
}) => {
  await startKept(app);
  const index = path.join(host.web, 'index.html');
  const firstPage = readFileSync(index);
  await host.release();
  const nextPage = readFileSync(index);
  writeFileSync(index, firstPage);
  const outcome = await page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    const worker = registration.installing!;
    await new Promise((changed) => (worker.onstatechange = changed));
    return worker.state;
  });
  expect(outcome).toBe('redundant');
  await host.stop();
  await app.open('/review');
  await app.expectTop(1);
  await app.swipe('right');

  writeFileSync(index, nextPage);
  await host.start();
  await comeBack(page);
  await Promise.all([page.waitForEvent('load'), app.press('Reload')]);
  await app.expectTop(2);
  expect(await releasesIn(page)).toEqual(['next']);
});

test('on plain http the app works, without a worker', async ({ app, page, context, host }) => {
  const session = JSON.stringify(await app.register(HISTORY));
  await context.route('http://coach.test/**', async (route) => {
    const url = route.request().url().replace('http://coach.test', host.url);
    await route.fulfill({ response: await route.fetch({ url }) });
  });
  await page.addInitScript((stored) => localStorage.setItem('coach.session', stored), session);
  await page.goto('http://coach.test/review');
  expect(await page.evaluate(() => 'serviceWorker' in navigator)).toBe(false);
  await app.expectTop(1);
  await app.swipe('right');
  await expect.poll(app.ratings).toMatchObject({ 'Shop 1': 'worth_it' });
  await context.unrouteAll({ behavior: 'ignoreErrors' });
});
