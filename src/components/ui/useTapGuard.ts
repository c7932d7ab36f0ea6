import { useId, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { coverIfReplaced } from '@/device/system/page';
import { reportFailure } from '@/stores/reportFailure';
import type { Point } from '@/utils/geometry';

/** From lift to lift: Android allows 300 ms between the taps, and a tap lasts about 100. */
const DOUBLE_TAP_MS = 400;
/** Less than the distance between the centres of two neighbouring controls. */
const DOUBLE_TAP_RADIUS = 32;

type Touch = Point & { time: number; control: string };
export type PressHandler = (event: GestureResponderEvent) => unknown;

let lastTouch: Touch | undefined;

/** A screen reader or a keyboard presses a control without touching any point. */
function touchOf(event: GestureResponderEvent | undefined, control: string) {
  if (!event?.nativeEvent?.pageX) {
    return undefined;
  }
  // The system's time of the touch, as JavaScript may be late with the second one.
  const { pageX: x, pageY: y, timestamp } = event.nativeEvent;
  return { x, y, time: timestamp ?? event.timeStamp, control };
}

const isStray = (touch: Touch, last: Touch | undefined) =>
  last !== undefined &&
  touch.control !== last.control &&
  Math.abs(touch.time - last.time) < DOUBLE_TAP_MS &&
  Math.hypot(touch.x - last.x, touch.y - last.y) < DOUBLE_TAP_RADIUS;

/**
 * The app's one defence against a double tap. The second tap counts only on the control
 * that took the first, under the same `name`, and not while the promise that it returned
 * is pending.
 */
export function useTapGuard(onPress: PressHandler | undefined, name = '') {
  const control = `${useId()} ${name}`;
  const working = useRef<string>(null);

  async function press(event?: GestureResponderEvent) {
    const touch = touchOf(event, control);
    if (working.current === control || (touch && isStray(touch, lastTouch))) {
      return;
    }
    if (event && touch) {
      lastTouch = touch;
      coverIfReplaced(event, DOUBLE_TAP_RADIUS, DOUBLE_TAP_MS);
    }
    try {
      const result = onPress?.(event as GestureResponderEvent);
      if (result instanceof Promise) {
        working.current = control;
        await result.finally(() => {
          working.current = null;
        });
      }
    } catch (error) {
      reportFailure('tap', error);
    }
  }

  return (event?: GestureResponderEvent) => {
    void press(event);
  };
}
