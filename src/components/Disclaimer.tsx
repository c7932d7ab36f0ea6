import { useTranslation } from '@/i18n/useTranslation';

import { Notice } from './Notice';

export function Disclaimer() {
  const { t } = useTranslation();
  return <Notice message={t('about.disclaimer')} />;
}
