import type { ClockTime } from '@/types/values';
import type { Category } from '@/types/vocabulary';
import { nameKey } from '../merchants/identity';
import { fold } from '../text';
import { windowIndex, WINDOWS } from './facets';
import type { Finding } from './findings';

const MOST_WORDS_IN_A_NAME = 8;
const BETWEEN_WORDS = /[\s!-/:-@[-`{-~]+/;
/** Thai, Japanese and Chinese, which are written without spaces. */
const UNSPACED_SCRIPT = /[\u0e00-\u0e7f\u3040-\u9fff]/;

export interface Urge {
  item: string;
  link?: string | null;
  time: ClockTime;
}

/** The key of each run of whole words, so that "Shell" is not found in "seashell lamp". */
function phrasesIn(text: string): string[] {
  const words = fold(text).split(BETWEEN_WORDS).filter(Boolean);
  return words.flatMap((_, start) =>
    words
      .slice(start, start + MOST_WORDS_IN_A_NAME)
      .map((_word, last, run) => nameKey(run.slice(0, last + 1).join(' '))),
  );
}

/** The rest of an address names the product and who advertised it, not the shop. */
function withoutPaths(link: string): string {
  return link.replace(/(\.[a-z]{2,})[/?#]\S*/gi, '$1');
}

/** The findings about this item and this hour: at most one of each. */
export function findingsAbout(
  { item, link, time }: Urge,
  findings: readonly Finding[],
  itemWords: Partial<Record<Category, string>>,
): Finding[] {
  const named = new Set(phrasesIn(item));
  const linked = new Set(phrasesIn(withoutPaths(link ?? '')));
  const namesMerchant = (id: string): boolean =>
    named.has(id) || linked.has(id) || (UNSPACED_SCRIPT.test(id) && nameKey(item).includes(id));
  const namesCategory = (category: string): boolean =>
    (itemWords[category as Category]?.split(' ') ?? []).some((word) =>
      ['', 's', 'es'].some((ending) => named.has(nameKey(word + ending))),
    );
  const strongest = (kind: string, applies: (value: string) => boolean): Finding | undefined =>
    findings.find((finding) => finding.kind === kind && applies(finding.value));

  return [
    strongest('merchant', namesMerchant) ?? strongest('category', namesCategory),
    strongest('window', (value) => value === WINDOWS[windowIndex(time)]),
  ].filter((finding) => finding !== undefined);
}
