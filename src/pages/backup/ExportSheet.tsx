import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { WrittenBackup } from '@/storage/backupFile';
import { deliverBackup, exportBackup } from '@/stores/backup';

import { Contents } from './Contents';
import { JobProgress } from './JobProgress';
import { Refusal } from './Refusal';
import { useBackupJob } from './useBackupJob';

export function ExportSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { progress, failure, run } = useBackupJob();
  const [backup, setBackup] = useState<WrittenBackup>();
  const start = useCallback(
    () => run('exporting', async job => setBackup(await exportBackup(job))),
    [run],
  );
  useEffect(() => {
    void start();
  }, [start]);

  return (
    <Sheet scroll title={t('backup.export.title')} onClose={onClose}>
      {progress && <JobProgress {...progress} onCancel={onClose} />}
      {failure && (
        <>
          <Refusal error={failure} />
          <Button label={t('common.retry')} onPress={start} />
        </>
      )}
      {backup && <Delivery backup={backup} onDone={onClose} />}
    </Sheet>
  );
}

type DeliveryProps = { backup: WrittenBackup; onDone: () => void };

function Delivery({ backup, onDone }: DeliveryProps) {
  const { t } = useTranslation();
  const [state, setState] = useState<
    'ready' | 'save' | 'share' | 'delivered' | 'failed'
  >('ready');

  async function deliver(way: 'save' | 'share') {
    setState(way);
    try {
      setState((await deliverBackup(backup, way)) ? 'delivered' : state);
    } catch {
      setState('failed');
    }
  }

  const isBusy = state === 'save' || state === 'share';
  const isDone = state === 'delivered';
  return (
    <>
      <Contents manifest={backup.manifest} />
      <Text role="heading" variant="heading" aria-live="polite">
        {t(isDone ? 'backup.export.done' : 'backup.export.ready')}
      </Text>
      <Text variant="secondary">
        {t('backup.export.keepSafe', { name: backup.file.name })}
      </Text>
      {state === 'failed' && (
        <Notice isError message={t('backup.export.notSaved')} />
      )}
      {isDone ? (
        <Button label={t('backup.done')} onPress={onDone} />
      ) : (
        (['save', 'share'] as const).map(way => (
          <Button
            key={way}
            kind={way === 'save' ? 'primary' : 'outline'}
            label={t(`backup.export.${way}`)}
            busy={state === way}
            disabled={isBusy}
            onPress={() => deliver(way)}
          />
        ))
      )}
    </>
  );
}
