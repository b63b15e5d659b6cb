import { dayNumber } from '../days';
import type { Purchase } from '../records';
import { pairUp, type Candidate, type Group } from './pairUp';

/** Days from the typed purchase to its bank row, the likeliest first. */
const GAPS = [0, 1, 2, 3, -1, 4, 5];

type Dated = Pick<Purchase, 'id' | 'date' | 'apartFrom'>;

interface Alike<Member> extends Group {
  /** Those not yet paired, the next one last. */
  members: Member[];
}

/** Every device must make the same pairs, in whatever order it holds the purchases. */
function latestFirst(a: Dated, b: Dated): number {
  return (a.date === b.date ? a.id < b.id : a.date < b.date) ? 1 : -1;
}

function enter<Member>(
  groups: Map<string, Alike<Member>>,
  key: string,
  member: Member,
  size: number,
): Alike<Member> {
  const group = groups.get(key) ?? { members: [], size: 0 };
  group.members.push(member);
  group.size += size;
  groups.set(key, group);
  return group;
}

/**
 * Pairs typed purchases with bank purchases of the same `likenessOf` and a date close to theirs.
 * Each bank purchase takes as many as it has `roomIn` it.
 */
export function pairByDate<Each extends Dated>(
  typed: readonly Each[],
  fromBank: readonly Each[],
  likenessOf: (purchase: Each) => string,
  roomIn: (row: Each) => number,
): [typed: Each, row: Each][] {
  const days = new Map<string, Alike<Each>>();
  const room = new Map(fromBank.map((row) => [row, roomIn(row)]));
  for (const row of [...fromBank].sort(latestFirst)) {
    const size = roomIn(row);
    if (size > 0) enter(days, `${dayNumber(row.date)} ${likenessOf(row)}`, row, size);
  }

  const seekers = new Map<string, Alike<Each>>();
  const candidates: Candidate<Alike<Each>, Alike<Each>>[] = [];
  for (const one of [...typed].sort(latestFirst)) {
    const [day, likeness] = [dayNumber(one.date), likenessOf(one)];
    const places = GAPS.map((gap) => {
      const place = days.get(`${day + gap} ${likeness}`);
      return place?.members.some(({ id }) => !one.apartFrom?.includes(id)) ? place : undefined;
    });
    const seeker = enter(seekers, `${places.map(Boolean)} ${day} ${likeness}`, one, 1);
    if (seeker.size > 1) continue;
    places.forEach((place, rank) => place && candidates.push({ seeker, place, rank }));
  }

  const pairs: [Each, Each][] = [];
  for (const [{ members: rows }, taken] of pairUp(candidates.reverse())) {
    const comers = [...taken].flatMap(([{ members }, count]) => members.splice(-count));
    // One that was split from some of these rows chooses first, while the others are free.
    comers.sort((a, b) => (b.apartFrom?.length ?? 0) - (a.apartFrom?.length ?? 0));
    for (const one of comers) {
      let at = rows.length - 1;
      while (at >= 0 && one.apartFrom?.includes((rows[at] as Each).id)) at -= 1;
      const row = rows[at];
      if (!row) continue;
      pairs.push([one, row]);
      if (room.set(row, (room.get(row) ?? 0) - 1).get(row) === 0) rows.splice(at, 1);
    }
  }
  return pairs;
}
