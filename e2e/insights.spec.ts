import type { Locator } from '@playwright/test';
import { daysAgo, expect, shops, test, type App } from './harness';
import { dollars, HISTORY, regretsIn, type Bought } from './insightsHistory';

const STATES = [
  { name: 'no ratings', purchases: [], words: '10 more ratings to unlock' },
  {
    name: 'no regrets',
    purchases: shops(10, () => ({ rating: 'worth_it' })),
    words: 'No regrets in this period, so',
  },
  {
    name: 'only regrets',
    purchases: shops(10, () => ({ rating: 'regret' })),
    words: 'More than two in three',
  },
];

for (const { name, purchases, words } of STATES) {
  test(`Insights says why it has no pattern with ${name}`, async ({ app }) => {
    await app.start('/insights', purchases);
    await expect(app.text(words)).toBeVisible();
    await expect(app.id('saved-total')).toHaveText('$0.00');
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
  await expect(app.id('pattern-trigger-sale')).toContainText('Sale: 4 of 4 tagged regrets');
  await app.press('90 days');
  await expect(app.id('pattern-trigger-sale')).toBeHidden();
  await expect(app.text('Nothing is rated in this period.')).toBeVisible();
});

const at = (name: string) => HISTORY.filter(({ merchant }) => merchant === name);
const between = (from: number, to: number) =>
  HISTORY.filter(({ date }) => date >= daysAgo(from) && date <= daysAgo(to));
const percent = (purchases: Bought[]) =>
  `${Math.round((100 * regretsIn(purchases).length) / purchases.length)}%`;
const CLOTHES = HISTORY.filter(({ category }) => category === 'clothing');

/** Checks a figure, and the page that it opens, against the purchases that were put in. */
async function expectOpens(app: App, figure: Locator, words: string[], purchases: Bought[]) {
  for (const text of words) await expect(figure).toContainText(text);
  await figure.click();
  const summary = app.id('evidence-summary');
  await expect(summary).toContainText(new RegExp(`^${regretsIn(purchases).length} regret`));
  await expect(summary).toContainText(dollars(regretsIn(purchases)));
  if (purchases.length <= 6) await expect(app.id('purchase-row')).toHaveCount(purchases.length);
  else await expect(summary).toContainText(`in ${purchases.length} rated`);
  await app.press('Back');
}

function expectRateOpens(app: App, figure: Locator, purchases: Bought[], ...more: string[]) {
  const regrets = regretsIn(purchases);
  const words = [`${regrets.length} of ${purchases.length}`, percent(purchases), dollars(regrets)];
  return expectOpens(app, figure, [...words, ...more], purchases);
}

test('each sentence on Insights matches the purchases that it opens', async ({ app }) => {
  await app.start('/', HISTORY);
  await expectRateOpens(app, app.id('home-finding'), at('Corner Shop'), 'Corner Shop');
  await app.press('See what to try');
  const top = app.id('finding-merchant').first();
  await expect(top).toBeInViewport({ ratio: 1 });
  await expect(app.id('step-merchant').first()).toBeInViewport({ ratio: 1 });
  await expect(app.page.getByTestId(/^(finding|pattern)-/)).toHaveCount(3);

  const elsewhere = HISTORY.filter(({ merchant }) => merchant !== 'Corner Shop');
  await expectRateOpens(app, top, at('Corner Shop'), 'Clear', `${percent(elsewhere)} elsewhere`);
  await top.click();
  await app.press(`${elsewhere.length} others`);
  await expect(app.id('evidence-summary')).toContainText(percent(elsewhere));
  await app.press('Back');

  const [earlier, recent] = [between(55, 28), between(27, 0)];
  await expectRateOpens(app, app.button(/^4 weeks before/), earlier);
  await expectRateOpens(app, app.button(/^Last 4 weeks/), recent);
  const fall = parseInt(percent(earlier)) - parseInt(percent(recent));
  await expect(app.id('trend')).toContainText(`down ${fall} points`);
  const month = HISTORY.filter(({ date }) => date.startsWith(daysAgo(0).slice(0, 7)));
  await expectRateOpens(app, app.id('regret-rate').locator('xpath=ancestor::button'), month);

  await app.press('Show all');
  await expectRateOpens(app, app.id('finding-category'), CLOTHES, 'Clothing');
  await expectRateOpens(app, app.id('pattern-window-21'), at('Dashbite'), 'Early sign');
  const tired = regretsIn(at('Dashbite'));
  await expectOpens(app, app.id('pattern-mood-tired'), ['4 of 4 tagged', dollars(tired)], tired);
  const coffee = at('Larkspur Coffee');
  await expectOpens(
    app,
    app.button(/Larkspur/),
    ['28 of 28 were worth it', dollars(coffee)],
    coffee,
  );
  const sundays = HISTORY.filter(({ date }) => new Date(date).getUTCDay() === 0);
  const bar = `Sunday: ${regretsIn(sundays).length} of ${sundays.length}`;
  await expectOpens(app, app.button(new RegExp(`^${bar}`)), [percent(sundays)], sundays);

  await app.press('This month');
  await expect(app.text(`From ${month.length} rated purchase`)).toBeVisible();
});

test('a step starts in one tap, and then shows before and since', async ({ app, page }) => {
  await app.start('/insights', HISTORY);
  const cap = app.id('step-category');
  await expect(cap).toContainText(dollars(CLOTHES));
  // Half of $293.55 in 55 days, for 30 days.
  await app.doubleTap(app.button(/^Set cap: Cap clothing at \$80 a month$/));
  await expect(cap).toContainText('Since–No purchases');
  await expectRateOpens(app, cap.getByRole('button', { name: /^Before/ }), CLOTHES);
  await app.press(/^Start: Two weeks without Corner Shop/);
  await expect
    .poll(async () => [await app.records('goal'), await app.records('challenge')])
    .toMatchObject([
      [{ type: 'spend_cap_category', category: 'clothing', target: 8000, period: 'month' }],
      [{ title: 'Two weeks without Corner Shop', durationDays: 14 }],
    ]);

  await app.tab('Home');
  await expect(app.id('home-goal')).toContainText('clothing');
  await app.addByHand('9', 'corner shop');
  await app.id('home-unrated').click();
  await app.press('Worth it');
  await app.open('/insights');
  const shopBreak = app.id('step-merchant').first();
  await expect(shopBreak).toContainText(/Before91%10 of 11 regretted.*Since0%0 of 1 regretted/s);
  await expect(shopBreak).toContainText('This shows what changed, not why.');

  await app.press('Show all');
  await app.press(/^Read: Letting an urge pass/);
  await expect(page).toHaveURL(/lessons\/urge-passes/);
});

test('Pause quotes the record of this item and hour, and otherwise nothing', async ({
  app,
  page,
}) => {
  const pauseOver = async (item: string) => {
    await app.open('/pause');
    await page.getByRole('textbox').nth(0).fill(item);
    await page.getByRole('textbox').nth(1).fill('40');
    await app.press(/^Start/);
    await expect(app.text('Breathe in')).toBeVisible();
  };
  await page.clock.install({ time: new Date(`${daysAgo(1)}T13:00:00Z`) });
  await app.start(
    '/',
    HISTORY.filter(({ date }) => date < daysAgo(0)),
  );
  await expect(app.id('home-finding')).toBeVisible();
  await pauseOver('Lamp');
  await expect(app.id('own-record')).toBeHidden();

  await page.clock.setSystemTime(new Date(`${daysAgo(1)}T22:00:00Z`));
  await pauseOver('A jacket');
  await expect(app.id('own-record')).toBeInViewport({ ratio: 1 });
  await expect(app.id('own-record')).toHaveText(/Clothing: 6 of 6 .*9 pm to midnight: 4 of 5 /);
  await app.press(/Clothing: 6 of 6/);
  await expect(app.id('purchase-row')).toHaveCount(6);
  await app.press('Back');
  await expect(app.text(/seconds left/)).toBeVisible();
});

test('the end of a round says when a finding has become clear', async ({ app }) => {
  const waiting = regretsIn(CLOTHES).slice(0, 2);
  await app.start(
    '/review',
    HISTORY.map((each) => (waiting.includes(each) ? { ...each, rating: 'unrated' } : each)),
  );
  for (const { merchant } of waiting) {
    await expect(app.id('top-card')).toContainText(merchant);
    await app.press('Regret');
    await app.press('Skip');
  }
  await expect(app.id('new-finding')).toContainText('Now a clear patternClothing: 6 of 6');
  await expectOpens(app, app.id('new-finding'), [], CLOTHES);
});
