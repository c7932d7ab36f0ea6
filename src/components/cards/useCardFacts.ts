import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateFormat } from '@/hooks/useDateFormat';
import { useGameText } from '@/hooks/useGameText';
import { useNames } from '@/hooks/useNames';
import { spotOnMiniMap } from '@/rules/cards/miniMap';
import { progressOf } from '@/rules/map/progress';
import { resultFor } from '@/rules/records/result';
import { useContent } from '@/stores/content';
import { useLogbook } from '@/stores/logbook';
import type { CardPart } from '@/type/card';
import type { GameRecord } from '@/type/logbook';
import { hasPosition } from '@/utils/geo';

/** All that a card may show of a record. A card can become public, so the memo and companions are not in it. */
export function useCardFacts(record: GameRecord) {
  const { t } = useTranslation();
  const names = useNames();
  const dates = useDateFormat();
  const words = useGameText();
  const catalog = useContent(state => state.catalog);
  const records = useLogbook(logbook => logbook.records);
  return useMemo(() => {
    const contender = (id: string, score: number | null) => {
      const { short, colour } = names.team(id, record.gameDate);
      return { name: short, colour, score };
    };
    const home = contender(record.homeTeamId, record.homeScore);
    const away = contender(record.awayTeamId, record.awayScore);
    const arena = names.directory.arena(record.arenaId);
    const { arenas, visited } = progressOf(catalog, records);
    const tally = { visited: visited.length, total: arenas.length };
    const spoken: Record<CardPart, string> = {
      photo: '',
      score: words.ofRecord(record),
      venue: names.arena(record.arenaId),
      map: t('cards.tally', tally),
      date: dates.day(record.gameDate),
    };
    return {
      home,
      away,
      fanSide: record.favouriteSide,
      result: resultFor(record, record.favouriteSide),
      photos: record.photos,
      venue: `@ ${spoken.venue}`,
      date: dates.dotted(record.gameDate),
      map: {
        here:
          arena.region !== null && hasPosition(arena)
            ? spotOnMiniMap(arena)
            : null,
        visited: visited.flatMap(place => spotOnMiniMap(place) ?? []),
        // Before the first download there is nothing to count.
        tally: tally.total > 0 ? `${tally.visited} / ${tally.total}` : '',
      },
      spoken,
    };
  }, [record, names, dates, words, catalog, records, t]);
}

export type CardFacts = ReturnType<typeof useCardFacts>;
