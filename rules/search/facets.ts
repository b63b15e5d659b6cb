import type { ClockTime, Day, Money } from '@/types/values';
import type { Category, Mood, Rating, Trigger } from '@/types/vocabulary';
import { decimalsOf } from '../currencies';
import type { PurchaseData } from '../records';
import { remembered } from '../remembered';
import { searchForm } from '../searchText';

type Label = Category | Mood | Trigger | Rating | 'demo' | 'refunded';

/** The words in which a list shows each part of a purchase. */
export interface Wording {
  day(day: Day): string;
  time(time: ClockTime): string;
  price(money: Money): string;
  months: readonly string[];
  labels: Record<Label, string>;
}

/** One part of a purchase that can be searched. */
export interface Facet {
  valueOf(purchase: PurchaseData): string | false | null | undefined;
  textOf(value: string): string;
  /** What the text must hold to match a term. Nothing for a term that this part never matches. */
  sought(term: string): string | false;
}

const anywhere = (term: string): string => term;
const atWordStart = (term: string): string => ` ${term}`;

/** Also without its punctuation, and with "ü" as "ue": "hm" finds H&M and "mueller" finds Müller. */
function spellingsOf(name: string): string {
  const plain = searchForm(name);
  const spelledOut = /[äöü]/i.test(name) ? searchForm(name.replace(/[äöü]/gi, '$&e')) : '';
  return `${plain} ${plain.replace(/[ !-/:-@]/g, '')} ${spelledOut}`;
}

/**
 * A currency's amounts as printed, and as typed with either decimal mark. Printing is slow on a
 * phone, so one price of each length is printed, and the others put their digits in its place.
 */
function amountTexts(currency: string, wording: Wording): (minorUnits: string) => string {
  const decimals = decimalsOf(currency);
  const gapsOf = remembered((length: number) => {
    const amountMinor = Number('1'.repeat(length));
    return searchForm(wording.price({ amountMinor, currency })).split('1');
  });
  return (minorUnits) => {
    const digits = minorUnits.padStart(decimals + 1, '0');
    const gaps = gapsOf(digits.length);
    const printed = gaps.reduce((text, gap, index) => text + digits[index - 1] + gap);
    const whole = gaps[0] + digits.slice(0, digits.length - decimals);
    const fraction = digits.slice(digits.length - decimals);
    return [printed, `${whole}.${fraction}`, `${whole},${fraction}`].join(' ');
  };
}

export function facetsOf(wording: Wording): Facet[] {
  const textsIn = remembered((currency: string) => amountTexts(currency, wording));
  const label = (valueOf: (purchase: PurchaseData) => Label | false | null | undefined): Facet => ({
    valueOf,
    textOf: (name: Label) => ` ${wording.labels[name].toLowerCase()}`,
    sought: atWordStart,
  });
  const facets: Facet[] = [
    { valueOf: ({ merchant }) => merchant, textOf: spellingsOf, sought: anywhere },
    { valueOf: ({ note }) => note, textOf: searchForm, sought: anywhere },
    label(({ category }) => category),
    label(({ rating }) => rating),
    label(({ mood }) => mood),
    label(({ trigger }) => trigger),
    label(({ demo }) => demo && 'demo'),
    label(({ refundedOn }) => Boolean(refundedOn) && 'refunded'),
    {
      valueOf: ({ date }) => date,
      textOf: (day) => ` ${wording.day(day).toLowerCase()} ${day}`,
      // With no month beside it, "20" is an amount: neither the 20th nor the start of 2026.
      sought: (term) => !/^\d{1,3}$/.test(term) && atWordStart(term),
    },
    {
      valueOf: ({ currency }) => currency,
      textOf: (code) => ` ${code.toLowerCase()} ${textsIn(code)('0').replace(/0(?:.0+)?/g, ' ')} `,
      sought: (term) => ` ${term} `,
    },
    {
      valueOf: ({ currency, amountMinor }) => currency + amountMinor,
      textOf: (price) => textsIn(price.slice(0, 3))(price.slice(3)),
      sought: (term) => /\d/.test(term) && term,
    },
    {
      valueOf: ({ time }) => time,
      textOf: (time) => ` ${wording.time(time)} ${time}`,
      sought: (term) => /^\d\d?:|^[ap]m$/.test(term) && atWordStart(term),
    },
  ];
  return facets.map((facet) => ({ ...facet, textOf: remembered(facet.textOf) }));
}
