import { storage } from './asyncStorage';
import { photoLibrary } from './cameraRoll';
import { files } from './disk';
import { documents } from './documents';
import { position } from './geolocation';
import { bitmaps } from './imageManipulator';
import { picker } from './imagePicker';
import { mapbox } from './mapbox';
import { modals } from './modal';
import { permissions } from './permissions';
import { shareSheet } from './share';
import { outputs } from './smallLibraries';
import { database, dropOpenTransactions } from './sqlite';
import { resetParts, system } from './state';
import { captures } from './viewShot';

/** The phone under the app: drive it and inspect it. Each test gets a new one. */
export const phone = {
  files,
  database,
  storage,
  picker,
  library: photoLibrary,
  permissions,
  share: shareSheet,
  documents,
  captures,
  position,
  mapbox,
  modals,
  bitmaps,
  /** `androidApi`, and `languages` in order of preference. */
  system,

  /** The type of each haptic played, such as `notificationSuccess`. */
  get haptics() {
    return outputs.haptics;
  },
  get clipboard() {
    return outputs.clipboard;
  },

  /** The worst that can happen between two launches, short of deleting the app. */
  betweenLaunches() {
    dropOpenTransactions();
    files.wipeTemporary();
    files.moveAppFolder();
  },

  /** Empties all that the app stored. The photo library and saved documents stay. */
  deleteApp: () => resetParts(['disk', 'sqlite', 'storage', 'permissions']),
};
