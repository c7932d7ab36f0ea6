import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { StickyNote } from '@/components/ui/StickyNote';
import { Text } from '@/components/ui/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { countsOf } from '@/rules/backup/backupManifest';
import { space } from '@/style/tokens';
import type { Manifest } from '@/type/backup';
import { todayInJapan } from '@/utils/dates';

const EXTRAS = ['plans', 'cards', 'links', 'drafts'] as const;

/** What a backup holds, as a note stuck on it. */
export function Contents({ manifest }: { manifest: Manifest }) {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const counts = countsOf(manifest);
  const counted = (name: keyof typeof counts) =>
    t(`backup.counts.${name}`, { count: counts[name] });
  const day = dates.long(todayInJapan(Date.parse(manifest.exportedAt)));
  return (
    <>
      <StickyNote testID="backup-contents" tilt={-1} style={styles.note}>
        <Text variant="hand">{t('backup.madeOn', { day })}</Text>
        <Text variant="handLarge">{counted('records')}</Text>
        <Text variant="hand">
          {[
            counted('photos'),
            ...EXTRAS.filter(name => counts[name] > 0).map(counted),
          ].join('\n')}
        </Text>
      </StickyNote>
      {counts.missingPhotos > 0 && (
        <Notice message={counted('missingPhotos')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginHorizontal: space.sm, padding: space.lg },
});
