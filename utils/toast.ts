import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress?: () => void;
}

const SHORT_MS = 3000;

/** With `lasts: 'untilDismissed'`, give it an action. */
export function showToast(
  text: string,
  { action, lasts = SHORT_MS }: { action?: ToastAction; lasts?: number | 'untilDismissed' } = {},
): void {
  Toast.show({
    type: 'notice',
    text1: text,
    props: { action },
    ...(lasts === 'untilDismissed' ? { autoHide: false } : { visibilityTime: lasts }),
  });
}

export function hideToast(): void {
  Toast.hide();
}
