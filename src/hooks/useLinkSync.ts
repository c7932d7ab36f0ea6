import { useEffect } from 'react';

import { syncLinks } from '@/stores/links';

import { useOnReturn } from './useOnReturn';

/** Mounted once: brings the links in step with the server at launch and on each return. */
export function useLinkSync(): void {
  useEffect(syncLinks, []);
  useOnReturn(syncLinks);
}
