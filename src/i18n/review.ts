import type { Translation } from './translation';

export const en = {
  title: 'Card review',
  edit: 'Edit this card',
  newer: 'Newer card',
  older: 'Older card',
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
  empty: {
    title: 'カードはまだありません',
    message: '試合を記録すると、ここにカードが並びます。',
  },
};
