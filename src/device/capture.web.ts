import { domToCanvas } from 'modern-screenshot';

import { bitmapOf } from './bitmap.web';
import type * as Phone from './capture';
import { embeddedFontRules } from './webFonts';

/** What React Native's styles come to in CSS. Copying all of a browser's properties takes twice as long. */
const DRAWN_STYLES =
  /^(display|position|top|right|bottom|left|z-index|(min-|max-)?(width|height)|box-.+|flex-.+|align-.+|justify-content|(row|column)-gap|(margin|padding)-(top|right|bottom|left)|border-(top|right|bottom|left)-.+|overflow-(x|y|wrap)|opacity|color|background-(color|image)|filter|transform(-origin)?|object-(fit|position)|font-(family|size|style|weight)|line-height|letter-spacing|text-(align|overflow|shadow|wrap-mode)|white-space-collapse)$/;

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
    includeStyleProperties: Array.from(layout).filter(name =>
      DRAWN_STYLES.test(name),
    ),
    // Left to itself, the library would fetch every slice of every font.
    font: { cssText: (await embeddedFontRules(node)) || ' ' },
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
