import type { Catalog } from '@/rules/content/catalog';
import { applyChange, namesToKeep } from '@/rules/records/logbookChange';
import {
  lengthOf,
  MAX_COMPANION_LENGTH,
  MAX_MEMO_LENGTH,
} from '@/rules/records/validateRecord';
import {
  BACKUP_FORMAT,
  BACKUP_TABLES,
  BACKUP_VERSION,
  manifestHeadSchema,
  manifestSchema,
  type Manifest,
} from '@/type/backup';
import { type GameRecord, type Logbook, type Photo } from '@/type/logbook';
import type { Settings } from '@/type/settings';

import { BackupError } from './backupError';

export const photosOf = ({ records, drafts, plans }: Manifest): Photo[] => [
  ...records.flatMap(record => record.photos),
  ...[...drafts, ...plans].flatMap(({ form }) => form.photos),
];

export function countsOf(manifest: Manifest) {
  const missing = new Set(manifest.missingFiles);
  // A draft of a saved record shares its photos.
  const files = new Set(photosOf(manifest).map(photo => photo.localUri));
  const missingPhotos = [...files].filter(path => missing.has(path)).length;
  return {
    records: manifest.records.length,
    photos: files.size - missingPhotos,
    missingPhotos,
    cards: manifest.cards.length,
    links: manifest.links.length,
    drafts: manifest.drafts.length,
  };
}

/** The manifest with its photos' files at other paths. */
export function withFilesAt(
  manifest: Manifest,
  paths: ReadonlyMap<string, string>,
): Manifest {
  const moved = <Holder extends { photos: Photo[] }>(holder: Holder) => ({
    ...holder,
    photos: holder.photos.map(photo => ({
      ...photo,
      localUri: paths.get(photo.localUri) ?? photo.localUri,
      thumbnailUri: paths.get(photo.thumbnailUri) ?? photo.thumbnailUri,
    })),
  });
  return {
    ...manifest,
    records: manifest.records.map(moved),
    drafts: manifest.drafts.map(draft => ({
      ...draft,
      form: moved(draft.form),
    })),
    plans: manifest.plans.map(plan => ({ ...plan, form: moved(plan.form) })),
  };
}

/** Checked as an import would check it, so that no export turns out to be unreadable later. */
export function manifestOf(
  logbook: Logbook,
  settings: Settings,
  catalog: Catalog,
  exportedAt: string,
): Manifest {
  const favourite = {
    arenaId: null,
    homeTeamId: settings.favouriteTeamId,
    awayTeamId: null,
  };
  const named = applyChange(logbook, {
    put: namesToKeep([favourite], logbook, catalog),
  });
  return checked({
    ...Object.fromEntries(
      BACKUP_TABLES.map(name => [name, [...named[name].values()]]),
    ),
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    settings,
    missingFiles: [],
  });
}

export function readManifest(bytes: Uint8Array): Manifest {
  const text = orRefuse('notUtf8', () =>
    new TextDecoder('utf-8', { fatal: true }).decode(bytes),
  );
  const json: unknown = orRefuse('notJson', () => JSON.parse(text));
  const head = manifestHeadSchema.safeParse(json);
  if (!head.success) {
    const [field = 'format'] = head.error.issues[0]?.path ?? [];
    throw field === 'format' ? new BackupError('foreign') : badField(field);
  }
  if (head.data.version > BACKUP_VERSION) {
    throw new BackupError('newerVersion');
  }
  return checked(json);
}

function orRefuse<Value>(reason: BackupError['reason'], read: () => Value) {
  try {
    return read();
  } catch (error) {
    throw new BackupError(reason, '', error);
  }
}

/** Names the field as `records[3].homeScore`. */
function badField(...path: PropertyKey[]): BackupError {
  const steps = path.map(step =>
    typeof step === 'number' ? `[${step}]` : `.${String(step)}`,
  );
  return new BackupError('badField', steps.join('').slice(1));
}

function checked(json: unknown): Manifest {
  const parsed = manifestSchema.safeParse(json);
  if (!parsed.success) {
    throw badField(...(parsed.error.issues[0]?.path ?? []));
  }
  const manifest = parsed.data;
  for (const name of BACKUP_TABLES) {
    const repeat = firstRepeat(manifest[name]);
    if (repeat >= 0) {
      throw badField(name, repeat, 'id');
    }
  }
  manifest.records.forEach((record, at) => {
    const field = brokenField(record);
    if (field) {
      throw badField('records', at, field);
    }
  });
  return manifest;
}

function firstRepeat(rows: { id: string }[]): number {
  const seen = new Set<string>();
  return rows.findIndex(({ id }) => seen.size === seen.add(id).size);
}

/** The editor's rules that the schema cannot state. A date ahead is fine: the game may be scheduled. */
function brokenField(record: GameRecord): keyof GameRecord | undefined {
  if (record.homeTeamId === record.awayTeamId) {
    return 'awayTeamId';
  }
  if ((record.homeScore === null) !== (record.awayScore === null)) {
    return record.homeScore === null ? 'homeScore' : 'awayScore';
  }
  if (record.companions.some(name => lengthOf(name) > MAX_COMPANION_LENGTH)) {
    return 'companions';
  }
  if (firstRepeat(record.photos) >= 0) {
    return 'photos';
  }
  return lengthOf(record.memo) > MAX_MEMO_LENGTH ? 'memo' : undefined;
}
