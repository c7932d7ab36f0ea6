import type { View } from 'react-native';

import type { Point } from '@/utils/geometry';

/** Reports a mouse wheel over a view as zooming, until the result is called. A phone has none. */
export const watchWheel: (
  view: View,
  onZoom: (factor: number, focus: Point) => void,
) => () => void = () => () => {};
