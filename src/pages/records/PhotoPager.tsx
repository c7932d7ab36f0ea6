import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pager } from '@/components/ui/Pager';
import { palette } from '@/style/palette';
import { radius, space } from '@/style/tokens';
import type { Photo } from '@/type/logbook';

type Props = {
  photos: Photo[];
  page: number;
  onPage: (page: number) => void;
  renderPhoto: (photo: Photo, at: number) => ReactNode;
  testID: string;
};

/** Fills its parent with one photo a page, and a dot for each. */
export function PhotoPager({ photos, page, renderPhoto, ...pager }: Props) {
  return (
    <>
      <Pager items={photos} page={page} renderItem={renderPhoto} {...pager} />
      {photos.length > 1 && (
        <View style={styles.dots}>
          {photos.map(({ id }, at) => (
            <View key={id} style={[styles.dot, at === page && styles.lit]} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dots: {
    position: 'absolute',
    bottom: space.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 6,
    padding: 6,
    borderRadius: radius.pill,
    backgroundColor: palette.ink,
    pointerEvents: 'none',
  },
  dot: {
    width: 7,
    height: 7,
    borderRadius: radius.pill,
    backgroundColor: palette.border,
  },
  lit: { backgroundColor: palette.white },
});
