import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import { useStatsContext } from '@/hooks/useStats';
import { newestFirst } from '@/rules/records/records';
import { recapOf } from '@/rules/stats/recap';
import { recapFactsOf } from '@/rules/stats/recapFacts';
import { useLogbook } from '@/stores/logbook';

/** A period's recap and its words. `bestGameId` is the fan's own choice of a best game. */
export function useRecap(season: string | null, bestGameId?: string) {
  const { t } = useTranslation();
  const language = useLanguage();
  const context = useStatsContext();
  const logbook = useLogbook(({ records }) => newestFirst(records));
  return useMemo(() => {
    const usual = recapOf(logbook, season, context);
    const chosen = usual.records.find(({ id }) => id === bestGameId);
    const recap = { ...usual, bestGame: chosen ?? usual.bestGame };
    return { recap, facts: recapFactsOf(recap, { ...context, t, language }) };
  }, [logbook, season, bestGameId, context, t, language]);
}
