import {
  aDraft,
  aLiveLink,
  aMovedCard,
  backupZip,
  filePathsOf,
  jpegNamed,
} from '../backups';
import { aPhoto, aRecord } from '../builders';
import { phone } from '../fakes/phone';
import { launchSubscribed, type Stores } from './stores';

const withPhoto = (id: string, fields = {}) =>
  aRecord({ id, photos: [aPhoto({ id })], ...fields });

export const ON_PHONE = {
  records: [withPhoto('both'), withPhoto('own')],
  drafts: [aDraft('draft', [aPhoto({ id: 'draft' })])],
  links: [aLiveLink('1', 'own')],
  settings: { language: 'en' as const },
};

export const IN_FILE = {
  records: [
    withPhoto('both', { memo: 'newer', updatedAt: '2025-01-01T00:00:00.000Z' }),
    withPhoto('new', { gameDate: '2024-11-02', scheduleGameId: 't-saturday' }),
  ],
  cards: [aMovedCard('new')],
  links: [aLiveLink('2', 'new')],
  settings: { favouriteTeamId: 'chiba-jets' },
};

/** Under the same names as the phone's photos, but with other bytes. */
export const fileBytes = (path: string) => jpegNamed(`in the file: ${path}`);
export const FILE = backupZip(IN_FILE, fileBytes);

/** A subscriber's new install, holding these contents. It has never been online. */
export async function installed(contents = {}, bytesAt = jpegNamed) {
  phone.deleteApp();
  const stores = await launchSubscribed();
  await fill(stores, contents, bytesAt);
  return stores;
}

async function fill(stores: Stores, { settings = {}, ...put }, bytesAt) {
  filePathsOf(put).forEach(path => phone.files.write(path, bytesAt(path)));
  await stores.changeLogbook(() => ({ put }));
  await stores.changeSettings(settings);
}

export const coverOf = (stores: Stores, id: string) =>
  phone.files.read(
    stores.useLogbook.getState().records.get(id).photos[0].localUri,
  );
