import type { Page } from '@playwright/test';
import { daysAgo, expect, shops, test, type App } from './harness';

const cap = {
  type: 'spend_cap_category',
  category: 'dining',
  currency: 'USD',
  target: 20000,
  period: 'week',
  startDate: daysAgo(15),
};

/** Opens a purchase's form, and gives the way to change that purchase from another device. */
async function editWhileElsewhere(app: App) {
  const stored = {
    source: 'manual',
    merchant: 'Corner Shop',
    amountMinor: 100,
    currency: 'USD',
    date: daysAgo(1),
    category: 'dining',
    rating: 'unrated',
  };
  await app.start('/purchases/one', [], () => app.put('purchase', [stored], 'one'));
  await app.page.getByLabel('Note').fill('For the train');
  return async (change: object | null) => {
    await app.put('purchase', [change && { ...stored, ...change }], 'one');
    const pulled = app.page.waitForResponse(/\/sync\?since=/);
    await app.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await (await pulled).finished();
  };
}

test('a sign selects its currency, and a shared one is asked about', async ({ app, page }) => {
  await app.start('/purchases/new');
  await app.id('amount').pressSequentially('2500円');
  await expect(app.id('currency')).toHaveText('JPY');
  await app.id('merchant').fill('Ramen');
  await app.press('Yesterday');
  await app.press('Save and add another');
  await expect(app.id('amount')).toBeFocused();
  await expect(app.id('amount')).toBeInViewport();
  await expect(app.id('merchant')).toHaveValue('');
  await expect(app.button('Ramen')).toBeVisible();

  await app.id('amount').fill('200 kr');
  await app.id('merchant').fill('Ferry');
  await app.id('merchant').press('Enter');
  await expect(app.text('Which currency do you mean by “kr”?')).toBeVisible();
  await app.press('NOK');
  await expect(app.id('amount')).toHaveValue('200 kr');
  await app.press('Currency: NOK');
  await page.getByLabel('Find a currency').fill('zł');
  await app.press(/Polish zloty/);
  await expect(app.id('amount')).toHaveValue('200');
  await app.id('save-purchase').click();
  await expect
    .poll(async () => (await app.records('purchase')).sort((a, b) => a.amountMinor - b.amountMinor))
    .toMatchObject([
      { merchant: 'Ramen', amountMinor: 2500, currency: 'JPY', date: daysAgo(1) },
      { merchant: 'Ferry', amountMinor: 20000, currency: 'PLN', date: daysAgo(1) },
    ]);
});

test('a Pause abroad needs no trip to Settings', async ({ app, page }) => {
  await app.start('/pause');
  await page.getByLabel('Item').fill('Hat');
  await page.getByLabel('Price').fill('200');
  await app.press('Currency: USD');
  await page.getByLabel('Find a currency').fill('peso');
  await app.press(/Mexican peso/);
  await app.press('Start');
  await expect
    .poll(() => app.records('pauseSession'))
    .toMatchObject([{ priceMinor: 20000, currency: 'MXN' }]);
  expect(await app.records('settings')).toMatchObject([{ currency: 'USD' }]);
});

test('a link fills the form in, and a chip leaves a picked category alone', async ({ app }) => {
  await app.start('/purchases/new?merchant=Jacket&amountMinor=12050&currency=EUR', [
    { merchant: 'Metro', category: 'transport' },
    { merchant: 'Chemist', category: 'health' },
  ]);
  await expect(app.id('amount')).toHaveValue('120.50');
  await expect(app.id('currency')).toHaveText('EUR');
  await expect(app.id('merchant')).toHaveValue('Jacket');
  await app.id('merchant').clear();
  await app.press('Metro');
  await expect(app.button('Transport')).toHaveAttribute('aria-pressed', 'true');
  await app.press('Travel');
  await app.id('merchant').clear();
  await app.press('Chemist');
  await expect(app.id('merchant')).toHaveValue('Chemist');
  await expect(app.button('Travel')).toHaveAttribute('aria-pressed', 'true');
});

test('each error comes into view, with the focus in its field', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 400 });
  await page.clock.install({ time: `${daysAgo(1)}T12:00:00` });
  await app.start('/purchases/new');
  const time = page.getByLabel('Time', { exact: true });
  await time.fill('12:30');
  await app.id('save-purchase').click();
  await expect(app.id('amount')).toBeFocused();
  await expect(app.text('Enter an amount.')).toBeInViewport({ ratio: 1 });
  await app.id('amount').fill('5');
  await app.id('merchant').fill('Kiosk');
  await app.id('save-purchase').click();
  await expect(time).toBeFocused();
  await expect(app.text('later than now')).toBeInViewport({ ratio: 1 });

  await app.open('/settings');
  await app.press(/^Hourly pay/);
  await page.setViewportSize({ width: 320, height: 200 });
  const pay = page.getByRole('textbox', { name: 'Hourly pay' });
  await pay.fill('lots');
  await app.press('Save');
  await expect(pay).toBeFocused();
  await expect(app.text('Use digits only')).toBeInViewport();
});

test('an edit keeps what synced in while its form was open', async ({ app }) => {
  const elsewhere = await editWhileElsewhere(app);
  await elsewhere({ amountMinor: 8800, category: 'travel' });
  await app.id('save-purchase').click();
  await expect
    .poll(() => app.records('purchase'))
    .toMatchObject([{ amountMinor: 8800, category: 'travel', note: 'For the train' }]);
});

test('an edit to a purchase deleted elsewhere says so, and keeps what was typed', async ({
  app,
}) => {
  const elsewhere = await editWhileElsewhere(app);
  await elsewhere(null);
  await app.id('save-purchase').click();
  await expect(app.text('was deleted elsewhere')).toBeInViewport();
  await app.press('Save as a new purchase');
  await expect
    .poll(() => app.records('purchase'))
    .toMatchObject([{ merchant: 'Corner Shop', note: 'For the train' }]);
});

