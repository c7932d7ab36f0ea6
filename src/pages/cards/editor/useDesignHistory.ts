import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  amended,
  edited,
  historyFrom,
  redone,
  undone,
  type History,
} from '@/rules/cards/history';
import { designOf } from '@/rules/cards/layouts';
import { restoreDesign, saveDesign } from '@/stores/cards';
import { settledLogbook, useLogbook } from '@/stores/logbook';
import { reportFailure } from '@/stores/reportFailure';
import { NotEntitledError } from '@/stores/subscription';
import type { Design } from '@/type/card';

/** Edits that follow each other under one `group` are a single step. */
export type Edit = (change: (design: Design) => Design, group?: string) => void;

/** A card's design with undo and redo. Each step shows at once and saves itself. */
export function useDesignHistory(recordId: string) {
  const { t } = useTranslation();
  const [history, setHistory] = useState(() =>
    historyFrom(designOf(useLogbook.getState().cards, recordId)),
  );
  // Two steps can come between renders.
  const latest = useRef(history);
  const latestGroup = useRef<string>(undefined);

  const step = useCallback(
    (next: History, save: typeof saveDesign, group?: string) => {
      const show = (shown: History) => setHistory((latest.current = shown));
      if (next === latest.current) {
        return;
      }
      latestGroup.current = group;
      show(next);
      save(recordId, next.present).catch(async error => {
        const lapsed = error instanceof NotEntitledError;
        const reason = t(lapsed ? 'cards.lapsed' : 'errors.saveFailed');
        reportFailure('cards.save', error, reason);
        // The image is made from what is stored, so the canvas must show that.
        const present = designOf((await settledLogbook()).cards, recordId);
        const past = latest.current.past.filter(one => one !== next.present);
        show({ past, present, future: [] });
      });
    },
    [recordId, t],
  );

  const actions = useMemo(() => {
    const edit: Edit = (change, group) => {
      const record = group && group === latestGroup.current ? amended : edited;
      const before = latest.current;
      step(record(before, change(before.present)), saveDesign, group);
    };
    return {
      edit,
      undo: () => step(undone(latest.current), restoreDesign),
      redo: () => step(redone(latest.current), restoreDesign),
    };
  }, [step]);

  return {
    design: history.present,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    ...actions,
  };
}
