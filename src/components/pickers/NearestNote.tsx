import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { inLanguage } from '@/rules/content/directory';
import type { BilingualName } from '@/rules/search/search';
import { space } from '@/style/tokens';

const MOST_SHOWN = 3;

/** Says which names a search used in place of a word that matched nothing. */
export function NearestNote({ names }: { names: BilingualName[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const shown = new Set(
    names.map(({ name, nameEn }) => inLanguage(language, name, nameEn)),
  );
  return (
    names.length > 0 && (
      <Text
        testID="nearest-note"
        aria-live="polite"
        variant="caption"
        style={styles.note}>
        {t('schedule.nearest', {
          names: [...shown].slice(0, MOST_SHOWN).join(' / '),
        })}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
