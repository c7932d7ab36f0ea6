import { StyleSheet, View } from 'react-native';

import { RecordStamp, RecordStatus } from '@/components/records/RecordMarks';
import { TeamDot } from '@/components/schedule/TeamDot';
import { Text } from '@/components/ui/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useNames } from '@/hooks/useNames';
import { resultFor } from '@/rules/records/result';
import { palette } from '@/style/palette';
import { shadow, space, TIGHT_TEXT_SCALE } from '@/style/tokens';
import type { GameRecord, Side } from '@/type/logbook';

import { RecordPhotos } from './RecordPhotos';

/** The record as a large polaroid: photos, stamp, date, title and score. */
export function RecordPaper({ record }: { record: GameRecord }) {
  const dates = useDateFormat();
  const title = useNames().recordTitle(record);
  return (
    <View style={styles.paper}>
      <View style={styles.picture}>
        <RecordPhotos record={record} />
        <RecordStamp record={record} size={84} style={styles.stamp} />
      </View>
      <View style={[styles.line, styles.wrapping]}>
        <Text variant="hand">{dates.short(record.gameDate)}</Text>
        <RecordStatus record={record} />
      </View>
      {title !== '' && (
        <Text testID="detail-title" variant="label" colour={palette.ball}>
          {title}
        </Text>
      )}
      <TeamLine record={record} side="home" />
      <TeamLine record={record} side="away" />
    </View>
  );
}

function TeamLine({ record, side }: { record: GameRecord; side: Side }) {
  const team = useNames().team(record[`${side}TeamId`], record.gameDate);
  const lost = resultFor(record, side) === 'loss';
  return (
    <View testID={`detail-${side}`} style={styles.line}>
      <TeamDot colour={team.colour} />
      <Text variant="heading" style={styles.team}>
        {team.full}
      </Text>
      <Text
        variant="count"
        colour={lost ? palette.muted : undefined}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={styles.score}>
        {/* Without the space, a phone cuts off the last italic digit's overhang. */}
        {record[`${side}Score`]}{' '}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    padding: space.md,
    backgroundColor: palette.paper,
    boxShadow: shadow.paper,
  },
  picture: { marginBottom: space.sm },
  stamp: { right: space.sm, bottom: space.sm },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.sm,
    minHeight: 32,
  },
  wrapping: { flexWrap: 'wrap', alignContent: 'center' },
  team: { flex: 1, minWidth: 0 },
  score: { fontSize: 40, lineHeight: 46 },
});
