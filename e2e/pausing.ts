import { expect, type App } from './harness';

/** Takes a Pause from Home to its end. The page's clock must be installed. */
export async function pauseFor(app: App, choice: string) {
  await app.press('Pause');
  await app.page.getByLabel('Item').fill('Jacket');
  await app.page.getByLabel('Price').fill('120');
  await app.press('Start');
  await expect(app.text(/seconds left/)).toBeVisible();
  await app.page.clock.fastForward(61_000);
  await app.press('A want');
  await app.press('Sorry I bought it');
  await app.press(choice);
}
