import { logged } from '@/utils/logger';

import { finishImport, tidyAtLaunch } from './backup';
import { setSettingsAside } from './damage';
import { loadLogbook } from './logbook';
import { loadSettings } from './settings';
import { loadSubscription, recheckSubscription } from './subscription';

/** Reads what is stored, sets aside what is damaged, and clears up after earlier runs. */
export async function openStores(): Promise<void> {
  const [damagedSettings] = await Promise.all([
    loadSettings(),
    loadLogbook(),
    loadSubscription(),
  ]);
  if (damagedSettings !== null) {
    await setSettingsAside(damagedSettings).catch(logged('settings.repair'));
  }
  await finishImport();
  void tidyAtLaunch();
  void recheckSubscription();
}
