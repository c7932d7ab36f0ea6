import type { Draft } from '@/type/logbook';

import { changeLogbook } from './logbook';
import { assertPhotosAllowed } from './photoLimit';

export const saveDraft = (draft: Omit<Draft, 'updatedAt'>): Promise<void> =>
  changeLogbook(logbook => {
    assertPhotosAllowed(draft.id, draft.form.photos, logbook);
    return {
      put: { drafts: [{ ...draft, updatedAt: new Date().toISOString() }] },
    };
  });

export const discardDraft = (id: string): Promise<void> =>
  changeLogbook(({ drafts }) =>
    drafts.has(id) ? { remove: { drafts: [id] } } : {},
  );
