import { useTranslation } from 'react-i18next';

import { NeedsContent } from '@/components/NeedsContent';
import { Page } from '@/components/Page';

export function Schedule() {
  const { t } = useTranslation();
  return (
    <Page title={t('tabs.Schedule')}>
      <NeedsContent>{null}</NeedsContent>
    </Page>
  );
}
