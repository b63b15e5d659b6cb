import fc from 'fast-check';
import { isCurrency } from '@/rules/currencies';
import { shiftDays } from '@/rules/days';
import { REFUSALS } from '@/rules/statements/messages';
import { read, samplesIn, SETTINGS, workbook } from './support';

const runs = (numRuns) => ({ seed: 20_260_314, numRuns });
const oneOf = (choices) => fc.constantFrom(...Object.keys(choices));

describe('one account, however it is written', () => {
  const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
  const DATES = {
    iso: (y, m, d) => `${y}-${m}-${d}`,
    packed: (y, m, d) => `${y}${m}${d}`,
    dots: (y, m, d) => `${d}.${m}.${y}`,
    shortDots: (y, m, d) => `${d}.${m}.${y.slice(2)}`,
    dayFirst: (y, m, d) => `${d}/${m}/${y}`,
    monthFirst: (y, m, d) => `${+m}/${+d}/${y}`,
    named: (y, m, d) => `${d}-${MONTHS[m - 1]}-${y.slice(2)}`,
    american: (y, m, d) => `${MONTHS[m - 1]} ${+d}, ${y}`,
  };
  const figure = (cents, point, group) =>
    (cents / 100)
      .toFixed(2)
      .replace('.', '#')
      .replace(/\B(?=(\d{3})+#)/g, group)
      .replace('#', point);
  const FIGURES = {
    plain: (cents) => figure(cents, '.', ''),
    pounds: (cents) => `£${figure(cents, '.', ',')}`,
    german: (cents) => figure(cents, ',', '.'),
    french: (cents) => figure(cents, ',', '\u202f'),
    swiss: (cents) => figure(cents, '.', "'"),
  };
  /** The headings that each takes, and its cells for an amount. */
  const DIRECTIONS = {
    minus: [['amount'], (text, isOut) => [isOut ? `-${text}` : text]],
    trailing: [['amount'], (text, isOut) => [isOut ? `${text}-` : text]],
    brackets: [['amount'], (text, isOut) => [isOut ? `(${text})` : text]],
    card: [['amount'], (text, isOut) => [isOut ? text : `-${text}`]],
    suffix: [['amount'], (text, isOut) => [`${text} ${isOut ? 'DR' : 'CR'}`]],
    marker: [['amount', 'marker'], (text, isOut) => [text, isOut ? 'D' : 'C']],
    split: [['out', 'in'], (text, isOut) => (isOut ? [text, ''] : ['', text])],
  };
  const FIELDS = ['date', 'text', 'amount', 'marker', 'out', 'in', 'balance', 'account'];
  const HEADINGS = {
    english: 'Date,Description,Amount,Type,Paid out,Paid in,Balance,Account number',
    german: 'Buchungstag,Empfänger,Betrag,S/H,Soll,Haben,Saldo,Kontonummer',
    french: 'Date,Libellé,Montant,Sens,Débit,Crédit,Solde,Numéro de compte',
    polish: 'Data operacji,Opis,Kwota,Typ,Obciążenia,Uznania,Saldo,Numer rachunku',
    none: '',
  };
  const TEXTS = [
    ['Corner Shop', 'purchase', true],
    ['Smith, Jones; Co', 'purchase', true],
    ['The "Kiln" Café', 'purchase', true],
    ['Żabka Łódź', 'purchase', true],
    ['POS Oak Bakery', 'purchase', true],
    ['ATM withdrawal High Street', 'cash', true],
    ['Transfer to savings', 'transfer', true],
    ['Monthly account fee', 'fee', true],
    ['Refund Corner Shop', 'refund', false],
    ['Northwind salary', 'income', false],
  ];

  const entries = fc.array(
    fc.record({
      gap: fc.nat(9),
      what: fc.constantFrom(...TEXTS),
      cents: fc.integer({ min: 1, max: 300_000 }),
    }),
    { minLength: 1, maxLength: 25, size: 'max' },
  );
  const styles = fc.record({
    date: oneOf(DATES),
    figure: oneOf(FIGURES),
    direction: oneOf(DIRECTIONS),
    language: oneOf(HEADINGS),
    order: fc.shuffledSubarray(['date', 'text', 'money', 'balance', 'account'], { minLength: 5 }),
    dropped: fc.subarray(['balance', 'account']),
    separator: fc.constantFrom(',', ';', '\t', '|', 'xlsx'),
    isNewestFirst: fc.boolean(),
    isFramed: fc.boolean(),
  });

  function written(account, style) {
    const [moneyFields, moneyCells] = DIRECTIONS[style.direction];
    const groups = style.order.filter((group) => !style.dropped.includes(group));
    let [date, balance] = ['2026-01-05', 9_000_000];
    const truth = account.map(({ gap, what: [bankText, kind, isOut], cents }) => {
      date = shiftDays(date, gap);
      balance += isOut ? -cents : cents;
      const cells = {
        date: DATES[style.date](...date.split('-')),
        text: bankText,
        money: moneyCells(FIGURES[style.figure](cents), isOut),
        balance: FIGURES[style.figure](balance),
        account: '00123456',
      };
      const row = { date, amountMinor: isOut ? cents : -cents, bankText, kind };
      return { row, cells: groups.flatMap((group) => cells[group]) };
    });
    if (style.isNewestFirst) truth.reverse();

    const headings = HEADINGS[style.language].split(',');
    const header = groups
      .flatMap((group) => (group === 'money' ? moneyFields : group))
      .map((field) => headings[FIELDS.indexOf(field)] ?? '');
    const table = [header, ...truth.map(({ cells }) => cells)];
    const framed = [['Statement'], ['Holder', 'A Holder'], [], ...table, [], ['Total', '12.00']];
    const lines = style.isFramed ? framed : table;
    const quoted = (cell) =>
      cell.includes(style.separator) || cell.includes('"')
        ? `"${cell.replaceAll('"', '""')}"`
        : cell;
    const file =
      style.separator === 'xlsx'
        ? workbook(lines)
        : `\ufeff${lines.map((cells) => cells.map(quoted).join(style.separator)).join('\r\n')}`;
    return { file, rows: truth.map(({ row }) => row) };
  }

  const essence = ({ rows = [] }) =>
    rows.map(({ date, amountMinor, bankText, kind }) => ({ date, amountMinor, bankText, kind }));

  /** Each reading that the user could reach by answering. */
  async function readingsOf(file, answers = {}) {
    const reading = await read(file, {}, answers);
    const open = reading.questions?.find(({ about }) => !(about in answers));
    if (!open) return [essence(reading)];
    const further = open.options.map(({ value }) =>
      readingsOf(file, { ...answers, [open.about]: value }),
    );
    return (await Promise.all(further)).flat();
  }

  test('is read right, or asks what it takes to be', () =>
    fc.assert(
      fc.asyncProperty(entries, styles, async (account, style) => {
        const { file, rows } = written(account, style);
        expect(await readingsOf(file)).toContainEqual(rows);
      }),
      runs(200),
    ));

  test('asks nothing once it has a header and a few weeks of ordinary rows', () =>
    fc.assert(
      fc.asyncProperty(styles, async (style) => {
        fc.pre(style.language !== 'none');
        const account = [...TEXTS, ...TEXTS].map((what, at) => ({
          gap: 2,
          what,
          cents: 995 * at + 5,
        }));
        const { file, rows } = written(account, style);
        const reading = await read(file);
        expect(essence(reading)).toEqual(rows);
        expect(reading).toMatchObject({ questions: [], unread: [] });
      }),
      runs(100),
    ));
});

describe('any bytes give rows, or a message that names the cause', () => {
  const MESSAGES = Object.values(REFUSALS).filter((message) => typeof message === 'string');
  const MADE_MESSAGE = /^(No transaction in this file could be read. Line \d+|This file is in the)/;

  function expectSound(reading) {
    if (reading.refused) {
      expect(MESSAGES.includes(reading.refused) || MADE_MESSAGE.test(reading.refused)).toBe(true);
      return;
    }
    expect(reading.rows.length).toBeGreaterThan(0);
    const unsound = reading.rows.filter(
      ({ date, time, amountMinor, currency, bankText, kind }) =>
        new Date(date).toJSON()?.slice(0, 10) !== date ||
        date > SETTINGS.today ||
        !(time === null || /^([01]\d|2[0-3]):[0-5]\d$/.test(time)) ||
        !Number.isSafeInteger(amountMinor) ||
        amountMinor === 0 ||
        (kind === 'purchase' && amountMinor < 0) ||
        !isCurrency(currency) ||
        !bankText.trim() ||
        /\d{8}/.test(bankText),
    );
    expect(unsound).toEqual([]);
  }

  test('random bytes', () =>
    fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 400, size: 'max' }), async (bytes) =>
        expectSound(await read(bytes)),
      ),
      runs(100),
    ));

  const pieces = fc.oneof(
    fc.constantFrom(...',;\t"\n\r\0-+().<>&', '', '99999999999999', '1e9', '00:00', '__proto__'),
    fc.constantFrom(
      '31/12/99',
      '2026-02-30',
      'Total',
      'Date',
      'Pending',
      '<STMTTRN>',
      '&#x110000;',
    ),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const edits = (piece) => fc.array(fc.tuple(fc.nat(), fc.nat(30), piece), { maxLength: 6 });

  test('samples with pieces cut out and put in', () =>
    fc.assert(
      fc.asyncProperty(fc.constantFrom(...samplesIn()), edits(pieces), async (sample, changes) => {
        const text = changes.reduce((whole, [place, length, piece]) => {
          const at = place % (whole.length + 1);
          return whole.slice(0, at) + piece + whole.slice(at + length);
        }, sample.text);
        const reading = await read(`\ufeff${text}`, sample.settings);
        expectSound(reading);
        // "Damaged" is also what an unforeseen error would be reported as.
        if (!/<ofx/i.test(text)) expect(reading.refused).not.toBe(REFUSALS.damaged);
      }),
      runs(600),
    ));

  test('a spreadsheet with bytes changed', () => {
    const sheet = workbook([
      ['Date', 'Description', 'Amount'],
      [new Date('2026-03-14'), 'Deli', -1.5],
    ]);
    return fc.assert(
      fc.asyncProperty(edits(fc.nat(255)), async (changes) => {
        const bytes = Uint8Array.from(sheet);
        for (const [place, , byte] of changes) bytes[place % bytes.length] = byte;
        expectSound(await read(bytes));
      }),
      runs(100),
    );
  });
});
