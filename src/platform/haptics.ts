import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

/** Tells a surveyor who is looking at the sky that the record is safe. Not every device can. */
export function confirmByTouch(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
