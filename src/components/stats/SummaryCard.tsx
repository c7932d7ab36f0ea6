import { memo } from 'react';

import { CardDrawing, CardFrame } from '@/components/cards/CardFrame';
import { CardPhoto } from '@/components/cards/CardPhoto';
import type { SummaryScene } from '@/rules/stats/summaryLayout';

type Props = { scene: SummaryScene; width: number; testID?: string };

/** A card of a recap, or the collection card. */
export const SummaryCard = memo(function Card({ scene, ...frame }: Props) {
  const { size, ground, shapes, lines, pictures } = scene;
  const label = lines.map(({ text }) => text).join(' ');
  return (
    <CardFrame size={size} colour={ground} label={label} {...frame}>
      <CardDrawing shapes={shapes} lines={lines} />
      {pictures.map((picture, at) => (
        <CardPhoto key={at} radius={1.4} {...picture} />
      ))}
    </CardFrame>
  );
});
