import { Screen } from '@/components/Screen';
import { useTranslation } from '@/i18n/useTranslation';

import { Topics } from './Topics';

export function Credits() {
  const { t } = useTranslation();
  return (
    <Screen scroll testID="credits" title={t('about.credits')}>
      <Topics topics={t('about.sources', { returnObjects: true })} />
    </Screen>
  );
}
