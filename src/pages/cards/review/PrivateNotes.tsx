import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { StoredPhoto } from '@/components/records/StoredPhoto';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { clamp } from '@/rules/cards/box';
import { framedPhotos } from '@/rules/cards/crop';
import { designOf, placedParts, switchedOn } from '@/rules/cards/layouts';
import { useLogbook } from '@/stores/logbook';
import { palette } from '@/style/palette';
import { radius, space } from '@/style/tokens';
import type { Design } from '@/type/card';
import type { GameRecord, Photo } from '@/type/logbook';

function photosOffCard(photos: Photo[], design: Design): Photo[] {
  const hasPhoto = placedParts(design, switchedOn(design.layout)).includes(
    'photo',
  );
  const onCard = hasPhoto ? framedPhotos(photos, design) : [];
  return photos.filter(photo => !onCard.some(shown => shown.photo === photo));
}

type Props = { record: GameRecord; onPress: () => void };

/** What the record holds that its card does not show. */
export function PrivateNotes({ record, onPress }: Props) {
  const { t } = useTranslation();
  const design = useLogbook(({ cards }) => designOf(cards, record.id));
  const photos = photosOffCard(record.photos, design);
  const width = clamp(useWindowDimensions().height * 0.08, 44, 68);
  const names = record.companions.join(t('records.nameSeparator'));
  const hasExtras = photos.length > 0 || names !== '';
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.paper}
      contentContainerStyle={styles.fill}>
      <Tap
        testID="review-notes"
        onPress={onPress}
        style={[styles.fill, styles.notes]}>
        {hasExtras && (
          <View style={styles.extras}>
            {photos.map(photo => (
              <View
                key={photo.id}
                testID="review-photo"
                style={[styles.photo, { width }]}>
                <StoredPhoto
                  path={photo.thumbnailUri}
                  label={t('records.photo')}
                />
              </View>
            ))}
            {names !== '' && (
              <Text variant="label" style={styles.names}>
                {t('records.with', { names })}
              </Text>
            )}
          </View>
        )}
        {record.memo !== '' ? (
          <Text variant="hand">{record.memo}</Text>
        ) : (
          <Text
            centred={!hasExtras}
            variant="secondary"
            style={!hasExtras && styles.alone}>
            {t('review.noMemo')}
          </Text>
        )}
      </Tap>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  paper: {
    flex: 1,
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    borderRadius: radius.button,
    backgroundColor: palette.paper,
  },
  fill: { flexGrow: 1 },
  notes: { gap: 6, paddingHorizontal: space.md, paddingVertical: 10 },
  extras: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
  photo: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.input,
    backgroundColor: palette.mist,
  },
  alone: { marginVertical: 'auto' },
  names: { flexGrow: 1, flexBasis: 96 },
});
