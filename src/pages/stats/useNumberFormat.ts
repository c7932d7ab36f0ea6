import { useTranslation } from 'react-i18next';

import type { Tally } from '@/rules/stats/stats';

export function useNumberFormat() {
  const { t } = useTranslation();
  return {
    /** Both languages group digits as English does. */
    km: (km: number) =>
      km.toLocaleString('en-US', { maximumFractionDigits: km < 10 ? 1 : 0 }),
    tally: (tally: Tally) =>
      t(tally.draw > 0 ? 'stats.tallyWithDraws' : 'stats.tally', tally),
  };
}
