import { createHash } from 'node:crypto';

import imageSize from 'image-size';

import { jpegPhoto, withJpegSegment } from '../photos';
import { disk } from './disk';
import { isIos, nativeError } from './state';

// The fakes follow an image's size and origin, not its pixels.

export type Size = { width: number; height: number };

/** Throws for bytes that are not an image. */
export function uprightSize(bytes: Buffer): Size {
  const { width, height, orientation = 1 } = imageSize(bytes);
  if (!width || !height) {
    throw new Error('Empty image');
  }
  return orientation >= 5
    ? { width: height, height: width }
    : { width, height };
}

const blanks = new Map<string, Buffer>();

/** A real JPEG of that size without EXIF, whose bytes differ for each source. */
export function redrawnJpeg(size: Size, source: Buffer | string): Buffer {
  const key = `${size.width}x${size.height}`;
  if (!blanks.has(key)) {
    blanks.set(key, jpegPhoto(size));
  }
  const origin = createHash('sha1').update(source).digest('hex');
  return withJpegSegment(blanks.get(key), 0xfe, Buffer.from(origin));
}

/** On a full disk iOS fails, while Android's encoder stops early and says nothing. */
export function saveEncoded(path: string, jpeg: Buffer) {
  if (disk.hasRoom()) {
    disk.put(path, jpeg);
  } else if (isIos) {
    throw nativeError('ERR_IMAGE_WRITE_FAILED', 'The volume is out of space.');
  } else {
    disk.put(path, jpeg.subarray(0, 100));
  }
}
