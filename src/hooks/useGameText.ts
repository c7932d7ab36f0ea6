import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Game } from '@contract/content';

import { calledOff, officialScore, tipoffClock } from '@/rules/schedule/games';
import { useContent } from '@/stores/content';
import type { GameRecord } from '@/type/logbook';

import { useNames } from './useNames';

type Matchup = Pick<
  GameRecord,
  'gameDate' | 'homeTeamId' | 'awayTeamId' | 'homeScore' | 'awayScore'
>;

/** A game or record in a line of text. */
export function useGameText() {
  const { t } = useTranslation();
  const names = useNames();
  const catalog = useContent(state => state.catalog);
  return useMemo(() => {
    const partsOf = (record: Matchup) => {
      const shortName = (id: string) => names.team(id, record.gameDate).short;
      // The score never breaks across lines, which a dash allows without a word joiner.
      const middle =
        record.homeScore === null
          ? 'vs'
          : `${record.homeScore}\u00a0–\u2060\u00a0${record.awayScore}`;
      return {
        home: shortName(record.homeTeamId),
        middle,
        away: shortName(record.awayTeamId),
      };
    };
    const ofRecord = (record: Matchup) =>
      Object.values(partsOf(record)).join(' ');
    return {
      /** The line's three parts. Left whole, Japanese can wrap inside a name. */
      partsOf,
      /** `Akita 72 – 65 Chiba J`. */
      ofRecord,
      ofGame: (game: Game) =>
        ofRecord({
          ...game,
          gameDate: game.date,
          ...(officialScore(game) ?? { homeScore: null, awayScore: null }),
        }),
      /** `14:05 · CNA Arena Akita`. */
      whenAndWhere: (game: Game, arenaId = game.arenaId) => {
        const off = calledOff(game);
        return [
          off ? t(`game.${off}`) : tipoffClock(game, catalog),
          arenaId ? names.arena(arenaId, game.date) : t('game.noArena'),
        ]
          .filter(Boolean)
          .join(' · ');
      },
    };
  }, [names, catalog, t]);
}
