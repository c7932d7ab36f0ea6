import type { Translation } from './translation';

export const en = {
  title: 'Backup',
  done: 'Done',
  madeOn: 'Backup of {{day}}',
  unchanged: 'Your logbook has not been changed.',
  counts: {
    records_one: '{{count}} record',
    records_other: '{{count}} records',
    photos_one: '{{count}} photo',
    photos_other: '{{count}} photos',
    cards_one: '{{count}} card layout',
    cards_other: '{{count}} card layouts',
    links_one: '{{count}} shared link',
    links_other: '{{count}} shared links',
    drafts_one: '{{count}} draft',
    drafts_other: '{{count}} drafts',
    missingPhotos_one:
      '{{count}} photo was missing from the phone, so it is not in this backup. Its record is.',
    missingPhotos_other:
      '{{count}} photos were missing from the phone, so they are not in this backup. Their records are.',
  },
  jobs: {
    exporting: 'Making the backup',
    checking: 'Checking the file',
    importing: 'Restoring',
    keepOpen: '{{percent}}% · Keep the app open',
  },
  export: {
    title: 'Export',
    detail: 'Save your records and photos as one file',
    ready: 'Choose where to keep it',
    keepSafe:
      '{{name}} holds your photos, memos and home location. Keep it somewhere private that you can reach from a new phone.',
    save: 'Save to Files',
    share: 'Send to another app',
    notSaved:
      "The file couldn't be saved there. Check for free space, or choose another place.",
    done: 'Backup exported',
  },
  import: {
    title: 'Import',
    detail: 'Restore from an exported file',
    intro:
      'Choose a zip file exported from this app. You will see what it holds before anything changes.',
    choose: 'Choose a file',
    restore: 'Restore',
    done: 'Import finished',
    nowHolds_one: 'Your logbook now has {{count}} record.',
    nowHolds_other: 'Your logbook now has {{count}} records.',
  },
  merge: {
    action: 'Merge',
    explanation:
      'Merging keeps the records on this phone. Where both have a record, the newer edit wins.',
    added_one: '{{count}} record will be added',
    added_other: '{{count}} records will be added',
    updated_one: '{{count}} record will be updated',
    updated_other: '{{count}} records will be updated',
    kept_one: '{{count}} record is already up to date',
    kept_other: '{{count}} records are already up to date',
    duplicates_one:
      'You have recorded this game separately, so the one in the file will be skipped:',
    duplicates_other:
      'You have recorded these {{count}} games separately, so the ones in the file will be skipped:',
    more_one: 'and {{count}} more',
    more_other: 'and {{count}} more',
  },
  replace: {
    action: 'Replace everything',
    explanation:
      "Replacing leaves only the file's records and settings on this phone.",
    question: 'Replace your logbook?',
    warning_one:
      'The record on this phone and its photos will be deleted. This cannot be undone. Drafts and shared links stay.',
    warning_other:
      'The {{count}} records on this phone and their photos will be deleted. This cannot be undone. Drafts and shared links stay.',
    confirm: 'Replace',
  },
  refusals: {
    cancelled: 'Cancelled.',
    storage:
      "Couldn't write to this phone. Free up some storage and try again.",
    unreadable:
      "The file couldn't be opened. If it is in the cloud, download it first, and check for free storage.",
    notZip: 'This is not a zip file. Choose one exported from this app.',
    damaged:
      'The file is damaged or incomplete. Copy or download it again, or use another backup.',
    encrypted:
      'The zip is protected by a password. Unzip it, then zip it again without one.',
    compression:
      "The zip uses a compression that this app can't read. Unzip it, then zip it again with the standard one (Deflate).",
    unsafePath: 'The zip has a path that leads outside it: {{where}}',
    tooLarge: 'The file is too large. A backup can be up to {{gigabytes}} GB.',
    tooManyFiles: 'There are too many files. A backup can hold {{where}}.',
    fileTooLarge: '{{where}} is too large. The limit is {{megabytes}} MB.',
    foreign: 'This zip is not a backup from this app.',
    severalBackups: 'This zip holds more than one backup. Zip just one.',
    notUtf8: 'logbook.json in the zip is not UTF-8 text. Save it as UTF-8.',
    notJson: 'logbook.json in the zip is not valid JSON.',
    newerVersion:
      'This backup is from a newer version of the app. Update the app first.',
    badField: 'A value in the backup is missing or invalid: {{where}}',
    missingPhoto: 'A photo is missing from the zip: {{where}}',
  },
};

