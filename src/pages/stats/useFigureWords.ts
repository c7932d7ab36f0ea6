import { useTranslation } from '@/i18n/useTranslation';
import type { Tally } from '@/rules/stats';

export function useFigureWords() {
  const { t } = useTranslation();
  return {
    /** Both languages group digits as English does. */
    km: (km: number) =>
      km.toLocaleString('en-US', { maximumFractionDigits: km < 10 ? 1 : 0 }),
    tally: (tally: Tally) =>
      t(tally.draw > 0 ? 'stats.tallyWithDraws' : 'stats.tally', tally),
  };
}
