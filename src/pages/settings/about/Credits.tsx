import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';

import { Topics } from './Topics';

export function Credits() {
  const { t } = useTranslation();
  return (
    <Screen scroll testID="credits" title={t('about.credits')}>
      <Topics topics={t('about.sources', { returnObjects: true })} />
    </Screen>
  );
}
