import { expect, test } from './harness';

const DAY = 86_400_000;

test('a month of daily use builds a streak and finds the habit behind it', async ({
  app,
  page,
}) => {
  await page.clock.install({ time: Math.floor(Date.now() / DAY) * DAY - 31.5 * DAY });
  await app.start('/');
  for (let day = 1; day <= 28; day += 1) {
    await app.addByHand(`${10 + day}`, day % 4 === 0 ? 'Dashbite' : `Shop ${day}`);
    await app.id('home-unrated').click();
    await app.press(day % 4 === 0 ? 'Regret' : 'Worth it');
    if (day % 4 === 0) {
      await app.press('Tired');
      await app.press('Convenience');
      await expect(app.id('regret-sheet')).toBeHidden();
    }
    await app.press('Done');
    await expect(app.id('home-streak')).toHaveText(new RegExp(`^${day}day`));
    await page.clock.fastForward(DAY);
    await expect(app.text('One action keeps it')).toBeVisible();
  }
  await app.tab('Insights');
  await app.press('Show all');
  await expect(app.id('finding-merchant')).toHaveText(
    /Dashbite: 7 of 7 were regrets.*Clear pattern\$182\.00/,
  );
  await expect(app.id('pattern-mood-tired')).toContainText('Tired: 7 of 7 tagged regrets');
  await expect.poll(async () => (await app.records('streak'))[0]?.activeDays.length).toBe(28);
});
