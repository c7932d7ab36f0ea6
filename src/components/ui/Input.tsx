import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { palette } from '@/style/palette';
import { font, radius, space } from '@/style/tokens';

import { MAX_TEXT_SCALE } from './Text';

type Props = TextInputProps & {
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
};

/**
 * For free text pass `defaultValue`, never `value` or `maxLength`: on iOS both
 * break Japanese that is still being converted.
 */
export function Input({ label, invalid, style, ...rest }: Props) {
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette.muted}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[
        inputStyles.box,
        styles.text,
        invalid && inputStyles.invalid,
        style,
      ]}
      {...rest}
    />
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.white,
  },
  invalid: { borderColor: palette.danger, borderWidth: 2 },
});

const styles = StyleSheet.create({
  text: {
    minWidth: 0,
    fontFamily: font.regular,
    fontSize: 16,
    color: palette.ink,
  },
});
