import { shareIdSchema } from '@contract/cards';

import { photosIn } from '@/rules/records/logbookChange';
import { damageTo } from '@/storage/damage';
import { readDisposableFiles } from '@/storage/logbookTables';
import { markDisposable, storedPhotoPaths } from '@/storage/photoFiles';
import { linkSchema } from '@/type/link';
import { photoPaths, type Damage, type Logbook } from '@/type/logbook';

import { syncLinks } from './links';
import { changeLogbook, releaseFiles, settledLogbook } from './logbook';
import { changeSettings } from './settings';

/** Keeps the damaged text, and only then stores the settings that were read from it. */
export async function setSettingsAside(text: string): Promise<void> {
  await changeLogbook(() => ({
    put: { damage: [damageTo('settings', text)] },
  }));
  // Without its id, the last import's settings would be applied again.
  const [lastImportId = null] = (await settledLogbook()).imports.keys();
  await changeSettings({ lastImportId });
}

export const markDamageSeen = (): Promise<void> =>
  changeLogbook(({ damage }) => ({
    put: {
      damage: [...damage.values()].map(item => ({ ...item, seen: true })),
    },
  }));

async function filesAccountedFor(): Promise<string[]> {
  const disposable = await readDisposableFiles();
  return [
    ...disposable,
    ...photosIn(await settledLogbook()).flatMap(photoPaths),
  ];
}

/** The photo files that no readable row names, and that the fan did not remove. */
export async function findOrphanFiles(): Promise<string[]> {
  // Asked on both sides of the listing, since photos may be added or cleared meanwhile.
  const earlier = await filesAccountedFor();
  const stored = await storedPhotoPaths();
  const known = new Set([...earlier, ...(await filesAccountedFor())]);
  return [...stored].filter(path => !known.has(path)).sort();
}

/** The damaged links whose handle no readable link has. */
export const damagedLinks = ({ damage, links }: Logbook): Damage[] =>
  [...damage.values()].filter(
    ({ source, rowId }) =>
      source === 'links' &&
      !links.has(rowId) &&
      shareIdSchema.safeParse(rowId).success,
  );

/** Deletes what was set aside. A damaged link is revoked, since its handle would go with it. */
export async function deleteDamage(orphanFiles: string[]): Promise<void> {
  await markDisposable(orphanFiles);
  await changeLogbook(logbook => ({
    remove: {
      damage: [...logbook.damage.keys()],
      cards: [...logbook.cards.keys()].filter(
        id =>
          !logbook.records.has(id) &&
          !logbook.plans.has(id) &&
          !logbook.drafts.has(id),
      ),
    },
    put: {
      links: damagedLinks(logbook).map(({ id, rowId, foundAt }) =>
        linkSchema.parse({
          id: rowId,
          recordId: id,
          url: null,
          homeTeam: '',
          awayTeam: '',
          date: foundAt.slice(0, 10),
          sharedAt: foundAt,
          revoking: true,
        }),
      ),
    },
  }));
  await releaseFiles(orphanFiles);
  void syncLinks();
}
