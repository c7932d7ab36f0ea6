import { z } from 'zod';

import { InputError } from '../errors';
import { quote } from './findings';

/** Turns the text of a filled cell into its value, or throws an `InputError` that names the cause. */
export type CellParser<T> = (text: string) => T;

/** The form in which names and headers are compared. Shift_JIS has one code for both wave dashes. */
export const fold = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\u200b]/g, '')
    .replaceAll('〜', '~');

/** NFKC leaves the dashes that a Japanese keyboard gives in place of a hyphen. */
export const foldFigures = (text: string) =>
  fold(text).replace(/[‐-―−ー]/g, '-');

export function refuse(text: string, reason: string): never {
  throw new InputError(`${quote(text)} ${reason}`);
}

export const twoDigits = (figure: string | number) =>
  String(figure).padStart(2, '0');

export const asText: CellParser<string> = text => text;

/** Only the ASCII bar separates: some aliases hold the full-width one. */
export const asList: CellParser<string[]> = text =>
  text.split('|').flatMap(item => item.trim() || []);

export const asCode: CellParser<string> = text =>
  /^[a-z0-9]+([._-][a-z0-9]+)*$/.exec(fold(text))?.[0] ??
  refuse(text, 'is not a code: use a-z and 0-9, joined by "-", "_" or "."');

export const asId: CellParser<string> = text => {
  const id = text.normalize('NFKC');
  return /^[a-z0-9][\w.-]{0,99}$/i.test(id)
    ? id
    : refuse(text, 'is not an id: use up to 100 of a-z, 0-9, "-", "_" and "."');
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
  text => {
    const folded = fold(text);
    return (
      choices.find(choice => choice === folded) ??
      refuse(text, `is not one of ${choices.join(', ')}`)
    );
  };

/** Also takes the words that stand for a value, such as 終了 for `final`. */
export function withWords<T>(
  words: Record<string, string[]>,
  parse: CellParser<T>,
): CellParser<T> {
  const values = new Map(
    Object.entries(words).flatMap(([value, list]) =>
      list.map(word => [word, value]),
    ),
  );
  return text => parse(values.get(fold(text)) ?? text);
}

/** Empty, or a stand-in for what is not known yet. */
export const isUndecided = (text: string): boolean =>
  /未\s*定|調整中|^(tb[ad]|vs\.?|[-‐-―−ー\s]*)$/i.test(text.normalize('NFKC'));

/** Reads 未定, and the like, as an empty cell. */
export const orUndecided =
  <T>(parse: CellParser<T>): CellParser<T | null> =>
  text =>
    isUndecided(text) ? null : parse(text);
