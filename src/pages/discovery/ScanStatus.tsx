import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { OpenSettingsButton } from '@/components/ui/OpenSettingsButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { librarySource } from '@/device/photos/photoLibrary';
import { space } from '@/style/tokens';

import type { Discovery } from './useDiscovery';

/** How the search is going or how it ended, and why games may be missing. */
export function ScanStatus(discovery: Discovery) {
  const { t } = useTranslation();
  const { phase, access, scan, search, stop, choosePhotos } = discovery;
  const searching = phase === 'searching';
  const count = scan.finds.length;
  const percent = Math.round(scan.progress * 100);

  function headline() {
    if (phase !== 'finished') {
      return t(searching ? 'discovery.searching' : 'discovery.stopped');
    }
    if (count > 0) {
      return t('discovery.found', { count });
    }
    return scan.seen > 0 && scan.unlocated === scan.seen
      ? t('discovery.cannotMatch')
      : t('discovery.none');
  }

  return (
    <View style={styles.status}>
      <View style={styles.line}>
        <Text aria-live="polite" variant="strong" style={styles.headline}>
          {headline()}
        </Text>
        <Button
          compact
          kind="outline"
          label={t(
            searching ? 'common.cancel' : `discovery.again.${librarySource}`,
          )}
          onPress={searching ? stop : search}
        />
      </View>
      {searching && (
        <ProgressBar label={t('discovery.searching')} percent={percent} />
      )}
      {phase === 'failed' && <Notice isError message={t('discovery.failed')} />}
      {phase === 'finished' && (
        <Text variant="secondary">
          {t(count > 0 ? 'discovery.howToConfirm' : 'discovery.howItMatches')}
        </Text>
      )}
      {!searching && scan.unlocated > 0 && (
        <Notice message={t('discovery.unlocated', { count: scan.unlocated })} />
      )}
      {!searching && access === 'limited' && (
        <Notice message={t('discovery.limited.message')}>
          <Button
            compact
            kind="quiet"
            label={t('discovery.limited.choose')}
            onPress={choosePhotos}
          />
          <OpenSettingsButton />
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  headline: { flexShrink: 1 },
});
