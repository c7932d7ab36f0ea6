import { MAX_ZOOM, type Crop } from '@/type/card';
import type { Photo } from '@/type/logbook';
import type { Point } from '@/utils/geometry';

import { clamp, type Box, type BoxSize } from './box';

type View = Omit<Crop, 'photoId'>;

export const WHOLE_MIDDLE: View = { x: 0.5, y: 0.5, zoom: 1 };

/** The photo on a card. The cover takes the place of one that has left the record. */
export const shownPhoto = (
  photos: Photo[],
  crop: Crop | null,
): Photo | undefined =>
  photos.find(({ id }) => id === crop?.photoId) ?? photos[0];

/** A picture's proportions, and the photo that it is. The drawn court has none and is square. */
export type Picture = BoxSize & { photoId: string | null };

export const pictureOf = (photo: Photo | undefined): Picture =>
  photo
    ? { w: photo.width, h: photo.height, photoId: photo.id }
    : { w: 1, h: 1, photoId: null };

function viewOf(picture: Picture, crop: Crop | null): View {
  'worklet';
  return crop && crop.photoId === picture.photoId ? crop : WHOLE_MIDDLE;
}

/** Where the whole picture lies, measured from its frame, which it always covers. */
export function pictureBox(
  picture: Picture,
  crop: Crop | null,
  frame: BoxSize,
): Box {
  'worklet';
  const { x, y, zoom } = viewOf(picture, crop);
  const scale = zoom * Math.max(frame.w / picture.w, frame.h / picture.h);
  const w = picture.w * scale;
  const h = picture.h * scale;
  return { x: (frame.w - w) * x, y: (frame.h - h) * y, w, h };
}

function shareCut(offset: number, overflow: number): number {
  'worklet';
  return overflow > 0.01 ? clamp(-offset / overflow, 0, 1) : 0.5;
}

/** Zooms a photo about the spot `from` of its frame, and carries that spot to `to`. */
export function recropped(
  picture: Picture,
  crop: Crop | null,
  frame: BoxSize,
  { factor, from, to }: { factor: number; from: Point; to: Point },
): Crop | null {
  'worklet';
  if (picture.photoId === null) {
    return crop;
  }
  const before = pictureBox(picture, crop, frame);
  const zoomBefore = viewOf(picture, crop).zoom;
  const zoom = clamp(zoomBefore * factor, 1, MAX_ZOOM);
  const scale = zoom / zoomBefore;
  return {
    photoId: picture.photoId,
    x: shareCut(to.x + (before.x - from.x) * scale, before.w * scale - frame.w),
    y: shareCut(to.y + (before.y - from.y) * scale, before.h * scale - frame.h),
    zoom,
  };
}
