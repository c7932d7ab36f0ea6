import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RecordList } from '@/components/records/RecordList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useStats } from '@/hooks/useStats';
import { gamesOfRow } from '@/rules/stats/stats';
import { space } from '@/style/tokens';
import type { RootRoutes } from '@/type/navigation';

import { NeedsFigures } from './NeedsFigures';

type Props = NativeStackScreenProps<RootRoutes, 'StatsGames'>;

/** The games behind one row of Stats. An address names no row, and lists every game. */
export function StatsGames({ route }: Props) {
  const { t } = useTranslation();
  const row = route.params?.row?.list ? route.params.row : null;
  const stats = useStats(row?.season ?? null);
  const entries = useMemo(
    () =>
      (row ? gamesOfRow(stats, row) : stats.totals.games.records).map(
        record => ({ record }),
      ),
    [stats, row],
  );
  const screen = {
    testID: 'stats-games',
    title: row?.title ?? t('stats.allGames'),
  };
  return (
    <NeedsFigures {...screen}>
      <Screen {...screen}>
        <RecordList
          entries={entries}
          empty={
            <Text centred variant="secondary" style={styles.empty}>
              {t('stats.noGames')}
            </Text>
          }
        />
      </Screen>
    </NeedsFigures>
  );
}

const styles = StyleSheet.create({ empty: { padding: space.xl } });