export const ja: Translation<typeof en> = {
  title: 'バックアップ',
  done: '完了',
  madeOn: '{{day}}のバックアップ',
  unchanged: '観戦帳のデータは変更されていません。',
  counts: {
    records_one: '記録 {{count}}件',
    records_other: '記録 {{count}}件',
    photos_one: '写真{{count}}枚',
    photos_other: '写真{{count}}枚',
    cards_one: '編集したカード{{count}}枚',
    cards_other: '編集したカード{{count}}枚',
    links_one: '共有リンク{{count}}件',
    links_other: '共有リンク{{count}}件',
    drafts_one: '下書き{{count}}件',
    drafts_other: '下書き{{count}}件',
    missingPhotos_one:
      '端末に見つからなかった写真{{count}}枚は、このバックアップに含まれていません。記録は含まれています。',
    missingPhotos_other:
      '端末に見つからなかった写真{{count}}枚は、このバックアップに含まれていません。記録は含まれています。',
  },
  jobs: {
    exporting: 'バックアップを作成中',
    checking: 'ファイルを確認中',
    importing: '復元中',
    keepOpen: '{{percent}}%　アプリを開いたままお待ちください',
  },
  export: {
    title: 'エクスポート',
    detail: '記録と写真を1つのファイルに保存',
    ready: '保存先を選んでください',
    keepSafe:
      '{{name}} には写真、メモ、自宅の場所が含まれます。機種変更後も取り出せる、自分だけの場所に保管してください。',
    save: 'ファイルに保存',
    share: 'ほかのアプリに送る',
    notSaved:
      '保存できませんでした。空き容量を確認するか、別の保存先を選んでください。',
    done: 'エクスポートしました',
  },
  import: {
    title: 'インポート',
    detail: 'エクスポートしたファイルから復元',
    intro:
      'このアプリでエクスポートしたzipファイルを選んでください。復元する前に内容を確認できます。',
    choose: 'ファイルを選ぶ',
    restore: '復元する',
    done: 'インポートしました',
    nowHolds_one: '観戦帳の記録は{{count}}件になりました。',
    nowHolds_other: '観戦帳の記録は{{count}}件になりました。',
  },
  merge: {
    action: '今の記録に追加する',
    explanation:
      '追加すると、この端末の記録は残ります。同じ記録は、あとで編集したほうを使います。',
    added_one: '追加される記録：{{count}}件',
    added_other: '追加される記録：{{count}}件',
    updated_one: '更新される記録：{{count}}件',
    updated_other: '更新される記録：{{count}}件',
    kept_one: 'そのままの記録：{{count}}件',
    kept_other: 'そのままの記録：{{count}}件',
    duplicates_one: '次の{{count}}試合は別の記録があるため、追加されません。',
    duplicates_other: '次の{{count}}試合は別の記録があるため、追加されません。',
    more_one: 'ほか{{count}}件',
    more_other: 'ほか{{count}}件',
  },
  replace: {
    action: 'すべて置き換える',
    explanation: '置き換えると、記録と設定はファイルの内容だけになります。',
    question: '観戦帳を置き換えますか？',
    warning_one:
      'この端末の記録{{count}}件とその写真は削除され、元に戻せません。下書きと共有リンクは残ります。',
    warning_other:
      'この端末の記録{{count}}件とその写真は削除され、元に戻せません。下書きと共有リンクは残ります。',
    confirm: '置き換える',
  },
  refusals: {
    cancelled: 'キャンセルしました。',
    storage:
      '端末に書き込めませんでした。空き容量を増やして、もう一度お試しください。',
    unreadable:
      'ファイルを開けませんでした。クラウド上のファイルは先にダウンロードし、空き容量も確認してください。',
    notZip:
      'zipファイルではありません。このアプリでエクスポートしたファイルを選んでください。',
    damaged:
      'ファイルが壊れているか、途中で切れています。コピーやダウンロードをやり直すか、別のバックアップを選んでください。',
    encrypted:
      'パスワード付きのzipです。一度展開し、パスワードなしで圧縮し直してください。',
    compression:
      '対応していない方式で圧縮されたzipです。一度展開し、標準の方式（Deflate）で圧縮し直してください。',
    unsafePath: 'zipの外を指すパスが含まれています：{{where}}',
    tooLarge: 'ファイルが大きすぎます。上限は{{gigabytes}}GBです。',
    tooManyFiles: 'ファイルの数が多すぎます。上限は{{where}}個です。',
    fileTooLarge: '{{where}} が大きすぎます。上限は{{megabytes}}MBです。',
    foreign: 'このアプリのバックアップではありません。',
    severalBackups:
      '複数のバックアップが入っています。1つだけを圧縮し直してください。',
    notUtf8:
      'zip内の logbook.json の文字コードが違います。UTF-8で保存し直してください。',
    notJson: 'zip内の logbook.json がJSONとして読み取れません。',
    newerVersion:
      '新しいバージョンのアプリで作られたバックアップです。先にアプリを更新してください。',
    badField: 'バックアップに、欠けているか正しくない値があります：{{where}}',
    missingPhoto: 'zip内に写真が見つかりません：{{where}}',
  },
};
