import { availableParallelism } from 'node:os';

import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';

import { Refusal } from '../errors';

export const MAX_MEGAPIXELS = 25;
export const PREVIEW = { width: 1200, height: 630 };

const CARD = { width: 1080, height: 1350 };
const PREVIEW_MARGIN = 24;
const COURT_WOOD = '#dcb985';
/** Optimised coding would more than double the encoding time, to save a few bytes in a hundred. */
const JPEG = { quality: 88, optimiseCoding: false };

const SIGNATURES = ['ffd8ff', '89504e470d0a1a0a'];

// Every upload is a new picture, so a cache would only hold memory. One thread
// for each of a few pictures bounds it further, and is faster under load.
sharp.cache(false);
sharp.concurrency(1);
const usualQueue = pLimit(Math.min(availableParallelism(), 4));
/** Pictures far larger than the app's take turns alone, so they neither fill the memory nor hold up cards. */
const largeQueue = pLimit(1);
const LARGE_PIXELS = 4e6;

export type CardImages = {
  width: number;
  height: number;
  card: Buffer;
  preview: Buffer;
};

/** Draws the card and its wide preview from the upload's pixels alone, so no metadata survives. */
export async function renderImages(
  upload: Buffer,
  isAbandoned: () => boolean,
): Promise<CardImages> {
  // Checked first, so that no other decoder ever sees an upload.
  const start = upload.toString('hex', 0, 8);
  if (!SIGNATURES.some(signature => start.startsWith(signature))) {
    throw new Refusal(415, 'image must be a JPEG or PNG file');
  }
  const image = sharp(upload, { limitInputPixels: false, autoOrient: true });
  const size = await image.metadata().catch(damaged);
  const pixelCount = size.width * size.height;
  if (pixelCount > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal(413, `image has more than ${MAX_MEGAPIXELS} megapixels`);
  }
  const queue = pixelCount > LARGE_PIXELS ? largeQueue : usualQueue;
  return queue(() => {
    if (isAbandoned()) throw new Refusal(408, 'the sender stopped waiting');
    return draw(image);
  });
}

function damaged(): never {
  throw new Refusal(400, 'image is damaged or incomplete');
}

async function draw(image: Sharp): Promise<CardImages> {
  const { data, info } = await image
    .resize({ ...CARD, fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#ffffff' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(damaged);
  const { width, height, channels } = info;
  const pixels = () => sharp(data, { raw: { width, height, channels } });
  const card = await pixels().jpeg(JPEG).toBuffer();
  const preview = await pixels()
    .resize({
      width: PREVIEW.width - 2 * PREVIEW_MARGIN,
      height: PREVIEW.height - 2 * PREVIEW_MARGIN,
      fit: 'contain',
      kernel: 'cubic',
      background: COURT_WOOD,
    })
    .extend({
      top: PREVIEW_MARGIN,
      bottom: PREVIEW_MARGIN,
      left: PREVIEW_MARGIN,
      right: PREVIEW_MARGIN,
      background: COURT_WOOD,
    })
    .jpeg(JPEG)
    .toBuffer();
  return { width, height, card, preview };
}
