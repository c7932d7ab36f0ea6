import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StoredPhoto } from '@/components/records/StoredPhoto';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { fileUri } from '@/device/files/files';
import { saveToPhotos } from '@/device/photos/saveToPhotos';
import { fileName } from '@/rules/backup/backupEntries';
import { reportFailure } from '@/stores/reportFailure';
import { showToast } from '@/stores/toast';
import { space } from '@/style/tokens';

const MAX_SHOWN = 12;

export function OrphanPhotos({ files }: { files: string[] }) {
  const { t } = useTranslation();
  const all = new Set(files);
  // A thumbnail counts only when it is all that is left of its photo.
  const photos = files.filter(
    path =>
      !(
        path.endsWith('-thumb.jpg') &&
        all.has(path.replace('-thumb.jpg', '.jpg'))
      ),
  );

  async function saveAll() {
    for (const path of photos) {
      const image = {
        uri: await fileUri(path),
        name: fileName(path),
        type: 'image/jpeg',
      };
      if ((await saveToPhotos(image)) === 'denied') {
        return showToast('error', t('backup.damage.photosDenied'));
      }
    }
    showToast('success', t('backup.damage.photosSaved'));
  }

  return (
    <View style={styles.section}>
      <Text role="heading" variant="strong">
        {t('backup.damage.photos', { count: photos.length })}
      </Text>
      <View aria-hidden style={styles.grid}>
        {photos.slice(0, MAX_SHOWN).map(path => (
          <View key={path} style={styles.tile}>
            <StoredPhoto path={path} />
          </View>
        ))}
      </View>
      <Button
        kind="outline"
        label={t('backup.damage.savePhotos')}
        onPress={() =>
          saveAll().catch(error => reportFailure('damage.save', error))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  tile: { width: 68, height: 68 },
});
