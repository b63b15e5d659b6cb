import { createAction } from '@reduxjs/toolkit';
import { useIsFocused } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import {
  Activity,
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Platform } from 'react-native';
import { useAppDispatch } from '@/store/hooks';
import { useAfterPaint } from '@/utils/useAfterPaint';

type Transition = 'transitionStart' | 'transitionEnd';

interface Transitions {
  addListener(
    type: Transition,
    listener: (event: { data: { closing: boolean } }) => void,
  ): () => void;
}

const screenShown = createAction('screenShown');

/** A phone shows a screen without the focus while another slides over it, or is swiped off it. */
const OnDisplayContext = createContext(false);

export function UntilCovered({
  navigation,
  staysUnder,
  children,
}: {
  navigation: Transitions;
  /** For the stack's first screen: a route that does not count as covering it. */
  staysUnder?: string;
  children: ReactNode;
}): ReactElement {
  const [isOnDisplay, setIsOnDisplay] = useState(Platform.OS !== 'web');
  useEffect(() => {
    const stops = [
      navigation.addListener(
        'transitionStart',
        ({ data }) => !data.closing && setIsOnDisplay(true),
      ),
      navigation.addListener('transitionEnd', ({ data }) => setIsOnDisplay(!data.closing)),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
  const stays = useNavigationState(
    ({ routes }) => routes.length === 2 && routes[1]?.name === staysUnder,
  );
  return <OnDisplayContext value={isOnDisplay || stays}>{children}</OnDisplayContext>;
}

/**
 * Keeps hidden screens from slowing the one in sight. A hidden screen keeps its state but not its
 * effects, so it hears nothing from the store. A navigator must not be hidden: it needs its effects.
 */
export function WhileFocused({
  isOtherTab = false,
  children,
}: {
  isOtherTab?: boolean;
  children: ReactNode;
}): ReactElement {
  const dispatch = useAppDispatch();
  const isOnDisplay = useContext(OnDisplayContext) && !isOtherTab;
  const isShown = useIsFocused() || isOnDisplay;
  // React subscribes the screen again, but does not look for changes that it missed. Any action does.
  useEffect(() => {
    if (isShown) dispatch(screenShown());
  }, [dispatch, isShown]);
  // Hiding walks the whole screen, so the one that takes its place is painted first.
  const wasShown = useAfterPaint(isShown, isShown);
  return <Activity mode={isShown || wasShown ? 'visible' : 'hidden'}>{children}</Activity>;
}
