import { useState } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import type { RecordForm } from '@/type/logbook';

export type FormHandle = {
  form: RecordForm;
  /** The form as it is now, for work that went on while the fan kept typing. */
  latest: () => RecordForm;
  change: (rule: (form: RecordForm) => RecordForm) => void;
};

/** Every edit is a rule over the whole form, since one field can clear or fill others. */
export function useRecordForm(initial: RecordForm): FormHandle {
  const [store] = useState(() => createStore(() => initial));
  return {
    form: useStore(store),
    latest: store.getState,
    change: store.setState,
  };
}
