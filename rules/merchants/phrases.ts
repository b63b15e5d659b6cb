import { wordsOf, type Word } from './words';

export interface Phrase<Meaning> {
  keys: readonly string[];
  meaning: Meaning;
}

/** By the key of their first word, longest first. */
export type Phrases<Meaning = unknown> = ReadonlyMap<string, readonly Phrase<Meaning>[]>;

/** Takes lists whose entries are parted by spaces, each list under what its entries mean. */
export function phrasesBy<Meaning extends string>(
  lists: Partial<Record<Meaning, string>>,
): Phrases<Meaning> {
  const phrases = new Map<string, Phrase<Meaning>[]>();
  for (const [meaning, list] of Object.entries(lists) as [Meaning, string][]) {
    for (const entry of list.trim().split(/\s+/)) {
      const keys = wordsOf(entry).map(({ key }) => key);
      const alike = [...(phrases.get(keys[0] as string) ?? []), { keys, meaning }];
      phrases.set(
        keys[0] as string,
        alike.sort((a, b) => b.keys.length - a.keys.length),
      );
    }
  }
  return phrases;
}

export function phrasesOf(list: string): Phrases {
  return phrasesBy({ list });
}

export function phraseAt<Meaning>(
  phrases: Phrases<Meaning>,
  words: readonly Word[],
  at: number,
): Phrase<Meaning> | undefined {
  return phrases
    .get(words[at]?.key ?? '')
    ?.find(({ keys }) => keys.every((key, offset) => words[at + offset]?.key === key));
}

/** What is left of each single word when a bank cuts it short, with its meaning if that is plain. */
export function stumpsOf<Meaning>(
  phrases: Phrases<Meaning>,
  shortest: number,
): ReadonlyMap<string, Meaning | undefined> {
  const stumps = new Map<string, Meaning | undefined>();
  for (const [key, alike] of phrases) {
    const { keys, meaning } = alike.at(-1) as Phrase<Meaning>;
    for (let length = shortest; keys.length === 1 && length < key.length; length += 1) {
      const stump = key.slice(0, length);
      stumps.set(stump, !stumps.has(stump) || stumps.get(stump) === meaning ? meaning : undefined);
    }
  }
  return stumps;
}
