import type * as Phone from './clipboard';

/** Rejects when the browser refuses, which the library's web version would hide. */
export const copyText: typeof Phone.copyText = async text =>
  navigator.clipboard.writeText(text);
