import { useQuery } from '@tanstack/react-query';
import i18next from 'i18next';
import { useEffect } from 'react';

import { phoneLanguage } from '@/device/locale';
import { loadLogbook, tidyPhotos } from '@/stores/logbook';
import { loadSettings, useSettings } from '@/stores/settings';
import { loadSubscription, recheckSubscription } from '@/stores/subscription';

import { useOnReturn } from './useOnReturn';

function applyLanguage(): void {
  const language = useSettings.getState().language ?? phoneLanguage();
  if (language !== i18next.language) {
    void i18next.changeLanguage(language);
  }
}

async function openStores() {
  await Promise.all([loadSettings(), loadLogbook(), loadSubscription()]);
  applyLanguage();
  tidyPhotos().catch(() => {});
  void recheckSubscription();
  return null;
}

/** Opens what the first screen needs. It never waits for the content or the network. */
export function useLaunch() {
  useEffect(() => useSettings.subscribe(applyLanguage), []);
  useOnReturn(applyLanguage);
  useOnReturn(recheckSubscription);
  return useQuery({
    queryKey: ['launch'],
    queryFn: openStores,
    retry: false,
    staleTime: 'static',
    networkMode: 'always',
  });
}
