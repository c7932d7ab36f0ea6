import { useEffect, useMemo } from 'react';
import { Gesture, type GestureTouchEvent } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playLightHaptic } from '@/device/haptics';
import type { Spot } from '@/rules/card/box';
import { meetsNewGuide } from '@/rules/card/snap';
import {
  fingerDown,
  fingersMoved,
  fingerUp,
  selectionAfter,
  untouched,
  type Surface,
} from '@/rules/card/touch';
import type { CardPart, Design } from '@/type/card';

export type GestureEvents = {
  onFinish: (design: Design, selected: CardPart | null) => void;
  onUndo: () => void;
  onRedo: () => void;
};

type Options = GestureEvents & {
  design: Design;
  selected: CardPart | null;
  surface: Surface;
  /** The card's top left corner in the view that takes the touches. */
  origin: Spot;
  enabled: boolean;
};

/** Two fingers that rest for longer were about to pinch, not to undo. */
const QUICK_TAP_MS = 350;

/**
 * Follows the fingers on the UI thread, and tells React only once they have lifted. It reads
 * raw touches: a recognised pan or pinch starts late, and the part would slip from under the finger.
 */
export function useCanvasGesture({
  design,
  selected,
  surface,
  origin,
  enabled,
  onFinish,
  onUndo,
  onRedo,
}: Options) {
  const live = useSharedValue(untouched(design, selected));
  const startedAt = useSharedValue(0);

  useEffect(() => {
    live.modify(touch => {
      'worklet';
      return touch.fingers.length > 0 ? touch : untouched(design, selected);
    });
  }, [live, design, selected]);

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
      const selection = selectionAfter(touch, surface);
      live.set(untouched(touch.design, selection));
      if (touch.dragging || touch.mostFingers === 1) {
        scheduleOnRN(onFinish, touch.design, selection);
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
        if (meetsNewGuide(before.guides, after.guides)) {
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
