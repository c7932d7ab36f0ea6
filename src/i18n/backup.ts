import * as damage from './damage';
import type { Translation } from './translation';

export const en = {
  title: 'Backup',
  done: 'Done',
  madeOn: 'Backup of {{day}}',
  unchanged: 'Your logbook has not been changed.',
  damage: damage.en,
  status: {
    never_one:
      'No backup of your {{count}} record has been saved from this phone',
    never_other:
      'No backup of your {{count}} records has been saved from this phone',
    last: 'Last saved on {{day}}',
    upToDate: 'No newer records',
    newer_one: '{{count}} record is newer',
    newer_other: '{{count}} records are newer',
  },
  counts: {
    records_one: '{{count}} record',
    records_other: '{{count}} records',
    photos_one: '{{count}} photo',
    photos_other: '{{count}} photos',
    cards_one: '{{count}} card design',
    cards_other: '{{count}} card designs',
    links_one: '{{count}} shared link',
    links_other: '{{count}} shared links',
    plans_one: '{{count}} plan',
    plans_other: '{{count}} plans',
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
      "The file couldn't be saved there. Try again, or choose another place.",
    sent: "This app can't tell whether the file arrived, so check in the other app. Only a save counts as your last backup.",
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
    leftOver_one:
      "What didn't fit in a record is in {{count}} draft, on the Records tab.",
    leftOver_other:
      "What didn't fit in a record is in {{count}} drafts, on the Records tab.",
    nowHolds_one: 'Your logbook now has {{count}} record.',
    nowHolds_other: 'Your logbook now has {{count}} records.',
  },
  merge: {
    action: 'Merge',
    explanation:
      'Merging deletes nothing. Where both have a game, its photos, memos and companions are put together, and the rest follows the newer edit.',
    nothing: 'No record will change',
    changed_one: '{{count}} record will be updated',
    changed_other: '{{count}} records will be updated',
    added_one: '{{count}} record will be added',
    added_other: '{{count}} records will be added',
    plans_one: '{{count}} plan will be added or updated',
    plans_other: '{{count}} plans will be added or updated',
    drafts_one: '{{count}} draft will be added or updated',
    drafts_other: '{{count}} drafts will be added or updated',
    parts: {
      photos: 'Photos',
      lostPhotos: 'Missing photos return',
      memo: 'Memo',
      companions: 'Companions',
      title: 'Title',
      game: 'Game',
      arena: 'Arena',
      score: 'Score',
      side: 'Your side',
      card: 'Card',
    },
    overflow: "What doesn't fit will be kept as a draft on the Records tab.",
  },
  replace: {
    action: 'Replace everything',
    explanation:
      "Replacing leaves only the file's records and settings on this phone.",
    question: 'Replace your logbook?',
    warning_one:
      'The record on this phone and its photos will be deleted. You can undo this only on the next screen. Drafts, plans and shared links stay.',
    warning_other:
      'The {{count}} records on this phone and their photos will be deleted. You can undo this only on the next screen. Drafts, plans and shared links stay.',
    confirm: 'Replace',
    undo: 'Undo',
    undone: 'Your logbook is back as it was',
  },
  refusals: {
    cancelled: 'Cancelled.',
    storage:
      "Couldn't write to this phone. Free up some storage and try again.",
    failed: 'Something went wrong. Please try again.',
    unreadable:
      "The file couldn't be opened. If it is in the cloud, download it first.",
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
    badPhoto: 'A photo in the zip is empty or not an image: {{where}}',
  },
};

