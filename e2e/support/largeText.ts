import type { Page } from '@playwright/test';

/**
 * Scales text as a phone's font size setting does: the size and line height of
 * each Text and TextInput, within its `allowFontScaling` and
 * `maxFontSizeMultiplier`. The browser build drops those props, so they are
 * read from React's tree. Call it before the first `goto`.
 */
export const setFontScale = (page: Page, fontScale: number) =>
  page.addInitScript(`{
    const multiplierOf = element => {
      const key = Object.keys(element).find(name => name.startsWith('__reactFiber'));
      const props = {};
      // Upwards, since nested text inherits both props.
      for (let fiber = element[key]?.return; fiber; fiber = fiber.return) {
        if (fiber.type === 'div') break;
        props.allowed ??= fiber.memoizedProps?.allowFontScaling;
        props.most ??= fiber.memoizedProps?.maxFontSizeMultiplier;
      }
      if (element.tagName === 'SPAN' && props.allowed === undefined) {
        props.allowed = multiplierOf(element.parentElement) === null ? false : undefined;
      }
      return props.allowed === false ? null : Math.min(${fontScale}, props.most || Infinity);
    };
    const scaled = new WeakMap();
    const scaleNewText = () => {
      const texts = [...document.querySelectorAll('[dir], input, textarea')]
        .filter(element => element.tagName !== 'HTML' && scaled.get(element)?.as !== element.className);
      for (const element of texts) {
        Object.assign(element.style, scaled.get(element)?.own);
      }
      const sizes = texts.map(element => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { fontSize, lineHeight };
      });
      texts.forEach((element, at) => {
        const by = multiplierOf(element) ?? 1;
        const { fontSize, lineHeight } = element.style;
        scaled.set(element, { as: element.className, own: by === 1 ? {} : { fontSize, lineHeight } });
        for (const [name, size] of by === 1 ? [] : Object.entries(sizes[at])) {
          element.style[name] = size.replace(/[\\d.]+/, points => points * by);
        }
      });
      };
    const observer = new MutationObserver(scaleNewText);
    observer.observe(document, { subtree: true, childList: true, attributeFilter: ['class'] });
    // FlashList measures its rows before an observer would be told of them.
    const height = Object.getOwnPropertyDescriptor(Element.prototype, 'clientHeight');
    Object.defineProperty(Element.prototype, 'clientHeight', {
      get() {
        if (observer.takeRecords().length > 0) scaleNewText();
        return height.get.call(this);
      },
    });
  }`);
