import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { isCurrency } from '@/rules/currencies';
import { localDay } from '@/rules/days';
import { readMerchants } from '@/rules/merchants/read';
import { toUnits } from '@/rules/money';
import { STATEMENT_LIMITS } from '@/rules/statements/limits';
import { REFUSALS } from '@/rules/statements/messages';
import { openStatement } from '@/rules/statements/open';
import { readStatement } from '@/rules/statements/read';

const USAGE = 'Usage: npm run -s statement -- FILE [--locale en-US] [--currency USD]';

async function describeStatement(): Promise<string> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      locale: { type: 'string', default: 'en-US' },
      currency: { type: 'string', default: 'USD' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) return `Prints how the app reads a bank statement.\n${USAGE}`;
  const [path] = positionals;
  const currency = values.currency.toUpperCase();
  if (!path || positionals.length > 1) throw new Error(USAGE);
  if (!isCurrency(currency)) throw new Error(`${values.currency} is not a currency code.`);
  if ((await stat(path)).size > STATEMENT_LIMITS.bytes) throw new Error(REFUSALS.tooLarge);

  const file = await openStatement(await readFile(path));
  const settings = { locale: values.locale, currency, today: localDay(Date.now()) };
  const reading = 'refused' in file ? file : readStatement(file, settings);
  if ('refused' in reading) throw new Error(reading.refused);

  const readMerchant = readMerchants(reading.rows.map(({ bankText }) => bankText));
  const rows = reading.rows.map(({ amountMinor, isPostingDate, bankCategory, ...row }) => {
    const { merchant, category } = readMerchant(row.bankText, bankCategory);
    const amount = toUnits(amountMinor, row.currency);
    return { ...row, amount, merchant, category, ...(isPostingDate && { dateKind: 'posted' }) };
  });
  return JSON.stringify({ ...reading, rows }, null, 2);
}

describeStatement().then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
