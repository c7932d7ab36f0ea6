import Download from 'lucide-react-native/icons/download';
import LinkIcon from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { space } from '@/style/tokens';
import type { GameRecord } from '@/type/logbook';

import { useCardSharing } from './useCardSharing';

/** Save to photos, Share image and Create link, for a screen's footer. */
export function CardActions({ record }: { record: GameRecord }) {
  const { t } = useTranslation();
  const { stage, busy, linkAction, saveImage, shareImage, shareAsLink } =
    useCardSharing(record);
  const shared = {
    compact: true,
    disabled: busy !== null,
    style: styles.button,
  };
  return (
    <View style={styles.row}>
      <Button
        {...shared}
        kind="outline"
        icon={Download}
        label={t('links.image.save')}
        busy={busy === 'save'}
        onPress={saveImage}
      />
      <Button
        {...shared}
        kind="outline"
        icon={Share}
        label={t('links.image.share')}
        busy={busy === 'image'}
        onPress={shareImage}
      />
      <Button
        {...shared}
        icon={LinkIcon}
        label={t(`links.${linkAction}`)}
        busy={busy === 'link'}
        onPress={shareAsLink}
      />
      {stage}
    </View>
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
});
