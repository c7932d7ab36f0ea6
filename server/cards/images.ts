import { availableParallelism } from 'node:os';

import { once } from 'es-toolkit';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';

import { STICKER_GROUND } from '../../contract/cards';
import { busy, Refusal } from '../errors';

export const MAX_MEGAPIXELS = 25;
export const PREVIEW = { width: 1200, height: 630 };

/** The tallest size, 9:16. */
const CARD = { width: 1080, height: 1920 };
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

async function pixelsOf(image: Sharp) {
  const { data, info } = await image
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  return { input: data, raw: { width, height, channels } };
}

type Pixels = Awaited<ReturnType<typeof pixelsOf>>;

const imageOf = ({ input, raw }: Pixels) => sharp(input, { raw });

/** The preview has the whole card at full height, in the middle since some chat apps crop to a square. */
async function draw(image: Sharp): Promise<CardImages> {
  const pixels = await pixelsOf(
    image.resize({ ...CARD, fit: 'inside', withoutEnlargement: true }),
  ).catch(damaged);
  const { width, height, channels } = pixels.raw;
  const card = await imageOf(pixels)
    .flatten({ background: STICKER_GROUND })
    .jpeg(JPEG)
    .toBuffer();
  const front = await pixelsOf(
    imageOf(pixels).resize({ ...PREVIEW, fit: 'inside', kernel: 'cubic' }),
  );
  const framed =
    channels === 4
      ? imageOf(await court()).composite([front])
      : imageOf(centredOn(await blurred(front), front));
  return { width, height, card, preview: await framed.jpeg(JPEG).toBuffer() };
}

const previewDividedBy = (divisor: number) => ({
  width: PREVIEW.width / divisor,
  height: PREVIEW.height / divisor,
});

/** Blurred until its figures cannot be misread as part of the score. Blurring and smoothing cost far less while it is small. */
async function blurred(card: Pixels): Promise<Pixels> {
  const small = await pixelsOf(
    imageOf(card).resize(previewDividedBy(10)).blur(5).linear(0.7),
  );
  const smooth = await pixelsOf(
    imageOf(small).resize({ ...previewDividedBy(2), kernel: 'linear' }),
  );
  return pixelsOf(imageOf(smooth).resize({ ...PREVIEW, kernel: 'nearest' }));
}

/** Copies an opaque picture into the backdrop. sharp's `composite` blends every pixel, which doubles the preview's cost. */
function centredOn(backdrop: Pixels, { input, raw }: Pixels): Pixels {
  const left = Math.floor((backdrop.raw.width - raw.width) / 2);
  const top = Math.floor((backdrop.raw.height - raw.height) / 2);
  const rowBytes = raw.width * raw.channels;
  for (let row = 0; row < raw.height; row++) {
    const at = ((top + row) * backdrop.raw.width + left) * raw.channels;
    input.copy(backdrop.input, at, row * rowBytes, (row + 1) * rowBytes);
  }
  return backdrop;
}

/** A sticker has no colours of its own to fill the frame with, so it lies on a court with the lights down. */
const court = once(() =>
  pixelsOf(
    sharp(
      Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="630">
<linearGradient id="shade" x2=".5" spreadMethod="reflect">
<stop offset="0" stop-color="${STICKER_GROUND}" stop-opacity=".1"/>
<stop offset=".7" stop-color="${STICKER_GROUND}"/>
</linearGradient>
<rect width="1200" height="630" fill="#c98f4e"/>
<g id="end" fill="none" stroke="#fff" stroke-width="5">
<path d="M24 218H248V412H24Z" fill="#8a4f22"/>
<path d="M600 24H24V606H600M24 60H140A261 261 0 0 1 140 570H24M248 245a70 70 0 0 1 0 140"/>
</g>
<use href="#end" transform="matrix(-1 0 0 1 1200 0)"/>
<rect width="1200" height="630" fill="url(#shade)"/>
</svg>`),
    ),
  ),
);
