import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useGameText } from '@/hooks/useGameText';
import { useNames } from '@/hooks/useNames';
import type { Match } from '@/rules/search/searchRecords';
import { palette } from '@/style/palette';
import { font, space } from '@/style/tokens';
import type { GameRecord } from '@/type/logbook';

import { Matchup } from './Matchup';
import { Polaroid } from './Polaroid';
import { RecordStamp, RecordStatus } from './RecordMarks';

type Props = {
  record: GameRecord;
  /** Why a search found it. */
  reason?: Match['reason'];
};

const TILTS = [-2, 1.5, -1, 2];

export const RecordRow = memo(function Row({ record, reason }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const names = useNames();
  const dates = useDateFormat();
  const words = useGameText();
  const { id, gameDate, arenaId, companions } = record;
  const title = names.recordTitle(record);
  return (
    <Tap
      testID={`record-row-${id}`}
      onPress={() => navigation.navigate('RecordDetail', { id })}
      style={styles.row}>
      <View>
        <Polaroid
          photo={record.photos[0]}
          colour={names.team(record.homeTeamId).colour}
          tilt={TILTS[Number(gameDate.slice(8)) % TILTS.length] ?? 0}
        />
        {/* At the row's end, the floating + would cover it. */}
        <RecordStamp record={record} size={48} style={styles.stamp} />
      </View>
      <View style={styles.words}>
        <Text variant="caption" numberOfLines={2}>
          {dates.short(gameDate)}
          {companions.length > 0 &&
            t('records.withShort', {
              names: companions.join(t('records.nameSeparator')),
            })}
        </Text>
        {title !== '' && (
          <Text variant="caption" style={styles.title}>
            {title}
          </Text>
        )}
        <Matchup {...words.partsOf(record)} />
        <View style={styles.line}>
          <Text variant="caption" numberOfLines={2} style={styles.arena}>
            {names.arena(arenaId, gameDate)}
          </Text>
          <RecordStatus record={record} />
        </View>
        {reason && (
          <Text
            testID="match-reason"
            variant="caption"
            colour={palette.ink}
            numberOfLines={2}
            style={styles.reason}>
            {t(`records.reason.${reason.kind}`)}: {reason.text}
          </Text>
        )}
      </View>
    </Tap>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 20,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
  },
  stamp: { right: -space.md, bottom: 0 },
  words: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  arena: { flexShrink: 1 },
  title: { fontFamily: font.bold, color: palette.ball },
  reason: {
    alignSelf: 'flex-start',
    marginTop: 2,
    paddingHorizontal: space.xs,
    backgroundColor: palette.note,
  },
});
