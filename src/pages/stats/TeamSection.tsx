import { useTranslation } from 'react-i18next';

import type { TeamRecord } from '@/rules/stats/stats';

import { Fact, StatsSection } from './StatsSection';
import { useNumberFormat } from './useNumberFormat';

export function TeamSection({ team }: { team: TeamRecord & { name: string } }) {
  const { t } = useTranslation();
  const words = useNumberFormat();
  const { name, home, away, streak, mostWins, unscored, otherTeams } = team;
  return (
    <StatsSection
      testID="stats-team"
      title={t('stats.team', { team: name })}
      notes={[
        t('stats.winRateRule', { team: name }),
        unscored > 0 && t('stats.leftOut.unscored', { count: unscored }),
        otherTeams > 0 &&
          t('stats.leftOut.otherTeams', { count: otherTeams, team: name }),
      ]}>
      {streak && (
        <>
          <Fact label={t('stats.atHome')} value={words.tally(home)} />
          <Fact label={t('stats.away')} value={words.tally(away)} />
          <Fact
            label={t('stats.streak')}
            value={
              streak.length > 1
                ? t(`stats.run.${streak.result}`, streak)
                : t(`stats.single.${streak.result}`)
            }
          />
        </>
      )}
      {mostWins > 1 && (
        <Fact
          label={t('stats.bestRun')}
          value={t('stats.run.win', { length: mostWins })}
        />
      )}
    </StatsSection>
  );
}
