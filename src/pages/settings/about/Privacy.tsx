import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { StickyNote } from '@/components/ui/StickyNote';
import { Text } from '@/components/ui/Text';
import { startMapbox } from '@/device/map/mapbox';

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
