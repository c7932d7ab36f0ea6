import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Arena } from '@contract/content';

import { VisitedStar } from '@/components/badges/VisitedStar';
import { NearestNote } from '@/components/pickers/NearestNote';
import { NeedsContent } from '@/components/schedule/NeedsContent';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Page } from '@/components/ui/Page';
import { SearchBox } from '@/components/ui/SearchBox';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { arenaName } from '@/rules/content/directory';
import { placeOf } from '@/rules/content/prefectures';
import { recordsByArena } from '@/rules/records/records';
import { findArenaRows, type Area } from '@/rules/search/arenaList';
import { useContent } from '@/stores/content';
import { useLogbook } from '@/stores/logbook';
import { palette } from '@/style/palette';
import { space, TAB_BAR_OVERLAP } from '@/style/tokens';

export function Arenas() {
  const { t } = useTranslation();
  return (
    <Page testID="arenas" title={t('tabs.Arenas')}>
      <NeedsContent>
        <ArenaList />
      </NeedsContent>
    </Page>
  );
}

function ArenaList() {
  const { t } = useTranslation();
  const catalog = useContent(content => content.catalog);
  const [query, setQuery] = useState('');
  const { items: rows, nearest } = useMemo(
    () => findArenaRows(catalog, query),
    [catalog, query],
  );
  const list = useRef<FlashListRef<Area | Arena>>(null);
  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <>
      <View style={styles.search}>
        <SearchBox
          label={t('arenas.search')}
          query={query}
          onChange={setQuery}
        />
      </View>
      <List
        ref={list}
        data={rows}
        keyExtractor={row =>
          typeof row === 'string' ? row : `arena-${row.id}`
        }
        getItemType={row => typeof row}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListHeaderComponent={<NearestNote names={nearest} />}
        ListEmptyComponent={
          <Text centred variant="secondary" style={styles.nothing}>
            {t('arenas.nothingFound')}
          </Text>
        }
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Text role="heading" variant="label" style={styles.area}>
              {t(`arenas.regions.${item}`)}
            </Text>
          ) : (
            <ArenaRow arena={item} />
          )
        }
      />
    </>
  );
}

function ArenaRow({ arena }: { arena: Arena }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { id } = arena;
  const count = useLogbook(
    ({ records }) => recordsByArena(records).get(id)?.length ?? 0,
  );
  return (
    <ListRow
      testID={`arena-row-${id}`}
      label={arenaName(arena, language)}
      detail={placeOf(arena, language)}
      onPress={() => navigation.navigate('ArenaDetail', { id })}
      trailing={
        <View style={styles.trailing}>
          {count > 0 && (
            <>
              <VisitedStar size={18} />
              <Text variant="caption">{t('arenas.games', { count })}</Text>
            </>
          )}
          <ChevronRight size={20} color={palette.muted} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  list: { paddingBottom: TAB_BAR_OVERLAP + space.lg },
  area: {
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    backgroundColor: palette.mint,
  },
  nothing: { padding: space.xl },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
