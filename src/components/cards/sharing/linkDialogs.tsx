import { Image } from 'expo-image';
import { t } from 'i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { STICKER_GROUND } from '@contract/cards';

import { Text } from '@/components/ui/Text';
import { copyText, shareLink } from '@/device/sharing/share';
import type { LiveLink } from '@/rules/cards/links';
import { ask } from '@/stores/dialog';
import { reportFailure } from '@/stores/reportFailure';
import { showToast } from '@/stores/toast';
import { palette } from '@/style/palette';
import { radius, shadow, space } from '@/style/tokens';
import type { Size } from '@/utils/geometry';

/** All that the public page will show, and a `note` about the earlier link. */
type PageContent = {
  uri: string;
  size: Size;
  teams: string;
  date?: string;
  note?: string;
  replaces: boolean;
};

/** Shows what would be sent. The answer `current` keeps the earlier link instead. */
export const confirmPublishing = (content: PageContent) =>
  ask<'publish' | 'current'>({
    title: t('links.confirm.title'),
    detail: <Preview {...content} />,
    choices: content.replaces
      ? [
          { id: 'publish', label: t('links.update') },
          { id: 'current', label: t('links.confirm.keep'), kind: 'outline' },
        ]
      : [{ id: 'publish', label: t('links.create') }],
  });

type Offer = { title?: string; message?: string; onUpdate?: () => void };

export async function offerLink(
  { url }: LiveLink,
  { title = t('links.title'), message, onUpdate }: Offer = {},
) {
  const update = {
    id: 'update',
    label: t('links.update'),
    kind: 'outline',
  } as const;
  const answer = await ask<'share' | 'copy' | 'update'>({
    title,
    message,
    detail: (
      <Text selectable testID="link-url" variant="secondary" style={styles.url}>
        {url}
      </Text>
    ),
    choices: [
      { id: 'share', label: t('links.share') },
      { id: 'copy', label: t('links.copy'), kind: 'outline' },
      ...(onUpdate ? [update] : []),
    ],
    dismissLabel: t('links.close'),
  });
  if (answer === 'update') {
    onUpdate?.();
  } else if (answer) {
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
  } catch (error) {
    reportFailure('links.pass', error, t(`links.failed.${how}`));
  }
}

const SMALLEST_PICTURE = 100;

function Preview({ uri, size, teams, date, note, replaces }: PageContent) {
  const roomForText = 470 + (note ? 40 : 0) + (replaces ? 50 : 0);
  const room = useWindowDimensions().height - roomForText;
  const height = Math.min(300, Math.max(SMALLEST_PICTURE, room));
  // The buttons must stay in view on a small phone.
  const beside = room < SMALLEST_PICTURE;
  return (
    <>
      <View style={[styles.page, beside && styles.pageBeside]}>
        <View
          style={[
            styles.preview,
            { height, width: (height * size.width) / size.height },
          ]}>
          <Image
            testID="link-preview"
            source={{ uri }}
            cachePolicy="none"
            accessibilityLabel={t('links.confirm.picture')}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <Text
          variant="label"
          testID="link-page-text"
          style={beside ? styles.textBeside : styles.textBelow}>
          {date ? `${teams}\n${date}` : teams}
        </Text>
      </View>
      <Text variant="secondary">
        {note && `${note}\n`}
        {t(date ? 'links.confirm.sent' : 'links.confirm.sentUndated')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    backgroundColor: STICKER_GROUND,
    boxShadow: shadow.paper,
  },
  page: { alignItems: 'center', gap: space.md },
  pageBeside: { flexDirection: 'row' },
  textBelow: { textAlign: 'center' },
  textBeside: { minWidth: 0, flex: 1 },
  url: {
    padding: space.md,
    borderRadius: radius.button,
    color: palette.ink,
    backgroundColor: palette.mist,
  },
});
