import {
  createContext,
  useContext,
  useEffect,
  useRef,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  AccessibilityInfo,
  ScrollView,
  StyleSheet,
  TouchableWithoutFeedback,
  View,
  type ViewProps,
} from 'react-native';
import { VERDICTS } from '@/components/shared/verdicts';
import { useMeantPress } from '@/components/ui/GuardedView';
import { Text } from '@/components/ui/Text';
import { RATING_NAMES } from '@/constants/copy/common';
import { reviewCopy as copy } from '@/constants/copy/review';
import { SPACE, TEXT_STEPS } from '@/constants/theme';
import type { Verdict } from '@/types/vocabulary';
import { SCROLLS_UPRIGHT_ONLY } from '@/utils/platform/claimTouches';

const RATING_ACTIONS = VERDICTS.map((name) => ({ name, label: RATING_NAMES[name] }));
/** With this as `onLongPress`, a finger that rests on the card while its owner thinks is no tap. */
const doNothing = (): void => undefined;

export interface TopCard {
  place: number;
  /** The regret sheet is open. */
  isAsking: boolean;
  /** A screen reader was on the card before, and would be left with nothing under its focus. */
  takesReader: boolean;
  /** False once the latest touch has become a drag. */
  isTap: () => boolean;
  onAnswer: (verdict: Verdict, how?: { byReader: boolean }) => void;
}

/** Not props, so that turning a card does not render the animated views again. */
export const TopCardContext = createContext<TopCard | null>(null);

export function useTopCard(): TopCard {
  const top = useContext(TopCardContext);
  if (!top) throw new Error('A card was rendered outside the deck.');
  return top;
}

/** Centred, and enlarged no more than a control's label is. */
export function CardText(props: ComponentProps<typeof Text>): ReactElement {
  const { cap } = TEXT_STEPS.label;
  const isCapped = TEXT_STEPS[props.variant ?? 'body'].cap > cap;
  return (
    <Text
      centered
      maxFontSizeMultiplier={isCapped ? cap : undefined}
      {...props}
      style={[styles.line, props.style]}
    />
  );
}

interface Props {
  place: number;
  isRateable: boolean;
  /** A tap on this answers the card, and a screen reader reads it as one. */
  children?: ReactNode;
  /** What has controls of its own. A tap on it answers nothing. */
  footer?: ReactNode;
  /** One round button, over the top of the card. */
  corner?: ReactNode;
}

/** Only the top card is there for a finger or a screen reader. What does not fit on it scrolls. */
export function CardFront({ place, isRateable, children, footer, corner }: Props): ReactElement {
  const face = useRef<View>(null);
  const top = useTopCard();
  const isTop = place === top.place;
  const takesReader = isTop && top.takesReader && !top.isAsking;
  useEffect(() => {
    if (takesReader && face.current)
      AccessibilityInfo.sendAccessibilityEvent(face.current, 'focus');
  }, [takesReader]);
  const tap = useMeantPress(() => isTop && top.onAnswer('neutral'));
  const rating: ViewProps = {
    accessibilityHint: copy.cardHint,
    accessibilityActions: RATING_ACTIONS,
    onAccessibilityAction({ nativeEvent }) {
      const verdict = VERDICTS.find((name) => name === nativeEvent.actionName);
      if (verdict && isTop) top.onAnswer(verdict, { byReader: true });
    },
  };
  // In a browser, this keeps the Tab key off the controls of the cards beneath.
  const controls = { inert: !isTop };
  const testID = isRateable ? 'top-card' : 'tip-card';
  return (
    <ScrollView
      aria-hidden={!isTop}
      testID={isTop ? testID : undefined}
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
      style={[
        styles.front,
        place < top.place ? styles.untouchable : styles.touchable,
        // Behind the sheet, the next purchase must not be taken for the one being asked about.
        top.isAsking && place >= top.place && styles.blank,
      ]}
    >
      {/* A Pressable would render again as each drag begins. */}
      <TouchableWithoutFeedback
        accessible={false}
        focusable={false}
        onPress={(event) => top.isTap() && tap(event)}
        onLongPress={doNothing}
      >
        <View style={styles.tapArea}>
          <View ref={face} accessible {...(isRateable && rating)} style={styles.face}>
            {children}
          </View>
        </View>
      </TouchableWithoutFeedback>
      {corner && (
        <View {...controls} style={styles.corner}>
          {corner}
        </View>
      )}
      {footer && (
        <View {...controls} style={styles.footer}>
          {footer}
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  front: { flex: 1, marginBottom: SPACE.gap, ...SCROLLS_UPRIGHT_ONLY },
  content: { flexGrow: 1 },
  tapArea: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.inCard,
    paddingVertical: SPACE.tight,
  },
  face: { alignItems: 'center', gap: 4 },
  corner: { position: 'absolute', top: SPACE.tight, end: SPACE.tight },
  footer: { paddingHorizontal: SPACE.inCard, gap: SPACE.tight },
  // A name without spaces has to break too.
  line: { flexShrink: 0, maxWidth: '100%' },
  blank: { opacity: 0 },
  touchable: { pointerEvents: 'auto' },
  untouchable: { pointerEvents: 'none' },
});
