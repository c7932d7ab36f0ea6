import { memo } from 'react';

import { designOf } from '@/rules/cards/layouts';
import { useLogbook } from '@/stores/logbook';
import type { GameRecord } from '@/type/logbook';

import { CardFace } from './CardFace';
import { useCardFacts } from './useCardFacts';

type Props = {
  record: GameRecord;
  /** The height is 5/4 of it. */
  width: number;
  /** Called once the photo has been displayed, has failed, or there is none. */
  onReady?: () => void;
};

/** A record's card as it is stored, at any width. */
export const RecordCard = memo(function StoredCard({ record, ...face }: Props) {
  const design = useLogbook(({ cards }) => designOf(cards, record.id));
  return <CardFace facts={useCardFacts(record)} design={design} {...face} />;
});
