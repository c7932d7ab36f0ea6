import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { cardSize, onCard, placementOf } from '@/rules/cards/box';
import { pictureBox, pictureOf, shownPhoto } from '@/rules/cards/crop';
import { stampBox } from '@/rules/cards/stamp';
import type { Design, Placement } from '@/type/card';

import { CardPicture } from './CardPicture';
import {
  boxStyle,
  frameStyle,
  paperStyle,
  stampOf,
  writtenPart,
} from './parts';
import type { CardFacts } from './useCardFacts';

type Props = {
  facts: CardFacts;
  design: Design;
  width: number;
  onReady?: () => void;
};

/** A card at rest. */
export function CardFace({ facts, design, width, onReady }: Props) {
  const { t } = useTranslation();
  const { layout, crop } = design;
  const card = cardSize(width);
  const shown = layout.filter(({ visible }) => visible);
  const stamp = stampOf(layout, facts, card);

  const hasPicture = placementOf(layout, 'photo').visible;
  useEffect(() => {
    if (!hasPicture) {
      onReady?.();
    }
  }, [hasPicture, onReady]);

  function inside(placement: Placement) {
    if (placement.part !== 'photo') {
      return writtenPart(placement, facts, card);
    }
    const photo = shownPhoto(facts.photos, crop);
    return {
      box: pictureBox(pictureOf(photo), crop, onCard(placement, card)),
      content: (
        <CardPicture
          photo={photo}
          colour={facts.home.colour}
          onShown={onReady}
        />
      ),
    };
  }

  return (
    <View
      accessible
      role="img"
      aria-label={[
        t('cards.title'),
        ...shown.map(({ part }) => facts.spoken[part]),
      ]
        .filter(Boolean)
        .join(', ')}
      collapsable={false}
      style={paperStyle(width)}>
      {shown.map(placement => {
        const { box, content } = inside(placement);
        return (
          <View
            key={placement.part}
            style={[
              frameStyle(placement.part, width),
              boxStyle(onCard(placement, card)),
            ]}>
            <View style={boxStyle(box)}>{content}</View>
          </View>
        );
      })}
      {stamp && (
        <View style={boxStyle(stampBox(layout, card, facts.fanSide))}>
          {stamp}
        </View>
      )}
    </View>
  );
}
