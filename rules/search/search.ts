import type { PurchaseData } from '../records';
import { remembered } from '../remembered';
import { facetsOf, type Facet, type Wording } from './facets';
import { termsOf } from './terms';

// A long history holds the same few merchants, days and times over and over. So a term is tried on
// each different value, not on each purchase.

export interface Search<P> {
  /** The purchases that show every term of the query, in the order given. */
  find(query: string): readonly P[];
  /** Each does a share of the first search's work ahead of it. None has to be run. */
  preparations: readonly (() => void)[];
}

interface Entry {
  text: string;
  /** Where in the list the purchases with this value are. */
  places: number[];
}

function entriesOf(facet: Facet, purchases: readonly PurchaseData[]): Entry[] {
  const entries = new Map<string, Entry>();
  purchases.forEach((purchase, place) => {
    const value = facet.valueOf(purchase);
    if (!value) return;
    const entry = entries.get(value);
    if (entry) entry.places.push(place);
    else entries.set(value, { text: facet.textOf(value), places: [place] });
  });
  return [...entries.values()];
}

/** The searches that this makes share the words that any of them has worked out. */
export function searchesIn(
  wording: Wording,
): <P extends PurchaseData>(purchases: readonly P[]) => Search<P> {
  const facets = facetsOf(wording);
  return (purchases) => {
    const entriesFor = remembered((facet: Facet) => entriesOf(facet, purchases));
    function placesWith(term: string): Uint8Array {
      const isFound = new Uint8Array(purchases.length);
      for (const facet of facets) {
        const sought = facet.sought(term);
        if (!sought) continue;
        for (const { text, places } of entriesFor(facet)) {
          if (text.includes(sought)) for (const place of places) isFound[place] = 1;
        }
      }
      return isFound;
    }
    return {
      find(query) {
        const terms = termsOf(query, wording.months);
        if (terms.length === 0) return purchases;
        const isFound = terms
          .map(placesWith)
          .reduce((all, next) => all.map((mark, place) => mark & (next[place] ?? 0)));
        return purchases.filter((_, place) => isFound[place]);
      },
      preparations: facets.map((facet) => () => void entriesFor(facet)),
    };
  };
}
