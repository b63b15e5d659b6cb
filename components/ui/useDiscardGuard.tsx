import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactNode } from 'react';
import { common } from '@/constants/copy/common';
import { goBack } from '@/utils/navigation';
import { Question } from './Question';

export interface DiscardGuard {
  /** To be rendered by the screen. */
  question: ReactNode;
  /** Does the form's last piece of work, once however often it is tapped, and leaves unasked. */
  finish(work?: () => void): void;
}

/** Asks before typed text is lost by leaving the screen. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  // Not state, so that a form on its way out is not rendered again first.
  const isFinished = useRef(false);
  usePreventRemove(hasChanges, ({ data }) => {
    if (isFinished.current) navigation.dispatch(data.action);
    else setLeaving(data.action);
  });
  return {
    question: leaving && (
      <Question
        {...common.discard}
        onConfirm={() => navigation.dispatch(leaving)}
        onClosed={() => setLeaving(undefined)}
      />
    ),
    finish(work) {
      if (isFinished.current) return;
      isFinished.current = true;
      work?.();
      goBack();
    },
  };
}
