import type { Game } from '@contract/content';

import * as common from '@/i18n/common';
import * as schedule from '@/i18n/schedule';
import { calledOff } from '@/rules/schedule/games';
import { gameTitle } from '@/rules/schedule/gameTitle';
import { groupBy } from '@/utils/collections';

/** Words for some games, other than their teams, arena and date. */
export type Label = {
  names: string[];
  games: ReadonlySet<Game>;
  /** Set where a part of the names would mean too much, as "Finals Game 2" is a part of "Semi-finals Game 2". */
  onlyWhole?: boolean;
};

const ROUNDS = {
  quarterfinal: 'クォーターファイナル|準々決勝|Quarter-finals|Quarter-final|QF',
  semifinal: 'セミファイナル|準決勝|Semi-finals|Semi-final|SF',
  final: 'ファイナル|決勝|Finals|Final',
};

/** What fans say for a part of a tournament's name. */
const NICKNAMES: [official: string, nickname: string][] = [
  ['ワールドカップ', 'W杯'],
  ['アジア競技大会', 'アジア大会'],
  ['アジアカップ', 'アジア杯'],
  ['オリンピック', '五輪'],
  ['Olympic Games', 'Olympics'],
];

const withNicknames = (name = '') => [
  ...new Set([name, ...NICKNAMES.map(pair => name.replace(...pair))]),
];

/** Every title, tournament, round and state that these games are printed with. */
export function labelsOf(games: Game[]): Label[] {
  const titled = games.filter(
    game => (game.event || game.stage !== 'regular') && gameTitle(game, 'ja'),
  );
  const label = (names: string[], marked: Game[]): Label => ({
    names,
    games: new Set(marked),
  });
  /** One label for each list of names that some game has. */
  const each = (namesOf: (game: Game) => string[]) =>
    [...groupBy(titled, game => namesOf(game).join('\n'))].map(
      ([names, marked]) => label(names.split('\n'), marked),
    );
  const where = (names: string, test: (game: Game) => unknown) =>
    label(names.split('|'), titled.filter(test));

  return [
    ...each(game => [game.event, game.eventEn].flatMap(withNicknames)),
    where('CS|チャンピオンシップ|Championship', game =>
      gameTitle(game, 'ja').startsWith('CS '),
    ),
    where(
      'プレーオフ|Play-offs|Play-off|プレイオフ|ポストシーズン',
      game => !game.event,
    ),
    where(
      '決勝トーナメント|Knockout round',
      game => game.event && game.stage === 'playoff',
    ),
    ...Object.entries(ROUNDS).map(([stage, names]) =>
      where(names, game => game.stage === stage),
    ),
    ...each(game => (game.gameNumber ? [`GAME${game.gameNumber}`] : [])),
    ...(['postponed', 'cancelled'] as const).map(state =>
      label(
        [common.ja.game[state], common.en.game[state]],
        games.filter(game => calledOff(game) === state),
      ),
    ),
    ...[
      ...each(game => [gameTitle(game, 'ja'), gameTitle(game, 'en')]),
      ...(['league', 'cup', 'national'] as const).map(kind =>
        label(
          [schedule.ja.competition[kind], schedule.en.competition[kind]],
          games.filter(game => game.competition === kind),
        ),
      ),
    ].map(whole => ({ ...whole, onlyWhole: true })),
  ];
}
