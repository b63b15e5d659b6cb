import { startsWithBrand } from './brands';
import {
  BARE_PROCESSORS,
  PAYMENT_CLOSERS,
  PAYMENT_FOLLOWERS,
  PAYMENT_LINKS,
  PAYMENT_OPENERS,
  PROCESSORS,
} from './lists/plainWords';
import { phraseAt, phrasesBy, phrasesOf } from './phrases';
import { isReference, STAMP } from './stamps';
import { isCommon } from './trades';
import type { Word } from './words';

const PAYMENT = phrasesBy({ opener: PAYMENT_OPENERS, follower: PAYMENT_FOLLOWERS });
const LINKS = phrasesOf(PAYMENT_LINKS);
const CLOSERS = phrasesOf(PAYMENT_CLOSERS);
const STARRED = phrasesOf(PROCESSORS);
const BARE = phrasesOf(BARE_PROCESSORS);
const LONGEST_PROCESSOR_CODE = 3;

/** How many words at `at` name a firm that took the payment for the merchant. */
function processorLength(words: readonly Word[], at: number): number {
  const word = words[at] as Word;
  const isStarred = (length: number): boolean => words[at + length]?.gap.includes('*') ?? false;
  const known = phraseAt(STARRED, words, at)?.keys.length ?? 0;
  if (known > 0 && isStarred(known)) return known;
  if (words[at + 1]?.key === 'pay' && isStarred(2)) return 2;
  const isCode = word.key.length <= LONGEST_PROCESSOR_CODE && !isCommon(word);
  return BARE.has(word.key) || (isStarred(1) && (isCode || word.key.endsWith('pay'))) ? 1 : 0;
}

/** How many words at `at` say how it was paid. `isOpen` once the text has begun to say that. */
function paymentLength(words: readonly Word[], at: number, isOpen: boolean): number {
  const word = words[at];
  if (!word) return 0;
  const phrase = phraseAt(PAYMENT, words, at);
  if (phrase && (isOpen || phrase.meaning === 'opener')) return phrase.keys.length;
  const isNumber = /^\d+$/.test(word.key);
  // Unprompted, a short number is more likely the name's own: "365 Cafe".
  if (isNumber) return isOpen || word.key.length > 3 || word.key.startsWith('0') ? 1 : 0;
  if (isReference(word)) return 1;
  if (isOpen && word.key.length === 1 && words[at + 1]?.gap.includes(',')) return 1;
  if (!isOpen || !LINKS.has(word.key)) return 0;
  return words[at + 1]?.gap.includes(STAMP) || paymentLength(words, at + 1, true) > 0 ? 1 : 0;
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
    const length = Math.max(ofProcessor, ofPayment, Number(isCloser));
    if (length === 0 || startsWithBrand(words, at)) return { start: at, processor };
    if (ofProcessor > 0) processor ??= at;
    isClosed = isCloser || ofProcessor === length;
    at += length;
  }
  return { start: processor ?? 0 };
}
