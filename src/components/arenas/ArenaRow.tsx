import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Arena } from '@contract/content';

import { VisitedStar } from '@/components/badges/VisitedStar';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { arenaName } from '@/rules/content/directory';
import { recordsByArena } from '@/rules/records/records';
import { useLogbook } from '@/stores/logbook';
import { palette } from '@/style/palette';
import { space } from '@/style/tokens';

import { NotPlayedMark } from './NotPlayedMark';
import { useArenaPlace } from './useArenaPlace';

type Props = {
  arena: Arena;
  /** A line under the arena's place. */
  note?: string;
  onOpen?: () => void;
};

export function ArenaRow({ arena, note, onOpen }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const place = useArenaPlace(arena);
  const { id } = arena;
  const visits = useLogbook(({ records }) => recordsByArena(records).get(id));
  return (
    <ListRow
      testID={`arena-row-${id}`}
      label={arenaName(arena, language)}
      detail={note ? `${place}\n${note}` : place}
      onPress={() => {
        onOpen?.();
        navigation.navigate('ArenaDetail', { id });
      }}
      trailing={
        <View style={styles.line}>
          {visits && (
            <View style={styles.visits}>
              <View style={styles.line}>
                <VisitedStar size={18} />
                <Text variant="caption">
                  {t('arenas.games', { count: visits.length })}
                </Text>
              </View>
              <NotPlayedMark records={visits} />
            </View>
          )}
          <ChevronRight size={20} color={palette.muted} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  visits: { alignItems: 'flex-end', maxWidth: 104 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
