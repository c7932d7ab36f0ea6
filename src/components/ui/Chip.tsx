import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/style/palette';
import { radius, space } from '@/style/tokens';
import type { Icon } from '@/type/icon';

import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

type Props = TapProps & {
  label: string;
  selected?: boolean;
  leading?: ReactNode;
  /** Drawn after the label. */
  icon?: Icon;
};

/** A pill, drawn smaller than its touch target. */
export function Chip({
  label,
  selected,
  leading,
  icon: Glyph,
  style,
  ...rest
}: Props) {
  return (
    <Tap style={[styles.target, style]} {...rest}>
      <View style={[styles.pill, selected && styles.selected]}>
        {/* A browser shrinks a bare icon to make room for a long label, but never a view. */}
        {leading ? <View>{leading}</View> : null}
        <Text
          variant="secondary"
          colour={palette.ink}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
        {Glyph && (
          <View>
            <Glyph size={14} color={palette.ink} />
          </View>
        )}
      </View>
    </Tap>
  );
}

export function ChipRow({ children }: { children: ReactNode }) {
  return <View style={styles.chips}>{children}</View>;
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: { justifyContent: 'center', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 34,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.white,
  },
  selected: { backgroundColor: palette.mint, borderColor: palette.link },
  label: { flexShrink: 1 },
});
