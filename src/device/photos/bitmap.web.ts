import { tempBlob, tempUriOf } from '@/device/files/tempFiles.web';
import { logged } from '@/utils/logger';

import type * as Phone from './bitmap';

export function bitmapOf(image: ImageBitmap): Phone.Bitmap {
  const { width, height } = image;
  return {
    width,
    height,
    resize: async size =>
      bitmapOf(
        await createImageBitmap(image, {
          resizeWidth: size.width,
          resizeHeight: size.height,
          resizeQuality: 'high',
        }),
      ),
    async saveJpeg(quality) {
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d');
      if (!context) {
        throw new Error('The browser has no memory left for the image.');
      }
      // JPEG has no transparency, which would otherwise turn black.
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.drawImage(image, 0, 0);
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      return tempUriOf(jpeg);
    },
    release: () => image.close(),
  };
}

/** Only Safari decodes HEIC itself. The decoder is 3 MB, so it is fetched on first need. */
async function decodeHeic(blob: Blob): Promise<ImageBitmap> {
  const { heicTo } = await import('heic-to/csp');
  return heicTo({ blob, type: 'bitmap' });
}

export const decodeImage: typeof Phone.decodeImage = async uri => {
  const blob = tempBlob(uri);
  const image = await createImageBitmap(blob).catch(logged('image.decode'));
  return bitmapOf(image ?? (await decodeHeic(blob)));
};
