import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { space } from '@/style/tokens';

/** Says which names a search used in place of a word that matched nothing. */
export function NearestNote({ names }: { names: string[] }) {
  const { t } = useTranslation();
  return (
    names.length > 0 && (
      <Text
        testID="nearest-note"
        aria-live="polite"
        variant="caption"
        style={styles.note}>
        {t('schedule.nearest', { names: names.join(' / ') })}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
