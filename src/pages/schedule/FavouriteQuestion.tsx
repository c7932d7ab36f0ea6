import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FavouriteTeamPicker } from '@/components/pickers/FavouriteTeamPicker';
import { Button, TightButtons } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { StickyNote } from '@/components/ui/StickyNote';
import { Text } from '@/components/ui/Text';
import { trySave } from '@/stores/reportFailure';
import { changeSettings, useSettings } from '@/stores/settings';
import { space, TIGHT_TEXT_SCALE } from '@/style/tokens';

/** Asked until it is answered or dismissed, and then never again. */
export function FavouriteQuestion() {
  const { t } = useTranslation();
  const settled = useSettings(
    settings => settings.favouriteAsked || settings.favouriteTeamId !== null,
  );
  const [picking, setPicking] = useState(false);
  if (settled) {
    return null;
  }
  return (
    <StickyNote testID="favourite-question" tilt={-0.6} style={styles.note}>
      <Text
        variant="hand"
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={styles.question}>
        {t('schedule.favourite.question')}
      </Text>
      <TightButtons>
        <Button
          compact
          kind="outline"
          label={t('schedule.favourite.choose')}
          onPress={() => setPicking(true)}
        />
      </TightButtons>
      <IconButton
        icon={X}
        label={t('schedule.favourite.dismiss')}
        onPress={() => trySave(changeSettings({ favouriteAsked: true }))}
      />
      {picking && <FavouriteTeamPicker onClose={() => setPicking(false)} />}
    </StickyNote>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.sm,
    marginTop: space.sm,
    paddingVertical: space.xs,
    paddingRight: 0,
  },
  question: { flex: 1, minWidth: 0, marginRight: space.xs },
});
