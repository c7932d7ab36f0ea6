import { z } from 'zod';

import { InputError } from '../errors';
import { quote } from './findings';

/** Turns the text of a filled cell into its value, or throws an `InputError` that names the cause. */
export type CellParser<T> = (text: string) => T;

/** The form in which names and headers are compared. */
export const fold = (text: string): string =>
  text.normalize('NFKC').toLowerCase().replace(/[\s\u200b]/g, '');

/** NFKC leaves the dashes that a Japanese keyboard gives in place of a hyphen. */
const foldFigures = (text: string) => fold(text).replace(/[‐-―−ー]/g, '-');

function refuse(text: string, reason: string): never {
  throw new InputError(`${quote(text)} ${reason}`);
}

const twoDigits = (figure: string | number) => String(figure).padStart(2, '0');

export const asText: CellParser<string> = text => text;

/** Only the ASCII bar separates: some aliases hold the full-width one. */
export const asList: CellParser<string[]> = text =>
  text.split('|').flatMap(item => item.trim() || []);

export const asCode: CellParser<string> = text =>
  /^[a-z0-9]+([._-][a-z0-9]+)*$/.test(fold(text))
    ? fold(text)
    : refuse(text, 'is not a code: use a-z and 0-9, joined by "-", "_" or "."');

export const asId: CellParser<string> = text => {
  const id = text.normalize('NFKC');
  return /^[a-z0-9][\w.-]{0,99}$/i.test(id)
    ? id
    : refuse(text, 'is not an id: use up to 100 of a-z, 0-9, "-", "_" and "."');
};

const DATE =
  /^(\d{4})[-/.年](\d{1,2})[-/.月](\d{1,2})日?(?:\([^)]+\))?(?:t?0?0:00(?::00)?)?$/;
const realDay = z.iso.date();

export const asDate: CellParser<string> = text => {
  // The space before a spreadsheet's "0:00" would be folded into the day.
  const dayPart = text.replace(/\s+(?=0?0:00)/, 'T');
  const [, year, month, day] = DATE.exec(foldFigures(dayPart)) ?? [];
  if (!year || !month || !day) {
    refuse(text, 'is not a date: write the year first, as in 2024-11-03');
  }
  const date = `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  if (!realDay.safeParse(date).success) refuse(text, 'is not a real day');
  if (date < '1900' || date > '2200') refuse(text, 'has an impossible year');
  return date;
};

const TIME = /^(\d{1,2})[:時](\d{2})(?:分|:00)?(am|pm)?$/;

export const asTime: CellParser<string> = text => {
  const [, hours, minutes, half] = TIME.exec(fold(text)) ?? [];
  if (!minutes || Number(minutes) > 59 || Number(hours) > (half ? 12 : 23)) {
    refuse(text, 'is not a time of day such as 19:05');
  }
  const hour = half
    ? (Number(hours) % 12) + (half === 'pm' ? 12 : 0)
    : Number(hours);
  return `${twoDigits(hour)}:${minutes}`;
};

export const asSeason: CellParser<string> = text => {
  const [, start, end] =
    /^(\d{4})[-/](?:\d{2})?(\d{2})$/.exec(foldFigures(text)) ?? [];
  return (Number(start) + 1) % 100 === Number(end)
    ? `${start}-${end}`
    : refuse(text, 'is not a season such as 2024-25');
};

/** A spreadsheet drops the plus sign and the leading zero. */
export const asUtcOffset: CellParser<string> = text => {
  const [, sign, hours, minutes] =
    /^([+-]?)(0?\d|1[0-4]):([0-5]\d)(?::00)?$/.exec(foldFigures(text)) ?? [];
  return hours
    ? `${sign || '+'}${twoDigits(hours)}:${minutes}`
    : refuse(text, 'is not an offset such as +09:00');
};

export const asWholeNumber =
  (min: number, max: number): CellParser<number> =>
  text => {
    const figures = text.normalize('NFKC');
    const value = /^(\d+|\d{1,3}(,\d{3})+)(\.00?)?$/.test(figures)
      ? Number(figures.replaceAll(',', ''))
      : NaN;
    return value >= min && value <= max
      ? value
      : refuse(text, `is not a whole number from ${min} to ${max}`);
  };

export const asDegrees =
  (limit: number): CellParser<number> =>
  text => {
    const figures = foldFigures(text).replace(',', '.');
    return /^[+-]?\d+(\.\d+)?$/.test(figures) &&
      Math.abs(Number(figures)) <= limit
      ? Number(figures)
      : refuse(text, `is not a number from -${limit} to ${limit}, as in 35.68`);
  };

export const asColour: CellParser<string> = text => {
  const [, hex] = /^#?([0-9a-f]{6})$/.exec(fold(text)) ?? [];
  return hex ? `#${hex}` : refuse(text, 'is not a colour such as #e40073');
};

export const asCountry: CellParser<string> = text =>
  /^[a-z]{2}$/.test(fold(text))
    ? fold(text).toUpperCase()
    : refuse(text, 'is not a two-letter country code such as JP');

const website = z.url({ protocol: /^https?$/ });

export const asWebsite: CellParser<string> = text =>
  website.safeParse(text).data ??
  refuse(text, 'is not an http or https address');

export const asOneOf =
  <T extends string>(choices: readonly T[]): CellParser<T> =>
  text =>
    choices.find(choice => choice === fold(text)) ??
    refuse(text, `is not one of ${choices.join(', ')}`);
