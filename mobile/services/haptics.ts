import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// Not every device can vibrate.
const attempt = (feedback: Promise<void>): void => void feedback.catch(() => {});

export const haptics = {
  /** Selecting, or crossing a threshold. */
  light: () => attempt(impactAsync(ImpactFeedbackStyle.Light)),
  /** Committing a change. */
  medium: () => attempt(impactAsync(ImpactFeedbackStyle.Medium)),
  /** Completing work. */
  success: () => attempt(notificationAsync(NotificationFeedbackType.Success)),
};
