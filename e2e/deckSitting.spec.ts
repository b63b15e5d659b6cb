import { expect, shops, test, type App } from './harness';

const NOTE = 'Bought it to cheer myself up';

async function expectSummary(app: App, figures: string[]) {
  await expect(app.id('deck-progress')).toHaveText('10 of 10');
  for (const figure of figures)
    await expect(app.id('tip-card').getByText(figure, { exact: true })).toBeVisible();
}

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test(`three quick rounds of 800 leave the server with exactly what was meant, at ${viewport.width}x${viewport.height}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(viewport);
    await app.start('/', shops(800));
    await expect(app.id('home-unrated')).toContainText('800');
    await app.doubleTap(app.id('home-unrated'));
    await app.expectTop(1);
    await expect(app.id('deck-progress')).toHaveText('1 of 10');

    const meant: Record<string, object> = {};
    let shop = 1;
    const rate = async (rating: string, act: () => Promise<unknown>, more = {}) => {
      await app.expectTop(shop);
      await act();
      meant[`Shop ${shop++}`] = { rating, ...more };
    };
    const swipeRight = async (count: number) => {
      for (let left = count; left > 0; left -= 1) await rate('worth_it', () => app.swipe('right'));
    };
    const answerSheet = async (...names: string[]) => {
      for (const name of names) await app.button(name).tap();
      await expect(app.id('regret-sheet')).toBeHidden();
    };
    const undo = async () => {
      await app.doubleTap(app.button('Undo'));
      delete meant[`Shop ${--shop}`];
    };
    const tips: (string | null)[] = [];
    const readTip = async () => tips.push(await app.id('tip-card').textContent());

    await swipeRight(2);
    await expect(app.id('deck-progress')).toHaveText('3 of 10');
    await rate('regret', () => app.swipe('left'), { mood: 'bored', trigger: 'social_media' });
    await answerSheet('Bored', 'Social media');
    await rate('neutral', () => app.doubleTap(app.id('top-card')));
    await rate('worth_it', () => app.doubleTap(app.button('Worth it')));
    await readTip();
    await app.doubleTap(app.button('Continue'));
    await swipeRight(4);
    await rate('regret', () => app.doubleTap(app.button('Regret')), { mood: 'sad', note: NOTE });
    for (const name of ['Sad', 'Add a note']) await app.press(name);
    await app.id('regret-note').fill(NOTE);
    await app.doubleTap(app.button('Done'));
    await expectSummary(app, ['790 left to rate', 'Regret2', 'Neutral1', 'Worth it7']);
    await expectSummary(app, ['Regretted$25.00', 'Streak1 day']);
    await app.doubleTap(app.button('Continue'));

    await page.emulateMedia({ colorScheme: 'dark' });
    await expect(app.id('deck-progress')).toHaveText('1 of 10');
    await swipeRight(5);
    await readTip();
    await app.swipe('left');
    await rate('regret', () => app.swipe('left'));
    await answerSheet('Tired', 'Ad');
    await undo();
    await undo();
    await rate('neutral', () => app.press('Neutral'));
    await expect(app.id('tip-card')).toHaveText(tips.at(-1)!);
    await app.swipe('right');
    await swipeRight(4);
    await rate('regret', () => app.swipe('left'));
    await answerSheet('Skip');
    await expectSummary(app, ['780 left to rate', 'Regret1', 'Neutral1', 'Worth it8']);
    await app.swipe('right');

    await app.expectTop(shop++);
    await app.doubleTap(app.button('Later'));
    await swipeRight(4);
    await readTip();
    await app.press('Continue');
    await swipeRight(5);
    await expectSummary(app, ['771 left to rate', 'Regret0', 'Neutral0', 'Worth it9']);
    await app.doubleTap(app.button('Stop for now'));
    await expect(app.id('home-unrated')).toContainText('771');
    expect(new Set(tips).size).toBe(3);

    const said = async () =>
      Object.fromEntries(
        (await app.records('purchase'))
          .filter((it) => it.rating !== 'unrated' || it.mood || it.trigger || it.note)
          .map(({ merchant, rating, mood, trigger, note }) => [
            merchant,
            Object.fromEntries(
              Object.entries({ rating, mood, trigger, note }).filter(([, value]) => value),
            ),
          ]),
      );
    await expect.poll(said).toEqual(meant);
  });
}
