import { useMemo, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { collageCells, framedPhotos } from '@/rules/cards/crop';
import { rectPath } from '@/rules/cards/drawing';
import type { CardFacts } from '@/rules/cards/facts';
import { sceneOf, type Scene, type ScenePart } from '@/rules/cards/scene';
import type { Design } from '@/type/card';

import { Artwork, boxStyle } from './Artwork';
import { CardDrawing, CardFrame, useCardUnit } from './CardFrame';
import { CardPhoto } from './CardPhoto';
import { PhotoOverlay } from './PhotoOverlay';

type Props = { facts: CardFacts; design: Design; width: number };

/** A game's card at rest. */
export function CardFace({ facts, design, width }: Props) {
  const { t } = useTranslation();
  const scene = useMemo(() => sceneOf(facts, design), [facts, design]);
  const spoken = scene.parts.map(part => part.spoken).filter(Boolean);
  return (
    <ThemedFrame
      scene={scene}
      size={design.size}
      width={width}
      label={[t('cards.title'), ...spoken].join(', ')}>
      {scene.parts.map(part => (
        <Part key={part.placement.part} {...{ part, scene, facts, design }} />
      ))}
    </ThemedFrame>
  );
}

/** A card's surface with its theme's backdrop. */
export function ThemedFrame({
  scene,
  children,
  ...frame
}: Omit<ComponentProps<typeof CardFrame>, 'colour'> & { scene: Scene }) {
  const { colour, panels = [], shapes = [], lines } = scene.backdrop;
  const areas = panels.map(panel => ({
    d: rectPath(panel, panel.radius),
    fill: panel.colour,
  }));
  return (
    <CardFrame colour={colour} {...frame}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <CardDrawing shapes={[...areas, ...shapes]} lines={lines} />
      </View>
      {children}
    </CardFrame>
  );
}

function Part({
  part: { placement, frame, drawing },
  scene,
  facts,
  design,
}: Omit<Props, 'width'> & { part: ScenePart; scene: Scene }) {
  const unit = useCardUnit();
  const photos = framedPhotos(facts.photos, design);
  const place = {
    ...boxStyle(frame, unit),
    transform: [{ rotate: `${placement.turn}deg` }],
  };
  return (
    <View style={place}>
      {placement.part === 'photo' ? (
        <>
          {collageCells(photos.length || 1, frame).map((cell, at) => (
            <CardPhoto
              key={at}
              box={cell}
              photo={photos[at]?.photo}
              crop={photos[at]?.crop}
              colour={facts.home.colour}
            />
          ))}
          <PhotoOverlay {...scene.photoOverlay} />
        </>
      ) : (
        <Artwork drawing={drawing} size={frame} unit={unit} />
      )}
    </View>
  );
}
