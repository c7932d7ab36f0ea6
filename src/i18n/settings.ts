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
  home: {
    title: 'Home location',
    search: 'Prefecture, city or arena',
    purpose:
      'Travel distance is measured from here. It is never sent to a server or shown on a card.',
    locate: 'Use my current position',
    located: 'Your saved position',
    clear: 'Remove the home location',
    denied:
      'The app may not use your position. Allow it in settings, or choose a place below.',
    unavailable:
      "Couldn't find your position. Try again, or choose a place below.",
    noMatch:
      'No place found. The app knows prefectures, arenas, and their cities by Japanese name: try the nearest one.',
    kinds: {
      prefecture: 'Centre of the prefecture',
      city: 'City, placed by its arenas',
      arena: 'Arena',
    },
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
  home: {
    title: '自宅の場所',
    search: '都道府県・市区町村・アリーナ',
    purpose:
      '移動距離の計算に使います。サーバーに送信したり、カードに載せたりすることはありません。',
    locate: '現在地を使う',
    located: '現在地から設定した場所',
    clear: '自宅の設定を削除',
    denied:
      '位置情報の利用が許可されていません。設定で許可するか、下から場所を選んでください。',
    unavailable:
      '現在地を取得できませんでした。もう一度試すか、下から場所を選んでください。',
    noMatch:
      '見つかりませんでした。都道府県か、アリーナのある近くの市区町村でお試しください。',
    kinds: {
      prefecture: '都道府県の中心',
      city: '市区町村（アリーナ付近）',
      arena: 'アリーナ',
    },
  },
  language: '言語',
  languages: { phone: '端末に合わせる', ja: '日本語', en: 'English' },
};
