import { RecordCard } from '@/components/cards/RecordCard';
import { designOf, switchedOn } from '@/rules/cards/layouts';
import { snapshotOf } from '@/rules/cards/snapshot';
import { THEMES } from '@/rules/cards/themes';
import { settledLogbook, useLogbook } from '@/stores/logbook';
import { CARD_PIXELS } from '@/type/card';
import type { GameRecord } from '@/type/logbook';

import { useCardLink } from './useCardLink';
import { useImageSharing } from './useImageSharing';

/** The card once every edit so far has been stored. */
async function storedCard(recordId: string) {
  const { records, cards } = await settledLogbook();
  const record = records.get(recordId);
  if (!record) {
    throw new Error('The record has been deleted.');
  }
  const { size, theme, layout } = designOf(cards, recordId);
  return {
    size,
    transparent: !THEMES[theme].backdrop,
    draw: (width: number) => <RecordCard {...{ record, theme, size, width }} />,
    record,
    snapshot: snapshotOf(record, cards),
    showsDate: switchedOn(layout).includes('date'),
  };
}

/** The ways for a record's card to leave the app. Render `stage` beside the buttons. */
export function useCardSharing(record: GameRecord) {
  const { run, withImage, ...sharing } = useImageSharing(() =>
    storedCard(record.id),
  );
  const snapshot = useLogbook(({ cards }) => snapshotOf(record, cards));
  const { linkAction, shareAsLink } = useCardLink(record.id, snapshot);
  return {
    ...sharing,
    linkAction,
    shareAsLink: () =>
      run('link', () =>
        shareAsLink(publish =>
          withImage(card => publish({ ...card, size: CARD_PIXELS[card.size] })),
        ),
      ),
  };
}
