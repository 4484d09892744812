import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import type { HapticKind } from './types';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(kind: HapticKind): void {
  // A device without a vibrator must not fail the action that the feedback accompanies.
  HAPTIC_PLAYERS[kind]().catch((error: unknown) => {
    console.warn(`Haptic feedback of kind "${kind}" failed`, error);
  });
}
