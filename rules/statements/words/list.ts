import { fold } from '../../text';

const UNREADABLE = '\ufffd';
const SPELT_OUT: Partial<Record<string, string>> = {
  ß: 'ss',
  ø: 'o',
  æ: 'a',
  ł: 'l',
  ı: 'i',
  đ: 'd',
  ð: 'd',
};
const ACCENTED = /[\u00c0-\u024f\u1e00-\u1eff]/g;
/** Thai, Chinese, Japanese and Korean, whose words a space does not set apart. */
const UNSPACED = /[\u0e00-\u0e7f\u3040-\ud7af]/;
const LATIN_BESIDE_UNSPACED = /[a-z](?=[\u3040-\ud7af])|[\u3040-\ud7af](?=[a-z])/g;
const NOT_A_LETTER = /[^a-z\u00df-\u1fff\u3040-\ud7af\ufffd]+/g;

/** A text's words, folded, with one space around each. Digits and punctuation are dropped. */
export function wordsOf(text: string): string {
  const folded = /[^ -~]/.test(text)
    ? fold(text).replace(LATIN_BESIDE_UNSPACED, '$& ')
    : text.toLowerCase();
  return ` ${folded} `.replace(NOT_A_LETTER, ' ');
}

/** For a text whose accented letters were garbled when someone saved it in another encoding. */
export function wordsWithoutAccents(text: string): string {
  return wordsOf(text.replace(/[\u0080-\u02ff\u2010-\u2122]/g, UNREADABLE));
}

function patternOf(entry: string): string {
  return entry
    .replace(/[\u0370-\u04ff\u0e00-\u0e7f]+/g, fold)
    .replace(/\((?!\?)/g, '(?:')
    .replaceAll('*', '[^ ]{0,24}')
    .replace(ACCENTED, (letter) => {
      const plain = SPELT_OUT[letter] ? `${letter}|${SPELT_OUT[letter]}` : fold(letter);
      return `(?:${plain}${'äöüøæ'.includes(letter) ? 'e?' : ''}|${UNREADABLE}{1,3})`;
    });
}

/**
 * Finds any of the comma-separated phrases, as whole words, in the result of `wordsOf`.
 * `*` stands for the rest of a word, and `(a|b)`, `?`, `^` and `$` are as in a regular expression.
 */
export function wordList(phrases: string): RegExp {
  const entries = phrases.trim().split(/,\s+/);
  const spaced = entries.filter((entry) => !UNSPACED.test(entry));
  const anyOf = (list: string[]): string =>
    list.map((entry) => patternOf(entry).replace('$', '(?= $)')).join('|') || '(?!)';
  const atStart = spaced.filter((entry) => entry[0] === '^').map((entry) => entry.slice(1));
  const anywhere = spaced.filter((entry) => entry[0] !== '^');
  const unspaced = entries
    .filter((entry) => UNSPACED.test(entry))
    .map((entry) => entry.replace('^', '^ '));
  return new RegExp(`(?:^ (?:${anyOf(atStart)})| (?:${anyOf(anywhere)}))(?= )|${anyOf(unspaced)}`);
}
