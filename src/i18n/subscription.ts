import type { Translation } from './translation';

export const en = {
  title: 'Subscription',
  locked: 'This comes with the subscription',
  seePlans: 'See plans',
  close: 'Close',
  headline: 'Get more from\nevery game',
  benefits: {
    photos: {
      headline: 'Keep more of\ngame day',
      title: 'Up to 5 photos',
      detail: 'For every game',
    },
    layout: {
      headline: 'Make this\ncard yours',
      title: 'Arrange your cards',
      detail: 'Drag, resize and reorder parts',
    },
    stats: {
      headline: 'See how far\nyou have come',
      title: 'Your stats',
      detail: 'Distance, win rate and trends',
    },
    review: {
      headline: 'Relive\nevery game',
      title: 'Card review',
      detail: 'Swipe through every game',
    },
    backup: {
      headline: 'Keep your\nlogbook safe',
      title: 'Export and restore',
      detail: 'Records and photos in one file',
    },
  },
  plans: { monthly: 'Monthly', yearly: 'Yearly' },
  saving: 'Save {{percent}}%',
  terms: {
    monthly: 'Renews at {{price}} a month until you cancel.',
    yearly: 'Renews at {{price}} a year until you cancel.',
  },
  subscribe: 'Subscribe',
  restore: 'Restore purchases',
  staysYours: 'Your records stay yours if you stop.',
  noMoney: 'This is a test store: no money is taken.',
  done: {
    purchased: 'You are subscribed',
    restored: 'Your subscription is restored',
  },
  problems: {
    products: "Couldn't load the plans. Check your connection and try again.",
    refused:
      'The store refused the purchase, so you have not been charged. Check your payment method and try again.',
    nothingToRestore: 'There is no running subscription to restore.',
    failed:
      "Couldn't finish with the store. Check your connection and free storage, then try again.",
  },
};

export const ja: Translation<typeof en> = {
  title: 'サブスクリプション',
  locked: 'サブスクリプション限定の機能です',
  seePlans: 'プランを見る',
  close: '閉じる',
  headline: '観戦の記録を\nもっと楽しく',
  benefits: {
    photos: {
      headline: 'あの日の写真を\nもっと残そう',
      title: '写真を5枚まで',
      detail: 'すべての記録に追加できます',
    },
    layout: {
      headline: '自分だけの\nカードにしよう',
      title: 'カードを自由に編集',
      detail: 'パーツの位置・大きさ・重なり順',
    },
    stats: {
      headline: '応援の歩みを\n数字で見よう',
      title: '観戦データ',
      detail: '移動距離・勝率・月ごとの推移',
    },
    review: {
      headline: 'あの試合を\nもう一度',
      title: 'カードで振り返り',
      detail: 'すべての試合をスワイプで',
    },
    backup: {
      headline: '大切な記録を\nずっと手元に',
      title: '書き出しと復元',
      detail: '記録と写真を1つのファイルに',
    },
  },
  plans: { monthly: '月額プラン', yearly: '年額プラン' },
  saving: '{{percent}}%お得',
  terms: {
    monthly: '解約するまで毎月{{price}}で自動更新されます。',
    yearly: '解約するまで毎年{{price}}で自動更新されます。',
  },
  subscribe: '登録する',
  restore: '購入を復元',
  staysYours: '解約しても、記録や写真は消えません。',
  noMoney: 'テスト用ストアのため、料金はかかりません。',
  done: {
    purchased: 'サブスクリプションに登録しました',
    restored: '購入を復元しました',
  },
  problems: {
    products:
      'プランを読み込めませんでした。通信環境を確認して、もう一度お試しください。',
    refused:
      '購入が承認されませんでした。料金は発生していません。お支払い方法を確認して、もう一度お試しください。',
    nothingToRestore: '復元できるサブスクリプションはありません。',
    failed:
      'ストアでの手続きを完了できませんでした。通信環境と空き容量を確認して、もう一度お試しください。',
  },
};
