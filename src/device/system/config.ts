import { Platform } from 'react-native';

/** A test keeps it equal to package.json's and the native projects'. */
export const APP_VERSION = '1.0.0';

// The bundler replaces each `process.env.EXPO_PUBLIC_…` with its value at build time.

/** Debug builds only: metro.config.js refuses a release without an HTTPS address. */
const DEVELOPMENT_SERVER = __DEV__ ? 'http://localhost:8787' : '';

/** Without a closing slash. Empty in the browser, where the server also serves the app. */
export const serverUrl: string =
  Platform.OS === 'web'
    ? ''
    : (process.env.EXPO_PUBLIC_SERVER_URL || DEVELOPMENT_SERVER).replace(
        /\/+$/,
        '',
      );

export const mapboxToken: string | null =
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN || null;

/** Google Play may refuse the permission that discovery needs, so a build can leave it out. */
export const discoveryEnabled: boolean =
  process.env.EXPO_PUBLIC_PHOTO_DISCOVERY !== 'off';
