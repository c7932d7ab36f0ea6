import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAccent } from '@/hooks/useAccent';
import { useGate } from '@/hooks/useGate';
import { useToday } from '@/hooks/useToday';
import { newestFirst } from '@/rules/records/records';
import { seasonToOffer } from '@/rules/stats/recapOffer';
import { useContent } from '@/stores/content';
import { useLogbook } from '@/stores/logbook';
import { trySave } from '@/stores/reportFailure';
import { changeSettings, useSettings } from '@/stores/settings';
import { showToast } from '@/stores/toast';
import { palette } from '@/style/palette';
import { radius, space } from '@/style/tokens';

/** For the top of Records: offers the recap of a season that has ended, until the fan closes it. */
export function RecapOffer() {
  const today = useToday();
  const catalog = useContent(state => state.catalog);
  const records = useLogbook(logbook => newestFirst(logbook.records));
  const dismissed = useSettings(settings => settings.recapDismissed);
  const season = useMemo(
    () => seasonToOffer(records, catalog, today),
    [records, catalog, today],
  );
  return season && season !== dismissed ? <Offer season={season} /> : null;
}

function Offer({ season }: { season: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gate = useGate();
  const backgroundColor = useAccent();

  async function dismiss() {
    const saving = changeSettings({ recapDismissed: season });
    if (await trySave(saving, 'recap.dismiss')) {
      showToast('info', t('stats.recap.dismissed'));
    }
  }

  return (
    <View testID="recap-offer" style={[styles.panel, { backgroundColor }]}>
      <Text variant="count" colour={palette.white}>
        {season}
      </Text>
      <Text variant="label" colour={palette.white}>
        {t('stats.recap.offer')}
      </Text>
      <Button
        testID="recap-offer-open"
        label={t('stats.recap.openSeason', { season })}
        onPress={async () =>
          (await gate('stats', { season })) &&
          navigation.navigate('Recap', { season })
        }
        style={styles.open}
      />
      <IconButton
        icon={X}
        colour={palette.white}
        label={t('stats.recap.dismiss')}
        onPress={dismiss}
        style={styles.close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 14, paddingTop: space.sm, borderRadius: radius.panel },
  open: { marginTop: space.sm, backgroundColor: palette.white },
  close: { position: 'absolute', top: space.xs, right: space.xs },
});
