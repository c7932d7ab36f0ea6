import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export type ToastAction = { label: string; onPress: () => unknown };

export type CurrentToast = {
  kind: 'success' | 'error' | 'info';
  message: string;
  action?: ToastAction;
  hideAt: number;
};

export const useToast = create<{ toast: CurrentToast | null }>(() => ({
  toast: null,
}));

export function showToast(
  kind: CurrentToast['kind'],
  message: string,
  action?: ToastAction,
): void {
  const hideAt = Date.now() + (action || kind === 'error' ? 8000 : 3000);
  useToast.setState({ toast: { kind, message, action, hideAt } });
  AccessibilityInfo.announceForAccessibility(message);
}

export const hideToast = (): void => useToast.setState({ toast: null });
