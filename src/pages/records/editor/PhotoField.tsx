import CirclePlus from 'lucide-react-native/icons/circle-plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { StoredPhoto } from '@/components/StoredPhoto';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { openSystemSettings } from '@/device/systemSettings';
import { palette } from '@/style/palette';
import { radius, space } from '@/style/tokens';
import type { Photo } from '@/type/logbook';

import type { FormPhotos } from './useFormPhotos';

type Props = { photos: Photo[]; actions: FormPhotos };

export function PhotoField({ photos: [photo], actions }: Props) {
  const { t } = useTranslation();
  const { add, remove, busy, problem, undated } = actions;
  return (
    <>
      <View style={styles.row}>
        {photo && (
          <View style={styles.tile}>
            <StoredPhoto path={photo.thumbnailUri} />
            <IconButton
              icon={X}
              label={t('editor.photo.remove')}
              onPress={remove}
            />
          </View>
        )}
        <Tap
          testID="add-photo"
          disabled={busy}
          onPress={add}
          style={[styles.tile, styles.well]}>
          {busy ? (
            <ActivityIndicator aria-hidden color={palette.muted} />
          ) : (
            <CirclePlus size={28} color={palette.muted} strokeWidth={1.6} />
          )}
          <Text centred variant="secondary">
            {t('editor.photo.add')}
          </Text>
        </Tap>
      </View>
      {undated && <Notice message={t('editor.photo.undated')} />}
      {problem && (
        <Notice isError message={t(`editor.photo.${problem}`)}>
          {problem === 'denied' && (
            <Button
              compact
              kind="outline"
              label={t('common.openSettings')}
              onPress={openSystemSettings}
            />
          )}
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  tile: {
    flex: 1,
    minHeight: 112,
    borderRadius: radius.button,
    overflow: 'hidden',
  },
  well: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: palette.border,
  },
});
