import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function confirmHaptic(): void {
  // Some phones have no haptic engine, and nothing depends on the tap being felt.
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
