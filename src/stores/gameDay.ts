import { newId } from '@/device/system/ids';
import { openForm } from '@/rules/records/drafts';
import type { Outing } from '@/rules/records/gameDay';
import { isSameGame } from '@/rules/records/records';
import { validateForm } from '@/rules/records/validateRecord';
import { todayInJapan } from '@/utils/dates';

import { useContent } from './content';
import { useLogbook } from './logbook';

/**
 * What one tap saves for an outing: its game, with whatever was typed in its plan
 * or in a draft. `fields` is null if the editor has something to ask first.
 */
export function entryFor(outing: Outing) {
  const logbook = useLogbook.getState();
  const { catalog } = useContent.getState();
  const looseDraft = [...logbook.drafts.values()].findLast(
    draft =>
      draft.form.scheduleGameId === outing.id &&
      !logbook.records.has(draft.id) &&
      !logbook.plans.has(draft.id),
  );
  const id = outing.kind === 'club' ? (looseDraft?.id ?? newId()) : outing.id;
  const begun = openForm(id, logbook, catalog)?.form;
  const form = begun ?? outing.form;
  const { fields } = validateForm(form, { today: todayInJapan(), catalog });
  return {
    id,
    form,
    fields: isSameGame(form, outing.form) ? fields : null,
    isBegun: begun !== undefined,
  };
}
