import { dequal } from 'dequal/lite';

import { isLive } from '@/rules/cards/links';
import type { Catalog } from '@/rules/content/catalog';
import { followContent } from '@/rules/records/followContent';
import type { ImportMode, Manifest } from '@/type/backup';
import type { GameRecord, Logbook, LogbookChange } from '@/type/logbook';
import { portableSettingsSchema, type PortableSettings } from '@/type/settings';
import { byId } from '@/utils/collections';

type Edited = { id: string; updatedAt: string };

/** By time, not text: an edited file may write an instant with fewer digits. */
const isNewer = (row: Edited, other: Edited | undefined) =>
  !other || Date.parse(row.updatedAt) > Date.parse(other.updatedAt);

/** Two records are of the same game when they share one of these. */
function gameKeys(stored: GameRecord, catalog: Catalog): string[] {
  const record = followContent(stored, catalog);
  const teams = [record.homeTeamId, record.awayTeamId].sort();
  const pairing = JSON.stringify([record.gameDate, ...teams]);
  return record.scheduleGameId ? [pairing, record.scheduleGameId] : [pairing];
}

type Fate = 'added' | 'updated' | 'kept' | 'duplicates';

/** What a merge does with each of the file's records. */
export function sortForMerge(
  { records }: Logbook,
  manifest: Manifest,
  catalog: Catalog,
): Record<Fate, GameRecord[]> {
  const inFile = byId(manifest.records);
  // Two records of one game that are both in the file were kept on purpose.
  const gamesOnlyHere = new Set(
    [...records.values()]
      .filter(({ id }) => !inFile.has(id))
      .flatMap(record => gameKeys(record, catalog)),
  );
  const fateOf = (record: GameRecord): Fate => {
    const own = records.get(record.id);
    if (own) {
      return isNewer(record, own) ? 'updated' : 'kept';
    }
    return gameKeys(record, catalog).some(key => gamesOnlyHere.has(key))
      ? 'duplicates'
      : 'added';
  };
  const sorted: Record<Fate, GameRecord[]> = {
    added: [],
    updated: [],
    kept: [],
    duplicates: [],
  };
  manifest.records.forEach(record => sorted[fateOf(record)].push(record));
  return sorted;
}

const absentFrom = <Row extends { id: string }>(
  table: ReadonlyMap<string, unknown>,
  rows: Row[],
) => rows.filter(({ id }) => !table.has(id));

function mergeChange(logbook: Logbook, manifest: Manifest, catalog: Catalog) {
  const { added, updated, duplicates } = sortForMerge(
    logbook,
    manifest,
    catalog,
  );
  const skipped = byId(duplicates);
  return {
    put: {
      records: [...added, ...updated],
      cards: absentFrom(skipped, manifest.cards).filter(card =>
        isNewer(card, logbook.cards.get(card.id)),
      ),
      // A draft older than its record on this phone has been saved since.
      drafts: absentFrom(skipped, manifest.drafts).filter(
        draft =>
          !logbook.drafts.has(draft.id) &&
          isNewer(draft, logbook.records.get(draft.id)),
      ),
      plans: absentFrom(logbook.records, manifest.plans).filter(plan =>
        isNewer(plan, logbook.plans.get(plan.id)),
      ),
      badges: manifest.badges.filter(({ id, unlockedAt }) => {
        const own = logbook.badges.get(id);
        return !own || Date.parse(unlockedAt) < Date.parse(own.unlockedAt);
      }),
    },
  };
}

function replaceChange(logbook: Logbook, manifest: Manifest) {
  const { records, cards, badges } = manifest;
  return {
    remove: {
      records: [...logbook.records.keys()],
      cards: [...logbook.cards.keys()],
      badges: [...logbook.badges.keys()],
    },
    put: {
      records,
      cards,
      badges,
      drafts: absentFrom(logbook.drafts, manifest.drafts),
      plans: absentFrom(logbook.plans, manifest.plans),
    },
  };
}

/** A revocation wins, whether this phone or the file knows of it. */
function importedLinks({ links, revokedLinks }: Logbook, manifest: Manifest) {
  const news = absentFrom(revokedLinks, manifest.links).filter(link => {
    const own = links.get(link.id);
    return !own || (link.revoking && !own.revoking);
  });
  return {
    links: news,
    uncheckedLinks: news.filter(isLive).map(({ id }) => ({ id })),
  };
}

/**
 * Neither mode drops a link, whose handle is the only way to revoke a public
 * card, nor a draft, nor a name that a draft may need.
 */
export function importChange(
  logbook: Logbook,
  manifest: Manifest,
  mode: ImportMode,
  catalog: Catalog,
): LogbookChange {
  const change =
    mode === 'merge'
      ? mergeChange(logbook, manifest, catalog)
      : replaceChange(logbook, manifest);
  return {
    ...change,
    put: {
      ...change.put,
      ...importedLinks(logbook, manifest),
      teams: absentFrom(logbook.teams, manifest.teams),
      arenas: absentFrom(logbook.arenas, manifest.arenas),
    },
  };
}

/** A merge fills in only the settings that the fan has not chosen on this phone. */
export function importedSettings(
  own: PortableSettings,
  inFile: PortableSettings,
  mode: ImportMode,
): PortableSettings {
  const defaults: Record<string, unknown> = portableSettingsSchema.parse({});
  const chosen = Object.entries(portableSettingsSchema.parse(own)).filter(
    ([name, value]) => mode === 'merge' && !dequal(value, defaults[name]),
  );
  return { ...inFile, ...Object.fromEntries(chosen) };
}
