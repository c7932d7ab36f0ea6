import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { SettingsSection } from '@/components/ui/SettingsSection';
import { useGate } from '@/hooks/useGate';
import { palette } from '@/style/palette';

import { ExportSheet } from './ExportSheet';
import { ImportSheet } from './ImportSheet';

type Task = 'export' | 'import';

export function BackupSection() {
  const { t } = useTranslation();
  const gate = useGate();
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
        detail={t('backup.export.detail')}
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
      {task === 'export' && <ExportSheet onClose={close} />}
      {task === 'import' && <ImportSheet onClose={close} />}
    </SettingsSection>
  );
}
