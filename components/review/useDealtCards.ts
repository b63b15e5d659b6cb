import { startTransition, useEffect, useState } from 'react';
import { DURATIONS } from '@/constants/theme';
import { slotKey, upcoming, type Dealt, type Move, type Visit } from '@/rules/visit';

const MOUNTED_CARDS = 3;
/** After these, no card is to be seen on its way out. */
const FLIGHTLESS: Move['what'][] = ['undone', 'editUndone', 'kept', 'edited', 'deleted'];

export type DeckCard = Dealt & { key: string; place: number };

function cardAt(place: number, dealt: Dealt): DeckCard {
  return { ...dealt, place, key: dealt.slot ? slotKey(dealt.slot) : dealt.purchase.id };
}

/**
 * The cards to mount, from the top down. At rest these are the top card and two more. A release only
 * moves them along, and the card that left makes way for a new one once it is out of sight.
 */
export function useDealtCards(visit: Visit): DeckCard[] {
  const { place, move } = visit;
  const [rested, setRested] = useState<Pick<Visit, 'place' | 'move'>>({ place: -Infinity, move });
  useEffect(() => {
    const rest = (): void => startTransition(() => setRested({ place, move }));
    const timer = setTimeout(rest, DURATIONS.sheet);
    return () => clearTimeout(timer);
  }, [place, move]);

  const waiting = upcoming(visit)
    .map((dealt, depth) => cardAt(place + depth, dealt))
    .filter((card) => card.place === place || card.place < rested.place + MOUNTED_CARDS);
  const isFlying = move && move !== rested.move && !FLIGHTLESS.includes(move.what);
  return [...(isFlying ? [cardAt(place - 1, move)] : []), ...waiting].slice(0, MOUNTED_CARDS);
}
