import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { palette } from '@/style/palette';
import { radius, space } from '@/style/tokens';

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
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
      <Text centred variant="secondary">
        {t('backup.jobs.keepOpen', { percent })}
      </Text>
      <Button kind="outline" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  job: { flex: 1, justifyContent: 'center', gap: space.lg },
  track: {
    height: 12,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: palette.mist,
  },
  done: { flex: 1, backgroundColor: palette.green },
});
