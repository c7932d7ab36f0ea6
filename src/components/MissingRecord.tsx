import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import { useTranslation } from '@/i18n/useTranslation';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export function MissingRecord() {
  const { t } = useTranslation();
  return (
    <Screen title={t('records.detailTitle')}>
      <EmptyState icon={NotebookPen} title={t('records.missing')} />
    </Screen>
  );
}
