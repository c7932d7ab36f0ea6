import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showToast, stored } from '@/hooks/toast';
import { ask } from '@/stores/dialog';
import { deleteRecords } from '@/stores/records';

export function useDeleteRecord(id: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return async () => {
    const answer = await ask({
      title: t('records.deletion.title'),
      message: t('records.deletion.message'),
      choices: [{ id: 'delete', label: t('common.delete'), kind: 'danger' }],
    });
    if (answer && (await stored(deleteRecords([id])))) {
      showToast('info', t('records.deletion.done'));
      navigation.goBack();
    }
  };
}
