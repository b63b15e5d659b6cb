import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { CORNERS, DURATIONS, SPACE, TOUCH_TARGET } from '@/constants/theme';
import { usePrefersStillness } from '@/utils/platform/motion';
import { themed } from '@/utils/theme';
import type { ToastAction } from '@/utils/toast';

/** Clears the tab bar and the rating buttons. */
const ABOVE_CONTROLS = 112;

function Pill({
  text1,
  props: { action },
  hide,
}: ToastConfigParams<{ action?: ToastAction }>): ReactElement {
  const styles = useStyles();
  return (
    <Row role="alert" style={[styles.pill, !action && styles.untouchable]}>
      <Text variant="label" color="page" style={styles.words}>
        {text1}
      </Text>
      {action && (
        <Tappable
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress?.();
          }}
        >
          <Text variant="control" color="accentTint">
            {action.label}
          </Text>
        </Tappable>
      )}
    </Row>
  );
}

// A hidden toast is not rendered, so that its Undo cannot be reached by keyboard or screen reader.
const CONFIG: ToastConfig = {
  success: () => null,
  notice: (params) => params.isVisible && <Pill {...params} />,
};

// Left to spring away unseen, it would render on every frame, under a finger that may be dragging.
const AT_ONCE = { type: 'timing', duration: 0 } as const;
const RISING = { enter: { ...AT_ONCE, duration: DURATIONS.sheet }, exit: AT_ONCE };

export function Toasts(): ReactElement {
  return (
    <Toast
      config={CONFIG}
      position="bottom"
      animationConfig={usePrefersStillness() ? AT_ONCE : RISING}
      bottomOffset={useSafeAreaInsets().bottom + ABOVE_CONTROLS}
    />
  );
}

const useStyles = themed((colors) => ({
  pill: {
    marginHorizontal: SPACE.gutter,
    paddingHorizontal: SPACE.inCard,
    borderRadius: CORNERS.row,
    backgroundColor: colors.text,
  },
  untouchable: { pointerEvents: 'none' },
  words: { paddingVertical: SPACE.gap },
  action: { minWidth: TOUCH_TARGET, alignItems: 'center' },
}));
