import { disk, folders, toUri } from './disk';
import { redrawnJpeg, uprightSize } from './images';
import { crash, isIos, phonePart, uniqueName } from './state';

// react-native-image-picker

/** An iCloud photo picked offline: iOS reports success, and there is no file. */
type Choice = Buffer | 'not-downloaded';

const SWIPE_DOWN = 'swipe-down';

const state = phonePart('picker', () => ({
  answers: [],
  requests: [],
  waiting: false,
}));

function sizeOf(choice: Choice) {
  try {
    return uprightSize(choice as Buffer);
  } catch {
    return { width: 0, height: 0 };
  }
}

function asset(choice: Choice, options) {
  const tempName = () =>
    `${isIos ? '' : 'rn_image_picker_lib_temp_'}${uniqueName()}.jpg`;
  const name = tempName();
  const path = `${folders.temp}/${name}`;
  const size = sizeOf(choice);
  if (choice !== 'not-downloaded') {
    const dropsExif =
      (options.quality ?? 1) < 1 ||
      (options.maxWidth && options.maxHeight) ||
      (!isIos &&
        options.assetRepresentationMode !== 'current' &&
        choice.subarray(0, 32).includes('heic'));
    disk.put(path, dropsExif ? redrawnJpeg(size, choice) : choice);
    if (!isIos) {
      disk.put(`${folders.temp}/${tempName()}`, choice);
    }
  }
  return {
    uri: toUri(path),
    ...size,
    type: isIos ? 'image/jpg' : 'image/jpeg',
    fileName: isIos ? name : '1000000034.jpg',
    fileSize: disk.get(path)?.length,
    // The worst that each system gives: a Japanese-calendar year, and the time of an edit.
    ...(options.includeExtra && {
      timestamp: isIos
        ? '0006-11-03T19:05:12.000+0900'
        : '2025-01-15T08:00:00.000+0900',
    }),
  };
}

export const library = {
  async launchImageLibrary(options) {
    state.requests.push(options);
    // On iOS both end with the one callback being called twice.
    if (isIos && state.waiting) {
      return crash('The photo picker was launched before it had answered.');
    }
    const isSheet = options.presentationStyle !== 'fullScreen';
    if (isIos && isSheet && state.answers[0] === SWIPE_DOWN) {
      return crash('The photo picker was swiped down.');
    }
    state.waiting = true;
    const next = await state.answers.shift();
    state.waiting = false;
    const answer = !next || next === SWIPE_DOWN ? { didCancel: true } : next;
    if (!Array.isArray(answer)) {
      return answer;
    }
    const limit = (options.selectionLimit ?? 1) || Infinity;
    return {
      assets: answer.slice(0, limit).map(choice => asset(choice, options)),
    };
  },
};

/** Each `will…` answers one opening of the picker. With none left, the fan cancels. */
export const picker = {
  willPick: (...photos: Choice[]) => state.answers.push(photos),
  /** Photos that come from the cloud. The picker answers once the result is called. */
  willPickSlowly(...photos: Choice[]) {
    let arrive;
    state.answers.push(new Promise(resolve => (arrive = resolve)));
    return async () => arrive(photos);
  },
  /** The fan swipes the picker away if it is a sheet, and otherwise cancels. */
  willSwipeDown: () => state.answers.push(SWIPE_DOWN),
  willDeny: () => state.answers.push({ errorCode: 'permission' }),
  willFail: () =>
    state.answers.push({
      errorCode: 'others',
      errorMessage: 'Activity error',
    }),
  /** The options of each opening. */
  get requests() {
    return state.requests;
  },
};
