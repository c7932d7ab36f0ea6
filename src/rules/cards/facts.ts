import { seasonOf } from '@contract/season';

import type { Catalog } from '@/rules/content/catalog';
import { newestFirst } from '@/rules/records/records';
import { resultFor, type Result } from '@/rules/records/result';
import { MILESTONES, type Milestone } from '@/type/card';
import type { GameRecord, Logbook, Photo, Side } from '@/type/logbook';
import type { Position } from '@/utils/geo';

export type CardTeam = {
  short: string;
  full: string;
  colour: string;
  score: number | null;
};

/** All that a card may show of a record. A card can become public, so the memo and companions are not in it. */
export type CardFacts = {
  home: CardTeam;
  away: CardTeam;
  /** Whose colour the card has: the side that the fan cheered for, or else the home team. */
  lead: Side;
  stamp: { result: Result; word: string } | null;
  photos: Photo[];
  venue: string;
  date: string;
  gameNumber: number;
  /** The words of each milestone; empty for one that is not true of this game. */
  milestones: Record<Milestone, string>;
  map: {
    here: Position | null;
    prefectures: string[];
    arenas: number;
    /** The word after the count. */
    unit: string;
  };
  spoken: Record<'score' | 'map' | 'date' | 'result', string>;
};

/** The fan's figures on the day of a game, counting that game and none after it. */
export function figuresAsOf(
  record: GameRecord,
  records: Logbook['records'],
  catalog: Catalog,
) {
  const all = newestFirst(records);
  const at = all.findIndex(({ id }) => id === record.id);
  // A record that is only being previewed has no history.
  const earlier = at < 0 ? [] : all.slice(at + 1);
  const games = [record, ...earlier];

  const arenaIds = new Set(earlier.map(({ arenaId }) => arenaId));
  const firstVisit = !arenaIds.has(record.arenaId);
  // As on the map, only the listed arenas in Japan count.
  const arenas = [...arenaIds.add(record.arenaId)].flatMap(id => {
    const arena = catalog.arenas.get(id);
    return arena?.region ? arena : [];
  });

  const season = seasonOf(record.gameDate);
  const lastSeason = games.findIndex(game => seasonOf(game.gameDate) < season);

  let streak = 0;
  for (const game of games) {
    const result = resultFor(game, game.favouriteSide);
    if (result === 'win') {
      streak++;
    } else if (result !== null || game === record) {
      break;
    }
  }

  return {
    total: games.length,
    season: lastSeason < 0 ? games.length : lastSeason,
    streak,
    firstVisit,
    arenaCounts: arenas.some(({ id }) => id === record.arenaId),
    arenas: arenas.length,
    prefectures: [...new Set(arenas.flatMap(arena => arena.prefecture ?? []))],
  };
}

/** Rarest first. The counts of games are always among them. */
export const trueMilestones = ({ milestones }: CardFacts): Milestone[] =>
  MILESTONES.filter(kind => milestones[kind]);

export const shownMilestone = (
  facts: CardFacts,
  chosen: Milestone | null,
): Milestone =>
  chosen && facts.milestones[chosen]
    ? chosen
    : (trueMilestones(facts)[0] ?? 'total');
