import { Linking, Platform } from 'react-native';

export type Place = { name: string; lat: number; lon: number };

/** Opens this app's page in the phone's settings, where permissions are granted. */
export const openSystemSettings = (): Promise<void> => Linking.openSettings();

/** Shows a named pin in the phone's map app. Rejects when the phone has none. */
export async function openInMaps({ name, lat, lon }: Place): Promise<void> {
  const point = `${lat},${lon}`;
  // Android's label ends at a bracket, and its map apps decode the address first.
  const label = encodeURIComponent(
    name.replaceAll('(', '（').replaceAll(')', '）'),
  );
  await Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?ll=${point}&q=${label}`
      : `geo:${point}?q=${point}(${label})`,
  );
}
