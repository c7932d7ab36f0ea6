import type { RefObject } from 'react';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { uriOfPath } from '@/device/files/nativePaths';
import type { TempFile } from '@/device/files/tempFiles';
import { requireWholeJpeg } from '@/device/photos/bitmap';

/**
 * A JPEG of exactly `width` by `height` pixels. The view must be laid out, with
 * `collapsable={false}`, a solid background and its images already shown. Android
 * scales what it drew, so there the view should be about that many pixels large.
 */
export async function captureView(
  ref: RefObject<View | null>,
  width: number,
  height: number,
): Promise<TempFile> {
  // iOS takes points and answers with a bare path; Android takes pixels and gives a URI.
  const isIos = Platform.OS === 'ios';
  const scale = isIos ? PixelRatio.get() : 1;
  const result = await captureRef(ref, {
    format: 'jpg',
    quality: 0.92,
    width: width / scale,
    height: height / scale,
  });
  const uri = isIos ? uriOfPath(result) : result;
  await requireWholeJpeg(uri);
  return { uri, name: 'arena-logbook.jpg', type: 'image/jpeg' };
}
