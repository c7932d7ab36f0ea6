import { CommonActions, useNavigation } from '@react-navigation/native';
import { dequal } from 'dequal/lite';
import { useTranslation } from 'react-i18next';

import { liveLinksOf } from '@/rules/cards/links';
import { ask } from '@/stores/dialog';
import { revokeLinks } from '@/stores/links';
import { useLogbook } from '@/stores/logbook';
import { deleteRecords } from '@/stores/records';
import { showToast } from '@/stores/toast';
import { trySaveWithUndo, undoAction } from '@/stores/undoOffer';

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

  /** The record's page is in the stack twice if the fan came back to it through its arena. */
  const leave = () =>
    navigation.dispatch(state => {
      const routes = state.routes.filter(
        ({ name, params }) =>
          name !== 'RecordDetail' || !dequal(params, { id }),
      );
      return CommonActions.reset({
        ...state,
        routes,
        index: routes.length - 1,
      });
    });

  return async () => {
    const answer = await confirm();
    if (!answer) {
      return;
    }
    // The deletion does not wait for the server.
    const revoked = revokeLinks(answer === 'keepLink' ? [] : publicLinks());
    leave();
    const done = t('records.deletion.done');
    const deleting = deleteRecords([id]);
    const deleted = await trySaveWithUndo(deleting, done, 'records.delete');
    if (deleted && !(await revoked)) {
      // This toast takes the place of the one that offered Undo.
      showToast(
        'error',
        `${done}\n${t('links.revoke.unconfirmed')}`,
        undoAction(await deleting, 'records.delete'),
      );
    }
  };
}
