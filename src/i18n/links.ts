import type { Translation } from './translation';

export const en = {
  image: {
    save: 'Save to photos',
    share: 'Share image',
    saved: 'Saved to your photos',
    downloaded: 'Image downloaded',
    denied: 'Allow access to your photos to save the card.',
  },
  makeCard: 'Make card',
  create: 'Create link',
  update: 'Update link',
  share: 'Share link',
  copy: 'Copy link',
  close: 'Close',
  title: 'Link to this card',
  created: 'Link created',
  createdMeanwhile: 'Link created. You can find it in Settings.',
  oldStillPublic:
    "The old card couldn't be removed, so it is still public. The app will keep trying whenever it is open and online.",
  copied: 'Link copied',
  confirm: {
    title: 'This card becomes public to anyone with the link',
    picture: 'The card that will be public',
    sent: 'The page shows only this picture, the team names and the date. You can revoke the link in Settings, but chat apps may keep a preview.',
    sentUndated:
      'The page shows only this picture and the team names. You can revoke the link in Settings, but chat apps may keep a preview.',
    gone: 'The earlier link no longer works, so this makes a new one.',
    replaces: 'The current link will stop working.',
    keep: 'Use the current link',
  },
  failed: {
    save: "Couldn't save the image, try again",
    image: "Couldn't share the image, try again",
    link: "Couldn't create link, try again",
    share: "Couldn't share the link, try again",
    copy: "Couldn't copy the link. Select its text to copy it.",
  },
  list: {
    title: 'Shared links',
    empty: 'No cards are public. Links that you create are listed here.',
    stillPublic: 'Still public: the server has not confirmed the revocation.',
    missing: "The server can't find this card at the moment.",
    missingRevoking:
      "The server can't find this card at the moment. The app will revoke it if it comes back.",
    gone: 'This link no longer works: its card is not on the server.',
    otherLanguage:
      'This card was made in Japanese. Update the link to share it in English.',
    showAll: 'Show all {{total}}',
  },
  revoke: {
    action: 'Revoke',
    retry: 'Try again',
    title: 'Revoke this link?',
    message:
      'The card is deleted from the server and the link stops working. Chat apps may keep a preview.',
    removed: 'Link revoked',
    missing:
      "Couldn't revoke the link: the server can't find its card. The app will keep trying.",
    unconfirmed:
      "Couldn't revoke the link, so the card is still public. The app will keep trying whenever it is open and online.",
  },
  forget: {
    action: 'Forget this link',
    title: 'Forget this link?',
    message:
      'If the card comes back on the server, you will not be able to revoke it.',
  },
  deletion: {
    message: 'Its card has a public link.',
    revoke: 'Delete and revoke link',
    keep: 'Delete and keep link',
  },
};

export const ja: Translation<typeof en> = {
  image: {
    save: '写真に保存',
    share: '画像を共有',
    saved: '写真に保存しました',
    downloaded: '画像をダウンロードしました',
    denied: 'カードを保存するには、写真へのアクセスを許可してください。',
  },
  makeCard: 'カードを作る',
  create: 'リンクを作成',
  update: 'リンクを更新',
  share: 'リンクを共有',
  copy: 'リンクをコピー',
  close: '閉じる',
  title: 'このカードのリンク',
  created: 'リンクを作成しました',
  createdMeanwhile: 'リンクを作成しました。設定から確認できます。',
  oldStillPublic:
    '前のカードを削除できず、まだ公開されています。接続でき次第、自動で削除します。',
  copied: 'リンクをコピーしました',
  confirm: {
    title: 'リンクを知っている全員に\nこのカードが公開されます',
    picture: '公開されるカード',
    sent: 'ページに載るのは、この画像とチーム名、日付だけです。公開は設定から停止できますが、チャットアプリにプレビューが残ることがあります。',
    sentUndated:
      'ページに載るのは、この画像とチーム名だけです。公開は設定から停止できますが、チャットアプリにプレビューが残ることがあります。',
    gone: '前のリンクは使えなくなったため、新しく作成します。',
    replaces: '今のリンクは使えなくなります。',
    keep: '今のリンクを使う',
  },
  failed: {
    save: '画像を保存できませんでした。もう一度お試しください。',
    image: '画像を共有できませんでした。もう一度お試しください。',
    link: 'リンクを作成できませんでした。もう一度お試しください。',
    share: 'リンクを共有できませんでした。もう一度お試しください。',
    copy: 'コピーできませんでした。リンクの文字を選択してコピーしてください。',
  },
  list: {
    title: '共有リンク',
    empty: '公開中のカードはありません。作成したリンクはここに表示されます。',
    stillPublic: 'まだ公開中です。公開停止をサーバーで確認できていません。',
    missing: '現在、サーバーにこのカードが見つかりません。',
    missingRevoking:
      '現在、サーバーにこのカードが見つかりません。見つかり次第、公開を停止します。',
    gone: 'カードがサーバーにないため、このリンクは使えません。',
    otherLanguage:
      'このカードは英語で作成されています。リンクを更新すると、日本語で共有できます。',
    showAll: 'すべて表示（{{total}}件）',
  },
  revoke: {
    action: '公開停止',
    retry: '再試行',
    title: '公開を停止しますか？',
    message:
      'カードをサーバーから削除し、リンクを無効にします。チャットアプリにはプレビューが残ることがあります。',
    removed: '公開を停止しました',
    missing:
      'サーバーにカードが見つからず、公開を停止できませんでした。あとで自動的に再試行します。',
    unconfirmed:
      '公開を停止できませんでした。カードはまだ公開中です。接続でき次第、自動で再試行します。',
  },
  forget: {
    action: '一覧から削除',
    title: 'このリンクを一覧から削除しますか？',
    message: 'カードがサーバーに戻っても、公開を停止できなくなります。',
  },
  deletion: {
    message: 'この記録のカードは、リンクで公開されています。',
    revoke: '削除して公開も停止',
    keep: '削除してリンクは残す',
  },
};
