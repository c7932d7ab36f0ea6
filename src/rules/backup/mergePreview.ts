import { dequal } from 'dequal/lite';

import type { Catalog } from '@/rules/content/catalog';
import { leftOverSource } from '@/rules/records/combineNotes';
import { applyChange } from '@/rules/records/logbookChange';
import { newestFirst } from '@/rules/records/records';
import type { Manifest } from '@/type/backup';
import type { GameRecord, Logbook } from '@/type/logbook';

import { importChange } from './backupImport';

/** The parts of a record that the preview names, and their fields. */
const PARTS = {
  photos: ['photos'],
  memo: ['memo'],
  companions: ['companions'],
  title: ['title'],
  game: ['gameDate', 'homeTeamId', 'awayTeamId', 'scheduleGameId'],
  arena: ['arenaId'],
  score: ['homeScore', 'awayScore'],
  side: ['favouriteSide'],
} satisfies Record<string, (keyof GameRecord)[]>;

type Part = keyof typeof PARTS;

export type RecordChange = {
  /** As it will be. */
  record: GameRecord;
  parts: (Part | 'card' | 'lostPhotos')[];
  /** Whether something has no room in it, and goes to a draft. */
  overflows: boolean;
};

export type MergePreview = {
  after: Logbook;
  changed: RecordChange[];
  added: RecordChange[];
  /** How many drafts and plans are added or changed. */
  drafts: number;
  plans: number;
};

/** What a merge would do. `lostPhotoIds` are the photos whose files only the backup still has. */
export function previewMerge(
  before: Logbook,
  manifest: Manifest,
  lostPhotoIds: ReadonlySet<string>,
  catalog: Catalog,
): MergePreview {
  const change = importChange(before, manifest, 'merge', catalog);
  const after = applyChange(before, change);
  const { drafts = [], plans = [] } = change.put ?? {};
  const overflowing = new Set(
    drafts
      .filter(({ origin }) => origin === 'merge')
      .map(({ id }) => leftOverSource(id)),
  );
  const records = newestFirst(after.records);

  const changed = records.flatMap((record): RecordChange[] => {
    const own = before.records.get(record.id);
    if (!own) {
      return [];
    }
    const parts: RecordChange['parts'] = (Object.keys(PARTS) as Part[]).filter(
      part => PARTS[part].some(field => !dequal(own[field], record[field])),
    );
    if (before.cards.get(record.id) !== after.cards.get(record.id)) {
      parts.push('card');
    }
    if (own.photos.some(({ id }) => lostPhotoIds.has(id))) {
      parts.push('lostPhotos');
    }
    const overflows = overflowing.has(record.id);
    return parts.length > 0 || overflows ? [{ record, parts, overflows }] : [];
  });
  return {
    after,
    changed,
    added: records
      .filter(({ id }) => !before.records.has(id))
      .map(record => ({ record, parts: [], overflows: false })),
    drafts: drafts.length,
    plans: plans.length,
  };
}
