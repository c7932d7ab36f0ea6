import type { RefObject } from 'react';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { uriOfPath, type TempFile } from '@/device/files/tempFiles';
import { requireWholeImage } from '@/device/photos/bitmap';
import type { Size } from '@/utils/geometry';

/** How wide to lay out a view for an image of this many pixels. Android would stretch a smaller one. */
export const captureWidth = (pixels: number): number =>
  pixels / PixelRatio.get();

/**
 * An image of exactly that many pixels. The view must be laid out, with `collapsable={false}`
 * and its pictures already shown. Only a PNG keeps what is transparent.
 */
export async function captureView(
  ref: RefObject<View | null>,
  { width, height }: Size,
  format: 'jpg' | 'png',
): Promise<TempFile> {
  // iOS takes points and answers with a bare path; Android takes pixels and gives a URI.
  const isIos = Platform.OS === 'ios';
  const scale = isIos ? PixelRatio.get() : 1;
  const result = await captureRef(ref, {
    format,
    quality: 0.92,
    width: width / scale,
    height: height / scale,
  });
  const uri = isIos ? uriOfPath(result) : result;
  await requireWholeImage(uri);
  const type = format === 'png' ? 'image/png' : 'image/jpeg';
  return { uri, name: `arena-logbook.${format}`, type };
}
