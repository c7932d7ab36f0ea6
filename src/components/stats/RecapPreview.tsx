import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { newestFirst } from '@/rules/records/records';
import { teaserOf } from '@/rules/stats/recapFacts';
import { recapPages } from '@/rules/stats/recapPages';
import { seasonsOf } from '@/rules/stats/stats';
import { useLogbook } from '@/stores/logbook';

import { SummaryCard } from './SummaryCard';
import { useRecap } from './useRecap';

/** The other cards chart the figures that are masked. */
const PREVIEWED = ['cover', 'places', 'bestGame'] as const;

type Props = {
  width: number;
  /** Without one that has a record, the latest that has. */
  season?: string;
  /** The cover, the map or the best game. A card that the season lacks draws nothing. */
  page?: number;
};

/** A 4:5 card of the fan's own recap, with the figures that need a subscription masked. */
export function RecapPreview({ width, season, page = 0 }: Props) {
  const { t } = useTranslation();
  const records = useLogbook(logbook => newestFirst(logbook.records));
  const seasons = useMemo(() => seasonsOf(records), [records]);
  const { facts } = useRecap(
    seasons.find(one => one === season) ?? seasons[0] ?? null,
  );
  const shown = useMemo(
    () =>
      recapPages(teaserOf(facts), 'feed', t).find(
        ({ id }) => id === PREVIEWED[page],
      ),
    [facts, page, t],
  );
  return shown ? (
    <SummaryCard
      testID={`recap-preview-${shown.id}`}
      scene={shown.scene}
      width={width}
    />
  ) : null;
}
