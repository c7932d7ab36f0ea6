import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useNames } from '@/hooks/useNames';
import { useContent } from '@/stores/content';
import { palette } from '@/style/palette';
import { space } from '@/style/tokens';
import type { RecordForm } from '@/type/logbook';

type Props = Pick<RecordForm, 'gameDate' | 'arenaId' | 'companions' | 'memo'>;

/** The arena, companions and memo of a record or a plan. */
export function RecordNotes({ gameDate, arenaId, companions, memo }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const names = useNames();
  const page = useContent(state => state.catalog.arenas.get(arenaId ?? ''));
  const arena = arenaId ? names.arena(arenaId, gameDate) : t('game.noArena');
  return (
    <>
      {page ? (
        <ListRow
          label={arena}
          leading={<MapPin size={20} color={palette.link} />}
          onPress={() => navigation.navigate('ArenaDetail', { id: page.id })}
          style={styles.arena}
        />
      ) : (
        <View style={styles.line}>
          <MapPin size={20} color={palette.muted} />
          <Text variant="strong" style={styles.words}>
            {arena}
          </Text>
        </View>
      )}
      {companions.length > 0 && (
        <View style={styles.line}>
          <Users size={20} color={palette.muted} />
          <Text style={styles.words}>
            {t('records.with', {
              names: companions.join(t('records.nameSeparator')),
            })}
          </Text>
        </View>
      )}
      {memo !== '' && (
        <Text selectable variant="hand" style={styles.memo}>
          {memo}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  arena: { paddingHorizontal: 0, marginTop: -space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, minWidth: 0 },
  memo: { padding: space.md, lineHeight: 26, backgroundColor: palette.paper },
});
