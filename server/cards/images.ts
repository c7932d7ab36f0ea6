import { availableParallelism } from 'node:os';

import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';

import { STICKER_GROUND } from '../../contract/cards';
import { busy, Refusal } from '../errors';

export const MAX_MEGAPIXELS = 25;
export const PREVIEW = { width: 1200, height: 630 };

/** The tallest size, 9:16. */
const CARD = { width: 1080, height: 1920 };
/** The preview's backdrop is blurred at this fraction of its size, which costs far less. */
const BACKDROP_SCALE = 1 / 10;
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
/** So that waiting large pictures leave most of the uploads' memory to cards. */
const MAX_LARGE_WAITING = 8;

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
  if (queue === largeQueue && queue.pendingCount >= MAX_LARGE_WAITING) {
    throw busy();
  }
  return queue(() => {
    if (isAbandoned()) throw new Refusal(408, 'the sender stopped waiting');
    return draw(image);
  });
}

function damaged(): never {
  throw new Refusal(400, 'image is damaged or incomplete');
}

async function draw(image: Sharp): Promise<CardImages> {
  const { data, info } = await pixelsOf(
    image
      .resize({ ...CARD, fit: 'inside', withoutEnlargement: true })
      .flatten({ background: STICKER_GROUND }),
  ).catch(damaged);
  const pixels = () => sharp(data, { raw: info });
  const card = await pixels().jpeg(JPEG).toBuffer();
  const preview = await drawPreview(pixels());
  return { width: info.width, height: info.height, card, preview };
}

/** The whole card at full height, in the middle since some chat apps crop to a square, over a blurred enlargement of itself. */
async function drawPreview(card: Sharp): Promise<Buffer> {
  const front = await pixelsOf(
    card.resize({ ...PREVIEW, fit: 'inside', kernel: 'cubic' }),
  );
  const backdrop = await pixelsOf(
    sharp(front.data, { raw: front.info })
      .resize(PREVIEW.width * BACKDROP_SCALE, PREVIEW.height * BACKDROP_SCALE)
      .blur(1.5)
      .linear(0.6),
  );
  return sharp(backdrop.data, { raw: backdrop.info })
    .resize({ ...PREVIEW, kernel: 'linear' })
    .composite([{ input: front.data, raw: front.info }])
    .jpeg(JPEG)
    .toBuffer();
}

const pixelsOf = (image: Sharp) =>
  image.raw().toBuffer({ resolveWithObject: true });
