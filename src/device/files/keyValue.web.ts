import { delMany, get, keys, set } from 'idb-keyval';

import type * as Phone from './keyValue';

/** IndexedDB, because the content cache would outgrow localStorage. */
export const keyValue: typeof Phone.keyValue = {
  get: async key => (await get<string>(key)) ?? null,
  set: (key, value) => set(key, value),
  remove: names => delMany(names),
  keys: () => keys<string>(),
};
