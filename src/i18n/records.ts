import type { Translation } from './translation';

export const en = {
  add: 'Add a record',
  undo: 'Undo',
  search: 'Search your records',
  nothingFound: 'No record matches. Try fewer words.',
  games_one: 'game',
  games_other: 'games',
  arenas_one: 'arena',
  arenas_other: 'arenas',
  season_one: '{{season}} · {{count}} game',
  season_other: '{{season}} · {{count}} games',
  empty: {
    title: 'No games yet',
    message: 'Find a game you went to and it is in your logbook in two taps.',
    fromSchedule: 'Add from schedule',
    manually: 'Add manually',
  },
  drafts: {
    new: 'Draft: tap to finish',
    edit: 'Unsaved edit: tap to finish',
    more_one: 'Show {{count}} more draft',
    more_other: 'Show {{count}} more drafts',
    discard: 'Discard the draft',
    discardTitle: 'Discard this draft?',
    discardMessage: 'What you entered and have not saved will be lost.',
  },
  detailTitle: 'Record',
  missing: 'This record is not on this phone',
  edit: 'Edit',
  photo: 'Game photo',
  viewPhoto: 'View photo {{place}} of {{total}}',
  previousPhoto: 'Previous photo',
  nextPhoto: 'Next photo',
  with: 'With {{names}}',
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
  add: '記録を追加',
  undo: '元に戻す',
  search: '記録を検索',
  nothingFound: '該当する記録がありません。キーワードを減らしてみてください。',
  games_one: '試合',
  games_other: '試合',
  arenas_one: '会場',
  arenas_other: '会場',
  season_one: '{{season}}シーズン・{{count}}試合',
  season_other: '{{season}}シーズン・{{count}}試合',
  empty: {
    title: 'まだ記録がありません',
    message: '観に行った試合を日程から選ぶだけ。\n2タップで記録できます。',
    fromSchedule: '日程から追加',
    manually: '手入力で追加',
  },
  drafts: {
    new: '下書き：タップして続ける',
    edit: '編集の途中：タップして続ける',
    more_one: 'ほか{{count}}件の下書きを表示',
    more_other: 'ほか{{count}}件の下書きを表示',
    discard: '下書きを破棄',
    discardTitle: 'この下書きを破棄しますか？',
    discardMessage: '保存していない入力内容は失われます。',
  },
  detailTitle: '観戦記録',
  missing: 'この記録は端末にありません',
  edit: '編集',
  photo: '観戦の写真',
  viewPhoto: '写真を拡大（{{total}}枚中{{place}}枚目）',
  previousPhoto: '前の写真',
  nextPhoto: '次の写真',
  with: '{{names}}と観戦',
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
      message: '日程では、この試合の会場は「{{subject}}」です。',
      accept: 'この会場にする',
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
