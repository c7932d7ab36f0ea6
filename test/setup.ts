import { PhoneFormData } from './fakes/formData';
import { resetParts, system } from './fakes/state';

// The native libraries are replaced, never the app's own modules.
jest.mock('@dr.pogodin/react-native-fs', () => require('./fakes/fs').library);
jest.mock(
  '@react-native-async-storage/async-storage',
  () => require('./fakes/asyncStorage').library,
);
jest.mock(
  '@react-native-camera-roll/camera-roll',
  () => require('./fakes/cameraRoll').library,
);
jest.mock(
  '@react-native-clipboard/clipboard',
  () => require('./fakes/smallLibraries').clipboard,
);
jest.mock(
  '@react-native-community/geolocation',
  () => require('./fakes/geolocation').library,
);
jest.mock(
  '@react-native-documents/picker',
  () => require('./fakes/documents').library,
);
jest.mock('@rnmapbox/maps', () => require('./fakes/mapbox').load());
jest.mock('expo-crypto', () => require('./fakes/smallLibraries').crypto);
jest.mock(
  'expo-image-manipulator',
  () => require('./fakes/imageManipulator').library,
);
jest.mock('expo-sqlite', () => require('./fakes/sqlite').library);
jest.mock(
  'react-native-haptic-feedback',
  () => require('./fakes/smallLibraries').hapticFeedback,
);
jest.mock(
  'react-native-image-picker',
  () => require('./fakes/imagePicker').library,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-localize',
  () => require('./fakes/smallLibraries').localize,
);
jest.mock(
  'react-native-permissions',
  () => require('./fakes/permissions').library,
);
jest.mock('react-native-share', () => require('./fakes/share').library);
jest.mock('react-native-view-shot', () => require('./fakes/viewShot').library);
jest.mock(
  'react-native-zip-archive',
  () => require('./fakes/zipArchive').library,
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native/Libraries/Modal/Modal', () => require('./fakes/modal'));

jest.mock('react-native/Libraries/Utilities/Platform', () => {
  const actual = jest.requireActual(
    'react-native/Libraries/Utilities/Platform',
  );
  Object.defineProperty(actual.default, 'Version', {
    get: () =>
      actual.default.OS === 'ios'
        ? '18.0'
        : require('./fakes/state').system.androidApi,
  });
  return actual;
});

globalThis.FormData = PhoneFormData;

// Node has these and Hermes does not, so code that needs one must fail here too.
const MISSING_IN_HERMES = [
  [Array.prototype, 'toSorted'],
  [Object, 'groupBy'],
  [Map, 'groupBy'],
  [Intl, 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  [globalThis, 'crypto'],
] as const;
for (const [owner, ...names] of MISSING_IN_HERMES) {
  names.forEach(name => delete owner[name]);
}

beforeEach(() => resetParts());
afterEach(() => expect(system.crashes).toEqual([]));
