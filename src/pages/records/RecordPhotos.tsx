import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Court } from '@/components/Court';
import { StoredPhoto } from '@/components/StoredPhoto';
import { useNames } from '@/hooks/useNames';
import type { GameRecord } from '@/type/logbook';

export function RecordPhotos({ record }: { record: GameRecord }) {
  const { t } = useTranslation();
  const names = useNames();
  const [cover] = record.photos;
  return cover ? (
    <View style={styles.photo}>
      <StoredPhoto path={cover.localUri} label={t('records.photo')} />
    </View>
  ) : (
    <View style={styles.court}>
      <Court colour={names.team(record.homeTeamId).colour} />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3 },
  court: { aspectRatio: 8 / 5 },
});
