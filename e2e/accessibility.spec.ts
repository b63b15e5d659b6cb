import { readFileSync } from 'node:fs';
import { CATEGORIES, MOODS, TRIGGERS } from '../types/vocabulary';
import { daysAgo, expect, shops, test } from './harness';

const AXE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');
const MERCHANTS = ['Corner Shop', 'Dashbite', 'Thread & Hem', 'Larkspur Coffee', 'Parcelpop'];

const history = Array.from({ length: 300 }, (_, index) => {
  const isLate = index % 4 === 0;
  const isRegret = isLate ? index % 5 > 0 : index % 7 === 0;
  const rated = isRegret
    ? {
        rating: 'regret',
        mood: MOODS[index % 3 ? 0 : index % 5],
        trigger: TRIGGERS[(index * index) % 7],
      }
    : { rating: index % 3 ? 'worth_it' : 'neutral' };
  return {
    merchant: MERCHANTS[index % 5],
    amountMinor: 450 + ((index * 737) % 6000),
    category: CATEGORIES[index % 5],
    date: daysAgo(Math.floor(index / 2.3)),
    time: isLate ? '22:10' : `1${index % 9}:30`,
    ...(index < 8 ? {} : rated),
  };
});

const LOOKS = [
  { name: 'light', colorScheme: 'light', width: 390, height: 844, textSize: '100%' },
  { name: 'dark', colorScheme: 'dark', width: 390, height: 844, textSize: '100%' },
  { name: 'large', colorScheme: 'light', width: 360, height: 640, textSize: '200%' },
] as const;

for (const { name, colorScheme, width, height, textSize } of LOOKS) {
  test(`axe finds nothing serious on any screen: ${name}`, async ({ app, page }) => {
    const found: string[] = [];
    const check = async (screen: string) => {
      await page.evaluate((size) => (document.documentElement.style.fontSize = size), textSize);
      await page.evaluate(AXE);
      await page.evaluate(() => document.fonts.ready);
      await page.screenshot({
        path: test.info().outputPath(`${name}-${screen.replace(/\W/g, '_')}.png`),
      });
      const { violations } = await page.evaluate(() =>
        (window as any).axe.run({ resultTypes: ['violations'] }),
      );
      for (const { id, impact, nodes } of violations) {
        if (['serious', 'critical'].includes(impact))
          found.push(`${screen}: ${id} ${nodes[0].html.slice(0, 160)}`);
      }
    };
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await app.open('/');
    await expect(app.id('email')).toBeVisible();
    await check('sign-in');
    const goal = {
      type: 'spend_cap_category',
      category: 'dining',
      currency: 'USD',
      target: 40_000,
      period: 'month',
      startDate: daysAgo(40),
    };
    await app.start('/', history, () => app.put('goal', [goal]));
    for (const route of [
      '/',
      '/learn',
      '/lessons/countdown',
      '/goals',
      '/goal/new',
      '/purchases',
      '/purchases/new',
      '/import',
      '/pause',
      '/pauses',
      '/subscriptions',
      '/settings',
      '/settings/accounts',
      '/insights',
    ]) {
      if (route !== '/') await app.open(route);
      await expect(app.button(/Settings|Back|Close/).first()).toBeVisible();
      if (route === '/insights') await expect(app.text('Triggers behind regrets')).toBeVisible();
      await check(route);
    }
    await app.text('Regret rate by weekday').evaluate((title) => title.scrollIntoView());
    await check('charts');
    await app.tab('Home');
    await check('tabs');
    await app.id('home-unrated').click();
    await expect(app.id('top-card')).toBeVisible();
    await check('card');
    await app.press('Regret');
    await app.button('Bored').click({ trial: true });
    await check('sheet');
    expect(found).toEqual([]);
  });
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`a long name, the verdicts, a tip and the end fit a small phone: ${colorScheme}`, async ({
    app,
    page,
  }) => {
    const picture = (name: string) =>
      page.screenshot({ path: test.info().outputPath(`small-${colorScheme}-${name}.png`) });
    const expectOnCard = async (words: string) => {
      await expect(app.id('top-card')).toBeInViewport({ ratio: 1 });
      const margin = () =>
        app
          .id('top-card')
          .getByText(words)
          .evaluate((node) => {
            const text = node.getBoundingClientRect();
            const card = node.closest('[data-testid="top-card"]')!.getBoundingClientRect();
            return Math.min(
              text.top - card.top,
              text.left - card.left,
              card.bottom - text.bottom,
              card.right - text.right,
            );
          });
      await expect.poll(margin).toBeGreaterThan(0);
    };
    const merchant =
      'ファミリーマート青葉駅前店 and the Very Long Name Trading Company of Bäckerei Möwe 🥐';
    const unbroken = 'W'.repeat(80);
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: 360, height: 640 });
    await app.start(
      '/review',
      shops(6, (index) =>
        index === 0
          ? { merchant, amountMinor: 99_999_999, note: 'A birthday present. '.repeat(9) }
          : { ...(index === 1 && { merchant: unbroken }) },
      ),
    );
    await expect(app.id('top-card')).toBeVisible();
    await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
    for (const words of ['🍜', merchant, '$999,999.99', 'Dining', 'A birthday present.'])
      await expectOnCard(words);
    await picture('long');
    await app.press('Neutral');
    await expectOnCard(unbroken);
    await page.evaluate(() => (document.documentElement.style.fontSize = ''));
    const heightOf = (id: string) => app.id(id).evaluate((card) => card.clientHeight);
    const cardHeight = await heightOf('top-card');
    await app.drag([-30, 0], [-110, 0]);
    await picture('left');
    await app.touch('touchMove', 300);
    await picture('right');
    await app.touch('touchEnd');
    for (let count = 0; count < 3; count += 1) await app.press('Worth it');
    await expect(app.id('tip-card')).toBeVisible();
    await expect(app.button('Continue')).toBeVisible();
    expect(await heightOf('tip-card')).toBe(cardHeight);
    await picture('tip');
    await app.press('Continue');
    await app.press('Worth it');
    await expect(app.text('4 more ratings to unlock')).toBeInViewport();
    await picture('end');
  });
}
