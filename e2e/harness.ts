import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { test as base, expect, type CDPSession, type Locator, type Page } from '@playwright/test';
import { LIMITS } from '@/rules/limits';
import { aim, pressDeliberately } from './presses';
import { launchServer, type Server } from './server';

export { expect };

export const daysAgo = (count: number) =>
  new Date(Date.now() - count * 86_400_000).toISOString().slice(0, 10);

/** Purchases that come up in the deck in the order of their numbers. */
export const shops = (count: number, extra: (index: number) => object = () => ({})) =>
  Array.from({ length: count }, (_, index) => ({
    merchant: `Shop ${index + 1}`,
    date: daysAgo(index),
    ...extra(index),
  }));

const TAP_MS = 30;

type TouchType = 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel';

/** One person with the app open, and a view of their records on the real server. */
export class App {
  readonly email = `${randomUUID()}@example.com`;
  private token = '';
  private cdp?: CDPSession;

  constructor(
    readonly page: Page,
    readonly server: Server,
  ) {}

  async call(method: string, route: string, body?: object) {
    const response = await fetch(this.server.url + route, {
      method,
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${this.token}` },
      body: body && JSON.stringify(body),
    });
    return response.json();
  }

  async code() {
    const find = () => this.server.lines.findLast((line) => line.includes(this.email))?.slice(-6);
    await expect.poll(find).toBeTruthy();
    return find()!;
  }

  async put(kind: string, records: (object | null)[], id?: string) {
    const writes = records.map((data) => ({
      writeId: randomUUID(),
      kind,
      id: id ?? randomUUID(),
      updatedAt: Date.now(),
      data,
    }));
    for (let from = 0; from < writes.length; from += LIMITS.writesPerPush) {
      const batch = writes.slice(from, from + LIMITS.writesPerPush);
      expect(await this.call('POST', '/sync', { writes: batch })).toMatchObject({ rejected: [] });
    }
  }

  addPurchases(purchases: object[]) {
    const usual = {
      source: 'manual',
      amountMinor: 1250,
      currency: 'USD',
      date: daysAgo(0),
      category: 'dining',
      rating: 'unrated',
    };
    return this.put(
      'purchase',
      purchases.map((purchase) => ({ ...usual, ...purchase })),
    );
  }

  /** Makes the account of someone who has finished onboarding, and gives its session. */
  async register(purchases: object[], before?: () => Promise<unknown>) {
    await this.call('POST', '/auth/otp/request', { email: this.email });
    const { token, userId } = await this.call('POST', '/auth/otp/verify', {
      email: this.email,
      code: await this.code(),
    });
    this.token = token;
    await this.addPurchases(purchases);
    await before?.();
    await this.put(
      'settings',
      [{ currency: 'USD', reminderTime: '20:00', focusCategories: ['dining'], onboarded: true }],
      'settings',
    );
    return { userId, token, email: this.email };
  }

  /** Signs in behind the screens. */
  async start(route: string, purchases: object[] = [], before?: () => Promise<unknown>) {
    const session = JSON.stringify(await this.register(purchases, before));
    await this.page.goto(`${this.server.url}/health`);
    await this.page.evaluate((stored) => localStorage.setItem('coach.session', stored), session);
    await this.open(route);
  }

  /** Signs in to an account that `register` has made, on the sign-in screen. */
  async signInAgain() {
    await this.id('email').fill(this.email);
    await this.id('send-code').click();
    await expect
      .poll(() => this.server.lines.filter((line) => line.includes(this.email)).length)
      .toBe(2);
    await this.page.getByLabel('Sign-in code').fill(await this.code());
  }

  async open(route: string) {
    await this.page.goto(this.server.url + route);
  }

  async records(kind: string): Promise<any[]> {
    const records = new Map<string, object | null>();
    let answer = { changes: [] as any[], cursor: '', hasMore: true };
    while (answer.hasMore) {
      answer = await this.call('GET', `/sync?since=${encodeURIComponent(answer.cursor)}`);
      for (const change of answer.changes) {
        if (change.kind === kind) records.set(change.id, change.data);
      }
    }
    return [...records.values()].filter(Boolean);
  }

  readonly ratings = async () =>
    Object.fromEntries(
      (await this.records('purchase')).map(({ merchant, rating }) => [merchant, rating]),
    );

  id(testId: string) {
    return this.page.getByTestId(testId);
  }
  text(words: string | RegExp) {
    return this.page.getByText(words).filter({ visible: true }).first();
  }
  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }
  press(name: string | RegExp) {
    return this.button(name).last().click();
  }
  tab(name: string) {
    return this.page.getByRole('tab', { name }).click();
  }

  async devtools() {
    return (this.cdp ??= await this.page.context().newCDPSession(this.page));
  }

  /** The installed clock is then stepped by hand, so a gesture is as quick on any machine. */
  stopClock() {
    return this.page.clock.pauseAt(Date.now() + 60_000);
  }

  async touchWith(type: TouchType, ...fingers: [number, number][]) {
    const touchPoints = fingers.map(([x, y]) => ({ x, y }));
    await (await this.devtools()).send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  touch(type: TouchType, x?: number, y = 330) {
    return x === undefined ? this.touchWith(type) : this.touchWith(type, [x, y]);
  }

  /**
   * Taps a control on purpose, and its spot again after each gap. The events carry their own times,
   * so they are that far apart however busy the machine is.
   */
  async tapAgain(control: Locator, gapsMs: number[], by: 'touch' | 'mouse' = 'touch') {
    const spot = await aim(control);
    const devtools = await this.devtools();
    const send = (isDown: boolean, atMs: number) =>
      by === 'touch'
        ? devtools.send('Input.dispatchTouchEvent', {
            type: isDown ? 'touchStart' : 'touchEnd',
            touchPoints: isDown ? [spot] : [],
            timestamp: atMs / 1000,
          })
        : devtools.send('Input.dispatchMouseEvent', {
            type: isDown ? 'mousePressed' : 'mouseReleased',
            ...spot,
            button: 'left',
            clickCount: 1,
            timestamp: atMs / 1000,
          });
    let at = Date.now();
    for (const gap of [0, ...gapsMs]) {
      at += gap;
      await sleep(Math.max(0, at + TAP_MS - Date.now()));
      await Promise.all([send(true, at), send(false, at + TAP_MS)]);
    }
  }

  doubleTap(control: Locator, by?: 'touch' | 'mouse') {
    return this.tapAgain(control, [250], by);
  }

  /** Puts a finger on the card and moves it through the given offsets, leaving it down. */
  async drag(...offsets: [number, number][]) {
    await this.touch('touchStart', 190);
    for (const [x, y] of offsets) await this.touch('touchMove', 190 + x, 330 + y);
  }

  async swipe(side: 'left' | 'right') {
    await this.drag(...[25, 80, 125].map((x): [number, number] => [side === 'left' ? -x : x, 0]));
    await this.touch('touchEnd');
  }

  expectTop(shop: number) {
    return expect(this.id('top-card').getByText(`Shop ${shop}`, { exact: true })).toBeVisible();
  }

  async addByHand(amount: string, merchant: string) {
    await this.id('home-add-purchase').click();
    await this.id('amount').fill(amount);
    await this.id('merchant').fill(merchant);
    await this.id('save-purchase').click();
    await expect(this.id('amount')).toBeHidden();
  }
}

export const test = base.extend<{ app: App }, { server: Server }>({
  server: [
    async ({ browserName }, provide) => {
      const dataDir = mkdtempSync(path.join(tmpdir(), `coach-${browserName}-`));
      const server = await launchServer({ DATA_DIR: dataDir });
      await provide(server);
      await server.stop();
      rmSync(dataDir, { recursive: true });
    },
    { scope: 'worker' },
  ],
  app: async ({ page, server }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    // The browser itself logs each request that a test makes fail.
    page.on('console', (message) => {
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        errors.push(message.text());
    });
    pressDeliberately(page);
    await provide(new App(page, server));
    expect(errors).toEqual([]);
  },
});
