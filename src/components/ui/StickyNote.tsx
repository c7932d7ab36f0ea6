import { StyleSheet, View, type ViewProps } from 'react-native';

import { palette } from '@/style/palette';
import { shadow, space } from '@/style/tokens';

type Props = ViewProps & { /** In degrees. */ tilt?: number };

export function StickyNote({ tilt = 0, style, ...rest }: Props) {
  return (
    <View
      style={[styles.note, { transform: [{ rotate: `${tilt}deg` }] }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  note: {
    padding: space.md,
    backgroundColor: palette.note,
    boxShadow: shadow.paper,
  },
});
