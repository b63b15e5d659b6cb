import type { Category } from '@/types/vocabulary';
import { LIMITS } from '../limits';
import { remembered } from '../remembered';
import { shorten } from '../text';
import { brandOf } from './brands';
import type { BankReading } from './identity';
import { SMALL_TRADERS_PROCESSORS } from './lists/plainWords';
import { fieldEnd, withoutTrailers } from './nameEnd';
import { nameStart } from './nameStart';
import { phrasesOf } from './phrases';
import { STAMP, withoutStamps } from './stamps';
import { inTitleCase } from './titleCase';
import { beforePlace } from './towns';
import { categoryOfTrades, tradesIn } from './trades';
import { wordsIn, wordsOf, type Word } from './words';

/** No bank's field for a name is narrower, so a shorter name is whole. */
const NARROWEST_FIELD = 15;
/** From this width on, a last word that could be cut short more likely is. */
const USUAL_FIELD = 18;
/** Some banks count the way of paying into a field of up to this width. */
const WIDEST_SHARED_FIELD = 25;
/** These take payments for restaurants only. */
const DINING_PROCESSOR = /^(?:tst|toast)$/;
const SMALL_TRADERS = phrasesOf(SMALL_TRADERS_PROCESSORS);
const LOOKS_PASTED = /[*#]|\d{4}|\d[A-Z]+\d/;

function widthOf(words: readonly Word[], from: number, to: number): number {
  let width = (words[from] as Word).text.length;
  for (const { gap, text } of words.slice(from + 1, to)) width += gap.length + text.length;
  return width;
}

/** The payer's reference can say what a name does not: "J Smith, rent". */
function categoryAfterName(words: readonly Word[], end: number): Category | undefined {
  const trades = tradesIn(words, end, words.length).filter(({ isFaint }) => !isFaint);
  const category = categoryOfTrades(trades);
  return category === 'bills' || category === 'dining' ? category : undefined;
}

/** `ownWidth` is the whole text's, if that is short enough to be one field. */
function readCleanText(text: string, ownWidth: number): BankReading | undefined {
  const words = wordsOf(text);
  if (words.length === 0) return undefined;
  const { start, processor } = nameStart(words);
  const widthTo = (end: number): number => widthOf(words, processor ?? start, end);
  const field = fieldEnd(words, start);
  const filledWidth = field === words.length && !text.endsWith(STAMP) ? ownWidth : 0;
  const end = withoutTrailers(
    words,
    start,
    beforePlace(words, start, field, filledWidth >= USUAL_FIELD),
  );
  const width = (end === field && filledWidth) || widthTo(end);
  const isCut = width >= NARROWEST_FIELD;

  const processorKey = words[processor ?? -1]?.key ?? '';
  const brand = brandOf(words, start, end, {
    isCut,
    isSmallTrader: SMALL_TRADERS.has(processorKey),
  });
  if (brand) return { name: brand.name, category: brand.category, isBrand: true, width: 0 };
  const name = inTitleCase(wordsIn(words, start, end));
  if (/^\w$/.test(name)) return undefined;
  return {
    name: shorten(name, LIMITS.name),
    category:
      categoryOfTrades(tradesIn(words, start, end, width >= USUAL_FIELD)) ??
      (DINING_PROCESSOR.test(processorKey) ? 'dining' : categoryAfterName(words, end)) ??
      'other',
    isBrand: false,
    width: isCut ? Math.max(widthTo(end), NARROWEST_FIELD) : 0,
  };
}

function unread(bankText: string): BankReading {
  const name = shorten(bankText.trim(), LIMITS.name);
  return { name, category: 'other', isBrand: false, width: 0 };
}

/** Gives the way to read the merchant in a bank's text. Its name is empty only if the text is. */
export function bankTextReader(): (bankText: string) => BankReading {
  const atWidth = remembered((width: number) =>
    remembered((text: string) => readCleanText(text, width)),
  );
  return (bankText) => {
    const read = atWidth(bankText.length <= WIDEST_SHARED_FIELD ? bankText.length : 0);
    return read(withoutStamps(bankText)) ?? unread(bankText);
  };
}

/** Every word that a person types is meant, unless it names a brand or was pasted from a bank. */
export function readTypedName(typed: string): BankReading {
  const reading = bankTextReader()(typed);
  return reading.isBrand || LOOKS_PASTED.test(typed) ? reading : { ...reading, name: typed };
}
