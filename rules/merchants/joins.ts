import { positionOf } from './brandRows';
import { nameKey, type BankReading, type Reading } from './identity';
import { isCommon, isDistinct, tradesIn } from './trades';
import { listKey, wordsIn, wordsOf } from './words';

/** A name that stops between two words was cut only if it filled a field as wide as this. */
const NARROWEST_COMMON_FIELD = 17;

/** Ignores a leading "The", and whether "and" is spelt, signed or left out. */
function looseKey(name: string): string {
  return listKey(name).replace(/&/g, '') || name;
}

/** A brand's own spelling, else the one that kept its accents and spaces. Order plays no part. */
function betterOf(a: BankReading, b: BankReading): BankReading {
  const marks = ({ name }: Reading): number => name.replace(/[\da-z]/gi, '').length;
  const lead =
    Number(a.isBrand) - Number(b.isBrand) ||
    Number(a.category !== 'other') - Number(b.category !== 'other') ||
    marks(a) - marks(b) ||
    (a.name + a.category < b.name + b.category ? 1 : -1);
  return { ...(lead > 0 ? a : b), width: Math.max(a.width, b.width) };
}

/** "Fernleaf Bakery" for "Fernleaf Bakery Oakham": a whole name with its trade, before a likely town. */
function stemOf(name: string, isKnown: (name: string) => boolean): string | undefined {
  const words = wordsOf(name);
  const trade = words.length > 2 ? tradesIn(words, 0, words.length).at(-1) : undefined;
  for (let end = trade?.to ?? Infinity; end < words.length; end += 1) {
    const stem = wordsIn(words, 0, end);
    const isTown = words.slice(end).every((word) => !isCommon(word) && !/\d/.test(word.key));
    if (isTown && isDistinct(words, 0, end) && (end === trade?.to || isKnown(stem))) return stem;
  }
  return undefined;
}

/** Leads each branch to its stem, where the account has that stem alone or with another town. */
function joinBranches(forms: Map<string, BankReading>): void {
  const byStem = new Map<string, { name: string; keys: string[] }>();
  for (const [key, form] of [...forms].sort(([a], [b]) => (a < b ? -1 : 1))) {
    const name = form.isBrand ? undefined : stemOf(form.name, (stem) => forms.has(looseKey(stem)));
    if (!name) continue;
    const stem = byStem.get(looseKey(name)) ?? { name, keys: [] };
    byStem.set(looseKey(name), stem);
    stem.keys.push(key);
  }
  for (const [stemKey, { name, keys }] of byStem) {
    const first = forms.get(keys[0] as string) as BankReading;
    const stem = forms.get(stemKey) ?? (keys.length > 1 && { ...first, name, width: 0 });
    if (stem) for (const key of keys) forms.set(key, stem);
  }
}

function isStumpOf(stump: BankReading, whole: BankReading): boolean {
  if (/\d$/.test(stump.name)) return false;
  const last = wordsOf(stump.name).at(-1)?.key;
  const endsOnWord = wordsOf(whole.name).some(({ key }) => key === last);
  if (!endsOnWord) return true;
  const agrees = stump.category === 'other' || stump.category === whole.category;
  return agrees && !whole.isBrand && stump.width >= NARROWEST_COMMON_FIELD;
}

/** Leads each name that the bank cut short to its whole form, where only one fits. */
function joinStumps(forms: Map<string, BankReading>): void {
  const keys = [...forms.keys()].sort();
  const own = new Map(forms);
  // Backwards, so that a longer stump has found its whole form first.
  for (const key of [...keys].reverse()) {
    const stump = own.get(key) as BankReading;
    if (stump.width === 0 || stump.isBrand || looseKey(stump.name) !== key) continue;
    const wholes = new Set<BankReading>();
    for (let at = positionOf(keys, key) + 1; keys[at]?.startsWith(key); at += 1) {
      if (wholes.add(forms.get(keys[at] as string) as BankReading).size > 1) break;
    }
    const [whole] = wholes;
    if (whole && wholes.size === 1 && isStumpOf(stump, whole)) forms.set(key, whole);
  }
}

/** For each name read in one account: its key, and the form that it shares with its like. */
export function bestForms(
  readings: Iterable<BankReading>,
): Map<string, { key: string; form: Reading }> {
  const keyOf = new Map<string, string>();
  const forms = new Map<string, BankReading>();
  for (const reading of readings) {
    const key = keyOf.get(reading.name) ?? looseKey(reading.name);
    const known = forms.get(key);
    const isSame = known?.name === reading.name && known.category === reading.category;
    keyOf.set(reading.name, key);
    if (!isSame || reading.width > known.width) {
      forms.set(key, known ? betterOf(known, reading) : reading);
    }
  }
  joinBranches(forms);
  joinStumps(forms);
  return new Map(
    [...keyOf].map(([name, key]) => [
      name,
      { key: nameKey(name), form: forms.get(key) as Reading },
    ]),
  );
}
