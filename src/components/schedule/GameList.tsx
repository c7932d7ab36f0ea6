import type { FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Game } from '@contract/content';

import { NearestNote } from '@/components/pickers/NearestNote';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { useContentRefresh } from '@/hooks/useContentRefresh';
import { useDateFormat } from '@/hooks/useDateFormat';
import { rowNearest, withMonthHeadings } from '@/rules/schedule/scheduleRows';
import { palette } from '@/style/palette';
import { space, TAB_BAR_OVERLAP, TOUCH_TARGET } from '@/style/tokens';

import { FilterBar } from './FilterBar';
import { LastUpdated, RefreshFailure } from './Freshness';
import { GameCalendar } from './GameCalendar';
import { ViewerTeam } from './GameFacts';
import { MissingSchedule } from './MissingSchedule';
import { NoGames } from './NoGames';
import type { Browsing } from './useGameBrowsing';

export type GameListHandle = FlashListRef<Game | string>;

type Props = {
  browsing: Browsing;
  list: RefObject<GameListHandle | null>;
  renderGame: (game: Game) => ReactElement;
  /** Scrolls away with the list. */
  banner?: ReactNode;
  openAtDay?: string | null;
  /** Set where the screen's header has the switch between upcoming and finished. */
  viewInHeader?: boolean;
  /** Offered when the server lacks the schedule. */
  onAddManually?: () => void;
};

const HEADING_HEIGHT = 28;
/** The first heading is taller, for its refresh button. */
const PIN_AFTER = TOUCH_TARGET - HEADING_HEIGHT;
const BELOW_HEADING = { viewOffset: -HEADING_HEIGHT };

/** The filters and the games that they leave, as a list or under a calendar. */
export function GameList(props: Props) {
  const { browsing, list, renderGame, banner, openAtDay } = props;
  const { games, query, listKey, inCalendar, day } = browsing;
  const { t } = useTranslation();
  const dates = useDateFormat();
  const { refresh } = useContentRefresh();
  // The system's spinner pushes the list down, so only a pull shows it.
  const [pulled, setPulled] = useState(false);
  const rows = useMemo(() => withMonthHeadings(games), [games]);
  const [firstRow] = useState(() => rowNearest(rows, openAtDay));

  // A row gives only its day, so its month stays in view above it.
  const headings = useMemo(
    () => rows.flatMap((row, at) => (typeof row === 'string' ? at : [])),
    [rows],
  );

  const shownKey = useRef(listKey);
  useEffect(() => {
    if (shownKey.current !== listKey) {
      shownKey.current = listKey;
      list.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [listKey, list]);

  // On a small phone the calendar fills the screen, and would hide the day's games.
  useEffect(() => {
    if (day) {
      void list.current?.scrollToIndex({
        index: 1,
        viewPosition: 1,
        viewOffset: TAB_BAR_OVERLAP,
        animated: true,
      });
    }
  }, [day, list]);

  // FlashList pins a heading as if it had reached its first row, even in a list too short to scroll.
  const topHeight = useRef(0);
  const [topInView, setTopInView] = useState(true);

  const notes = (
    <>
      <RefreshFailure />
      {banner}
      <MissingSchedule filters={query} onAddManually={props.onAddManually} />
    </>
  );

  const heading = (month: string | null, withTime: boolean) => (
    <View style={styles.heading}>
      {month && (
        <Text role="heading" variant="label" style={styles.month}>
          {day ? dates.long(day) : dates.month(month)}
        </Text>
      )}
      {withTime && <LastUpdated />}
    </View>
  );

  return (
    <ViewerTeam value={browsing.viewer}>
      <FilterBar browsing={browsing} viewInHeader={props.viewInHeader} />
      <View style={styles.court}>
        <List
          ref={list}
          testID="game-list"
          data={rows}
          initialScrollIndex={firstRow}
          initialScrollIndexParams={BELOW_HEADING}
          stickyHeaderIndices={headings}
          keyExtractor={row => (typeof row === 'string' ? row : row.id)}
          getItemType={row => typeof row}
          onScroll={({ nativeEvent: { contentOffset } }) =>
            setTopInView(contentOffset.y < topHeight.current + PIN_AFTER)
          }
          renderItem={({ item, index, target }) => {
            if (typeof item !== 'string') {
              return renderGame(item);
            }
            const pinned = target === 'StickyHeader';
            return pinned && topInView
              ? null
              : heading(item, index === 0 && !pinned);
          }}
          ListHeaderComponent={
            <View
              onLayout={({ nativeEvent: { layout } }) => {
                topHeight.current = layout.height;
              }}>
              <NearestNote names={browsing.nearest} />
              {inCalendar && query.month ? (
                <GameCalendar browsing={browsing} month={query.month} />
              ) : (
                notes
              )}
            </View>
          }
          ListFooterComponent={
            <>
              {inCalendar && notes}
              <Text centred variant="caption" style={styles.unofficial}>
                {t('schedule.unofficial')}
              </Text>
            </>
          }
          ListEmptyComponent={
            <>
              {heading(null, true)}
              <NoGames browsing={browsing} />
            </>
          }
          onEndReached={browsing.showMore}
          onEndReachedThreshold={0.5}
          refreshing={pulled}
          onRefresh={async () => {
            setPulled(true);
            await refresh();
            setPulled(false);
          }}
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.rows}
        />
      </View>
    </ViewerTeam>
  );
}

const styles = StyleSheet.create({
  court: { flex: 1, backgroundColor: palette.mint },
  rows: { paddingBottom: TAB_BAR_OVERLAP },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: palette.mint,
  },
  month: { flexGrow: 1, flexShrink: 0, paddingVertical: space.xs },
  unofficial: { padding: space.sm },
});
