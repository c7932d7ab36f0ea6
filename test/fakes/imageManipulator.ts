import { libraryBytes } from './cameraRoll';
import { disk, folders, toPath, toUri } from './disk';
import { redrawnJpeg, saveEncoded, uprightSize, type Size } from './images';
import { nativeError, phonePart, uniqueName } from './state';

// expo-image-manipulator

export const bitmaps = phonePart('bitmaps', () => ({
  /** Native objects that were made and not released. */
  held: new Set<object>(),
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

function imageRef({ width, height }: Size, source: Buffer) {
  const image = shared({
    width,
    height,
    source,
    async saveAsync() {
      requireHeld(image);
      const path = `${folders.caches}/ImageManipulator/${uniqueName()}.jpg`;
      saveEncoded(path, redrawnJpeg({ width, height }, source));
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

export const library = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg' },
};
