import { AccessibilityInfo } from 'react-native';

import Toast from 'react-native-toast-message';

import { translateError } from '../../locale';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export function showToast(
  message: string,
  { action, isError }: { action?: ToastAction; isError?: boolean } = {},
): void {
  Toast.show({
    type: 'message',
    text1: message,
    props: { action, isError },
    visibilityTime: action ? 6000 : 3500,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(translateError(error), { isError: true });
}
