import type { GestureResponderEvent } from 'react-native';

export interface Press {
  x: number;
  y: number;
  at: number;
}

let last: Press = { x: 0, y: 0, at: 0 };

export function notePress({ nativeEvent }: GestureResponderEvent): void {
  last = { x: nativeEvent.pageX, y: nativeEvent.pageY, at: Date.now() };
}

/** Where and when a control was last pressed, so that what it opened can tell a double tap. */
export function lastPress(): Press {
  return last;
}
