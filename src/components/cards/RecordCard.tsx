import { memo, useMemo } from 'react';

import { cardSize, scaleToFit } from '@/rules/cards/box';
import { restyled } from '@/rules/cards/design';
import { designOf, type Look } from '@/rules/cards/layouts';
import { useLogbook } from '@/stores/logbook';
import type { GameRecord } from '@/type/logbook';

import { CardFace } from './CardFace';
import { useCardFacts } from './useCardFacts';

type Props = Partial<Look> & {
  record: GameRecord;
  width: number;
  /** A card that would be taller is drawn narrower than `width`. */
  maxHeight?: number;
};

/** A record's card as it is stored, or as it would be in another theme or size. */
export const RecordCard = memo(function StoredCard({
  record,
  theme,
  size,
  width,
  maxHeight = Infinity,
}: Props) {
  const stored = useLogbook(({ cards }) => designOf(cards, record.id));
  const design = useMemo(
    () => restyled(stored, { theme, size }),
    [stored, theme, size],
  );
  return (
    <CardFace
      facts={useCardFacts(record)}
      design={design}
      width={scaleToFit(cardSize(design.size, 1), { w: width, h: maxHeight })}
    />
  );
});
