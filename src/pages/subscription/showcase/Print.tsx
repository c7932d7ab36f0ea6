import { StyleSheet, View } from 'react-native';

import { Picture } from '@/components/cards/CardPhoto';
import { Text } from '@/components/ui/Text';
import { useAccent } from '@/hooks/useAccent';
import { palette } from '@/style/palette';
import { shadow } from '@/style/tokens';
import type { Icon } from '@/type/icon';
import type { Photo } from '@/type/logbook';

type Props = {
  width: number;
  photo: Photo | undefined;
  /** Stands in for a missing photo. Without it, a court does. */
  icon?: Icon;
  caption?: string;
};

/** A polaroid of any size, with room for a caption. */
export function Print({ width, photo, icon: Glyph, caption }: Props) {
  const colour = useAccent();
  const edge = Math.round(width * 0.05);
  const lineHeight = Math.max(20, Math.round(width * 0.18));
  return (
    <View
      style={[
        styles.paper,
        { width, paddingTop: edge, paddingHorizontal: edge },
      ]}>
      <View style={styles.picture}>
        {Glyph && !photo ? (
          <Glyph size={width * 0.4} color={palette.link} strokeWidth={1.4} />
        ) : (
          <View style={StyleSheet.absoluteFill}>
            <Picture photo={photo} colour={colour} />
          </View>
        )}
      </View>
      <Text
        centred
        variant="hand"
        allowFontScaling={false}
        style={{ height: lineHeight, lineHeight, fontSize: lineHeight * 0.6 }}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    backgroundColor: palette.paper,
    boxShadow: shadow.paper,
  },
  picture: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.mint,
  },
});
