/** A pair that may be made. Lower ranks are preferred. */
export interface Candidate<Seeker, Place> {
  seeker: Seeker;
  place: Place;
  rank: number;
}

export function addToList<Key, Entry>(lists: Map<Key, Entry[]>, key: Key, entry: Entry): void {
  const list = lists.get(key);
  if (list) list.push(entry);
  else lists.set(key, [entry]);
}

/**
 * Gives as many seekers a place as can have one. The best pairs are made first, and give way only
 * where that lets one more in. Ties go by the order of the candidates.
 */
export function pairUp<Seeker, Place>(
  candidates: readonly Candidate<Seeker, Place>[],
  roomIn: (place: Place) => number,
): Map<Seeker, Place> {
  const places = new Map<Seeker, Place>();
  const holders = new Map<Place, Set<Seeker>>();
  const options = new Map<Seeker, Place[]>();
  const hasRoom = (place: Place): boolean => (holders.get(place)?.size ?? 0) < roomIn(place);
  function move(seeker: Seeker, place: Place): Place | undefined {
    const left = places.get(seeker);
    if (left) holders.get(left)?.delete(seeker);
    places.set(seeker, place);
    holders.set(place, (holders.get(place) ?? new Set<Seeker>()).add(seeker));
    return left;
  }

  for (const { seeker, place } of [...candidates].sort((a, b) => a.rank - b.rank)) {
    addToList(options, seeker, place);
    if (!places.has(seeker) && hasRoom(place)) move(seeker, place);
  }

  // A place from which no free one can be reached stays so, and is not searched again.
  const hopeless = new Set<Place>();
  function makeWayFor(newcomer: Seeker): void {
    const wantedBy = new Map<Place, Seeker>();
    const queue = [newcomer];
    for (const seeker of queue) {
      for (const place of options.get(seeker) ?? []) {
        if (wantedBy.has(place) || hopeless.has(place)) continue;
        wantedBy.set(place, seeker);
        if (hasRoom(place)) {
          let free: Place | undefined = place;
          while (free) free = move(wantedBy.get(free) as Seeker, free);
          return;
        }
        queue.push(...(holders.get(place) ?? []));
      }
    }
    for (const place of wantedBy.keys()) hopeless.add(place);
  }
  for (const seeker of options.keys()) if (!places.has(seeker)) makeWayFor(seeker);
  return places;
}
