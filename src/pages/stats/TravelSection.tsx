import { useTranslation } from 'react-i18next';

import { useHomeName } from '@/hooks/useHomeName';
import { useNames } from '@/hooks/useNames';
import { ROUTE_FACTOR, type Travel } from '@/rules/stats/stats';

import { Fact, StatsSection } from './StatsSection';
import { useNumberFormat } from './useNumberFormat';

export function TravelSection({ travel }: { travel: Travel }) {
  const { t } = useTranslation();
  const names = useNames();
  const words = useNumberFormat();
  const home = useHomeName();
  const { longest, leftOut } = travel;
  return (
    <StatsSection
      testID="stats-travel"
      title={t('stats.travel')}
      notes={[
        t('stats.distanceRule', { factor: ROUTE_FACTOR }),
        leftOut > 0 && t('stats.leftOut.noPosition', { count: leftOut }),
      ]}>
      {home && <Fact label={t('stats.from')} value={home} />}
      {longest && (
        <Fact
          label={t('stats.longest')}
          value={`${words.km(longest.km)} km\n${names.arena(longest.arenaId)}`}
        />
      )}
    </StatsSection>
  );
}
