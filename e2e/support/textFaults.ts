import type { Page } from '@playwright/test';

/** Text on the top screen that is cut off, spills out of its control, splits a word or lies on other text. */
export const textFaults = (page: Page): Promise<string[]> =>
  page.evaluate(() => {
    const SLACK = 2;
    const top =
      [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
    const faults = new Set<string>();
    const lines: { box: DOMRect; text: string; scroller: Element }[] = [];
    const walker = document.createTreeWalker(top, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const element = node.parentElement.closest('div');
      const text = node.textContent.trim();
      // Cards are pictures, and a toast lies over the screen on purpose.
      const exempt = node.parentElement.closest(
        '[inert], [aria-hidden=true], [role=img], svg, [data-testid=toast], [data-testid=celebration], [data-testid=card-canvas], [data-testid=review-pager]',
      );
      if (
        !text ||
        exempt ||
        !element?.checkVisibility({ checkOpacity: true })
      ) {
        continue;
      }
      if (
        element.scrollWidth > element.clientWidth + SLACK ||
        (getComputedStyle(element).overflow !== 'visible' &&
          element.scrollHeight > element.clientHeight + 4 * SLACK)
      ) {
        faults.add(`cut short: ${text}`);
        continue;
      }

      let scroller: Element = element;
      while (
        scroller !== top &&
        !/auto|scroll/.test(getComputedStyle(scroller).overflow)
      ) {
        scroller = scroller.parentElement;
      }
      const sideways = getComputedStyle(scroller).overflowX === 'auto';
      const control = element
        .closest('button, [role=radio], [role=switch], [role=tab]')
        ?.getBoundingClientRect();
      const range = document.createRange();
      for (const word of node.textContent.matchAll(/[A-Za-z]{2,20}|\d+/g)) {
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        if (range.getClientRects().length > 1 && !text.includes('/')) {
          faults.add(`splits "${word[0]}": ${text}`);
        }
      }
      range.selectNode(node);
      for (const whole of range.getClientRects()) {
        // A font's box is taller than its letters.
        const box = new DOMRect(
          whole.x,
          whole.y + whole.height / 4,
          whole.width,
          whole.height / 2,
        );
        // A space at the end of a line hangs outside it.
        const hanging = /\s/.test(text) ? box.height : SLACK;
        if (
          (!sideways &&
            (box.left < -SLACK || box.right > innerWidth + hanging)) ||
          (scroller === top && box.bottom > innerHeight)
        ) {
          faults.add(`off the screen: ${text}`);
        }
        if (
          control &&
          (box.left < control.left - SLACK ||
            box.right > control.right + hanging ||
            box.bottom > control.bottom)
        ) {
          faults.add(`outside its control: ${text}`);
        }
        for (const other of lines) {
          if (
            other.scroller === scroller &&
            Math.min(box.right, other.box.right) -
              Math.max(box.left, other.box.left) >
              hanging &&
            box.top < other.box.bottom &&
            other.box.top < box.bottom
          ) {
            faults.add(`overlaps "${other.text}": ${text}`);
          }
        }
        lines.push({ box, text, scroller });
      }
    }
    return [...faults];
  });
