import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastAction = { label: string; onPress: () => void };
type ToastKind = 'success' | 'error' | 'info';

export function showToast(
  kind: ToastKind,
  message: string,
  action?: ToastAction,
): void {
  Toast.show({
    type: kind,
    text1: message,
    props: { action },
    visibilityTime: action || kind === 'error' ? 8000 : 3000,
  });
  AccessibilityInfo.announceForAccessibility(message);
}
