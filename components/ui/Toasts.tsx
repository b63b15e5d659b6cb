import { useContext, useEffect, useId, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastPosition } from 'react-native-toast-message';
import { COLUMN_WIDTH, CORNERS, DURATIONS, SPACE, TOUCH_TARGET } from '@/constants/theme';
import { usePrefersStillness } from '@/utils/platform/motion';
import { themed } from '@/utils/theme';
import { hideToast } from '@/utils/toast';
import { usePressGuard } from './GuardedView';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { ToastControlsContext, ToastStateContext, type StackedToast } from './ToastKeeper';

/** Clears the tab bar, or a screen's main button. */
const USUAL_CONTROLS_HEIGHT = 104;
const MOST_SHOWN = 3;

function Pill({ toast }: { toast: StackedToast }): ReactElement {
  const styles = useStyles();
  const guard = usePressGuard();
  const controls = useContext(ToastControlsContext);
  const view = useRef<View>(null);
  const { text, action } = toast;
  useEffect(() => {
    if (toast.until === Infinity) return undefined;
    const timer = setTimeout(() => {
      // Presses go through a plain toast, so none is aimed at it.
      if (toast.action && view.current) guard.vacate(view.current.getBoundingClientRect());
      controls?.remove(toast);
    }, toast.until - Date.now());
    return () => clearTimeout(timer);
  }, [toast, guard, controls]);
  return (
    <View ref={view} role="alert" style={[styles.pill, !action && styles.untouchable]}>
      <Text variant="label" color="page" style={styles.words}>
        {text}
      </Text>
      {action && (
        <Tappable
          style={styles.action}
          onPress={() => {
            controls?.remove(toast);
            action.onPress?.();
          }}
        >
          <Text variant="control" color="accentTint">
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

function Pills(): ReactElement[] {
  const { toasts } = useContext(ToastStateContext);
  const newest = [...toasts].sort((one, other) => other.id - one.id).slice(0, MOST_SHOWN);
  return toasts
    .filter((toast) => newest.includes(toast))
    .map((toast) => <Pill key={toast.id} toast={toast} />);
}

// The library shows one toast at a time, so the whole stack is its one toast.
const CONFIG: ToastConfig = { stack: ({ isVisible }) => isVisible && <Pills /> };

function Stack({ position }: { position: ToastPosition }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { controlsHeight } = useContext(ToastStateContext);
  const duration = usePrefersStillness() ? 0 : DURATIONS.sheet;
  useEffect(() => {
    Toast.show({
      position,
      topOffset: top,
      bottomOffset: bottom + Math.max(controlsHeight, USUAL_CONTROLS_HEIGHT) + SPACE.tight,
      autoHide: false,
      animationConfig: { type: 'timing', duration },
      onHide: hideToast,
    });
  }, [position, top, bottom, controlsHeight, duration]);
  return <Toast config={CONFIG} type="stack" />;
}

/** The app's toasts, while no sheet is open. */
export function Toasts(): ReactElement | null {
  const { toasts, topSheet } = useContext(ToastStateContext);
  return toasts.length > 0 && !topSheet ? <Stack position="bottom" /> : null;
}

/** A modal covers the app's toasts, so it shows them itself, above its sheet. */
export function SheetToasts(): ReactElement | null {
  const id = useId();
  const controls = useContext(ToastControlsContext);
  const { toasts, topSheet } = useContext(ToastStateContext);
  useEffect(() => controls?.addSheet(id), [controls, id]);
  return toasts.length > 0 && topSheet === id ? <Stack position="top" /> : null;
}

const useStyles = themed((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    maxWidth: COLUMN_WIDTH,
    marginTop: SPACE.tight,
    marginHorizontal: SPACE.gutter,
    paddingHorizontal: SPACE.inCard,
    borderRadius: CORNERS.row,
    backgroundColor: colors.text,
  },
  untouchable: { pointerEvents: 'none' },
  words: { paddingVertical: SPACE.gap },
  action: { minWidth: TOUCH_TARGET, alignItems: 'center' },
}));
