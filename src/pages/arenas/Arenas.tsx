import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Arena } from '@contract/content';

import { ArenaRow } from '@/components/arenas/ArenaRow';
import { NearestNote } from '@/components/pickers/NearestNote';
import { NeedsContent } from '@/components/schedule/NeedsContent';
import { List } from '@/components/ui/List';
import { Page } from '@/components/ui/Page';
import { SearchBox } from '@/components/ui/SearchBox';
import { Text } from '@/components/ui/Text';
import { findArenaRows, type Area } from '@/rules/search/arenaList';
import { useContent } from '@/stores/content';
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

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  list: { paddingBottom: TAB_BAR_OVERLAP + space.lg },
  area: {
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    backgroundColor: palette.mint,
  },
  nothing: { padding: space.xl },
});
