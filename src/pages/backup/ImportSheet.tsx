import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { pickDocument } from '@/device/files/documents';
import type { CheckedBackup } from '@/storage/backupFile';
import { importBackup, openBackup } from '@/stores/backup';
import { useLogbook } from '@/stores/logbook';
import { showToast } from '@/stores/toast';
import type { ImportMode } from '@/type/backup';

import { ImportPreview } from './ImportPreview';
import { JobProgress } from './JobProgress';
import { Refusal } from './Refusal';
import { useBackupJob } from './useBackupJob';

export function ImportSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { progress, failure, run, cancel } = useBackupJob();
  const [backup, setBackup] = useState<CheckedBackup>();
  const [isDone, setDone] = useState(false);

  async function choose() {
    try {
      const document = await pickDocument();
      if (document) {
        await run('checking', async job =>
          setBackup(await openBackup(document, job)),
        );
      }
    } catch {
      showToast('error', t('backup.refusals.unreadable'));
    }
  }

  const restore = (checked: CheckedBackup, mode: ImportMode) =>
    run('importing', async job => {
      // Its photos are used up, whether or not the import succeeds.
      setBackup(undefined);
      await importBackup(checked, mode, job);
      setDone(true);
    });

  function body() {
    if (progress) {
      return <JobProgress {...progress} onCancel={cancel} />;
    }
    if (isDone) {
      return <Imported onDone={onClose} />;
    }
    if (backup) {
      return (
        <ImportPreview
          manifest={backup.manifest}
          onChoose={mode => restore(backup, mode)}
        />
      );
    }
    return (
      <>
        <Text>{t('backup.import.intro')}</Text>
        {failure && <Refusal error={failure} />}
        <Button label={t('backup.import.choose')} onPress={choose} />
      </>
    );
  }

  return (
    <Sheet scroll title={t('backup.import.title')} onClose={onClose}>
      {body()}
    </Sheet>
  );
}

function Imported({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const count = useLogbook(({ records }) => records.size);
  return (
    <>
      <Text role="heading" variant="heading" aria-live="polite">
        {t('backup.import.done')}
      </Text>
      <Text>{t('backup.import.nowHolds', { count })}</Text>
      <Button label={t('backup.done')} onPress={onDone} />
    </>
  );
}
