// The headers and values that a spreadsheet kept in Japanese has.

const HOME = '(ホーム|home)(チーム|クラブ|team)?';
const AWAY = '(アウ[ェエ][イー]|ビジター|away)(チーム|クラブ|team)?';
const POINTS = '(得点|スコア|点数?|score|points|pts)';

const header = (pattern: string) => new RegExp(`^(${pattern})$`);

export const GAME_HEADERS = {
  id: header('試合(id|番号|コード|no\\.?)|gameid'),
  season: header('シーズン'),
  date: header('日付|日にち|日程|日時|年月日|(試合|開催)(日時?|年月日)'),
  time: header(
    '((試合)?開始|ティップオフ|tipoff)(時刻|時間)?|(試合)?(時刻|時間)',
  ),
  arena: header('(試合|開催)?(会場|アリーナ|場所)名?|venue'),
  home: header(`${HOME}名?`),
  away: header(`${AWAY}名?`),
  status: header('(試合|開催)?(状態|状況|ステータス)'),
  homeScore: header(`(${HOME}|h)の?${POINTS}|${POINTS}${HOME}`),
  awayScore: header(`(${AWAY}|a)の?${POINTS}|${POINTS}${AWAY}`),
  score: header('(最終)?スコア'),
  competition: header('(大会|試合)?種別|大会区分'),
  division: header('ディビジョン'),
  stage: header('ステージ|ラウンド'),
  event: header('大会名?'),
  eventEn: header('大会名?英語名?'),
};

const NAME_HEADERS = {
  name: header('名前|名称|正式名称|旧名称?|(チーム|クラブ|アリーナ|会場)名'),
  nameEn: header('英語名|英語表記'),
  aliases: header('別名|別称'),
  reading: header('読み(方|がな|仮名)?|よみ(がな)?|ふりがな'),
  prefecture: header('都道府県'),
};

export const TEAM_HEADERS = {
  ...NAME_HEADERS,
  id: header('(チーム|クラブ)id'),
  teamId: header('(チーム|クラブ)(id)?'),
  shortName: header('略称'),
  shortNameEn: header('英語略称'),
  league: header('(所属)?リーグ'),
  colour: header('色|(チーム|クラブ)?カラー|color'),
  untilSeason: header('最終シーズン'),
};

export const ARENA_HEADERS = {
  ...NAME_HEADERS,
  id: header('(アリーナ|会場)id'),
  arenaId: header('(アリーナ|会場)(id)?'),
  country: header('国'),
  region: header('地方|地域'),
  city: header('市区?町村'),
  lat: header('緯度'),
  lon: header('経度'),
  capacity: header('収容人数'),
  homeOf: header('ホーム(チーム|クラブ)'),
  access: header('(交通)?アクセス'),
  parking: header('駐車場'),
  barrierFree: header('バリアフリー'),
  tips: header('ヒント'),
  website: header('(公式|ウェブ)サイト'),
  until: header('最終日'),
};

/** For `withWords`: each code, with the words that stand for it. */
export const STATUS_WORDS = {
  scheduled: ['予定', '開催予定', '試合前'],
  final: ['終了', '試合終了'],
  postponed: ['延期', '順延', '開催延期'],
  cancelled: ['中止', '試合中止', '開催中止', 'canceled'],
};

export const COMPETITION_WORDS = {
  league: ['リーグ', 'リーグ戦'],
  national: ['代表', '代表戦'],
  cup: ['カップ', 'カップ戦'],
};

export const DIVISION_WORDS = { men: ['男子'], women: ['女子'] };

export const STAGE_WORDS = {
  regular: ['レギュラーシーズン'],
  playoff: ['プレーオフ', 'チャンピオンシップ'],
  quarterfinal: ['準々決勝', 'クォーターファイナル'],
  semifinal: ['準決勝', 'セミファイナル'],
  final: ['決勝', 'ファイナル'],
};

export const REGION_WORDS = {
  hokkaido: ['北海道'],
  tohoku: ['東北'],
  kanto: ['関東'],
  chubu: ['中部'],
  kinki: ['近畿', '関西'],
  chugoku: ['中国'],
  shikoku: ['四国'],
  kyushu: ['九州', '九州・沖縄'],
};
