import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';

export function Disclaimer() {
  const { t } = useTranslation();
  return <Notice message={t('about.disclaimer')} />;
}
