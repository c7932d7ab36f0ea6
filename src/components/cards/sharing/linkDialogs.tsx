import { Image } from 'expo-image';
import { t } from 'i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { copyText } from '@/device/sharing/clipboard';
import { shareLink } from '@/device/sharing/share';
import type { LiveLink } from '@/rules/cards/links';
import { ask } from '@/stores/dialog';
import { showToast } from '@/stores/toast';
import { palette } from '@/style/palette';
import { radius, shadow, space } from '@/style/tokens';
import { CARD_ASPECT } from '@/type/card';

/** Shows the very picture that would be sent. `current` is the wish to go on using the earlier link. */
export const confirmPublishing = (imageUri: string, replaces: boolean) =>
  ask<'publish' | 'current'>({
    title: t('links.confirm.title'),
    detail: <Preview uri={imageUri} replaces={replaces} />,
    choices: replaces
      ? [
          { id: 'publish', label: t('links.update') },
          { id: 'current', label: t('links.confirm.keep'), kind: 'outline' },
        ]
      : [{ id: 'publish', label: t('links.create') }],
  });

export async function offerLink({ url }: LiveLink, title: string) {
  const answer = await ask({
    title,
    detail: (
      <Text selectable testID="link-url" variant="secondary" style={styles.url}>
        {url}
      </Text>
    ),
    choices: [
      { id: 'share', label: t('links.share') },
      { id: 'copy', label: t('links.copy'), kind: 'outline' },
    ],
    dismissLabel: t('links.close'),
  });
  if (answer) {
    await passOn(url, answer);
  }
}

async function passOn(url: string, how: 'share' | 'copy') {
  try {
    const outcome =
      how === 'share'
        ? await shareLink(url)
        : await copyText(url).then(() => 'copied');
    if (outcome === 'copied') {
      showToast('success', t('links.copied'));
    }
  } catch {
    showToast('error', t(`links.failed.${how}`));
  }
}

function Preview({ uri, replaces }: { uri: string; replaces: boolean }) {
  // The buttons must stay in view on a small phone.
  const roomForText = replaces ? 500 : 410;
  const height = Math.min(
    300,
    Math.max(90, useWindowDimensions().height - roomForText),
  );
  return (
    <>
      <View style={[styles.preview, { height }]}>
        <Image
          testID="link-preview"
          source={{ uri }}
          cachePolicy="none"
          accessibilityLabel={t('links.confirm.picture')}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Text variant="secondary">
        {replaces && `${t('links.confirm.replaces')}\n`}
        {t('links.confirm.sent')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'center',
    aspectRatio: 1 / CARD_ASPECT,
    boxShadow: shadow.paper,
  },
  url: {
    padding: space.md,
    borderRadius: radius.button,
    color: palette.ink,
    backgroundColor: palette.mist,
  },
});
