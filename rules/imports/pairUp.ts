import { addToList } from '../lists';

/** Things that are alike for pairing. They are paired by count, so that their number costs nothing. */
export interface Group {
  size: number;
}

/** Groups that may be paired. Lower ranks are preferred. */
export interface Candidate<Seeker, Place> {
  seeker: Seeker;
  place: Place;
  rank: number;
}

/**
 * Makes as many pairs as there can be, and gives for each place how many it took of each seeker.
 * The best pairs are made first, and give way only where that lets one more in. Ties go by the
 * order of the candidates.
 */
export function pairUp<Seeker extends Group, Place extends Group>(
  candidates: readonly Candidate<Seeker, Place>[],
): Map<Place, Map<Seeker, number>> {
  const pairs = new Map<Place, Map<Seeker, number>>();
  const options = new Map<Seeker, Place[]>();
  const spare = new Map<Group, number>();
  const spareIn = (group: Group): number => spare.get(group) ?? group.size;
  function shift(seeker: Seeker, place: Place, by: number): void {
    const taken = pairs.get(place) ?? new Map<Seeker, number>();
    pairs.set(place, taken.set(seeker, (taken.get(seeker) ?? 0) + by));
    if (taken.get(seeker) === 0) taken.delete(seeker);
    for (const group of [seeker, place]) spare.set(group, spareIn(group) - by);
  }

  for (const { seeker, place } of [...candidates].sort((a, b) => a.rank - b.rank)) {
    addToList(options, seeker, place);
    shift(seeker, place, Math.min(spareIn(seeker), spareIn(place)));
  }

  // A place from which no free one can be reached stays so, and is not searched again.
  const hopeless = new Set<Place>();
  function makeWayFor(newcomer: Seeker): boolean {
    const wantedBy = new Map<Place, Seeker>();
    const wouldLeave = new Map<Seeker, Place | undefined>([[newcomer, undefined]]);
    for (const seeker of wouldLeave.keys()) {
      for (const place of options.get(seeker) ?? []) {
        if (wantedBy.has(place) || hopeless.has(place)) continue;
        wantedBy.set(place, seeker);
        if (spareIn(place) > 0) {
          for (let free: Place | undefined = place; free;) {
            const mover = wantedBy.get(free) as Seeker;
            shift(mover, free, 1);
            free = wouldLeave.get(mover);
            if (free) shift(mover, free, -1);
          }
          return true;
        }
        for (const holder of pairs.get(place)?.keys() ?? []) {
          if (!wouldLeave.has(holder)) wouldLeave.set(holder, place);
        }
      }
    }
    for (const place of wantedBy.keys()) hopeless.add(place);
    return false;
  }
  for (const seeker of options.keys()) {
    while (spareIn(seeker) > 0) if (!makeWayFor(seeker)) break;
  }
  return pairs;
}
