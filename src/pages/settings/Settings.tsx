import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SettingsSection } from '@/components/ui/SettingsSection';
import { Text } from '@/components/ui/Text';
import { useAccent } from '@/hooks/useAccent';
import { useIsSubscriber } from '@/hooks/useGate';
import { BackupSection } from '@/pages/backup/BackupSection';
import { SubscriptionSection } from '@/pages/subscription/SubscriptionSection';
import { palette } from '@/style/palette';
import { shadow, space, TAB_BAR_OVERLAP } from '@/style/tokens';

import { AboutSection } from './about/AboutSection';
import { FavouriteTeamRow } from './FavouriteTeamRow';
import { HomeRow } from './HomeRow';
import { LanguageRow } from './LanguageRow';
import { SharedLinks } from './SharedLinks';

const PANEL_OVERLAP = 32;

export function Settings() {
  const { t } = useTranslation();
  const backgroundColor = useAccent();
  const { top } = useSafeAreaInsets();
  const subscribed = useIsSubscriber();
  // The key keeps its state when a purchase moves it, so that the tapped sheet still opens.
  const backup = <BackupSection key="backup" />;
  return (
    <View testID="settings" style={styles.screen}>
      {useIsFocused() && <StatusBar barStyle="light-content" />}
      <View style={{ height: top, backgroundColor }} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrolled}>
        <View style={[styles.header, { backgroundColor }]}>
          <Text role="heading" variant="title" colour={palette.white}>
            {t('tabs.Settings')}
          </Text>
        </View>
        <View style={styles.panel}>
          {subscribed && backup}

          <SettingsSection title={t('settings.you')}>
            <FavouriteTeamRow />
            <HomeRow />
            <LanguageRow />
          </SettingsSection>

          <SubscriptionSection />

          {!subscribed && backup}

          <SharedLinks />

          <AboutSection />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrolled: { paddingBottom: TAB_BAR_OVERLAP + space.xl },
  header: {
    paddingHorizontal: space.xl,
    paddingTop: 56,
    paddingBottom: PANEL_OVERLAP + space.xl,
  },
  panel: {
    marginHorizontal: space.lg,
    marginTop: -PANEL_OVERLAP,
    backgroundColor: palette.white,
    boxShadow: shadow.panel,
  },
});
