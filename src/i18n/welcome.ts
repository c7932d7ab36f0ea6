import type { Translation } from './translation';

export const en = {
  title: 'Welcome! Who do you cheer for?',
  message: 'With your club chosen, game day takes one tap.',
  choose: 'Choose your club',
  offline:
    'The clubs arrive once you are online. You can already add games by hand.',
  skip: 'Skip',
  restore: 'Restore from another phone',
  backFill: {
    title: 'Been to see {{team}} before?',
    message: 'Tick those games, and the scores and arenas fill themselves in.',
    start: 'Tick the games you went to',
    later: 'Later',
  },
};

export const ja: Translation<typeof en> = {
  title: 'ようこそ！推しのクラブは？',
  message: '選んでおくと、試合の日は\n1タップで記録できます。',
  choose: 'クラブを選ぶ',
  offline:
    'クラブの一覧は、通信できるようになると届きます。手入力なら今すぐ記録できます。',
  skip: 'スキップ',
  restore: '前のスマホから復元',
  backFill: {
    title: '{{team}}の思い出を集めよう',
    message:
      'これまでに行った試合を選ぶだけ。\nスコアもアリーナも自動で入ります。',
    start: '行った試合をまとめて選ぶ',
    later: 'あとで',
  },
};
