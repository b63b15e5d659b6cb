import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { toRows, type Brand } from '../rules/merchants/brandRows';
import { isUnspaced, listKey, wordsOf } from '../rules/merchants/words';
import { categoryOfTrade, EVERYDAY_TRADES } from './shopTrades';

// Reduces name-suggestion-index, 12 MB, to the names and categories of its shops.

const SOURCE = require.resolve('name-suggestion-index/dist/json/nsi.min.json');
const LICENCE = path.join(SOURCE, '../../../LICENSE.md');
const TARGET = path.join(__dirname, '../rules/merchants/lists/shops.json');

interface Item {
  locationSet: { include?: unknown[] };
  tags: Record<string, string | undefined>;
}

interface Claim extends Brand {
  /** A name beats a translation, and a worldwide brand a local one. */
  weight: number;
}

const OTHER_NAMES = ['name:en', 'brand:en', 'official_name'];
const WORLD = '001';
const LATIN = /\p{Script=Latin}/u;

function claimsOf({ tags, locationSet }: Item, trade: string): Claim[] {
  const category = categoryOfTrade(trade);
  const name = tags.name ?? tags.brand ?? tags.operator;
  if (!category || !name) return [];
  const reach = locationSet.include?.includes(WORLD) ? 1 : 0;
  const { brand = name } = tags;
  const spellings = new Set([name, brand, ...OTHER_NAMES.flatMap((tag) => tags[tag] ?? [])]);
  return [...spellings].flatMap((spelling) => {
    const key = listKey(spelling);
    // Shorter ones are somebody's initials more often than they are the shop.
    if (key.length < (isUnspaced(key) ? 3 : 4) || /^\d+$/.test(key)) return [];
    // Someone whose bank writes the English name may not be able to read the local one.
    const isTranslation = LATIN.test(spelling) && !LATIN.test(name);
    const isDistinct = isUnspaced(key)
      ? key.length >= 4
      : wordsOf(spelling.replace(/^the /i, '')).length > 1
        ? key.length >= 8
        : key.length >= 6 && EVERYDAY_TRADES.test(trade) && !isTranslation;
    const weight = reach + (spelling === name ? 2 : 0);
    return {
      key,
      name: spelling === brand || isTranslation ? spelling : name,
      category,
      isAmbiguous: !isDistinct,
      weight,
    };
  });
}

/** Equal claims that disagree on the category leave the name out, unless most agree. */
function settle(claims: Claim[]): Brand[] {
  const most = Math.max(...claims.map(({ weight }) => weight));
  const best = claims.filter(({ weight }) => weight === most);
  const isAgreed = ({ category }: Claim): boolean =>
    best.filter((other) => other.category === category).length * 2 > best.length;
  return best.filter(isAgreed).slice(0, 1);
}

const trades: Record<string, { items: Item[] }> = JSON.parse(readFileSync(SOURCE, 'utf8')).nsi;
const claimsByKey = new Map<string, Claim[]>();
for (const [trade, { items }] of Object.entries(trades)) {
  for (const claim of items.flatMap((item) => claimsOf(item, trade))) {
    claimsByKey.set(claim.key, [...(claimsByKey.get(claim.key) ?? []), claim]);
  }
}

writeFileSync(
  TARGET,
  JSON.stringify({
    source: 'https://github.com/osmlab/name-suggestion-index',
    licence: readFileSync(LICENCE, 'utf8'),
    rows: toRows([...claimsByKey.values()].flatMap(settle)),
  }),
);
