import hash from '@emotion/hash';
import type { Category } from '@/types/vocabulary';
import type { Entity } from '../records';
import { remembered } from '../remembered';
import { nameKey, type Reading } from './identity';
import { payeeMark, storedName, type Payee, type Readings } from './readings';

export type Correction = Entity<'merchant'>;
export type ChoiceTime = 'renamedAt' | 'categorisedAt' | 'mutedAt';

export interface Merchant {
  id: string;
  name: string;
  /** The key of the name that the rule gives it, whatever the user calls it. */
  ownKey: string;
  ownName: string;
  /** What the full form of a shortened name suggests. */
  suggested?: Category;
  /** The latest choice of each kind. */
  renamed?: Correction;
  categorised?: Correction;
  muted?: Correction;
}

/** All that is known of one account's merchants: what the rule read, and what the user said. */
export interface MerchantBook {
  /** Undefined where the rule agrees with what is stored. */
  rereadingOf(payee: Payee): (Reading & { mayBeEdited: boolean }) | undefined;
  named(name: string): Merchant;
  of(payee: Payee): Merchant;
}

function rereader(readings: Readings): MerchantBook['rereadingOf'] {
  const byMark = new Map<string, ReturnType<MerchantBook['rereadingOf']>>();
  const nameHashes = new Set<string>();
  for (const list of ['typed', 'bank', 'edited'] as const) {
    for (const [name, category, ...marks] of readings[list]) {
      const reading = { name, category, mayBeEdited: list !== 'bank' };
      for (const mark of marks) {
        byMark.set(mark, reading);
        nameHashes.add(mark.slice(0, mark.indexOf('.')));
      }
    }
  }
  if (byMark.size === 0) return () => undefined;
  const isListed = remembered((name: string) => nameHashes.has(hash(name)));
  return (payee) => (isListed(storedName(payee)) ? byMark.get(payeeMark(payee)) : undefined);
}

/** Someone who calls a merchant "Tesco Express" and then types that means that one, and not Tesco. */
function sparingChosenNames(
  reread: MerchantBook['rereadingOf'],
  corrections: readonly Correction[],
): MerchantBook['rereadingOf'] {
  const chosen = new Set(
    corrections
      .flatMap(({ name, spellings }) => [
        name,
        ...spellings.map((each) => !each.bankText && each.merchant),
      ])
      .flatMap((name) => (name ? nameKey(name) : [])),
  );
  const keyOf = remembered(nameKey);
  return (payee) => {
    const reading = reread(payee);
    if (!reading || payee.bankText) return reading;
    const key = keyOf(payee.merchant);
    return chosen.has(key) && keyOf(reading.name) !== key ? undefined : reading;
  };
}

function latestBy(
  corrections: readonly Correction[],
  time: ChoiceTime,
  keysOf: (correction: Correction) => string[],
): Map<string, Correction> {
  const at = (correction: Correction): number => Date.parse(correction[time] ?? '');
  const inOrder = corrections
    .filter((each) => each[time])
    .sort((a, b) => at(a) - at(b) || (a.id < b.id ? -1 : 1));
  return new Map(inOrder.flatMap((each) => keysOf(each).map((key) => [key, each])));
}

export function merchantBook(corrections: readonly Correction[], readings: Readings): MerchantBook {
  const rereadingOf = sparingChosenNames(rereader(readings), corrections);
  const joined = new Map(
    readings.joined.flatMap(([name, category, ...keys]) =>
      keys.map((key) => [key, { ownKey: nameKey(name), ownName: name, suggested: category }]),
    ),
  );
  function asRead(name: string): Pick<Merchant, 'ownKey' | 'ownName' | 'suggested'> {
    const ownKey = nameKey(name);
    return joined.get(ownKey) ?? { ownKey, ownName: name };
  }
  const nameOf = (payee: Payee): string => rereadingOf(payee)?.name ?? storedName(payee);
  const ownKeysOf = ({ spellings }: Correction): string[] =>
    spellings.map((payee) => asRead(nameOf(payee)).ownKey);

  const renames = latestBy(corrections, 'renamedAt', ownKeysOf);
  function idOf(ownKey: string): string {
    const given = renames.get(ownKey)?.name;
    return given ? nameKey(given) : ownKey;
  }
  const idsOf = (correction: Correction): string[] => ownKeysOf(correction).map(idOf);
  const givenNames = latestBy([...renames.values()], 'renamedAt', ({ name }) =>
    name ? [nameKey(name)] : [],
  );
  const categories = latestBy(corrections, 'categorisedAt', idsOf);
  const mutes = latestBy(corrections, 'mutedAt', idsOf);

  const named = remembered((name: string): Merchant => {
    const { ownKey, ownName, suggested } = asRead(name);
    const id = idOf(ownKey);
    return {
      id,
      name: givenNames.get(id)?.name ?? ownName,
      ownKey,
      ownName,
      suggested,
      renamed: renames.get(ownKey),
      categorised: categories.get(id),
      muted: mutes.get(id),
    };
  });
  return { rereadingOf, named, of: (payee) => named(nameOf(payee)) };
}
