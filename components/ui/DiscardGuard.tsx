import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactElement } from 'react';
import { common } from '@/constants/copy/common';
import { goBack } from '@/utils/navigation';
import { Question } from './Question';

/** Asks before typed text is lost by leaving the screen, and leaves once the form `isDone`. */
export function DiscardGuard({
  hasChanges,
  isDone,
}: {
  hasChanges: boolean;
  isDone: boolean;
}): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(hasChanges && !isDone, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (isDone) goBack();
  }, [isDone]);
  if (!leaving) return null;
  return (
    <Question
      {...common.discard}
      onConfirm={() => navigation.dispatch(leaving)}
      onClosed={() => setLeaving(undefined)}
    />
  );
}
