import { shiftDays } from '@/rules/days';
import { RECORDS } from '@/rules/records';
import { FORGET_EVERY, REMEMBERED_WRITES } from '@/server/sync/history';
import { withDatabase } from '../harness/database';
import { startServer, type TestServer } from '../harness/server';
import { newUser, NOON, purchase, refusal, REGRET, write, type User } from './support';

let server: TestServer;
let user: User;

beforeAll(async () => void (server = await startServer({ now: () => NOON })));
afterAll(() => server.close());
beforeEach(async () => void (user = await newUser(server)));

const SETTINGS = { currency: 'USD', reminderTime: '20:00', focusCategories: [], onboarded: true };
const reasons = async (...writes: unknown[]) =>
  (await user.push(...writes)).map(({ reason }) => reason);
const days = (count: number, from: number) =>
  Array.from({ length: count }, (_, index) => shiftDays('2026-03-01', -from - index));

it('refuses deep nesting in a few words', async () => {
  const body = JSON.stringify({ writes: [write('settings', 'settings', SETTINGS)] }).replace(
    '"focusCategories":[]',
    `"focusCategories":${'['.repeat(100_000)}${']'.repeat(100_000)}`,
  );
  const answer = await fetch(`${server.url}/sync`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${user.token}`, 'Content-Type': 'application/json' },
    body,
  });
  expect(await answer.json()).toMatchObject({
    rejected: [{ reason: 'data can be at most 8 levels deep.' }],
  });
});

it('repeats no value in a refusal, whatever the field', async () => {
  const goal = { type: 'no_spend_days', target: 2, period: 'week', startDate: '2026-03-01' };
  const sound = [
    purchase('p'),
    write('settings', 'settings', SETTINGS),
    write('goal', 'g', goal),
    write('streak', 'streak', { activeDays: [] }),
  ];
  const writes = sound.flatMap(({ kind, id, data }) =>
    [...RECORDS[kind as 'goal'].fields.values()]
      .filter(({ setBy }) => setBy !== 'server')
      .flatMap(({ name }) =>
        [{ secret: 'secret' }, [['secret']], [{ before: ['secret'] }]].map((value) =>
          write(kind, id, { ...(data as object), [name]: value }),
        ),
      ),
  );
  const refused = await reasons(...writes);
  expect(refused).toHaveLength(writes.length);
  expect(refused.filter((reason) => reason.includes('secret'))).toEqual([]);
  const longId = { ...purchase('p'), writeId: 'x'.repeat(100_000) };
  expect(await user.call('POST', '/sync', { writes: [longId] })).toEqual(
    refusal(400, 'invalid_request'),
  );
});

it('refuses a record over 16 kB, sent at once or a field at a time', async () => {
  const tooLarge = ['That record is too large: at most 16 kB.'];
  expect(await reasons(purchase('p', { note: `a${'\u20d0'.repeat(29)}`.repeat(500) }))).toEqual(
    tooLarge,
  );
  const adding = (name: string) => ({
    ...purchase('p', { [name]: 'x'.repeat(9000) }),
    changed: [name],
  });
  expect(await reasons(adding('one'), adding('two'))).toEqual(tooLarge);
});

it('holds a streak to 10,000 days, sent at once or added up', async () => {
  const streak = (count: number, from = 0) =>
    write('streak', 'streak', { activeDays: days(count, from) });
  expect(await reasons(streak(40_000))).toHaveLength(1);
  expect(await reasons(streak(10_000), streak(1, 10_000))).toEqual([
    'activeDays must be a list of at most 10000 dates.',
  ]);
});

it('holds each kind to its count, and makes room when one is deleted', async () => {
  const lesson = (id: string) => write('lessonProgress', id, { lessonId: id, lastPage: 0 });
  await user.push(...Array.from({ length: 499 }, (_, index) => lesson(`l${index}`)));
  expect(await reasons(lesson('last'), lesson('extra'), lesson('l0'), purchase('p'))).toEqual([
    'An account holds at most 500 records of this kind.',
  ]);
  await user.push(write('lessonProgress', 'l0', null));
  expect(await reasons(lesson('extra'))).toEqual([]);
});

it('forgets old writes, and a very late repeat still changes nothing', async () => {
  const first = { ...purchase('p', REGRET, NOON - 1), changed: ['rating'] };
  await user.push(first);
  for (let sent = 0; sent < REMEMBERED_WRITES + 2 * FORGET_EVERY; sent += 500) {
    await user.push(
      ...Array.from({ length: 500 }, () => ({
        ...purchase('p', { rating: 'neutral' }),
        changed: ['rating'],
      })),
    );
  }
  const remembered = await withDatabase(server.settings, (db) =>
    db.selectFrom('applied_writes').select('write_id').where('user_id', '=', user.userId).execute(),
  );
  expect(remembered).toHaveLength(REMEMBERED_WRITES);
  await user.push(first);
  expect(await user.all()).toMatchObject([{ data: { rating: 'neutral' } }]);
});

describe('changed', () => {
  it('when absent, replaces the record', async () => {
    await user.push({
      ...purchase('p', { note: 'Old', time: '10:00' }, NOON - 1),
      changed: ['note'],
    });
    const { writeId, ...whole } = purchase('p', REGRET);
    await user.push({ writeId, ...whole });
    expect(await user.all()).toEqual([whole]);
  });

  it('when empty, creates a record and never beats an edit', async () => {
    const creation = () => ({ ...purchase('p'), changed: [] });
    await user.push(
      creation(),
      { ...purchase('p', REGRET, NOON - 5000), changed: ['rating'] },
      creation(),
    );
    expect(await user.all()).toMatchObject([{ data: { rating: 'regret' } }]);
  });

  it('must be a list of names, and cannot empty a required field or set the server’s', async () => {
    await user.push(purchase('p'));
    const claiming = (changed: unknown, fields = {}) => ({ ...purchase('p', fields), changed });
    expect(
      await reasons(
        claiming('rating'),
        claiming([{}]),
        claiming(['merchant'], { merchant: undefined }),
      ),
    ).toHaveLength(3);
    await user.push(
      claiming(['accountId', 'source', '__proto__', 'constructor'], {
        accountId: 'a',
        source: 'linked',
      }),
    );
    expect((await user.all())[0]!.data).toEqual(purchase('p').data);
  });
});
