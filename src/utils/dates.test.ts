import fc from 'fast-check';

import { seasonOf } from '@contract/season';

import { DATE_FORMATS } from './dateFormats';
import {
  addDays,
  addMonths,
  isHoliday,
  parseDay,
  todayInJapan,
  weekdayOf,
} from './dates';

test.each([
  '2024-11-03',
  '2024/11/3',
  '2024.11.03',
  ' 20241103 ',
  '2024年11月3日',
  '２０２４／１１／３',
])('%s is read as 3 November 2024', typed => {
  expect(parseDay(typed)).toBe('2024-11-03');
});

test.each([
  '',
  '2024-02-30',
  '2023-02-29',
  '2024-13-01',
  '11/03/2024',
  '2024113',
  '0006-11-03',
  'yesterday',
])('"%s" is no day', typed => {
  expect(parseDay(typed)).toBeNull();
});

test('every day reads back as itself, and steps by one weekday', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 40_000 }), days => {
      const day = addDays('1980-01-01', days);
      expect(parseDay(day)).toBe(day);
      expect(weekdayOf(day)).toBe((2 + days) % 7);
    }),
    { seed: 1 },
  );
});

test('today turns at midnight in Japan', () => {
  expect(todayInJapan(Date.parse('2024-11-03T14:59:59Z'))).toBe('2024-11-03');
  expect(todayInJapan(Date.parse('2024-11-03T15:00:00Z'))).toBe('2024-11-04');
});

test('months step across New Year', () => {
  expect(addMonths('2024-12', 1)).toBe('2025-01');
  expect(addMonths('2024-01', -12)).toBe('2023-01');
});

test('a season runs from 1 July to 30 June', () => {
  expect(
    ['2024-06-30', '2024-07-01', '2025-01-01', '1999-10-01'].map(seasonOf),
  ).toEqual(['2023-24', '2024-25', '2024-25', '1999-00']);
});

test('holidays include substitute days and a day between two', () => {
  const days = [
    '2024-11-02',
    '2024-11-03',
    '2024-11-04',
    '2024-11-05',
    '2026-09-22',
  ];
  expect(days.filter(isHoliday)).toEqual([
    '2024-11-03',
    '2024-11-04',
    '2026-09-22',
  ]);
});

test.each([
  ['ja', '2024年11月4日', '2024.11.04 (月)'],
  ['en', '4 Nov 2024', '2024.11.04 (Mon)'],
])('in %s a day is %s or %s', (language, long, short) => {
  const dates = DATE_FORMATS[language];
  expect([dates.long('2024-11-04'), dates.short('2024-11-04')]).toEqual([
    long,
    short,
  ]);
});
