import { remindersCopy } from '@/constants/copy/reminders';
import { DAY_MS, HOUR_MS, shiftDays } from '@/rules/days';
import { STREAK_ID } from '@/rules/limits';
import { decidePause, startPause } from '@/store/actions/pauses';
import { addPurchase, ratePurchase } from '@/store/actions/purchases';
import { beginSettings, changeSettings } from '@/store/actions/settings';
import { putRecord } from '@/store/actions/write';
import { followClock } from '@/store/clock';
import { keepReminders } from '@/store/reminderKeeper';
import { selectStreak } from '@/store/selectors/streak';
import { selectRejected } from '@/store/selectors/sync';
import { COFFEE, settle, setUpWorld, setZone, type Phone } from '../harness/device';

const world = setUpWorld();
let phone: Phone;
let fired: string[];
let stop = (): void => undefined;

async function openApp(): Promise<void> {
  const { store, device, session } = phone;
  const stops = [
    followClock(store, device),
    keepReminders(store, device, session.userId, (texts) => fired.push(...texts)),
  ];
  stop = () => stops.forEach((each) => each());
  await settle();
}

async function pass(duration: number): Promise<void> {
  await settle();
  jest.advanceTimersByTime(1000);
  await settle();
  world.now += duration;
  jest.advanceTimersByTime(1000);
  await settle();
}

function waitFor(item: string): string {
  const id = phone.dispatch(startPause({ item, priceMinor: 9000, currency: 'USD' }));
  phone.dispatch(decidePause(id, 'waiting'));
  return id;
}

beforeEach(async () => {
  phone = await world.signedIn();
  phone.network = 'offline';
  phone.dispatch(beginSettings({ currency: 'USD', focusCategories: [] }));
  fired = [];
});
afterEach(() => stop());

describe('reminders', () => {
  beforeEach(openApp);

  it('fire once, 24 hours after choosing to wait, unless it was decided', async () => {
    waitFor('Boots');
    const hat = waitFor('Hat');
    await pass(DAY_MS - 1);
    expect(fired).toEqual([]);
    phone.dispatch(decidePause(hat, 'bought'));
    await pass(1);
    await pass(HOUR_MS);
    expect(fired).toEqual([remindersCopy.pause('Boots')]);
  });

  it('fire once on opening when they fell due while the app was closed', async () => {
    phone.dispatch(changeSettings({ dailyReminder: true }));
    await pass(0);
    for (const away of [3 * DAY_MS, 0]) {
      stop();
      world.now += away;
      await phone.restart();
      await openApp();
    }
    expect(fired).toEqual([remindersCopy.daily]);
  });

  it('come daily at the chosen time, and follow a change of it', async () => {
    phone.dispatch(changeSettings({ dailyReminder: true }));
    await pass(8 * HOUR_MS);
    await pass(DAY_MS);
    expect(fired).toHaveLength(2);
    phone.dispatch(changeSettings({ reminderTime: '07:00' }));
    await pass(11 * HOUR_MS);
    await pass(14 * HOUR_MS);
    expect(fired).toHaveLength(3);
  });

  it('stay silent without permission, or when turned off', async () => {
    waitFor('Boots');
    await pass(HOUR_MS);
    phone.permission = 'denied';
    await pass(DAY_MS);
    phone.permission = 'granted';
    phone.dispatch(changeSettings({ pauseReminders: false }));
    waitFor('Hat');
    await pass(DAY_MS);
    expect(fired).toEqual([]);
  });
});

describe('local days', () => {
  function streaksAfter(lastDay: string, actions: [zone: string, moment: string][]): number[] {
    const activeDays = [-4, -3, -2, -1, 0].map((offset) => shiftDays(lastDay, offset));
    phone.dispatch(putRecord('streak', STREAK_ID, { activeDays }));
    const id = phone.dispatch(addPurchase(COFFEE));
    return actions.map(([zone, moment]) => {
      setZone(zone);
      world.now = new Date(moment).getTime();
      phone.dispatch(ratePurchase(id, 'neutral'));
      return selectStreak(phone.state).current;
    });
  }

  it('count the 25-hour day in New York once', () => {
    const zone = 'America/New_York';
    expect(
      streaksAfter('2026-10-31', [
        [zone, '2026-11-01T00:10'],
        [zone, '2026-11-01T23:50'],
      ]),
    ).toEqual([6, 6]);
  });

  it('survive a flight from Tokyo to Los Angeles', () => {
    const zone = 'America/Los_Angeles';
    expect(
      streaksAfter('2026-03-09', [
        ['Asia/Tokyo', '2026-03-10T00:30'],
        [zone, '2026-03-09T19:00'],
        [zone, '2026-03-10T12:00'],
        [zone, '2026-03-11T12:00'],
      ]),
    ).toEqual([6, 6, 6, 7]);
  });

  it('let Singapore add a purchase on a day that UTC has not reached', async () => {
    setZone('Asia/Singapore');
    world.now = Date.parse('2026-05-03T23:00:00Z');
    await openApp();
    phone.dispatch(addPurchase({ ...COFFEE, date: phone.state.status.today }));
    phone.network = 'online';
    await phone.sync();
    expect(selectRejected(phone.state)).toEqual([]);
    expect(await world.stored(phone)).toMatchObject([{ date: '2026-05-04' }]);
  });

  it('move on at midnight while the app is open', async () => {
    await openApp();
    phone.dispatch(ratePurchase(phone.dispatch(addPurchase(COFFEE)), 'neutral'));
    await pass(12 * HOUR_MS);
    expect(phone.state.status.today).toBe('2026-03-11');
    expect(selectStreak(phone.state)).toMatchObject({ current: 1, activeToday: false });
    await pass(DAY_MS);
    expect(selectStreak(phone.state)).toMatchObject({ current: 0, longest: 1 });
  });
});
