import type { GestureResponderEvent, View } from 'react-native';

import type { Point } from '@/utils/geometry';

/** Reports a mouse wheel over a view as zooming, until the result is called. A phone has none. */
export const watchWheel: (
  view: View,
  onZoom: (factor: number, focus: Point) => void,
) => () => void = () => () => {};

/** Where a view was pressed, from its own corner. */
export const pressPoint = ({ nativeEvent }: GestureResponderEvent): Point => ({
  x: nativeEvent.locationX,
  y: nativeEvent.locationY,
});

/** A pinch's focus from the corner of the view, which is how a phone reports it. */
export const pinchFocus = (_view: View, focus: Point): Point => focus;
