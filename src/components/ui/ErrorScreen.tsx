import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { copyErrorDetails } from '@/stores/errorDetails';
import { explainFailure } from '@/stores/reportFailure';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Text } from './Text';

type Props = { cause: 'screen' | 'store' | 'newerStore'; onRetry: () => void };

/** Fills the window when the app cannot go on. Nothing stored is touched. */
export function ErrorScreen({ cause, onRetry }: Props) {
  const { t } = useTranslation();
  // There is no toast host here.
  const [outcome, setOutcome] = useState<string>();
  const copy = () =>
    copyErrorDetails().then(
      () => setOutcome(t('errors.copied')),
      error => setOutcome(explainFailure('details.copy', error)),
    );
  return (
    <EmptyState
      icon={TriangleAlert}
      title={t(`errorScreen.${cause}.title`)}
      message={t(`errorScreen.${cause}.message`)}>
      <Button label={t('common.retry')} onPress={onRetry} />
      <Button kind="text" label={t('errors.copyDetails')} onPress={copy} />
      <Text centred role="status" aria-live="polite" variant="caption">
        {outcome ?? t('errors.detailsHint')}
      </Text>
    </EmptyState>
  );
}
