import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { WrittenBackup } from '@/storage/backupFile';
import { deliverBackup, exportBackup, type Delivery } from '@/stores/backup';
import { useLogbook } from '@/stores/logbook';
import { explainFailure } from '@/stores/reportFailure';

import { Contents } from './Contents';
import { JobProgress } from './JobProgress';
import { Refusal } from './Refusal';
import { useBackupJob } from './useBackupJob';

export function ExportSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { progress, failure, run } = useBackupJob();
  const [backup, setBackup] = useState<WrittenBackup>();
  const hasDamage = useLogbook(({ damage }) => damage.size > 0);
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
      {backup && <Destination backup={backup} onDone={onClose} />}
      {backup && hasDamage && (
        <Text variant="secondary">{t('backup.damage.notInBackup')}</Text>
      )}
    </Sheet>
  );
}

type DestinationProps = { backup: WrittenBackup; onDone: () => void };

function Destination({ backup, onDone }: DestinationProps) {
  const { t } = useTranslation();
  const [delivery, setDelivery] = useState<Delivery>();
  const [pending, setPending] = useState<'save' | 'share'>();
  const [failure, setFailure] = useState<string>();

  async function deliver(way: 'save' | 'share') {
    setPending(way);
    setFailure(undefined);
    try {
      setDelivery(await deliverBackup(backup, way));
    } catch (error) {
      setFailure(
        explainFailure('backup.deliver', error, t('backup.export.notSaved')),
      );
    }
    setPending(undefined);
  }

  const isSaved = delivery === 'saved';
  return (
    <>
      <Contents manifest={backup.manifest} />
      <Text role="heading" variant="heading" aria-live="polite">
        {t(isSaved ? 'backup.export.done' : 'backup.export.ready')}
      </Text>
      <Text variant="secondary">
        {t('backup.export.keepSafe', { name: backup.file.name })}
      </Text>
      {delivery === 'sent' && <Notice message={t('backup.export.sent')} />}
      {failure !== undefined && <Notice isError message={failure} />}
      {isSaved ? (
        <Button label={t('backup.done')} onPress={onDone} />
      ) : (
        (['save', 'share'] as const).map(way => (
          <Button
            key={way}
            kind={way === 'save' ? 'primary' : 'outline'}
            label={t(`backup.export.${way}`)}
            busy={pending === way}
            disabled={pending !== undefined}
            onPress={() => deliver(way)}
          />
        ))
      )}
    </>
  );
}
