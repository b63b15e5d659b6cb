import fs from 'node:fs';
import path from 'node:path';
import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { strToU8, zipSync } from 'fflate';
import { toUnits } from '@/rules/money';
import { openStatement } from '@/rules/statements/open';
import { readStatement } from '@/rules/statements/read';

export const SETTINGS = { locale: 'en-GB', currency: 'GBP', today: '2026-12-31' };

export async function read(file, settings = {}, answers = {}) {
  const opened = await openStatement(typeof file === 'string' ? Buffer.from(file) : file);
  return 'refused' in opened
    ? opened
    : readStatement(opened, { ...SETTINGS, ...settings }, answers);
}

export function encoded(text, encoding) {
  if (!encoding) return Buffer.from(text);
  return (/^windows/.test(encoding) ? createSinglebyteEncoder : createMultibyteEncoder)(encoding)(
    text,
  );
}

/**
 * Each sample is `=== name | locale currency [encoding]`, the file, `---`, and what it must give:
 * a line of `date amount[currency] kind text` for each row, then `unread line` and `asks topic`.
 */
export function samplesIn(folder = path.join(__dirname, 'samples')) {
  return fs
    .readdirSync(folder)
    .flatMap((name) => fs.readFileSync(path.join(folder, name), 'utf8').split(/^=== /m).slice(1))
    .map((sample) => {
      const [, name, options, text, expected] = /^(.*) \| (.*)\n([^]*\n)---\n([^]*)$/.exec(sample);
      const [locale, currency, encoding] = options.split(' ');
      const bytes = encoded(text, encoding);
      return {
        name,
        settings: { locale, currency },
        text,
        bytes,
        expected: expected.trim().split('\n'),
      };
    });
}

/** A reading in a sample's own terms. Its text is cut down to the expected part if it holds that. */
export function described(reading, { settings, expected }) {
  if (reading.refused) return [reading.refused];
  return [
    ...reading.rows.map(({ date, amountMinor, currency, kind, bankText }, index) => {
      const part = expected[index]?.split(' ').slice(3).join(' ');
      const amount = `${toUnits(amountMinor, currency)}${currency === settings.currency ? '' : currency}`;
      return `${date} ${amount} ${kind} ${part && bankText.includes(part) ? part : bankText}`;
    }),
    ...reading.unread.map(({ line }) => `unread ${line}`),
    ...reading.questions.map(({ about }) => `asks ${about}`),
  ];
}

const SHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const LINK_NAMESPACE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function cellXml(value, address) {
  if (value instanceof Date) {
    return `<c r="${address}" s="1"><v>${value.getTime() / 86_400_000 + 25_569}</v></c>`;
  }
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  const text = value.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<c r="${address}" t="inlineStr"><is><t>${text}</t></is></c>`;
}

function rowXml(cells, index) {
  const address = (column) => `${String.fromCharCode(65 + column)}${index + 1}`;
  return `<row r="${index + 1}">${cells.map((cell, at) => cellXml(cell, address(at))).join('')}</row>`;
}

/** An xlsx file. Each sheet is rows of text, numbers and dates, or the XML of its rows. */
export function workbook(...sheets) {
  const each = (write) => sheets.map((_, index) => write(index + 1)).join('');
  const parts = {
    'xl/workbook.xml': `<workbook xmlns="${SHEET_NAMESPACE}" xmlns:r="${LINK_NAMESPACE}"><sheets>${each(
      (id) => `<sheet name="Sheet${id}" sheetId="${id}" r:id="rId${id}"/>`,
    )}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">${each(
      (id) =>
        `<Relationship Id="rId${id}" Type="${LINK_NAMESPACE}/worksheet" Target="worksheets/sheet${id}.xml"/>`,
    )}</Relationships>`,
    'xl/styles.xml': `<styleSheet xmlns="${SHEET_NAMESPACE}"><cellXfs count="2"><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>`,
  };
  sheets.forEach((rows, index) => {
    const xml = typeof rows === 'string' ? rows : rows.map(rowXml).join('');
    parts[`xl/worksheets/sheet${index + 1}.xml`] =
      `<worksheet xmlns="${SHEET_NAMESPACE}"><sheetData>${xml}</sheetData></worksheet>`;
  });
  const entries = Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]);
  return zipSync(Object.fromEntries(entries), { level: 1 });
}
