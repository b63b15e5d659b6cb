import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Animated,
  Easing,
  PanResponder,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, CORNERS, DURATIONS, SPACE } from '@/constants/theme';
import { usePrefersStillness } from '@/utils/platform/motion';
import { themed } from '@/utils/theme';
import { FieldInSight } from './FieldInSight';
import { useMeantPress, usePressGuard } from './GuardedView';
import { Column, Row } from './Layout';
import { StandingWarning } from './Notice';
import { Scroller } from './Scroller';
import { SheetWindow, useOccupyWindow } from './SheetWindow';
import { Text } from './Text';

const DISMISS_DISTANCE = 70;
const useNativeDriver = Platform.OS !== 'web';

/**
 * Slides the sheet away, and then runs `afterwards` or the sheet's `onClosed`. With `byItself`, the
 * user did not ask for that and may be about to press something on it.
 */
export type CloseSheet = (afterwards?: () => void, how?: { byItself: boolean }) => void;

interface Props {
  title: string;
  subtitle?: string;
  testID?: string;
  /** The owner stops rendering the sheet. */
  onClosed: () => void;
  action?: (close: CloseSheet) => ReactNode;
  children: (close: CloseSheet) => ReactNode;
}

function Panel({ title, subtitle, testID, onClosed, action, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isStill = usePrefersStillness();
  const [shown] = useState(() => new Animated.Value(0));
  const [closing, setClosing] = useState<{ afterwards?: () => void; byItself?: boolean }>();
  const [isScrolled, setIsScrolled] = useState(false);
  const [isDragged, setIsDragged] = useState(false);
  const guard = usePressGuard();
  const area = useRef<LayoutRectangle>(undefined);
  const close = useCallback<CloseSheet>(
    (afterwards, how) => setClosing((earlier) => earlier ?? { afterwards, ...how }),
    [],
  );
  const finish = useEffectEvent(() => (closing?.afterwards ?? onClosed)());

  useOccupyWindow(title, close);
  // Counted from when it is gone, however long the render that removes it takes.
  const leave = useEffectEvent(() => {
    if (closing?.byItself && area.current) guard.vacate(area.current);
  });
  useEffect(() => () => leave(), []);
  useEffect(() => {
    Animated.timing(shown, {
      toValue: closing ? 0 : 1,
      duration: DURATIONS.sheet,
      easing: closing ? Easing.in(Easing.quad) : Easing.out(Easing.cubic),
      useNativeDriver,
    }).start();
    if (!closing) return undefined;
    const timer = setTimeout(() => finish(), DURATIONS.sheet);
    return () => clearTimeout(timer);
  }, [closing, shown]);

  const drag = useMemo(() => {
    const settle = (): void => {
      setIsDragged(false);
      Animated.timing(shown, { toValue: 1, duration: DURATIONS.tap, useNativeDriver }).start();
    };
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
        !isScrolled && dy > 8 && dy > Math.abs(dx),
      // The sheet moves with the mouse, so a drag that began on a chip would end as its click.
      onPanResponderGrant: () => setIsDragged(true),
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_event, { dy }) => shown.setValue(1 - Math.max(0, dy) / height),
      onPanResponderRelease: (_event, { dy }) =>
        dy > DISMISS_DISTANCE ? setClosing({}) : settle(),
      onPanResponderTerminate: settle,
    });
  }, [height, isScrolled, shown]);

  const motion = isStill
    ? { opacity: shown }
    : {
        transform: [
          { translateY: shown.interpolate({ inputRange: [0, 1], outputRange: [height, 0] }) },
        ],
      };
  return (
    <>
      <Animated.View
        testID={testID}
        accessibilityViewIsModal
        onAccessibilityEscape={() => close()}
        onLayout={({ nativeEvent }) => (area.current = nativeEvent.layout)}
        {...drag.panHandlers}
        style={[
          styles.sheet,
          { paddingBottom: insets.bottom },
          motion,
          (closing || isDragged) && styles.inert,
        ]}
      >
        {/* A touch that nothing claims goes to the modal, and the sheet would hear of no drag. */}
        <View testID="sheet-handle" onStartShouldSetResponder={() => true}>
          <View style={styles.handle} />
          <Row style={styles.header}>
            <Column gap={0} grow>
              <Text variant="subtitle" role="heading" aria-level={2}>
                {title}
              </Text>
              {subtitle && (
                <Text variant="control" color="textMuted" numberOfLines={2}>
                  {subtitle}
                </Text>
              )}
            </Column>
            {action?.(close)}
          </Row>
        </View>
        <Scroller
          alwaysBounceVertical={false}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
          contentContainerStyle={styles.content}
        >
          <FieldInSight />
          <StandingWarning />
          {children(close)}
        </Scroller>
      </Animated.View>
      {/* After the sheet, so that focus starts in the sheet; drawn under it. */}
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, { opacity: shown }]}>
        <Pressable
          testID="sheet-backdrop"
          accessible={false}
          tabIndex={-1}
          onPress={useMeantPress(close)}
          style={styles.fill}
        />
      </Animated.View>
    </>
  );
}

export function Sheet(props: Props): ReactElement {
  return (
    <SheetWindow>
      <Panel {...props} />
    </SheetWindow>
  );
}

const useStyles = themed((colors) => ({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  sheet: {
    zIndex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: CORNERS.card,
    borderTopRightRadius: CORNERS.card,
    userSelect: 'none',
  },
  inert: { pointerEvents: 'box-only' },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: 3,
    marginVertical: SPACE.tight,
    backgroundColor: colors.line,
  },
  header: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.tight },
  content: {
    paddingHorizontal: SPACE.gutter,
    paddingTop: 4,
    paddingBottom: SPACE.gutter,
    gap: SPACE.inCard,
  },
}));
