import dayjs from 'dayjs';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useContentRefresh } from '@/hooks/useContentRefresh';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useContent } from '@/stores/content';
import { palette } from '@/style/palette';
import { space, TIGHT_TEXT_SCALE } from '@/style/tokens';

/** When the schedule was fetched, and the button that fetches it again. */
export function LastUpdated() {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const { refresh, refreshing, failure } = useContentRefresh();
  // A moment in the fan's own day, so this one time is on the phone's clock.
  const synced = dayjs(useContent(state => state.cached?.syncedAt));
  const clock = synced.format('HH:mm');
  const isCurrent = !failure && synced.isSame(dayjs(), 'day');
  const time = isCurrent
    ? clock
    : `${dates.long(synced.format('YYYY-MM-DD'))} ${clock}`;
  return (
    <View style={styles.row}>
      <Text
        variant="caption"
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={styles.time}>
        {t('schedule.lastUpdated', { time })}
      </Text>
      <Tap
        aria-label={t('schedule.refresh')}
        aria-busy={refreshing}
        onPress={() => refresh()}
        style={styles.refresh}>
        {refreshing ? (
          <ActivityIndicator aria-hidden color={palette.link} />
        ) : (
          <RefreshCw size={18} color={palette.link} />
        )}
      </Tap>
    </View>
  );
}

export function RefreshFailure() {
  const { t } = useTranslation();
  const { refreshing, failure } = useContentRefresh();
  return (
    failure &&
    !refreshing && (
      <Text
        role="alert"
        variant="caption"
        colour={palette.danger}
        style={styles.failure}>
        {t('schedule.refreshFailed', {
          cause: t(`content.failure.${failure}`),
        })}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    marginRight: -space.sm,
  },
  time: { flexShrink: 1, textAlign: 'right' },
  refresh: { alignItems: 'center', justifyContent: 'center' },
  failure: { paddingHorizontal: space.md, paddingTop: space.sm },
});
