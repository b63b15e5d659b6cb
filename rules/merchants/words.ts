import { fold } from '../text';

/** A run of letters and digits in a payee's text, or an ampersand. */
export interface Word {
  text: string;
  /** What the lists know it by. */
  key: string;
  /** The spaces and punctuation before it. */
  gap: string;
}

const WORD = /&|[^\s!-&(-/:-@[-^_{-~–—“”„«»•·・、。「」【】]+/g;
const PLAIN = /^[\da-z]*$/;
const SMALL_KANA = /[ァィゥェォッャュョ]/g;

function keyOf(text: string): string {
  let key = text.toLowerCase();
  if (!PLAIN.test(key)) {
    // Japanese banks write no small kana, and a hyphen for the long vowel.
    key = fold(key)
      .replace(/['`´ー]/g, '')
      .replace(SMALL_KANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + 1));
  }
  // Banks without umlauts write "ae" for "ä", which `fold` has made "a".
  return key === 'and' ? '&' : key.replace(/([aou])e/g, '$1');
}

export function wordsOf(text: string): Word[] {
  const words: Word[] = [];
  let end = 0;
  for (const word of text.match(WORD) ?? []) {
    const start = text.indexOf(word, end);
    words.push({ text: word, key: keyOf(word), gap: text.slice(end, start) });
    end = start + word.length;
  }
  return words;
}

export function joinedKey(words: readonly Word[]): string {
  let key = '';
  for (const word of words) key += word.key;
  return key;
}

/** The key of a list's entry. Banks keep or drop a leading "The" as they please. */
export function listKey(name: string): string {
  return joinedKey(wordsOf(name.replace(/^the /i, '')));
}

/** Chinese, Japanese, Korean and Thai names run on into their branch without a space. */
export function isUnspaced(text: string): boolean {
  return /[\u0e00-\u0e7f\u3040-\u9fff\uac00-\ud7af]/.test(text);
}
