import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  StyleSheet,
  type AccessibilityActionEvent,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { CardPicture } from '@/components/cards/CardPicture';
import { frameStyle, writtenPart } from '@/components/cards/parts';
import type { CardFacts } from '@/components/cards/useCardFacts';
import { fittedIn, onCard, placementOf, type BoxSize } from '@/rules/cards/box';
import { pictureBox } from '@/rules/cards/crop';
import { DIRECTIONS, type Direction } from '@/rules/cards/edits';
import { NUDGES, type Nudge } from '@/rules/cards/nudge';
import type { Surface, Touch } from '@/rules/cards/touch';
import type { CardPart, Crop, Placement } from '@/type/card';
import type { Photo } from '@/type/logbook';

export type PartAction = Nudge | Direction | 'activate';

type Live = {
  now: DerivedValue<Placement>;
  crop: DerivedValue<Crop | null>;
  surface: Surface;
};

type Props = {
  live: SharedValue<Touch>;
  surface: Surface;
  placement: Placement;
  facts: CardFacts;
  photo: Photo | undefined;
  selected: boolean;
  /** Missing while the layout is locked. */
  onAction?: (part: CardPart, action: PartAction) => void;
};

/** A browser would otherwise paint the picture again under whatever moves over it. */
const OWN_LAYER = Platform.select<object>({ web: { willChange: 'transform' } });

/** A part on the editor's canvas. Its box follows the gesture with no render. */
export function LivePart({
  placement,
  facts,
  photo,
  selected,
  onAction,
  live,
  surface,
}: Props) {
  const { t } = useTranslation();
  const { part } = placement;
  const { card, cropping } = surface;
  // These keep their identity while another part moves, so this one is left alone.
  const now = useDerivedValue(() =>
    placementOf(live.get().design.layout, part),
  );
  const crop = useDerivedValue(() => live.get().design.crop);
  const frame = useAnimatedStyle(() => {
    const { x, y, w, h } = onCard(now.get(), card);
    return {
      width: w,
      height: h,
      transform: [{ translateX: x }, { translateY: y }],
    };
  });

  const actions: { name: PartAction; label?: string }[] = [
    { name: 'activate' },
    ...NUDGES.map(name => ({ name, label: t(`cards.nudges.${name}`) })),
    ...DIRECTIONS.map(name => ({ name, label: t(`cards.restack.${name}`) })),
  ];
  const percent = (share: number) => Math.round(share * 100);
  const editable = onAction && {
    role: 'button' as const,
    // A browser's buttons are pressed; a phone's are selected.
    [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: selected,
    accessibilityHint: t('cards.position', {
      x: percent(placement.x),
      y: percent(placement.y),
      w: percent(placement.w),
    }),
    accessibilityActions: actions,
    onAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
      const action = actions.find(
        ({ name }) => name === nativeEvent.actionName,
      );
      return action && onAction(part, action.name);
    },
  };

  return (
    <Animated.View
      testID={`card-part-${part}`}
      accessible
      role="img"
      aria-label={`${t(`cards.parts.${part}`)} ${facts.spoken[part]}`.trim()}
      {...editable}
      style={[
        styles.corner,
        frameStyle(part, card.w),
        part === 'photo' && OWN_LAYER,
        cropping && part !== 'photo' && styles.faded,
        frame,
      ]}>
      {part === 'photo' ? (
        <Picture key={photo?.id} {...{ photo, facts, now, crop, surface }} />
      ) : (
        <Written {...{ placement, facts, now, crop, surface }} />
      )}
    </Animated.View>
  );
}

function Picture({
  photo,
  facts,
  ...rest
}: Pick<Props, 'photo' | 'facts'> & Live) {
  // One size whatever the crop: an image view that changes size loads its file again.
  const size = pictureBox(rest.surface.picture, null, rest.surface.card);
  return (
    <Scaled size={size} {...rest}>
      <CardPicture photo={photo} colour={facts.home.colour} />
    </Scaled>
  );
}

function Written({
  placement,
  facts,
  ...rest
}: Pick<Props, 'placement' | 'facts'> & Live) {
  const { box, content } = writtenPart(placement, facts, rest.surface.card);
  return (
    // Content laid out anew must not show for a frame at the old scale.
    <Scaled key={`${box.w} ${box.h}`} size={box} {...rest}>
      {content}
    </Scaled>
  );
}

/** Scales content of a fixed size to where its part, as it now is, would lay it out. */
function Scaled({
  size,
  now,
  crop,
  surface: { card, picture },
  children,
}: Live & { size: BoxSize; children: ReactNode }) {
  const placed = useAnimatedStyle(() => {
    const room = onCard(now.get(), card);
    const { x, y, w, h } =
      now.get().part === 'photo'
        ? pictureBox(picture, crop.get(), room)
        : fittedIn(size, room);
    return {
      transform: [
        { translateX: x + (w - size.w) / 2 },
        { translateY: y + (h - size.h) / 2 },
        { scale: w / size.w },
      ],
    };
  });
  return (
    <Animated.View
      aria-hidden
      style={[styles.corner, { width: size.w, height: size.h }, placed]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', left: 0, top: 0 },
  faded: { opacity: 0.35 },
});
