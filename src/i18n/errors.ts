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
};
