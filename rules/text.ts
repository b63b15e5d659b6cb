import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** The longest emoji take about 15 code units; past this, one "character" is a pile of marks. */
export const MOST_UNITS_PER_CHARACTER = 32;

function firstCharacters(text: string, count: number): string[] {
  const characters: string[] = [];
  for (const character of splitGraphemes(text.slice(0, count * MOST_UNITS_PER_CHARACTER))) {
    if (characters.length === count) break;
    characters.push(character);
  }
  return characters;
}

/** Counts characters as people see them, so a flag or an accented letter is one. */
export function fitsLength(text: string, limit: number): boolean {
  return text.length <= limit || firstCharacters(text, limit).join('').length === text.length;
}

export function byteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function shorten(text: string, limit: number): string {
  return fitsLength(text, limit) ? text : `${firstCharacters(text, limit - 1).join('')}…`;
}

/** Letters that Unicode does not take apart into a plain one and an accent. */
const PLAIN_FORMS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  ı: 'i',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
  '‘': "'",
  '’': "'",
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

function inPlainLetters(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(SPECIAL_LETTER, (letter) => PLAIN_FORMS[letter] ?? letter);
}

/** For comparing and searching: ignores case, accents, character width and extra spaces. */
export function fold(text: string): string {
  const plain = /[^ -~]/.test(text) ? inPlainLetters(text) : text.toLowerCase();
  return plain.replace(/\s+/g, ' ').trim();
}

/** The zero of each script whose digits phone keyboards type. Each runs on to nine. */
const ZEROS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0,
  0xf20, 0x1040, 0x17e0, 0x1c50,
];

/** Rewrites full-width forms and other scripts' digits as ASCII, and drops direction marks. */
export function withAsciiDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\u0660-\u1c59]/g, (character) => {
      const code = character.charCodeAt(0);
      const zero = ZEROS.find((start) => code >= start && code <= start + 9);
      return zero === undefined ? character : String(code - zero);
    });
}
