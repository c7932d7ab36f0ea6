import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { isLocalId } from '@/rules/content/directory';
import { notPlayed } from '@/rules/records/plans';
import { recordsByArena } from '@/rules/records/records';
import { resultFor } from '@/rules/records/result';
import { useContent } from '@/stores/content';
import { useLogbook } from '@/stores/logbook';
import { palette } from '@/style/palette';
import { font, radius, space } from '@/style/tokens';
import type { GameRecord } from '@/type/logbook';

import { Stamp } from './Stamp';

type StampProps = { record: GameRecord; size: number; style: ViewStyle };

/** A stored record may hold a score for a day still to come, and that earns no stamp. */
export function RecordStamp({ record, size, style }: StampProps) {
  const today = useToday();
  const result = resultFor(record, record.favouriteSide);
  return result && record.gameDate <= today ? (
    <View style={[styles.stamp, style]}>
      <Stamp result={result} size={size} />
    </View>
  ) : null;
}

/** Marks a game still to come or called off; else a first visit, and a result to come. */
export function RecordStatus({ record }: { record: GameRecord }) {
  const { t } = useTranslation();
  const { id, arenaId, homeScore, scheduleGameId } = record;
  const catalog = useContent(state => state.catalog);
  const isFirstVisit = useLogbook(
    ({ records }) => recordsByArena(records).get(arenaId)?.at(-1)?.id === id,
  );
  const reason = notPlayed(record, catalog, useToday());
  return reason ? (
    <Text variant="caption" style={[styles.tag, styles.notPlayed]}>
      {t(reason === 'upcoming' ? 'records.upcoming' : `game.${reason}`)}
    </Text>
  ) : (
    <>
      {isFirstVisit && !isLocalId(arenaId) && (
        <Text variant="caption" style={styles.firstVisit}>
          ★ {t('records.firstVisit')}
        </Text>
      )}
      {homeScore === null && catalog.games.has(scheduleGameId ?? '') && (
        <Text variant="caption" style={styles.tag}>
          {t('game.noResult')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stamp: { position: 'absolute', pointerEvents: 'none' },
  tag: {
    paddingHorizontal: space.xs,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: palette.divider,
    fontFamily: font.bold,
  },
  notPlayed: { color: palette.danger, borderColor: palette.danger },
  firstVisit: { fontFamily: font.bold, color: palette.ball },
});
