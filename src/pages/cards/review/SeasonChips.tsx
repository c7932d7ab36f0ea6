import { useEffect, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { seasonOf } from '@contract/season';

import { Chip } from '@/components/ui/Chip';
import { space } from '@/style/tokens';
import type { GameRecord } from '@/type/logbook';
import { groupBy } from '@/utils/collections';

/** Enough of the season before the current one stays in view to be tapped. */
const KEPT_IN_VIEW = 100;

type Props = {
  records: GameRecord[];
  current: string;
  /** Given the place of the season's first record in the list. */
  onJump: (index: number) => void;
};

export function SeasonChips({ records, current, onJump }: Props) {
  const seasons = useMemo(
    () => [...groupBy(records, record => seasonOf(record.gameDate)).keys()],
    [records],
  );
  const row = useRef<ScrollView>(null);
  const lefts = useRef(new Map<string, number>());
  const reveal = (left = 0) =>
    row.current?.scrollTo({ x: Math.max(0, left - KEPT_IN_VIEW) });
  useEffect(() => {
    reveal(lefts.current.get(current));
  }, [current]);

  return (
    <ScrollView
      ref={row}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}>
      {seasons.map(season => (
        <Chip
          key={season}
          label={season}
          selected={season === current}
          aria-current={season === current}
          onLayout={({ nativeEvent: { layout } }) => {
            lefts.current.set(season, layout.x);
            if (season === current) {
              reveal(layout.x);
            }
          }}
          onPress={() =>
            onJump(
              records.findIndex(
                ({ gameDate }) => seasonOf(gameDate) === season,
              ),
            )
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.xs },
});
