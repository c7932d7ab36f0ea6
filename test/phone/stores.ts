import { jpegNamed } from '../backups';
import { phone } from '../fakes/phone';
import { forgetApp } from './forgetApp';
import { subscribeOnPhone } from './subscription';

/** Lets the work that an action left running in the background end. */
export const settle = () => new Promise(resolve => setImmediate(resolve));

/** A launch without screens: the stores and their actions, with nothing left in memory. */
export async function launchStores() {
  phone.files.freeDisk();
  phone.betweenLaunches();
  forgetApp();
  require('axios').defaults.adapter = require('../fakes/network').transport;
  const stores = {
    ...require('@/stores/backup'),
    ...require('@/stores/cards'),
    ...require('@/stores/content'),
    ...require('@/stores/damage'),
    ...require('@/stores/drafts'),
    ...require('@/stores/links'),
    ...require('@/stores/logbook'),
    ...require('@/stores/plans'),
    ...require('@/stores/recordMany'),
    ...require('@/stores/records'),
    ...require('@/stores/settings'),
    ...require('@/stores/subscription'),
  };
  await require('@/stores/launch').openStores();
  await stores.loadContent();
  await settle();
  return stores;
}

export type Stores = Awaited<ReturnType<typeof launchStores>>;

export async function launchSubscribed() {
  const stores = await launchStores();
  await subscribeOnPhone();
  return stores;
}

export const shareCard = (stores: Stores, recordId: string) =>
  stores.createLink(
    { recordId, homeTeam: 'A', awayTeam: 'B', date: '2024-11-03' },
    {
      uri: phone.files.writeTemporary('card.jpg', jpegNamed('card')),
      name: 'card.jpg',
      type: 'image/jpeg',
    },
  );

export const aJob = (onProgress = (_share: number) => {}) => ({
  signal: new AbortController().signal,
  onProgress,
});

/** Exports to the fan's own files, and gives the zip. */
export async function exportZip(stores: Stores, job = aJob()): Promise<Buffer> {
  try {
    await stores.deliverBackup(await stores.exportBackup(job), 'save');
    return phone.documents.saved.at(-1).bytes;
  } finally {
    await stores.closeBackup();
  }
}

export async function importZip(
  stores: Stores,
  zip: Uint8Array,
  mode = 'merge',
  job = aJob(),
) {
  phone.documents.willPick(zip);
  const document = await require('@/device/files/documents').pickDocument();
  return stores.importBackup(await stores.openBackup(document, job), mode, job);
}

/** All that a backup is meant to keep, as plain data: rows by id, settings, and photo bytes by path. */
export function everythingIn(stores: Stores) {
  const { imports, revokedLinks, uncheckedLinks, ...tables } =
    stores.useLogbook.getState();
  const { lastExportAt, lastImportId, ...settings } =
    stores.useSettings.getState();
  const rows = Object.entries<Map<string, unknown>>(tables).map(
    ([name, table]) => [name, Object.fromEntries(table)],
  );
  const files = phone.files
    .documents()
    .map(path => [path, phone.files.read(path).toString('base64')]);
  return {
    ...Object.fromEntries(rows),
    settings,
    files: Object.fromEntries(files),
  };
}
