import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { Capture } from '@/components/cards/CardFrame';
import type { TempFile } from '@/device/files/tempFiles';
import { captureView, captureWidth } from '@/device/sharing/capture';
import { useContent } from '@/stores/content';
import { CARD_PIXELS, type CardSize } from '@/type/card';

const DRAWING_LIMIT_MS = 15_000;

/** Any card, as its image is made. */
export type CardToDraw = {
  size: CardSize;
  draw: (width: number) => ReactNode;
  /** Saved as a PNG, in place of a JPEG. */
  transparent?: boolean;
};

type Request = CardToDraw & {
  resolve: (file: Promise<TempFile>) => void;
  reject: (error: Error) => void;
};

/**
 * Draws a card off screen for its image, so that neither the editor's handles nor a
 * pager's position can get into it. Render `stage` anywhere outside a scroll view.
 */
export function useCardImage() {
  const [request, setRequest] = useState<Request | null>(null);
  const makeImage = (card: CardToDraw) =>
    new Promise<TempFile>((resolve, reject) =>
      setRequest({ ...card, resolve, reject }),
    ).finally(() => setRequest(null));
  return { makeImage, stage: request && <Stage {...request} /> };
}

function Stage({ size, draw, transparent, resolve, reject }: Request) {
  const view = useRef<View>(null);
  const [loading, setLoading] = useState(0);
  // Just after launch the map and the counts are still empty.
  const hasContent = useContent(({ status }) => status !== 'loading');
  const isReady = hasContent && loading === 0;
  const startLoading = useCallback(() => {
    setLoading(count => count + 1);
    return () => setLoading(count => count - 1);
  }, []);

  useEffect(() => {
    const timer = setTimeout(
      () => reject(new Error('The card was not drawn in time.')),
      DRAWING_LIMIT_MS,
    );
    return () => clearTimeout(timer);
  }, [reject]);

  useEffect(() => {
    if (!isReady) {
      return;
    }
    // A phone mounts what React has committed on its next frame.
    const frame = requestAnimationFrame(() =>
      resolve(
        captureView(view, CARD_PIXELS[size], transparent ? 'png' : 'jpg'),
      ),
    );
    return () => cancelAnimationFrame(frame);
  }, [isReady, resolve, size, transparent]);

  const width = captureWidth(CARD_PIXELS[size].width);
  return (
    <View aria-hidden style={[styles.offScreen, { width, left: -2 * width }]}>
      <Capture value={startLoading}>
        <View ref={view} testID="card-stage" collapsable={false}>
          {draw(width)}
        </View>
      </Capture>
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', bottom: 0, pointerEvents: 'none' },
});
