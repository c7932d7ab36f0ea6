import { useCallback, useRef, type RefObject } from 'react';
import type {
  CarouselPanGesture,
  CarouselRef,
} from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';

/** A flick counts as carrying on for this long at its speed. */
const FLICK_SECONDS = 0.2;
const MIN_DISTANCE = 32;

/** The cards that a swipe turns: 1 to the left, -1 to the right, or 0 for a twitch or one that is pulled back. */
function swipeStep(distance: number, velocity: number): number {
  const reach = distance + velocity * FLICK_SECONDS;
  return reach * Math.sign(distance) >= MIN_DISTANCE ? -Math.sign(distance) : 0;
}

/**
 * Makes one swipe turn one card, which neither of the carousel's modes does: `page`
 * springs back if the finger rests before lifting, and `nearest` has no limit on a
 * flick. So it snaps to the nearest card with no momentum, and is sent on from there.
 */
export function useOneCardSwipe(
  carousel: RefObject<CarouselRef | null>,
  onCentre: (index: number) => void,
  count: number,
) {
  const centred = useRef(0);
  const swipedFrom = useRef<number>(null);

  const onProgressChange = useCallback(
    (progress: number) => {
      centred.current = Math.round(progress);
      onCentre(centred.current);
    },
    [onCentre],
  );

  const onConfigurePanGesture = useCallback(
    (pan: CarouselPanGesture) => {
      const start = () => {
        swipedFrom.current = centred.current;
      };
      const end = (distance: number, velocity: number) => {
        const from = swipedFrom.current ?? centred.current;
        const index = from + swipeStep(distance, velocity);
        if (index >= 0 && index < count) {
          carousel.current?.scrollTo({ index });
        }
        // A browser follows a mouse's drag with a click, before any timer.
        setTimeout(() => {
          swipedFrom.current = null;
        });
      };
      pan
        .onStart(() => {
          'worklet';
          scheduleOnRN(start);
        })
        .onEnd(({ translationX, velocityX }) => {
          'worklet';
          scheduleOnRN(end, translationX, velocityX);
        });
    },
    [carousel, count],
  );

  return {
    isSwiping: () => swipedFrom.current !== null,
    carouselProps: {
      snapMode: 'nearest',
      snapMomentum: 0,
      onProgressChange,
      onConfigurePanGesture,
    } as const,
  };
}
