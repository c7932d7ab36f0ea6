import { monthsOfSeason } from '@contract/season';

import { monthOf, parseDay } from '@/utils/dates';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const SEASON =
  /^(\d\d)?(\d\d)(?:[-/](?:\d\d)?(\d\d))? ?(シーズン|年度|season)?$/i;
const YEAR_FIRST =
  /^(\d{4})(?:(?:[-/.]|年 ?)(\d\d?)(?:(?:[-/.]|月 ?)(\d\d?))?)?[-/.年月日]?$/;
const MONTH_FIRST = /^(\d\d?)(?:[-/.月] ?(?:(\d\d?)日?)?)?$/;
const SHORT_YEAR = /^\d\d(?=年|[/.]\d\d?[/.]\d)/;
const IN_ENGLISH =
  /^(?:(\d\d?)(?:st|nd|rd|th)? )?([a-z]{3,9})\.?(?: (\d\d?)(?:st|nd|rd|th)?)?(?: (\d{4}))?$/i;

function partsOf(typed: string): (string | undefined)[] | undefined {
  const english = IN_ENGLISH.exec(typed);
  if (english) {
    const [, dayBefore, word = '', dayAfter, year] = english;
    const month = MONTHS.findIndex(name => name.startsWith(word.toLowerCase()));
    return month < 0
      ? undefined
      : [year, `${month + 1}`, dayBefore ?? dayAfter];
  }
  const yearless = MONTH_FIRST.exec(typed);
  return yearless
    ? [undefined, ...yearless.slice(1)]
    : (YEAR_FIRST.exec(typed) ?? /^(\d{4})(\d\d)(\d\d)?$/.exec(typed))?.slice(
        1,
      );
}

export type Period = (day: string) => boolean;

function readSeason(typed: string): Period | undefined {
  const [, century = '20', start, end, suffix] = SEASON.exec(typed) ?? [];
  const next = `${Number(start) + 101}`.slice(1);
  if (end ? end !== next : !suffix) {
    return undefined;
  }
  const months = new Set(monthsOfSeason(`${century}${start}-${next}`));
  return day => months.has(monthOf(day));
}

/** A day, month, year or season as fans write it in either language. A day or month with no year is in every year. */
export function readPeriod(text: string): Period | undefined {
  // A Japanese keyboard gives ー and ・ for the hyphen and the slash.
  const typed = text
    .replace(/(\d)[–−ー〜~]/g, '$1-')
    .replace(/・/g, '/')
    .replace(SHORT_YEAR, '20$&');
  const parts = partsOf(typed);
  const [year, month, date] = parts ?? [];
  // Any leap year serves to check a day that has no year.
  const first = parts && parseDay(`${year ?? 2000}/${month ?? 1}/${date ?? 1}`);
  if (!first) {
    return readSeason(typed);
  }
  const from = year ? 0 : 'YYYY'.length;
  const pattern = date ? 'YYYY-MM-DD' : month ? 'YYYY-MM' : 'YYYY';
  const known = first.slice(from, pattern.length);
  return day => day.startsWith(known, from);
}
