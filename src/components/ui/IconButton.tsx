import { StyleSheet } from 'react-native';

import { palette } from '@/style/palette';
import type { Icon } from '@/type/icon';

import { Tap, type TapProps } from './Tap';

type Props = TapProps & { icon: Icon; label: string; colour?: string };

export function IconButton({
  icon: Glyph,
  label,
  colour = palette.ink,
  style,
  ...rest
}: Props) {
  return (
    <Tap aria-label={label} style={[styles.button, style]} {...rest}>
      <Glyph size={24} color={colour} strokeWidth={1.8} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
