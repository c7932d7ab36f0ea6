import type { Translation } from './translation';

export const en = {
  today: 'Today',
  yesterday: 'Yesterday',
  tomorrow: 'Tomorrow',
  daysToGo: '{{days}} days to go',
  didYouGo: 'Did you go?',
  nextGame: 'Next game',
  planned: 'Going',
  record: 'Record this game',
  recordShort: 'Record',
  withPhoto: 'With a photo',
  went: 'I went',
  didNotGo: "I didn't go",
  writeMemo: 'Write a memo',
  recorded: 'Added to your logbook.',
  plan: 'Plan to go',
  planSaved: 'Added to your plans.',
  arena: 'Arena',
  more_one: 'Show {{count}} more game',
  more_other: 'Show {{count}} more games',
  fewer: 'Show fewer',
  planTitle: 'Plan',
  planNote: {
    upcoming:
      'A plan is not counted as a visit. On the day, one tap records it with what you have written.',
    postponed:
      'This game is postponed. If the schedule moves it to a new day, your plan follows.',
    cancelled: 'This game is cancelled. Your plan stays until you remove it.',
  },
  removal: {
    action: 'Remove the plan',
    title: 'Remove this plan?',
    message: 'What you wrote in it, and its photos, will be removed too.',
    done: 'Plan removed.',
  },
  notPlayed: {
    upcoming: 'This game is still to come, but it already counts as a visit.',
    postponed: 'This game is postponed, but it still counts as a visit.',
    cancelled: 'This game is cancelled, but it still counts as a visit.',
    offer: 'A plan keeps your memo and photos, and is not counted.',
    offerWithoutScore:
      'A plan is not counted. It keeps your memo and photos, but not the score that you typed.',
    accept: 'Make it a plan',
    done: 'It is now a plan.',
  },
};

export const ja: Translation<typeof en> = {
  today: '今日',
  yesterday: '昨日',
  tomorrow: '明日',
  daysToGo: 'あと{{days}}日',
  didYouGo: '行きましたか？',
  nextGame: '次の試合',
  planned: '行く予定',
  record: 'この試合を記録',
  recordShort: '記録する',
  withPhoto: '写真を添えて',
  went: '行った',
  didNotGo: '行かなかった',
  writeMemo: 'メモを書く',
  recorded: '観戦を記録しました',
  plan: '予定に追加',
  planSaved: '行く予定に入れました',
  arena: 'アリーナ',
  more_one: 'ほか{{count}}試合を表示',
  more_other: 'ほか{{count}}試合を表示',
  fewer: '表示を減らす',
  planTitle: '行く予定',
  planNote: {
    upcoming:
      '予定のうちは観戦数に入りません。当日は1タップで、メモごと記録できます。',
    postponed:
      'この試合は延期になりました。日程の日付が変わると、予定も一緒に移ります。',
    cancelled: 'この試合は中止になりました。予定は、削除するまで残ります。',
  },
  removal: {
    action: '予定を削除',
    title: 'この予定を削除しますか？',
    message: '予定に書いた内容と写真も削除されます。',
    done: '予定を削除しました',
  },
  notPlayed: {
    upcoming: 'まだ試合前ですが、観戦数に入っています。',
    postponed: '延期になった試合ですが、観戦数に入っています。',
    cancelled: '中止になった試合ですが、観戦数に入っています。',
    offer: '予定にすると、メモや写真はそのままで、観戦数から外れます。',
    offerWithoutScore:
      '予定にすると、観戦数から外れます。メモや写真は残り、入力したスコアは消えます。',
    accept: '予定に変える',
    done: '予定に変えました',
  },
};
