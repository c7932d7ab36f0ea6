import type { Translation } from './translation';

export const en = {
  you: 'About you',
  notSet: 'Not set',
  favouriteTeam: 'Favourite team',
  noFavourite: 'No favourite team',
  language: 'Language',
  languages: { phone: 'Same as the phone', ja: '日本語', en: 'English' },
};

export const ja: Translation<typeof en> = {
  you: 'あなたの設定',
  notSet: '未設定',
  favouriteTeam: '応援チーム',
  noFavourite: '応援チームなし',
  language: '言語',
  languages: { phone: '端末に合わせる', ja: '日本語', en: 'English' },
};
