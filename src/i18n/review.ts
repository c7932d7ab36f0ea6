import type { Translation } from './translation';

export const en = {
  title: 'Card review',
  edit: 'Edit this card',
  newer: 'Newer card',
  older: 'Older card',
  showAll: 'Show all cards',
  showOne: 'Show one card',
  private: 'Only you see this',
  noMemo: 'No memo yet. Tap to open the record.',
  empty: {
    title: 'No cards yet',
    message: 'Every game that you record appears here as its card.',
  },
};

export const ja: Translation<typeof en> = {
  title: 'カードで振り返る',
  edit: 'このカードを編集',
  newer: '新しいカードへ',
  older: '古いカードへ',
  showAll: '一覧で見る',
  showOne: '1枚ずつ見る',
  private: 'ここは共有されません',
  noMemo: 'メモはまだありません。タップで記録を開けます。',
  empty: {
    title: 'カードはまだありません',
    message: '試合を記録すると、ここにカードが並びます。',
  },
};
