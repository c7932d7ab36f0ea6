const FIRST_MONTH = '07';

/** The season of a `YYYY-MM-DD` day or `YYYY-MM` month. It runs from 1 July to 30 June. */
export function seasonOf(day: string): string {
  const year = Number(day.slice(0, 4));
  const startYear = day.slice(5, 7) >= FIRST_MONTH ? year : year - 1;
  return `${startYear}-${String(startYear + 1).slice(-2)}`;
}
