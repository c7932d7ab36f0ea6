import { formatDay, weekdayOf } from './dates';

type Patterns = Record<'weekdays' | 'day' | 'month' | 'shortMonth', string>;

function dateFormat(patterns: Patterns) {
  const weekdays = patterns.weekdays.split(' ');
  // Without its brackets, 月 after a number reads as a month.
  const weekday = (day: string) => `(${weekdays[weekdayOf(day)]})`;
  return {
    /** For a calendar's columns, Sunday first. */
    weekdays,
    /** `(Sun)`. */
    weekday,
    /** `3 Nov 2024`, for sentences, headings and screen readers. */
    long: (day: string) => formatDay(day, patterns.day),
    /** `2024.11.03 (Sun)`, for rows, paper and cards. */
    short: (day: string) => `${day.replace(/-/g, '.')} ${weekday(day)}`,
    /** `Nov 2024`. */
    month: (month: string) => formatDay(month, patterns.month),
    /** `Nov`. */
    shortMonth: (month: string) => formatDay(month, patterns.shortMonth),
  };
}

export const DATE_FORMATS = {
  en: dateFormat({
    weekdays: 'Sun Mon Tue Wed Thu Fri Sat',
    day: 'D MMM YYYY',
    month: 'MMM YYYY',
    shortMonth: 'MMM',
  }),
  ja: dateFormat({
    weekdays: '日 月 火 水 木 金 土',
    day: 'YYYY年M月D日',
    month: 'YYYY年M月',
    shortMonth: 'M月',
  }),
};
