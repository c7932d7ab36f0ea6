import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { copyText } from '@/device/sharing/share';
import { switchedOn } from '@/rules/cards/layouts';
import { postText } from '@/rules/cards/postText';
import { reportFailure, trySave } from '@/stores/reportFailure';
import { changeSettings, useSettings } from '@/stores/settings';
import { showToast } from '@/stores/toast';
import { palette } from '@/style/palette';
import { radius, space } from '@/style/tokens';

import type { PanelProps } from './Panel';

/** Text to paste into a post beside the card's image. */
export function PostTextSheet({ facts, design, onDone }: PanelProps) {
  const { t } = useTranslation();
  const [remembered] = useState(useSettings.getState().hashtags);
  const [hashtags, setHashtags] = useState(remembered);
  const text = postText(facts, switchedOn(design.layout), hashtags);

  function remember(typed: string) {
    setHashtags(typed);
    void trySave(changeSettings({ hashtags: typed }), 'cards.hashtags');
  }

  async function copy() {
    try {
      await copyText(text);
      onDone();
      showToast('success', t('cards.post.copied'));
    } catch (error) {
      reportFailure('cards.copyPost', error, t('cards.post.failed'));
    }
  }

  return (
    <Sheet
      scroll
      title={t('cards.tools.post')}
      onClose={onDone}
      footer={
        <Button
          icon={Copy}
          label={t('cards.post.copy')}
          onPress={copy}
          style={styles.copy}
        />
      }>
      <Text selectable testID="post-text" style={styles.text}>
        {text}
      </Text>
      <View style={styles.field}>
        <Text variant="label">{t('cards.post.hashtags')}</Text>
        <Input
          label={t('cards.post.hashtags')}
          placeholder={t('cards.post.example')}
          defaultValue={remembered}
          autoCapitalize="none"
          onChangeText={remember}
        />
        <Text variant="secondary">{t('cards.post.remembered')}</Text>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: {
    padding: space.lg,
    borderRadius: radius.button,
    backgroundColor: palette.paper,
  },
  field: { gap: space.xs },
  copy: { flex: 1 },
});
