import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StoredPhoto } from '@/components/records/StoredPhoto';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { palette } from '@/style/palette';
import { radius, space } from '@/style/tokens';
import type { Photo } from '@/type/logbook';

type Props = {
  photo: Photo;
  /** Counted from 1; null for a form's only photo, which a tap replaces. */
  place: number | null;
  selected: boolean;
  disabled: boolean;
  onPress: () => void;
  onRemove: () => void;
};

export function PhotoTile({ photo, place, selected, onRemove, ...tap }: Props) {
  const { t } = useTranslation();
  const words =
    place === null
      ? {
          tile: t('editor.photo.replaceLabel'),
          tag: t('editor.photo.replace'),
          remove: t('editor.photo.remove'),
        }
      : {
          tile: t('editor.photo.nth', { place }),
          tag: place === 1 ? t('editor.photo.cover') : place,
          remove: t('editor.photo.removeNth', { place }),
        };
  return (
    <View testID="form-photo" style={styles.tile}>
      <Tap
        {...tap}
        {...(place !== null && { role: 'radio', 'aria-checked': selected })}
        aria-label={words.tile}
        style={StyleSheet.absoluteFill}>
        <StoredPhoto path={photo.thumbnailUri} />
        {selected && <View style={[StyleSheet.absoluteFill, styles.frame]} />}
        <View style={[styles.plate, styles.tag]}>
          <Text variant="caption" colour={palette.white}>
            {words.tag}
          </Text>
        </View>
      </Tap>
      <Tap
        aria-label={words.remove}
        disabled={tap.disabled}
        onPress={onRemove}
        style={styles.remove}>
        <View style={[styles.plate, styles.disc]}>
          <X size={16} color={palette.white} />
        </View>
      </Tap>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    borderRadius: radius.button,
    overflow: 'hidden',
    backgroundColor: palette.mist,
  },
  frame: {
    borderWidth: 4,
    borderColor: palette.link,
    boxShadow: `inset 0px 0px 0px 2px ${palette.white}`,
    borderRadius: radius.button,
  },
  plate: { borderRadius: radius.pill, backgroundColor: palette.ink },
  tag: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    padding: 6,
  },
  disc: { padding: space.xs },
});
