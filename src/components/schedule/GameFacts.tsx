import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Game } from '@contract/content';

import { weekdayColour } from '@/components/ui/MonthCalendar';
import { Text } from '@/components/ui/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLanguage } from '@/hooks/useLanguage';
import { useNames } from '@/hooks/useNames';
import { inLanguage } from '@/rules/content/directory';
import { resultFor } from '@/rules/records/result';
import { calledOff, officialScore, tipoffClock } from '@/rules/schedule/games';
import { useContent } from '@/stores/content';
import { palette } from '@/style/palette';
import { radius, space, TIGHT_TEXT_SCALE } from '@/style/tokens';
import { weekdayOf } from '@/utils/dates';

import { TeamDot } from './TeamDot';

type Props = { game: Game; today: string };

/** What every row of the schedule says of its game. */
export const GameFacts = memo(function Facts({ game, today }: Props) {
  const { t } = useTranslation();
  const names = useNames();
  const dates = useDateFormat();
  const language = useLanguage();
  const clock = useContent(state => tipoffClock(game, state.catalog));
  const colour = weekdayColour(weekdayOf(game.date));
  const score = officialScore(game);
  const off = calledOff(game);
  const stage =
    game.stage === 'playoff' || game.stage === 'final' ? game.stage : null;
  const occasion = [
    game.event && inLanguage(language, game.event, game.eventEn),
    stage && t(`schedule.stage.${game.event ? 'cup' : 'league'}.${stage}`),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={styles.facts}>
      <View style={styles.when}>
        <Text variant="heading" colour={colour} style={styles.dayNumber}>
          {Number(game.date.slice(8))}
        </Text>
        <Text variant="caption" colour={colour}>
          {game.date === today ? t('schedule.today') : dates.weekday(game.date)}
        </Text>
        {clock && <Text variant="caption">{clock}</Text>}
      </View>
      <View style={styles.what}>
        {occasion !== '' && (
          <Text variant="caption" colour={palette.ball} numberOfLines={2}>
            {occasion}
          </Text>
        )}
        {(['home', 'away'] as const).map(side => {
          const team = names.team(game[`${side}TeamId`], game.date);
          const lost = score && resultFor(score, side) === 'loss';
          const variant = score && !lost ? 'strong' : 'body';
          return (
            <View key={side} style={styles.team}>
              <TeamDot colour={team.colour} />
              <Text
                variant={variant}
                maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
                style={styles.name}>
                {team.short}
              </Text>
              {score && (
                <Text
                  variant={variant}
                  maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
                  colour={lost ? palette.muted : undefined}>
                  {score[`${side}Score`]}
                </Text>
              )}
            </View>
          );
        })}
        <Text variant="caption" numberOfLines={2}>
          {game.arenaId ? names.arena(game.arenaId) : t('game.noArena')}
        </Text>
        {off ? (
          <Text
            variant="caption"
            colour={palette.white}
            style={[styles.badge, styles.off]}>
            {t(`game.${off}`)}
          </Text>
        ) : (
          !score &&
          game.date < today && (
            <Text variant="caption" style={styles.badge}>
              {t('game.noResult')}
            </Text>
          )
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  facts: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 10,
  },
  when: { alignItems: 'center', minWidth: 40 },
  dayNumber: { fontSize: 22, lineHeight: 26 },
  what: { flex: 1, gap: 1 },
  team: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flex: 1 },
  badge: {
    alignSelf: 'flex-start',
    marginTop: 2,
    paddingHorizontal: 6,
    borderRadius: radius.input,
    overflow: 'hidden',
    backgroundColor: palette.mist,
  },
  off: { backgroundColor: palette.danger },
});
