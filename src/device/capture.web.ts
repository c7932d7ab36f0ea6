import { domToCanvas } from 'modern-screenshot';

import { bitmapOf } from './bitmap.web';
import type * as Phone from './capture';
import { embeddedFontRules } from './webFonts';

export const captureView: typeof Phone.captureView = async (
  ref,
  width,
  height,
) => {
  const node: unknown = ref.current;
  if (!(node instanceof HTMLElement)) {
    throw new Error('The view to capture is not on screen.');
  }
  // Text is measured in the page, so its fonts must have arrived.
  await document.fonts.ready;
  // The layout size, which a transform on the view or above it does not change.
  const layout = getComputedStyle(node);
  const canvas = await domToCanvas(node, {
    width: parseFloat(layout.width),
    height: parseFloat(layout.height),
    scale: width / parseFloat(layout.width),
    style: { transform: 'none' },
    // Left to itself, the library would fetch every slice of every font.
    font: { cssText: (await embeddedFontRules(node.textContent ?? '')) || ' ' },
  });
  // The canvas can be a pixel short after rounding.
  const bitmap = bitmapOf(
    await createImageBitmap(canvas, {
      resizeWidth: width,
      resizeHeight: height,
    }),
  );
  const uri = await bitmap.saveJpeg(0.92).finally(bitmap.release);
  return { uri, name: 'arena-logbook.jpg', type: 'image/jpeg' };
};
