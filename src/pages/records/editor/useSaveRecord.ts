import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { playSuccessHaptic } from '@/device/system/haptics';
import { useGate } from '@/hooks/useGate';
import { applyEdit, openForm } from '@/rules/records/drafts';
import { followForm } from '@/rules/records/followContent';
import { findDuplicate, isSameGame } from '@/rules/records/records';
import {
  validateForm,
  type FormErrors,
  type RecordFields,
} from '@/rules/records/validateRecord';
import { useContent } from '@/stores/content';
import { ask } from '@/stores/dialog';
import { moveEntries } from '@/stores/drafts';
import { useLogbook } from '@/stores/logbook';
import { savePlan } from '@/stores/plans';
import { saveRecord } from '@/stores/records';
import { explainFailure } from '@/stores/reportFailure';
import { NotEntitledError } from '@/stores/subscription';
import { showToast } from '@/stores/toast';
import type { RecordForm } from '@/type/logbook';
import { todayInJapan } from '@/utils/dates';

import type { DraftKeeping } from './useDraftKeeping';
import type { FormPhotos } from './useFormPhotos';
import type { FormHandle } from './useRecordForm';

type Editor = {
  id: string;
  /** The record or plan as it was when the editor opened. */
  base?: RecordForm;
  handle: FormHandle;
  draft: DraftKeeping;
  photos: FormPhotos;
  reveal: (fields: string[]) => void;
};

/** A plan needs no arena yet, and no game in the schedule. */
const forPlan = ({ arenaId, gameDate, ...others }: FormErrors): FormErrors =>
  gameDate && gameDate !== 'dateInFuture' ? { gameDate, ...others } : others;

export function useSaveRecord(editor: Editor) {
  const { id, base, handle, draft, photos, reveal } = editor;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gate = useGate();
  const [failure, setFailure] = useState<string | null>(null);
  const saved = () => useLogbook.getState().records.get(id);

  /** The form, with whatever has happened to its record since the editor opened. */
  function upToDate(form: RecordForm): RecordForm {
    const { catalog } = useContent.getState();
    const stored = openForm(id, useLogbook.getState(), catalog)?.base;
    return base && stored
      ? applyEdit(followForm(base, catalog), form, stored)
      : form;
  }

  const check = (form: RecordForm) =>
    validateForm(upToDate(form), {
      today: todayInJapan(),
      catalog: useContent.getState().catalog,
      saved: saved(),
    });

  async function isReady(errorsOf: (form: RecordForm) => FormErrors) {
    Keyboard.dismiss();
    setFailure(null);
    // The fan may leave the editor while Save waits.
    if (!(await photos.ready()) || draft.isFinished()) {
      reveal(['photos']);
      return false;
    }
    handle.showErrors(errorsOf);
    const wrong = Object.keys(handle.store.getState().errors);
    reveal(wrong);
    return wrong.length === 0;
  }

  async function finish(write: () => Promise<unknown>): Promise<boolean> {
    try {
      await draft.finishWith(write);
      return true;
    } catch (error) {
      if (!(error instanceof NotEntitledError)) {
        const otherwise = t('errors.saveFailed');
        setFailure(explainFailure('editor.save', error, otherwise));
      } else if (await gate(error.benefit)) {
        return finish(write);
      } else {
        setFailure(t('editor.photo.lapsed'));
      }
      return false;
    }
  }

  async function record(fields: RecordFields) {
    if (await finish(() => saveRecord(id, fields))) {
      playSuccessHaptic();
      showToast('success', t('editor.saved'));
      // An edit goes back to its page; anything else takes the editor's place.
      const action = base ? StackActions.popTo : StackActions.replace;
      navigation.dispatch(action('RecordDetail', { id }));
    }
  }

  /** What was typed goes along to the earlier record. An edit of another record or a plan waits as its draft. */
  async function openExisting(recordId: string) {
    const setAside = async () =>
      base
        ? draft.isEdited() && draft.keep()
        : moveEntries(id, handle.latest(), recordId);
    if (await finish(setAside)) {
      const { drafts } = useLogbook.getState();
      if (drafts.has(id)) {
        showToast(
          'info',
          t(`editor.duplicate.${base ? 'kept' : 'photosKept'}`),
        );
      }
      const screen = drafts.has(recordId) ? 'EditRecord' : 'RecordDetail';
      navigation.dispatch(StackActions.replace(screen, { id: recordId }));
    }
  }

  async function save() {
    const fields =
      (await isReady(form => check(form).errors)) &&
      check(handle.latest()).fields;
    if (!fields) {
      return;
    }
    const before = saved();
    const { records } = useLogbook.getState();
    const duplicate = findDuplicate(records, { ...fields, id });
    if (!duplicate || (before && isSameGame(before, duplicate))) {
      return record(fields);
    }
    const answer = await ask({
      title: t('editor.duplicate.title'),
      message: t('editor.duplicate.message'),
      choices: [
        { id: 'open', label: t('editor.duplicate.open') },
        { id: 'save', label: t('editor.duplicate.save'), kind: 'outline' },
      ],
    });
    if (answer) {
      await (answer === 'open' ? openExisting(duplicate.id) : record(fields));
    }
  }

  async function plan() {
    if (
      (await isReady(form => forPlan(check(form).errors))) &&
      (await finish(() => savePlan(id, upToDate(handle.latest()))))
    ) {
      playSuccessHaptic();
      showToast('success', t('editor.plan.saved'));
      navigation.goBack();
    }
  }

  return { save, plan, failure };
}
