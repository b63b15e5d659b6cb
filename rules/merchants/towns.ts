import { DOUBTFUL_REGIONS, REGIONS, TOWN_ENDS, TOWN_STARTS, TOWNS } from './lists/places';
import { CONNECTIVES } from './lists/plainWords';
import { phraseAt, phrasesOf, stumpsOf } from './phrases';
import { isCommon, isDistinct, isEnough, mayBeTrade, tradesIn } from './trades';
import type { Word } from './words';

const KNOWN = phrasesOf(TOWNS);
const STUMPS = stumpsOf(KNOWN, 3);
const [STARTS, ENDS, JOINING] = [
  phrasesOf(TOWN_STARTS),
  phrasesOf(TOWN_ENDS),
  phrasesOf(CONNECTIVES),
];
const REGION_CODES = new Set(REGIONS.trim().split(/\s+/));
const DOUBTFUL_CODES = new Set(DOUBTFUL_REGIONS.split(' '));
/** One shorter word before a town is often a first name: "Jack London". */
const SHORTEST_LONE_NAME = 6;

export function isTown(words: readonly Word[], at: number): boolean {
  return phraseAt(KNOWN, words, at) !== undefined;
}

export function isPlace(word: Word): boolean {
  const { key, text } = word;
  return KNOWN.has(key) || REGION_CODES.has(text) || (key.length > 4 && STUMPS.has(key));
}

/** Three letters start too many other words, unless the name before them is plainly whole. */
function isTownsStump(words: readonly Word[], at: number): boolean {
  const word = words[at] as Word;
  if (at < words.length - 1 || !STUMPS.has(word.key)) return false;
  const isLongEnough = word.key.length > 3 || tradesIn(words, at - 1, at).length > 0;
  return isLongEnough && !isCommon(word) && !mayBeTrade(word);
}

function isRegionAt(words: readonly Word[], at: number): boolean {
  return REGION_CODES.has(words[at]?.text ?? '') && !JOINING.has(words[at - 1]?.key ?? '');
}

function canEndAt(words: readonly Word[], start: number, end: number): boolean {
  return end > start && !JOINING.has(words[end - 1]?.key ?? '') && isEnough(words, start, end);
}

/** Before a region comes a town, whether or not it is a known one. */
function beforeUnknownTown(words: readonly Word[], start: number, end: number): number {
  const last = words[end - 1] as Word;
  const hasTwoWords = ENDS.has(last.key) || STARTS.has(words[end - 2]?.key ?? '');
  if (hasTwoWords && canEndAt(words, start, end - 2)) return end - 2;
  const mayBeTown = !isCommon(last) && !/\d/.test(last.key);
  return mayBeTown && canEndAt(words, start, end - 1) ? end - 1 : end;
}

/** Where the town and region at the end of a field begin. */
export function beforePlace(
  words: readonly Word[],
  start: number,
  fieldEnd: number,
  isCut: boolean,
): number {
  let end = fieldEnd;
  while (end - start > 1 && fieldEnd - end < 2 && isRegionAt(words, end - 1)) {
    end -= 1;
  }
  const hasRegion = end < fieldEnd;
  const isOwnName = (at: number): boolean =>
    (at - start > 1 || (words[start] as Word).key.length >= SHORTEST_LONE_NAME) &&
    isDistinct(words, start, at);

  for (let at = start + 1; at < end; at += 1) {
    const startsTown = isTown(words, at) || (isCut && isTownsStump(words, at));
    if (startsTown && (hasRegion || isOwnName(at)) && canEndAt(words, start, at)) {
      // French banks put the department's number before the town.
      const isNumbered = at - start > 2 && /^\d\d$/.test(words[at - 1]?.key ?? '');
      if (tradesIn(words, at, end, isCut).length === 0) return isNumbered ? at - 1 : at;
    }
  }
  if (!hasRegion) return end;
  const code = (words[end] as Word).text;
  const isDoubtful = DOUBTFUL_CODES.has(code) && fieldEnd - end === 1;
  if (isDoubtful && (end - start < 3 || code === 'CO')) return fieldEnd;
  return beforeUnknownTown(words, start, end);
}
