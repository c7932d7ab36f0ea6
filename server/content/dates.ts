import { z } from 'zod';

import { type CellParser, foldFigures, refuse, twoDigits } from './cells';

export const DAY_MS = 86_400_000;

export const dayInJapan = (now: number): string =>
  new Date(now + 9 * 3_600_000).toISOString().slice(0, 10);

const TIME =
  /^(午前|午後|am|pm)?(\d{1,2})(?::(\d{2})(?::00)?|時(?:(\d{1,2})分?(?:0?0秒)?)?|(?=[ap]m))(午前|午後|am|pm)?(?:[~-]|(?:試合)?開始|tip-?off)?$/;

/** A time as Excel holds it, which a cell shows once it loses its format. */
const DAY_FRACTION = /^0\.\d+$/;

export const asTime: CellParser<string> = text => {
  if (DAY_FRACTION.test(text)) {
    return spreadsheetMoment(Number(text) * DAY_MS).slice(-5);
  }
  const [, before, hours, minutes, kanjiMinutes, after] =
    TIME.exec(foldFigures(text).replace('時半', '時30分')) ?? [];
  const half = before ?? after;
  const hour = Number(hours);
  const minute = Number(minutes ?? kanjiMinutes ?? 0);
  if (!hours || (before && after) || minute > 59 || hour > (half ? 12 : 23)) {
    refuse(text, 'is not a time of day such as 19:05');
  }
  if (half === '午前' && hour === 12) {
    refuse(text, 'may mean noon or midnight: use the 24-hour clock');
  }
  const afternoon = half === 'pm' || half === '午後' ? 12 : 0;
  return `${twoDigits(half ? (hour % 12) + afternoon : hour)}:${twoDigits(minute)}`;
};

/** The year before each era's first. */
const ERAS: Record<string, number> = {
  令: 2018,
  r: 2018,
  平: 1988,
  h: 1988,
};
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const WEEKDAY =
  /\([^)]+\)|[日月火水木金土]曜日?|\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?/g;
/** A space, a `T` or the end of a Japanese date stands between a day and its time. */
const TRAILING_TIME =
  /(?:\s|(?<=\d)t|(?<=\d日))((?:午[前後]|[ap]m)?\s?\d{1,2}[:時].*)$/;

/** Each gives a year, a month and a day, from text with no spaces. */
const DAY_FORMS = [
  /^(?<year>\d{4})[-/.年](?<month>\d{1,2})[-/.月](?<day>\d{1,2})日?$/,
  /^(?<year>(?:19|20)\d{2})(?<month>\d{2})(?<day>\d{2})$/,
  /^(?<era>[令平rh])[和成]?(?<year>\d{1,2})[-/.年](?<month>\d{1,2})[-/.月](?<day>\d{1,2})日?$/,
  /^(?<day>\d{1,2})-?(?<name>[a-z]{3})[a-z]*[-.,]?(?<year>\d{4})$/,
  /^(?<name>[a-z]{3})[a-z]*\.?(?<day>\d{1,2}),(?<year>\d{4})$/,
];

const UNCLEAR_DAYS: [RegExp, string][] = [
  [/^\d{1,2}[-/.月](\d{1,2}日?|[a-z]{3})$/, 'has no year'],
  [
    /^\d{1,2}[-/.]\d{1,2}[-/.]\d{4}$/,
    'has the year last, a form in which day and month can be confused',
  ],
  [
    /^\d{1,2}[-/.年](\d{1,2}|[a-z]{3})[-/.月]\d{1,2}日?$/,
    'has no four-digit year, so year and day can be confused',
  ],
];

const realDay = z.iso.date();

function readDay(figures: string, text: string): string {
  const parts = DAY_FORMS.find(form => form.test(figures))?.exec(
    figures,
  )?.groups;
  if (!parts) {
    const [, cause = 'is not a date'] =
      UNCLEAR_DAYS.find(([form]) => form.test(figures)) ?? [];
    refuse(text, `${cause}: write it as 2024-11-03`);
  }
  const year = Number(parts.year) + (ERAS[parts.era ?? ''] ?? 0);
  const month = parts.month ?? MONTHS.indexOf(parts.name ?? '') + 1;
  if (year < 1900 || year >= 2200) refuse(text, 'has an impossible year');
  const date = `${year}-${twoDigits(month)}-${twoDigits(parts.day ?? '')}`;
  return realDay.safeParse(date).data ?? refuse(text, 'is not a real day');
}

/** Excel's count of days from 30 December 1899, which a cell shows once it loses its date format. */
const SERIAL = /^[45]\d{4}(\.\d+)?$/;
const SERIAL_OF_1970 = 25_569;

/** `2024-11-03 15:05`. A spreadsheet's times are fractions of a day, so they need rounding. */
export const spreadsheetMoment = (ms: number): string =>
  new Date(Math.round(ms / 60_000) * 60_000)
    .toISOString()
    .slice(0, 16)
    .replace('T', ' ');

/** A day, and its time if the cell has one. Midnight is only what a spreadsheet adds to a day. */
export const asDateAndTime: CellParser<{
  date: string;
  time: string;
}> = text => {
  const plain = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(SERIAL, days =>
      spreadsheetMoment((Number(days) - SERIAL_OF_1970) * DAY_MS),
    )
    .replace(WEEKDAY, ' ')
    .replace(/(時間|時刻)?未定$/, '')
    .replace('元年', '1年');
  const [, timePart] = TRAILING_TIME.exec(plain) ?? [];
  const date = readDay(foldFigures(plain.replace(TRAILING_TIME, '')), text);
  const time = timePart ? asTime(timePart) : '';
  return { date, time: time === '00:00' ? '' : time };
};

export const asDate: CellParser<string> = text => asDateAndTime(text).date;
