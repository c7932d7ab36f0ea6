import type { Game } from '@contract/content';

import * as common from '@/i18n/common';
import * as schedule from '@/i18n/schedule';
import { calledOff } from '@/rules/schedule/games';
import { gameTitle } from '@/rules/schedule/gameTitle';
import { groupBy } from '@/utils/collections';

/** Words for some games, other than their teams, arena and date. */
export type Label = {
  /** The Japanese, the English, then any others. */
  names: string[];
  games: ReadonlySet<Game>;
  /** Set where a part of the names would mean too much, as "Finals Game 2" is a part of "Semi-finals Game 2". */
  onlyWhole?: boolean;
};

const ROUNDS = {
  friendly: '強化試合|Friendlies|親善試合',
  quarterfinal:
    'クォーターファイナル|Quarter-finals|準々決勝|じゅんじゅんけっしょう|Quarter-final|QF',
  semifinal: 'セミファイナル|Semi-finals|準決勝|じゅんけっしょう|Semi-final|SF',
  final: 'ファイナル|Finals|決勝|けっしょう|Final',
};

const DIVISIONS = {
  b1: 'B1',
  b2: 'B2',
  premier: 'Bプレミア|B.PREMIER',
  one: 'Bワン|B.ONE',
  next: 'Bネクスト|B.NEXT',
};

/** What fans say for a part of a tournament's name. */
const NICKNAMES: [official: string, nickname: string][] = [
  ['ワールドカップ', 'W杯'],
  ['アジア競技大会', 'アジア大会'],
  ['アジア競技大会', 'あじあたいかい'],
  ['天皇杯', 'てんのうはい'],
  ['アジアカップ', 'アジア杯'],
  ['オリンピック', '五輪'],
  ['Olympic Games', 'Olympics'],
];

const withNicknames = (names: string[]) => [
  ...names,
  ...NICKNAMES.flatMap(pair =>
    names
      .filter(name => name.includes(pair[0]))
      .map(name => name.replace(...pair)),
  ),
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

  const byDivision = groupBy(games, game => game.division);
  const byCompetition = groupBy(games, game => game.competition);
  const notPlayed = games.filter(calledOff);

  return [
    ...each(({ event = '', eventEn = '' }) => [event, eventEn]).map(event => ({
      ...event,
      names: withNicknames(event.names),
    })),
    where('チャンピオンシップ|Championship|CS', game =>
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
    ...each(({ gameNumber: n }) =>
      n ? [`GAME${n}`, `Game ${n}`, `G${n}`, `ゲーム${n}`, `第${n}戦`] : [],
    ),
    ...(['postponed', 'cancelled'] as const).map(state =>
      label(
        [common.ja.game[state], common.en.game[state]],
        notPlayed.filter(game => calledOff(game) === state),
      ),
    ),
    ...[
      ...each(game => [gameTitle(game, 'ja'), gameTitle(game, 'en')]),
      ...(['league', 'cup', 'national'] as const).map(kind =>
        label(
          [
            schedule.ja.competition[kind],
            schedule.en.competition[kind],
            ...(kind === 'league' ? ['Bリーグ', 'B.LEAGUE'] : []),
          ],
          byCompetition.get(kind) ?? [],
        ),
      ),
      ...Object.entries(DIVISIONS).map(([division, names]) =>
        label(names.split('|'), byDivision.get(division) ?? []),
      ),
    ].map(whole => ({ ...whole, onlyWhole: true })),
  ];
}
