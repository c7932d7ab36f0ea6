import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Star from 'lucide-react-native/icons/star';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { space, TOUCH_TARGET } from '@/style/tokens';
import { MAX_PHOTOS, type Photo } from '@/type/logbook';

import { PhotoProblems } from './PhotoProblems';
import { PhotoTile } from './PhotoTile';
import { PhotoWell } from './PhotoWell';
import type { FormPhotos } from './useFormPhotos';
import { useFormState, type FormHandle } from './useRecordForm';
import { FieldAnchor } from './useReveal';

const WIDEST_ROW = 3;

type Props = { handle: FormHandle; actions: FormPhotos };

export function PhotoField({ handle, actions }: Props) {
  const { t } = useTranslation();
  const { add, replace, remove, move, busy, problems, undatedId } = actions;
  const anchor = use(FieldAnchor);
  const photos = useFormState(handle, ({ form }) => form.photos);
  const linked = useFormState(
    handle,
    ({ form }) => form.scheduleGameId !== null,
  );
  const undated = !linked && photos.some(({ id }) => id === undatedId);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const several = photos.length > 1;
  const columns = Math.min(WIDEST_ROW, photos.length + 1);
  // Rounded down, or the last tile of a row can wrap.
  const cell = [
    styles.cell,
    { width: `${Math.floor(10_000 / columns) / 100}%` } as const,
  ];

  return (
    <>
      <View ref={anchor('photos')} collapsable={false}>
        <View style={styles.grid}>
          {photos.map((photo, at) => (
            <View key={photo.id} style={cell}>
              <PhotoTile
                photo={photo}
                place={several ? at + 1 : null}
                selected={several && photo.id === selectedId}
                disabled={busy}
                onPress={() =>
                  several ? setSelectedId(photo.id) : replace(photo)
                }
                onRemove={() => remove(photo)}
              />
            </View>
          ))}
          <View style={cell}>
            <PhotoWell count={photos.length} busy={busy} onPress={add} />
          </View>
        </View>
        {several && (
          <ArrangeBar photos={photos} selectedId={selectedId} move={move} />
        )}
      </View>
      {undated && <Notice message={t('editor.photo.undated')} />}
      {photos.length > MAX_PHOTOS && (
        <Notice
          isError
          message={t('editor.photo.tooMany', {
            limit: MAX_PHOTOS,
            extra: photos.length - MAX_PHOTOS,
          })}
        />
      )}
      <PhotoProblems problems={problems} />
    </>
  );
}

export function PhotoWait({ onSkip }: { onSkip: () => void }) {
  const { t } = useTranslation();
  return (
    <Notice message={t('editor.photo.slow')}>
      <Button
        compact
        kind="outline"
        label={t('editor.photo.skip')}
        onPress={onSkip}
      />
    </Notice>
  );
}

type BarProps = Pick<FormPhotos, 'move'> & {
  photos: Photo[];
  selectedId: string | null;
};

function ArrangeBar({ photos, selectedId, move }: BarProps) {
  const { t } = useTranslation();
  const at = photos.findIndex(({ id }) => id === selectedId);
  const photo = photos[at];
  return (
    <View style={styles.bar}>
      {photo ? (
        <>
          <IconButton
            icon={ArrowLeft}
            label={t('editor.photo.earlier')}
            disabled={at === 0}
            onPress={() => move(photo, at - 1)}
          />
          <Button
            compact
            kind="outline"
            icon={Star}
            label={t('editor.photo.makeCover')}
            disabled={at === 0}
            onPress={() => move(photo, 0)}
          />
          <IconButton
            icon={ArrowRight}
            label={t('editor.photo.later')}
            disabled={at === photos.length - 1}
            onPress={() => move(photo, at + 1)}
          />
        </>
      ) : (
        <Text centred variant="caption" style={styles.hint}>
          {t('editor.photo.arrangeHint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { minHeight: 116, padding: space.xs },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    minHeight: TOUCH_TARGET,
    marginTop: space.sm,
  },
  hint: { flex: 1 },
});
