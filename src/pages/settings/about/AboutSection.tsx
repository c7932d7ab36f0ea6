import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Disclaimer } from '@/components/Disclaimer';
import { ListRow } from '@/components/ListRow';
import { SettingsSection } from '@/components/SettingsSection';
import { useTranslation } from '@/i18n/useTranslation';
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
