import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Court } from '@/components/cards/Court';
import { StoredPhoto } from '@/components/records/StoredPhoto';
import { Button, TightButtons } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Tap } from '@/components/ui/Tap';
import { useNames } from '@/hooks/useNames';
import { palette } from '@/style/palette';
import { radius, space } from '@/style/tokens';
import type { GameRecord, Photo } from '@/type/logbook';

import { PhotoPager } from './PhotoPager';
import { useAddPhoto } from './useAddPhoto';

export function RecordPhotos({ record }: { record: GameRecord }) {
  const { t } = useTranslation();
  const names = useNames();
  const { addPhoto, busy } = useAddPhoto(record.id);
  return record.photos.length > 0 ? (
    <PhotoGallery photos={record.photos} />
  ) : (
    <View style={styles.court}>
      <View style={StyleSheet.absoluteFill}>
        <Court colour={names.team(record.homeTeamId).colour} />
      </View>
      <TightButtons>
        <Button
          compact
          testID="record-add-photo"
          kind="outline"
          icon={ImagePlus}
          label={t('records.addPhoto')}
          busy={busy}
          onPress={addPhoto}
          style={styles.addPhoto}
        />
      </TightButtons>
    </View>
  );
}

/** An edit of the photos starts again at the cover. */
export const PhotoGallery = ({ photos }: { photos: Photo[] }) => (
  <Gallery key={photos.map(({ id }) => id).join()} photos={photos} />
);

function Gallery({ photos }: { photos: Photo[] }) {
  const { t } = useTranslation();
  const [page, setPage] = useState(0);
  const [viewing, setViewing] = useState(false);
  const paging = { photos, page, onPage: setPage };
  const total = photos.length;

  function view(at: number) {
    setPage(at);
    setViewing(true);
  }

  return (
    <View style={styles.photo}>
      <PhotoPager
        {...paging}
        testID="record-photos"
        renderPhoto={(photo, at) => (
          <Tap
            aria-label={t('records.viewPhoto', { place: at + 1, total })}
            onPress={() => view(at)}
            style={StyleSheet.absoluteFill}>
            <StoredPhoto path={photo.localUri} label={t('records.photo')} />
          </Tap>
        )}
      />
      {viewing && (
        <Sheet
          testID="photo-viewer"
          title={total > 1 ? `${page + 1} / ${total}` : t('records.photo')}
          onClose={() => setViewing(false)}
          actions={
            total > 1 && (
              <>
                <IconButton
                  icon={ArrowLeft}
                  label={t('records.previousPhoto')}
                  disabled={page === 0}
                  onPress={() => setPage(page - 1)}
                />
                <IconButton
                  icon={ArrowRight}
                  label={t('records.nextPhoto')}
                  disabled={page === total - 1}
                  onPress={() => setPage(page + 1)}
                />
              </>
            )
          }>
          <View style={styles.viewer}>
            <PhotoPager
              {...paging}
              testID="viewer-photos"
              renderPhoto={photo => (
                <StoredPhoto
                  path={photo.localUri}
                  label={t('records.photo')}
                  contentFit="contain"
                />
              )}
            />
          </View>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3 },
  court: {
    aspectRatio: 8 / 5,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
  },
  addPhoto: {
    margin: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
  },
  viewer: { flex: 1, backgroundColor: palette.ink },
});
