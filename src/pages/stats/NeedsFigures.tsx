import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Locked } from '@/components/ui/Locked';
import { Screen } from '@/components/ui/Screen';
import { useLogbook } from '@/stores/logbook';

type GuardProps = { testID: string; title: string; children: ReactNode };

/** Wraps a screen that needs a subscription and at least one record. */
export function NeedsFigures({ children, ...screen }: GuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasRecords = useLogbook(({ records }) => records.size > 0);
  const openSchedule = () =>
    navigation.navigate('Tabs', { screen: 'Schedule' }, { pop: true });
  return (
    <Locked benefit="stats" title={screen.title}>
      {hasRecords ? (
        children
      ) : (
        <Screen {...screen}>
          <EmptyState
            icon={ChartLine}
            title={t('stats.empty.title')}
            message={t('stats.empty.message')}>
            <Button
              label={t('records.empty.fromSchedule')}
              onPress={openSchedule}
            />
          </EmptyState>
        </Screen>
      )}
    </Locked>
  );
}
