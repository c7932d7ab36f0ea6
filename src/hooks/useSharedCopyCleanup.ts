import { useEffect } from 'react';

import { clearSharedCopies } from '@/device/sharing/share';

import { useOnReturn } from './useOnReturn';

/** A shared export holds the fan's home and revoke keys, so its copy must not linger. */
export function useSharedCopyCleanup(): void {
  useEffect(() => {
    void clearSharedCopies();
  }, []);
  useOnReturn(clearSharedCopies);
}
