import { markOfAll, type Readings } from '@/rules/merchants/readings';
import type { MerchantStudy } from '@/rules/merchants/study';
import type { Purchase } from '@/rules/records';
import { differingFields } from '@/rules/records/entity';
import type { Device } from '@/services/device';
import { loadPayeesRead, loadReadings, saveReadings } from '@/services/merchantReadings';
import type { Tables } from '@/services/storage/state';
import { merchantsRead } from './merchantReadings';
import { loadMerchantRule } from './merchantRule';
import type { AppStore } from './types';

/** What was kept is nearly always right, so checking it waits until the app is well under way. */
const AFTER_LAUNCH_MS = 5000;
/** Lets the screen show a change first. */
export const AFTER_CHANGE_MS = 250;
const TEXTS_PER_STEP = 100;

function hasSamePayees(part: readonly Purchase[], before: readonly Purchase[] = []): boolean {
  if (part === before) return true;
  const earlier = new Map(before.map((purchase) => [purchase.id, purchase]));
  return (
    part.length === before.length &&
    part.every(({ id, merchant, bankText }) => {
      const was = earlier.get(id);
      return was?.merchant === merchant && was.bankText === bankText;
    })
  );
}

function needsReading(tables: Tables, before: Tables): boolean {
  if (tables.merchant !== before.merchant) return true;
  return (
    tables.purchase !== before.purchase &&
    !tables.purchase.every((part, index) => hasSamePayees(part, before.purchase[index]))
  );
}

function markOfPayees({ purchase, merchant }: Tables): string {
  return markOfAll([...purchase.flat(), ...merchant.flat().flatMap(({ spellings }) => spellings)]);
}

/**
 * Runs the text rule in the background, and keeps what it read on the device, so that a launch shows
 * the right names and figures without it. Gives the way to stop.
 */
export async function keepMerchantsRead(
  store: AppStore,
  { storage, events }: Device,
  userId: string,
): Promise<() => void> {
  let kept = await loadReadings(storage, userId).catch(() => undefined);
  let lastStudy: MerchantStudy | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let turn = Promise.resolve();
  let isStopped = false;

  async function publish(readings: Readings, payeesRead: string): Promise<void> {
    if (differingFields(store.getState().readings ?? {}, readings).length > 0) {
      store.dispatch(merchantsRead(readings));
    }
    const stale = differingFields(kept ?? {}, readings) as (keyof Readings)[];
    const lists = Object.fromEntries(stale.map((list) => [list, readings[list]]));
    // With no room on the device, the next launch works them out again.
    kept = await saveReadings(storage, userId, lists, payeesRead).then(
      () => readings,
      () => undefined,
    );
  }

  async function readAll(textsPerStep: number): Promise<void> {
    const rule = await loadMerchantRule().catch(() => undefined);
    if (!rule) return;
    const held = store.getState().saved.tables;
    const { purchase, merchant } = held;
    const study = new rule.MerchantStudy(lastStudy);
    let read = study.add(merchant.flat().flatMap(({ spellings }) => spellings));
    for (const part of purchase) {
      if (isStopped) return;
      read += study.add(part);
      if (read < textsPerStep) continue;
      read = 0;
      await new Promise((resolve) => setTimeout(resolve));
    }
    lastStudy = study;
    if (!isStopped) await publish(study.finish(), markOfPayees(held));
  }

  function readIn(delay: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => (turn = turn.then(() => readAll(TEXTS_PER_STEP))), delay);
  }

  async function readIfBehind(): Promise<void> {
    const payeesRead = kept && (await loadPayeesRead(storage, userId).catch(() => undefined));
    if (payeesRead !== markOfPayees(store.getState().saved.tables)) await readAll(TEXTS_PER_STEP);
  }

  /** Loading the rule takes several frames, which a card under a finger cannot spare. */
  function checkWhenQuiet(): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      if (store.getState().visit) checkWhenQuiet();
      else turn = turn.then(readIfBehind);
    }, AFTER_LAUNCH_MS);
  }

  let { tables } = store.getState().saved;
  const isUnread = ({ bankText, guessedName }: Purchase): boolean => !!bankText && !guessedName;
  if (kept) store.dispatch(merchantsRead(kept));
  // Once, after an upgrade: Home would otherwise show figures that change a moment later.
  else if (tables.purchase.some((part) => part.some(isUnread))) await readAll(Infinity);
  checkWhenQuiet();

  const stopListening = [
    store.subscribe(() => {
      const before = tables;
      ({ tables } = store.getState().saved);
      if (needsReading(tables, before)) readIn(AFTER_CHANGE_MS);
    }),
    // A browser may have been offline before it had the rule.
    events.onWake(() => lastStudy ?? checkWhenQuiet()),
  ];
  return () => {
    isStopped = true;
    clearTimeout(timer);
    for (const stop of stopListening) stop();
  };
}
