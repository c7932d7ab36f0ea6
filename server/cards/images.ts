import { availableParallelism } from 'node:os';

import pLimit from 'p-limit';
import sharp from 'sharp';

import { Refusal } from '../errors';

export const MAX_MEGAPIXELS = 25;
export const PREVIEW = { width: 1200, height: 630 };
export const PAPER = '#f6f1e7';

const CARD = { width: 1080, height: 1350 };
const PREVIEW_MARGIN = 24;
/** Optimised coding would more than double the encoding time, to save a few bytes in a hundred. */
const JPEG = { quality: 88, optimiseCoding: false };

const SIGNATURES = ['ffd8ff', '89504e470d0a1a0a'];

// Every upload is a new picture, so a cache would only hold memory. One thread
// for each of a few pictures bounds it further, and is faster under load.
sharp.cache(false);
sharp.concurrency(1);
const inTurn = pLimit(Math.min(availableParallelism(), 4));

export type CardImages = {
  width: number;
  height: number;
  card: Buffer;
  preview: Buffer;
};

/** Draws the card and its wide preview from the upload's pixels alone, so no metadata survives. */
export async function renderImages(upload: Buffer): Promise<CardImages> {
  // Checked first, so that no other decoder ever sees an upload.
  const start = upload.toString('hex', 0, 8);
  if (!SIGNATURES.some(signature => start.startsWith(signature))) {
    throw new Refusal(415, 'image must be a JPEG or PNG file');
  }
  return inTurn(async () => {
    const { data, info } = await decode(upload);
    const { width, height, channels } = info;
    const pixels = () => sharp(data, { raw: { width, height, channels } });
    const card = await pixels().jpeg(JPEG).toBuffer();
    const preview = await pixels()
      .resize({
        width: PREVIEW.width - 2 * PREVIEW_MARGIN,
        height: PREVIEW.height - 2 * PREVIEW_MARGIN,
        fit: 'contain',
        kernel: 'cubic',
        background: PAPER,
      })
      .extend({
        top: PREVIEW_MARGIN,
        bottom: PREVIEW_MARGIN,
        left: PREVIEW_MARGIN,
        right: PREVIEW_MARGIN,
        background: PAPER,
      })
      .jpeg(JPEG)
      .toBuffer();
    return { width, height, card, preview };
  });
}

async function decode(upload: Buffer) {
  const damaged = (): never => {
    throw new Refusal(400, 'image is damaged or incomplete');
  };
  const image = sharp(upload, { limitInputPixels: false, autoOrient: true });
  const { width, height } = await image.metadata().catch(damaged);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal(413, `image has more than ${MAX_MEGAPIXELS} megapixels`);
  }
  return image
    .resize({ ...CARD, fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#ffffff' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(damaged);
}
