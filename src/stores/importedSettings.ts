import { logError } from '@/utils/logger';

import { useLogbook } from './logbook';
import { changeSettings, useSettings } from './settings';

/**
 * Takes over the settings that the latest import committed, once. It runs
 * after the import and again at launch, in case the app was killed in between.
 */
export async function finishImport(): Promise<void> {
  const [latest] = useLogbook.getState().imports.values();
  if (latest && latest.id !== useSettings.getState().lastImportId) {
    const change = { ...latest.settings, lastImportId: latest.id };
    // They are safe in the logbook, so they apply even if they cannot be copied yet.
    await changeSettings(change).catch(error => {
      logError('settings.import', error);
      useSettings.setState(change);
    });
  }
}
