import { NativeModules } from 'react-native';

import { libraryBytes } from './cameraRoll';
import { disk, folders, toPath, toUri } from './disk';
import {
  isTransparent,
  redrawnJpeg,
  saveEncoded,
  transparentPng,
  uprightSize,
  type Size,
} from './images';
import { isIos, nativeError, phonePart, uniqueName } from './state';

// expo-image-manipulator, and the app's own JpegWriter.kt

const WHITE = [255, 255, 255];
const BLACK = [0, 0, 0];

export const bitmaps = phonePart('bitmaps', () => ({
  /** Native objects that were made and not released. */
  held: new Set<object>(),
  /** The original that each saved PNG was drawn from, by path. */
  pngSources: new Map<string, Buffer>(),
}));

function shared<Value extends object>(value: Value) {
  const object = { ...value, release: () => bitmaps.held.delete(object) };
  bitmaps.held.add(object);
  return object;
}

function requireHeld(object: object) {
  if (!bitmaps.held.has(object)) {
    throw new Error('Cannot use shared object that was already released');
  }
}

function load(uri: string) {
  try {
    const source = uri.startsWith('file://')
      ? disk.get(toPath(uri))
      : libraryBytes(uri);
    return { source, ...uprightSize(source) };
  } catch {
    throw nativeError(
      'ERR_IMAGE_LOADING_FAILED',
      `Could not load the image: ${uri}`,
    );
  }
}

const jpegOf = (size: Size, source: Buffer, ground: number[]) =>
  redrawnJpeg(size, source, isTransparent(source) ? ground : undefined);

function imageRef({ width, height }: Size, source: Buffer) {
  const image = shared({
    width,
    height,
    source,
    async saveAsync({ format }) {
      requireHeld(image);
      const path = `${folders.caches}/ImageManipulator/${uniqueName()}.${format === 'png' ? 'png' : 'jpg'}`;
      if (format === 'png') {
        bitmaps.pngSources.set(path, source);
        saveEncoded(path, transparentPng({ width, height }));
      } else {
        saveEncoded(
          path,
          jpegOf({ width, height }, source, isIos ? WHITE : BLACK),
        );
      }
      return { uri: toUri(path), width, height };
    },
  });
  return image;
}

function manipulate(input) {
  if (typeof input !== 'string') {
    requireHeld(input);
  }
  let wanted: Partial<Size> = {};
  const context = shared({
    resize(size: Partial<Size>) {
      wanted = size;
      return context;
    },
    async renderAsync() {
      requireHeld(context);
      const from = typeof input === 'string' ? load(input) : input;
      const ratio = from.width / from.height;
      const width =
        wanted.width ??
        (wanted.height ? Math.floor(wanted.height * ratio) : from.width);
      const height =
        wanted.height ??
        (wanted.width ? Math.floor(width / ratio) : from.height);
      return imageRef({ width, height }, from.source);
    },
  });
  return context;
}

if (!isIos) {
  NativeModules.JpegWriter = {
    async writeOnWhite(from: string, to: string) {
      const size = uprightSize(disk.get(from));
      saveEncoded(to, jpegOf(size, bitmaps.pngSources.get(from), WHITE));
    },
  };
}

export const library = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
};
