import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  StyleSheet,
  View,
  type AccessibilityActionEvent,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { Artwork } from '@/components/cards/Artwork';
import { useCardUnit } from '@/components/cards/CardFrame';
import {
  cardSize,
  centreOf,
  fittedIn,
  onCard,
  placementOf,
  type Box,
  type BoxSize,
} from '@/rules/cards/box';
import { PART_ACTIONS, type PartAction } from '@/rules/cards/nudge';
import { groundOnCard, inked, paleGrounds } from '@/rules/cards/readability';
import type { ScenePart } from '@/rules/cards/scene';
import type { Touch } from '@/rules/cards/touch';
import { palette } from '@/style/palette';
import type { CardPart, CardSize, Placement } from '@/type/card';

export type Live = {
  live: SharedValue<Touch>;
  size: CardSize;
  part: ScenePart;
};

type Props = Live & {
  selected: boolean;
  faded: boolean;
  /** Missing while the layout is locked. Null only selects the part. */
  onAction?: (part: CardPart, action: PartAction | null) => void;
  /** In place of the part's drawing. */
  children?: ReactNode;
};

export function frameStyle(placement: Placement, card: BoxSize) {
  'worklet';
  const { x, y, w, h } = onCard(placement, card);
  return {
    width: w,
    height: h,
    transform: [
      { translateX: x },
      { translateY: y },
      { rotate: `${placement.turn}deg` },
    ],
  };
}

/** Puts a view of a fixed size onto a box of the same shape. */
export function scaledOnto({ x, y, w, h }: Box, fixed: BoxSize) {
  'worklet';
  return {
    transform: [
      { translateX: x + (w - fixed.w) / 2 },
      { translateY: y + (h - fixed.h) / 2 },
      { scale: w / fixed.w },
    ],
  };
}

/** A part's place as the fingers have it, and the card's size in points. */
export function useLivePlacement({ live, size, part: { placement } }: Live) {
  // It keeps its identity while another part moves, so this one is left alone.
  const now = useDerivedValue(
    () => placementOf(live.get().state.layout, placement.part) ?? placement,
  );
  return { now, card: cardSize(size, 100 * useCardUnit()) };
}

/** A part on the editor's canvas. Its box follows the gesture with no render. */
export function LivePart({
  selected,
  faded,
  onAction,
  children,
  ...props
}: Props) {
  const { t } = useTranslation();
  const { placement, spoken } = props.part;
  const { part } = placement;
  const { now, card } = useLivePlacement(props);
  const frame = useAnimatedStyle(() => frameStyle(now.get(), card));

  const percent = (share: number) => Math.round(share * 100);
  const editable = onAction && {
    role: 'button' as const,
    // A browser's buttons are pressed; a phone's are selected.
    [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: selected,
    accessibilityHint: t('cards.position', {
      x: percent(placement.x),
      y: percent(placement.y),
      w: percent(placement.w),
      turn: Math.round(placement.turn),
    }),
    accessibilityActions: [
      { name: 'activate' },
      ...PART_ACTIONS.map(name => ({
        name,
        label: t(`cards.actions.${name}`),
      })),
    ],
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      onAction(
        part,
        PART_ACTIONS.find(name => name === nativeEvent.actionName) ?? null,
      ),
  };

  return (
    <Animated.View
      testID={`card-part-${part}`}
      accessible
      role="img"
      aria-label={`${t(`cards.parts.${part}`)} ${spoken}`.trim()}
      {...editable}
      style={[styles.corner, faded && styles.faded, frame]}>
      <View
        aria-hidden
        testID={part === 'stamp' ? 'card-stamp' : undefined}
        style={styles.content}>
        {children ?? (
          // Writing that is laid out anew must not show for a frame at the old scale, or in the wrong ink.
          <LiveDrawing
            key={JSON.stringify(placement)}
            movable={onAction !== undefined}
            {...props}
          />
        )}
      </View>
    </Animated.View>
  );
}

/** Scaled while its part is resized, and broken into lines again on release. */
function LiveDrawing({ movable, ...props }: Live & { movable: boolean }) {
  const { frame, beneath, drawing, plainLines } = props.part;
  const { now, card } = useLivePlacement(props);
  const unit = useCardUnit();
  const fixed = { w: frame.w * unit, h: frame.h * unit };
  const placed = useAnimatedStyle(() =>
    scaledOnto(
      fittedIn(fixed, onCard(now.get(), card), now.get().align),
      fixed,
    ),
  );

  // Dragged between a pale ground and a dark one, the writing changes to a copy in the other ink.
  const units = cardSize(props.size);
  const pale = paleGrounds(beneath);
  const wasPale = pale.includes(groundOnCard(centreOf(frame), beneath));
  const hasCrossed = useDerivedValue(() => {
    const middle = centreOf(onCard(now.get(), units));
    return pale.includes(groundOnCard(middle, beneath)) !== wasPale;
  });
  const ownInk = useAnimatedStyle(() => ({
    opacity: hasCrossed.get() ? 0 : 1,
  }));
  const otherInk = useAnimatedStyle(() => ({
    opacity: hasCrossed.get() ? 1 : 0,
  }));
  const [picture, writing, copy] = useMemo(() => {
    const { shapes, ...rest } = drawing;
    const otherGround = () => (wasPale ? null : palette.paper);
    const lines = plainLines.map(line => inked(line, otherGround).line);
    return [{ shapes }, rest, { lines }];
  }, [drawing, plainLines, wasPale]);

  return (
    <Animated.View
      style={[styles.corner, { width: fixed.w, height: fixed.h }, placed]}>
      <Artwork drawing={picture} size={frame} unit={unit} />
      <Animated.View style={[StyleSheet.absoluteFill, ownInk]}>
        <Artwork drawing={writing} size={frame} unit={unit} />
      </Animated.View>
      {movable && (
        <Animated.View style={[StyleSheet.absoluteFill, otherInk]}>
          <Artwork drawing={copy} size={frame} unit={unit} />
        </Animated.View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', left: 0, top: 0 },
  content: { flex: 1, pointerEvents: 'none' },
  faded: { opacity: 0.35 },
});
