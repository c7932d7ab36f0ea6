import type { TFunction } from 'i18next';

import { seasonOf } from '@contract/season';

import { arenaName, teamNames } from '@/rules/content/directory';
import { resultFor } from '@/rules/records/result';
import { recordTitle } from '@/rules/schedule/gameTitle';
import type { GameRecord } from '@/type/logbook';
import type { Language } from '@/type/settings';
import type { RecapFigure } from '@/type/stats';
import { DATE_FORMATS } from '@/utils/dateFormats';

import {
  countText,
  kmText,
  lapsOf,
  pointsText,
  tallyText,
  winRateText,
} from './numberText';
import type { Recap } from './recap';
import type { StatsContext } from './stats';
import { summaryColour, type Figure } from './summaryLayout';
import { gamesIn, winRateOf } from './tally';

type Context = StatsContext & { t: TFunction; language: Language };

const figure = (value: string, unit: string, caption = ''): Figure => ({
  value,
  unit,
  caption,
});

function resultFigures({ stats, run }: Recap, { t }: Context) {
  const { tally, luck, sides, highlights } = stats;
  const hasResults = gamesIn(tally) > 0;
  return {
    record: hasResults && {
      ...figure(tallyText(tally), '', t('stats.recap.figures.record')),
      sides: sides
        .filter(side => gamesIn(side.tally) > 0)
        .map(side =>
          figure(
            tallyText(side.tally),
            '',
            t(side.id === 'home' ? 'stats.atHome' : 'stats.away'),
          ),
        ),
    },
    winRate: hasResults && figure(winRateText(tally), '', t('stats.winRate')),
    run: run.length > 1 && run,
    streak:
      highlights.longestStreak !== null &&
      figure(
        String(highlights.longestStreak.value),
        t('stats.units.wins'),
        t('stats.recap.streak'),
      ),
    luck: luck !== null &&
      gamesIn(luck.fan) > 1 && {
        ...figure(pointsText(luck.points), 'pt', t('stats.recap.luck')),
        rates: (['fan', 'club'] as const).map(whose => ({
          label: t(`stats.recap.rates.${whose}`),
          share: winRateOf(luck[whose]) / 100,
          value: winRateText(luck[whose]),
        })),
      },
  };
}

function placeFigures(recap: Recap, { t, language, directory }: Context) {
  const { stats, records, firstVisits, prefectures } = recap;
  const { travel, arenas } = stats;
  const [usual] = arenas;
  const nameOf = (id: string) =>
    arenaName(directory.arena(id), language, records[0]?.gameDate);
  const laps = lapsOf(travel?.km ?? 0);
  const counted = (unit: 'arenas' | 'prefectures', count: number) =>
    figure(String(count), t(`stats.units.${unit}`, { count }));
  return {
    distance: travel !== null && {
      ...figure(
        kmText(travel.km),
        'km',
        laps > 0 ? t('stats.laps', { laps }) : t('stats.distance'),
      ),
      laps,
      farthest: nameOf(travel.farthest.latest.arenaId),
    },
    arenas: usual !== undefined && {
      ...counted('arenas', arenas.length),
      count: arenas.length,
      prefectures,
      prefectureCount: {
        ...counted('prefectures', prefectures.length),
        caption: t('stats.recap.ofJapan'),
      },
      usual: usual.records.length > 1 && {
        name: nameOf(usual.id),
        games: usual.records.length,
      },
    },
    firstVisits: firstVisits.length > 0 && {
      ...counted('arenas', firstVisits.length),
      caption: t('stats.recap.figures.firstVisits'),
      names: firstVisits.map(nameOf),
    },
  };
}

function gameFacts(record: GameRecord, context: Context) {
  const { language, directory, catalog } = context;
  const { gameDate, arenaId } = record;
  return {
    title: recordTitle(record, catalog, language),
    date: DATE_FORMATS[language].short(gameDate),
    arena: arenaName(directory.arena(arenaId), language, gameDate),
    photo: record.photos[0],
    teams: (['home', 'away'] as const).map(side => ({
      name: teamNames(
        directory.team(record[`${side}TeamId`]),
        language,
        seasonOf(gameDate),
      ).full,
      score: record[`${side}Score`],
      lost: resultFor(record, side) === 'loss',
    })),
  };
}

/**
 * All that a recap may show. It can be posted, so home, companions and memos are not
 * in it. A figure that the period lacks is false.
 */
export function recapFactsOf(recap: Recap, context: Context) {
  const { t, language, directory, teamId } = context;
  const { season, records, photos, bestGame } = recap;
  const team = teamId === null ? null : directory.team(teamId);
  const count = records.length;
  return {
    // Its font has no Japanese.
    period: season ?? 'ALL TIME',
    title: t(season ? 'stats.recap.mySeason' : 'stats.recap.myGames'),
    clubName: team ? teamNames(team, language, season ?? undefined).full : '',
    colour: summaryColour(team),
    figures: {
      games:
        count > 0 &&
        figure(countText(count), t('stats.units.games', { count })),
      ...resultFigures(recap, context),
      ...placeFigures(recap, context),
      bestGame: bestGame !== undefined && gameFacts(bestGame, context),
      photos: photos.length > 0 && photos,
    } satisfies Record<RecapFigure, unknown>,
  };
}

export type RecapFacts = ReturnType<typeof recapFactsOf>;

export const withoutFigures = (
  facts: RecapFacts,
  hidden: readonly string[],
): RecapFacts => ({
  ...facts,
  figures: {
    ...facts.figures,
    ...Object.fromEntries(hidden.map(name => [name, false])),
  },
});

/** For the paywall: the games, results, arenas and photos are real, and other digits are question marks. */
export function teaserOf({ figures, ...facts }: RecapFacts): RecapFacts {
  const mask = (text: string) => text.replace(/[+−±]?\d/g, '?');
  const masked = <Shown extends Figure>(shown: Shown | false) =>
    shown && {
      ...shown,
      value: mask(shown.value),
      caption: mask(shown.caption),
    };
  return {
    ...facts,
    figures: {
      ...figures,
      winRate: masked(figures.winRate),
      distance: masked(figures.distance),
      streak: masked(figures.streak),
      luck: masked(figures.luck),
    },
  };
}
