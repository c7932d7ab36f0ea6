import type { Language } from '@/type/settings';

import { inLanguage } from './directory';

/** In the national order, north to south. */
export const PREFECTURES = [
  { name: '北海道', nameEn: 'Hokkaido', reading: 'ほっかいどう' },
  { name: '青森県', nameEn: 'Aomori', reading: 'あおもり' },
  { name: '岩手県', nameEn: 'Iwate', reading: 'いわて' },
  { name: '宮城県', nameEn: 'Miyagi', reading: 'みやぎ' },
  { name: '秋田県', nameEn: 'Akita', reading: 'あきた' },
  { name: '山形県', nameEn: 'Yamagata', reading: 'やまがた' },
  { name: '福島県', nameEn: 'Fukushima', reading: 'ふくしま' },
  { name: '茨城県', nameEn: 'Ibaraki', reading: 'いばらき' },
  { name: '栃木県', nameEn: 'Tochigi', reading: 'とちぎ' },
  { name: '群馬県', nameEn: 'Gunma', reading: 'ぐんま' },
  { name: '埼玉県', nameEn: 'Saitama', reading: 'さいたま' },
  { name: '千葉県', nameEn: 'Chiba', reading: 'ちば' },
  { name: '東京都', nameEn: 'Tokyo', reading: 'とうきょう' },
  { name: '神奈川県', nameEn: 'Kanagawa', reading: 'かながわ' },
  { name: '新潟県', nameEn: 'Niigata', reading: 'にいがた' },
  { name: '富山県', nameEn: 'Toyama', reading: 'とやま' },
  { name: '石川県', nameEn: 'Ishikawa', reading: 'いしかわ' },
  { name: '福井県', nameEn: 'Fukui', reading: 'ふくい' },
  { name: '山梨県', nameEn: 'Yamanashi', reading: 'やまなし' },
  { name: '長野県', nameEn: 'Nagano', reading: 'ながの' },
  { name: '岐阜県', nameEn: 'Gifu', reading: 'ぎふ' },
  { name: '静岡県', nameEn: 'Shizuoka', reading: 'しずおか' },
  { name: '愛知県', nameEn: 'Aichi', reading: 'あいち' },
  { name: '三重県', nameEn: 'Mie', reading: 'みえ' },
  { name: '滋賀県', nameEn: 'Shiga', reading: 'しが' },
  { name: '京都府', nameEn: 'Kyoto', reading: 'きょうと' },
  { name: '大阪府', nameEn: 'Osaka', reading: 'おおさか' },
  { name: '兵庫県', nameEn: 'Hyogo', reading: 'ひょうご' },
  { name: '奈良県', nameEn: 'Nara', reading: 'なら' },
  { name: '和歌山県', nameEn: 'Wakayama', reading: 'わかやま' },
  { name: '鳥取県', nameEn: 'Tottori', reading: 'とっとり' },
  { name: '島根県', nameEn: 'Shimane', reading: 'しまね' },
  { name: '岡山県', nameEn: 'Okayama', reading: 'おかやま' },
  { name: '広島県', nameEn: 'Hiroshima', reading: 'ひろしま' },
  { name: '山口県', nameEn: 'Yamaguchi', reading: 'やまぐち' },
  { name: '徳島県', nameEn: 'Tokushima', reading: 'とくしま' },
  { name: '香川県', nameEn: 'Kagawa', reading: 'かがわ' },
  { name: '愛媛県', nameEn: 'Ehime', reading: 'えひめ' },
  { name: '高知県', nameEn: 'Kochi', reading: 'こうち' },
  { name: '福岡県', nameEn: 'Fukuoka', reading: 'ふくおか' },
  { name: '佐賀県', nameEn: 'Saga', reading: 'さが' },
  { name: '長崎県', nameEn: 'Nagasaki', reading: 'ながさき' },
  { name: '熊本県', nameEn: 'Kumamoto', reading: 'くまもと' },
  { name: '大分県', nameEn: 'Oita', reading: 'おおいた' },
  { name: '宮崎県', nameEn: 'Miyazaki', reading: 'みやざき' },
  { name: '鹿児島県', nameEn: 'Kagoshima', reading: 'かごしま' },
  { name: '沖縄県', nameEn: 'Okinawa', reading: 'おきなわ' },
];

export type Located = {
  prefecture?: string | null;
  city?: string;
  cityEn?: string;
};

export const prefectureOf = ({ prefecture }: Located) =>
  PREFECTURES.find(({ name }) => name === prefecture);

/** Where an arena is, in a few words. */
export function placeOf(place: Located, language: Language): string {
  return inLanguage(
    language,
    `${place.prefecture ?? ''}${place.city ?? ''}`,
    [...new Set([place.cityEn, prefectureOf(place)?.nameEn])]
      .filter(Boolean)
      .join(', '),
  );
}
