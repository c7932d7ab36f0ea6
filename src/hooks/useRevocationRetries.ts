import { useEffect } from 'react';

import { retryRevocations } from '@/stores/links';

import { useOnReturn } from './useOnReturn';

/** Mounted once: sends the unconfirmed revocations again at launch and on each return. */
export function useRevocationRetries(): void {
  useEffect(retryRevocations, []);
  useOnReturn(retryRevocations);
}
