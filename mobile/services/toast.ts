import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastOptions {
  message: string;
  actionLabel?: string;
  onAction?: () => void;
  tone?: 'neutral' | 'success' | 'warning' | 'error';
}

/** Replaces the toast on screen. One with an action or bad news stays longer. */
export function showToast(options: ToastOptions): void {
  const lingers = options.onAction !== undefined || options.tone === 'error' || options.tone === 'warning';
  Toast.show({ type: 'notice', props: options, visibilityTime: lingers ? 6000 : 4000 });
  // Does nothing in a browser, where the toast is an alert.
  AccessibilityInfo.announceForAccessibility(options.message);
}

export function hideToast(): void {
  Toast.hide();
}
