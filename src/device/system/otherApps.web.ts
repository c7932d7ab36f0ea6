import { Linking } from 'react-native';

import type * as Phone from './otherApps';

/** A page cannot open the browser's settings. */
export const openSystemSettings: typeof Phone.openSystemSettings =
  async () => {};

export const openInMaps: typeof Phone.openInMaps = ({ lat, lon }) =>
  Linking.openURL(
    `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=16/${lat}/${lon}`,
  );
