import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Disclaimer } from '@/components/schedule/Disclaimer';
import { ListRow } from '@/components/ui/ListRow';
import { SettingsSection } from '@/components/ui/SettingsSection';
import { space } from '@/style/tokens';

export function AboutSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsSection title={t('about.heading')}>
      <ListRow
        label={t('about.privacy')}
        detail={t('about.privacyDetail')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        label={t('about.credits')}
        detail={t('about.creditsDetail')}
        onPress={() => navigation.navigate('Credits')}
      />
      <View style={styles.disclaimer}>
        <Disclaimer />
      </View>
    </SettingsSection>
  );
}

const styles = StyleSheet.create({ disclaimer: { padding: space.lg } });
