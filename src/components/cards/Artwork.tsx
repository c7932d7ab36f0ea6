import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ALIGN_SHARE, type Box, type BoxSize } from '@/rules/cards/box';
import type { Drawing } from '@/rules/cards/drawing';
import { lineBox, lineMetrics, widthOf, type Line } from '@/rules/cards/text';
import { font } from '@/style/tokens';

/** `unit` is the points in one of the drawing's units. */
type Props = { drawing: Drawing; size: BoxSize; unit: number };

export const boxStyle = ({ x, y, w, h }: Box, unit = 1) =>
  ({
    position: 'absolute',
    left: x * unit,
    top: y * unit,
    width: w * unit,
    height: h * unit,
  }) as const;

/** Paints a drawing from its parent's top left corner. */
export const Artwork = memo(function Painted({ drawing, size, unit }: Props) {
  const { shapes = [], outlines = [], lines = [] } = drawing;
  return (
    <>
      {shapes.length > 0 && (
        <View style={boxStyle({ ...size, x: 0, y: 0 }, unit)}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${size.w} ${size.h}`}
            preserveAspectRatio="none">
            {shapes.map((shape, at) => (
              <Path key={at} fill="none" strokeLinejoin="round" {...shape} />
            ))}
          </Svg>
        </View>
      )}
      {[...outlines, ...lines].map((line, at) => (
        <TextLine key={at} line={line} unit={unit} />
      ))}
    </>
  );
});

function TextLine({ line, unit }: { line: Line; unit: number }) {
  const { text, face, tracking = 0 } = line;
  // Android would cut an italic's overhang at the edge that it is aligned to.
  const align = face === 'score' ? 'center' : (line.align ?? 'left');
  const letters = lineBox(line);
  const fontSize = line.size * unit;
  const { ascent, height } = lineMetrics(face);
  // Wider than the text, so that no platform's rounding can break or cut it.
  const width = (widthOf(text, line) * 1.3 + 1) * fontSize;
  const spare = width - letters.w * unit;
  // Room for a shadow.
  const padding = fontSize / 2;
  const frame = {
    x: letters.x * unit - spare * ALIGN_SHARE[align] - padding,
    y: line.y * unit - ascent * fontSize - padding,
    w: width + 2 * padding,
    h: 3 * fontSize,
  };
  return (
    <View style={boxStyle(frame)}>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[
          styles.text,
          shadowOf(line, fontSize, unit),
          {
            padding,
            fontSize,
            fontFamily: font[face],
            lineHeight: height * fontSize,
            letterSpacing: tracking * fontSize,
            textAlign: align,
            color: line.colour,
          },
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

function shadowOf(line: Line, fontSize: number, unit: number) {
  if (line.face === 'hand') {
    // Yomogi's hairlines vanish in a feed, so a sharp shadow thickens them.
    return {
      textShadowColor: line.colour,
      textShadowOffset: { width: fontSize * 0.03, height: fontSize * 0.026 },
      // Android draws no shadow without a radius.
      textShadowRadius: 0.01,
    };
  }
  return (
    line.shadow && {
      textShadowColor: 'rgba(0, 0, 0, 0.55)',
      textShadowOffset: { width: 0, height: 0.15 * unit },
      textShadowRadius: 0.8 * unit,
    }
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  borrowed: { fontFamily: font.regular, textShadowColor: 'transparent' },
});
