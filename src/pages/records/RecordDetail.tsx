import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MissingRecord } from '@/components/records/MissingRecord';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useNames } from '@/hooks/useNames';
import { useContent } from '@/stores/content';
import { useLogbook } from '@/stores/logbook';
import { palette } from '@/style/palette';
import { space } from '@/style/tokens';
import type { RootRoutes } from '@/type/navigation';

import { RecordFooter } from './RecordFooter';
import { RecordOffers } from './RecordOffers';
import { RecordPaper } from './RecordPaper';
import { useDeleteRecord } from './useDeleteRecord';

export function RecordDetail({
  route,
  navigation,
}: NativeStackScreenProps<RootRoutes, 'RecordDetail'>) {
  const { t } = useTranslation();
  const names = useNames();
  const { id } = route.params;
  const current = useLogbook(logbook => logbook.records.get(id));
  // A record that was just deleted stays drawn while the screen slides away.
  const [first] = useState(current);
  const record = current ?? first;
  const hasArenaPage = useContent(state =>
    state.catalog.arenas.has(record?.arenaId ?? ''),
  );
  const confirmDelete = useDeleteRecord(id);
  if (!record) {
    return <MissingRecord />;
  }

  return (
    <Screen
      scroll
      testID="record-detail"
      title={t('records.detailTitle')}
      footer={<RecordFooter record={record} />}
      actions={
        <>
          <IconButton
            icon={Pencil}
            label={t('records.edit')}
            onPress={() => navigation.navigate('EditRecord', { id })}
          />
          <IconButton
            icon={Trash}
            label={t('common.delete')}
            onPress={confirmDelete}
          />
        </>
      }>
      <RecordPaper record={record} />
      <RecordOffers record={record} />
      {hasArenaPage ? (
        <ListRow
          label={names.arena(record.arenaId)}
          leading={<MapPin size={20} color={palette.link} />}
          onPress={() =>
            navigation.navigate('ArenaDetail', { id: record.arenaId })
          }
          style={styles.arena}
        />
      ) : (
        <View style={styles.line}>
          <MapPin size={20} color={palette.muted} />
          <Text variant="strong" style={styles.words}>
            {names.arena(record.arenaId)}
          </Text>
        </View>
      )}
      {record.companions.length > 0 && (
        <View style={styles.line}>
          <Users size={20} color={palette.muted} />
          <Text style={styles.words}>
            {t('records.with', {
              names: record.companions.join(t('records.nameSeparator')),
            })}
          </Text>
        </View>
      )}
      {record.memo !== '' && (
        <Text selectable variant="hand" style={styles.memo}>
          {record.memo}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  arena: { paddingHorizontal: 0, marginTop: -space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  memo: { padding: space.md, lineHeight: 26, backgroundColor: palette.paper },
});
