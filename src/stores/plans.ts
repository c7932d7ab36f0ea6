import { withCompanion } from '@/rules/records/recordForm';
import type { RecordForm } from '@/type/logbook';
import { parseDay } from '@/utils/dates';

import { changeWithUndo, type Undo } from './logbook';
import { assertPhotosAllowed } from './photoLimit';

/** Creates or replaces the plan with this id, in place of any draft or record that has it. */
export const savePlan = (id: string, form: RecordForm): Promise<Undo> =>
  changeWithUndo(logbook => {
    assertPhotosAllowed(id, form.photos, logbook);
    const now = new Date().toISOString();
    const plan = {
      id,
      form: {
        ...withCompanion(form),
        gameDate: parseDay(form.gameDate) ?? form.gameDate,
      },
      createdAt: logbook.plans.get(id)?.createdAt ?? now,
      updatedAt: now,
    };
    return { put: { plans: [plan] }, remove: { drafts: [id], records: [id] } };
  });

export const removePlan = (id: string): Promise<Undo> =>
  changeWithUndo(({ plans }) =>
    plans.has(id) ? { remove: { plans: [id], drafts: [id], cards: [id] } } : {},
  );
