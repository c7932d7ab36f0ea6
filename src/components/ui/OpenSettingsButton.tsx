import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { openSystemSettings } from '@/device/system/otherApps';

import { Button } from './Button';

type Props = Pick<ComponentProps<typeof Button>, 'kind' | 'compact'>;

/** The way out of a denied permission. By default it suits a `Notice`. */
export function OpenSettingsButton(look: Props) {
  const { t } = useTranslation();
  return (
    <Button
      compact
      kind="outline"
      {...look}
      label={t('common.openSettings')}
      onPress={openSystemSettings}
    />
  );
}
