import { t } from 'i18next';

import { logError } from '@/utils/logger';
import { isStorageFull } from '@/utils/storageFull';

import { showToast } from './toast';

/** Logs a failure and words it: full storage when that is the cause, else `otherwise`. */
export function explainFailure(
  where: string,
  error: unknown,
  otherwise: string = t('errors.general'),
): string {
  logError(where, error);
  return isStorageFull(error) ? t('errors.storageFull') : otherwise;
}

/** `explainFailure`, shown as a toast. */
export const reportFailure = (
  where: string,
  error: unknown,
  otherwise?: string,
): void => showToast('error', explainFailure(where, error, otherwise));

/** Awaits a write to the phone's storage and tells the fan if it failed. */
export const trySave = (
  write: Promise<unknown>,
  where = 'save',
): Promise<boolean> =>
  write.then(
    () => true,
    error => {
      reportFailure(where, error, t('errors.saveFailed'));
      return false;
    },
  );
