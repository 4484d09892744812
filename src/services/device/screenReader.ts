import { AccessibilityInfo } from 'react-native';

export function announceText(text: string): void {
  // Without `queue`, iOS cuts off the current speech, so only a form's last error would be heard.
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
