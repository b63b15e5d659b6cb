import type { GestureResponderEvent, ViewProps } from 'react-native';
import type { PressGuard } from '../pressGuard';

/** Props for the outermost view. Touches in a modal reach it too, by way of React's tree. */
export function reportTouchesTo(guard: PressGuard): ViewProps {
  const lift = ({ nativeEvent }: GestureResponderEvent): void =>
    guard.touchUp(nativeEvent.timestamp);
  return {
    onTouchStart: ({ nativeEvent: { pageX, pageY, timestamp } }) =>
      guard.touchDown({ x: pageX, y: pageY, at: timestamp }),
    onTouchEnd: lift,
    // A gesture that is recognised, such as a tap on a card, cancels the touch.
    onTouchCancel: lift,
  };
}

/** A press by a keyboard or a screen reader has no spot. */
export function isByTouch(event: GestureResponderEvent | undefined): boolean {
  return event?.nativeEvent?.pageX !== undefined;
}
