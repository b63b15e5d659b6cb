import { isCurrency } from '../../currencies';
import { remembered } from '../../remembered';
import { currenciesOf, isGarbledSign } from '../cells/amounts';
import { bestOf } from '../lists';
import { varietyOf } from '../table/columns';
import { AMOUNT_ROLES, headingWords, isAmong } from '../table/roles';
import { cellOf, type Column, type Table, type TableRow } from '../table/types';
import { CURRENCY } from '../words/headings';
import { wordsOf } from '../words/list';
import type { Context } from './context';

/** Codes that are also everyday words, in a title written in capitals. */
const ALSO_WORDS = /^(?:ALL|TOP|TRY|CUP|PEN|BOB|GEL|MAD|SOS|MOP|RON|BAM|AMD|RUB|COP)$/;

/** "Kč" or "zł" after a wrong encoding. */
const isGarbledName = (mark: string): boolean => mark.length <= 4 && /[^ -~]/.test(mark);

function codesIn(text: string, ownCurrency: string): string[] {
  const isAboutCurrency = CURRENCY.test(wordsOf(text));
  return (text.replaceAll('_', ' ').match(/\b[A-Z]{3}\b/g) ?? [])
    .filter(isCurrency)
    .filter(
      (code) =>
        !ALSO_WORDS.test(code) ||
        code === ownCurrency ||
        isAboutCurrency ||
        text.includes(`(${code})`),
    );
}

/** "Amount (EUR)" or "Betrag in €". A sign that several currencies share names none. */
export function currencyInHeading(heading: string, ownCurrency: string): string | undefined {
  const [sign] = /[A-Z]{0,2}[$£¥\u20a0-\u20bf]|\beuros?\b|zł|Kč|円/i.exec(heading) ?? [];
  const signed = sign && sign !== '$' ? currenciesOf(sign, ownCurrency) : [];
  const coded = heading.replace(/[(_ ][a-z]{3}\)?$/, (code) => code.toUpperCase());
  return codesIn(coded, ownCurrency)[0] ?? (signed.length === 1 ? signed[0] : undefined);
}

/** The currency that the lines above the header give, if they agree on one. */
function currencyInTitles(titles: TableRow[], ownCurrency: string): string | undefined {
  const lines = titles.map(({ cells }) => cells.join(' '));
  const labelled = lines.filter((line) => CURRENCY.test(wordsOf(line)));
  return [labelled, lines]
    .map((group) => [...new Set(group.flatMap((line) => codesIn(line, ownCurrency)))])
    .find((codes) => codes.length === 1)?.[0];
}

/** A column of currencies belongs to the figures headed most like it, or else to the nearest. */
export function currencyColumnOf({ columns }: Table, amount: Column): Column | undefined {
  const closeness = (currencies: Column, figures: Column): number => {
    const words = headingWords(figures.heading);
    const shared = headingWords(currencies.heading)
      .split(' ')
      .filter((word) => word && words.includes(` ${word} `) && !CURRENCY.test(` ${word} `));
    return shared.length * 10 - Math.abs(currencies.index - figures.index - 0.1);
  };
  const money = columns.filter((column) => column === amount || isAmong(AMOUNT_ROLES, column.role));
  const isForAnother = (currencies: Column): boolean => {
    const owner = bestOf(money, (figures) => closeness(currencies, figures));
    return (
      owner !== amount &&
      isAmong(['amount', 'originalAmount'], owner?.role) &&
      amount.role === 'amount'
    );
  };
  // Only foreign amounts come in changing currencies, if no other column gives theirs.
  const isForeignOnly = (currencies: Column): boolean =>
    varietyOf(currencies) > 1 &&
    columns.some(({ role }) => role === 'originalAmount') &&
    !columns.some((other) => other !== currencies && other.holds === 'currencies');
  const isOriginal = (currencies: Column): boolean =>
    currencies.role === 'originalCurrency' || isForeignOnly(currencies);
  const fitting = columns
    .filter(
      ({ holds, filled, role }) => holds === 'currencies' && filled > 0.9 && role !== 'unused',
    )
    .filter((currencies) => amount.role === 'originalAmount' || !isOriginal(currencies))
    .filter((currencies) => !isForAnother(currencies));
  return bestOf(fitting, (currencies) => closeness(currencies, amount));
}

export type RowCurrency = { code: string; isAssumed: boolean } | { unknown: string };

/** The nearest word wins: the amount's own cell, its heading, its row, the titles, the user. */
export function currencyReader(
  { table, currency: own }: Context,
  amount: Column,
): (row: TableRow, mark?: string) => RowCurrency {
  const headed = currencyInHeading(amount.heading, own);
  const column = headed ? undefined : currencyColumnOf(table, amount);
  const ofFile = headed ?? currencyInTitles(table.titles, own);
  const usual: RowCurrency = { code: ofFile ?? own, isAssumed: !ofFile };

  const refined = (known: RowCurrency, mark: string): RowCurrency => {
    if (mark === '' || 'unknown' in known) return known;
    if (isCurrency(mark)) return { code: mark, isAssumed: false };
    const [code] = currenciesOf(mark, known.code);
    if (!code) return isGarbledSign(mark) || isGarbledName(mark) ? known : { unknown: mark };
    const isShared = currenciesOf(mark, '').length > 1;
    // A bare "$" does not overrule a currency that the file spells out.
    if (isShared && !known.isAssumed) return known;
    return { code, isAssumed: isShared };
  };
  const inRow = remembered((cell: string) => {
    // Russian banks still write the rouble's former code.
    const known = refined(usual, cell === 'RUR' ? 'RUB' : cell);
    return remembered((mark: string) => refined(known, mark));
  });
  return (row, mark = '') => inRow(cellOf(row, column))(mark);
}
