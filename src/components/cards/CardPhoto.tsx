import { use, useEffect, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoredPhoto } from '@/components/records/StoredPhoto';
import type { Box } from '@/rules/cards/box';
import { pictureBox, WHOLE_MIDDLE } from '@/rules/cards/crop';
import type { Crop } from '@/type/card';
import type { Photo } from '@/type/logbook';

import { boxStyle } from './Artwork';
import { Capture, useCardUnit } from './CardFrame';
import { Court } from './Court';

type PictureProps = {
  photo: Photo | undefined;
  /** Of the court that is drawn where there is no photo, or its file has gone. */
  colour: string;
};

/** Fills its parent with the whole picture. */
export function Picture({ photo, colour }: PictureProps) {
  const startLoading = use(Capture);
  const [isShown, setShown] = useState(!photo);
  useLayoutEffect(
    () => (isShown ? undefined : startLoading?.()),
    [isShown, startLoading],
  );
  const onShown = startLoading ? () => setShown(true) : undefined;
  const court = <ShownCourt colour={colour} onShown={onShown} />;
  return photo ? (
    <StoredPhoto path={photo.localUri} fallback={court} onDisplay={onShown} />
  ) : (
    court
  );
}

function ShownCourt({
  colour,
  onShown,
}: {
  colour: string;
  onShown?: () => void;
}) {
  useEffect(() => onShown?.(), [onShown]);
  return <Court colour={colour} />;
}

type Props = PictureProps & { box: Box; crop?: Crop; radius?: number };

/** A photo that covers a box of a card. */
export function CardPhoto({ box, crop, radius = 0, photo, colour }: Props) {
  const unit = useCardUnit();
  const whole = photo
    ? boxStyle(pictureBox(photo, crop ?? WHOLE_MIDDLE, box), unit)
    : StyleSheet.absoluteFill;
  return (
    <View
      style={[
        boxStyle(box, unit),
        styles.cell,
        { borderRadius: radius * unit },
      ]}>
      <View style={whole}>
        <Picture key={photo?.id} photo={photo} colour={colour} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ cell: { overflow: 'hidden' } });
