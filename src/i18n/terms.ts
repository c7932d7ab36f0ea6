import type { Translation } from './translation';

// These describe the simulated store. A build with a real store needs its own.

export const en = {
  title: 'Terms',
  detail: 'How the subscription works',
  summary:
    'The store in this version is simulated. No money is taken, and you are never asked for payment details.',
  topics: {
    benefits: {
      title: 'What you get',
      text: 'The subscription adds every card theme, size and layout, up to 5 photos a game, stats and the season recap, card review, and export and restore. Everything else is free, with no limit on records.',
    },
    renewal: {
      title: 'Plans and renewal',
      text: 'A plan lasts a month or a year from the day that you subscribe, and renews until you cancel. Dates follow Japan time. The prices are shown only: nothing is charged, so nothing is refunded.',
    },
    change: {
      title: 'Changing plans',
      text: 'Change between monthly and yearly in Settings. The new plan starts when the present period ends, so you lose no time.',
    },
    cancel: {
      title: 'Cancelling',
      text: 'Cancel in Settings at any time. Everything works until the end of the last day shown there.\nAfter that your records, photos and cards all stay, and you can still share your cards. Exporting needs the subscription, so export first.',
    },
    device: {
      title: 'This device only',
      text: 'The subscription is kept on this device, and not in an account or a backup file. After reinstalling the app, subscribe again and then import your backup.',
    },
    content: {
      title: 'Your records and cards',
      text: 'What you write and photograph is yours. Before you share a card, make sure that you may publish its photo, and follow the rules of the arena.',
    },
  },
};

export const ja: Translation<typeof en> = {
  title: '利用規約',
  detail: 'サブスクリプションのしくみ',
  summary:
    'このバージョンのストアはテスト用です。料金はかからず、お支払い情報を入力することもありません。',
  topics: {
    benefits: {
      title: '使えるようになること',
      text: 'カードのすべてのデザイン・サイズと自由な配置、1試合5枚までの写真、観戦データとシーズンのまとめ、カードでの振り返り、バックアップと復元が使えます。そのほかの機能は無料で、記録の数に上限はありません。',
    },
    renewal: {
      title: 'プランと自動更新',
      text: '期間は登録した日から1か月または1年で、解約するまで自動で更新されます。日付は日本時間です。価格は表示のみで、請求も返金もありません。',
    },
    change: {
      title: 'プランの変更',
      text: '月額と年額は「設定」から変更できます。新しいプランは今の期間が終わってから始まるので、残りの期間はむだになりません。',
    },
    cancel: {
      title: '解約',
      text: '「設定」からいつでも解約できます。表示されている最終日の23:59まで、すべての機能を使えます。\nその後も記録・写真・カードは残り、カードの共有もできます。バックアップは作れなくなるので、先に作っておいてください。',
    },
    device: {
      title: '登録はこの端末だけ',
      text: '登録の情報はこの端末に保存され、アカウントやバックアップのファイルには入りません。アプリを入れ直したときは、もう一度登録してから、バックアップから復元してください。',
    },
    content: {
      title: '記録とカード',
      text: '書いた文章や撮った写真は、あなたのものです。カードを共有するときは、公開してよい写真かを確かめ、アリーナのルールを守ってください。',
    },
  },
};
