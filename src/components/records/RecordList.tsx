import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { seasonOf } from '@contract/season';

import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import type { Match } from '@/rules/search/searchRecords';
import { palette } from '@/style/palette';
import { space } from '@/style/tokens';
import type { GameRecord } from '@/type/logbook';
import { groupBy } from '@/utils/collections';

import { RecordRow } from './RecordRow';

type Entry = { record: GameRecord; reason?: Match['reason'] };

/** A string is a heading. */
type Row = Entry | string;

type Props = {
  /** Listed in this order, under their seasons. */
  entries: Entry[];
  /** What a search found in the fan's own words, listed first. */
  ownMatches?: Entry[];
  header?: ReactElement;
  empty?: ReactElement;
  /** The list returns to its top whenever this changes. */
  resetKey?: string | null;
};

export function RecordList({
  entries,
  ownMatches,
  header,
  empty,
  resetKey,
}: Props) {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<Row>>(null);
  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [resetKey]);

  const rows = useMemo(
    (): Row[] => [
      ...(ownMatches?.length ? [t('records.ownWords'), ...ownMatches] : []),
      ...[
        ...groupBy(entries, ({ record }) => seasonOf(record.gameDate)),
      ].flatMap(([season, games]) => [
        t('records.season', { season, count: games.length }),
        ...games,
      ]),
    ],
    [entries, ownMatches, t],
  );

  return (
    <List
      ref={list}
      data={rows}
      keyExtractor={row => (typeof row === 'string' ? row : row.record.id)}
      getItemType={row => typeof row}
      renderItem={renderRow}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
    />
  );
}

const renderRow = ({ item }: ListRenderItemInfo<Row>) =>
  typeof item === 'string' ? (
    <Text
      role="heading"
      variant="label"
      colour={palette.muted}
      style={styles.heading}>
      {item}
    </Text>
  ) : (
    <RecordRow record={item.record} reason={item.reason} />
  );

const styles = StyleSheet.create({
  // The last row scrolls clear of the + button.
  list: { paddingBottom: 108 },
  heading: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
});
