import { StyleSheet } from 'react-native';

import { palette } from '@/style/palette';
import { font } from '@/style/tokens';
import type { Icon } from '@/type/icon';

import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

type Props = TapProps & { icon: Icon; label: string };

/** An icon over its label, for a tab's header. Like a tab's label, it keeps its size under large text. */
export function HeaderAction({ icon: Glyph, label, style, ...rest }: Props) {
  return (
    <Tap aria-label={label} style={[styles.action, style]} {...rest}>
      <Glyph size={22} color={palette.link} strokeWidth={1.8} />
      <Text
        variant="caption"
        colour={palette.link}
        maxFontSizeMultiplier={1}
        style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
  },
  label: { fontFamily: font.bold },
});
