import dayjs from 'dayjs';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useContentRefresh } from '@/hooks/useContentRefresh';
import { useContent } from '@/stores/content';
import { palette } from '@/style/palette';
import { space, TOUCH_TARGET } from '@/style/tokens';

/** How far the list can be trusted: when it was fetched, why not since, and that it is unofficial. */
export function Freshness() {
  const { t } = useTranslation();
  const syncedAt = useContent(state => state.cached?.syncedAt);
  const { refresh, refreshing, failure } = useContentRefresh();
  // A moment in the fan's own day, so this one time is on the phone's clock.
  const time = dayjs(syncedAt).format(`${t('dates.dayPattern')} HH:mm`);
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="caption" colour={palette.ink}>
          {t('schedule.lastUpdated', { time })}
        </Text>
        {failure && !refreshing && (
          <Text role="alert" variant="caption" colour={palette.danger}>
            {t('schedule.refreshFailed', {
              cause: t(`content.failure.${failure}`),
            })}
          </Text>
        )}
        <Text variant="caption">{t('schedule.unofficial')}</Text>
      </View>
      {refreshing ? (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={palette.link}
          style={styles.spinner}
        />
      ) : (
        <IconButton
          icon={RefreshCw}
          label={t('schedule.refresh')}
          colour={palette.link}
          onPress={() => refresh()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  words: { flex: 1, paddingVertical: space.xs },
  spinner: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});