export const ja: Translation<typeof en> = {
  title: 'バックアップ',
  done: '完了',
  madeOn: '{{day}}のバックアップ',
  unchanged: '観戦帳はそのままです。',
  damage: damage.ja,
  status: {
    never_one: 'この端末ではまだ作成していません（記録{{count}}件）',
    never_other: 'この端末ではまだ作成していません（記録{{count}}件）',
    last: '前回：{{day}}',
    upToDate: 'そのあとの新しい記録はありません',
    newer_one: 'そのあとの新しい記録：{{count}}件',
    newer_other: 'そのあとの新しい記録：{{count}}件',
  },
  counts: {
    records_one: '記録 {{count}}件',
    records_other: '記録 {{count}}件',
    photos_one: '写真{{count}}枚',
    photos_other: '写真{{count}}枚',
    cards_one: '編集したカード{{count}}枚',
    cards_other: '編集したカード{{count}}枚',
    links_one: '共有リンク{{count}}件',
    links_other: '共有リンク{{count}}件',
    plans_one: '行く予定{{count}}件',
    plans_other: '行く予定{{count}}件',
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
    title: 'バックアップを作成',
    detail: '記録と写真を1つのファイルに保存',
    ready: '保存先を選んでください',
    keepSafe:
      '{{name}} には写真、メモ、自宅の場所が含まれます。機種変更後も取り出せる、自分だけの場所に保管してください。',
    save: 'ファイルに保存',
    share: 'ほかのアプリに送る',
    notSaved:
      '保存できませんでした。もう一度試すか、別の保存先を選んでください。',
    sent: 'ファイルが届いたかどうかは、送り先のアプリで確かめてください。前回のバックアップとして数えるのは、ファイルに保存したときだけです。',
    done: 'バックアップを保存しました',
  },
  import: {
    title: 'バックアップから復元',
    detail: '機種変更のときも、ここから引き継げます',
    intro:
      'このアプリで作成したバックアップ（zipファイル）を選んでください。復元する前に内容を確認できます。',
    choose: 'ファイルを選ぶ',
    restore: '復元する',
    done: '復元しました',
    leftOver_one:
      '記録に入りきらなかった分は、記録タブの下書き{{count}}件に残してあります。',
    leftOver_other:
      '記録に入りきらなかった分は、記録タブの下書き{{count}}件に残してあります。',
    nowHolds_one: '観戦帳の記録は{{count}}件になりました。',
    nowHolds_other: '観戦帳の記録は{{count}}件になりました。',
  },
  merge: {
    action: '今の記録に追加する',
    explanation:
      '追加しても、今の記録は消えません。同じ試合の写真、メモ、一緒に行った人はひとつにまとめ、ほかの項目はあとで編集したほうに合わせます。',
    nothing: '変わる記録はありません',
    changed_one: '更新される記録：{{count}}件',
    changed_other: '更新される記録：{{count}}件',
    added_one: '追加される記録：{{count}}件',
    added_other: '追加される記録：{{count}}件',
    plans_one: '追加・更新される予定：{{count}}件',
    plans_other: '追加・更新される予定：{{count}}件',
    drafts_one: '追加・更新される下書き：{{count}}件',
    drafts_other: '追加・更新される下書き：{{count}}件',
    parts: {
      photos: '写真',
      lostPhotos: '消えた写真が戻ります',
      memo: 'メモ',
      companions: '一緒に行った人',
      title: 'タイトル',
      game: '試合',
      arena: 'アリーナ',
      score: 'スコア',
      side: '応援したチーム',
      card: 'カード',
    },
    overflow: '入りきらない分は、記録タブの下書きに残します。',
  },
  replace: {
    action: 'すべて置き換える',
    explanation: '置き換えると、記録と設定はファイルの内容だけになります。',
    question: '観戦帳を置き換えますか？',
    warning_one:
      'この端末の記録{{count}}件とその写真は削除されます。元に戻せるのは次の画面だけです。下書き、行く予定、共有リンクは残ります。',
    warning_other:
      'この端末の記録{{count}}件とその写真は削除されます。元に戻せるのは次の画面だけです。下書き、行く予定、共有リンクは残ります。',
    confirm: '置き換える',
    undo: '元に戻す',
    undone: '置き換える前に戻しました',
  },
  refusals: {
    cancelled: 'キャンセルしました。',
    storage:
      '端末に書き込めませんでした。空き容量を増やして、もう一度お試しください。',
    failed: 'うまくいきませんでした。もう一度お試しください。',
    unreadable:
      'ファイルを開けませんでした。クラウド上のファイルは先にダウンロードしてください。',
    notZip:
      'zipファイルではありません。このアプリで作成したバックアップを選んでください。',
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
    badPhoto: 'zip内の写真が空か、画像ではありません：{{where}}',
  },
};
