import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { SettingsSection } from '@/components/ui/SettingsSection';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useGate } from '@/hooks/useGate';
import { countNewerThan } from '@/rules/backup/backupManifest';
import { useLogbook } from '@/stores/logbook';
import { useSettings } from '@/stores/settings';
import { palette } from '@/style/palette';
import { todayInJapan } from '@/utils/dates';

import { DamageRow } from './damage/DamageRow';
import { ExportSheet } from './ExportSheet';
import { ImportSheet } from './ImportSheet';

type Task = 'export' | 'import';

/** When the last backup was saved, and how many records it lacks. */
function useBackupStatus(): string {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const records = useLogbook(logbook => logbook.records);
  const lastExportAt = useSettings(settings => settings.lastExportAt);
  if (lastExportAt === null) {
    return records.size === 0
      ? t('backup.export.detail')
      : t('backup.status.never', { count: records.size });
  }
  const day = dates.long(todayInJapan(Date.parse(lastExportAt)));
  const count = countNewerThan(records, lastExportAt);
  const newer =
    count === 0
      ? t('backup.status.upToDate')
      : t('backup.status.newer', { count });
  return `${t('backup.status.last', { day })}\n${newer}`;
}

export function BackupSection() {
  const { t } = useTranslation();
  const gate = useGate();
  const status = useBackupStatus();
  const [task, setTask] = useState<Task | null>(null);
  const close = () => setTask(null);

  async function start(chosen: Task) {
    if (await gate('backup')) {
      setTask(chosen);
    }
  }

  return (
    <SettingsSection title={t('backup.title')}>
      <ListRow
        testID="export"
        label={t('backup.export.title')}
        detail={status}
        leading={<Upload size={20} color={palette.muted} />}
        onPress={() => start('export')}
      />
      <ListRow
        testID="import"
        label={t('backup.import.title')}
        detail={t('backup.import.detail')}
        leading={<Download size={20} color={palette.muted} />}
        onPress={() => start('import')}
      />
      <DamageRow />
      {task === 'export' && <ExportSheet onClose={close} />}
      {task === 'import' && <ImportSheet onClose={close} />}
    </SettingsSection>
  );
}
