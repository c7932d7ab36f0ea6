import { useTranslation } from 'react-i18next';

import { NeedsContent } from '@/components/NeedsContent';
import { Page } from '@/components/Page';

export function ArenaDetail() {
  const { t } = useTranslation();
  return (
    <Page title={t('tabs.Arenas')}>
      <NeedsContent>{null}</NeedsContent>
    </Page>
  );
}
