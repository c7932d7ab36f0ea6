import { domToBlob } from 'modern-screenshot';

import { tempUriOf } from '@/device/files/tempFiles.web';
import { embeddedFontRules } from '@/device/web/webFonts';

import type * as Phone from './capture';

/** The screen's pixel ratio plays no part, and a fractional width would leave a black edge. */
export const captureWidth: typeof Phone.captureWidth = pixels => pixels;

export const captureView: typeof Phone.captureView = async (
  ref,
  size,
  format,
) => {
  const node: unknown = ref.current;
  if (!(node instanceof HTMLElement)) {
    throw new Error('The view to capture is not on screen.');
  }
  const type = format === 'png' ? 'image/png' : 'image/jpeg';
  const image = await domToBlob(node, {
    ...size,
    type,
    quality: 0.92,
    // Left to itself, the library downloads all of a Japanese font's 120 slices, which takes seconds.
    font: { cssText: await embeddedFontRules(node) },
  });
  return { uri: tempUriOf(image), name: `arena-logbook.${format}`, type };
};
