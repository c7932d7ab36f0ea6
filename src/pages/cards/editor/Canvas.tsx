import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { boxStyle } from '@/components/cards/Artwork';
import { ThemedFrame } from '@/components/cards/CardFace';
import { PhotoOverlay } from '@/components/cards/PhotoOverlay';
import { Text } from '@/components/ui/Text';
import { cardSize, scaleToFit, type BoxSize } from '@/rules/cards/box';
import type { PartAction } from '@/rules/cards/nudge';
import type { Scene } from '@/rules/cards/scene';
import type { CanvasState } from '@/rules/cards/touch';
import { palette } from '@/style/palette';
import { shadow, space } from '@/style/tokens';
import type { CardPart, CardSize } from '@/type/card';

import { LivePart } from './LivePart';
import { LivePhotos } from './LivePhotos';
import { FramingGrid, Marks, SafeAreaLines } from './Marks';
import { useCanvasGesture, type GestureEvents } from './useCanvasGesture';

type Props = GestureEvents & {
  scene: Scene;
  size: CardSize;
  state: CanvasState;
  courtColour: string;
  /** Whether parts can be moved. */
  editable: boolean;
  framing: boolean;
  /** Shown under the card where there is room. */
  hint: string;
  onAction: (part: CardPart, action: PartAction | null) => void;
};

/** Room around the card for the handle. */
const RIM = { x: space.lg, y: space.md };
const HINT_HEIGHT = 22;
/** A lower desk gives all of its height to the card. */
const HEIGHT_FOR_HINT = 380;
const NARROWEST = 40;

/** The card, as large as fits. The whole area takes touches, since a handle or a pinch reaches past the card. */
export function Canvas(props: Props) {
  const [area, setArea] = useState<BoxSize | null>(null);
  return (
    <View
      testID="card-desk"
      style={styles.desk}
      onLayout={({ nativeEvent: { layout } }) =>
        setArea({ w: layout.width, h: layout.height })
      }>
      {area && <CardOnDesk {...props} area={area} />}
    </View>
  );
}

function CardOnDesk({
  area,
  scene,
  size,
  courtColour,
  editable,
  framing,
  hint,
  onAction,
  ...editing
}: Props & { area: BoxSize }) {
  const { state } = editing;
  const hasHint = area.h >= HEIGHT_FOR_HINT;
  const { surface, origin } = useMemo(() => {
    const height = area.h - (hasHint ? HINT_HEIGHT : 0);
    const room = { w: area.w - 2 * RIM.x, h: height - 2 * RIM.y };
    // A multiple of the size's ratio, so that the height is whole too.
    const step = size === 'story' ? 9 : 4;
    const width = step * Math.floor(scaleToFit(cardSize(size, step), room));
    const card = cardSize(size, Math.max(width, NARROWEST));
    return {
      surface: { card, framing },
      origin: {
        x: Math.round((area.w - card.w) / 2),
        y: Math.round((height - card.h) / 2),
      },
    };
  }, [area, size, framing, hasHint]);
  const { card } = surface;
  const { live, gesture } = useCanvasGesture({
    ...editing,
    surface,
    origin,
    enabled: editable || framing,
  });
  const place = boxStyle({ ...origin, ...card });

  const parts = scene.parts.map(part => {
    const name = part.placement.part;
    const shared = { live, size, part };
    return (
      <LivePart
        key={name}
        {...shared}
        selected={name === state.selected}
        faded={framing && name !== 'photo'}
        onAction={editable ? onAction : undefined}>
        {name === 'photo' ? (
          <>
            <LivePhotos
              {...shared}
              photos={state.photos}
              colour={courtColour}
            />
            <PhotoOverlay {...scene.photoOverlay} />
          </>
        ) : undefined}
      </LivePart>
    );
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <View style={[place, styles.lifted]}>
          <ThemedFrame
            testID="card-canvas"
            scene={scene}
            size={size}
            width={card.w}>
            {parts}
          </ThemedFrame>
        </View>
        <View aria-hidden style={[place, styles.untouchable]}>
          {size === 'story' && <SafeAreaLines />}
          {framing ? (
            <FramingGrid state={state} card={card} />
          ) : (
            editable && <Marks live={live} card={card} />
          )}
        </View>
        {hasHint && (
          <Text
            centred
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={[styles.hint, { top: origin.y + card.h + 9 }]}>
            {hint}
          </Text>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, overflow: 'hidden', backgroundColor: palette.backdrop },
  fill: { flex: 1 },
  lifted: { backgroundColor: palette.paper, boxShadow: shadow.paper },
  untouchable: { pointerEvents: 'none' },
  hint: { position: 'absolute', left: space.xs, right: space.xs },
});
