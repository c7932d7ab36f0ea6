import { Linking } from 'react-native';

/** Opens this app's page in the phone's settings, where permissions are granted. */
export function openSystemSettings(): Promise<void> {
  return Linking.openSettings();
}
