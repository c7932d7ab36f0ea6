import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextProps,
} from 'react-native';

import { palette } from '@/style/palette';
import { font } from '@/style/tokens';

type Props = TextProps & {
  variant?: keyof typeof variants;
  colour?: string;
  centred?: boolean;
};

export const MAX_TEXT_SCALE = 1.6;

const BROWSER_LINE_BREAKS: object = {
  lineBreak: 'strict',
  wordBreak: 'auto-phrase',
  textWrapStyle: 'pretty',
};

/** Each platform is asked for line breaks that leave no single character on the last line. */
export function Text({
  variant = 'body',
  colour,
  centred,
  style,
  ...rest
}: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      lineBreakStrategyIOS="standard"
      textBreakStrategy="balanced"
      style={[
        variants[variant],
        Platform.OS === 'web' && BROWSER_LINE_BREAKS,
        colour !== undefined && { color: colour },
        centred && styles.centred,
        style,
      ]}
      {...rest}
    />
  );
}

const face = (fontFamily: string, fontSize: number, color: string) => ({
  fontFamily,
  fontSize,
  color,
  lineHeight: Math.round(fontSize * 1.4),
  includeFontPadding: false,
});

const variants = StyleSheet.create({
  title: face(font.bold, 28, palette.ink),
  heading: face(font.bold, 18, palette.ink),
  strong: face(font.bold, 16, palette.ink),
  body: face(font.regular, 16, palette.ink),
  label: face(font.bold, 14, palette.ink),
  secondary: face(font.regular, 14, palette.muted),
  caption: face(font.regular, 12, palette.muted),
  /** For digits and Latin capitals: a score in a line, a count, a scoreboard. */
  figure: face(font.figure, 20, palette.ink),
  count: face(font.score, 30, palette.ink),
  score: face(font.score, 56, palette.ink),
  /** Only for what is written on paper: notes, polaroids and cards. */
  hand: face(font.hand, 16, palette.ink),
  handLarge: face(font.hand, 32, palette.ink),
});

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
