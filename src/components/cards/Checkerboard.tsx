import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

/** Lies behind a transparent card on screen, and never in its image. */
export function Checkerboard() {
  const id = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.board]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={20} height={20} patternUnits="userSpaceOnUse">
            <Path d="M0 0h10v20h10V10H0z" fill="#6b6b6b" />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ board: { backgroundColor: '#5c5c5c' } });
