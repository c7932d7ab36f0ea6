import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Stamp } from '@/components/records/Stamp';
import { TeamDot } from '@/components/schedule/TeamDot';
import { Text } from '@/components/ui/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useNames } from '@/hooks/useNames';
import { resultFor } from '@/rules/records/result';
import { calledOff } from '@/rules/schedule/games';
import { useContent } from '@/stores/content';
import { palette } from '@/style/palette';
import { shadow, space } from '@/style/tokens';
import type { GameRecord, Side } from '@/type/logbook';

import { RecordPhotos } from './RecordPhotos';

/** The record as a large polaroid: photos, stamp, date and score. */
export function RecordPaper({ record }: { record: GameRecord }) {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const game = useContent(state =>
    state.catalog.games.get(record.scheduleGameId ?? ''),
  );
  const result = resultFor(record, record.favouriteSide);
  const pending = record.homeScore === null ? 'noResult' : null;
  const status = game && (calledOff(game) ?? pending);
  return (
    <View style={styles.paper}>
      <View>
        <RecordPhotos record={record} />
        {result && (
          <View style={styles.stamp}>
            <Stamp result={result} size={76} />
          </View>
        )}
      </View>
      <View style={styles.line}>
        <Text variant="hand" style={styles.grow}>
          {dates.dotted(record.gameDate)}
        </Text>
        {status && (
          <Text variant="label" colour={palette.muted}>
            {t(`game.${status}`)}
          </Text>
        )}
      </View>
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
      <Text variant="strong" style={styles.grow}>
        {team.full}
      </Text>
      <Text variant="title" colour={lost ? palette.muted : undefined}>
        {record[`${side}Score`]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    gap: space.xs,
    padding: space.md,
    backgroundColor: palette.paper,
    boxShadow: shadow.paper,
  },
  stamp: {
    position: 'absolute',
    right: 0,
    bottom: -space.sm,
    pointerEvents: 'none',
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 32,
  },
  grow: { flex: 1 },
});
