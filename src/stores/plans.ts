import { openForm } from '@/rules/records/drafts';
import { NO_SCORE, withCompanion } from '@/rules/records/recordForm';
import type { Logbook, LogbookChange, RecordForm } from '@/type/logbook';
import { parseDay, todayInJapan } from '@/utils/dates';

import { useContent } from './content';
import { changeWithUndo, type Undo } from './logbook';
import { assertPhotosAllowed } from './photoLimit';

function planning(
  id: string,
  form: RecordForm,
  logbook: Logbook,
): LogbookChange {
  assertPhotosAllowed(id, form.photos, logbook);
  const now = new Date().toISOString();
  const gameDate = parseDay(form.gameDate) ?? form.gameDate;
  const plan = {
    id,
    form: {
      ...withCompanion(form),
      // A score typed ahead of the game would keep out the official one.
      ...(gameDate > todayInJapan() && NO_SCORE),
      gameDate,
    },
    createdAt: logbook.plans.get(id)?.createdAt ?? now,
    updatedAt: now,
  };
  return { put: { plans: [plan] }, remove: { drafts: [id], records: [id] } };
}

/** Creates or replaces the plan with this id, in place of any draft or record that has it. */
export const savePlan = (id: string, form: RecordForm): Promise<Undo> =>
  changeWithUndo(logbook => planning(id, form, logbook));

/** Makes a plan of an unplayed game's record, with any edit that waits in its draft and without a score. */
export const turnIntoPlan = (id: string): Promise<Undo> =>
  changeWithUndo(logbook => {
    const opened = openForm(id, logbook, useContent.getState().catalog);
    return opened ? planning(id, { ...opened.form, ...NO_SCORE }, logbook) : {};
  });

export const removePlan = (id: string): Promise<Undo> =>
  changeWithUndo(({ plans }) =>
    plans.has(id) ? { remove: { plans: [id], drafts: [id], cards: [id] } } : {},
  );
