import { t } from 'i18next';

import { showToast } from './toast';

/** Awaits a write to the phone's storage and tells the fan if it failed. */
export const trySave = (write: Promise<unknown>): Promise<boolean> =>
  write.then(
    () => true,
    () => {
      showToast('error', t('common.writeFailed'));
      return false;
    },
  );
