import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useNames } from '@/hooks/useNames';
import { useStats } from '@/hooks/useStats';
import { useSettings } from '@/stores/settings';
import { palette } from '@/style/palette';
import { radius, space } from '@/style/tokens';

import { Breakdown, Row } from './Breakdown';
import { HeadlineNotes } from './HeadlineNotes';
import { Highlights } from './Highlights';
import { MonthlyTrend } from './MonthlyTrend';
import type { PartProps } from './StatsSection';
import { WinRatePanel } from './WinRatePanel';

/** Everything that Stats says of one period. */
export function Figures({ season }: { season: string | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const names = useNames();
  const teamId = useSettings(settings => settings.favouriteTeamId);
  const team = teamId === null ? null : names.team(teamId).short;
  const part: PartProps = {
    stats: useStats(season),
    open: row => navigation.navigate('StatsGames', { row: { ...row, season } }),
  };

  return (
    <>
      <View style={styles.headlines}>
        <Unplayed {...part} />
        <WinRatePanel {...part} team={team} />
        <HeadlineNotes stats={part.stats} />
        <Button
          testID="stats-recap"
          icon={Sparkles}
          label={
            season
              ? t('stats.recap.openSeason', { season })
              : t('stats.recap.openAllTime')
          }
          onPress={() => navigation.navigate('Recap', season ? { season } : {})}
        />
      </View>
      <Highlights {...part} />
      {team !== null && <Sides {...part} team={team} />}
      <Breakdown
        {...part}
        list="opponents"
        title={t('stats.opponents')}
        nameOf={id => names.team(id).full}
      />
      <Breakdown
        {...part}
        list="arenas"
        title={t('stats.arenas')}
        nameOf={names.arena}
      />
      <Breakdown {...part} list="companions" title={t('stats.companions')} />
      <MonthlyTrend stats={part.stats} team={team} />
      <Breakdown {...part} list="seasons" title={t('stats.perSeason')} />
    </>
  );
}

function Unplayed({ stats, open }: PartProps) {
  const { t } = useTranslation();
  const { id, records } = stats.totals.unplayed;
  return records.length === 0 ? null : (
    <Row
      testID="stats-unplayed"
      onPress={() =>
        open({ list: 'totals', id, title: t('stats.unplayedTitle') })
      }
      style={styles.unplayed}>
      <Text variant="secondary" colour={palette.ink} style={styles.wide}>
        {t('stats.unplayed', { count: records.length })}
      </Text>
    </Row>
  );
}

function Sides({ team, ...part }: PartProps & { team: string }) {
  const { t } = useTranslation();
  const { leftOut, highlights } = part.stats;
  const { unscored, otherTeams } = leftOut;
  const streak = highlights.latestStreak;
  const title = t('stats.streak');
  return (
    <Breakdown
      {...part}
      testID="stats-team"
      list="sides"
      title={t('stats.sides')}
      nameOf={side => t(side === 'home' ? 'stats.atHome' : 'stats.away')}
      notes={[
        t('stats.winRateRule', { team }),
        unscored > 0 && t('stats.leftOut.unscored', { count: unscored }),
        otherTeams > 0 &&
          t('stats.leftOut.otherTeams', { count: otherTeams, team }),
      ]}>
      {streak && (
        <Row
          onPress={() =>
            part.open({ list: 'highlights', id: streak.id, title })
          }>
          <Text style={styles.wide}>{title}</Text>
          <Text variant="strong" style={styles.value}>
            {streak.records.length > 1
              ? t(`stats.run.${streak.result}`, {
                  length: streak.records.length,
                })
              : t(`stats.single.${streak.result}`)}
          </Text>
        </Row>
      )}
    </Breakdown>
  );
}

const styles = StyleSheet.create({
  headlines: { gap: 14 },
  unplayed: {
    paddingHorizontal: space.md,
    borderBottomWidth: 0,
    borderRadius: radius.button,
    backgroundColor: palette.paper,
  },
  wide: { flex: 1 },
  value: { flex: 1, textAlign: 'right' },
});
