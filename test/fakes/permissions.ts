import { isIos, phonePart, system } from './state';

// react-native-permissions, and the state that the other fakes consult.

/** `addPhotos` is add-only access on iOS, and writing to storage up to Android 9. */
type Topic = 'photos' | 'addPhotos' | 'photoLocation' | 'location';
type Answer = 'granted' | 'limited' | 'refused';

const state = phonePart('permissions', () => ({
  given: {} as Partial<Record<Topic, Answer>>,
  answers: {} as Partial<Record<Topic, Answer>>,
  requested: [] as string[],
}));

/** Each permission's topic, and the Android API levels on which it has an effect. */
const KNOWN: Record<string, [Topic, from?: number, to?: number]> = {
  'ios.permission.PHOTO_LIBRARY': ['photos'],
  'ios.permission.PHOTO_LIBRARY_ADD_ONLY': ['addPhotos'],
  'ios.permission.LOCATION_WHEN_IN_USE': ['location'],
  'android.permission.READ_EXTERNAL_STORAGE': ['photos', 0, 32],
  'android.permission.READ_MEDIA_IMAGES': ['photos', 33],
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED': ['photos', 34],
  'android.permission.WRITE_EXTERNAL_STORAGE': ['addPhotos', 0, 29],
  'android.permission.ACCESS_MEDIA_LOCATION': ['photoLocation', 29],
  'android.permission.ACCESS_COARSE_LOCATION': ['location'],
};

export const given = (topic: Topic) => state.given[topic];

export const isAllowed = (topic: Topic) =>
  given(topic) === 'granted' || given(topic) === 'limited';

/** The system asks once; after that only its settings change the answer. */
export function prompt(topic: Topic) {
  return (state.given[topic] ??= state.answers[topic] ?? 'granted');
}

function status(permission: string, asking: boolean) {
  const [topic, from = 0, to = Infinity] = KNOWN[permission] ?? [];
  if (
    !topic ||
    permission.startsWith('ios') !== isIos ||
    system.androidApi < from
  ) {
    return 'unavailable';
  }
  // Android tells `blocked` from `denied` only in answer to a request.
  const refusal = isIos || asking ? 'blocked' : 'denied';
  if (system.androidApi > to) {
    return refusal;
  }
  const answer = asking ? prompt(topic) : given(topic);
  if (answer === 'limited' && !isIos) {
    return permission.endsWith('USER_SELECTED') ? 'granted' : 'denied';
  }
  return answer === 'refused' ? refusal : (answer ?? 'denied');
}

const check = async (permission: string) => status(permission, false);

async function request(permission: string) {
  state.requested.push(permission);
  return status(permission, true);
}

const forEach = (ask: typeof check) => async (names: string[]) =>
  Object.fromEntries(
    await Promise.all(names.map(async name => [name, await ask(name)])),
  );

const namesOf = (platform: string) =>
  Object.fromEntries(
    Object.keys(KNOWN)
      .filter(name => name.startsWith(platform))
      .map(name => [name.split('.').pop(), name]),
  );

export const library = {
  // The other platform's list is empty, as in the library.
  PERMISSIONS: {
    IOS: isIos ? namesOf('ios') : {},
    ANDROID: isIos ? {} : namesOf('android'),
  },
  check,
  request,
  checkMultiple: forEach(check),
  requestMultiple: forEach(request),
  async openPhotoPicker() {
    if (!isIos || given('photos') !== 'limited') {
      throw new Error("Photo library permission isn't limited");
    }
  },
};

export const permissions = {
  /** What the fan will say when asked. Unless told, they allow it. */
  willAnswer(topic: Topic, answer: Answer) {
    state.answers[topic] = answer;
  },
  /** As in the system settings, with no prompt. */
  set(topic: Topic, answer: Answer) {
    state.given[topic] = answer;
  },
  /** The full name of every permission that the app asked for. */
  get requested() {
    return state.requested;
  },
};
