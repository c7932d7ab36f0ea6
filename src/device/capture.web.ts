import { domToBlob } from 'modern-screenshot';

import type * as Phone from './capture';
import { embeddedFontRules } from './webFonts';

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
  const jpeg = await domToBlob(node, {
    type: 'image/jpeg',
    quality: 0.92,
    width: parseFloat(layout.width),
    height: parseFloat(layout.height),
    // The library rounds the canvas down.
    scale: Math.max(
      (width + 0.1) / parseFloat(layout.width),
      (height + 0.1) / parseFloat(layout.height),
    ),
    // It would read every style of every element and fetch every slice of every font.
    // A plain copy under the page's own rules looks the same.
    filter: () => false,
    includeStyleProperties: [],
    font: false,
    onCloneNode(copy) {
      for (const child of [rules, ...node.children]) {
        copy.appendChild(child.cloneNode(true));
      }
    },
  });
  const uri = URL.createObjectURL(jpeg);
  return { uri, name: 'arena-logbook.jpg', type: 'image/jpeg' };
};
