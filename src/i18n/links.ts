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
  copied: 'Link copied',
  confirm: {
    title: 'This card becomes public to anyone with the link',
    picture: 'The card that will be public',
    sent: 'Only this picture, the team names and the date are sent. You can revoke the link in Settings, but chat apps may keep a preview.',
    replaces: 'The current link will stop working.',
    keep: 'Use the current link',
  },
  failed: {
    save: "Couldn't save the image. Check your storage and try again.",
    image: "Couldn't share the image, try again",
    link: "Couldn't create link, try again",
    share: "Couldn't share the link, try again",
    copy: "Couldn't copy the link. Select its text to copy it.",
  },
  list: {
    title: 'Shared links',
    empty: 'No cards are public. Links that you create are listed here.',
    stillPublic: 'Still public: the server has not confirmed the revocation.',
    unfinished:
      'The upload did not finish. Any copy is deleted once the server can be reached.',
    showAll: 'Show all {{total}}',
  },
  revoke: {
    action: 'Revoke',
    title: 'Revoke this link?',
    message:
      'The card is deleted from the server and the link stops working. Chat apps may keep a preview.',
    done: 'Link revoked',
    unconfirmed:
      "Couldn't revoke the link, so the card is still public. It will be retried when you next open the app.",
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
  copied: 'リンクをコピーしました',
  confirm: {
    title: 'リンクを知っている全員に\nこのカードが公開されます',
    picture: '公開されるカード',
    sent: '送信するのは、この画像とチーム名、日付だけです。公開は設定から停止できますが、チャットアプリにプレビューが残ることがあります。',
    replaces: '今のリンクは使えなくなります。',
    keep: '今のリンクを使う',
  },
  failed: {
    save: '画像を保存できませんでした。空き容量を確認して、もう一度お試しください。',
    image: '画像を共有できませんでした。もう一度お試しください。',
    link: 'リンクを作成できませんでした。もう一度お試しください。',
    share: 'リンクを共有できませんでした。もう一度お試しください。',
    copy: 'コピーできませんでした。リンクの文字を選択してコピーしてください。',
  },
  list: {
    title: '共有リンク',
    empty: '公開中のカードはありません。作成したリンクはここに表示されます。',
    stillPublic: 'まだ公開中です。公開停止をサーバーで確認できていません。',
    unfinished:
      'アップロードが完了しませんでした。サーバーに残ったデータは、接続でき次第削除します。',
    showAll: 'すべて表示（{{total}}件）',
  },
  revoke: {
    action: '公開停止',
    title: '公開を停止しますか？',
    message:
      'カードをサーバーから削除し、リンクを無効にします。チャットアプリにはプレビューが残ることがあります。',
    done: '公開を停止しました',
    unconfirmed:
      '公開を停止できませんでした。カードはまだ公開中です。次にアプリを開いたときに再試行します。',
  },
  deletion: {
    message: 'この記録のカードは、リンクで公開されています。',
    revoke: '削除して公開も停止',
    keep: '削除してリンクは残す',
  },
};
