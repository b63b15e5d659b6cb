// Release 0.1.0's rule, which is part of the stored format and must never change. The ids of linked
// purchases hold its key, and a stored name that it does not give is one that the user edited.

function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

const LONGEST_BANK_TEXT = 300;

const HOW_IT_WAS_PAID = [
  '(?:recurring )?(?:debit |check |credit )?card (?:purchase|payment)(?: to)?',
  'purchase authorized on|checkcard|direct debit(?: to)?|standing order(?: to)?|contactless',
  'pos ?\\d+|pos(?: debit| purchase)?|visa \\d+|(?:google|apple) pay|www|ccv',
  'kartenzahlung|lastschrift|carte(?= \\d)|prlv(?: sepa)?|bea(?=,)|betaalpas|dankort-nota',
  'покупка(?: в обработке)?|оплата|αγορα|消费|财付通|支付宝|微信支付',
  '\\d{1,2}[./]\\d{2}(?:[./]\\d{2,4})?|[a-z]\\d{4,}|\\d{5,}',
].join('|');
const LEAD_IN = new RegExp(`^(?:(?:${HOW_IT_WAS_PAID})[\\s,.-]+(?=\\S)|\\(주\\)|\\(株\\))+`, 'i');
const PROCESSOR =
  /^(?:sq|tst|paypal|pp|sp|iz|ztl|zettle_?|sumup|ccv|google|stripe|paddle(?:\.net)?|\w+ pay)\s*\*\s*/i;
const END_OF_NAME = / {3,}|\/\/|[\\>]| [:-] | ?#\d|,(?=\S)|,(?=[^a-z]*$)| SAGT DANKE| CB$/;
const WEB_ENDING = /[. ](?:com|net|org|co\.uk)(?:\/\S*)?$/i;
const COUNTRY = /^(?:GB|UK|USA|LUX|SWE|RUS|NLD|DEU|FRA|IRL)$/;
const STATE =
  /^(?:A[KLRZ]|C[AT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY])$/;
const FILLER =
  /^(?:co|inc|llc|ltd|limited|plc|gmbh|b\.?v|s\.?a|pty|corp|international|pymts?|s\/mkts?|בע"מ)\.?$/i;

/** A branch number, phone number or order reference: "40718", "800-555-0139", "P7C41E9A03". */
function isReference(word: string): boolean {
  const digits = word.replace(/\D/g, '').length;
  return (
    digits >= 3 ||
    (digits >= 1 && word.length >= 5 && /\d[a-z]/i.test(word) && /[A-Z]\d/.test(word))
  );
}

/** After a star comes either a product ("UBER *EATS") or a reference ("AMZN Mktp US*7Q4ZD"). */
function withoutStarredReference(text: string): string {
  const [, name = text, rest = ''] = /^([^*]+)\*\s*(.*)$/.exec(text) ?? [];
  const [word = ''] = rest.split(' ');
  const isProduct = !/\d|[b-df-hj-np-tv-xz]{5}/i.test(word);
  return isProduct ? `${name.trim()} ${rest}` : name;
}

function wordsOfName(text: string): string[] {
  const all = text.trim().split(/\s+/);
  const end = all.findIndex(
    (word, index) =>
      index > 0 && (isReference(word) || COUNTRY.test(word) || /^\w+\.\w{3}|\.com/i.test(word)),
  );
  const words = end < 0 ? all : all.slice(0, end);
  if (end >= 2 && /^store$/i.test(words.at(-1) ?? '')) words.pop();
  if (words.length >= 4 && STATE.test(words.at(-1) ?? '')) words.splice(-2);
  while (words.length > 1 && FILLER.test(words.at(-1) ?? '')) words.pop();
  return words;
}

/** Banks shout. Short words without a vowel are left alone, being initials. */
function inTitleCase(name: string): string {
  if (name !== name.toUpperCase()) return name;
  return name.replace(/[^\s&.-]+/g, (word) =>
    /^[B-DF-HJ-NP-TV-XZ]{1,4}$/.test(word) ? word : word.charAt(0) + word.slice(1).toLowerCase(),
  );
}

/** The name a person would use for a payee's bank text. Empty only if the text is. */
export function readableMerchant(bankText: string): string {
  const text = bankText.slice(0, LONGEST_BANK_TEXT).normalize('NFKC').trim();
  const unwrapped = text.replace(PROCESSOR, '').replace(LEAD_IN, '').replace(PROCESSOR, '');
  const [named = ''] = withoutStarredReference(unwrapped).split(END_OF_NAME);
  const name = wordsOfName(named).join(' ').replace(WEB_ENDING, '');
  return inTitleCase(name || text);
}

/** Equal for the spellings of one merchant, and never empty. */
export function merchantKey(text: string): string {
  const name = fold(readableMerchant(text));
  // Banks without umlauts write "ae" for "ä", which `fold` has made "a".
  return name.replace(/[\s!-/:-@[-`{-~]/g, '').replace(/([aou])e/g, '$1') || name;
}
