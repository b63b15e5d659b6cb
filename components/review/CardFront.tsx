import {
  createContext,
  useContext,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, StyleSheet, View, type ViewProps } from 'react-native';
import { VERDICTS } from '@/components/shared/verdicts';
import { ShrinkToFit } from '@/components/ui/ShrinkToFit';
import { RATING_NAMES } from '@/constants/copy/common';
import { reviewCopy as copy } from '@/constants/copy/review';
import { SPACE } from '@/constants/theme';
import type { Verdict } from '@/types/vocabulary';

const RATING_ACTIONS = VERDICTS.map((name) => ({ name, label: RATING_NAMES[name] }));

interface TopCard {
  place: number;
  isFocused: boolean;
  /** The regret sheet is open. */
  isAsking: boolean;
  /** A screen reader was on the card before, and would be left with nothing under its focus. */
  takesReader: boolean;
  onRate?: (verdict: Verdict) => void;
}

/** Not props, so that turning a card does not render the animated views again. */
export const TopCardContext = createContext<TopCard>({
  place: 0,
  isFocused: false,
  isAsking: false,
  takesReader: false,
});

interface FrontProps {
  place: number;
  isRateable: boolean;
  children: ReactNode;
}

/** Only the top card is there for a finger or a screen reader. */
export function CardFront({ place, isRateable, children }: FrontProps): ReactElement {
  const view = useRef<View>(null);
  const top = useContext(TopCardContext);
  const isTop = top.isFocused && place === top.place;
  const takesReader = isTop && top.takesReader && !top.isAsking;
  useEffect(() => {
    if (takesReader && view.current)
      AccessibilityInfo.sendAccessibilityEvent(view.current, 'focus');
  }, [takesReader]);
  const rating: ViewProps = {
    accessibilityHint: copy.cardHint,
    accessibilityActions: RATING_ACTIONS,
    onAccessibilityAction({ nativeEvent }) {
      const verdict = VERDICTS.find((name) => name === nativeEvent.actionName);
      if (verdict && isTop) top.onRate?.(verdict);
    },
  };
  const testID = isRateable ? 'top-card' : 'tip-card';
  return (
    <View
      ref={view}
      accessible
      aria-hidden={!isTop}
      testID={isTop ? testID : undefined}
      {...(isRateable && rating)}
      style={[
        styles.front,
        place < top.place ? styles.untouchable : styles.touchable,
        // Behind the sheet, the next purchase must not be taken for the one being asked about.
        top.isAsking && place >= top.place && styles.blank,
      ]}
    >
      <ShrinkToFit style={styles.face}>{children}</ShrinkToFit>
    </View>
  );
}

const styles = StyleSheet.create({
  front: { flex: 1, padding: SPACE.inCard, overflow: 'hidden' },
  face: { alignItems: 'center', gap: 6 },
  blank: { opacity: 0 },
  touchable: { pointerEvents: 'auto' },
  untouchable: { pointerEvents: 'none' },
});
