import type { ClockTime, Day } from '@/types/values';
import { DAY_MS } from '../../days';
import { withAsciiDigits } from '../../text';
import type { DateOrder } from '../types';
import { wordList, wordsOf } from '../words/list';

/** A date as written, before the order of its numbers is known. */
export interface WrittenDate {
  numbers: [number, number, number];
  /** The orders that its spelling allows. */
  orders: readonly DateOrder[];
  time: ClockTime | null;
  isUtc: boolean;
}

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;

const MONTHS = [
  'jan*, jän*, ian*, ene(ro)?, gen(naio)?, sty*, tammi*, oca(k)?, led(na|en), янв*, січ*, ιαν*',
  'feb*, fév*, lut*, helmi*, şub(at)?, únor*, фев*, лют*, φεβ*',
  'mar(ch|s|z|zo|ço|ts|ca|zec|t|et|tie|cius)?, märz?, mrz, mrt, maart, maalis*, břez*, мар*, бер*, μαρ*',
  'apr*, avr*, abr*, kwi*, huhti*, nis(an)?, dub(na|en), апр*, кві*, απρ*',
  'may(o|ıs)?, maio?, maj(a|us)?, mei, mag(gio)?, touko*, květ*, ма(й|я), тра*, μαι*',
  'jun*, juin, giu*, cze*, kesä*, haz*, iun*, červ(na|en), июн*, чер*, ιουν*',
  'jul*, juil*, lug*, lip*, heinä*, tem*, iul*, červen(ce|ec), июл*, лип*, ιουλ*',
  'aug*, aoû*, ago*, agu*, sie*, elo*, srp*, авг*, сер*, αυγ*',
  'sep*, set(t|tembre|embro)?, szep*, wrz*, syys*, eyl*, září, сен*, вер*, σεπ*',
  'oct*, okt*, ott*, out(ubro)?, paź*, loka*, eki(m)?, říj*, окт*, жов*, οκτ*',
  'nov*, noi*, lis*, marras*, kas(ım)?, ноя*, лис*, νοε*',
  'déc*, dez*, dic*, des(ember)?, gru*, joulu*, ara(lık)?, prosin*, дек*, гру*, δεκ*',
].map(wordList);

const LONGEST_DATE = 70;
const TIME =
  /(?:^|[\sT,:@/-])\s*(\d{1,2})[:h](\d\d)(?:[:.]\d\d(?:[.,:]\d+)?)?\s*(?:([ap])\.? ?m\b\.?)?\s*((?:[A-Z]{1,4})? ?(?:[+-]\d\d?:?(?:\d\d)?)?)$/i;
const UTC = /^(?:Z|UTC|GMT|(?:UTC|GMT)? ?[+-]00:?(?:00)?)$/;
const NUMERIC =
  /^(?:[^\d\s]{2,10} )?(\d{1,4})([./\- 年년]) ?(\d{1,2})[./\- 月월] ?'?(\d{1,4})[.日일]?(?: ?\(.{1,3}\)| ?[гr]\.?| +[A-Za-z]{3})?$/;
const WITH_MONTH_NAME = /^(\D*)(\d{1,4})(\D+)(\d{1,4})\D{0,5}$/;
const BUDDHIST_ERA = 543;
const TAIWANESE_ERA = 1911;
/** A spreadsheet counts days from the end of 1899. */
const SERIAL_OF_1970 = 25_569;

const twoDigits = (number: number): string => (number < 10 ? `0${number}` : `${number}`);

function clockTime([, hours, minutes = '', half]: RegExpExecArray): ClockTime | null {
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  return hour < 24 && Number(minutes) < 60 ? `${twoDigits(hour)}:${minutes}` : null;
}

export function readTime(cell: string): ClockTime | null {
  if (cell.length > LONGEST_DATE) return null;
  const match = TIME.exec(cell.replace(/^(\d\d?)\.?(\d\d)(?:\.?\d\d)?$/, '$1:$2'));
  return match && clockTime(match);
}

type Spelling = Pick<WrittenDate, 'numbers' | 'orders'>;

function numericDate(text: string): Spelling | undefined {
  const [, first = '', mark, second, last = ''] = NUMERIC.exec(text) ?? [];
  if (!mark) return undefined;
  const numbers: Spelling['numbers'] = [Number(first), Number(second), Number(last)];
  if (first.length > 2) return { numbers, orders: ['yearFirst'] };
  if (last.length === 4) return { numbers, orders: ['dayFirst', 'monthFirst'] };
  return last.length === 2 ? { numbers, orders: DATE_ORDERS } : undefined;
}

function namedDate(text: string): Spelling | undefined {
  const [, before = '', first = '', between = '', last = ''] = WITH_MONTH_NAME.exec(text) ?? [];
  if (first.length < 4 && last.length !== 2 && last.length !== 4) return undefined;
  // What stands before the day may be a weekday: "mar. 3 févr. 2026".
  const month = [between, before]
    .map(wordsOf)
    .map((words) => MONTHS.findIndex((names) => names.test(words)) + 1)
    .find(Boolean);
  if (!month) return undefined;
  const order = first.length === 4 ? 'yearFirst' : 'dayFirst';
  return { numbers: [Number(first), month, Number(last)], orders: [order] };
}

