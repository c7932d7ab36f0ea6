import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { playSuccessHaptic } from '@/device/system/haptics';
import {
  planBatch,
  type Batch,
  type BatchPlan,
} from '@/rules/records/recordMany';
import { useContent } from '@/stores/content';
import { ask } from '@/stores/dialog';
import { useLogbook } from '@/stores/logbook';
import {
  recordGames,
  undoRecordGames,
  type BatchResult,
} from '@/stores/recordMany';
import { trySave } from '@/stores/reportFailure';
import { useSettings } from '@/stores/settings';
import { setTicked, useTickedGames } from '@/stores/tickedGames';
import { showToast } from '@/stores/toast';

/** Fewer than this are quicker to select again than to confirm. */
const WORTH_CONFIRMING = 5;

const ticked = () => useTickedGames.getState().ids;

/** Selecting several games, recording them at once, and taking that back. */
export function useSelection(today: string) {
  const { t } = useTranslation();
  const [selecting, setSelecting] = useState(false);
  const [arenas, setArenas] = useState<Batch['arenas']>(new Map());
  const [asking, setAsking] = useState<BatchPlan | null>(null);
  const [result, setResult] = useState<BatchResult | null>(null);
  const writing = useRef(false);

  const batch = (): Batch => ({
    gameIds: ticked(),
    arenas,
    favouriteTeamId: useSettings.getState().favouriteTeamId,
    today,
  });

  function finish() {
    setSelecting(false);
    setTicked(ticked(), false);
    setAsking(null);
    setArenas(new Map());
  }

  /** A second tap during a write does nothing. A failed write keeps everything for another try. */
  async function once(write: () => Promise<void>) {
    if (!writing.current) {
      writing.current = true;
      await trySave(write());
      writing.current = false;
    }
  }

  const write = () =>
    once(async () => {
      const done = await recordGames(batch());
      const count = done.created.length;
      if (count > 0) {
        playSuccessHaptic();
      }
      finish();
      setResult(done);
      AccessibilityInfo.announceForAccessibility(
        t('schedule.summary.recorded', { count }),
      );
    });

  function record() {
    const plan = planBatch(
      { ...batch(), arenas: new Map() },
      useContent.getState().catalog,
      useLogbook.getState().records,
    );
    return plan.needArena.length > 0 ? setAsking(plan) : write();
  }

  const undo = () =>
    once(async () => {
      const count = await undoRecordGames(result?.created ?? []);
      setResult(null);
      showToast(
        'info',
        count > 0
          ? t('schedule.summary.undoneBut', { count })
          : t('schedule.summary.undone'),
      );
    });

  async function cancel() {
    const count = ticked().size;
    const sure =
      count < WORTH_CONFIRMING ||
      (await ask({
        title: t('schedule.select.discardTitle', { count }),
        choices: [
          {
            id: 'discard',
            label: t('schedule.select.discard'),
            kind: 'danger',
          },
        ],
        dismissLabel: t('schedule.select.keep'),
      }));
    if (sure) {
      finish();
    }
  }

  return {
    selecting,
    start: () => setSelecting(true),
    cancel,
    record,
    /** The plan whose missing arenas the fan is being asked for. */
    asking,
    stopAsking: () => setAsking(null),
    arenas,
    answer: (gameIds: string[], arenaId: string) =>
      setArenas(
        new Map([...arenas, ...gameIds.map(id => [id, arenaId] as const)]),
      ),
    write,
    result,
    closeResult: () => setResult(null),
    undo,
  };
}

export type Selection = ReturnType<typeof useSelection>;
