import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { useContentRefresh } from '@/hooks/useContentRefresh';
import { useTranslation } from '@/i18n/useTranslation';
import { useContent } from '@/stores/content';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** Shows its children once teams, arenas and games have been downloaded. */
export function NeedsContent({ children }: { children: ReactNode }) {
  const status = useContent(state => state.status);
  if (status === 'ready') {
    return children;
  }
  return status === 'loading' ? <Skeleton /> : <FirstDownload />;
}

function FirstDownload() {
  const { t } = useTranslation();
  const { refresh, failure } = useContentRefresh();
  if (!failure) {
    return <Skeleton />;
  }
  return (
    <EmptyState
      icon={WifiOff}
      title={t('content.connectOnce')}
      message={`${t(`content.failure.${failure}`)}\n${t('content.manualWorks')}`}>
      <Button label={t('common.retry')} onPress={refresh} />
    </EmptyState>
  );
}
