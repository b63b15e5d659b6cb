import { startsWithBrand } from './brands';
import {
  BARE_PROCESSORS,
  PAYMENT_CLOSERS,
  PAYMENT_FOLLOWERS,
  PAYMENT_LINKS,
  PAYMENT_OPENERS,
  PROCESSORS,
  SMALL_TRADERS_PROCESSORS,
} from './lists/plainWords';
import { phraseAt, phrasesBy, phrasesOf } from './phrases';
import { isReference, STAMP } from './stamps';
import { isPlace } from './towns';
import { isCommon, tradesIn } from './trades';
import type { Word } from './words';

const PAYMENT = phrasesBy({ opener: PAYMENT_OPENERS, follower: PAYMENT_FOLLOWERS });
const LINKS = phrasesOf(PAYMENT_LINKS);
const CLOSERS = phrasesOf(PAYMENT_CLOSERS);
const STARRED = phrasesOf(PROCESSORS);
const BARE = phrasesOf(`${BARE_PROCESSORS} ${SMALL_TRADERS_PROCESSORS}`);
const PAYMENT_COMPOUND =
  /^$|^[\dx]*xx[\dx]*$|^debit|.(?:karte|zahlung|betaling|kjop)$|デビツト$|決済$/;
/** "Card" in most of Europe's languages, in any grammatical case. */
const CARD = /^(?:kart(?!ing)|kort|карт|καρτ|kaart)/;
const LONGEST_CODE = 3;
const LONGEST_LEAD_IN = 8;

function startsNumber(word: Word | undefined): boolean {
  return word !== undefined && (word.gap.includes(STAMP) || isReference(word));
}

/** How many words at `at` name a firm that took the payment for the merchant. */
function processorLength(words: readonly Word[], at: number): number {
  const word = words[at] as Word;
  const isStarred = (length: number): boolean => words[at + length]?.gap.includes('*') ?? false;
  const known = phraseAt(STARRED, words, at)?.keys.length ?? 0;
  if (known > 0 && isStarred(known)) return known;
  if (words[at + 1]?.key === 'pay' && isStarred(2)) return 2;
  const isCode = word.key.length <= LONGEST_CODE && !isCommon(word);
  return BARE.has(word.key) || (isStarred(1) && (isCode || word.key.endsWith('pay'))) ? 1 : 0;
}

/** How many words at `at` say how it was paid. `isOpen` once the text has begun to say that. */
function paymentLength(words: readonly Word[], at: number, isOpen: boolean): number {
  const word = words[at];
  if (!word) return 0;
  const phrase = phraseAt(PAYMENT, words, at);
  const isBeforeNumber = phrase && startsNumber(words[at + phrase.keys.length]);
  if (phrase && (isOpen || isBeforeNumber || phrase.meaning === 'opener'))
    return phrase.keys.length;
  const next = words[at + 1];
  if (PAYMENT_COMPOUND.test(word.key) || (isOpen && CARD.test(word.key))) return 1;
  const isLabel = next?.gap.startsWith(':') && (isOpen || !startsNumber(next));
  if (isLabel) return 1;
  const isNumber = /^\d+$/.test(word.key);
  // Unprompted, a short number is more likely the name's own: "365 Cafe".
  if (isNumber) return isOpen || word.key.length > 3 || word.key.startsWith('0') ? 1 : 0;
  if (isReference(word)) return 1;
  if (isOpen && word.key.length === 1 && next?.gap.includes(',')) return 1;
  if (!isOpen || !LINKS.has(word.key)) return 0;
  const goesOn = startsNumber(next) || CLOSERS.has(next?.key ?? '');
  return goesOn || paymentLength(words, at + 1, true) > 0 ? 1 : 0;
}

/**
 * No list has every bank's wording. Words before a number are the bank's if most are known to be, or
 * if they are a code that a name of several words follows. Taken for a name, they would make one
 * merchant of all.
 */
function unlistedLength(words: readonly Word[], at: number, isOpen: boolean): number {
  let end = at + 1;
  while (end < words.length && end - at <= LONGEST_LEAD_IN && !startsNumber(words[end])) end += 1;
  if (!startsNumber(words[end]) || tradesIn(words, at, end).length > 0) return 0;
  const isBanks = ({ key }: Word): boolean =>
    PAYMENT.has(key) ||
    LINKS.has(key) ||
    CLOSERS.has(key) ||
    CARD.test(key) ||
    PAYMENT_COMPOUND.test(key);
  const namesAfter = words
    .slice(end)
    .filter(
      (word) => !/\d/.test(word.key) && word.key.length > 2 && !isBanks(word) && !isPlace(word),
    );
  const unknown = words.slice(at, end).filter((word) => !isBanks(word));
  const areCodes = unknown.every(({ key }) => key.length <= LONGEST_CODE);
  const isMostlyKnown = unknown.length * 2 < end - at + Number(isOpen && areCodes);
  if (isMostlyKnown) return namesAfter.length > 0 ? end - at : 0;
  const isCode = end - at === 1 && areCodes;
  const isAmongFields = isOpen || words[end]?.gap.includes('/');
  return isCode && isAmongFields && namesAfter.length > 1 ? 1 : 0;
}

export interface NameStart {
  start: number;
  /** The first word of the processor's name, if one stands before the merchant's. */
  processor?: number;
}

/** Passes over "CARD PAYMENT TO", "SQ *" and the like. A text with nothing else is its own name. */
export function nameStart(words: readonly Word[]): NameStart {
  let processor: number | undefined;
  let isClosed = false;
  for (let at = 0; at < words.length;) {
    const word = words[at] as Word;
    const isOpen: boolean = !isClosed && (at > 0 || word.gap.includes(STAMP));
    const ofProcessor = processorLength(words, at);
    const ofPayment = paymentLength(words, at, isOpen);
    const isCloser: boolean = isOpen && ofPayment === 0 && CLOSERS.has(word.key);
    const listed = Math.max(ofProcessor, ofPayment, Number(isCloser));
    const length: number = listed || (isClosed ? 0 : unlistedLength(words, at, isOpen));
    if (length === 0 || startsWithBrand(words, at)) return { start: at, processor };
    if (ofProcessor > 0) processor ??= at;
    isClosed = isCloser || ofProcessor === length;
    at += length;
  }
  return { start: processor ?? 0 };
}
