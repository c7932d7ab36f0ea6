import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';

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
  const half = [styles.half, large && styles.largeName];
  const isScore = /\d/.test(middle);
  return (
    <View style={styles.line}>
      <Text variant="strong" colour={colour} style={half}>
        {home}{' '}
        <Text
          variant="figure"
          colour={colour}
          style={[
            !isScore && !large && styles.versus,
            isScore && large && styles.largeScore,
          ]}>
          {middle}
        </Text>{' '}
      </Text>
      <Text variant="strong" colour={colour} style={half}>
        {away}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  half: { flexShrink: 1, lineHeight: 28 },
  versus: { fontSize: 16 },
  largeName: { fontSize: 26, lineHeight: 38 },
  largeScore: { fontSize: 32, lineHeight: 38 },
});
