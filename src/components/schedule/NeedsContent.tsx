import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useContentRefresh } from '@/hooks/useContentRefresh';
import { useContent } from '@/stores/content';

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
