import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';

export type ToastAction = { label: string; onPress: () => unknown };
type ToastKind = 'success' | 'error' | 'info';

let current: { toast: ToastShowParams; until: number } | null = null;

export function showToast(
  kind: ToastKind,
  message: string,
  action?: ToastAction,
): void {
  current = {
    toast: { type: kind, text1: message, props: { action } },
    until: Date.now() + (action || kind === 'error' ? 8000 : 3000),
  };
  resumeToast();
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows the current toast for the time that it has left. */
export function resumeToast(): void {
  if (current && current.until > Date.now()) {
    Toast.show({
      ...current.toast,
      visibilityTime: current.until - Date.now(),
      onHide() {
        current = null;
      },
    });
  }
}
