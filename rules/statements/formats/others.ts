import { REFUSALS, Refused } from '../messages';

const HEAD_LENGTH = 2000;

const BY_FIRST_BYTES: [RegExp, string][] = [
  [/^$/, REFUSALS.empty],
  [/^[^]{0,8}%PDF-/, REFUSALS.pdf],
  [/^\xd0\xcf\x11\xe0/, REFUSALS.oldExcel],
  [/^(?:\x89PNG|\xff\xd8\xff|GIF8[79]a|RIFF[^]{4}WEBP|\0[^]{3}ftyp)/, REFUSALS.picture],
  [/^(?:\x1f\x8b|Rar!\x1a|7z\xbc\xaf)/, REFUSALS.archive],
];

const BY_FIRST_TEXT: [RegExp, string][] = [
  [/^\s*<[^]*urn:schemas-microsoft-com:office:spreadsheet/, REFUSALS.oldExcel],
  [/^\s*(?=<|MIME-Version)[^]*<(?:!doctype html|html|table|body|div)\b/i, REFUSALS.webPage],
  [/^\s*<(?:\?xml|Document\b)/, REFUSALS.otherFormat('XML')],
  [/^\s*!(?:type:|account|option)/i, REFUSALS.otherFormat('QIF')],
  [/^:20:.*\n(?::21:.*\n)?:25:/m, REFUSALS.otherFormat('MT940')],
  [/^\s*(?:\[\s*)?\{\s*"/, REFUSALS.otherFormat('JSON')],
  [/^\{\\rtf/, REFUSALS.otherFormat('RTF')],
  [/^(?:[^\x01-\x08]*[\x01-\x08]){4}/, REFUSALS.notText],
];

function refuseMatch(head: string, signs: [RegExp, string][]): void {
  const [, message] = signs.find(([sign]) => sign.test(head)) ?? [];
  if (message) throw new Refused(message);
}

/** Names the kinds of file that people pick by mistake, so that they know what to get instead. */
export function refuseOtherBytes(bytes: Uint8Array): void {
  refuseMatch(String.fromCharCode(...bytes.subarray(0, 16)), BY_FIRST_BYTES);
}

export function refuseOtherText(text: string): void {
  if (text.trim() === '') throw new Refused(REFUSALS.empty);
  refuseMatch(text.slice(0, HEAD_LENGTH), BY_FIRST_TEXT);
}
