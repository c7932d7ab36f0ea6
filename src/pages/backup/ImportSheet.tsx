import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { pickDocument } from '@/device/files/documents';
import { importBackup, openBackup, type OpenBackup } from '@/stores/backup';
import { useLogbook, type Undo } from '@/stores/logbook';
import { reportFailure, trySave } from '@/stores/reportFailure';
import type { ImportMode } from '@/type/backup';

import { ImportPreview } from './ImportPreview';
import { JobProgress } from './JobProgress';
import { Refusal } from './Refusal';
import { useBackupJob } from './useBackupJob';

type Result = { leftOver: number; undo?: Undo };

export function ImportSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { progress, failure, run, cancel } = useBackupJob();
  const [backup, setBackup] = useState<OpenBackup>();
  const [result, setResult] = useState<Result>();

  async function choose() {
    try {
      const document = await pickDocument();
      if (document) {
        await run('checking', async job =>
          setBackup(await openBackup(document, job)),
        );
      }
    } catch (error) {
      reportFailure('backup.pick', error, t('backup.refusals.unreadable'));
    }
  }

  const restore = (checked: OpenBackup, mode: ImportMode) =>
    run('importing', async job => {
      // Its photos are used up, whether or not the import succeeds.
      setBackup(undefined);
      const earlier = useLogbook.getState().drafts;
      const undo = await importBackup(checked, mode, job);
      const leftOver = [...useLogbook.getState().drafts.values()].filter(
        ({ id, origin }) => origin === 'merge' && !earlier.has(id),
      ).length;
      setResult({ leftOver, undo: mode === 'replace' ? undo : undefined });
    });

  function body() {
    if (progress) {
      return <JobProgress {...progress} onCancel={cancel} />;
    }
    if (result) {
      return <Imported {...result} onDone={onClose} />;
    }
    if (backup) {
      return (
        <ImportPreview
          backup={backup}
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

function Imported({ leftOver, undo, onDone }: Result & { onDone: () => void }) {
  const { t } = useTranslation();
  const [isUndone, setUndone] = useState(false);
  const count = useLogbook(({ records }) => records.size);

  async function takeBack(undoReplace: Undo) {
    if (await trySave(undoReplace(), 'backup.undo')) {
      setUndone(true);
    }
  }

  return (
    <>
      <Text role="heading" variant="heading" aria-live="polite">
        {t(isUndone ? 'backup.replace.undone' : 'backup.import.done')}
      </Text>
      <Text>{t('backup.import.nowHolds', { count })}</Text>
      {leftOver > 0 && !isUndone && (
        <Notice message={t('backup.import.leftOver', { count: leftOver })} />
      )}
      <Button label={t('backup.done')} onPress={onDone} />
      {undo && !isUndone && (
        <Button
          kind="outline"
          label={t('backup.replace.undo')}
          onPress={() => takeBack(undo)}
        />
      )}
    </>
  );
}
