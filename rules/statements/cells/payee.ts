import { LIMITS } from '../../limits';
import { shorten } from '../../text';

const LONG_NUMBER = /\d{4,}(\d{4})/g;
/** A card or account number printed in groups of four. */
const GROUPED_NUMBER = /\b(?:[A-Z]{2}\d\d )?(?:\d{4}[ -]){2,}\d{4}(?: \d{1,3}\b)?/g;

/** Keeps only the last 4 digits of what may be an account number. */
function masked(text: string): string {
  if (!/\d{4}[ -]?\d{4}/.test(text)) return text;
  return text
    .replace(GROUPED_NUMBER, (number) => number.replace(/\D/g, ''))
    .replace(LONG_NUMBER, '…$1');
}

/** Stored duplicate keys are made from this text, so its form must never change. */
export function bankTextOf(cell: string): string {
  // A line break ends a payee's name, as the padding in a fixed-width field does.
  return shorten(masked(cell.replace(/[\0-\x1f]+/g, '   ').trim()), LIMITS.bankText);
}

const NAME_LABELS =
  'Name|Naam|Merchant|Payee|Auftraggeber|Empfänger|Zahlungsempfänger|Bénéficiaire|Beneficiar|Terminal|Adres|Místo|Nazwa odbiorcy';
const LABELLED_NAME = new RegExp(
  String.raw`\b(?:${NAME_LABELS}) ?: *(.+?)(?= \S+ ?: |\s{3}|\n|$)|/NAME/([^/]+)|\bpresso (.+)`,
);

/** The payee in a cell of labelled parts, such as "IBAN: … Name: Corner Shop Reference: …". */
export function labelledName(cell: string): string {
  const [, ...names] = LABELLED_NAME.exec(cell) ?? [];
  return names.join('');
}

/** A cell as a question or a message may quote it. */
export function excerptOf(cell: string): string {
  return shorten(bankTextOf(cell).replace(/\s+/g, ' '), 32);
}
