import Download from 'lucide-react-native/icons/download';
import LinkIcon from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { space } from '@/style/tokens';
import type { GameRecord } from '@/type/logbook';

import { useCardSharing } from './useCardSharing';
import type { ImageSharing } from './useImageSharing';

/** Save to photos and Share image, for a screen's footer. */
export function ImageActions({
  sharing: { stage, busy, saveImage, shareImage },
  children,
}: {
  sharing: ImageSharing;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button
        compact
        kind="outline"
        icon={Download}
        label={t('links.image.save')}
        busy={busy === 'save'}
        disabled={busy !== null}
        onPress={saveImage}
        style={styles.button}
      />
      {children}
      <Button
        compact
        icon={Share}
        label={t('links.image.share')}
        busy={busy === 'image'}
        disabled={busy !== null}
        onPress={shareImage}
        style={[styles.button, styles.main]}
      />
      {stage}
    </View>
  );
}

/** The same for a record's card, which can also become a link. */
export function CardActions({ record }: { record: GameRecord }) {
  const { t } = useTranslation();
  const sharing = useCardSharing(record);
  return (
    <ImageActions sharing={sharing}>
      <Button
        compact
        kind="outline"
        icon={LinkIcon}
        label={t(`links.${sharing.linkAction}`)}
        busy={sharing.busy === 'link'}
        disabled={sharing.busy !== null}
        onPress={sharing.shareAsLink}
        style={styles.button}
      />
    </ImageActions>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: 6, marginHorizontal: -space.sm },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'column',
    gap: 0,
    minHeight: 52,
    paddingHorizontal: space.xs,
  },
  main: { flexGrow: 4 },
});
