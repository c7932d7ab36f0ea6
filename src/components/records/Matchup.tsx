import { StyleSheet, View } from 'react-native';

import { MAX_TEXT_SCALE, Text } from '@/components/ui/Text';
import { TIGHT_TEXT_SCALE } from '@/style/tokens';

type Props = {
  home: string;
  /** The score, or `vs`. */
  middle: string;
  away: string;
  large?: boolean;
  colour?: string;
};

/** Two teams and their score. It wraps only before the away team, since Japanese would also wrap inside a name. */
export function Matchup({ home, middle, away, large, colour }: Props) {
  const text = {
    colour,
    maxFontSizeMultiplier: large ? TIGHT_TEXT_SCALE : MAX_TEXT_SCALE,
  };
  const sizes = large ? largeSizes : smallSizes;
  const half = [styles.half, sizes.name];
  return (
    <View style={styles.line}>
      <Text {...text} variant="strong" style={half}>
        {home}{' '}
        <Text
          {...text}
          variant="figure"
          style={/\d/.test(middle) ? sizes.score : sizes.name}>
          {middle}
        </Text>{' '}
      </Text>
      <Text {...text} variant="strong" style={half}>
        {away}
      </Text>
    </View>
  );
}

// A phone gives the whole line one height, so the score's must be the names'.
const smallSizes = StyleSheet.create({
  name: { fontSize: 16, lineHeight: 28 },
  score: { fontSize: 20, lineHeight: 28 },
});

const largeSizes = StyleSheet.create({
  name: { fontSize: 26, lineHeight: 38 },
  score: { fontSize: 32, lineHeight: 38 },
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  half: { flexShrink: 1, minWidth: 0 },
});
