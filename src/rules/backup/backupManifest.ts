import { isLive } from '@/rules/cards/links';
import type { Catalog } from '@/rules/content/catalog';
import { applyChange, namesToKeep } from '@/rules/records/logbookChange';
import { BACKUP_FORMAT, BACKUP_VERSION, type Manifest } from '@/type/backup';
import type { Logbook, Photo } from '@/type/logbook';
import { portableSettingsSchema, type Settings } from '@/type/settings';

import { isLater } from './combineRows';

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
    links: manifest.links.filter(isLive).length,
    drafts: manifest.drafts.length,
    plans: manifest.plans.length,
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
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    settings: portableSettingsSchema.parse(settings),
    records: [...named.records.values()],
    drafts: [...named.drafts.values()],
    plans: [...named.plans.values()],
    cards: [...named.cards.values()],
    links: [...named.links.values()],
    badges: [...named.badges.values()],
    teams: [...named.teams.values()],
    arenas: [...named.arenas.values()],
    missingFiles: [],
  };
}

/** How many records were made or edited after the last backup. */
export const countNewerThan = (
  records: Logbook['records'],
  lastExportAt: string,
): number =>
  [...records.values()].filter(({ updatedAt }) =>
    isLater(updatedAt, lastExportAt),
  ).length;
