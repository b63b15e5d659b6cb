import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/constants/theme';
import { SheetToasts } from './Toasts';

interface Occupant {
  title: string;
  close: () => void;
}

const OccupyContext = createContext<((occupant: Occupant) => void) | undefined>(undefined);

function NativeWindow({ children }: { children: ReactNode }): ReactElement {
  const [occupant, occupy] = useState<Occupant>();
  const { top } = useSafeAreaInsets();
  // The sheet makes room only for a keyboard that opens after it. A browser moves the focus itself.
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={occupant?.title}
      onRequestClose={() => occupant?.close()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS !== 'web'}
        style={[styles.frame, { paddingTop: top + SPACE.gutter }]}
      >
        <OccupyContext value={occupy}>{children}</OccupyContext>
      </KeyboardAvoidingView>
      <SheetToasts />
    </Modal>
  );
}

/**
 * The modal that a sheet is shown in. Put one around sheets that follow each other, and they share
 * it: iOS does not present a modal while it is dismissing another.
 */
export function SheetWindow({ children }: { children: ReactNode }): ReactNode {
  return useContext(OccupyContext) ? children : <NativeWindow>{children}</NativeWindow>;
}

/** Names the window after the sheet in it, and has Back and Escape close that sheet. */
export function useOccupyWindow(title: string, close: () => void): void {
  const occupy = useContext(OccupyContext);
  useLayoutEffect(() => occupy?.({ title, close }), [occupy, title, close]);
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
});
