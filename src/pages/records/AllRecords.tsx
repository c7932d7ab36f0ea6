import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { NearestNote } from '@/components/pickers/NearestNote';
import { RecordList } from '@/components/records/RecordList';
import { RecapOffer } from '@/components/stats/RecapOffer';
import { Button } from '@/components/ui/Button';
import { SearchBox } from '@/components/ui/SearchBox';
import { Text } from '@/components/ui/Text';
import { useNames } from '@/hooks/useNames';
import { filterRecords, NO_FILTERS } from '@/rules/records/recordFilters';
import { newestFirst } from '@/rules/records/records';
import { findRecords } from '@/rules/search/searchRecords';
import { useContent } from '@/stores/content';
import { useLogbook } from '@/stores/logbook';
import { space } from '@/style/tokens';

import { Counts } from './Counts';
import { Drafts } from './Drafts';
import { GameDay } from './gameDay/GameDay';
import { RecordFilterBar } from './RecordFilterBar';

export function AllRecords() {
  const { t } = useTranslation();
  const { directory } = useNames();
  const catalog = useContent(state => state.catalog);
  const records = useLogbook(logbook => newestFirst(logbook.records));
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const filtered = useMemo(
    () => filterRecords(records, filters),
    [records, filters],
  );
  const { own, others, nearest } = useMemo(
    () =>
      query
        ? findRecords(filtered, query, catalog, directory)
        : {
            own: [],
            others: filtered.map(record => ({ record })),
            nearest: [],
          },
    [filtered, query, catalog, directory],
  );
  const keyboardIsUp = useKeyboardState(state => state.isVisible);
  const isSearching = (useIsFocused() && keyboardIsUp) || query !== '';

  return (
    <RecordList
      entries={others}
      ownMatches={own}
      resetKey={isSearching ? query : null}
      header={
        <View style={styles.top}>
          {/* The search box and its results need the room above the keyboard. */}
          {!isSearching && (
            <>
              <GameDay />
              <RecapOffer />
              <Counts />
              <Drafts />
            </>
          )}
          <View style={styles.finding}>
            <SearchBox
              label={t('records.search')}
              query={query}
              onChange={setQuery}
            />
            <RecordFilterBar
              records={records}
              filters={filters}
              onChange={setFilters}
            />
            {query !== '' && <NearestNote names={nearest} />}
          </View>
        </View>
      }
      empty={
        <View style={styles.nothing}>
          <Text centred variant="secondary">
            {t('records.nothingFound')}
          </Text>
          {(filters.result ?? filters.side) && (
            <Text centred variant="caption">
              {t('records.filter.noSide')}
            </Text>
          )}
          {Object.values(filters).some(Boolean) && (
            <Button
              compact
              kind="quiet"
              label={t('records.filter.clear')}
              onPress={() => setFilters(NO_FILTERS)}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  top: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.sm },
  finding: { gap: space.xs, marginBottom: -space.sm },
  nothing: { alignItems: 'center', gap: space.sm, padding: space.xl },
});
