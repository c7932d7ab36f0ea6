import type { ReactNode } from 'react';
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
  fittedIn,
  onCard,
  placementOf,
  type Box,
  type BoxSize,
} from '@/rules/cards/box';
import { NIGHT } from '@/rules/cards/colours';
import { PART_ACTIONS, type PartAction } from '@/rules/cards/nudge';
import type { ScenePart } from '@/rules/cards/scene';
import type { Touch } from '@/rules/cards/touch';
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
  const { placement, spoken, shades, layer } = props.part;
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
    <>
      {shades.length > 0 && !faded && <LiveShades {...props} />}
      <Animated.View
        testID={`card-part-${part}`}
        accessible
        role="img"
        aria-label={`${t(`cards.parts.${part}`)} ${spoken}`.trim()}
        {...editable}
        style={[
          styles.corner,
          faded && styles.faded,
          { zIndex: layer },
          frame,
        ]}>
        <View
          aria-hidden
          testID={part === 'stamp' ? 'card-stamp' : undefined}
          style={styles.content}>
          {children ?? (
            // Writing that is laid out anew must not show for a frame at the old scale.
            <LiveDrawing key={`${placement.w} ${placement.h}`} {...props} />
          )}
        </View>
      </Animated.View>
    </>
  );
}

function LiveShades(props: Live) {
  const { frame, shades, layer } = props.part;
  const { now, card } = useLivePlacement(props);
  const placed = useAnimatedStyle(() => frameStyle(now.get(), card));
  return (
    <Animated.View style={[styles.corner, { zIndex: layer - 1 }, placed]}>
      <Artwork drawing={{ shades }} size={frame} unit={useCardUnit()} />
    </Animated.View>
  );
}

/** Scaled while its part is resized. It is broken into lines and coloured again on release. */
function LiveDrawing(props: Live) {
  const { live } = props;
  const { frame, ground, drawing } = props.part;
  const { part } = props.part.placement;
  const { now, card } = useLivePlacement(props);
  const unit = useCardUnit();
  const fixed = { w: frame.w * unit, h: frame.h * unit };
  const placed = useAnimatedStyle(() =>
    scaledOnto(
      fittedIn(fixed, onCard(now.get(), card), now.get().align),
      fixed,
    ),
  );
  // In the hand, a part carries the ground that its colours were chosen for.
  const strength = ground ? 0.85 : 0.45;
  const carried = useAnimatedStyle(() => ({
    opacity: live.get().dragging && live.get().held === part ? strength : 0,
  }));
  const plate = { backgroundColor: ground ?? NIGHT };
  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, plate, carried]} />
      <Animated.View
        style={[styles.corner, { width: fixed.w, height: fixed.h }, placed]}>
        <Artwork drawing={drawing} size={frame} unit={unit} />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', left: 0, top: 0 },
  content: { flex: 1, pointerEvents: 'none' },
  faded: { opacity: 0.35 },
});
