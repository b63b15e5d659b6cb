import type { Word } from './words';

/** Stands where a date, time, amount, card number, phone number or reference was. */
export const STAMP = '\t';

const CURRENCY = '(?:EUR|GBP|USD|CHF|NOK|SEK|DKK|PLN|CZK|HUF|CAD|AUD|NZD|RUB)';
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
const STAMPS = new RegExp(
  [
    '\\b\\d*x{2,}\\d+|\\d*\\*{2,}\\d+',
    // What an import leaves of a long number.
    '(?:\\b[a-z]{1,2}\\d*)?\\.{3}\\d{4}\\w*',
    '\\b\\d{3}-\\d{3}-?\\d{4}\\b',
    '\\b\\d{1,4}[./-]\\d\\d?[./-]\\d{2,4}(?:T(?=\\d)|\\b)',
    '\\d\\d?:\\d\\d(?::\\d\\d)?(?: ?[ap]m?\\b)?',
    `(?:\\b${CURRENCY} ?)?\\b\\d+[.,/]\\d\\d\\b(?: ?${CURRENCY}\\b)?`,
    `\\d\\d? ?${MONTH}(?:\\d\\d){0,2}\\b`,
    // Most references go here too, so that texts which differ only in them are read once.
    '\\b\\d{5,}\\b|#\\d\\d+\\b|\\*[a-z]*\\d+[a-z]+\\d\\w*',
  ].join('|'),
  'gi',
);

/** Some banks label the merchant in the middle of a long text. */
const BEFORE_LABEL =
  /^.*?(?:\/NAME\/|\b(?:naam|name|merchant|adres|esercente) ?: ?|\bpresso |\bEinkauf bei )(?=\S)/i;

const LONGEST_TEXT = 300;

export function withoutStamps(bankText: string): string {
  let text = bankText.slice(0, LONGEST_TEXT).trim();
  if (/[^ -~]/.test(text)) text = text.normalize('NFKC').replace(/[‘’]/g, "'");
  return text.replace(BEFORE_LABEL, '').replace(/&amp;/gi, '&').replace(STAMPS, STAMP);
}

/** A branch number or an order's reference: "40718", "P7C41E9A03". */
export function isReference({ key }: Word): boolean {
  return /\d.*\d.*\d/.test(key) || (key.length >= 5 && /[a-z]\d+[a-z]|\d[a-z]+\d/.test(key));
}
