import { localDay, localTime, shiftDays } from '@/rules/days';
import { UNREAD } from '@/rules/statements/messages';
import { read } from './support';

const csv = (...lines) => `${lines.join('\n')}\n`;
const listed = (...rows) => csv('Date,Description,Amount', ...rows);
const valuesOf = async (field, ...file) => (await read(...file)).rows.map((row) => row[field]);

describe('the day and time of purchase', () => {
  test('come from their own column, not from the posting date', async () => {
    const { rows } = await read(
      csv(
        'Posted date,Transaction date,Description,Amount',
        '2026-03-16 04:10,2026-03-14 21:40,Corner Shop,-12.50',
        '2026-03-17 09:30,,Kiln Books,-7.00',
      ),
    );
    expect(rows).toMatchObject([
      { date: '2026-03-14', time: '21:40', isPostingDate: false },
      { date: '2026-03-17', time: null, isPostingDate: true },
    ]);
  });

  test.each([
    ['POS 30DEC CORNER SHOP', '2025-12-30', null, false],
    ['CORNER SHOP 31.12.2025 21:40', '2025-12-31', '21:40', false],
    ['CARTE 311225 CORNER SHOP', '2025-12-31', null, false],
    ['CORNER SHOP 3112', '2026-01-02', null, true],
    ['CORNER SHOP USD 31.12', '2026-01-02', null, true],
    ['CORNER SHOP INVOICE 01/11/2025', '2026-01-02', null, true],
    ['TICKETS FOR 05/01/2026', '2026-01-02', null, true],
  ])('in the text "%s", booked on 2 January', async (text, date, time, isPostingDate) => {
    const { rows } = await read(csv('Booking date,Text,Amount', `2026-01-02,${text},-5.00`));
    expect(rows).toMatchObject([{ date, time, isPostingDate }]);
  });

  const daily = (count, keep) =>
    Array.from({ length: 100 }, (_, index) => index)
      .filter(keep)
      .slice(0, count)
      .map((index) => `${shiftDays('2026-03-02', index)},Corner Shop,-5.00`);
  const isWeekday = (index) => index % 7 < 5;

  test.each([
    ['30 payments with none at a weekend', daily(30, isWeekday), true],
    ['29 of them', daily(29, isWeekday), false],
    ['payments on every day', daily(30, () => true), false],
  ])('%s: posting dates is %s', async (_, lines, isPostingDate) => {
    expect(new Set(await valuesOf('isPostingDate', listed(...lines)))).toEqual(
      new Set([isPostingDate]),
    );
  });

  test.each([
    [
      ['00:00', '00:00', '18:05'],
      [null, null, '18:05'],
    ],
    [
      ['12:00', '12:00'],
      [null, null],
    ],
    [
      ['02:11', '02:14', '03:40', '02:12', '04:01'],
      [null, null, null, null, null],
    ],
    [
      ['12:00', '9:15 PM', '08:30'],
      ['12:00', '21:15', '08:30'],
    ],
  ])('the times %j are kept as %j', async (written, times) => {
    const lines = written.map((time) => `2026-03-14 ${time},Corner Shop,-5.00`);
    expect(await valuesOf('time', listed(...lines))).toEqual(times);
  });

  test('a moment in UTC becomes the local day and time, and any other stays as written', async () => {
    const instant = Date.parse('2026-03-14T23:40:00Z');
    const { rows } = await read(
      listed('2026-03-14T23:40:00Z,Corner Shop,-5.00', '2026-03-14T23:10:00+11:00,Deli,-5.00'),
    );
    expect(rows).toMatchObject([
      { date: localDay(instant), time: localTime(instant) },
      { date: '2026-03-14', time: '23:10' },
    ]);
  });
});

describe('what the file cannot settle', () => {
  const twoWays = listed('03/04/2026,Corner Shop,-5.00');

  test.each([
    ['en-GB', 'dayFirst', '2026-04-03'],
    ['en-US', 'monthFirst', '2026-03-04'],
  ])('03/04/2026 is proposed as it is read in %s', async (locale, proposed, date) => {
    expect(await read(twoWays, { locale })).toMatchObject({
      rows: [{ date }],
      questions: [{ about: 'dateOrder', proposed }],
    });
  });

  test('one date that reads only one way settles the rest, against the locale', async () => {
    const file = listed('03/04/2026,Corner Shop,-5.00', '03/14/2026,Deli,-5.00');
    expect(await read(file)).toMatchObject({ rows: [{ date: '2026-03-04' }, {}], questions: [] });
  });

  test.each([
    ['dateOrder', twoWays, 'monthFirst', { date: '2026-04-03' }, { date: '2026-03-04' }],
    [
      'outSign',
      listed('2026-03-14,Corner Shop,5.00'),
      'negative',
      { amountMinor: 500 },
      { amountMinor: -500 },
    ],
    [
      'decimalMark',
      listed('2026-03-14,Corner Shop,-1.200'),
      'point',
      { amountMinor: 120_000 },
      { amountMinor: 120 },
    ],
    [
      'amountColumn',
      csv('2026-03-14,Corner Shop,-5.00,-6.10'),
      '4',
      { amountMinor: 500 },
      { amountMinor: 610 },
    ],
    [
      'outColumn',
      csv('2026-03-14,Corner Shop,5.00,', '2026-03-15,Deli,,7.00'),
      '4',
      { amountMinor: 500 },
      { amountMinor: -500 },
    ],
    [
      'textColumn',
      csv('2026-03-14,Corner Shop,High Street,-5.00'),
      '3',
      { bankText: 'Corner Shop' },
      { bankText: 'High Street' },
    ],
  ])('%s is asked, and the answer is followed', async (about, file, answer, proposed, answered) => {
    const before = await read(file);
    const after = await read(file, {}, { [about]: answer });
    expect(before.questions.map((question) => question.about)).toEqual([about]);
    expect(before.rows[0]).toMatchObject(proposed);
    expect(after.rows[0]).toMatchObject(answered);
    expect(after.questions).toEqual(before.questions);
  });

  test('the currency is the file’s, else the chosen one, and says which', async () => {
    const named = await read(listed('2026-03-14,Deli,-5.00 EUR'), {}, { currency: 'JPY' });
    const chosen = await read(listed('2026-03-14,Deli,-500'), {}, { currency: 'JPY' });
    const shared = await read(listed('2026-03-14,Deli,-$5.00'), { currency: 'CAD' });
    expect(named).toMatchObject({ rows: [{ currency: 'EUR' }], assumedCurrency: null });
    expect(chosen).toMatchObject({ rows: [{ amountMinor: 500 }], assumedCurrency: 'JPY' });
    expect(shared).toMatchObject({ rows: [{ currency: 'CAD' }], assumedCurrency: 'CAD' });
  });
});

