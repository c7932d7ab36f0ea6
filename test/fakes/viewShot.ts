import { PixelRatio } from 'react-native';

import { folders, toUri } from './disk';
import { redrawnJpeg, saveEncoded, transparentPng } from './images';
import { isIos, nativeError, phonePart, uniqueName } from './state';

// react-native-view-shot

type Capture = {
  width: number;
  height: number;
  /** The view's props at that moment; its children tell what was drawn. */
  props: Record<string, unknown>;
  bytes: Buffer;
};

const state = phonePart('viewShot', () => ({
  failures: 0,
  taken: [] as Capture[],
}));

async function captureRef(ref, options) {
  const view = ref && 'current' in ref ? ref.current : ref;
  if (!view) {
    throw new Error('findNodeHandle failed to resolve view');
  }
  if (state.failures > 0) {
    state.failures -= 1;
    throw nativeError(
      isIos ? 'EUNSPECIFIED' : 'E_UNABLE_TO_SNAPSHOT',
      'Failed to snapshot view',
    );
  }
  // iOS takes points, Android pixels.
  const pixels = (length: number) =>
    isIos ? Math.ceil(length * PixelRatio.get()) : Math.trunc(length);
  const size = { width: pixels(options.width), height: pixels(options.height) };
  const name = `${uniqueName()}.${options.format ?? 'png'}`;
  const path = isIos
    ? `${folders.temp}/ReactNative/${name}`
    : `${folders.externalCache}/ReactNative-snapshot-image${name}`;
  const bytes =
    options.format === 'jpg' ? redrawnJpeg(size, name) : transparentPng(size);
  saveEncoded(path, bytes);
  state.taken.push({ ...size, props: view.props, bytes });
  return isIos ? path : toUri(path);
}

export const library = { captureRef };

export const captures = {
  willFail: () => state.failures++,
  get taken() {
    return state.taken;
  },
};
