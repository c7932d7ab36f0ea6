import type * as Phone from './wheel';

const PIXELS_PER_DOUBLING = 200;
/** A pinch on a trackpad arrives as a wheel with the control key, in far smaller steps. */
const PINCH_GAIN = 3;

export const watchWheel: typeof Phone.watchWheel = (view, onZoom) => {
  const element = view as unknown as HTMLElement;
  function zoom(event: WheelEvent) {
    event.preventDefault();
    const { left, top } = element.getBoundingClientRect();
    const pixels = event.deltaY * (event.ctrlKey ? PINCH_GAIN : 1);
    onZoom(2 ** (-pixels / PIXELS_PER_DOUBLING), {
      x: event.clientX - left,
      y: event.clientY - top,
    });
  }
  // React's own wheel listener is passive, and could not stop the page from zooming too.
  element.addEventListener('wheel', zoom, { passive: false });
  return () => element.removeEventListener('wheel', zoom);
};
