import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say something that changed away from its focus. */
export function announce(text: string): void {
  // At a lower priority, VoiceOver stops when its focus moves to the next card.
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { priority: 'high' });
}
