import { useTranslation } from 'react-i18next';

import { Disclaimer } from '@/components/schedule/Disclaimer';
import { Screen } from '@/components/ui/Screen';
import { StickyNote } from '@/components/ui/StickyNote';
import { Text } from '@/components/ui/Text';
import { Topics } from '@/pages/settings/about/Topics';

export function Terms() {
  const { t } = useTranslation();
  return (
    <Screen scroll testID="terms" title={t('subscription.terms.title')}>
      <StickyNote tilt={-1}>
        <Text variant="hand">{t('subscription.terms.summary')}</Text>
      </StickyNote>
      <Topics
        topics={t('subscription.terms.topics', { returnObjects: true })}
      />
      <Disclaimer />
    </Screen>
  );
}
