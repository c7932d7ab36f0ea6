import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import type { BackupError } from '@/rules/backup/backupError';
import { BACKUP_LIMITS, MEGABYTE } from '@/rules/backup/backupEntries';

/** A name in a zip can be thousands of characters long. */
const MAX_WHERE_LENGTH = 120;

const LIMITS = {
  gigabytes: BACKUP_LIMITS.archiveBytes / MEGABYTE / 1024,
  megabytes: BACKUP_LIMITS.fileBytes / MEGABYTE,
};

export function Refusal({ error }: { error: BackupError }) {
  const { t } = useTranslation();
  const cause = t(`backup.refusals.${error.reason}`, {
    ...LIMITS,
    where: error.where.slice(0, MAX_WHERE_LENGTH),
  });
  return (
    <View testID="backup-refusal">
      <Notice isError message={`${cause}\n${t('backup.unchanged')}`} />
    </View>
  );
}
