import type { PickedFile } from '@/device/photos/photoPicker';
import { needsSubscription } from '@/rules/subscription/entitlement';
import { keepPhoto } from '@/storage/photoFiles';
import { MAX_PHOTOS, type Logbook, type Photo } from '@/type/logbook';

import { assertEntitled, isSubscriber } from './subscription';

/** Added to a form by a subscriber, and perhaps not yet stored in its draft. */
const paidFor = new Set<string>();

/** Copies a photo for a form. If a subscriber adds it, the form can be saved even after a lapse. */
export async function keepFormPhoto(
  file: PickedFile,
  beside: Photo[],
): Promise<Photo> {
  const paid = isSubscriber();
  const photo = await keepPhoto(file);
  if (paid) {
    [...beside, photo].forEach(({ id }) => paidFor.add(id));
  }
  return photo;
}

/** The limit is on adding photos, never on keeping those of the record, its draft or its plan. */
export function assertPhotosAllowed(
  id: string,
  photos: Photo[],
  { records, drafts, plans }: Logbook,
): void {
  if (photos.length > MAX_PHOTOS) {
    throw new RangeError(`A record holds up to ${MAX_PHOTOS} photos.`);
  }
  const addsTo = (stored: Photo[] = []) =>
    needsSubscription(photos, [...stored.map(photo => photo.id), ...paidFor]);
  const holders = [records.get(id), drafts.get(id)?.form, plans.get(id)?.form];
  if (holders.every(holder => addsTo(holder?.photos))) {
    assertEntitled('photos');
  }
}
