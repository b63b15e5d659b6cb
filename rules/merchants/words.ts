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
/** Most texts have none of this, and then a word's key is just its lower case. */
const NEEDS_FOLDING = /[^\t -&(-_a-~]|[aou]e/i;
const SMALL_KANA = /[ァィゥェォッャュョ]/g;

function keyOf(text: string): string {
  if (!NEEDS_FOLDING.test(text)) return text.toLowerCase();
  return (
    fold(text)
      // Japanese banks write no small kana, and a hyphen for the long vowel.
      .replace(/['`´ー]/g, '')
      .replace(SMALL_KANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + 1))
      // Banks without umlauts write "ae" for "ä", which `fold` has made "a".
      .replace(/([aou])e/g, '$1')
  );
}

export function wordsOf(text: string): Word[] {
  const words: Word[] = [];
  const needsFolding = NEEDS_FOLDING.test(text);
  let end = 0;
  for (const word of text.match(WORD) ?? []) {
    const start = text.indexOf(word, end);
    const key = needsFolding ? keyOf(word) : word.toLowerCase();
    words.push({ text: word, key: key === 'and' ? '&' : key, gap: text.slice(end, start) });
    end = start + word.length;
  }
  return words;
}

export function wordsIn(words: readonly Word[], from: number, to: number): string {
  let text = words[from]?.text ?? '';
  for (const word of words.slice(from + 1, to)) {
    text += word.gap.replace(/[\s*_"«»]+/g, ' ') + word.text;
  }
  return text;
}

/** The key that these would have as one word. */
export function joinKeys(left: string, right: string): string {
  return left + (right.startsWith('e') && /[aou]$/.test(left) ? right.slice(1) : right);
}

export function joinedKey(words: readonly Word[]): string {
  return words.reduce((key, word) => joinKeys(key, word.key), '');
}

/** The key of a list's entry. Banks keep or drop a leading "The" as they please. */
export function listKey(name: string): string {
  return joinedKey(wordsOf(name.replace(/^the /i, '')));
}

/** Chinese, Japanese, Korean and Thai names run on into their branch without a space. */
export function isUnspaced(text: string): boolean {
  return /[\u0e00-\u0e7f\u3040-\u9fff\uac00-\ud7af]/.test(text);
}
