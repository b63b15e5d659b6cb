import { createContext, useCallback, useRef, type ReactElement } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { SPACE } from '@/constants/theme';

/** Scrolls the nearest `Scroller` to one of its views. */
export const RevealContext = createContext<(view: View) => void>(() => undefined);

/** React Native's types leave out this method, which every platform has. */
type ScrollHandle = ScrollView & { getInnerViewRef(): View };

/** A scroll view that its fields can move. */
export function Scroller(props: ScrollViewProps): ReactElement {
  const scroll = useRef<ScrollHandle>(null);
  // To the top, which is the one place that a keyboard about to open will not cover.
  const reveal = useCallback((view: View) => {
    if (!scroll.current) return;
    view.measureLayout(scroll.current.getInnerViewRef(), (_left, top) =>
      scroll.current?.scrollTo({ y: Math.max(0, top - SPACE.gap), animated: false }),
    );
  }, []);
  return (
    <RevealContext value={reveal}>
      <ScrollView ref={scroll} keyboardShouldPersistTaps="handled" {...props} />
    </RevealContext>
  );
}
