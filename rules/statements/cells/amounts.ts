import { currenciesMarked } from '../../currencyMarks';
import { withAsciiDigits } from '../../text';
import type { DecimalMarkName } from '../types';

export type Direction = 'out' | 'in';

/** An amount as written, before the file's decimal mark and its sign for money out are known. */
export interface WrittenAmount {
  /** Its signed value under each decimal mark. They differ only for the likes of "1,200". */
  point: number;
  comma: number;
  /** The decimal mark that its spelling proves. */
  proves?: DecimalMarkName;
  /** From "DR" or "CR" beside it. */
  direction?: Direction;
  hasPlus?: boolean;
  currencyMark?: string;
}

const LONGEST_AMOUNT = 32;
const MOST_WHOLE_DIGITS = 12;
/** Also as programs print a large number: 1.25E7. */
const PLAIN = /^-?(?:\d{1,9}\.\d\d?|\d\.\d+e[+-]?0?\d)$/i;
const PARTS = /^((?:[^\d.,]*[A-Za-z/]\.)?[^\d.,]*)([.,]?\d(?:[\d.,' ]*\d)?)[.,]?(\D*)$/;
const GROUPED = /^[1-9]\d{0,2}(?:[.,' ]\d{2,3})*[.,' ]\d{3}$/;
const DIRECTION_MARK = /(?:^|\s)(?:(dr?|db|s|af|debit)|cr?|h|bij|credit)\.?(?=\s|$)/i;

function figureOf(digits: string, sign: number): WrittenAmount | undefined {
  const at = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  const whole = at < 0 ? digits : digits.slice(0, at);
  const bare = (text: string): string => text.replace(/\D/g, '');
  if (Number(bare(whole)) >= 10 ** MOST_WHOLE_DIGITS) return undefined;

  const [mark, otherMark] =
    digits[at] === '.' ? (['point', 'comma'] as const) : (['comma', 'point'] as const);
  const canBeWhole =
    /^\d+$/.test(digits) || (GROUPED.test(digits) && new Set(digits.match(/\D/g)).size === 1);
  const canHaveDecimals =
    at >= 0 && !whole.includes(digits.charAt(at)) && (/^\d*$/.test(whole) || GROUPED.test(whole));
  const asWhole = sign * Number(bare(digits));
  const withDecimals = sign * Number(`${bare(whole)}.${digits.slice(at + 1)}`);

  if (canBeWhole && canHaveDecimals)
    return { point: asWhole, comma: asWhole, [mark]: withDecimals };
  if (canHaveDecimals) return { point: withDecimals, comma: withDecimals, proves: mark };
  if (!canBeWhole) return undefined;
  return { point: asWhole, comma: asWhole, proves: at < 0 ? undefined : otherMark };
}

export function readAmountCell(cell: string): WrittenAmount | undefined {
  if (PLAIN.test(cell)) return { point: Number(cell), comma: Number(cell), proves: 'point' };
  if (cell.length > LONGEST_AMOUNT || !/[\d\u0660-\uffff]/.test(cell)) return undefined;
  const text = withAsciiDigits(cell)
    .replace(/[−–—‐△▲]/g, '-')
    .replace(/[٬’]/g, "'")
    .replace('٫', '.')
    .replace(/(\d)[.,]-+/, '$1')
    .replace(/^--/, '');
  const [, before, digits, after] = PARTS.exec(text) ?? [];
  if (digits === undefined) return undefined;

  const around = `${before} ${after}`;
  const marks = around.replace(/[-+()*]/g, ' ');
  const directed = DIRECTION_MARK.exec(marks);
  const currencyMark = marks.replace(DIRECTION_MARK, ' ').trim().replace(/\s+/, ' ');
  if (currencyMark.length > 6) return undefined;
  const figure = figureOf(digits, /-|\( *\S* +\S* *\)/.test(around) ? -1 : 1);
  if (!figure) return undefined;
  if (directed) figure.direction = directed[1] ? 'out' : 'in';
  if (currencyMark) figure.currencyMark = currencyMark;
  figure.hasPlus = around.includes('+');
  return figure;
}

/** The currencies that a code, sign or name can mean: only the user's own, if it can mean that. */
export function currenciesOf(mark: string, ownCurrency: string): string[] {
  return currenciesMarked(mark.split(' '), ownCurrency, (code) => code);
}

/** A sign such as £ often arrives garbled. Letters that name no currency make a cell text. */
export function isGarbledSign(mark: string): boolean {
  return /^[?\\\u0080-\u02ff\u2010-\u20cf\ufffd]{1,3}$/.test(mark);
}
