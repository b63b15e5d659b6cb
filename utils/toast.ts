import { DeviceEventEmitter } from 'react-native';

export interface ToastAction {
  label: string;
  onPress?: () => void;
}

export interface ToastNotice {
  text: string;
  action?: ToastAction;
  /** When it leaves by itself. */
  until: number;
}

const SHORT_MS = 3000;
const EVENT = 'toast';

/** With `lasts: 'untilDismissed'`, give it an action. */
export function showToast(
  text: string,
  { action, lasts = SHORT_MS }: { action?: ToastAction; lasts?: number | 'untilDismissed' } = {},
): void {
  const until = lasts === 'untilDismissed' ? Infinity : Date.now() + lasts;
  DeviceEventEmitter.emit(EVENT, { text, action, until } satisfies ToastNotice);
}

/** Hides all that are showing. */
export function hideToast(): void {
  DeviceEventEmitter.emit(EVENT);
}

/** The listener is given each new toast, or nothing when all are to go. */
export function onToast(listener: (toast?: ToastNotice) => void): () => void {
  const subscription = DeviceEventEmitter.addListener(EVENT, listener);
  return () => subscription.remove();
}

/**
 * The stack from top to bottom, with one more. Plain toasts replace each other, and nothing replaces
 * one with an action. Those that stay longest lie lowest, so none moves when another's time is up.
 */
export function stacked<Toast extends ToastNotice>(stack: Toast[], added: Toast): Toast[] {
  const kept = stack.filter(({ action }) => action || added.action);
  const depth = ({ action, until }: Toast): number =>
    action ? Math.min(until, Number.MAX_VALUE) : 0;
  return [...kept, added].sort((one, other) => depth(one) - depth(other));
}
