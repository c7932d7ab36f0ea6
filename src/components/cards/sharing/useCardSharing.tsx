import { useMemo } from 'react';

import { RecordCard } from '@/components/cards/RecordCard';
import { useCardFacts } from '@/components/cards/useCardFacts';
import type { CardFacts } from '@/rules/cards/facts';
import { designOf, switchedOn } from '@/rules/cards/layouts';
import { snapshotOf } from '@/rules/cards/snapshot';
import { THEMES } from '@/rules/cards/themes';
import { settledLogbook, useLogbook } from '@/stores/logbook';
import { CARD_PIXELS } from '@/type/card';
import type { GameRecord } from '@/type/logbook';

import { useCardLink } from './useCardLink';
import { useImageSharing } from './useImageSharing';

/** The card once every edit so far has been stored. */
async function storedCard(recordId: string, facts: CardFacts) {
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
    snapshot: snapshotOf(record, cards, facts),
    showsDate: switchedOn(layout).includes('date'),
  };
}

/** The ways for a record's card to leave the app. Render `stage` beside the buttons. */
export function useCardSharing(record: GameRecord) {
  const facts = useCardFacts(record);
  const { run, withImage, ...sharing } = useImageSharing(() =>
    storedCard(record.id, facts),
  );
  const cards = useLogbook(logbook => logbook.cards);
  const snapshot = useMemo(
    () => snapshotOf(record, cards, facts),
    [record, cards, facts],
  );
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
