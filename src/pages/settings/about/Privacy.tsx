import { Screen } from '@/components/Screen';
import { StickyNote } from '@/components/StickyNote';
import { Text } from '@/components/Text';
import { startMapbox } from '@/device/mapbox';
import { useTranslation } from '@/i18n/useTranslation';

import { Topics } from './Topics';

export function Privacy() {
  const { t } = useTranslation();
  const { mapbox, builtInMap, ...always } = t('about.leaves', {
    returnObjects: true,
  });
  return (
    <Screen scroll testID="privacy" title={t('about.privacy')}>
      <StickyNote tilt={-1}>
        <Text variant="hand">{t('about.promise')}</Text>
      </StickyNote>
      <Topics topics={{ ...always, map: startMapbox ? mapbox : builtInMap }} />
    </Screen>
  );
}
