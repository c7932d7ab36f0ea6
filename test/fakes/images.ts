import { createHash } from 'node:crypto';

import imageSize from 'image-size';
import { PNG } from 'pngjs';

import { jpegPhoto, withJpegSegment } from '../photos';
import { disk } from './disk';
import { isIos, nativeError } from './state';

// The fakes follow an image's size, origin and transparency, not its pixels.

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

const fingerprint = (source: Buffer | string) =>
  createHash('sha1').update(source).digest('hex');

/** A real JPEG of that size without EXIF, whose bytes differ for each source. `colour` fills its top. */
export function redrawnJpeg(
  size: Size,
  source: Buffer | string,
  colour?,
): Buffer {
  const key = `${size.width}x${size.height} ${colour}`;
  if (!blanks.has(key)) {
    blanks.set(key, jpegPhoto({ ...size, colour }));
  }
  return withJpegSegment(
    blanks.get(key),
    0xfe,
    Buffer.from(fingerprint(source)),
  );
}

export function transparentPng({ width, height }: Size): Buffer {
  const data = Buffer.alloc(width * height * 4);
  return PNG.sync.write({ width, height, data }, { filterType: 0 });
}

export function isTransparent(bytes: Buffer): boolean {
  try {
    return PNG.sync.read(bytes).data[3] === 0;
  } catch {
    return false;
  }
}

/** On a full disk iOS fails, while Android's encoder stops early and says nothing. */
export function saveEncoded(path: string, image: Buffer) {
  if (disk.hasRoom()) {
    disk.put(path, image);
  } else if (isIos) {
    throw nativeError(
      'ERR_IMAGE_WRITE_FAILED',
      'ボリュームに空き領域がありません。',
    );
  } else {
    disk.put(path, image.subarray(0, 50));
  }
}
