import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  edited,
  historyFrom,
  redone,
  undone,
  type History,
} from '@/rules/cards/history';
import { designOf } from '@/rules/cards/layouts';
import { saveDesign } from '@/stores/cards';
import { settledLogbook, useLogbook } from '@/stores/logbook';
import { NotEntitledError } from '@/stores/subscription';
import { showToast } from '@/stores/toast';
import type { Design } from '@/type/card';
import type { Logbook } from '@/type/logbook';

export type Edit = (change: (design: Design) => Design) => void;

function storedDesign({ cards }: Logbook, recordId: string): Design {
  const { layout, crop } = designOf(cards, recordId);
  return { layout, crop };
}

/** A card's design with undo and redo. Each step shows at once and saves itself. */
export function useDesignHistory(recordId: string) {
  const { t } = useTranslation();
  const [history, setHistory] = useState(() =>
    historyFrom(storedDesign(useLogbook.getState(), recordId)),
  );
  // Two steps can come between renders.
  const latest = useRef(history);

  const step = useCallback(
    (change: (before: History) => History) => {
      const show = (next: History) => setHistory((latest.current = next));
      const next = change(latest.current);
      if (next === latest.current) {
        return;
      }
      show(next);
      saveDesign(recordId, next.present).catch(async error => {
        const lapsed = error instanceof NotEntitledError;
        showToast('error', t(lapsed ? 'cards.lapsed' : 'common.writeFailed'));
        // The image is made from what is stored, so the canvas must show that.
        const kept = storedDesign(await settledLogbook(), recordId);
        show(edited(latest.current, kept));
      });
    },
    [recordId, t],
  );

  const actions = useMemo(() => {
    const edit: Edit = change =>
      step(before => edited(before, change(before.present)));
    return { edit, undo: () => step(undone), redo: () => step(redone) };
  }, [step]);

  return {
    design: history.present,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    ...actions,
  };
}
