import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

const LONG_VISIBILITY_MS = 6000;

export function showErrorToast(message: string): void {
  Toast.show({ type: 'error', text1: message, visibilityTime: LONG_VISIBILITY_MS });
}

/** A toast with an `action`, such as undo, stays longer and appears within reach of the thumb. */
export function showSuccessToast(message: string, action?: ToastAction): void {
  Toast.show({
    type: 'success',
    text1: message,
    ...(action && { props: { action }, position: 'bottom', visibilityTime: LONG_VISIBILITY_MS }),
  });
}
