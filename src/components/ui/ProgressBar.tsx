import { StyleSheet, View } from 'react-native';

import { palette } from '@/style/palette';
import { radius } from '@/style/tokens';

type Props = { label: string; percent: number };

export function ProgressBar({ label, percent }: Props) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 12,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: palette.mist,
  },
  done: { flex: 1, backgroundColor: palette.green },
});
