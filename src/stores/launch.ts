import { clearArchives } from '@/device/files/archive';

import { finishImport } from './importedSettings';
import { loadLogbook, tidyPhotos } from './logbook';
import { loadSettings } from './settings';
import { loadSubscription, recheckSubscription } from './subscription';

/** Reads what is stored, and clears up after a run that was killed. */
export async function openStores(): Promise<void> {
  await Promise.all([loadSettings(), loadLogbook(), loadSubscription()]);
  await finishImport();
  tidyPhotos().catch(() => {});
  void clearArchives();
  void recheckSubscription();
}
