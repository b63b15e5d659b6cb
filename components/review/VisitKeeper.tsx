import { useIsFocused } from 'expo-router';
import { useEffect, useLayoutEffect } from 'react';
import type { Outcome } from '@/rules/visit';
import { closeDeck, resumeDeck } from '@/store/actions/review';
import { useAppDispatch } from '@/store/hooks';
import { listenForKeys } from '@/utils/platform/keys';
import { useIsPrepared } from '@/utils/preparedScreens';

interface Props {
  takesKeys: boolean;
  onPress: (outcome: Outcome) => void;
  onUndo: () => void;
}

/**
 * Starts the visit when the screen is shown, ends it when the screen is closed, and listens for
 * keys in between. As a component of its own, it spares the screen a render on each navigation.
 */
export function VisitKeeper({ takesKeys, onPress, onUndo }: Props): null {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isPrepared = useIsPrepared();

  useLayoutEffect(() => {
    if (isFocused) dispatch(resumeDeck());
  }, [dispatch, isFocused]);
  useLayoutEffect(
    () => (isPrepared ? undefined : () => dispatch(closeDeck())),
    [dispatch, isPrepared],
  );
  useEffect(() => {
    if (!isFocused || !takesKeys) return undefined;
    return listenForKeys({
      arrowleft: () => onPress('regret'),
      arrowright: () => onPress('worth_it'),
      arrowdown: () => onPress('neutral'),
      l: () => onPress('later'),
      z: onUndo,
    });
  }, [isFocused, takesKeys, onPress, onUndo]);
  return null;
}
