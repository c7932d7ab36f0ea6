import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  SaveDraftsButton,
  useCompleteDraftCount,
} from '@/components/records/SaveDraftsButton';
import { NeedsContent } from '@/components/schedule/NeedsContent';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { OpenSettingsButton } from '@/components/ui/OpenSettingsButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { librarySource } from '@/device/photos/photoLibrary';
import type { Find } from '@/rules/discovery/discovery';
import { useLogbook } from '@/stores/logbook';
import { space } from '@/style/tokens';
import { groupBy } from '@/utils/collections';

import { FindRow } from './FindRow';
import { ScanStatus } from './ScanStatus';
import { useDiscovery, type Discovery } from './useDiscovery';

export function PhotoDiscovery() {
  const { t } = useTranslation();
  const discovery = useDiscovery();
  const drafts = useLogbook(logbook => logbook.drafts);
  const complete = useCompleteDraftCount(drafts);
  return (
    <Screen
      testID="discovery"
      title={t('discovery.title')}
      footer={
        discovery.phase !== 'idle' &&
        complete > 0 && <SaveDraftsButton kind="primary" count={complete} />
      }>
      <NeedsContent>
        {discovery.phase === 'idle' ? (
          <Invitation {...discovery} />
        ) : (
          <Finds {...discovery} />
        )}
      </NeedsContent>
    </Screen>
  );
}

function Invitation({ access, search }: Discovery) {
  const { t } = useTranslation();
  if (access === 'denied' || access === 'locationWithheld') {
    return (
      <EmptyState
        icon={access === 'denied' ? ImageOff : MapPinOff}
        title={t(`discovery.${access}.title`)}
        message={t(`discovery.${access}.message`)}>
        <OpenSettingsButton kind="primary" compact={false} />
        <Button kind="outline" label={t('common.retry')} onPress={search} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={Images}
      title={t('discovery.intro.title')}
      message={t('discovery.intro.message')}>
      <Button label={t(`discovery.start.${librarySource}`)} onPress={search} />
    </EmptyState>
  );
}

/** A year's heading, or a find. */
type Row = string | Find;

const keyOf = (row: Row) => (typeof row === 'string' ? row : row.id);
const kindOf = (row: Row) => typeof row;
const renderRow = ({ item }: { item: Row }) =>
  typeof item === 'string' ? <Year year={item} /> : <FindRow find={item} />;

function Finds(discovery: Discovery) {
  const { finds } = discovery.scan;
  const rows = useMemo(
    () => [...groupBy(finds, find => find.day.slice(0, 4))].flat(2),
    [finds],
  );
  return (
    <List
      data={rows}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={renderRow}
      ListHeaderComponent={<ScanStatus {...discovery} />}
      contentContainerStyle={styles.list}
    />
  );
}

function Year({ year }: { year: string }) {
  const { t } = useTranslation();
  return (
    <Text role="heading" variant="heading" style={styles.year}>
      {t('discovery.year', { year })}
    </Text>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: space.xl },
  year: { paddingHorizontal: space.lg, paddingTop: space.md },
});
