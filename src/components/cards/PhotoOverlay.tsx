import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { Scene } from '@/rules/cards/scene';

const STRETCHED = {
  width: '100%',
  height: '100%',
  viewBox: '0 0 100 100',
  preserveAspectRatio: 'none',
};

/** The shade behind writing, and the theme's wedge. They stretch with the photo's frame. */
export function PhotoOverlay({ shade, wedge }: Scene['photoOverlay']) {
  const id = useId();
  return (
    <>
      {shade.length > 0 && (
        <View style={StyleSheet.absoluteFill}>
          <Svg {...STRETCHED}>
            <Defs>
              <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
                {shade.map(({ offset, opacity }) => (
                  <Stop
                    key={offset}
                    offset={offset}
                    stopColor="#000000"
                    stopOpacity={opacity}
                  />
                ))}
              </LinearGradient>
            </Defs>
            <Rect width={100} height={100} fill={`url(#${id})`} />
          </Svg>
        </View>
      )}
      {wedge && (
        <View style={styles.oversized}>
          <Svg {...STRETCHED}>
            <Path
              d={`M0 99.4L100 ${100 - 100 * wedge.rise}V100H0Z`}
              fill={wedge.colour}
            />
          </Svg>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Rounding must leave no line of the photo along the wedge's straight sides.
  oversized: { position: 'absolute', left: 0, top: 0, right: -1, bottom: -1 },
});
