import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useIsSubscriber } from '@/hooks/useGate';
import { photoLimit } from '@/rules/subscription/entitlement';
import { palette } from '@/style/palette';
import { radius, space } from '@/style/tokens';
import { MAX_PHOTOS } from '@/type/logbook';

type Props = { count: number; busy: boolean; onPress: () => void };

export function PhotoWell({ count, busy, onPress }: Props) {
  const { t } = useTranslation();
  const subscribed = useIsSubscriber();
  const locked = count >= photoLimit(subscribed) && count < MAX_PHOTOS;
  const invitation = t(
    subscribed ? 'editor.photo.addMore' : 'editor.photo.add',
  );
  const limit = { limit: MAX_PHOTOS };
  const tally = count === 0 ? invitation : `${count} / ${MAX_PHOTOS}`;
  if (busy) {
    // Not a disabled Tap, which would dim the words.
    return (
      <View
        testID="add-photo"
        accessible
        role="button"
        aria-disabled
        aria-busy
        style={styles.well}>
        <ActivityIndicator aria-hidden color={palette.muted} />
        <Text centred variant="secondary">
          {t('editor.photo.loading')}
        </Text>
      </View>
    );
  }
  return (
    <Tap
      testID="add-photo"
      aria-label={locked ? t('editor.photo.locked', limit) : invitation}
      onPress={onPress}
      style={styles.well}>
      <CirclePlus size={28} color={palette.muted} strokeWidth={1.6} />
      <View style={styles.caption}>
        {locked && <Lock size={14} color={palette.muted} />}
        <Text centred variant="secondary" style={styles.words}>
          {locked ? t('editor.photo.upTo', limit) : tally}
        </Text>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  well: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.button,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: palette.border,
  },
  caption: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
});
