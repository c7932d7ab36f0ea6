import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { useNames } from '@/hooks/useNames';
import { plannedForm } from '@/rules/records/plans';
import { recordsByDay } from '@/rules/records/records';
import { calledOff, involves } from '@/rules/schedule/games';
import { useContent } from '@/stores/content';
import { useLogbook } from '@/stores/logbook';
import { palette } from '@/style/palette';
import { font, radius, space } from '@/style/tokens';
import type { Side } from '@/type/logbook';
import { groupBy } from '@/utils/collections';

import { TeamDot } from './TeamDot';
import type { Browsing } from './useGameBrowsing';

type Props = { browsing: Browsing; month: string };

/** The team's games by opponent and side, a dot for other games, a ball for a record and a flag for a plan. */
export function GameCalendar({ browsing, month }: Props) {
  const { t } = useTranslation();
  const names = useNames();
  const catalog = useContent(state => state.catalog);
  const attended = useLogbook(logbook => recordsByDay(logbook.records));
  const plans = useLogbook(logbook => logbook.plans);
  const planned = new Set(
    [...plans.values()].map(plan => plannedForm(plan, catalog).gameDate),
  );
  const gamesByDay = groupBy(browsing.found, game => game.date);

  function fixtureOn(day: string): FixtureProps | undefined {
    const game = gamesByDay
      .get(day)
      ?.find(one => involves(one, browsing.viewer));
    if (!game) {
      return undefined;
    }
    const atHome = game.homeTeamId === browsing.viewer;
    const off = calledOff(game);
    return {
      side: atHome ? 'home' : 'away',
      opponent: names.team(atHome ? game.awayTeamId : game.homeTeamId, day)
        .short,
      state: off && t(`game.${off}`),
    };
  }

  function markOf(day: string) {
    const count = gamesByDay.get(day)?.length ?? 0;
    const fixture = fixtureOn(day);
    const spoken = [
      count > 0 && t('schedule.games', { count }),
      fixture && `${t(`schedule.side.${fixture.side}`)} vs ${fixture.opponent}`,
      fixture?.state,
      attended.has(day) && t('game.recorded'),
      planned.has(day) && t('schedule.planned'),
    ];
    return {
      label: spoken.filter(Boolean).join(', '),
      mark: (
        <>
          {fixture ? (
            <Fixture {...fixture} />
          ) : (
            count > 0 && <TeamDot colour={palette.green} />
          )}
          <View style={styles.corner}>
            {attended.has(day) ? (
              <Ball />
            ) : (
              planned.has(day) && (
                <Flag size={14} color={palette.ink} fill={palette.gold} />
              )
            )}
          </View>
        </>
      ),
    };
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

type FixtureProps = { side: Side; opponent: string; state: string | null };

/** A day is too narrow for larger text; the rows below say the same at any size. */
function Fixture({ side, opponent, state }: FixtureProps) {
  const inEnglish = useLanguage() === 'en';
  const filled = side === 'home' && !state;
  const line = (text: string, latin: boolean) => (
    <Text
      centred
      numberOfLines={1}
      maxFontSizeMultiplier={1}
      colour={filled ? palette.white : palette.ink}
      style={latin ? styles.condensed : styles.small}>
      {text}
    </Text>
  );
  return (
    <View style={[styles.fixture, filled && styles.home]}>
      {line(opponent, inEnglish)}
      {line(state ?? side.toUpperCase(), inEnglish || !state)}
    </View>
  );
}

const SEAMS = 'M8 1v14M1 8h14M3 3c3 2.5 3 7.5 0 10M13 3c-3 2.5-3 7.5 0 10';

function Ball() {
  return (
    <Svg width={14} height={14} viewBox="0 0 16 16">
      <Circle cx={8} cy={8} r={7} fill={palette.wood} stroke={palette.ball} />
      <Path d={SEAMS} fill="none" stroke={palette.ball} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  // Seven 44 pt days just fit the narrowest phone.
  calendar: { marginHorizontal: 6, marginTop: space.sm },
  corner: { position: 'absolute', top: 2, right: 0 },
  fixture: {
    alignSelf: 'stretch',
    marginHorizontal: 1,
    paddingVertical: 1,
    borderRadius: radius.input,
    backgroundColor: palette.mist,
  },
  home: { backgroundColor: palette.link },
  small: { fontFamily: font.bold, fontSize: 10, lineHeight: 14 },
  condensed: { fontFamily: font.figure, fontSize: 11, lineHeight: 14 },
});
