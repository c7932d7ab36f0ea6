import * as gameDay from './gameDay';
import type { Translation } from './translation';
import * as welcome from './welcome';

export const en = {
  gameDay: gameDay.en,
  welcome: welcome.en,
  header: { discovery: 'Photos', stats: 'Stats', review: 'Review' },
  add: 'Add a record',
  undo: 'Undo',
  search: 'Search your records',
  nothingFound: 'No record matches. Try fewer words or filters.',
  ownWords: 'In your own words',
  reason: { companion: 'With', memo: 'Memo', title: 'Title', name: 'Matches' },
  filter: {
    season: 'Season',
    result: 'Result',
    side: 'Home/away',
    all: 'All',
    home: 'Home',
    away: 'Away',
    clear: 'Clear the filters',
    noSide:
      'Result and home/away follow the team that you cheered for in each record.',
  },
  games_one: 'game',
  games_other: 'games',
  arenas_one: 'arena',
  arenas_other: 'arenas',
  prefectures_one: 'prefecture',
  prefectures_other: 'prefectures',
  firstVisit: 'First visit',
  upcoming: 'Not played yet',
  addPhoto: 'Add a photo',
  photoAdded: 'Photo added.',
  season_one: '{{season}} · {{count}} game',
  season_other: '{{season}} · {{count}} games',
  empty: {
    title: 'No games yet',
    message: 'Find a game you went to and it is in your logbook in two taps.',
    fromSchedule: 'Add from schedule',
    manually: 'Add manually',
  },
  detailTitle: 'Record',
  missing: 'This record is not on this phone',
  edit: 'Edit',
  photo: 'Game photo',
  viewPhoto: 'View photo {{place}} of {{total}}',
  previousPhoto: 'Previous photo',
  nextPhoto: 'Next photo',
  with: 'With {{names}}',
  withShort: ' · with {{names}}',
  nameSeparator: ', ',
  deletion: {
    title: 'Delete this record?',
    message:
      'Its memo, card and photos will be removed from this app. Your photo library is not touched.',
    done: 'Record deleted.',
  },
  offers: {
    score: {
      message: 'The official result is {{subject}}.',
      accept: 'Use the official score',
    },
    arena: {
      message: 'The schedule lists this game at {{subject}}.',
      accept: 'Use that arena',
    },
    changedGame: {
      message: 'The schedule now lists this game as {{subject}}.',
      accept: 'Update the record',
    },
    matchingGame: {
      message: 'This looks like {{subject}} in the schedule.',
      accept: 'Link to that game',
    },
  },
  typedNames: {
    message:
      'If a name that you typed is in our list, link it and it counts on the map and in your stats.',
    link: 'Link “{{name}}”',
    done: 'Linked in every record with that name.',
  },
};

export const ja: Translation<typeof en> = {
  gameDay: gameDay.ja,
  welcome: welcome.ja,
  header: { discovery: '写真から', stats: 'データ', review: '振り返る' },
  add: '記録を追加',
  undo: '元に戻す',
  search: '記録を検索',
  nothingFound:
    '記録が見つかりません。\nキーワードや条件を減らしてみてください。',
  ownWords: 'メモ・一緒に行った人から',
  reason: { companion: '一緒に', memo: 'メモ', title: '大会', name: '一致' },
  filter: {
    season: 'シーズン',
    result: '勝敗',
    side: 'ホーム／アウェー',
    all: 'すべて',
    home: 'ホーム',
    away: 'アウェー',
    clear: '絞り込みを解除',
    noSide:
      '勝敗とホーム／アウェーは、記録ごとの「応援したチーム」で決まります。',
  },
  games_one: '試合',
  games_other: '試合',
  arenas_one: 'アリーナ',
  arenas_other: 'アリーナ',
  prefectures_one: '都道府県',
  prefectures_other: '都道府県',
  firstVisit: '初上陸',
  upcoming: '試合前',
  addPhoto: '写真を追加',
  photoAdded: '写真を追加しました',
  season_one: '{{season}}シーズン・{{count}}試合',
  season_other: '{{season}}シーズン・{{count}}試合',
  empty: {
    title: 'まだ記録がありません',
    message: '観に行った試合を日程から選ぶだけ。\n2タップで記録できます。',
    fromSchedule: '日程から追加',
    manually: '手入力で追加',
  },
  detailTitle: '観戦記録',
  missing: 'この記録は端末にありません',
  edit: '編集',
  photo: '観戦の写真',
  viewPhoto: '写真を拡大（{{total}}枚中{{place}}枚目）',
  previousPhoto: '前の写真',
  nextPhoto: '次の写真',
  with: '{{names}}と観戦',
  withShort: '・{{names}}と',
  nameSeparator: '、',
  deletion: {
    title: 'この記録を削除しますか？',
    message:
      'メモ・カード・写真がアプリから削除されます。写真ライブラリの写真は残ります。',
    done: '記録を削除しました',
  },
  offers: {
    score: {
      message: '公式の結果は「{{subject}}」です。',
      accept: '公式スコアを使う',
    },
    arena: {
      message: '日程では、この試合のアリーナは「{{subject}}」です。',
      accept: 'このアリーナにする',
    },
    changedGame: {
      message: '日程では、この試合は「{{subject}}」に変更されています。',
      accept: '記録に反映する',
    },
    matchingGame: {
      message: '日程の「{{subject}}」と同じ試合のようです。',
      accept: 'この試合にひも付ける',
    },
  },
  typedNames: {
    message:
      '手入力した名前が一覧にあれば、ひも付けるとマップや観戦データに反映されます。',
    link: '「{{name}}」をひも付ける',
    done: '同じ名前の記録をすべてひも付けました',
  },
};
