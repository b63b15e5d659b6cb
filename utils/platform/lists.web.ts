import { InteractionManager } from 'react-native';

const FRAME_MS = 16;

/**
 * Without a deadline, a long list draws its next rows only once the browser reports idle time. That
 * may never come, and the list then seems to end early.
 */
export function keepListsDrawing(): void {
  InteractionManager.setDeadline(FRAME_MS);
}