/** `20260301`, `01032026`, and OFX's `20260301214000.000[-5:EST]`. */
function withSeparators(text: string): string {
  return text
    .replace(/\[[+-]?0+(?:\.0+)?(?::\w*)?\]$/, 'Z')
    .replace(/\[.*\]$/, '')
    .replace(
      /^((?:19|20)\d\d[01]\d[0-3]\d)[T ]?([0-2]\d)([0-5]\d)(?:\d\d(?:[.:]\d+)?)?(Z?)$/,
      '$1 $2:$3$4',
    )
    .replace(/^(\d{8})Z$/, '$1')
    .replace(/^((?:19|20)\d\d)(0\d|1[0-2])(\d\d)(?!\d)/, '$1-$2-$3')
    .replace(/^(\d\d)(\d\d)(20\d\d)(?!\d)/, '$1-$2-$3');
}

/** `12:31 25/03/2026`, `25-03-2026 12.31`, and the ways in which Java and JavaScript print one. */
function withTimeLast(text: string): string {
  return text
    .replace(/^(\d\d?:\d\d(?::\d\d)?(?: ?[ap]m)?)[ ,-]+(.{6,})$/i, '$2 $1')
    .replace(/ (\d\d:\d\d:\d\d(?: [A-Z]+)?) (\d{4})$/, ' $2 $1')
    .replace(/(\d{4}) \([A-Z][^)]{2,}\)$/, '$1')
    .replace(/(\d{2})[ -](\d\d)\.(\d\d)(?:\.\d+){0,2}$/, '$1 $2:$3');
}

function fullYear(year: number): number {
  if (year < 100) return year + (year < 70 ? 2000 : 1900);
  if (year < 200) return year + TAIWANESE_ERA;
  return year > 2500 ? year - BUDDHIST_ERA : year;
}

/** The day under the file's order, which only counts where the spelling allows several. */
export function dayOf({ numbers, orders }: Spelling, fileOrder: DateOrder): Day | undefined {
  const order = orders.includes(fileOrder) ? fileOrder : orders[0];
  const year = fullYear(numbers[order === 'yearFirst' ? 0 : 2]);
  const month = numbers[order === 'monthFirst' ? 0 : 1];
  const day = numbers[order === 'dayFirst' ? 0 : order === 'monthFirst' ? 1 : 2];
  if (year < 1970 || year > 2099 || month < 1 || month > 12 || day < 1) return undefined;
  if (day > 28 && Date.UTC(year, month - 1, day) >= Date.UTC(year, month, 1)) return undefined;
  return `${year}-${twoDigits(month)}-${twoDigits(day)}`;
}

export function readDate(cell: string): WrittenDate | undefined {
  if (cell.length < 6 || cell.length > LONGEST_DATE) return undefined;
  const ascii = /[^ -~]/.test(cell) ? withAsciiDigits(cell) : cell;
  const separated = /^\d{8}/.test(ascii) ? withSeparators(ascii) : ascii;
  const text = separated.length > 10 ? withTimeLast(separated) : separated;
  const time = TIME.exec(text);
  const datePart = time
    ? text.slice(0, time.index).replace(/[\s,-]+(?:at|à|um|kl\.?)?$/, '')
    : text;
  const spelling = numericDate(datePart) ?? namedDate(datePart);
  if (!spelling?.orders.some((order) => dayOf(spelling, order))) return undefined;
  const { numbers, orders } = spelling;
  return { numbers, orders, time: time && clockTime(time), isUtc: UTC.test(time?.[4] ?? '') };
}

/** Spells out the bare numbers that are dates only because their heading says so. */
export function spellBareDate(cell: string): string {
  const iso = (milliseconds: number): string => new Date(milliseconds).toISOString().slice(0, 16);
  if (/^[34]\d{4}(?:[.,]\d+)?$/.test(cell)) {
    return iso((Number(cell.replace(',', '.')) - SERIAL_OF_1970) * DAY_MS + 5000);
  }
  if (/^1\d{9}(?:\d{3})?$/.test(cell)) return `${iso(Number(cell.padEnd(13, '0')))}Z`;
  return cell.replace(/^(\d\d)(\d\d)(\d\d)$/, '$1-$2-$3').replace(/^\d{3}20\d\d$/, '0$&');
}

/** "15 Mar" or "03/15", with a year put after it. */
export function withYear(cell: string, year: number): string | undefined {
  if (cell.length > 16 || readDate(cell)) return undefined;
  const separator = /^\d+([./-])\d/.exec(cell)?.[1] ?? ' ';
  const dated = cell.endsWith('日')
    ? `${year}年${cell}`
    : `${cell.replace(/\.$/, '')}${separator}${year}`;
  return readDate(dated) && dated;
}
