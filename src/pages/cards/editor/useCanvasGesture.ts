import { useEffect, useMemo } from 'react';
import { Gesture, type GestureTouchEvent } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playLightHaptic } from '@/device/system/haptics';
import {
  fingerDown,
  fingersMoved,
  fingerUp,
  hasSnapped,
  stateAfter,
  untouched,
  type CanvasState,
  type Surface,
  type Touch,
} from '@/rules/cards/touch';
import type { Point } from '@/utils/geometry';

export type GestureEvents = {
  onFinish: (state: CanvasState) => void;
  onUndo: () => void;
  onRedo: () => void;
};

type Options = GestureEvents & {
  state: CanvasState;
  surface: Surface;
  /** The card's top left corner in the view that takes the touches. */
  origin: Point;
  enabled: boolean;
};

/** Two fingers that rest for longer were about to pinch, not to undo. */
const QUICK_TAP_MS = 350;

/**
 * Follows the fingers on the UI thread, and tells React only once they have lifted. It reads
 * raw touches: a recognised pan or pinch starts late, and the part would slip from under the finger.
 */
export function useCanvasGesture({
  state,
  surface,
  origin,
  enabled,
  onFinish,
  onUndo,
  onRedo,
}: Options) {
  const live = useSharedValue(untouched(state));
  const startedAt = useSharedValue(0);

  useEffect(() => {
    live.modify((touch: Touch) => {
      'worklet';
      return touch.fingers.length > 0 ? touch : untouched(state);
    });
  }, [live, state]);

  const gesture = useMemo(() => {
    const fingersOf = ({ changedTouches }: GestureTouchEvent) => {
      'worklet';
      return changedTouches.map(({ id, x, y }) => ({
        id,
        x: x - origin.x,
        y: y - origin.y,
      }));
    };

    const finish = () => {
      'worklet';
      const touch = live.get();
      if (touch.mostFingers === 0) {
        return;
      }
      const after = stateAfter(touch, surface);
      live.set(untouched(after));
      if (touch.dragging || touch.mostFingers === 1) {
        scheduleOnRN(onFinish, after);
      } else if (Date.now() - startedAt.get() < QUICK_TAP_MS) {
        scheduleOnRN(touch.mostFingers === 2 ? onUndo : onRedo);
      }
    };

    return Gesture.Pan()
      .enabled(enabled)
      .minDistance(0)
      .onTouchesDown(event => {
        'worklet';
        if (live.get().mostFingers === 0) {
          startedAt.set(Date.now());
        }
        for (const finger of fingersOf(event)) {
          live.set(fingerDown(live.get(), finger, surface));
        }
      })
      .onTouchesMove(event => {
        'worklet';
        const before = live.get();
        const after = fingersMoved(before, fingersOf(event), surface);
        live.set(after);
        if (hasSnapped(before, after)) {
          scheduleOnRN(playLightHaptic);
        }
      })
      .onTouchesUp(event => {
        'worklet';
        for (const { id } of event.changedTouches) {
          live.set(fingerUp(live.get(), id));
        }
        if (live.get().fingers.length === 0) {
          finish();
        }
      })
      .onFinalize(finish);
  }, [live, startedAt, surface, origin, enabled, onFinish, onUndo, onRedo]);

  return { live, gesture };
}
