import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { useNames } from '@/hooks/useNames';
import { recordsByDay } from '@/rules/records/records';
import { useLogbook } from '@/stores/logbook';
import { palette } from '@/style/palette';
import { space } from '@/style/tokens';
import { groupBy } from '@/utils/collections';

import { TeamDot } from './TeamDot';
import type { Browsing } from './useGameBrowsing';

type Props = { browsing: Browsing; month: string };

/** A ball on the days attended, and a dot on the other days with games. */
export function GameCalendar({ browsing, month }: Props) {
  const { t } = useTranslation();
  const names = useNames();
  const attended = useLogbook(logbook => recordsByDay(logbook.records));
  const { team } = browsing.filters;
  const gamesByDay = groupBy(browsing.found, game => game.date);
  const dot = (
    <TeamDot colour={team ? names.team(team).colour : palette.link} />
  );

  function markOf(day: string) {
    if (attended.has(day)) {
      return { mark: <Ball />, label: t('game.recorded') };
    }
    const count = gamesByDay.get(day)?.length;
    return count ? { mark: dot, label: t('schedule.games', { count }) } : null;
  }

  return (
    <View style={styles.calendar}>
      <MonthCalendar
        month={month}
        onMonthChange={chosen => browsing.choose({ month: chosen })}
        selectedDay={browsing.day}
        onDayPress={browsing.toggleDay}
        markOf={markOf}
      />
    </View>
  );
}

const SEAMS = 'M8 1v14M1 8h14M3 3c3 2.5 3 7.5 0 10M13 3c-3 2.5-3 7.5 0 10';

function Ball() {
  return (
    <Svg width={16} height={16} viewBox="0 0 16 16">
      <Circle cx={8} cy={8} r={7} fill={palette.wood} stroke={palette.ball} />
      <Path d={SEAMS} fill="none" stroke={palette.ball} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  // Seven 44 pt days just fit the narrowest phone.
  calendar: { marginHorizontal: 6, marginTop: space.sm },
});