describe('a line that cannot be read', () => {
  const good = ['2026-03-13,Deli,-1.00,GBP', '2026-03-14,Deli,-2.00,GBP'];

  test.each([
    ['2026-02-30,Shop,-5.00,GBP', UNREAD.badDate('2026-02-30')],
    [',Shop,-5.00,GBP', UNREAD.noDate],
    ['2031-01-01,Shop,-5.00,GBP', UNREAD.future],
    ['2026-03-14,Shop,about 5 or 6,GBP', UNREAD.badAmount('about 5 or 6')],
    ['2026-03-14,Shop,,GBP', UNREAD.noAmount],
    ['2026-03-14,Shop,0.00,GBP', UNREAD.zero],
    ['2026-03-14,Shop,-5.00,DOGE', UNREAD.badCurrency('DOGE')],
    ['2026-03-14,Shop,-5,50,GBP', UNREAD.misaligned],
  ])('%s is listed first, in the middle and last, and costs no other row', async (line, reason) => {
    for (const at of [0, 2, 4]) {
      const lines = [...good, ...good];
      lines.splice(at, 0, line);
      const { rows, unread } = await read(csv('Date,Description,Amount,Currency', ...lines));
      expect(unread).toEqual([{ line: at + 2, reason }]);
      expect(rows.map(({ amountMinor }) => amountMinor)).toEqual([100, 200, 100, 200]);
    }
  });

  test('is the last of a download that broke off inside an amount', async () => {
    const file = 'Date,Text,Amount,Balance\n2026-03-13,Deli,-1.00,99.00\n2026-03-14,Shop,-12';
    expect((await read(file)).unread).toEqual([{ line: 3, reason: UNREAD.cutOff }]);
  });

  test('is numbered as an editor shows it, after empty lines and a cell of two lines', async () => {
    const file = listed('', '2026-03-13,"Deli\nLeeds",-1.00', '', '2026-03-14,Shop,?');
    expect(await read(file)).toMatchObject({ rows: [{ line: 3 }], unread: [{ line: 6 }] });
  });
});

describe('the bank’s text', () => {
  // Duplicate keys are made from these, so a change here doubles what users import again.
  test.each([
    ['  SQ *CORNER  SHOP 0042 ', 'SQ *CORNER  SHOP 0042'],
    ['Shop 1234567', 'Shop 1234567'],
    ['Shop 12345678', 'Shop …5678'],
    ['Shop 4111 1111 1111 4410', 'Shop …4410'],
    ['Shop GB00BANK12345612345678', 'Shop GB00BANK…5678'],
    ['IBAN: NL00BANK0001234567 Name: Corner Shop Reference: 12', 'Corner Shop'],
    ["<b>=1+1</b>'; -- 🍣 寿司", "<b>=1+1</b>'; -- 🍣 寿司"],
    ['Shop '.repeat(40), `${'Shop '.repeat(40).slice(0, 139)}…`],
    ['', 'Unnamed payee'],
  ])('"%s" is kept as "%s"', async (cell, bankText) => {
    const file = `\ufeff${listed(`2026-03-14,"${cell}",-5.00`)}`;
    expect(await valuesOf('bankText', file)).toEqual([bankText]);
  });

  test('nothing that is read holds an account number or a balance', async () => {
    const reading = await read(
      csv(
        'Account,99887766',
        'Account number,Date,Description,Category,Amount,Balance',
        '99887766,2026-03-14,To 99887766,Groceries,-5.00,4321.09',
        '99887766,99887766,Shop,,-5.00,4316.09',
      ),
    );
    expect(reading).toMatchObject({ rows: [{ bankCategory: 'Groceries' }], unread: [{ line: 4 }] });
    expect(JSON.stringify(reading)).not.toMatch(/9988|4321|4316/);
  });
});
