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
  current: {
    free: 'Free plan',
    monthly: 'Monthly plan',
    yearly: 'Yearly plan',
  },
  states: {
    free: 'Unlimited records, with one photo each. The subscription adds:',
    active: 'Renews on {{day}}',
    cancelled: 'Cancelled. Ends on {{day}}',
    lapsed:
      'Your plan ended on {{day}}. All your records, photos and cards are still here.',
  },
  lastExport: 'Last export: {{day}}',
  neverExported: 'Last export: none yet',
  exportBefore:
    'Export your logbook before {{day}}. It stays on this phone, but exporting needs the subscription.',
  exportNow: 'Export now',
  resume: 'Resume renewal',
  cancel: {
    action: 'Cancel subscription',
    title: 'Cancel the subscription?',
    message:
      'Everything works until {{day}}. After that, all your records, photos and cards stay.',
    keep: 'Keep it',
  },
  testStore: {
    title: 'Test store',
    detail: 'Takes no money. Try what a real store can do.',
    lapse: {
      label: 'Let the plan lapse now',
      done: 'The store ended the plan',
    },
    forget: {
      label: 'Forget the purchase on this phone',
      done: 'Restore purchases brings it back',
    },
    refuseNextPurchase: {
      label: 'Refuse the next purchase',
      done: 'The next purchase will be refused',
    },
    closeNextPurchase: {
      label: 'Cancel the next purchase',
      done: 'The next purchase will be cancelled part-way',
    },
    disconnect: {
      label: 'Disconnect the store',
      done: 'The store is out of reach',
    },
    reconnect: { label: 'Reconnect the store', done: 'The store is back' },
  },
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
      title: 'カードで振り返る',
      detail: 'すべての試合をスワイプで',
    },
    backup: {
      headline: '大切な記録を\nずっと手元に',
      title: 'エクスポートと復元',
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
  current: { free: '無料プラン', monthly: '月額プラン', yearly: '年額プラン' },
  states: {
    free: '記録は無制限、写真は各1枚です。登録すると次の機能が使えます。',
    active: '次回更新日：{{day}}',
    cancelled: '解約済み（{{day}}に終了）',
    lapsed:
      'プランは{{day}}に終了しました。記録・写真・カードはすべて残っています。',
  },
  lastExport: '前回のエクスポート：{{day}}',
  neverExported: '前回のエクスポート：なし',
  exportBefore:
    '{{day}}までのエクスポートをおすすめします。終了後も記録は端末に残りますが、エクスポートはできなくなります。',
  exportNow: '今すぐエクスポート',
  resume: '自動更新を再開',
  cancel: {
    action: '解約する',
    title: 'サブスクリプションを解約しますか？',
    message:
      '{{day}}まではすべての機能を使えます。その後も記録・写真・カードは消えません。',
    keep: '解約しない',
  },
  testStore: {
    title: 'テスト用ストア',
    detail: '料金なしで、ストアの動きを試せます',
    lapse: {
      label: '今すぐ期限切れにする',
      done: 'ストアでプランを終了しました',
    },
    forget: {
      label: 'この端末の購入情報を消す',
      done: '「購入を復元」で元に戻せます',
    },
    refuseNextPurchase: {
      label: '次の購入を拒否する',
      done: '次の購入は拒否されます',
    },
    closeNextPurchase: {
      label: '次の購入を中断する',
      done: '次の購入は途中でキャンセルされます',
    },
    disconnect: {
      label: 'ストアとの接続を切る',
      done: 'ストアとの接続を切りました',
    },
    reconnect: { label: 'ストアに再接続する', done: 'ストアに再接続しました' },
  },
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
