import { readFileSync } from 'node:fs';
import { daysAgo, expect, test, type App } from './harness';
import { pauseFor } from './pausing';

const hoursAgo = (count: number) => new Date(Date.now() - count * 3_600_000).toISOString();

const waitingFor = (item: string, startedHoursAgo: number, link: string | null = null) => ({
  item,
  priceMinor: 4000,
  currency: 'USD',
  startedAt: hoursAgo(startedHoursAgo),
  outcome: 'waiting',
  remindAt: hoursAgo(startedHoursAgo - 24),
  link,
});

async function calendarFile(app: App) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.press('Add to calendar'),
  ]);
  expect(download.suggestedFilename()).toMatch(/\.ics$/);
  return readFileSync(await download.path(), 'utf8');
}

test('buying after a Pause offers the purchase, filled in', async ({ app, page }) => {
  await page.clock.install();
  await app.start('/');
  await pauseFor(app, 'Buy anyway');
  await page.getByRole('alert').getByRole('button', { name: 'Add purchase' }).click();
  await expect(app.id('merchant')).toHaveValue('Jacket');
  await app.id('save-purchase').click();
  await expect
    .poll(() => app.records('purchase'))
    .toMatchObject([{ merchant: 'Jacket', amountMinor: 12_000, currency: 'USD' }]);
});

test('a lapsed wait is told once, and can be corrected', async ({ app, page }) => {
  await app.start('/', [], () => app.put('pauseSession', [waitingFor('Lamp', 9 * 24)]));
  await expect(app.id('lapsed-pauses')).toContainText('Lamp go for a week');
  await expect(app.id('lapsed-pauses')).toContainText('$40.00 added');
  await page.reload();
  await expect(app.button('Past pauses')).toBeVisible();
  await expect(app.id('lapsed-pauses')).toBeHidden();

  await app.press('Past pauses');
  await expect(app.id('past-pause')).toContainText('Skipped by itself after 7 days');
  await app.id('past-pause').getByText('Bought').click();
  await expect.poll(() => app.records('pauseSession')).toMatchObject([{ outcome: 'bought' }]);
  await app.open('/insights');
  await expect(app.id('saved-total')).toHaveText('$0.00');
});

test('a web link opens, and any other stays text', async ({ app, page, server }) => {
  const link = `${server.url}/health`;
  await app.start('/', [], () =>
    app.put('pauseSession', [
      waitingFor('Lamp', 1, link),
      waitingFor('Rug', 2, 'javascript:alert(1)'),
    ]),
  );
  await expect(app.text('javascript:alert(1)')).toBeVisible();
  const links = app.id('waiting-pause').getByRole('link');
  await expect(links).toHaveCount(1);
  const [opened] = await Promise.all([page.context().waitForEvent('page'), links.click()]);
  await expect(opened).toHaveURL(link);
});

test('both reminders say when they appear, and come as a calendar file', async ({ app }) => {
  await app.start('/', [], () => app.put('pauseSession', [waitingFor('Tea; pot', 1)]));
  await expect(app.id('waiting-pause')).toContainText('only while the app is open');
  expect(await calendarFile(app)).toContain('SUMMARY:Do you still want Tea\\; pot?');
  await app.press('Settings');
  await expect(app.text(/^Reminders appear only while the app is open/)).toBeVisible();
  expect(await calendarFile(app)).toMatch(/DTSTART:\d{8}T200000\r\n[^]*RRULE:FREQ=DAILY/);
});

test('today’s check-in is on Home', async ({ app }) => {
  const challenge = {
    templateId: 'no-delivery',
    title: 'A week without delivery',
    durationDays: 7,
    startDate: daysAgo(1),
    status: 'active',
    dailyChecks: [daysAgo(1)],
  };
  await app.start('/', [], () => app.put('challenge', [challenge]));
  await expect(app.id('home-check-in')).toContainText('Day 2 of 7');
  await app.press('Check in');
  await expect(app.id('home-check-in')).toContainText('Checked in today');
  await expect(app.id('home-streak')).toHaveText(/^1/);
});
