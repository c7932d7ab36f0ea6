import { useQuery } from '@tanstack/react-query';
import i18next from 'i18next';
import { useEffect } from 'react';

import { phoneLanguage } from '@/device/system/locale';
import { openStores } from '@/stores/launch';
import { useSettings } from '@/stores/settings';
import { recheckSubscription } from '@/stores/subscription';

import { useOnReturn } from './useOnReturn';

function applyLanguage(): void {
  const language = useSettings.getState().language ?? phoneLanguage();
  if (language !== i18next.language) {
    void i18next.changeLanguage(language);
  }
}

async function launch() {
  await openStores();
  applyLanguage();
  return null;
}

/** Opens what the first screen needs. It never waits for the content or the network. */
export function useLaunch() {
  useEffect(() => useSettings.subscribe(applyLanguage), []);
  useOnReturn(applyLanguage);
  useOnReturn(recheckSubscription);
  return useQuery({
    queryKey: ['launch'],
    queryFn: launch,
    retry: false,
    staleTime: 'static',
    networkMode: 'always',
  });
}
