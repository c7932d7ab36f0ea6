import { uniqBy } from 'es-toolkit/array/uniqBy';

import { MAX_ZOOM, type Crop, type Design } from '@/type/card';
import type { Photo } from '@/type/logbook';
import type { Point, Size } from '@/utils/geometry';

import { clamp, type Box, type BoxSize } from './box';

export const WHOLE_MIDDLE = { x: 0.5, y: 0.5, zoom: 1 };

/** A photo on a card, and how it is framed. */
export type Framed = { photo: Photo; crop: Crop };

export const fromMiddle = (photo: Photo): Framed => ({
  photo,
  crop: { photoId: photo.id, ...WHOLE_MIDDLE },
});

/** The photos on a card. The record's first ones take the place of any that have left it. */
export function framedPhotos(photos: Photo[], design: Design): Framed[] {
  const chosen = [design.crop, ...design.moreCrops].flatMap(crop => {
    const photo = photos.find(({ id }) => id === crop?.photoId);
    return photo && crop ? { photo, crop } : [];
  });
  return uniqBy(
    [...chosen, ...photos.map(fromMiddle)],
    ({ photo }) => photo.id,
  ).slice(0, design.photoCount);
}

export function withFraming(design: Design, framed: Framed[]): Design {
  const [crop = null, ...moreCrops] = framed.map(one => one.crop);
  return { ...design, crop, moreCrops };
}

/** Puts exactly these photos on the card. */
export const withPhotos = (design: Design, framed: Framed[]): Design => ({
  ...withFraming(design, framed),
  photoCount: Math.max(framed.length, 1),
});

/** Each column's or row's share of the frame, and how many photos it holds. */
const COLLAGES: [share: number, photos: number][][] = [
  [[1, 1]],
  [
    [0.5, 1],
    [0.5, 1],
  ],
  [
    [0.58, 1],
    [0.42, 2],
  ],
  [
    [0.5, 2],
    [0.5, 2],
  ],
  [
    [0.58, 2],
    [0.42, 3],
  ],
];

function cellsIn(count: number, frame: BoxSize, inColumns: boolean): Box[] {
  'worklet';
  const gap = Math.min(frame.w, frame.h) * 0.008;
  const along = (inColumns ? frame.w : frame.h) + gap;
  const across = (inColumns ? frame.h : frame.w) + gap;
  const cells: Box[] = [];
  let x = 0;
  for (const [share, photos] of COLLAGES[count - 1] ?? []) {
    const w = share * along - gap;
    const h = across / photos - gap;
    for (let at = 0; at < photos; at++) {
      const y = at * (h + gap);
      cells.push(inColumns ? { x, y, w, h } : { x: y, y: x, w: h, h: w });
    }
    x += w + gap;
  }
  return cells;
}

/** Where each of `count` photos lies in a frame: in columns or in rows, whichever makes no thin strips. */
export function collageCells(count: number, frame: BoxSize): Box[] {
  'worklet';
  const thinness = (cells: Box[]) =>
    Math.max(...cells.map(({ w, h }) => Math.max(w / h, h / w)));
  const columns = cellsIn(count, frame, true);
  const rows = cellsIn(count, frame, false);
  // The margin keeps rounding from choosing differently for the screen and the image.
  return thinness(rows) < thinness(columns) - 0.01 ? rows : columns;
}

/** Where the whole picture lies, measured from its cell, which it always covers. */
export function pictureBox(
  { width, height }: Size,
  { x, y, zoom }: typeof WHOLE_MIDDLE,
  cell: BoxSize,
): Box {
  'worklet';
  const scale = zoom * Math.max(cell.w / width, cell.h / height);
  const w = width * scale;
  const h = height * scale;
  return { x: (cell.w - w) * x, y: (cell.h - h) * y, w, h };
}

function shareCut(offset: number, overflow: number): number {
  'worklet';
  return overflow > 0.01 ? clamp(-offset / overflow, 0, 1) : 0.5;
}

/** Zooms a photo about the spot `from` of its cell, and carries that spot to `to`. */
export function reframed(
  { photo, crop }: Framed,
  cell: BoxSize,
  { factor, from, to }: { factor: number; from: Point; to: Point },
): Framed {
  'worklet';
  const before = pictureBox(photo, crop, cell);
  const zoom = clamp(crop.zoom * factor, 1, MAX_ZOOM);
  const scale = zoom / crop.zoom;
  const x = shareCut(
    to.x + (before.x - from.x) * scale,
    before.w * scale - cell.w,
  );
  const y = shareCut(
    to.y + (before.y - from.y) * scale,
    before.h * scale - cell.h,
  );
  return { photo, crop: { photoId: photo.id, x, y, zoom } };
}
