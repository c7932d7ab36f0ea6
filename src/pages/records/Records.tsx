import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import GalleryHorizontal from 'lucide-react-native/icons/gallery-horizontal';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HeaderAction } from '@/components/ui/HeaderAction';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { discoveryEnabled } from '@/device/system/config';
import { useGate } from '@/hooks/useGate';
import { DamageNotice } from '@/pages/backup/damage/DamageNotice';
import { ImportSheet } from '@/pages/backup/ImportSheet';
import { useLogbook } from '@/stores/logbook';
import { palette } from '@/style/palette';
import { radius, shadow, space, TAB_BAR_OVERLAP } from '@/style/tokens';

import { AllRecords } from './AllRecords';
import { NoRecords } from './NoRecords';

export function Records() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gate = useGate();
  const hasRecords = useLogbook(({ records }) => records.size > 0);
  // Kept here, because the welcome that opens the sheet is gone once records arrive.
  const [restoring, setRestoring] = useState(false);

  return (
    <Page testID="records" title={t('tabs.Records')} actions={<Actions />}>
      <DamageNotice />
      {hasRecords ? (
        <AllRecords />
      ) : (
        <NoRecords onRestore={async () => setRestoring(await gate('backup'))} />
      )}
      <IconButton
        icon={Plus}
        label={t('records.add')}
        onPress={() => navigation.navigate('NewRecord')}
        style={[styles.add, !hasRecords && styles.quiet]}
      />
      {restoring && <ImportSheet onClose={() => setRestoring(false)} />}
    </Page>
  );
}

function Actions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gate = useGate();
  return (
    <>
      {discoveryEnabled && (
        <HeaderAction
          icon={Images}
          label={t('records.header.discovery')}
          aria-label={t('discovery.title')}
          onPress={() => navigation.navigate('PhotoDiscovery')}
        />
      )}
      <HeaderAction
        icon={ChartLine}
        label={t('records.header.stats')}
        aria-label={t('stats.title')}
        onPress={async () =>
          (await gate('stats')) && navigation.navigate('Stats')
        }
      />
      <HeaderAction
        icon={GalleryHorizontal}
        label={t('records.header.review')}
        aria-label={t('review.title')}
        onPress={async () =>
          (await gate('review')) && navigation.navigate('CardReview')
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  add: {
    position: 'absolute',
    right: space.md,
    bottom: TAB_BAR_OVERLAP + space.sm,
    width: 56,
    height: 56,
    borderRadius: radius.pill,
    backgroundColor: palette.green,
    boxShadow: shadow.paper,
  },
  // The empty state has its own green button.
  quiet: { backgroundColor: palette.white },
});
