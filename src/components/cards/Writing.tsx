import { StyleSheet, Text, View } from 'react-native';

import { widthOf, type Lettering, type Line } from '@/rules/cards/lettering';
import { palette } from '@/style/palette';
import { font } from '@/style/tokens';

/** `scale` is the points in one of the lettering's units. */
type Props = { lettering: Lettering; scale: number };

// Both fonts' own line height, which every platform then places alike, and the
// distance from the top of that line to the middle of its letters.
const LINE_HEIGHT = 1.448;
const MIDDLE = 0.79;

const FAINT = '#6f6c66';

export function Writing({ lettering, scale }: Props) {
  return (
    <>
      {lettering.bars.map(({ x, y, w, h, colour }, at) => (
        <View
          key={at}
          style={[
            styles.placed,
            {
              left: x * scale,
              top: y * scale,
              width: w * scale,
              height: h * scale,
              borderRadius: (h * scale) / 2,
              backgroundColor: colour,
            },
          ]}
        />
      ))}
      {lettering.lines.map((line, at) => (
        <WrittenLine key={at} line={line} scale={scale} />
      ))}
    </>
  );
}

function WrittenLine({ line, scale }: { line: Line; scale: number }) {
  const { text, face, faint } = line;
  const fontSize = line.size * scale;
  // Wider than the text, so that no platform's rounding can break or cut it.
  const width = (widthOf(text, face) * 1.3 + 1) * fontSize;
  const box = {
    left: line.x * scale - width / 2,
    top: line.y * scale - MIDDLE * fontSize,
    width,
    height: 2 * fontSize,
  };
  return (
    <View style={[styles.placed, box]}>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[
          styles.text,
          styles[face],
          faint && styles.faint,
          face === 'hand' && feltTip(fontSize),
          { fontSize, lineHeight: LINE_HEIGHT * fontSize },
        ]}>
        {text.split(/(々)/).map((run, at) =>
          // Yomogi lacks this mark, which Yoyogi's arenas need.
          run === '々' && face === 'hand' ? (
            <Text key={at} style={styles.borrowed}>
              {run}
            </Text>
          ) : (
            run
          ),
        )}
      </Text>
    </View>
  );
}

/** Yomogi's hairlines vanish in a feed, so a sharp shadow thickens them. */
const feltTip = (fontSize: number) => ({
  textShadowColor: palette.ink,
  textShadowOffset: { width: fontSize * 0.022, height: fontSize * 0.014 },
  // Android draws no shadow without a radius.
  textShadowRadius: 0.01,
});

const styles = StyleSheet.create({
  placed: { position: 'absolute' },
  text: { color: palette.ink, textAlign: 'center', includeFontPadding: false },
  bold: { fontFamily: font.bold },
  hand: { fontFamily: font.hand },
  borrowed: { fontFamily: font.regular, textShadowColor: 'transparent' },
  faint: { color: FAINT },
});
