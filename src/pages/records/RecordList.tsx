import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { seasonOf } from '@contract/season';

import { RecordRow } from '@/components/records/RecordRow';
import { List } from '@/components/ui/List';
import { SearchBox } from '@/components/ui/SearchBox';
import { StickyNote } from '@/components/ui/StickyNote';
import { Text } from '@/components/ui/Text';
import { useNames } from '@/hooks/useNames';
import { newestFirst, recordsByArena } from '@/rules/records/records';
import { searchRecords } from '@/rules/search/searchRecords';
import { useLogbook } from '@/stores/logbook';
import { palette } from '@/style/palette';
import { space } from '@/style/tokens';
import type { GameRecord } from '@/type/logbook';
import { groupBy } from '@/utils/collections';

import { Drafts } from './Drafts';

type SeasonHeading = { id: string; count: number };
type Row = GameRecord | SeasonHeading;

const DRAWN_AHEAD = 250;

export function RecordList() {
  const { t } = useTranslation();
  const { directory } = useNames();
  const records = useLogbook(logbook => logbook.records);
  const [query, setQuery] = useState('');
  const list = useRef<FlashListRef<Row>>(null);
  useScrollToTop(list);

  const rows = useMemo(() => {
    const found = searchRecords(newestFirst(records), query, directory);
    return [...groupBy(found, record => seasonOf(record.gameDate))].flatMap(
      ([season, games]): Row[] => [
        { id: season, count: games.length },
        ...games,
      ],
    );
  }, [records, query, directory]);

  return (
    <List
      ref={list}
      data={rows}
      keyExtractor={row => row.id}
      getItemType={row => ('count' in row ? 'season' : 'record')}
      renderItem={renderRow}
      drawDistance={DRAWN_AHEAD}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.top}>
          <View style={styles.notes}>
            <Count tilt={-3} unit="games" count={records.size} />
            <Count
              tilt={2}
              unit="arenas"
              count={recordsByArena(records).size}
            />
          </View>
          <Drafts />
          <SearchBox
            label={t('records.search')}
            query={query}
            onChange={setQuery}
          />
        </View>
      }
      ListEmptyComponent={
        <Text centred variant="secondary" style={styles.season}>
          {t(query ? 'records.nothingFound' : 'records.empty.title')}
        </Text>
      }
    />
  );
}

const renderRow = ({ item }: ListRenderItemInfo<Row>) =>
  'count' in item ? <Season {...item} /> : <RecordRow record={item} />;

function Season({ id, count }: SeasonHeading) {
  const { t } = useTranslation();
  return (
    <Text
      role="heading"
      variant="label"
      colour={palette.muted}
      style={styles.season}>
      {t('records.season', { season: id, count })}
    </Text>
  );
}

type CountProps = { count: number; unit: 'games' | 'arenas'; tilt: number };

function Count({ count, unit, tilt }: CountProps) {
  const { t } = useTranslation();
  return (
    <StickyNote testID={`count-${unit}`} tilt={tilt} style={styles.note}>
      <Text centred variant="hand">
        <Text variant="handLarge">{count}</Text>{' '}
        {t(`records.${unit}`, { count })}
      </Text>
    </StickyNote>
  );
}

const styles = StyleSheet.create({
  // The last row scrolls clear of the + button.
  list: { paddingBottom: 108 },
  top: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.sm },
  notes: { flexDirection: 'row', gap: space.lg, paddingHorizontal: space.sm },
  note: { flex: 1, justifyContent: 'center', minHeight: 72, padding: space.sm },
  season: {
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
    paddingBottom: space.xs,
  },
});
