import type { CardFacts } from '../src/rules/cards/facts';
import { CARD_SIZES, CARD_THEMES } from '../src/type/card';

export const LOOKS = CARD_THEMES.flatMap(theme =>
  CARD_SIZES.map(size => ({ theme, size })),
);

export const someFacts = (fields: Partial<CardFacts> = {}): CardFacts => ({
  home: {
    short: '佐賀',
    full: '佐賀バルーナーズ',
    colour: '#00a6ce',
    score: 103,
  },
  away: { short: '千葉J', full: '千葉ジェッツ', colour: '#f0001e', score: 111 },
  lead: 'away',
  stamp: { result: 'win', word: 'WIN' },
  photos: [],
  venue: 'SAGAアリーナ',
  date: '2026.11.08 SUN',
  gameNumber: 71,
  milestones: {
    title: '',
    firstVisit: '初上陸・28アリーナ目',
    streak: '',
    season: '今季5試合目',
    total: '通算71試合目',
  },
  map: { here: null, prefectures: ['千葉県'], arenas: 128, unit: 'アリーナ' },
  spoken: { score: '', map: '', date: '', result: '' },
  ...fields,
});
