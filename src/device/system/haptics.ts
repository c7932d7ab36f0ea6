import { trigger } from 'react-native-haptic-feedback';

export function playSuccessHaptic(): void {
  trigger('notificationSuccess');
}

export function playLightHaptic(): void {
  trigger('impactLight');
}
