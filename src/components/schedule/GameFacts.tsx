import Flag from 'lucide-react-native/icons/flag';
import { createContext, memo, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Game } from '@contract/content';

import { dayColour } from '@/components/ui/MonthCalendar';
import { Text } from '@/components/ui/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useNames } from '@/hooks/useNames';
import { resultFor, sideOf } from '@/rules/records/result';
import { calledOff, officialScore, tipoffClock } from '@/rules/schedule/games';
import { useContent } from '@/stores/content';
import { useLogbook } from '@/stores/logbook';
import { palette } from '@/style/palette';
import { font, radius, space, TIGHT_TEXT_SCALE } from '@/style/tokens';
import type { Side } from '@/type/logbook';
import { daysBetween } from '@/utils/dates';

import { TeamDot } from './TeamDot';

/** The team from whose side a list's games are home or away. */
export const ViewerTeam = createContext<string | null>(null);

type Props = {
  game: Game;
  today: string;
  recorded: boolean;
  planned: boolean;
  /** The fan has no record at the game's arena. */
  unvisited: boolean;
};

const tight = { maxFontSizeMultiplier: TIGHT_TEXT_SCALE };

/** What every row of the schedule says of its game. */
export const GameFacts = memo(function Facts(props: Props) {
  const { game, today, unvisited } = props;
  const { t } = useTranslation();
  const names = useNames();
  const dates = useDateFormat();
  const side = sideOf(game, use(ViewerTeam));
  const clock = useContent(state => tipoffClock(game, state.catalog));
  const colour = dayColour(game.date);
  const title = names.gameTitle(game);
  const where = [
    // A national team is listed second even in its own country.
    game.competition !== 'national' && side?.toUpperCase(),
    game.arenaId ? names.arena(game.arenaId, game.date) : t('game.noArena'),
  ];

  return (
    <View style={styles.facts}>
      <View style={styles.when}>
        <Text {...tight} variant="figure" colour={colour} style={styles.day}>
          {Number(game.date.slice(8))}
        </Text>
        <Text
          {...tight}
          variant="caption"
          colour={colour}
          style={styles.weekday}>
          {game.date === today ? t('schedule.today') : dates.weekday(game.date)}
        </Text>
        {clock && (
          <Text {...tight} variant="caption" style={styles.clock}>
            {clock}
          </Text>
        )}
      </View>
      <View style={styles.what}>
        {title !== '' && (
          <Text {...tight} variant="caption" colour={palette.ball}>
            {title}
          </Text>
        )}
        <View style={styles.line}>
          <Matchup game={game} opponent={side === 'home' ? 'away' : 'home'} />
          <States {...props} />
        </View>
        <Text {...tight} variant="caption">
          {where.filter(Boolean).join(' · ')}
          {unvisited && <Unvisited upcoming={game.date >= today} />}
        </Text>
      </View>
    </View>
  );
});

/** The star is spelled out only where it helps to plan a trip. To a new fan, every arena is new. */
function Unvisited({ upcoming }: { upcoming: boolean }) {
  const { t } = useTranslation();
  const hasRecords = useLogbook(({ records }) => records.size > 0);
  return upcoming && hasRecords ? ` ☆${t('schedule.unvisited')}` : '\u00a0☆';
}

/** `Akita 72 – 65 Chiba J`, after a dot in the opponent's colour. */
function Matchup({ game, opponent }: { game: Game; opponent: Side }) {
  const names = useNames();
  const score = officialScore(game);
  const team = (side: Side) => names.team(game[`${side}TeamId`], game.date);
  const name = (side: Side) => (
    <Text {...tight} variant="strong" style={styles.name}>
      {team(side).short}
    </Text>
  );
  const points = (side: Side) =>
    score && (
      <Text
        {...tight}
        variant="figure"
        colour={resultFor(score, side) === 'loss' ? palette.muted : undefined}
        style={styles.score}>
        {score[`${side}Score`]}
      </Text>
    );
  return (
    <>
      <View style={styles.pair}>
        <TeamDot colour={team(opponent).colour} />
        {name('home')}
      </View>
      <Text
        {...tight}
        variant="figure"
        colour={palette.muted}
        style={[styles.score, !score && styles.versus]}>
        {score ? (
          <>
            {points('home')} – {points('away')}
          </>
        ) : (
          'vs'
        )}
      </Text>
      {name('away')}
    </>
  );
}

/** Why a game has no result, and the fan's plan to go. */
function States({ game, today, recorded, planned }: Props) {
  const { t } = useTranslation();
  const off = calledOff(game);
  const count = off ? 0 : daysBetween(today, game.date);
  const state =
    (off && t(`game.${off}`)) ||
    (count < 0 && !officialScore(game) && t('game.noResult')) ||
    (count > 0 && recorded && t('schedule.notPlayed'));
  return (
    <>
      {state && (
        <View style={[styles.badge, off && styles.off]}>
          <Text
            {...tight}
            variant="caption"
            colour={off ? palette.white : undefined}>
            {state}
          </Text>
        </View>
      )}
      {planned && (
        <View style={[styles.badge, styles.pair, styles.plan]}>
          <Flag size={12} color={palette.ink} />
          <Text
            {...tight}
            variant="caption"
            colour={palette.ink}
            style={styles.shrinks}>
            {t('schedule.planned')}
            {count > 0 && ` · ${t('schedule.daysToGo', { count })}`}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  facts: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: space.xs,
  },
  when: { alignItems: 'center', minWidth: 36 },
  day: { fontSize: 22, lineHeight: 24 },
  weekday: { fontFamily: font.bold, fontSize: 11, lineHeight: 15 },
  clock: { fontFamily: font.figure, lineHeight: 15 },
  what: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 5,
  },
  pair: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 5 },
  shrinks: { flexShrink: 1, minWidth: 0 },
  name: { flexShrink: 1, minWidth: 0, fontSize: 15 },
  score: { lineHeight: 24 },
  versus: { fontSize: 16 },
  badge: {
    paddingHorizontal: 6,
    borderRadius: radius.input,
    backgroundColor: palette.mist,
  },
  off: { backgroundColor: palette.danger },
  plan: { backgroundColor: palette.note },
});
