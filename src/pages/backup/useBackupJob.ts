import { useCallback, useEffect, useRef, useState } from 'react';

import { asRefusal, type BackupError } from '@/rules/backup/backupError';
import { closeBackup } from '@/stores/backup';
import type { Job } from '@/type/backup';
import { logError } from '@/utils/logger';

export type JobName = 'exporting' | 'checking' | 'importing';

/** Runs a sheet's long steps, one at a time. Closing the sheet stops them and clears up. */
export function useBackupJob() {
  const [progress, setProgress] = useState<{
    name: JobName;
    percent: number;
  }>();
  const [failure, setFailure] = useState<BackupError>();
  const running = useRef<AbortController>(undefined);
  const cancel = useCallback(() => running.current?.abort(), []);

  useEffect(
    () => () => {
      cancel();
      void closeBackup();
    },
    [cancel],
  );

  const run = useCallback(
    async (name: JobName, work: (job: Job) => Promise<void>) => {
      if (running.current) {
        return;
      }
      running.current = new AbortController();
      const { signal } = running.current;
      const onProgress = (share: number) => {
        const percent = Math.floor(share * 100);
        setProgress(shown =>
          shown?.percent === percent ? shown : { name, percent },
        );
      };
      setFailure(undefined);
      onProgress(0);
      try {
        await work({ signal, onProgress });
      } catch (error) {
        if (!signal.aborted) {
          logError('backup.job', error);
          setFailure(asRefusal(error));
        }
      }
      running.current = undefined;
      setProgress(undefined);
    },
    [],
  );

  return { progress, failure, run, cancel };
}
