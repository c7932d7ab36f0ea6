import { createContext, domToDataUrl } from 'modern-screenshot';

import { tempUriOf } from '@/device/files/tempFiles.web';
import { embeddedFontRules } from '@/device/web/webFonts';

import type * as Phone from './capture';

/** The classes that react-native-web has written. */
const pageRules = () =>
  [...document.styleSheets]
    .flatMap(sheet => [...sheet.cssRules])
    .filter(rule => rule instanceof CSSStyleRule)
    .map(rule => rule.cssText)
    .join('');

export const captureView: typeof Phone.captureView = async (
  ref,
  width,
  height,
) => {
  const node: unknown = ref.current;
  if (!(node instanceof HTMLElement)) {
    throw new Error('The view to capture is not on screen.');
  }
  // The layout size, which a transform above the view does not change.
  const layout = getComputedStyle(node);
  const rules = document.createElement('style');
  rules.textContent = pageRules() + (await embeddedFontRules(node));
  // The library would read every style of every element, which takes a second. So it gets
  // an empty frame, and the view goes in as a plain copy under the page's own rules.
  const drawing = await createContext(document.createElement('div'), {
    quality: 0.92,
    width: parseFloat(layout.width),
    height: parseFloat(layout.height),
    // It rounds the canvas down.
    scale: Math.max(
      (width + 0.1) / parseFloat(layout.width),
      (height + 0.1) / parseFloat(layout.height),
    ),
    type: 'image/jpeg',
    font: false,
    autoDestruct: true,
    onCloneNode(frame) {
      frame.appendChild(rules);
      frame.appendChild(node.cloneNode(true));
    },
  });
  // Spares it opening an iframe to learn a div's default style.
  drawing.defaultComputedStyles.set('div', new Map());
  // Not as a blob, which a browser encodes only while it is idle.
  const jpeg = await fetch(await domToDataUrl(drawing));
  const uri = tempUriOf(await jpeg.blob());
  return { uri, name: 'arena-logbook.jpg', type: 'image/jpeg' };
};
