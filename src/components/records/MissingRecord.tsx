import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function MissingRecord() {
  const { t } = useTranslation();
  return (
    <Screen title={t('records.detailTitle')}>
      <EmptyState icon={NotebookPen} title={t('records.missing')} />
    </Screen>
  );
}
