import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Disclaimer } from '@/components/schedule/Disclaimer';
import { ListRow } from '@/components/ui/ListRow';
import { SettingsSection } from '@/components/ui/SettingsSection';
import { copyErrorDetails } from '@/stores/errorDetails';
import { showToast } from '@/stores/toast';
import { palette } from '@/style/palette';
import { space } from '@/style/tokens';

export function AboutSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function copyDetails() {
    await copyErrorDetails();
    showToast('success', t('errors.copied'));
  }

  return (
    <SettingsSection title={t('about.heading')}>
      <ListRow
        label={t('about.privacy')}
        detail={t('about.privacyDetail')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        label={t('subscription.terms.title')}
        detail={t('subscription.terms.detail')}
        onPress={() => navigation.navigate('Terms')}
      />
      <ListRow
        label={t('about.credits')}
        detail={t('about.creditsDetail')}
        onPress={() => navigation.navigate('Credits')}
      />
      <ListRow
        label={t('errors.copyDetails')}
        detail={t('errors.detailsHint')}
        trailing={<Copy size={20} color={palette.muted} />}
        onPress={copyDetails}
      />
      <View style={styles.disclaimer}>
        <Disclaimer />
      </View>
    </SettingsSection>
  );
}

const styles = StyleSheet.create({ disclaimer: { padding: space.lg } });
