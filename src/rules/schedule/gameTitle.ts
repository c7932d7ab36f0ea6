import type { Game } from '@contract/content';

import type { Catalog } from '@/rules/content/catalog';
import { inLanguage } from '@/rules/content/directory';
import type { GameRecord } from '@/type/logbook';
import type { Language } from '@/type/settings';

// These are not in i18n, because search needs both languages at once.
type Wording = [japanese: string, english: string];

const TOURNAMENT_ROUNDS = new Map<string | undefined, Wording>([
  ['playoff', ['決勝トーナメント', 'Knockout round']],
  ['quarterfinal', ['準々決勝', 'Quarter-final']],
  ['semifinal', ['準決勝', 'Semi-final']],
  ['final', ['決勝', 'Final']],
]);

const LEAGUE_ROUNDS = new Map<string | undefined, Wording>([
  ['quarterfinal', ['クォーターファイナル', 'Quarter-finals']],
  ['semifinal', ['セミファイナル', 'Semi-finals']],
  ['final', ['ファイナル', 'Finals']],
]);

const PLAYOFFS: Wording = ['プレーオフ', 'Play-offs'];
/** B1's play-offs are its Championship. */
const CHAMPIONSHIP: Wording = ['CS', 'CS'];

function tournamentAndRound({ event, eventEn = '', stage, division }: Game) {
  if (event) {
    return [[event, eventEn] satisfies Wording, TOURNAMENT_ROUNDS.get(stage)];
  }
  const round = LEAGUE_ROUNDS.get(stage);
  if (round) {
    return [division === 'b1' ? CHAMPIONSHIP : PLAYOFFS, round];
  }
  return stage === 'playoff' ? [PLAYOFFS] : [];
}

/** `CS クォーターファイナル GAME2` or `100th Emperor's Cup Final`. An ordinary league game has none. */
export const gameTitle = (game: Game, language: Language): string =>
  [
    ...tournamentAndRound(game).map(
      wording => wording && inLanguage(language, ...wording),
    ),
    game.gameNumber && inLanguage(language, 'GAME', 'Game ') + game.gameNumber,
  ]
    .filter(Boolean)
    .join(' ');

export type Titled = Pick<
  GameRecord,
  'title' | 'listedTitle' | 'scheduleGameId'
>;

/** The title that the fan typed, or else that of the linked game, also once it is withdrawn. */
export function recordTitle(
  { title, listedTitle, scheduleGameId }: Titled,
  catalog: Catalog,
  language: Language,
): string {
  const game = catalog.games.get(scheduleGameId ?? '');
  const kept =
    listedTitle?.gameId === scheduleGameId ? listedTitle[language] : '';
  return title.trim() || (game ? gameTitle(game, language) : kept);
}
