import type { DOMAttributes } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import type { PressGuard } from '../pressGuard';

export function reportTouchesTo(guard: PressGuard): ViewProps {
  const handlers: DOMAttributes<HTMLElement> = {
    onPointerDown: ({ nativeEvent: { clientX, clientY, timeStamp } }) =>
      guard.touchDown({ x: clientX, y: clientY, at: timeStamp }),
    onPointerUp: ({ nativeEvent }) => guard.touchUp(nativeEvent.timeStamp),
    onKeyDownCapture: () => guard.forgetTouch(),
  };
  return handlers as ViewProps;
}

/** A key's click has no click count, and a screen reader's comes with the button still down. */
export function isByTouch(event: GestureResponderEvent | undefined): boolean {
  const click = event?.nativeEvent;
  return click instanceof MouseEvent && click.detail > 0 && click.buttons === 0;
}
