const FIRST_MONTH = '07';

/** The season of a `YYYY-MM-DD` day or `YYYY-MM` month. It runs from 1 July to 30 June. */
export function seasonOf(day: string): string {
  const year = Number(day.slice(0, 4));
  const startYear = day.slice(5, 7) >= FIRST_MONTH ? year : year - 1;
  return `${startYear}-${String(startYear + 1).slice(-2)}`;
}

/** A season's twelve `YYYY-MM` months, in order. */
export function monthsOfSeason(season: string): string[] {
  const first = 12 * Number(season.slice(0, 4)) + Number(FIRST_MONTH) - 1;
  return Array.from({ length: 12 }, (_, at) => {
    const month = String(((first + at) % 12) + 1).padStart(2, '0');
    return `${Math.floor((first + at) / 12)}-${month}`;
  });
}
