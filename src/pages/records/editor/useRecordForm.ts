import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createStore } from 'zustand/vanilla';

import { followForm } from '@/rules/records/followContent';
import { withPickKept } from '@/rules/records/recordForm';
import type { FormErrors } from '@/rules/records/validateRecord';
import { useContent } from '@/stores/content';
import type { RecordForm } from '@/type/logbook';
import { parseDay } from '@/utils/dates';

type FormState = {
  form: RecordForm;
  /** The form as it would be with no edit. */
  initial: RecordForm;
  errors: FormErrors;
};

type Check = (form: RecordForm) => FormErrors;

function createFormHandle(initial: RecordForm) {
  const store = createStore<FormState>(() => ({
    form: initial,
    initial,
    errors: {},
  }));
  const latest = () => store.getState().form;
  let picked = initial;
  let check: Check = () => ({});

  /** Every edit is a rule over the whole form, since one field can clear or fill others. */
  function change(rule: (form: RecordForm) => RecordForm) {
    const form = withPickKept(rule(latest()), picked);
    if (form.scheduleGameId !== null && parseDay(form.gameDate)) {
      picked = form;
    }
    store.setState({ form, errors: check(form) });
  }

  /** Shows the errors that this check finds, now and after each edit. */
  function showErrors(next: Check) {
    check = next;
    change(form => form);
  }

  return { store, latest, change, showErrors };
}

export type FormHandle = ReturnType<typeof createFormHandle>;

/** Holds the form, and brings new content into it. An edit does not render the caller. */
export function useRecordForm(initial: RecordForm): FormHandle {
  const [handle] = useState(() => createFormHandle(initial));
  const catalog = useContent(state => state.catalog);
  useEffect(() => {
    handle.store.setState(state => ({
      initial: followForm(state.initial, catalog),
    }));
    handle.change(form => followForm(form, catalog));
  }, [handle, catalog]);
  return handle;
}

/** Renders the caller only when the selected part changes. */
export const useFormState = <Part>(
  { store }: FormHandle,
  select: (state: FormState) => Part,
): Part => useStore(store, useShallow(select));
