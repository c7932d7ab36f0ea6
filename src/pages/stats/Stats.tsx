import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Locked } from '@/components/ui/Locked';
import { Screen } from '@/components/ui/Screen';
import { newestFirst } from '@/rules/records/records';
import { seasonsOf } from '@/rules/stats/stats';
import { useLogbook } from '@/stores/logbook';
import { useSettings } from '@/stores/settings';
import { space } from '@/style/tokens';

import { Figures } from './Figures';

export function Stats() {
  const { t } = useTranslation();
  return (
    <Locked benefit="stats" title={t('stats.title')}>
      <Screen testID="stats" title={t('stats.title')}>
        <ByPeriod />
      </Screen>
    </Locked>
  );
}

function ByPeriod() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useLogbook(logbook => newestFirst(logbook.records));
  const teamId = useSettings(settings => settings.favouriteTeamId);
  const seasons = useMemo(() => seasonsOf(records, teamId), [records, teamId]);
  const [period, setPeriod] = useState<string | null>(null);
  const chosen = seasons.find(({ season }) => season === period);

  if (records.length === 0) {
    return (
      <EmptyState
        icon={ChartLine}
        title={t('stats.empty.title')}
        message={t('stats.empty.message')}>
        <Button
          label={t('records.empty.fromSchedule')}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Schedule' }, { pop: true })
          }
        />
      </EmptyState>
    );
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('stats.period')}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.periods}>
          {[undefined, ...seasons].map(option => (
            <Chip
              key={option?.season ?? 'all'}
              role="radio"
              aria-checked={option === chosen}
              selected={option === chosen}
              label={option?.season ?? t('stats.allTime')}
              onPress={() => setPeriod(option?.season ?? null)}
            />
          ))}
        </ScrollView>
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={styles.figures}>
        <Figures
          records={chosen?.records ?? records}
          seasons={chosen ? [chosen] : seasons}
        />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  periods: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  figures: { gap: space.xl, padding: space.lg, paddingTop: space.sm },
});
