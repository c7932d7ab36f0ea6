import { dequal } from 'dequal/lite';

import { isLive } from '@/rules/cards/links';
import type { Catalog } from '@/rules/content/catalog';
import { applyChange } from '@/rules/records/logbookChange';
import type { ImportMode, Manifest } from '@/type/backup';
import type { Logbook, LogbookChange } from '@/type/logbook';
import { portableSettingsSchema, type PortableSettings } from '@/type/settings';

import { isLater } from './combineRows';
import { mergeGames, withoutStaleBases } from './mergeGames';
import { withOwnIds } from './pairGames';

const absentFrom = <Row extends { id: string }>(
  table: ReadonlyMap<string, unknown>,
  rows: Row[],
) => rows.filter(({ id }) => !table.has(id));

/** A revocation wins, whether this phone or the file knows of it. */
function importedLinks({ links, revokedLinks }: Logbook, manifest: Manifest) {
  const news = absentFrom(revokedLinks, manifest.links).filter(link => {
    const own = links.get(link.id);
    // One with no address was exported during its upload, which has succeeded since.
    return !own || (link.revoking && link.url !== null && !own.revoking);
  });
  return {
    links: news,
    uncheckedLinks: news.filter(isLive).map(({ id }) => ({ id })),
  };
}

function mergeChange(
  logbook: Logbook,
  manifest: Manifest,
  catalog: Catalog,
): LogbookChange {
  const file = withOwnIds(logbook, withoutStaleBases(manifest), catalog);
  const { put, remove } = mergeGames(logbook, file, catalog);
  return {
    remove,
    put: {
      ...put,
      ...importedLinks(logbook, file),
      teams: absentFrom(logbook.teams, file.teams),
      arenas: absentFrom(logbook.arenas, file.arenas),
      badges: file.badges.filter(({ id, unlockedAt }) => {
        const own = logbook.badges.get(id);
        return !own || isLater(own.unlockedAt, unlockedAt);
      }),
    },
  };
}

/**
 * Replacing is merging after the records have gone. It drops no draft, no plan,
 * and no link, whose handle is the only way to revoke a public card.
 */
function replaceChange(
  logbook: Logbook,
  manifest: Manifest,
  catalog: Catalog,
): LogbookChange {
  const cleared = {
    records: [...logbook.records.keys()],
    cards: [...logbook.cards.keys()].filter(id => !logbook.plans.has(id)),
    badges: [...logbook.badges.keys()],
  };
  const { put, remove } = mergeChange(
    applyChange(logbook, { remove: cleared }),
    manifest,
    catalog,
  );
  const cards = [...cleared.cards, ...(remove?.cards ?? [])];
  return { put, remove: { ...remove, ...cleared, cards } };
}

export const importChange = (
  logbook: Logbook,
  manifest: Manifest,
  mode: ImportMode,
  catalog: Catalog,
): LogbookChange =>
  (mode === 'merge' ? mergeChange : replaceChange)(logbook, manifest, catalog);

function chosenIn(settings: PortableSettings): Partial<PortableSettings> {
  const defaults: Record<string, unknown> = portableSettingsSchema.parse({});
  const chosen = Object.fromEntries(
    Object.entries(portableSettingsSchema.parse(settings)).filter(
      ([name, value]) => !dequal(value, defaults[name]),
    ),
  );
  // A layout only suits the theme and size that it was made for.
  return settings.newCardLayout
    ? { ...chosen, newCardStyle: settings.newCardStyle }
    : chosen;
}

/**
 * A merge fills in the settings that the fan has not chosen on this phone. Into
 * an empty logbook it is a move to a new phone, so the file's choices come first.
 */
export function importedSettings(
  own: PortableSettings,
  inFile: PortableSettings,
  mode: ImportMode,
  isEmpty = false,
): PortableSettings {
  if (mode === 'replace') {
    return inFile;
  }
  const filled = { ...inFile, ...chosenIn(own) };
  // The language stays the one that the fan is reading.
  return isEmpty
    ? { ...filled, ...chosenIn(inFile), language: filled.language }
    : filled;
}
