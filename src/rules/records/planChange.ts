import { dequal } from 'dequal/lite';

import type { Catalog } from '@/rules/content/catalog';
import { MAX_CAPTION_LENGTH } from '@/type/card';
import type {
  GameRecord,
  Logbook,
  LogbookChange,
  Plan,
  RecordForm,
} from '@/type/logbook';
import { byId } from '@/utils/collections';

import {
  combineNotes,
  combineText,
  leftOverId,
  notesBeyond,
  SEPARATORS,
  unsavedNotes,
  type Notes,
} from './combineNotes';
import { applyChange } from './logbookChange';
import { plannedForm } from './plans';
import { findDuplicate, isSameGame } from './records';
import { sideOf, teamOn } from './result';

const withPlanTakenIn = (record: GameRecord, form: RecordForm): GameRecord => ({
  ...record,
  ...combineNotes(record, form),
  favouriteSide:
    record.favouriteSide ?? sideOf(record, teamOn(form, form.favouriteSide)),
});

/**
 * Ends each plan whose game has a record, or an earlier plan, once the change is
 * made. That row takes in the plan's words and photos, and what it has no room
 * for becomes a draft.
 */
export function withPlansRecorded(
  change: LogbookChange,
  logbook: Logbook,
  catalog: Catalog,
): LogbookChange {
  const { put = {}, remove = {} } = change;
  if (!put.plans?.length && !(put.records && logbook.plans.size > 0)) {
    return change;
  }
  const after = applyChange(logbook, change);
  const records = byId(put.records ?? []);
  const plans = byId(put.plans ?? []);
  const drafts = byId(put.drafts ?? []);
  const cards = byId(put.cards ?? []);
  const standing: { plan: Plan; form: RecordForm }[] = [];
  const ended: string[] = [];

  function intoRecord(found: GameRecord, form: RecordForm): Notes {
    const record = records.get(found.id) ?? found;
    const fuller = withPlanTakenIn(record, form);
    if (!dequal(fuller, record)) {
      records.set(record.id, fuller);
    }
    return fuller;
  }

  function intoPlan(found: Plan, form: RecordForm): Notes {
    const plan = plans.get(found.id) ?? found;
    const fuller = { ...plan.form, ...combineNotes(plan.form, form) };
    if (!dequal(fuller, plan.form)) {
      plans.set(plan.id, { ...plan, form: fuller });
    }
    return fuller;
  }

  /** Only a plan that was once a record has a card. Gives its caption if the heir's card has no room for it. */
  function intoCard(plan: Plan, heirId: string): string {
    const card = after.cards.get(plan.id);
    if (!card) {
      return '';
    }
    const own = cards.get(heirId) ?? after.cards.get(heirId) ?? card;
    const { text, leftOver } = combineText(
      own.caption,
      card.caption,
      SEPARATORS.line,
      MAX_CAPTION_LENGTH,
    );
    const isUntouched = own.updatedAt === after.records.get(heirId)?.createdAt;
    const design = isUntouched ? card : own;
    cards.set(heirId, { ...design, id: heirId, caption: text });
    return leftOver;
  }

  function end(plan: Plan, form: RecordForm, heirId: string, taken: Notes) {
    ended.push(plan.id);
    plans.delete(plan.id);
    const drafted = [...after.drafts.values()].map(unsavedNotes);
    const { text: memo } = combineText(
      form.memo,
      intoCard(plan, heirId),
      SEPARATORS.paragraph,
      Infinity,
    );
    const leftOver = notesBeyond({ ...form, memo }, [taken, ...drafted]);
    if (leftOver) {
      const isTaken = heirId === plan.id || after.drafts.has(plan.id);
      const { updatedAt } = plan;
      const rows = [after.records, after.plans, after.drafts, drafts];
      const id = isTaken ? leftOverId(heirId, updatedAt, rows) : plan.id;
      const rest = { ...form, ...leftOver };
      drafts.set(id, { id, origin: 'merge', form: rest, updatedAt });
    }
  }

  for (const plan of after.plans.values()) {
    const form = plannedForm(plan, catalog);
    const record =
      after.records.get(plan.id) ??
      findDuplicate(after.records, { ...form, id: plan.id });
    const earlier = standing.find(other => isSameGame(other.form, form));
    if (record) {
      end(plan, form, record.id, intoRecord(record, form));
    } else if (earlier) {
      end(plan, form, earlier.plan.id, intoPlan(earlier.plan, form));
    } else {
      standing.push({ plan, form });
    }
  }

  const orphanCards = ended.filter(id => !after.records.has(id));
  orphanCards.forEach(id => cards.delete(id));
  const removing = (name: 'plans' | 'cards', ids: string[]) => [
    ...(remove[name] ?? []),
    ...ids.filter(id => logbook[name].has(id)),
  ];
  return {
    put: {
      ...put,
      records: [...records.values()],
      plans: [...plans.values()],
      drafts: [...drafts.values()],
      cards: [...cards.values()],
    },
    remove: {
      ...remove,
      plans: removing('plans', ended),
      cards: removing('cards', orphanCards),
    },
  };
}
