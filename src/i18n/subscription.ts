import * as terms from './terms';
import type { Translation } from './translation';

export const en = {
  title: 'Subscription',
  locked: 'This comes with the subscription',
  seePlans: 'See plans',
  close: 'Close',
  benefits: {
    layout: {
      headline: 'Make this game look its best',
      title: 'Every card theme, size and layout',
      detail: 'Four more themes, collages, and parts that you can move',
    },
    photos: {
      headline: 'Keep more of game day',
      title: 'Up to 5 photos a game',
      detail: 'Up to 5 photos for every game',
    },
    stats: {
      headline: 'Show off your season',
      title: 'Your stats and season recap',
      detail: 'Your win rate, distance and streaks, and a recap to share',
    },
    review: {
      headline: 'Relive every game',
      title: 'Card review',
      detail: 'Swipe through every game, with its memo and photos',
    },
    backup: {
      headline: 'Keep your logbook safe',
      title: 'Export and restore',
      detail: 'Records and photos in one file',
    },
  },
  showcase: {
    firstCard: 'Turn every game into a card',
    blank: 'Your first record fills this in.',
    yourTeam: 'Your team',
    opponent: 'Opponent',
    arena: 'Your next arena',
    winRate: 'win rate',
    distance: 'travelled',
    oneFile: 'All in one file, ready for your next phone.',
    records_one: 'record',
    records_other: 'records',
    photos_one: 'photo',
    photos_other: 'photos',
    newPhone: 'Records,\nphotos\nand cards',
    photoIdeas: {
      game: 'Best shot',
      arena: 'Arena',
      food: 'Food',
      ticket: 'Ticket',
      friends: 'Friends',
    },
  },
  choosePlan: 'Plan',
  plans: { monthly: 'Monthly', yearly: 'Yearly' },
  perMonth: '{{price}} a month',
  saving: 'Save {{percent}}%',
  renews: {
    monthly: 'Renews at {{price}} a month until you cancel.',
    yearly: 'Renews at {{price}} a year until you cancel.',
  },
  terms: terms.en,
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
    cancelled: 'Cancelled. Works until the end of {{day}}, Japan time',
    lapsed:
      'Your plan ended on {{day}}. All your records, photos and cards are still here.',
  },
  change: {
    confirm: 'Change plan',
    monthly: {
      action: 'Change to monthly',
      title: 'Change to the monthly plan?',
      message:
        'You keep the time that you have paid for. The monthly plan starts on {{day}}, at {{price}} a month.',
      waiting: 'Changes to the monthly plan on {{day}}',
      undo: 'Keep the yearly plan',
    },
    yearly: {
      action: 'Change to yearly',
      title: 'Change to the yearly plan?',
      message:
        'You keep the time that you have paid for. The yearly plan starts on {{day}}, at {{price}} a year ({{perMonth}} a month).',
      waiting: 'Changes to the yearly plan on {{day}}',
      undo: 'Keep the monthly plan',
    },
  },
  exportBefore:
    'Export your logbook by {{day}}. It stays on this phone, but exporting needs the subscription.',
  exportNow: 'Export now',
  resume: 'Resume renewal',
  cancel: {
    action: 'Cancel subscription',
    title: 'Cancel the subscription?',
    message:
      'Everything works until the end of {{day}}, Japan time. After that, all your records, photos and cards stay.',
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
    updated: 'Your subscription is updated',
  },
  problems: {
    products: "Couldn't load the plans. Check your connection and try again.",
    refused:
      'The store refused the purchase, so you have not been charged. Check your payment method and try again.',
    nothingToRestore: 'There is no running subscription to restore.',
    failed:
      "Couldn't finish with the store. Check your connection and try again.",
  },
};

