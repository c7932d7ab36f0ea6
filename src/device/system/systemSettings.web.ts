import type * as Phone from './systemSettings';

/** A page cannot open the browser's settings. */
export const openSystemSettings: typeof Phone.openSystemSettings =
  async () => {};
