import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Result } from '@/rules/records/result';
import { palette } from '@/style/palette';
import { font, radius } from '@/style/tokens';

type Props = { result: Result; size: number };

/** The rubber stamp: two rings crossed by a rising banner. */
export function Stamp({ result, size }: Props) {
  const { t } = useTranslation();
  const colour = palette[result];
  const ring = (diameter: number, line: number) => ({
    width: size * diameter,
    height: size * diameter,
    borderWidth: Math.max(1, size * line),
    borderColor: colour,
  });
  return (
    <View
      role="img"
      aria-label={t(`result.${result}`)}
      style={[styles.stamp, { width: size, height: size }]}>
      <View style={[styles.ring, styles.outer, ring(0.84, 0.04)]} />
      <View style={[styles.ring, ring(0.68, 0.015)]} />
      <View style={[styles.banner, ring(1, 0.025), { height: size * 0.34 }]}>
        <Text
          allowFontScaling={false}
          colour={colour}
          style={[
            styles.word,
            { fontSize: size * 0.23, lineHeight: size * 0.28 },
          ]}>
          {t(`result.stamp.${result}`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderRadius: radius.pill },
  outer: { backgroundColor: 'rgba(255, 255, 255, 0.85)' },
  banner: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.white,
    transform: [{ rotate: '-18deg' }],
  },
  word: { fontFamily: font.bold },
});
