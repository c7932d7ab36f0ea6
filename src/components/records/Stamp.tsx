import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Artwork } from '@/components/cards/Artwork';
import { STAMP_SIZE, STAMP_TURN, stampDrawing } from '@/rules/cards/stamp';
import type { Result } from '@/rules/records/result';

/** `size` is its width; it is about half as high. */
type Props = { result: Result; size: number };

export function Stamp({ result, size }: Props) {
  const { t } = useTranslation();
  const word = t(`result.stamp.${result}`);
  const drawing = useMemo(
    () => stampDrawing({ result, word }, STAMP_SIZE),
    [result, word],
  );
  const unit = size / STAMP_SIZE.w;
  return (
    <View
      accessible
      role="img"
      aria-label={t(`result.${result}`)}
      style={[styles.stamp, { width: size, height: STAMP_SIZE.h * unit }]}>
      <Artwork drawing={drawing} size={STAMP_SIZE} unit={unit} />
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: { overflow: 'hidden', transform: [{ rotate: `${STAMP_TURN}deg` }] },
});
