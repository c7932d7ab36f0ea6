import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { VisitedStar } from '@/components/badges/VisitedStar';
import { RecordRow } from '@/components/records/RecordRow';
import { Disclaimer } from '@/components/schedule/Disclaimer';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { useNames } from '@/hooks/useNames';
import { isLocalId } from '@/rules/content/directory';
import { placeOf } from '@/rules/content/prefectures';
import { recordsByArena } from '@/rules/records/records';
import { useContent } from '@/stores/content';
import { useLogbook } from '@/stores/logbook';
import { space } from '@/style/tokens';
import type { RootRoutes } from '@/type/navigation';

import { ArenaFacts } from './ArenaFacts';

export function ArenaDetail({
  route,
}: NativeStackScreenProps<RootRoutes, 'ArenaDetail'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const visits = useLogbook(({ records }) => recordsByArena(records).get(id));
  const loading = useContent(content => content.status === 'loading');
  return (
    <Screen testID="arena-detail" title={t('arenas.detailTitle')}>
      {loading ? (
        <Skeleton />
      ) : (
        <List
          data={visits}
          keyExtractor={record => record.id}
          renderItem={({ item }) => <RecordRow record={item} />}
          contentContainerStyle={styles.list}
          ListHeaderComponent={<Top id={id} games={visits?.length ?? 0} />}
        />
      )}
    </Screen>
  );
}

function Top({ id, games }: { id: string; games: number }) {
  const { t } = useTranslation();
  const names = useNames();
  const language = useLanguage();
  const arena = useContent(content => content.catalog.arenas.get(id));
  const hasContent = useContent(content => content.status === 'ready');
  const unlisted = t(hasContent ? 'arenas.unlisted' : 'content.connectOnce');
  return (
    <View style={styles.top}>
      {(arena || games > 0) && (
        <View>
          <Text role="heading" variant="title" style={styles.name}>
            {names.arena(id)}
          </Text>
          {arena && <Text variant="secondary">{placeOf(arena, language)}</Text>}
          {games > 0 && (
            <View style={styles.visited}>
              <VisitedStar size={18} />
              <Text variant="label">
                {t('arenas.visited', { count: games })}
              </Text>
            </View>
          )}
        </View>
      )}
      {arena ? (
        <>
          <ArenaFacts arena={arena} />
          <Disclaimer />
        </>
      ) : (
        <Notice message={isLocalId(id) ? t('arenas.typed') : unlisted} />
      )}
      <View>
        <Text role="heading" variant="heading">
          {t('arenas.yourVisits')}
        </Text>
        {games === 0 && <Text variant="secondary">{t('arenas.noVisits')}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: space.xl },
  top: { gap: space.lg, padding: space.lg, paddingBottom: space.xs },
  name: { fontSize: 24, lineHeight: 32 },
  visited: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginTop: space.sm,
  },
});
