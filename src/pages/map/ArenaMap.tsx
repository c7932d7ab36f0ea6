import { useTranslation } from 'react-i18next';

import { NeedsContent } from '@/components/NeedsContent';
import { Page } from '@/components/Page';

export function ArenaMap() {
  const { t } = useTranslation();
  return (
    <Page title={t('tabs.Map')}>
      <NeedsContent>{null}</NeedsContent>
    </Page>
  );
}
