import { useTranslation } from 'react-i18next';

import { NeedsContent } from '@/components/NeedsContent';
import { Page } from '@/components/Page';

export function Settings() {
  const { t } = useTranslation();
  return (
    <Page title={t('tabs.Settings')}>
      <NeedsContent>{null}</NeedsContent>
    </Page>
  );
}
