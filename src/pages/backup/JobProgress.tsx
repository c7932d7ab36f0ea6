import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { space } from '@/style/tokens';

import type { JobName } from './useBackupJob';

type Props = { name: JobName; percent: number; onCancel: () => void };

export function JobProgress({ name, percent, onCancel }: Props) {
  const { t } = useTranslation();
  const label = t(`backup.jobs.${name}`);
  return (
    <View style={styles.job}>
      <Text centred variant="heading">
        {label}
      </Text>
      <ProgressBar label={label} percent={percent} />
      <Text centred variant="secondary">
        {t('backup.jobs.keepOpen', { percent })}
      </Text>
      <Button kind="outline" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  job: { flex: 1, justifyContent: 'center', gap: space.lg },
});
