import { NAME_ENDERS, TRAILERS, WEB_ENDINGS } from './lists/plainWords';
import { phraseAt, phrasesOf } from './phrases';
import { isReference, STAMP } from './stamps';
import { isCommon, isEnough } from './trades';
import type { Word } from './words';

const ENDERS = phrasesOf(NAME_ENDERS);
const TRAILING = phrasesOf(TRAILERS);
const WEB = phrasesOf(WEB_ENDINGS);
const NEXT_FIELD = new RegExp(`${STAMP}| {3}|//|[\\\\>|#\\n]`);
const NEXT_CLAUSE = /[,;:(@~/]| [-–—]|[-–—] /;
const BRANCH_IN_ASIA = /.[店점]$/;
/** A number this short can be what tells two names apart: "Studio 27", "Bar 1920". */
const NAMES_OWN_NUMBER = /^[1-9]\d{0,3}$/;
const UNSAYABLE = /\d|[b-df-hj-np-tv-xz]{5}/;

/** After two words, a wide gap, a change of case, the name again or a web address is something else. */
function startsAnotherField(words: readonly Word[], start: number, at: number): boolean {
  const word = words[at] as Word;
  const isUpper = ({ text }: Word): boolean => text === text.toUpperCase();
  return (
    word.gap === '  ' ||
    (word.key === words[start]?.key && words[at - 1]?.key !== '&') ||
    (words[at + 1]?.gap === '.' && words[at + 1]?.key === 'com' && !isCommon(word)) ||
    (!isUpper(word) &&
      words.slice(start, at).every((each) => each.key.length > 2 && isUpper(each)) &&
      !isCommon(word))
  );
}

function endsName(words: readonly Word[], start: number, at: number): boolean {
  const word = words[at] as Word;
  const { gap, key } = word;
  if (gap !== ' ') {
    // After a star comes either a product or a reference.
    if (gap.includes('*') && UNSAYABLE.test(key)) return true;
    if (gap.includes('*') ? gap.includes(STAMP) : NEXT_FIELD.test(gap)) return true;
    if (gap === '.' && WEB.has(key)) return true;
  }
  if (isReference(word) && !NAMES_OWN_NUMBER.test(key)) return true;
  const mayEnd =
    isReference(word) ||
    // "Smith, Jones & Co" is one name.
    (NEXT_CLAUSE.test(gap) && (gap !== ', ' || at - start > 1)) ||
    // A label, as in "Kurs: 1.00".
    words[at + 1]?.gap.startsWith(':') ||
    (at - start > 1 && startsAnotherField(words, start, at)) ||
    phraseAt(ENDERS, words, at) ||
    BRANCH_IN_ASIA.test(key);
  return Boolean(mayEnd) && isEnough(words, start, at);
}

/** Where the references, legal forms and other fields after a name begin. */
export function fieldEnd(words: readonly Word[], start: number): number {
  let end = start + 1;
  while (end < words.length && !endsName(words, start, end)) end += 1;
  return end;
}

export function withoutTrailers(words: readonly Word[], start: number, fullEnd: number): number {
  let end = fullEnd;
  while (TRAILING.has(words[end - 1]?.key ?? '') && isEnough(words, start, end - 1)) end -= 1;
  return end;
}
