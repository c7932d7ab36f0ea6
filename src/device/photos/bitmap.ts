import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
} from 'expo-image-manipulator';

import { discardTempFile, readTempFile } from '@/device/files/tempFiles';
import type { Size } from '@/utils/geometry';

/** Decoded, upright pixels. They are outside the JavaScript heap, so release them. */
export type Bitmap = Size & {
  resize: (size: Size) => Promise<Bitmap>;
  /** Writes a temporary JPEG without metadata, and gives its URI. Quality is 0 to 1. */
  saveJpeg: (quality: number) => Promise<string>;
  release: () => void;
};

/** Android does not report a full disk while it encodes: it leaves a file without the closing marker. */
export async function requireWholeJpeg(uri: string): Promise<void> {
  const [first, second] = await readTempFile(uri, -2);
  if (first !== 0xff || second !== 0xd9) {
    await discardTempFile(uri);
    throw new Error('The image was not written in full.');
  }
}

async function render(context: ImageManipulatorContext): Promise<Bitmap> {
  const image = await context.renderAsync().finally(() => context.release());
  return {
    width: image.width,
    height: image.height,
    resize: size => render(ImageManipulator.manipulate(image).resize(size)),
    async saveJpeg(quality) {
      const { uri } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: quality,
      });
      await requireWholeJpeg(uri);
      return uri;
    },
    release: () => image.release(),
  };
}

export async function decodeImage(uri: string): Promise<Bitmap> {
  return render(ImageManipulator.manipulate(uri));
}
