import { createContext, use, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { palette } from '@/style/palette';
import { radius, space, TIGHT_TEXT_SCALE } from '@/style/tokens';
import type { Icon } from '@/type/icon';

import { Tap, type TapProps } from './Tap';
import { MAX_TEXT_SCALE, Text } from './Text';

type Props = TapProps & {
  label: string;
  kind?: keyof typeof kinds;
  icon?: Icon;
  /** Smaller text and padding, for rows and notes. */
  compact?: boolean;
  busy?: boolean;
};

const LabelScale = createContext(MAX_TEXT_SCALE);

/** Limits large text in the buttons of a bar or a narrow column. */
export const TightButtons = ({ children }: { children: ReactNode }) => (
  <LabelScale value={TIGHT_TEXT_SCALE}>{children}</LabelScale>
);

const LABEL_COLOURS = {
  primary: palette.ink,
  quiet: palette.link,
  outline: palette.ink,
  danger: palette.danger,
  text: palette.link,
};

export function Button({
  label,
  kind = 'primary',
  icon: Glyph,
  compact,
  busy,
  disabled,
  style,
  ...rest
}: Props) {
  const colour = LABEL_COLOURS[kind];
  const labelScale = use(LabelScale);
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, !compact && styles.roomy, kinds[kind], style]}
      {...rest}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colour} />
      ) : (
        Glyph && <Glyph size={18} color={colour} />
      )}
      <Text
        centred
        variant={compact ? 'label' : 'strong'}
        colour={colour}
        maxFontSizeMultiplier={labelScale}
        style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

const kinds = StyleSheet.create({
  primary: { backgroundColor: palette.green },
  quiet: { backgroundColor: palette.mint },
  outline: { backgroundColor: palette.white, borderColor: palette.border },
  danger: { backgroundColor: palette.white, borderColor: palette.danger },
  text: {},
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  roomy: { minHeight: 48, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
});
