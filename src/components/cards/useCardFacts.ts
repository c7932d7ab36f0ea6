import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateFormat } from '@/hooks/useDateFormat';
import { useGameText } from '@/hooks/useGameText';
import { useNames } from '@/hooks/useNames';
import { figuresAsOf, type CardFacts } from '@/rules/cards/facts';
import { resultFor } from '@/rules/records/result';
import { useContent } from '@/stores/content';
import { useLogbook } from '@/stores/logbook';
import type { GameRecord } from '@/type/logbook';
import { DATE_FORMATS } from '@/utils/dateFormats';
import { hasPosition } from '@/utils/geo';

/** What a record's card says, in the app's language and as of that game. */
export function useCardFacts(record: GameRecord): CardFacts {
  const { t } = useTranslation();
  const names = useNames();
  const dates = useDateFormat();
  const words = useGameText();
  const catalog = useContent(state => state.catalog);
  const records = useLogbook(logbook => logbook.records);
  return useMemo(() => {
    const { gameDate } = record;
    const figures = figuresAsOf(record, records, catalog);
    const { total, season, streak, arenas, prefectures } = figures;
    const result = resultFor(record, record.favouriteSide);
    const arena = names.directory.arena(record.arenaId);
    const firstVisit = figures.arenaCounts
      ? t('cards.milestones.nthArena', { number: arenas })
      : t('cards.milestones.firstVisit');
    const unit = t(arenas === 1 ? 'cards.oneArena' : 'cards.arenas');
    return {
      home: {
        ...names.team(record.homeTeamId, gameDate),
        score: record.homeScore,
      },
      away: {
        ...names.team(record.awayTeamId, gameDate),
        score: record.awayScore,
      },
      lead: record.favouriteSide ?? 'home',
      stamp: result && { result, word: t(`result.stamp.${result}`) },
      photos: record.photos,
      venue: names.arena(record.arenaId, gameDate),
      // Its font has no Japanese.
      date: DATE_FORMATS.en.short(gameDate).replace(/[()]/g, '').toUpperCase(),
      gameNumber: total,
      milestones: {
        title: names.recordTitle(record),
        firstVisit: figures.firstVisit ? firstVisit : '',
        streak:
          streak > 1 ? t('cards.milestones.streak', { number: streak }) : '',
        season: t('cards.milestones.season', { number: season }),
        total: t('cards.milestones.total', { number: total }),
      },
      map: {
        here: arena.region !== null && hasPosition(arena) ? arena : null,
        prefectures,
        arenas,
        unit,
      },
      spoken: {
        score: words.ofRecord(record),
        map: arenas > 0 ? `${arenas} ${unit}` : '',
        date: dates.long(gameDate),
        result: result ? t(`result.${result}`) : '',
      },
    };
  }, [record, names, dates, words, catalog, records, t]);
}
