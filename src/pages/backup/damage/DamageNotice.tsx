import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { markDamageSeen } from '@/stores/damage';
import { useLogbook } from '@/stores/logbook';
import { trySave } from '@/stores/reportFailure';
import { space } from '@/style/tokens';

import { DamageSheet } from './DamageSheet';

const WHOLE_SOURCES = ['database', 'settings'] as const;

/** Says what a launch found damaged, until the fan dismisses it. */
export function DamageNotice() {
  const { t } = useTranslation();
  const damage = useLogbook(logbook => logbook.damage);
  const [isOpen, setOpen] = useState(false);
  const sources = [...damage.values()]
    .filter(({ seen }) => !seen)
    .map(({ source }) => source);
  if (sources.length === 0) {
    return null;
  }
  const count = sources.filter(
    source => !WHOLE_SOURCES.some(whole => whole === source),
  ).length;
  const lines = [
    ...WHOLE_SOURCES.filter(whole => sources.includes(whole)).map(whole =>
      t(`backup.damage.found.${whole}`),
    ),
    ...(count > 0 ? [t('backup.damage.found.rows', { count })] : []),
  ];
  return (
    <View testID="damage-notice" style={styles.notice}>
      <Notice isError message={lines.join('\n')}>
        <Button
          compact
          kind="outline"
          label={t('backup.damage.see')}
          onPress={() => setOpen(true)}
        />
        <Button
          compact
          kind="text"
          label={t('backup.damage.dismiss')}
          onPress={() => trySave(markDamageSeen(), 'damage.seen')}
        />
      </Notice>
      {isOpen && <DamageSheet onClose={() => setOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
