import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { dottedDay, formatDay, weekdayOf } from '@/utils/dates';

/** Days and months as the app's language writes them. */
export function useDateFormat() {
  const { t } = useTranslation();
  return useMemo(() => {
    const weekdays = t('dates.weekdays').split(' ');
    const weekday = (day: string) => weekdays[weekdayOf(day)] ?? '';
    const withWeekday = (date: string, day: string) =>
      t('dates.withWeekday', { date, weekday: weekday(day) });
    return {
      /** Sunday first. */
      weekdays,
      weekday,
      /** `2024.11.03 Sun`, for handwriting. */
      dotted: (day: string) => withWeekday(dottedDay(day), day),
      /** `3 Nov 2024`. */
      day: (day: string) => formatDay(day, t('dates.dayPattern')),
      /** `November 2024`. */
      month: (month: string) => formatDay(month, t('dates.monthPattern')),
      /** `Nov`. */
      shortMonth: (month: string) =>
        formatDay(month, t('dates.shortMonthPattern')),
    };
  }, [t]);
}
