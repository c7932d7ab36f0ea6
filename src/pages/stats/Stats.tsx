import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { space } from '@/style/tokens';

import { Figures } from './Figures';
import { NeedsFigures } from './NeedsFigures';
import { PeriodChips, usePeriod } from './PeriodChips';

export function Stats() {
  const { t } = useTranslation();
  const [wanted, setWanted] = useState<string | null>(null);
  const period = usePeriod(wanted);
  const screen = { testID: 'stats', title: t('stats.title') };
  return (
    <NeedsFigures {...screen}>
      <Screen {...screen}>
        <PeriodChips {...period} onChange={setWanted} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          contentContainerStyle={styles.figures}>
          <Figures season={period.season} />
        </ScrollView>
      </Screen>
    </NeedsFigures>
  );
}

const styles = StyleSheet.create({
  figures: { gap: space.xl, padding: space.lg, paddingTop: space.sm },
});