test('a cap says what is over, and asks before an edit drops its results', async ({ app }) => {
  await app.start('/goals', [{ merchant: 'Bistro', amountMinor: 21250 }], () =>
    app.put('goal', [cap]),
  );
  await expect(app.id('goal-card')).toContainText('$12.50 over');
  await app.press('Edit goal');
  await app.press('Travel');
  await app.press('Save');
  await expect(app.text('the results of 2 earlier periods')).toBeVisible();
  await app.press('Keep editing');
  expect(await app.records('goal')).toMatchObject([cap]);
  await app.press('Save');
  await app.press('Restart goal');
  await expect(app.id('goal-card')).toContainText('$200.00 left');
  await expect(app.id('goal-card')).not.toContainText('earlier period');
});

test('the list totals each day and the results, without refunds', async ({ app, page }) => {
  await app.start('/purchases', [
    { merchant: 'Bakery' },
    { merchant: 'Bakery', amountMinor: 300, currency: 'EUR' },
    { merchant: 'Shoes', source: 'linked', bankText: 'SHOES', refundedOn: daysAgo(0) },
    { merchant: 'Laptop', amountMinor: 129900, date: daysAgo(1) },
  ]);
  await expect(app.id('purchase-day')).toHaveText(['Today$12.50 · €3.00', 'Yesterday$1,299.00']);
  await expect(app.id('purchases-total')).toHaveText('4 purchases$1,311.50 €3.00');
  await expect(app.id('purchase-row').filter({ hasText: 'Shoes' })).toContainText('Refunded');
  await page.getByLabel('Search purchases').fill('yesterday');
  await expect(app.id('purchases-total')).toHaveText('1 purchase$1,299.00');
});

const rowOf = (page: Page, shop: number) => page.getByText(`Shop ${shop}`, { exact: true });

const scrollTo = (page: Page, shop: number) =>
  expect(async () => {
    await page.mouse.move(190, 500);
    await page.mouse.wheel(0, 400);
    await expect(rowOf(page, shop)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 60_000 });

test('a new search starts at the top, and coming back keeps the place', async ({ app, page }) => {
  await app.start('/purchases', shops(60));
  await expect(rowOf(page, 1)).toBeVisible();
  await scrollTo(page, 30);
  await app.press('Add a purchase');
  await app.press('Close');
  await expect(rowOf(page, 30)).toBeInViewport();
  await page.getByLabel('Search purchases').fill('shop');
  await expect(rowOf(page, 1)).toBeInViewport();
  await scrollTo(page, 60);
});

test('the list scrolls to its end in a browser that is never idle', async ({ app, page }) => {
  await page.addInitScript(() => (window.requestIdleCallback = () => 1));
  await app.start('/purchases', shops(60));
  // Below the screen, and so drawn only after the first rows.
  await expect(rowOf(page, 15)).toBeAttached();
  await scrollTo(page, 60);
});

for (const [locale, currency, spent, target] of [
  ['he-IL', 'ILS', '595.90', '800'],
  ['ar-EG', 'EGP', '٥٩٥٫٩٠', '٨٠٠'],
] as const) {
  test.describe(`in ${locale}`, () => {
    test.use({ locale });

    test('what is spent stands before the cap', async ({ app }) => {
      await app.start('/goals', [{ merchant: 'Shop', amountMinor: 59590, currency }], () =>
        app.put('goal', [{ ...cap, currency, target: 80000, startDate: daysAgo(0) }]),
      );
      const lefts = await app.text(new RegExp(`${spent}.* of `)).evaluate(
        ({ firstChild: text }, parts) =>
          parts.map((part) => {
            const range = new Range();
            range.setStart(text!, text!.textContent!.indexOf(part));
            range.setEnd(text!, range.startOffset + part.length);
            return range.getBoundingClientRect().left;
          }),
        [spent, 'of', target],
      );
      expect(lefts).toEqual([...new Set(lefts)].sort((a, b) => a - b));
    });
  });
}

test.describe('in Indonesian', () => {
  test.use({ locale: 'id-ID' });

  /** Runs in the page. The amounts that are broken over lines or reach past the screen's edge. */
  function unfitAmounts() {
    const unfit: string[] = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let text; (text = texts.nextNode());) {
      for (const { 0: amount, index } of text.textContent!.matchAll(/Rp\s[\d.,]*\d/g)) {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + amount.length);
        const [first, ...more] = range.getClientRects();
        if (more.length > 0 || (first && first.right > innerWidth)) unfit.push(text.textContent!);
      }
    }
    return unfit;
  }

  test('no amount wraps, at large text too', async ({ app, page }) => {
    const regret = { merchant: 'Toko', amountMinor: 91_000_000, currency: 'IDR', rating: 'regret' };
    await app.start('/', [...Array(12).fill(regret), { ...regret, rating: 'unrated' }], () =>
      app.put('goal', [{ ...cap, currency: 'IDR', target: 100_000_000 }]),
    );
    for (const route of ['/', '/insights', '/goals', '/purchases', '/review']) {
      await page.setViewportSize({ width: 360, height: 740 });
      await app.open(route);
      await expect(app.text(/Rp\s/)).toBeVisible();
      await expect.poll(() => page.evaluate(unfitAmounts), route).toEqual([]);
      await page.setViewportSize({ width: 320, height: 568 });
      await page.addStyleTag({ content: 'html { font-size: 200% }' });
      await expect.poll(() => page.evaluate(unfitAmounts), `${route} at 200%`).toEqual([]);
    }
  });
});
