import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { strToU8, zipSync } from 'fflate';
import { REFUSALS } from '@/rules/statements/messages';
import { read, workbook } from './support';

// A phone has no workers, and the unzip library reaches for one when a part is large.
jest.mock('worker_threads', () => ({}));

const HEADER = ['Date', 'Description', 'Amount'];
const bytes = (text) => Buffer.from(text, 'latin1');
const lines = (count) => `${HEADER}\n${'2026-03-14,Deli,-1.50\n'.repeat(count)}`;

describe('a spreadsheet', () => {
  test('gives its dates, times and numbers as they show, from each sheet that lists any', async () => {
    const file = workbook(
      [['Holder', 'A Holder']],
      [
        ['Statement'],
        [],
        HEADER,
        [new Date('2026-03-14T21:40:00Z'), 'Fish & Chips', -12.5],
        [new Date('2026-03-15T00:00:00Z'), 'Café Olé', -(0.1 + 0.2)],
        ['Total', '', -12.8],
      ],
      [
        ['Date', 'Description', 'Amount (JOD)'],
        [46_097, 'Olive Bakery', -1.255],
        ['17 Mar 2026', 'Cedar Books', -2],
      ],
    );
    expect(await read(file)).toMatchObject({
      rows: [
        { line: 4, date: '2026-03-14', time: '21:40', amountMinor: 1250, bankText: 'Fish & Chips' },
        { date: '2026-03-15', time: null, amountMinor: 30, bankText: 'Café Olé' },
        { date: '2026-03-16', amountMinor: 1255, currency: 'JOD' },
        { date: '2026-03-17', amountMinor: 2000, currency: 'JOD' },
      ],
      questions: [],
      unread: [],
    });
  });

  test('that holds a whole CSV line in each cell is split', async () => {
    const file = workbook([['Datum;Text;Betrag'], ['14.03.2026;Kiosk;-1,50']]);
    expect((await read(file)).rows).toMatchObject([{ amountMinor: 150, bankText: 'Kiosk' }]);
  });

  test('of over 512 kB unpacked is read without a worker', async () => {
    const rows = Array(4000).fill(['2026-03-14', 'Corner Shop', -12.5]);
    expect((await read(workbook([HEADER, ...rows]))).rows.length).toBe(4000);
  });
});

describe('a file that is no statement', () => {
  const sheet = workbook([HEADER, ['2026-03-14', 'Deli', -1]]);

  test.each([
    ['a PDF', bytes('%PDF-1.7\n%\xe2\xe3\n2026-03-14,Deli,-1.50'), REFUSALS.pdf],
    ['an old Excel file', bytes('\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1'), REFUSALS.oldExcel],
    ['a screenshot', bytes('\x89PNG\r\n\x1a\n'), REFUSALS.picture],
    ['a zip of statements', zipSync({ 'march.csv': strToU8(lines(1)) }), REFUSALS.archive],
    ['a web page', '<!DOCTYPE html><html><body>Sign in</body></html>', REFUSALS.webPage],
    ['QIF', '!Type:Bank\nD03/14/2026\nT-1.50\n^', REFUSALS.otherFormat('QIF')],
    ['MT940', ':20:START\n:25:1234\n:61:260314D1,50', REFUSALS.otherFormat('MT940')],
    ['an empty file', '', REFUSALS.empty],
    ['a header alone', lines(0), REFUSALS.noRows],
    ['a list of contacts', 'Name,Phone\nA Holder,0123\n', REFUSALS.noRows],
    ['dates with no year', `${HEADER}\n14 Mar,Deli,-1.50\n`, REFUSALS.noYear],
    ['half a spreadsheet', sheet.subarray(0, sheet.length / 2), REFUSALS.damaged],
    ['half an OFX file', '<OFX><STMTTRN><DTPOSTED>20260314<TRNAMT>-1', REFUSALS.damaged],
  ])('%s is named as such', async (_, file, refused) => {
    expect(await read(file)).toEqual({ refused });
  });

  test('a PDF’s message says what to download', () => {
    expect(REFUSALS.pdf).toMatch(/PDF.*download.*CSV, OFX or Excel/);
  });
});

describe('the limits', () => {
  test('50,000 rows are read, and one more is refused', async () => {
    expect((await read(lines(50_000))).rows.length).toBe(50_000);
    expect((await read(lines(50_001))).refused).toBe(REFUSALS.tooManyRows);
    expect((await read(lines(400_000))).refused).toBe(REFUSALS.tooManyRows);
  });

  test.each([
    ['cells of many lines', `${HEADER}\n`, `2026-03-14,"Deli${'\n1'.repeat(29)}",-1.50\n`],
    ['OFX', '<OFX>', `<STMTTRN><DTPOSTED>20260314<TRNAMT>-1${'\n<X>1'.repeat(29)}</STMTTRN>\n`],
  ])('rows are counted, not lines: %s', async (_, head, row) => {
    expect((await read(head + row.repeat(2000))).rows.length).toBe(2000);
  });

  test('a byte over 10 MB is refused', async () => {
    expect(await read(new Uint8Array(10 * 2 ** 20 + 1))).toEqual({ refused: REFUSALS.tooLarge });
  });

  test('over 50 MB unpacked is refused, also when the archive says that it is less', async () => {
    const honest = Buffer.from(zipSync({ 'xl/workbook.xml': new Uint8Array(51 * 2 ** 20) }));
    const lying = Buffer.from(honest);
    lying.writeUInt32LE(100, 22);
    expect(await read(honest)).toEqual({ refused: REFUSALS.tooLargeUnpacked });
    expect(await read(lying)).toEqual({ refused: REFUSALS.tooLargeUnpacked });
  });

  test.each([
    '<row r="1000000"><c r="XFD1000000"><v>1</v></c></row>',
    '<row r="1000000"><c r="XFD2"><v>1</v></c></row>',
    '<row r="999999999"/>',
  ])('a small sheet that spreads over billions of cells is refused: %s', async (xml) => {
    expect(await read(workbook(xml))).toEqual({ refused: REFUSALS.tooManyCells });
  });

  test('a line far too long for a transaction is refused', async () => {
    expect(await read(`${lines(1)}${'a,'.repeat(20_000)}`)).toEqual({ refused: REFUSALS.tooWide });
  });
});

describe('npm run statement', () => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'statement-'));
  afterAll(() => fs.rmSync(folder, { recursive: true }));

  function run(content, ...options) {
    const file = path.join(folder, 'statement');
    fs.writeFileSync(file, content);
    const program = ['--import', 'tsx', 'scripts/statement.ts', file, ...options];
    return spawnSync(process.execPath, program, { encoding: 'utf8' });
  }

  test('prints the rows as the app would show them', () => {
    const file = `${HEADER}\n03/04/2020 21:40,SQ *BLUE DOOR CAFE 0042,-12.50\n`;
    expect(JSON.parse(run(file, '--locale', 'en-GB', '--currency', 'GBP').stdout)).toMatchObject({
      rows: [
        {
          date: '2020-04-03',
          time: '21:40',
          amount: 12.5,
          currency: 'GBP',
          merchant: 'Blue Door Cafe',
          category: 'dining',
          kind: 'purchase',
        },
      ],
      questions: [{ about: 'dateOrder', proposed: 'dayFirst' }],
      unread: [],
    });
  });

  test('exits 1 with the app’s message for a refused file', () => {
    expect(run('%PDF-1.7')).toMatchObject({ status: 1, stdout: '', stderr: `${REFUSALS.pdf}\n` });
  });
});
