import type { ClockTime, Day, Money } from '@/types/values';
import type { Category, Mood, Rating, Trigger } from '@/types/vocabulary';
import { decimalsOf } from './currencies';
import type { PurchaseData } from './records';
import { searchForm } from './searchText';

// A long history holds the same few merchants, days and times over and over. So each value is put
// into words once, and tried once for each term, and a purchase costs only a few look-ups.

/** The words in which a list shows each part of a purchase. */
export interface Wording {
  day(day: Day): string;
  time(time: ClockTime): string;
  price(money: Money): string;
  months: readonly string[];
  labels: Record<Category | Mood | Trigger | Rating | 'demo' | 'refunded', string>;
}

export type Search = <P extends PurchaseData>(purchases: readonly P[], query: string) => readonly P[];
type Test = (purchase: PurchaseData) => boolean;
/** Gives no test for a term that this part of a purchase can never hold. */
type Part = (term: string) => Test | undefined;

function remembered<Key, Value>(work: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) known.set(key, (value = work(key)));
    return value;
  };
}

/** Also without its punctuation, and with "ü" as "ue": "hm" finds H&M and "mueller" finds Müller. */
function spellingsOf(name: string): string {
  const plain = searchForm(name);
  const spelledOut = /[äöü]/i.test(name) ? searchForm(name.replace(/[äöü]/gi, '$&e')) : '';
  return `${plain} ${plain.replace(/[ !-/:-@]/g, '')} ${spelledOut}`;
}

function ownWords(): Part {
  const nameText = remembered(spellingsOf);
  const noteText = remembered(searchForm);
  return (term) => {
    const isInName = remembered((name: string) => nameText(name).includes(term));
    return ({ merchant, note }) => isInName(merchant) || (!!note && noteText(note).includes(term));
  };
}

function labels(wording: Wording): Part {
  return (term) => {
    const hits = new Set<unknown>(
      Object.entries(wording.labels)
        .filter(([, name]) => ` ${name.toLowerCase()}`.includes(` ${term}`))
        .map(([label]) => label),
    );
    if (hits.size === 0) return undefined;
    return ({ category, rating, mood, trigger, demo, refundedOn }) =>
      hits.has(category) ||
      hits.has(rating) ||
      hits.has(mood) ||
      hits.has(trigger) ||
      hits.has(demo && 'demo') ||
      hits.has(refundedOn && 'refunded');
  };
}

function days(wording: Wording): Part {
  const textOf = remembered((day: Day) => ` ${wording.day(day).toLowerCase()} ${day}`);
  return (term) => {
    // With no month beside it, "20" is an amount: neither the 20th nor the start of 2026.
    if (/^\d{1,3}$/.test(term)) return undefined;
    const holds = remembered((day: Day) => textOf(day).includes(` ${term}`));
    return ({ date }) => holds(date);
  };
}

function times(wording: Wording): Part {
  return (term) => {
    if (!/^\d\d?:|^[ap]m$/.test(term)) return undefined;
    const holds = remembered((time: ClockTime) => ` ${wording.time(time)}`.includes(` ${term}`));
    return ({ time }) => !!time && holds(time);
  };
}

/**
 * A currency's amounts as printed, and as typed with either decimal mark. Printing is slow on a
 * phone, so one price of each length is printed, and the others put their digits in its place.
 */
function amountTexts(currency: string, wording: Wording): (amountMinor: number) => string {
  const decimals = decimalsOf(currency);
  const gapsOf = remembered((length: number) => {
    const digits = '1'.repeat(length);
    const printed = searchForm(wording.price({ amountMinor: Number(digits), currency }));
    return printed.split('1');
  });
  return remembered((amountMinor) => {
    const digits = String(amountMinor).padStart(decimals + 1, '0');
    const gaps = gapsOf(digits.length);
    const printed = gaps.reduce((text, gap, index) => text + digits[index - 1] + gap);
    const point = digits.length - decimals;
    const typed = (mark: string): string =>
      gaps[0] + digits.slice(0, point) + mark + digits.slice(point);
    return `${printed} ${typed('.')} ${typed(',')}`;
  });
}

function prices(wording: Wording): Part {
  const textsIn = remembered((currency: string) => amountTexts(currency, wording));
  return (term) => {
    const digits = term.replace(/\D/g, '');
    const needed = digits.replace(/^0+/, '');
    const testIn = remembered((currency: string): ((amountMinor: number) => boolean) => {
      const textOf = textsIn(currency);
      if (digits) return (amount) => String(amount).includes(needed) && textOf(amount).includes(term);
      const isNamed = term === currency.toLowerCase() || textOf(0).split(/[\d ]/).includes(term);
      return () => isNamed;
    });
    return ({ currency, amountMinor }) => testIn(currency)(amountMinor);
  };
}

/** The words of a query. Those of one date, time or price stay together. */
function termsOf(query: string, isMonth: (word: string) => boolean): string[] {
  const terms: string[] = [];
  // "12,50€" is printed with a space.
  for (const word of searchForm(query).replace(/(\d)(\p{Sc})(?!\d)/gu, '$1 $2').split(/,? |,$/)) {
    const last = terms.at(-1) ?? '';
    let joined: string | undefined;
    if (/^\d\d?$/.test(last) && isMonth(word)) joined = `${Number(last)} ${word}`;
    else if (isMonth(last) && /^\d\d?$/.test(word)) joined = `${Number(word)} ${last}`;
    else if (/:\d\d$/.test(last) && /^[ap]m?$/.test(word)) joined = `${last} ${word}`;
    else if (/^\d{1,3}( \d{3})*$/.test(last) && /^\d{3}\b/.test(word)) joined = `${last} ${word}`;
    if (joined) terms[terms.length - 1] = joined;
    else if (word !== '' && word !== '·') terms.push(word);
  }
  return [...new Set(terms)];
}

/** Makes a search for the purchases that show every term of a query. */
export function purchaseSearch(wording: Wording): Search {
  const parts = [ownWords(), labels(wording), days(wording), times(wording), prices(wording)];
  const isMonth = (word: string): boolean =>
    word.length >= 3 && wording.months.some((name) => name.toLowerCase().startsWith(word));
  return (purchases, query) =>
    termsOf(query, isMonth).reduce((left, term) => {
      const tests = parts.flatMap((part) => part(term) ?? []);
      return left.filter((purchase) => tests.some((test) => test(purchase)));
    }, purchases);
}
