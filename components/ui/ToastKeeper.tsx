import { useFocusEffect } from 'expo-router';
import {
  createContext,
  startTransition,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, View, type ViewProps } from 'react-native';
import { onToast, stacked, type ToastNotice } from '@/utils/toast';

export type StackedToast = ToastNotice & { id: number };

interface ToastState {
  toasts: StackedToast[];
  /** The id of the sheet that was opened last, while any is open. */
  topSheet?: string;
  /** The height of the open screen's bottom controls, where it has said so. */
  controlsHeight: number;
}

interface ToastControls {
  remove(toast: StackedToast): void;
  addSheet(id: string): () => void;
  setControlsHeight(height: number): void;
}

export const ToastStateContext = createContext<ToastState>({ toasts: [], controlsHeight: 0 });
export const ToastControlsContext = createContext<ToastControls | undefined>(undefined);

/** Holds the toasts, so that they outlive the sheet that they were first shown in. */
export function ToastKeeper({ children }: { children: ReactNode }): ReactElement {
  const [toasts, setToasts] = useState<StackedToast[]>([]);
  const [sheets, setSheets] = useState<string[]>([]);
  const [controlsHeight, setControlsHeight] = useState(0);

  useEffect(() => {
    let count = 0;
    return onToast((toast) => {
      if (!toast) return setToasts([]);
      const added = { ...toast, id: count++ };
      // What the toast tells of is drawn first.
      startTransition(() => setToasts((stack) => stacked(stack, added)));
      // A browser reads out an alert by itself; a phone does not.
      AccessibilityInfo.announceForAccessibility(toast.text);
    });
  }, []);

  const controls = useMemo<ToastControls>(
    () => ({
      remove(toast) {
        const now = Date.now();
        setToasts((stack) => stack.filter((it) => it !== toast && it.until > now));
      },
      addSheet(id) {
        setSheets((all) => [...all, id]);
        return () => setSheets((all) => all.filter((it) => it !== id));
      },
      setControlsHeight,
    }),
    [],
  );
  return (
    <ToastControlsContext value={controls}>
      <ToastStateContext value={{ toasts, topSheet: sheets.at(-1), controlsHeight }}>
        {children}
      </ToastStateContext>
    </ToastControlsContext>
  );
}

/** A view for the controls at the bottom of a screen. Toasts stay above it. */
export function ClearOfToasts(props: ViewProps): ReactElement {
  const controls = useContext(ToastControlsContext);
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      controls?.setControlsHeight(height);
      return () => controls?.setControlsHeight(0);
    }, [controls, height]),
  );
  return <View {...props} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} />;
}
