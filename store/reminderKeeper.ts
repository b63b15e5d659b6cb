import { remindersCopy } from '@/constants/copy/reminders';
import { localDay, localMoment, localTime, shiftDays } from '@/rules/days';
import type { Device } from '@/services/device';
import { LocalReminders } from '@/services/reminders';
import { TICK_MS } from './clock';
import { selectWaitingPauses } from './selectors/habits';
import { selectSettings } from './selectors/settings';
import type { AppStore, RootState } from './types';

function wantedReminders(state: RootState, now: number): Map<string, { at: number; text: string }> {
  const { dailyReminder, pauseReminders, reminderTime } = selectSettings(state);
  const wanted = new Map<string, { at: number; text: string }>();
  for (const { id, item, remindAt } of pauseReminders === false ? [] : selectWaitingPauses(state)) {
    wanted.set(`pause-${id}`, { at: Date.parse(remindAt ?? ''), text: remindersCopy.pause(item) });
  }
  if (dailyReminder) {
    const day = shiftDays(localDay(now), localTime(now) < reminderTime ? 0 : 1);
    wanted.set(`daily-${reminderTime}`, {
      at: localMoment(day, reminderTime).getTime(),
      text: remindersCopy.daily,
    });
  }
  return wanted;
}

/** Keeps reminders in step with the records, wherever those changed. Returns the way to stop. */
export function keepReminders(
  store: AppStore,
  device: Device,
  userId: string,
  remind: (texts: string[]) => void,
): () => void {
  const reminders = new LocalReminders(device.storage, userId, device.notifications);
  let isStopped = false;
  let isBusy = false;
  let nextDue = 0;
  let seen: unknown[] = [];

  async function updateReminders(now: number): Promise<void> {
    const wanted = wantedReminders(store.getState(), now);
    for (const { id } of await reminders.pending()) if (!wanted.has(id)) await reminders.cancel(id);
    const due = await reminders.takeDue(now);
    if (due.length > 0 && !isStopped) remind(due);
    const upcoming = [...wanted].filter(([, { at }]) => at > now);
    for (const [id, { at, text }] of upcoming)
      if (!isStopped) await reminders.schedule(id, at, text);
    nextDue = Math.min(...upcoming.map(([, { at }]) => at));
  }

  function tick(): void {
    const now = device.now();
    const { saved } = store.getState();
    const sources = [saved.tables.pauseSession, saved.tables.settings];
    if (isBusy || (now < nextDue && sources.every((source, index) => source === seen[index])))
      return;
    seen = sources;
    isBusy = true;
    updateReminders(now)
      // Storage is failing, which the user is told about. This is tried again in a minute.
      .catch(() => (nextDue = now + 60_000))
      .finally(() => (isBusy = false));
  }

  const timer = setInterval(tick, TICK_MS);
  const stopListening = [
    store.subscribe(() => {
      const { pauseSession, settings } = store.getState().saved.tables;
      if (pauseSession !== seen[0] || settings !== seen[1]) tick();
    }),
    device.events.onWake(() => {
      // Permission may have been granted in the system's settings.
      nextDue = 0;
      tick();
    }),
  ];
  tick();
  return () => {
    isStopped = true;
    clearInterval(timer);
    for (const stop of stopListening) stop();
  };
}
