import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { playSuccessHaptic } from '@/device/system/haptics';
import { useGate } from '@/hooks/useGate';
import { findDuplicate } from '@/rules/records/records';
import {
  validateForm,
  type FormErrors,
  type RecordFields,
} from '@/rules/records/validateRecord';
import { useContent } from '@/stores/content';
import { ask } from '@/stores/dialog';
import { useLogbook } from '@/stores/logbook';
import { saveRecord } from '@/stores/records';
import { trySave } from '@/stores/reportFailure';
import { NotEntitledError } from '@/stores/subscription';
import { showToast } from '@/stores/toast';
import type { RecordForm } from '@/type/logbook';
import { todayInJapan } from '@/utils/dates';

import type { DraftKeeping } from './useDraftKeeping';
import type { FormHandle } from './useRecordForm';

export function useSaveRecord(
  id: string,
  { form, latest }: FormHandle,
  draft: DraftKeeping,
  onInvalid: (errors: FormErrors) => void,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gate = useGate();
  const [saved] = useState(() => useLogbook.getState().records.get(id));
  const [attempted, setAttempted] = useState(false);
  const [writeFailed, setWriteFailed] = useState(false);
  const saving = useRef(false);

  const check = (current: RecordForm) =>
    validateForm(current, {
      today: todayInJapan(),
      catalog: useContent.getState().catalog,
      saved,
    });

  function showRecord(recordId: string): true {
    // An edit goes back to its record; anything else takes the editor's place.
    const action =
      saved?.id === recordId ? StackActions.popTo : StackActions.replace;
    navigation.dispatch(action('RecordDetail', { id: recordId }));
    return true;
  }

  async function write(fields: RecordFields): Promise<boolean> {
    try {
      await draft.finishWith(() => saveRecord(id, fields));
    } catch (error) {
      if (error instanceof NotEntitledError) {
        return (await gate(error.benefit)) && write(fields);
      }
      setWriteFailed(true);
      return false;
    }
    playSuccessHaptic();
    showToast('success', t('editor.saved'));
    return showRecord(id);
  }

  /** True once the editor is on its way out. */
  async function attempt(): Promise<boolean> {
    const { fields, errors } = check(latest());
    if (!fields) {
      setAttempted(true);
      onInvalid(errors);
      return false;
    }
    const { scheduleGameId } = fields;
    const duplicate =
      saved?.scheduleGameId !== scheduleGameId &&
      findDuplicate(useLogbook.getState().records, { id, scheduleGameId });
    if (!duplicate) {
      return write(fields);
    }
    const answer = await ask({
      title: t('editor.duplicate.title'),
      message: t('editor.duplicate.message'),
      choices: [
        { id: 'open', label: t('editor.duplicate.open') },
        { id: 'save', label: t('editor.duplicate.save'), kind: 'outline' },
      ],
    });
    if (answer === 'open') {
      return (await trySave(draft.setAside())) && showRecord(duplicate.id);
    }
    return answer === 'save' && write(fields);
  }

  async function save() {
    if (!saving.current) {
      saving.current = true;
      Keyboard.dismiss();
      setWriteFailed(false);
      saving.current = await attempt();
    }
  }

  const errors: FormErrors = attempted ? check(form).errors : {};
  return { save, errors, writeFailed };
}
