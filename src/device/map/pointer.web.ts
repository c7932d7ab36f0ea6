import type * as Phone from './pointer';

const PIXELS_PER_DOUBLING = 200;
/** A pinch on a trackpad arrives as a wheel with the control key, in far smaller steps. */
const PINCH_GAIN = 3;

/** In a browser, Gesture Handler measures the focus from the window's corner. */
export const pinchFocus: typeof Phone.pinchFocus = (view, { x, y }) => {
  const { left, top } = (view as unknown as Element).getBoundingClientRect();
  return { x: x - left, y: y - top };
};

export const pressPoint: typeof Phone.pressPoint = ({ nativeEvent }) => {
  const click = nativeEvent as unknown as MouseEvent;
  return { x: click.offsetX, y: click.offsetY };
};

export const watchWheel: typeof Phone.watchWheel = (view, onZoom) => {
  const element = view as unknown as HTMLElement;
  function zoom(event: WheelEvent) {
    event.preventDefault();
    const pixels = event.deltaY * (event.ctrlKey ? PINCH_GAIN : 1);
    onZoom(2 ** (-pixels / PIXELS_PER_DOUBLING), pinchFocus(view, event));
  }
  // React's own wheel listener is passive, and could not stop the page from zooming too.
  element.addEventListener('wheel', zoom, { passive: false });
  return () => element.removeEventListener('wheel', zoom);
};
