import { Image, type ImageProps } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFileUri } from '@/hooks/useFileUri';
import { palette } from '@/style/palette';

type Props = Pick<ImageProps, 'contentFit' | 'onDisplay'> & {
  path: string;
  label?: string;
  /** Replaces the sign for a missing file. */
  fallback?: ReactNode;
};

/** One of our photo files, filling its parent. A file that has gone is shown as missing. */
export function StoredPhoto({ path, label = '', fallback, ...image }: Props) {
  const { t } = useTranslation();
  const uri = useFileUri(path);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (uri === null || uri === failedUri) {
    return (
      fallback ?? (
        <View
          role="img"
          aria-label={t('common.photoMissing')}
          style={[StyleSheet.absoluteFill, styles.missing]}>
          <ImageOff size={24} color={palette.muted} />
        </View>
      )
    );
  }
  return uri === undefined ? null : (
    <Image
      source={{ uri }}
      recyclingKey={path}
      // The file is already on disk; a second copy would outlive its deletion.
      cachePolicy="memory"
      // A browser would never load a card that is drawn off screen for its image.
      loading="eager"
      // A mouse would pull out the picture itself, and cancel the gesture on it.
      draggable={false}
      {...image}
      accessibilityLabel={label}
      onError={() => setFailedUri(uri)}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  missing: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.mist,
  },
});
