import { useQuery } from '@tanstack/react-query';
import i18next from 'i18next';
import { useEffect } from 'react';

import { clearArchives } from '@/device/archive';
import { phoneLanguage } from '@/device/locale';
import { finishImport } from '@/stores/importedSettings';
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
  await finishImport();
  applyLanguage();
  tidyPhotos().catch(() => {});
  void recheckSubscription();
  void clearArchives();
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
