import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { liveLinksOf } from '@/rules/cards/links';
import { ask } from '@/stores/dialog';
import { revokeLinks } from '@/stores/links';
import { useLogbook } from '@/stores/logbook';
import { deleteRecords } from '@/stores/records';
import { trySave } from '@/stores/reportFailure';
import { showToast } from '@/stores/toast';

export function useDeleteRecord(id: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const publicLinks = () => liveLinksOf(useLogbook.getState().links, id);

  function confirm() {
    const title = t('records.deletion.title');
    const message = t('records.deletion.message');
    return publicLinks().length === 0
      ? ask({
          title,
          message,
          choices: [
            { id: 'delete', label: t('common.delete'), kind: 'danger' },
          ],
        })
      : ask({
          title,
          message: `${message}\n\n${t('links.deletion.message')}`,
          choices: [
            { id: 'delete', label: t('links.deletion.revoke'), kind: 'danger' },
            {
              id: 'keepLink',
              label: t('links.deletion.keep'),
              kind: 'outline',
            },
          ],
        });
  }

  return async () => {
    const answer = await confirm();
    if (!answer) {
      return;
    }
    // The deletion does not wait for the server.
    const revoked = revokeLinks(answer === 'keepLink' ? [] : publicLinks());
    if (await trySave(deleteRecords([id]))) {
      showToast('info', t('records.deletion.done'));
      navigation.goBack();
    }
    if (!(await revoked)) {
      showToast('error', t('links.revoke.unconfirmed'));
    }
  };
}
