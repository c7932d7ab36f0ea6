import type { Translation } from './translation';

export const en = {
  title: 'Damaged data',
  detail: 'See what was kept aside',
  found: {
    settings:
      "Your settings were damaged, so those that couldn't be read are back to their defaults.",
    database:
      "The logbook's file was damaged, so records may be missing. Your photos have been kept.",
    rows_one:
      '{{count}} saved item was damaged and has been kept aside. Everything else opened.',
    rows_other:
      '{{count}} saved items were damaged and have been kept aside. Everything else opened.',
  },
  see: 'See details',
  dismiss: 'OK',
  intro:
    'What is listed here stays on this phone until you delete it, and is not part of a backup. If you have an earlier backup, restore it and choose Merge to bring back what is missing.',
  sources: {
    records: 'Record',
    drafts: 'Draft',
    plans: 'Plan',
    cards: 'Card design',
    links: 'Shared link',
    settings: 'Settings',
    database: "The logbook's file",
    other: 'Other app data',
  },
  mended: 'Opened without its damaged part on {{day}}',
  unreadable: "Couldn't be read on {{day}}",
  copy: 'Copy what is left',
  copied: 'Copied',
  photos_one: '{{count}} photo without a record',
  photos_other: '{{count}} photos without a record',
  savePhotos: 'Save to photos',
  photosSaved: 'Saved to your photos',
  photosDenied:
    'Allow access to your photos in the system settings to save them.',
  delete: 'Delete damaged data',
  deleteQuestion: 'Delete the damaged data?',
  deleteWarning:
    'Everything listed here, photos included, will be deleted for good. Your other records stay.',
  deleteLinks: 'The damaged shared links will be revoked.',
  notInBackup:
    'Damaged data that was kept aside stays on this phone, and is not in this backup.',
};

export const ja: Translation<typeof en> = {
  title: '読み込めなかったデータ',
  detail: '残っている内容を見る',
  found: {
    settings:
      '設定が壊れていたため、読み込めなかった項目を初期設定に戻しました。',
    database:
      '観戦帳のファイルが壊れていたため、記録が欠けているかもしれません。写真は消さずに残してあります。',
    rows_one:
      '壊れていたデータ{{count}}件を、消さずに別に保管しました。ほかの記録はそのまま使えます。',
    rows_other:
      '壊れていたデータ{{count}}件を、消さずに別に保管しました。ほかの記録はそのまま使えます。',
  },
  see: 'くわしく見る',
  dismiss: 'OK',
  intro:
    'ここにあるものは、削除するまでこの端末に残ります（バックアップには入りません）。以前のバックアップがあれば、「バックアップから復元」で足りない分を取り戻せます。',
  sources: {
    records: '記録',
    drafts: '下書き',
    plans: '行く予定',
    cards: 'カードのデザイン',
    links: '共有リンク',
    settings: '設定',
    database: '観戦帳のファイル',
    other: 'その他のデータ',
  },
  mended: '{{day}}に、壊れた部分を除いて開きました',
  unreadable: '{{day}}に読み込めませんでした',
  copy: '残っている内容をコピー',
  copied: 'コピーしました',
  photos_one: '記録が見つからない写真 {{count}}枚',
  photos_other: '記録が見つからない写真 {{count}}枚',
  savePhotos: '写真に保存',
  photosSaved: '写真に保存しました',
  photosDenied:
    '保存するには、端末の設定で写真へのアクセスを許可してください。',
  delete: 'ここにあるデータを削除',
  deleteQuestion: '読み込めなかったデータを削除しますか？',
  deleteWarning:
    'ここにあるデータと写真はすべて削除され、元に戻せません。ほかの記録は残ります。',
  deleteLinks: '壊れていた共有リンクは、公開を停止します。',
  notInBackup:
    '読み込めなかったデータはこの端末に残り、このバックアップには入りません。',
};
