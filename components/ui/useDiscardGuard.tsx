import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { common } from '@/constants/copy/common';
import { goBack } from '@/utils/navigation';
import { Question } from './Question';

export interface DiscardGuard {
  /** To be rendered by the screen, which is guarded only then. */
  question: ReactNode;
  /** Does the form's last piece of work, once however often it is tapped, and leaves unasked. */
  finish(work?: () => void): void;
}

interface Props {
  hasChanges: boolean;
  isFinished: RefObject<boolean>;
}

/** Apart from the form, which the navigator's updates would otherwise render again. */
function DiscardQuestion({ hasChanges, isFinished }: Props): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => {
    if (isFinished.current) navigation.dispatch(data.action);
    else setLeaving(data.action);
  });
  return (
    leaving && (
      <Question
        {...common.discard}
        onConfirm={() => navigation.dispatch(leaving)}
        onClosed={() => setLeaving(undefined)}
      />
    )
  );
}

/** Asks before typed text is lost by leaving the screen. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  // Not state, so that a form on its way out is not rendered again first.
  const isFinished = useRef(false);
  return {
    question: <DiscardQuestion hasChanges={hasChanges} isFinished={isFinished} />,
    finish(work) {
      if (isFinished.current) return;
      isFinished.current = true;
      work?.();
      goBack();
    },
  };
}
