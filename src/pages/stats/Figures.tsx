import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNames } from '@/hooks/useNames';
import {
  favouritesOf,
  teamRecordOf,
  travelOf,
  type Ranking,
  type Season,
} from '@/rules/stats/stats';
import { useSettings } from '@/stores/settings';
import { space } from '@/style/tokens';
import type { GameRecord } from '@/type/logbook';

import { BarList } from './BarList';
import { DistanceNote, WinRateNote } from './HeadlineNotes';
import { MonthlyTrend } from './MonthlyTrend';
import { TeamSection } from './TeamSection';
import { TravelSection } from './TravelSection';

type Props = { records: GameRecord[]; seasons: Season[] };

/** Everything that Stats says of one period. */
export function Figures({ records, seasons }: Props) {
  const { t } = useTranslation();
  const names = useNames();
  const home = useSettings(settings => settings.home);
  const teamId = useSettings(settings => settings.favouriteTeamId);

  const travel = home && travelOf(records, home, names.directory.arena);
  const team = teamId
    ? { name: names.team(teamId).short, ...teamRecordOf(records, teamId) }
    : null;
  const { arenas, companions, alone } = favouritesOf(records);
  const named = (ranking: Ranking, nameOf: (id: string) => string) =>
    ranking.map(row => ({ ...row, label: nameOf(row.id) }));

  return (
    <>
      <View style={styles.notes}>
        <DistanceNote travel={travel} />
        <WinRateNote team={team} />
      </View>
      <BarList
        testID="stats-seasons"
        title={t('stats.perSeason')}
        rows={seasons.map(({ season, records: { length } }) => ({
          id: season,
          label: season,
          count: length,
        }))}
      />
      <MonthlyTrend seasons={seasons} teamName={team?.name} />
      {team && <TeamSection team={team} />}
      {travel && <TravelSection travel={travel} />}
      {team && (
        <BarList
          testID="stats-opponents"
          title={t('stats.opponents')}
          rows={named(team.opponents, id => names.team(id).full)}
          notes={[
            team.otherTeams > 0 &&
              t('stats.leftOut.otherTeams', {
                count: team.otherTeams,
                team: team.name,
              }),
          ]}
        />
      )}
      <BarList
        testID="stats-arenas"
        title={t('stats.arenas')}
        rows={named(arenas, names.arena)}
      />
      <BarList
        testID="stats-companions"
        title={t('stats.companions')}
        rows={named(companions, name => name)}
        notes={[alone > 0 && t('stats.leftOut.alone', { count: alone })]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notes: { flexDirection: 'row', gap: space.md },
});
