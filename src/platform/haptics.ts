import { impactAsync, ImpactFeedbackStyle, NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { Vibration } from 'react-native';

/** Stronger than any haptic, so that it is felt through a glove. */
export function buzz(): void {
  Vibration.vibrate(300);
}

/** Says that a touch was taken. */
export function tick(): void {
  impactAsync(ImpactFeedbackStyle.Heavy).catch(() => undefined);
}

/** Tells a surveyor who is looking at the sky that the record is safe. Not every device can. */
export function confirmByTouch(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
