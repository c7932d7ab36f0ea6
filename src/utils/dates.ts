import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { isHolidayAt } from 'japanese-holidays';

import { JAPAN_OFFSET } from '@contract/content';

dayjs.extend(utc);

// A day is a plain `YYYY-MM-DD`. All arithmetic is in UTC, so the phone's zone never moves one.

function offsetInMilliseconds(offset: string): number {
  const minutes = Number(offset.slice(1, 3)) * 60 + Number(offset.slice(4));
  return (offset.startsWith('-') ? -minutes : minutes) * 60_000;
}

export const JAPAN_AHEAD_MS = offsetInMilliseconds(JAPAN_OFFSET);

/** What a clock at that UTC offset shows at an instant, as `YYYY-MM-DDTHH:mm`. */
export const wallClock = (instant: number, offset: string): string =>
  new Date(instant + offsetInMilliseconds(offset)).toISOString().slice(0, 16);

export const todayInJapan = (now = Date.now()): string =>
  wallClock(now, JAPAN_OFFSET).slice(0, 10);

/** Formats a day or a `YYYY-MM` month with dayjs's tokens. */
export const formatDay = (day: string, pattern: string): string =>
  dayjs.utc(day).format(pattern);

export const addDays = (day: string, days: number): string =>
  dayjs.utc(day).add(days, 'day').format('YYYY-MM-DD');

export const daysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / 86_400_000;

export const addMonths = (month: string, months: number): string =>
  dayjs.utc(month).add(months, 'month').format('YYYY-MM');

export const monthOf = (day: string): string => day.slice(0, 7);

/** 0 is Sunday. */
export const weekdayOf = (day: string): number => dayjs.utc(day).day();

/** A public holiday in Japan, substitute days included. */
export const isHoliday = (day: string): boolean =>
  isHolidayAt(new Date(day)) !== undefined;

const TYPED_DAY =
  /^(\d{4})(?:[-/.年]\s*(\d{1,2})[-/.月]\s*(\d{1,2})日?|(\d{2})(\d{2}))$/;

/** Reads a day as people type it (`2024/11/3`, `２０２４年１１月３日`, `20241103`); null when it is not one. */
export function parseDay(text: string): string | null {
  const parts = TYPED_DAY.exec(text.normalize('NFKC').trim());
  if (!parts) {
    return null;
  }
  const day = parts
    .slice(1)
    .filter(Boolean)
    .map(part => part.padStart(2, '0'))
    .join('-');
  // dayjs rolls 30 February into March. This runs in every render of a form, and `formatDay` is slower.
  return dayjs.utc(day).toISOString().startsWith(day) ? day : null;
}
