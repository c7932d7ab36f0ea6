import type { Translation } from './translation';

export const en = {
  storageFull:
    "Couldn't save to this phone. Free up some storage and try again.",
  saveFailed: "Couldn't save. Please try again.",
  general: 'Something went wrong. Please try again.',
  copyDetails: 'Copy details',
  copied: 'Details copied',
  detailsHint:
    'The app version and recent errors, for reporting a problem. They hold none of your records, and nothing is sent.',
  screen: {
    title: 'Something went wrong',
    message: 'Your records are safe.',
  },
  newerStore: {
    title: 'Update the app',
    message:
      'Your logbook was saved by a newer version. Nothing has been changed.',
  },
  store: {
    title: "Couldn't open your logbook",
    message: 'Nothing has been changed. Please try again.',
    storageFull:
      'Nothing has been changed. Free up some storage on this phone and try again.',
    openElsewhere: 'It is open in another tab. Close that tab and try again.',
  },
};

export const ja: Translation<typeof en> = {
  storageFull:
    '端末に保存できませんでした。空き容量を増やして、もう一度お試しください。',
  saveFailed: '保存できませんでした。もう一度お試しください。',
  general: 'うまくいきませんでした。もう一度お試しください。',
  copyDetails: '詳細をコピー',
  copied: '詳細をコピーしました',
  detailsHint:
    '不具合の報告用に、アプリのバージョンと最近のエラーをコピーします。記録の内容は含まれず、送信もされません。',
  screen: {
    title: '問題が発生しました',
    message: '記録は失われていません。',
  },
  newerStore: {
    title: 'アプリを更新してください',
    message:
      'この観戦帳は新しいバージョンで保存されています。データは変更されていません。',
  },
  store: {
    title: '観戦帳を開けませんでした',
    message: 'データは変更されていません。もう一度お試しください。',
    storageFull:
      'データは変更されていません。端末の空き容量を増やして、もう一度お試しください。',
    openElsewhere:
      '別のタブで開いています。そのタブを閉じて、もう一度お試しください。',
  },
};
