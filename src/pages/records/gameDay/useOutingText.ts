import { useTranslation } from 'react-i18next';

import { useDateFormat } from '@/hooks/useDateFormat';
import { useGameText } from '@/hooks/useGameText';
import { useNames } from '@/hooks/useNames';
import { useToday } from '@/hooks/useToday';
import type { Outing } from '@/rules/records/gameDay';
import { notPlayed } from '@/rules/records/plans';
import { teamOn } from '@/rules/records/result';
import { parseScore } from '@/rules/records/validateRecord';
import { tipoffClock } from '@/rules/schedule/games';
import { useContent } from '@/stores/content';
import { readableOnWhite } from '@/style/contrast';
import { daysBetween } from '@/utils/dates';

/** An outing in words, and the colour of the team that the fan cheers for in it. */
export function useOutingText({ kind, form }: Outing) {
  const { t } = useTranslation();
  const names = useNames();
  const dates = useDateFormat();
  const words = useGameText();
  const today = useToday();
  const catalog = useContent(state => state.catalog);
  const { gameDate, arenaId, homeScore, awayScore } = form;
  const game = catalog.games.get(form.scheduleGameId ?? '');
  const waitingAs = notPlayed(form, catalog, today);
  const days = daysBetween(today, gameDate);

  function when(): string {
    if (waitingAs === 'upcoming') {
      return days === 1
        ? t('records.gameDay.tomorrow')
        : t('records.gameDay.daysToGo', { days });
    }
    if (waitingAs) {
      return t(`game.${waitingAs}`);
    }
    if (days === 0) {
      return t('records.gameDay.today');
    }
    return t(`records.gameDay.${kind === 'plan' ? 'didYouGo' : 'yesterday'}`);
  }

  return {
    waitingAs,
    isToday: days === 0,
    when: when(),
    day: dates.short(gameDate),
    tipoff: game ? tipoffClock(game, catalog) : null,
    arena: arenaId ? names.arena(arenaId, gameDate) : t('game.noArena'),
    title: names.recordTitle(form),
    matchup: words.partsOf({
      gameDate,
      homeTeamId: form.homeTeamId ?? '',
      awayTeamId: form.awayTeamId ?? '',
      homeScore: parseScore(homeScore),
      awayScore: parseScore(awayScore),
    }),
    colour: readableOnWhite(
      names.team(teamOn(form, form.favouriteSide ?? 'home') ?? '').colour,
    ),
  };
}
