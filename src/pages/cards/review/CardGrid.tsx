import { chunk } from 'es-toolkit/array/chunk';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { seasonOf } from '@contract/season';

import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { cardSize } from '@/rules/cards/box';
import { palette } from '@/style/palette';
import { MAX_COLUMN_WIDTH, space } from '@/style/tokens';
import type { GameRecord } from '@/type/logbook';
import { groupBy } from '@/utils/collections';

import { CardButton } from './CardButton';

const COLUMNS = 3;
const GAP = space.md;

type Props = {
  records: GameRecord[];
  /** The grid opens at this record's row. */
  current: GameRecord;
  onChoose: (record: GameRecord) => void;
};

export function CardGrid({ records, current, onChoose }: Props) {
  const { t } = useTranslation();
  const width = Math.min(useWindowDimensions().width, MAX_COLUMN_WIDTH);
  const tile = cardSize('feed', Math.floor((width - GAP) / COLUMNS - GAP));
  const rows = useMemo(
    () =>
      [...groupBy(records, record => seasonOf(record.gameDate))].flatMap(
        ([season, games]) =>
          chunk(games, COLUMNS).map((cards, at) => ({
            key: `${season} ${at}`,
            heading:
              at === 0 && t('records.season', { season, count: games.length }),
            cards,
          })),
      ),
    [records, t],
  );
  return (
    <List
      testID="review-grid"
      data={rows}
      keyExtractor={row => row.key}
      initialScrollIndex={rows.findIndex(row => row.cards.includes(current))}
      contentContainerStyle={styles.list}
      renderItem={({ item: { heading, cards } }) => (
        <View style={styles.row}>
          {heading && (
            <Text role="heading" variant="label" colour={palette.muted}>
              {heading}
            </Text>
          )}
          <View style={styles.cards}>
            {cards.map((record, column) => (
              <View
                key={column}
                style={[styles.tile, { width: tile.w, height: tile.h }]}>
                <CardButton
                  testID={`review-tile-${record.id}`}
                  record={record}
                  width={tile.w}
                  maxHeight={tile.h}
                  onPress={() => onChoose(record)}
                />
              </View>
            ))}
          </View>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: GAP },
  row: { gap: space.sm, paddingHorizontal: GAP, paddingTop: GAP },
  cards: { flexDirection: 'row', gap: GAP },
  tile: { alignItems: 'center', justifyContent: 'center' },
});
