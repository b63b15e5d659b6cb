import fs from 'node:fs';
import path from 'node:path';
import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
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

function encoded(text, encoding) {
  if (!encoding) return Buffer.from(text);
  return (/^windows/.test(encoding) ? createSinglebyteEncoder : createMultibyteEncoder)(encoding)(
    text,
  );
}

/**
 * Each sample is `=== name | locale currency [encoding]`, the file, `---`, and what it must give:
 * a line of `date amount[currency] kind text` for each row, then `unread line` and `asks topic`.
 */
export function samplesIn(folder) {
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
