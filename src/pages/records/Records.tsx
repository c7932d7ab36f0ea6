import { useNavigation } from '@react-navigation/native';
import GalleryHorizontal from 'lucide-react-native/icons/gallery-horizontal';
import Images from 'lucide-react-native/icons/images';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { discoveryEnabled } from '@/device/system/config';
import { useGate } from '@/hooks/useGate';
import { useLogbook } from '@/stores/logbook';
import { palette } from '@/style/palette';
import { radius, shadow, space, TAB_BAR_OVERLAP } from '@/style/tokens';

import { RecordList } from './RecordList';
import { StatsButton } from './StatsButton';

export function Records() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEmpty = useLogbook(
    ({ records, drafts }) => records.size + drafts.size === 0,
  );
  const addManually = () => navigation.navigate('NewRecord');
  const discover = () => navigation.navigate('PhotoDiscovery');
  const gate = useGate();
  async function review() {
    if (await gate('review')) {
      navigation.navigate('CardReview');
    }
  }

  return (
    <Page
      testID="records"
      title={t('tabs.Records')}
      actions={
        <>
          {discoveryEnabled && (
            <IconButton
              icon={Images}
              label={t('discovery.title')}
              onPress={discover}
            />
          )}
          <StatsButton />
          <IconButton
            icon={GalleryHorizontal}
            label={t('review.title')}
            onPress={review}
          />
        </>
      }>
      {isEmpty ? (
        <EmptyState
          icon={NotebookPen}
          title={t('records.empty.title')}
          message={t('records.empty.message')}>
          <Button
            label={t('records.empty.fromSchedule')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Schedule' })}
          />
          <Button
            kind="outline"
            label={t('records.empty.manually')}
            onPress={addManually}
          />
          {discoveryEnabled && (
            <Button
              kind="text"
              icon={Images}
              label={t('discovery.invitation')}
              onPress={discover}
            />
          )}
          <View style={styles.clearOfAdd} />
        </EmptyState>
      ) : (
        <RecordList />
      )}
      <IconButton
        icon={Plus}
        label={t('records.add')}
        onPress={addManually}
        style={styles.add}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  clearOfAdd: { height: 40 },
  add: {
    position: 'absolute',
    right: space.lg,
    bottom: TAB_BAR_OVERLAP + space.md,
    width: 60,
    height: 60,
    borderRadius: radius.pill,
    backgroundColor: palette.green,
    boxShadow: shadow.paper,
  },
});
