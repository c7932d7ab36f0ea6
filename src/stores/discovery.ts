import { newId } from '@/device/system/ids';
import type { Find } from '@/rules/discovery/discovery';
import { factsOf, formFor } from '@/rules/discovery/discoveryOffer';
import { keepLibraryPhoto } from '@/storage/photoFiles';
import type { Photo } from '@/type/logbook';

import { saveDraft } from './drafts';
import { createInFlight } from './inFlight';
import { releasePhotos } from './logbook';
import { amendRecord } from './records';
import { useSettings } from './settings';

const [useFindsBeingKept, inFlight] = createInFlight();
export { useFindsBeingKept };

const withOwnCopy = (find: Find, store: (photo: Photo) => Promise<void>) =>
  inFlight(find.id, async () => {
    const copy = await keepLibraryPhoto(find.photo.uri);
    // Only a copy that did not get stored is deleted.
    await store({ ...copy, ...factsOf(find) }).finally(() =>
      releasePhotos([copy]),
    );
  });

export const draftFind = (find: Find): Promise<void> =>
  withOwnCopy(find, photo =>
    saveDraft({
      id: newId(),
      origin: 'discovery',
      form: formFor(find, photo, useSettings.getState().favouriteTeamId),
    }),
  );

export const attachFind = (find: Find, recordId: string): Promise<void> =>
  withOwnCopy(find, photo =>
    amendRecord(recordId, record => ({
      ...record,
      photos: [...record.photos, photo],
    })),
  );
