import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGate, useIsSubscriber } from '@/hooks/useGate';
import type { Benefit } from '@/type/subscription';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

type Props = { benefit: Benefit; title: string; children: ReactNode };

/** Wraps a subscriber's whole screen, which an address or a lapse can leave a free fan on. */
export function Locked({ benefit, title, children }: Props) {
  const { t } = useTranslation();
  const gate = useGate();
  if (useIsSubscriber()) {
    return children;
  }
  return (
    <Screen testID="locked" title={title}>
      <EmptyState
        icon={Lock}
        title={t('subscription.locked')}
        message={t(`subscription.benefits.${benefit}.detail`)}>
        <Button
          label={t('subscription.seePlans')}
          onPress={() => gate(benefit)}
        />
      </EmptyState>
    </Screen>
  );
}
