import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

type Props = { cause: 'screen' | 'store' | 'newerStore'; onRetry: () => void };

/** Fills the window when the app cannot go on. Nothing stored is touched. */
export function ErrorScreen({ cause, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      title={t(`errorScreen.${cause}.title`)}
      message={t(`errorScreen.${cause}.message`)}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
