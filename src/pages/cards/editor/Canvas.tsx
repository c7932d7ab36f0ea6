import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { boxStyle, paperStyle, stampOf } from '@/components/cards/parts';
import type { CardFacts } from '@/components/cards/useCardFacts';
import { Text } from '@/components/ui/Text';
import {
  cardSize,
  onCard,
  placementOf,
  scaleToFit,
  type BoxSize,
} from '@/rules/cards/box';
import { pictureOf, shownPhoto } from '@/rules/cards/crop';
import { stampBox } from '@/rules/cards/stamp';
import type { Touch } from '@/rules/cards/touch';
import { palette } from '@/style/palette';
import { shadow, space } from '@/style/tokens';
import type { CardPart, Design } from '@/type/card';

import { LivePart, type PartAction } from './LivePart';
import { CropGrid, Marks } from './Marks';
import { useCanvasGesture, type GestureEvents } from './useCanvasGesture';

type Props = GestureEvents & {
  facts: CardFacts;
  design: Design;
  selected: CardPart | null;
  editable: boolean;
  cropping: boolean;
  /** Shown under the card where there is room. */
  hint: string;
  onAction: (part: CardPart, action: PartAction) => void;
};

/** Room around the card for the handle. */
const RIM = { x: space.lg, y: space.md };
const HINT_HEIGHT = 44;
const NARROWEST = 120;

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
  facts,
  editable,
  cropping,
  hint,
  onAction,
  ...editing
}: Props & { area: BoxSize }) {
  const { design, selected } = editing;
  const photo = shownPhoto(facts.photos, design.crop);
  const { surface, origin, hasHint } = useMemo(() => {
    const room = { w: area.w - 2 * RIM.x, h: area.h - 2 * RIM.y };
    // A multiple of four, so that the height is whole too.
    const width = 4 * Math.floor(scaleToFit(cardSize(4), room));
    const card = cardSize(Math.max(width, NARROWEST));
    const fitsHint = room.h - card.h >= HINT_HEIGHT - RIM.y;
    const spare = area.h - card.h - (fitsHint ? HINT_HEIGHT - RIM.y : 0);
    return {
      surface: { card, picture: pictureOf(photo), cropping },
      origin: {
        x: Math.round((area.w - card.w) / 2),
        y: Math.round(spare / 2),
      },
      hasHint: fitsHint,
    };
  }, [area, photo, cropping]);
  const { card } = surface;
  const { live, gesture } = useCanvasGesture({
    ...editing,
    surface,
    origin,
    enabled: editable,
  });
  const stamp = stampOf(design.layout, facts, card);
  const place = boxStyle({ ...origin, ...card });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <View style={[place, styles.lifted]}>
          <View testID="card-canvas" style={paperStyle(card.w)}>
            {design.layout
              .filter(({ visible }) => visible)
              .map(placement => (
                <LivePart
                  key={placement.part}
                  {...{ placement, facts, photo, live, surface }}
                  selected={placement.part === selected}
                  onAction={editable ? onAction : undefined}
                />
              ))}
            {stamp && !cropping && (
              <LiveStamp live={live} card={card} fanSide={facts.fanSide}>
                {stamp}
              </LiveStamp>
            )}
          </View>
        </View>
        <View aria-hidden style={[place, styles.untouchable]}>
          {cropping ? (
            <CropGrid
              frame={onCard(placementOf(design.layout, 'photo'), card)}
            />
          ) : (
            editable && <Marks live={live} card={card} />
          )}
        </View>
        {hasHint && (
          <Text
            centred
            variant="caption"
            numberOfLines={2}
            maxFontSizeMultiplier={1}
            style={[styles.hint, { top: origin.y + card.h + space.lg }]}>
            {hint}
          </Text>
        )}
      </View>
    </GestureDetector>
  );
}

function LiveStamp({
  live,
  card,
  fanSide,
  children,
}: Pick<CardFacts, 'fanSide'> & {
  live: SharedValue<Touch>;
  card: BoxSize;
  children: ReactNode;
}) {
  const placed = useAnimatedStyle(() => {
    const { x, y } = stampBox(live.get().design.layout, card, fanSide);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View
      testID="card-stamp"
      style={[styles.stamp, styles.untouchable, placed]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, overflow: 'hidden', backgroundColor: palette.backdrop },
  fill: { flex: 1 },
  lifted: { backgroundColor: palette.paper, boxShadow: shadow.paper },
  untouchable: { pointerEvents: 'none' },
  stamp: { position: 'absolute', left: 0, top: 0 },
  hint: { position: 'absolute', left: space.lg, right: space.lg },
});
