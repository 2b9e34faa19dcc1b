import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

const LONG_VISIBILITY_MS = 6000;

function showToast(message: string, options: ToastShowParams): void {
  Toast.show({ text1: message, ...options });
  // VoiceOver has no live regions.
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(message: string): void {
  showToast(message, { type: 'error', visibilityTime: LONG_VISIBILITY_MS });
}

/** A toast with an `action`, such as undo, stays longer and appears within reach of the thumb. */
export function showSuccessToast(message: string, action?: ToastAction): void {
  showToast(message, {
    type: 'success',
    ...(action && { props: { action }, position: 'bottom', visibilityTime: LONG_VISIBILITY_MS }),
  });
}
