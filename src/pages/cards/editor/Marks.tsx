import MoveDiagonal from 'lucide-react-native/icons/move-diagonal-2';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { boxStyle } from '@/components/cards/Artwork';
import { onCard, placementOf, safeArea, type BoxSize } from '@/rules/cards/box';
import { collageCells } from '@/rules/cards/crop';
import { handleBox } from '@/rules/cards/hitTest';
import {
  outlinedPart,
  type CanvasState,
  type Touch,
} from '@/rules/cards/touch';
import { palette } from '@/style/palette';
import { radius, shadow, TOUCH_TARGET } from '@/style/tokens';

import { frameStyle } from './LivePart';

type Props = { live: SharedValue<Touch>; card: BoxSize };

const GUIDE = '#e5177b';

/** The outline and handle of the part in hand, and the guides that it has snapped to. */
export function Marks({ live, card }: Props) {
  const marked = useDerivedValue(() =>
    placementOf(live.get().state.layout, outlinedPart(live.get())),
  );
  const outline = useAnimatedStyle(() => {
    const placement = marked.get();
    return placement
      ? { opacity: 1, ...frameStyle(placement, card) }
      : { opacity: 0 };
  });
  const handle = useAnimatedStyle(() => {
    const placement = marked.get();
    const { x, y } = placement ? handleBox(placement, card) : { x: 0, y: 0 };
    return {
      opacity: placement ? 1 : 0,
      transform: [{ translateX: x }, { translateY: y }],
    };
  });
  return (
    <>
      <Guide axis="x" live={live} card={card} />
      <Guide axis="y" live={live} card={card} />
      <Animated.View testID="card-outline" style={[styles.mark, outline]}>
        <View style={styles.outline}>
          <View style={styles.lining} />
        </View>
      </Animated.View>
      <Animated.View
        testID="card-handle"
        style={[styles.mark, styles.handle, handle]}>
        <View style={styles.knob}>
          <MoveDiagonal size={13} color={palette.white} strokeWidth={2.6} />
        </View>
      </Animated.View>
    </>
  );
}

function Guide({ axis, live, card }: Props & { axis: 'x' | 'y' }) {
  const snappedTo = useDerivedValue(() => live.get().guides[axis]);
  const placed = useAnimatedStyle(() => {
    const line = snappedTo.get();
    return {
      opacity: line === null ? 0 : 1,
      transform: [
        axis === 'x'
          ? { translateX: (line ?? 0) * card.w - 0.5 }
          : { translateY: (line ?? 0) * card.h - 0.5 },
      ],
    };
  });
  const length = axis === 'x' ? { height: card.h } : { width: card.w };
  return (
    <Animated.View
      testID={`card-guide-${axis}`}
      style={[styles.mark, styles.guide, length, placed]}
    />
  );
}

/** The rule of thirds, over the photo that is being framed. */
export function FramingGrid({
  state,
  card,
}: {
  state: CanvasState;
  card: BoxSize;
}) {
  const placement = placementOf(state.layout, 'photo');
  const cell =
    placement &&
    collageCells(state.photos.length, onCard(placement, card))[state.cell];
  return (
    cell && (
      <View style={[styles.mark, frameStyle(placement, card)]}>
        <View style={[boxStyle(cell), styles.framed]}>
          <View style={[styles.third, styles.upright]} />
          <View style={[styles.third, styles.level]} />
        </View>
      </View>
    )
  );
}

/** The edges of what Instagram leaves uncovered in a story. */
export function SafeAreaLines() {
  const { y, h } = safeArea('story');
  const d = `M0 ${y}H100M0 ${y + h}H100`;
  return (
    <Svg
      testID="card-safe-area"
      width="100%"
      height="100%"
      viewBox={`0 0 100 ${2 * y + h}`}>
      <Path d={d} stroke={palette.ink} strokeWidth={0.35} opacity={0.5} />
      <Path
        d={d}
        stroke={palette.white}
        strokeWidth={0.35}
        strokeDasharray="1.5"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', left: 0, top: 0 },
  outline: {
    position: 'absolute',
    inset: -4,
    borderWidth: 2,
    borderColor: palette.link,
  },
  framed: { borderWidth: 2, borderColor: palette.green },
  lining: { flex: 1, borderWidth: 1, borderColor: palette.white },
  handle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: palette.white,
    backgroundColor: palette.link,
    boxShadow: shadow.paper,
  },
  guide: { width: 1, height: 1, backgroundColor: GUIDE },
  third: { position: 'absolute', borderColor: 'rgba(255, 255, 255, 0.7)' },
  upright: {
    left: '33.3%',
    width: '33.4%',
    height: '100%',
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  level: {
    top: '33.3%',
    width: '100%',
    height: '33.4%',
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
});
