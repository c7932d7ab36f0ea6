import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
  type SaveOptions,
} from 'expo-image-manipulator';
import { NativeModules, Platform } from 'react-native';

import {
  discardTempFile,
  pathOfUri,
  readTempFile,
  rethrowWriteFailure,
} from '@/device/files/tempFiles';
import type { Size } from '@/utils/geometry';

/** Decoded, upright pixels. They are outside the JavaScript heap, so release them. */
export type Bitmap = Size & {
  resize: (size: Size) => Promise<Bitmap>;
  /** Writes a temporary JPEG on white, without metadata, and gives its URI. Quality is 0 to 1. */
  saveJpeg: (quality: number) => Promise<string>;
  release: () => void;
};

/** How a PNG, GIF, WebP or AVIF file starts. */
const MAY_BE_TRANSPARENT = /^(.PNG|GIF8|RIFF|.{4}ftypavi)/s;
/** A JPEG's closing marker, and the end of a PNG's last chunk. */
const IMAGE_ENDINGS = ['\xff\xd9', '\x60\x82'];

const readLatin1 = async (uri: string, start: number, end?: number) =>
  String.fromCharCode(...(await readTempFile(uri, start, end)));

/** Android does not report a full disk while it encodes a JPEG or PNG: it leaves the file cut short. */
export async function requireWholeImage(uri: string): Promise<void> {
  if (!IMAGE_ENDINGS.includes(await readLatin1(uri, -2))) {
    await rethrowWriteFailure(
      new Error('The image was not written in full.'),
    ).finally(() => discardTempFile(uri));
  }
}

async function save(image: ImageRef, options: SaveOptions): Promise<string> {
  const { uri } = await image.saveAsync(options).catch(rethrowWriteFailure);
  await requireWholeImage(uri);
  return uri;
}

/** Android's JPEG encoder turns transparency black, so JpegWriter.kt draws the image on white. */
async function saveOnWhite(image: ImageRef, quality: number): Promise<string> {
  const png = await save(image, { format: SaveFormat.PNG });
  const jpeg = `${png}.jpg`;
  try {
    await NativeModules.JpegWriter.writeOnWhite(
      pathOfUri(png),
      pathOfUri(jpeg),
      quality,
    );
  } finally {
    await discardTempFile(png);
  }
  await requireWholeImage(jpeg);
  return jpeg;
}

async function render(
  context: ImageManipulatorContext,
  needsWhite: boolean,
): Promise<Bitmap> {
  const image = await context.renderAsync().finally(() => context.release());
  return {
    width: image.width,
    height: image.height,
    resize: size =>
      render(ImageManipulator.manipulate(image).resize(size), needsWhite),
    saveJpeg: quality =>
      needsWhite
        ? saveOnWhite(image, quality)
        : save(image, { format: SaveFormat.JPEG, compress: quality }),
    release: () => image.release(),
  };
}

/** Takes a file's URI or, on iOS, a library photo's. */
export async function decodeImage(uri: string): Promise<Bitmap> {
  const needsWhite =
    Platform.OS === 'android' &&
    MAY_BE_TRANSPARENT.test(await readLatin1(uri, 0, 12));
  return render(ImageManipulator.manipulate(uri), needsWhite);
}
