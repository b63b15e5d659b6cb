import { createApi, TIMEOUT_MS } from '@/services/api';
import { exportCopy, exportData } from '@/store/actions/export';
import { addPurchase } from '@/store/actions/purchases';
import { addRecord } from '@/store/actions/write';
import { strandedAmong } from '@/store/keptCopies';
import { COFFEE, settle, setUpWorld, withoutNulls, type Phone } from '../harness/device';
import { startServer, type TestServer } from '../harness/server';

const world = setUpWorld();

const lastFile = ({ files }: Phone) => JSON.parse(files.at(-1)!.text);
const strandedOn = ({ keeper }: Phone) => strandedAmong(keeper.getCopies(), keeper.getState());

it('holds a refused write, marked with its reason', async () => {
  const phone = await world.signedIn();
  phone.dispatch(addPurchase(COFFEE));
  const id = phone.dispatch(addPurchase({ ...COFFEE, merchant: 'Early Bird', date: '2030-01-01' }));
  await phone.dispatch(exportData());
  expect(lastFile(phone)).toMatchObject({
    purchases: [{ merchant: COFFEE.merchant }],
    unsyncedChanges: [
      {
        status: 'refused',
        reason: 'The date cannot be in the future.',
        kind: 'purchase',
        id,
        data: { merchant: 'Early Bird', amount: 3.8 },
      },
    ],
  });
});

describe('a slow download', () => {
  function download() {
    let body!: ReadableStreamDefaultController<Uint8Array>;
    const fetch = async (_url: string, { signal }: RequestInit) => {
      signal!.onabort = () => body.error(new Error('Aborted'));
      return new Response(new ReadableStream({ start: (controller) => void (body = controller) }));
    };
    const answer = createApi({ baseUrl: '', fetch }).exportAll('2026-03-10');
    return { body, outcome: answer.catch(({ code }) => code) };
  }

  it('goes on as long as bytes keep coming, even within a character', async () => {
    const { body, outcome } = download();
    for (const byte of Buffer.from(' {"a":"円"}')) {
      body.enqueue(Uint8Array.of(byte));
      await settle();
      jest.advanceTimersByTime(TIMEOUT_MS - 1);
    }
    body.close();
    expect(await outcome).toEqual({ a: '円' });
  });

  it.each(['stalls', 'is cut off'])('gives no file if it %s', async (fault) => {
    const { body, outcome } = download();
    body.enqueue(Buffer.from('{"purchases":['));
    await settle();
    if (fault === 'stalls') jest.advanceTimersByTime(TIMEOUT_MS);
    else body.close();
    expect(await outcome).toBe('offline');
  });
});

describe('when the server starts on an empty database', () => {
  let original: TestServer;
  let phone: Phone;
  let earlierId: string;
  let fromServer: any;

  beforeEach(async () => {
    phone = await world.signedIn();
    earlierId = phone.session.userId;
    for (const date of ['2026-01-01', '2026-01-31', '2026-03-02']) {
      phone.dispatch(addPurchase({ ...COFFEE, date, note: 'Beans' }));
    }
    phone.dispatch(
      addRecord('goal', {
        type: 'no_spend_days',
        target: 3,
        period: 'month',
        startDate: '2026-02-01',
      }),
    );
    await phone.dispatch(exportData());
    fromServer = lastFile(phone);
    phone.dispatch(addRecord('lessonProgress', { lessonId: 'unsent', lastPage: 1 }));

    original = world.server;
    world.server = await startServer({ now: () => world.now });
    phone.device.connection.baseUrl = world.server.url;
    await phone.restart();
    await phone.sync();
  });
  afterEach(async () => {
    await phone.shut();
    await world.server.close();
    world.server = original;
  });

  it('offers the copy to its own address only, exports it whole, and never sends it', async () => {
    expect(strandedOn(phone)).toEqual([]);
    await phone.signIn(`other-${world.email}`);
    expect(strandedOn(phone)).toEqual([]);
    await phone.keeper.signOut();
    await phone.signIn(world.email);
    await phone.keeper.signOut();
    await phone.signIn(world.email);

    await phone.dispatch(exportCopy(strandedOn(phone)[0]!));
    const file = lastFile(phone);
    expect(Object.keys(file)).toEqual(Object.keys(fromServer));
    for (const part of ['purchases', 'goals', 'subscriptions']) {
      expect(file[part]).not.toEqual([]);
      expect(withoutNulls(file[part])).toEqual(withoutNulls(fromServer[part]));
    }
    expect(file.unsyncedChanges).toMatchObject([
      { status: 'waiting', data: { lessonId: 'unsent' } },
    ]);
    await phone.dispatch(exportData());
    expect(lastFile(phone)).toMatchObject({
      purchases: [],
      lessonProgress: [],
      unsyncedChanges: [],
    });
  });

  it.each<[string, () => Promise<void>]>([
    ['when asked', () => phone.keeper.removeCopy(strandedOn(phone)[0]!)],
    ['with the new account', () => phone.keeper.deleteAccount()],
  ])('removes the copy %s', async (_when, remove) => {
    await phone.signIn(world.email);
    expect([...phone.disk.values].join()).toContain(earlierId);
    await remove();
    expect([...phone.disk.values].join()).not.toContain(earlierId);
    expect(phone.keeper.getCopies()).toEqual([]);
  });
});
