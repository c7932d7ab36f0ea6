import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { pinchFocus, watchWheel } from '@/device/map/pointer';
import {
  between,
  confined,
  panned,
  wholeJapan,
  zoomed,
  type Camera,
} from '@/rules/map/mapCamera';
import type { Size } from '@/utils/geometry';

const GLIDE_MS = 240;
/** A browser ends a drag with a click on whatever was dragged. */
const CLICK_AFTER_DRAG_MS = 100;

/** The built-in map's camera, moved by dragging, pinching, a wheel over `surface`, or `glideTo`. */
export function useMapCamera(size: Size, opening?: Camera) {
  const [moved, setMoved] = useState(opening);
  const camera = confined(moved ?? wholeJapan(size), size);
  const surface = useRef<View>(null);
  const glide = useRef({ frame: 0, to: camera, until: 0 });
  const draggedAt = useRef(-Infinity);
  const glideMs = useReducedMotion() ? 0 : GLIDE_MS;

  const { gesture, zoom } = useMemo(() => {
    function move(step: (from: Camera) => Camera) {
      cancelAnimationFrame(glide.current.frame);
      setMoved(from =>
        confined(step(confined(from ?? wholeJapan(size), size)), size),
      );
    }
    const zoomAt: Parameters<typeof watchWheel>[1] = (factor, focus) =>
      move(from => zoomed(from, size, factor, focus));
    const pan = Gesture.Pan()
      .withTestId('map-pan')
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({ changeX: x, changeY: y }) =>
        move(from => panned(from, { x, y })),
      )
      .onEnd(() => {
        draggedAt.current = performance.now();
      });
    const pinch = Gesture.Pinch()
      .withTestId('map-pinch')
      .runOnJS(true)
      .onChange(({ scaleChange, focalX: x, focalY: y }) => {
        if (surface.current) {
          zoomAt(scaleChange, pinchFocus(surface.current, { x, y }));
        }
      });
    return { gesture: Gesture.Simultaneous(pan, pinch), zoom: zoomAt };
  }, [size]);

  useEffect(
    () => (surface.current ? watchWheel(surface.current, zoom) : undefined),
    [zoom],
  );
  useEffect(() => () => cancelAnimationFrame(glide.current.frame), []);

  /** A step taken during a glide starts from that glide's end, so that quick taps add up. */
  function glideTo(step: (from: Camera) => Camera) {
    const { frame, to: heading, until } = glide.current;
    cancelAnimationFrame(frame);
    const start = performance.now();
    const to = confined(step(start < until ? heading : camera), size);
    glide.current = { frame, to, until: start + glideMs };
    function advance() {
      const left = glide.current.until - performance.now();
      if (left > 0) {
        setMoved(between(camera, to, 1 - (left / glideMs) ** 3));
        glide.current.frame = requestAnimationFrame(advance);
      } else {
        setMoved(to);
      }
    }
    advance();
  }

  const justDragged = useCallback(
    () => performance.now() - draggedAt.current < CLICK_AFTER_DRAG_MS,
    [],
  );

  return { camera, size, surface, gesture, glideTo, justDragged };
}

export type MapCamera = ReturnType<typeof useMapCamera>;