export const ja: Translation<typeof en> = {
  title: 'サブスクリプション',
  locked: 'サブスクリプション限定の機能です',
  seePlans: 'プランを見る',
  close: '閉じる',
  benefits: {
    layout: {
      headline: 'この試合を、もっとかっこよく',
      title: 'デザイン・サイズ・配置を自由に',
      detail: '4つのデザインとコラージュが加わり、配置も自由になります',
    },
    photos: {
      headline: 'あの日の写真を、もっと残そう',
      title: '写真を1試合5枚まで',
      detail: 'どの試合にも、写真を5枚まで残せます',
    },
    stats: {
      headline: '応援したシーズンを、一枚に',
      title: '観戦データとシーズンのまとめ',
      detail: '勝率や遠征の距離がわかり、まとめを共有できます',
    },
    review: {
      headline: 'あの試合を、もう一度',
      title: 'カードで振り返る',
      detail: 'メモや写真と一緒に、これまでの試合を振り返れます',
    },
    backup: {
      headline: '大切な記録を、ずっと手元に',
      title: 'バックアップと復元',
      detail: '記録と写真を1つのファイルに保存できます',
    },
  },
  showcase: {
    firstCard: '観た試合が、こんなカードに',
    blank: '試合を記録すると、ここに入ります。',
    yourTeam: '応援チーム',
    opponent: '対戦相手',
    arena: '次に行くアリーナ',
    winRate: '観戦勝率',
    distance: '移動距離',
    oneFile: 'まるごと1つのファイルに。機種変更も安心です。',
    records_one: '試合の記録',
    records_other: '試合の記録',
    photos_one: '枚の写真',
    photos_other: '枚の写真',
    newPhone: '記録も、\n写真も、\nカードも',
    photoIdeas: {
      game: 'この日の一枚',
      arena: 'アリーナ',
      food: 'グルメ',
      ticket: 'チケット',
      friends: 'みんなで',
    },
  },
  choosePlan: 'プラン',
  plans: { monthly: '月額', yearly: '年額' },
  perMonth: '月あたり{{price}}',
  saving: '{{percent}}%お得',
  renews: {
    monthly: '解約するまで毎月{{price}}で自動更新されます。',
    yearly: '解約するまで毎年{{price}}で自動更新されます。',
  },
  terms: terms.ja,
  subscribe: '登録する',
  restore: '購入を復元',
  staysYours: '解約しても、記録や写真は消えません。',
  noMoney: 'テスト用ストアのため、料金はかかりません。',
  current: { free: '無料プラン', monthly: '月額プラン', yearly: '年額プラン' },
  states: {
    free: '記録は無制限、写真は各1枚です。登録すると次の機能が使えます。',
    active: '次回更新日：{{day}}',
    cancelled: '解約済み。{{day}}の23:59（日本時間）まで使えます',
    lapsed:
      'プランは{{day}}に終了しました。記録・写真・カードはすべて残っています。',
  },
  change: {
    confirm: '変更する',
    monthly: {
      action: '月額プランに変更',
      title: '月額プランに変更しますか？',
      message:
        'お支払い済みの期間はそのまま使えます。{{day}}から、毎月{{price}}の月額プランになります。',
      waiting: '{{day}}から月額プランになります',
      undo: '年額プランを続ける',
    },
    yearly: {
      action: '年額プランに変更',
      title: '年額プランに変更しますか？',
      message:
        'お支払い済みの期間はそのまま使えます。{{day}}から、毎年{{price}}（月あたり{{perMonth}}）の年額プランになります。',
      waiting: '{{day}}から年額プランになります',
      undo: '月額プランを続ける',
    },
  },
  exportBefore:
    '{{day}}までにバックアップを作っておくと安心です。終了後も記録は端末に残りますが、バックアップは作れなくなります。',
  exportNow: '今すぐバックアップ',
  resume: '自動更新を再開',
  cancel: {
    action: '解約する',
    title: 'サブスクリプションを解約しますか？',
    message:
      '{{day}}の23:59（日本時間）まで、すべての機能を使えます。その後も記録・写真・カードは消えません。',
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
    updated: '登録内容を変更しました',
  },
  problems: {
    products:
      'プランを読み込めませんでした。通信環境を確認して、もう一度お試しください。',
    refused:
      '購入が承認されませんでした。料金は発生していません。お支払い方法を確認して、もう一度お試しください。',
    nothingToRestore: '復元できるサブスクリプションはありません。',
    failed:
      'ストアでの手続きを完了できませんでした。通信環境を確認して、もう一度お試しください。',
  },
};
