import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

import { palette } from '@/style/palette';
import { radius, space } from '@/style/tokens';

const ROWS = [0, 1, 2, 3];

const PULSE: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.4 } },
  animationDuration: 700,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

export function Skeleton() {
  const { t } = useTranslation();
  return (
    <Animated.View
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, PULSE]}>
      {ROWS.map(row => (
        <View key={row} style={styles.row} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, padding: space.lg },
  row: {
    height: 72,
    borderRadius: radius.panel,
    backgroundColor: palette.mist,
  },
});
