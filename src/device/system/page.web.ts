import { FONT_SLICES, fontFaceRule } from '@/device/web/webFonts';
import { logged } from '@/utils/logger';

import type * as Phone from './page';

/** Gives the page what a phone app has from the start: its fonts, and storage that is not evicted. */
export const preparePage: typeof Phone.preparePage = () => {
  const sheet = document.createElement('style');
  sheet.textContent = FONT_SLICES.map(fontFaceRule).join('');
  document.head.append(sheet);
  // Absent over plain HTTP.
  navigator.storage?.persist().catch(logged('page.persist'));
};

/**
 * A browser focuses a field or selects a word under a second tap by itself. So once
 * something else lies where a control was tapped, that spot takes no pointer for `ms`.
 */
export const coverIfReplaced: typeof Phone.coverIfReplaced = (
  tap,
  radius,
  ms,
) => {
  const control = tap.currentTarget as unknown as Element;
  const { pageX: x, pageY: y } = tap.nativeEvent;
  const { ariaLabel } = control;
  const cover = document.createElement('div');
  cover.style.cssText = `position: fixed; z-index: 10000; inset: 0; clip-path: circle(${radius}px at ${x}px ${y}px)`;
  // Keeps the focus where the first tap left it.
  cover.onmousedown = event => event.preventDefault();
  function check() {
    const stayed =
      control.ariaLabel === ariaLabel &&
      control.contains(document.elementFromPoint(x, y));
    if (!stayed && !cover.isConnected) {
      document.body.append(cover);
    }
  }
  const changes = new MutationObserver(check);
  changes.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
  });
  document.addEventListener('scroll', check, true);
  setTimeout(() => {
    changes.disconnect();
    document.removeEventListener('scroll', check, true);
    cover.remove();
  }, ms);
};
