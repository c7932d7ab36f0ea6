import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useGameText } from '@/hooks/useGameText';
import { useNames } from '@/hooks/useNames';
import { resultFor } from '@/rules/records/result';
import { space, TIGHT_TEXT_SCALE } from '@/style/tokens';
import type { GameRecord } from '@/type/logbook';

import { Polaroid } from './Polaroid';
import { Stamp } from './Stamp';

const TILTS = [-2, 1.5, -1, 2];

export const RecordRow = memo(function Row({ record }: { record: GameRecord }) {
  const navigation = useNavigation();
  const names = useNames();
  const dates = useDateFormat();
  const [homeAndScore, away] = useGameText().halvesOf(record);
  const result = resultFor(record, record.favouriteSide);
  const dayOfMonth = Number(record.gameDate.slice(8));
  return (
    <Tap
      testID={`record-row-${record.id}`}
      onPress={() => navigation.navigate('RecordDetail', { id: record.id })}
      style={styles.row}>
      <Polaroid
        photo={record.photos[0]}
        colour={names.team(record.homeTeamId).colour}
        tilt={TILTS[dayOfMonth % TILTS.length] ?? 0}
      />
      <View style={styles.words}>
        <Text variant="hand" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
          {dates.dotted(record.gameDate)}
        </Text>
        <View style={styles.matchup}>
          <Text variant="strong" style={styles.half}>
            {homeAndScore}
          </Text>
          <Text variant="strong" style={styles.half}>
            {away}
          </Text>
        </View>
        <Text variant="caption" numberOfLines={2}>
          {names.arena(record.arenaId)}
        </Text>
      </View>
      {result && <Stamp result={result} size={48} />}
    </Tap>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: space.sm,
  },
  matchup: { flexDirection: 'row', flexWrap: 'wrap' },
  half: { flexShrink: 1 },
  words: { flex: 1, marginLeft: space.sm },
});
