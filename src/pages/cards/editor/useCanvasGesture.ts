import { useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import { Gesture, type GestureTouchEvent } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playLightHaptic } from '@/device/system/haptics';
import { meetsNewGuide } from '@/rules/cards/snap';
import {
  fingerDown,
  fingersMoved,
  fingerUp,
  selectionAfter,
  untouched,
  type Surface,
  type Touch,
} from '@/rules/cards/touch';
import type { CardPart, Design } from '@/type/card';
import type { Point } from '@/utils/geometry';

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
  origin: Point;
  enabled: boolean;
};

/** Two fingers that rest for longer were about to pinch, not to undo. */
const QUICK_TAP_MS = 350;

/** A browser reports each finger on its own, and would lay the card out again for each. */
const DRAWS_PER_FINGER = Platform.OS === 'web';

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
  // What the fingers have done, and what is drawn of it.
  const held = useSharedValue(untouched(design, selected));
  const live = useSharedValue(untouched(design, selected));
  const startedAt = useSharedValue(0);

  useEffect(() => {
    const rest = (touch: Touch) => {
      'worklet';
      return touch.fingers.length > 0 ? touch : untouched(design, selected);
    };
    held.modify(rest);
    live.modify(rest);
  }, [held, live, design, selected]);

  const gesture = useMemo(() => {
    const hold = (touch: Touch) => {
      'worklet';
      held.set(touch);
      if (DRAWS_PER_FINGER && touch.fingers.length > 1) {
        requestAnimationFrame(() => live.set(held.get()));
      } else {
        live.set(touch);
      }
    };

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
      const touch = held.get();
      if (touch.mostFingers === 0) {
        return;
      }
      const selection = selectionAfter(touch, surface);
      hold(untouched(touch.design, selection));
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
        if (held.get().mostFingers === 0) {
          startedAt.set(Date.now());
        }
        for (const finger of fingersOf(event)) {
          hold(fingerDown(held.get(), finger, surface));
        }
      })
      .onTouchesMove(event => {
        'worklet';
        const before = held.get();
        const after = fingersMoved(before, fingersOf(event), surface);
        hold(after);
        if (meetsNewGuide(before.guides, after.guides)) {
          scheduleOnRN(playLightHaptic);
        }
      })
      .onTouchesUp(event => {
        'worklet';
        for (const { id } of event.changedTouches) {
          hold(fingerUp(held.get(), id));
        }
        if (held.get().fingers.length === 0) {
          finish();
        }
      })
      .onFinalize(finish);
  }, [
    held,
    live,
    startedAt,
    surface,
    origin,
    enabled,
    onFinish,
    onUndo,
    onRedo,
  ]);

  return { live, gesture };
}
