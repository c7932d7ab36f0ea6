import type { Translation } from './translation';

export const en = {
  you: 'About you',
  notSet: 'Not set',
  favouriteTeam: 'Favourite team',
  noFavourite: 'No favourite team',
  stamps: {
    title: 'Stamp your earlier games?',
    message_one:
      '{{count}} {{team}} game in your logbook has no side that you cheered for. Make it {{team}}, and it shows a win or loss stamp.',
    message_other:
      '{{count}} {{team}} games in your logbook have no side that you cheered for. Make it {{team}}, and they show win and loss stamps.',
    add: 'Add stamps',
    leave: 'Leave as they are',
  },
  language: 'Language',
  languages: { phone: 'Same as the phone', ja: '日本語', en: 'English' },
};

export const ja: Translation<typeof en> = {
  you: 'あなたの設定',
  notSet: '未設定',
  favouriteTeam: '応援チーム',
  noFavourite: '応援チームなし',
  stamps: {
    title: '勝敗スタンプを付けますか？',
    message_one:
      '記録済みの{{count}}試合の「応援したチーム」を{{team}}にして、勝敗スタンプを付けます。',
    message_other:
      '記録済みの{{count}}試合の「応援したチーム」を{{team}}にして、勝敗スタンプを付けます。',
    add: 'スタンプを付ける',
    leave: 'そのままにする',
  },
  language: '言語',
  languages: { phone: '端末に合わせる', ja: '日本語', en: 'English' },
};
