import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { discoveryEnabled } from '@/device/system/config';
import { useWelcome, Welcome } from '@/pages/welcome/Welcome';
import { space } from '@/style/tokens';

import { Drafts } from './Drafts';
import { GameDay } from './gameDay/GameDay';

export function NoRecords({ onRestore }: { onRestore: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const welcome = useWelcome();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.page}>
      <View style={styles.top}>
        {welcome.isOpen && (
          <Welcome onClose={welcome.close} onRestore={onRestore} />
        )}
        <GameDay />
        <Drafts />
      </View>
      <EmptyState
        icon={NotebookPen}
        title={t('records.empty.title')}
        message={t('records.empty.message')}>
        <View style={styles.ways}>
          <Button
            kind={welcome.isOpen ? 'quiet' : 'primary'}
            label={t('records.empty.fromSchedule')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Schedule' })}
          />
          <Button
            kind="outline"
            label={t('records.empty.manually')}
            onPress={() => navigation.navigate('NewRecord')}
          />
        </View>
        {discoveryEnabled && (
          <Button
            kind="text"
            icon={Images}
            label={t('discovery.invitation')}
            onPress={() => navigation.navigate('PhotoDiscovery')}
          />
        )}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The last button scrolls clear of the + button.
  page: { flexGrow: 1, paddingBottom: 40 },
  // Narrow enough to pass beside the + button.
  ways: { alignSelf: 'center', minWidth: '64%', gap: space.sm },
  top: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.sm },
});
