import { isAllowed, prompt } from './permissions';
import { phonePart } from './state';

// @react-native-community/geolocation

export const position = phonePart('position', () => ({
  /** Where the phone is, or why it cannot tell. */
  fix: 'unavailable' as
    { lat: number; lon: number } | 'unavailable' | 'timeout',
  asksItself: true,
}));

export const library = {
  __esModule: true,
  default: {
    setRNConfiguration({ skipPermissionRequests }) {
      position.asksItself = !skipPermissionRequests;
    },
    async getCurrentPosition(found, failed) {
      if (position.asksItself) {
        prompt('location');
      }
      const { fix } = position;
      if (!isAllowed('location')) {
        failed({ code: 1, message: 'Location permission was not granted.' });
      } else if (typeof fix === 'string') {
        failed({ code: fix === 'timeout' ? 3 : 2, message: fix });
      } else {
        found({
          coords: { latitude: fix.lat, longitude: fix.lon, accuracy: 2000 },
        });
      }
    },
  },
};
