import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isOpenElsewhere } from '@/device/system/tabLock';
import { copyErrorDetails } from '@/stores/errorDetails';
import { explainFailure } from '@/stores/reportFailure';
import { isStorageFull } from '@/utils/storageFull';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Text } from './Text';

type Props = {
  cause: 'screen' | 'store' | 'newerStore';
  error?: unknown;
  onRetry: () => void;
};

/** Fills the window when the app cannot go on. Nothing stored is touched. */
export function ErrorScreen({ cause, error, onRetry }: Props) {
  const { t } = useTranslation();
  // There is no toast host here.
  const [outcome, setOutcome] = useState<string>();
  const copy = () =>
    copyErrorDetails().then(
      () => setOutcome(t('errors.copied')),
      failure => setOutcome(explainFailure('details.copy', failure)),
    );

  function message() {
    if (isStorageFull(error)) {
      return t('errors.store.storageFull');
    }
    return isOpenElsewhere(error)
      ? t('errors.store.openElsewhere')
      : t(`errors.${cause}.message`);
  }

  return (
    <EmptyState
      icon={TriangleAlert}
      title={t(`errors.${cause}.title`)}
      message={message()}>
      <Button label={t('common.retry')} onPress={onRetry} />
      <Button kind="text" label={t('errors.copyDetails')} onPress={copy} />
      <Text centred role="status" aria-live="polite" variant="caption">
        {outcome ?? t('errors.detailsHint')}
      </Text>
    </EmptyState>
  );
}
