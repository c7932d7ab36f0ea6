import { useState } from 'react';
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
import { todayInJapan } from '@/utils/dates';

/** Fewer than this are quicker to select again than to confirm. */
const WORTH_CONFIRMING = 5;

const ticked = () => useTickedGames.getState().ids;

/** Selecting several games, recording them at once, and taking that back. */
export function useSelection() {
  const { t } = useTranslation();
  const [selecting, setSelecting] = useState(false);
  const [arenas, setArenas] = useState<Batch['arenas']>(new Map());
  const [asking, setAsking] = useState<BatchPlan | null>(null);
  const [result, setResult] = useState<(BatchResult & { batch: Batch }) | null>(
    null,
  );

  const selected = (): Batch => ({
    gameIds: ticked(),
    arenas,
    favouriteTeamId: useSettings.getState().favouriteTeamId,
    today: todayInJapan(),
  });

  function finish() {
    setSelecting(false);
    setTicked(ticked(), false);
    setAsking(null);
    setArenas(new Map());
  }

  async function save() {
    const batch = selected();
    const done = await recordGames(batch);
    const count = done.created.length;
    if (count > 0) {
      playSuccessHaptic();
    }
    finish();
    setResult({ ...done, batch });
    AccessibilityInfo.announceForAccessibility(
      t('schedule.summary.recorded', { count }),
    );
  }

  /** A failed write keeps the selection for another try. */
  const write = () => trySave(save(), 'schedule.record');

  function record() {
    const plan = planBatch(
      { ...selected(), arenas: new Map() },
      useContent.getState().catalog,
      useLogbook.getState().records,
    );
    return plan.needArena.length > 0 ? setAsking(plan) : write();
  }

  /** Removes the batch's records and selects their games again, with the arenas that the fan gave. */
  async function takeBack({ created, batch }: NonNullable<typeof result>) {
    const count = await undoRecordGames(created);
    const { records } = useLogbook.getState();
    const kept = created.filter(({ id }) => records.has(id));
    setTicked(batch.gameIds, true);
    setTicked(
      kept.flatMap(({ scheduleGameId }) => scheduleGameId ?? []),
      false,
    );
    setArenas(batch.arenas);
    setSelecting(true);
    setResult(null);
    showToast(
      'info',
      count > 0
        ? t('schedule.summary.undoneBut', { count })
        : t('schedule.summary.undone'),
    );
  }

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
    undo: () => result && trySave(takeBack(result), 'schedule.undo'),
  };
}

export type Selection = ReturnType<typeof useSelection>;
