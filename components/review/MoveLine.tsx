import { useEffect, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { Text } from '@/components/ui/Text';
import { reviewCopy as copy } from '@/constants/copy/review';
import { shorten } from '@/rules/text';
import { CARDS_PER_ROUND, onTop, slotKey, type Move, type Visit } from '@/rules/visit';
import { dotted } from '@/utils/format/dotted';
import { isolated } from '@/utils/format/isolated';
import { priceText } from '@/utils/format/prices';
import { announce } from '@/utils/platform/announce';

const NAME_LENGTH = 30;
/** The cards' own motion does not say what these did. */
const WRITTEN_OUT: Move['what'][] = ['deleted', 'muted', 'gone', 'kept', 'editUndone'];

function moveText({ what, purchase }: Move): string {
  return copy.moves[what](isolated(shorten(purchase?.merchant ?? '', NAME_LENGTH)));
}

function nextText(visit: Visit): string {
  const top = onTop(visit);
  if (!top) return copy.lastCard;
  if (top.purchase) return copy.nextUp(dotted(top.purchase.merchant, priceText(top.purchase)));
  if (top.slot.after === CARDS_PER_ROUND) return copy.roundDone;
  return copy.nextUp(visit.tips[slotKey(top.slot)]?.title ?? copy.tip);
}

/** Tells a screen reader of each move, and of the next card once no sheet is in the way. */
export function useAnnouncedMoves(visit: Visit): void {
  const { move } = visit;
  const isAsking = visit.sheet?.kind === 'regret';
  // React 19.2 never updates a `useEffectEvent` inside `memo`.
  const whatIsNext = useLatestCallback(() => nextText(visit));
  useEffect(() => {
    if (move) announce(`${moveText(move)} ${isAsking ? '' : whatIsNext()}`.trim());
  }, [move, isAsking, whatIsNext]);
}

/** In the flow of the screen, where a toast would cover a card or a control. */
export function MoveLine({ move }: { move: Move | undefined }): ReactElement | null {
  if (!move || !WRITTEN_OUT.includes(move.what)) return null;
  return (
    <Text testID="deck-message" variant="label" color="textMuted" centered>
      {moveText(move)}
    </Text>
  );
}
