import type { Translation } from './translation';

export const en = {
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
  noMatch: "The app doesn't know this place by name. Show it on the map.",
  pin: {
    open: 'Place a pin on the map',
    picture: 'Map of Japan. Tap it to place the pin.',
    prompt: 'Tap the map where you live.',
    near: 'About {{km}} km from {{arena}}. Tap again to move the pin.',
    name: 'Name of this place',
    unnamed: 'Home',
  },
  kinds: {
    prefecture: 'Centre of the prefecture',
    city: 'City, placed by its arenas',
    arena: 'Arena',
  },
};

export const ja: Translation<typeof en> = {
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
  noMatch: 'この地名は見つかりませんでした。地図で場所を教えてください。',
  pin: {
    open: '地図にピンを置く',
    picture: '日本地図。タップするとピンを置きます。',
    prompt: '自宅のあたりをタップしてください。',
    near: '{{arena}}から約{{km}}km。タップでピンを動かせます。',
    name: 'この場所の名前',
    unnamed: '自宅',
  },
  kinds: {
    prefecture: '都道府県の中心',
    city: '市区町村（アリーナ付近）',
    arena: 'アリーナ',
  },
};
