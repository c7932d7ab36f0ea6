import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import { Picture } from '@/components/cards/CardPhoto';
import { onCard } from '@/rules/cards/box';
import {
  collageCells,
  pictureBox,
  WHOLE_MIDDLE,
  type Framed,
} from '@/rules/cards/crop';

import { scaledOnto, useLivePlacement, type Live } from './LivePart';

type Props = Live & { photos: Framed[]; colour: string };

/** The photos inside the photo part, following its size and their own framing. */
export function LivePhotos({ photos, ...props }: Props) {
  if (photos.length === 0) {
    return (
      <View style={StyleSheet.absoluteFill}>
        <Picture photo={undefined} colour={props.colour} />
      </View>
    );
  }
  return photos.map((framed, at) => (
    <Cell
      key={framed.photo.id}
      {...props}
      framed={framed}
      at={at}
      count={photos.length}
    />
  ));
}

function Cell({
  framed: { photo, crop },
  at,
  count,
  colour,
  ...props
}: Omit<Props, 'photos'> & { framed: Framed; at: number; count: number }) {
  const { live } = props;
  const { now, card } = useLivePlacement(props);
  const cell = useDerivedValue(() => {
    const frame = onCard(now.get(), card);
    return collageCells(count, frame)[at] ?? frame;
  });
  const liveCrop = useDerivedValue(
    () => live.get().state.photos[at]?.crop ?? crop,
  );
  // One size whatever the framing: an image view that changes size loads its file again.
  const fixed = pictureBox(photo, WHOLE_MIDDLE, card);
  const opening = useAnimatedStyle(() => {
    const { x, y, w, h } = cell.get();
    return {
      width: w,
      height: h,
      transform: [{ translateX: x }, { translateY: y }],
    };
  });
  const picture = useAnimatedStyle(() =>
    scaledOnto(pictureBox(photo, liveCrop.get(), cell.get()), fixed),
  );
  return (
    <Animated.View style={[styles.corner, styles.cell, opening]}>
      <Animated.View
        style={[styles.corner, { width: fixed.w, height: fixed.h }, picture]}>
        <Picture photo={photo} colour={colour} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', left: 0, top: 0 },
  cell: { overflow: 'hidden' },
});
