import { useEffect, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { RecordCard } from '@/components/cards/RecordCard';
import type { TempFile } from '@/device/files/tempFiles';
import { captureView } from '@/device/sharing/capture';
import { designOf } from '@/rules/cards/layouts';
import { snapshotOf } from '@/rules/cards/links';
import { settledLogbook } from '@/stores/logbook';
import { palette } from '@/style/palette';
import type { GameRecord } from '@/type/logbook';

import type { DrawnCard } from './useCardLink';

const IMAGE = { width: 1080, height: 1350 };
const DRAWING_LIMIT_MS = 15_000;

export type CardImage = DrawnCard;

type Order = {
  record: GameRecord;
  resolve: (file: Promise<TempFile>) => void;
  reject: (error: Error) => void;
};

/**
 * Makes a card's image from what is stored, so that neither the editor's handles nor a
 * pager's position can get into it. Render `stage` anywhere outside a scroll view.
 */
export function useCardImage() {
  const [order, setOrder] = useState<Order | null>(null);

  async function makeImage(recordId: string): Promise<CardImage> {
    const { records, cards } = await settledLogbook();
    const record = records.get(recordId);
    if (!record) {
      throw new Error('The record has been deleted.');
    }
    const file = await new Promise<TempFile>((resolve, reject) =>
      setOrder({ record, resolve, reject }),
    ).finally(() => setOrder(null));
    const showsDate = designOf(cards, recordId).layout.some(
      ({ part, visible }) => part === 'date' && visible,
    );
    const snapshot = snapshotOf(record, cards);
    return { file, size: IMAGE, record, snapshot, showsDate };
  }

  return { makeImage, stage: order && <Stage {...order} /> };
}

function Stage({ record, resolve, reject }: Order) {
  const view = useRef<View>(null);
  const [drawn, setDrawn] = useState(false);

  useEffect(() => {
    const timer = setTimeout(
      () => reject(new Error('The card was not drawn in time.')),
      DRAWING_LIMIT_MS,
    );
    return () => clearTimeout(timer);
  }, [reject]);

  useEffect(() => {
    if (!drawn) {
      return;
    }
    // A phone mounts what React has committed on its next frame.
    const frame = requestAnimationFrame(() =>
      resolve(captureView(view, IMAGE.width, IMAGE.height)),
    );
    return () => cancelAnimationFrame(frame);
  }, [drawn, resolve]);

  // One pixel of the view for each of the image: Android would stretch a smaller one.
  const width = IMAGE.width / PixelRatio.get();
  return (
    <View aria-hidden style={[styles.offScreen, { width, left: -2 * width }]}>
      <View
        ref={view}
        testID="card-stage"
        collapsable={false}
        style={styles.paper}>
        <RecordCard
          record={record}
          width={width}
          onReady={() => setDrawn(true)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', bottom: 0, pointerEvents: 'none' },
  paper: { backgroundColor: palette.paper },
});
