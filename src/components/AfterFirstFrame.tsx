import type { ReactNode } from 'react';

import { useFirstFrameDrawn } from '@/hooks/useFirstFrameDrawn';

/** Mounts its children once their screen has been drawn, so that they do not delay its opening. */
export function AfterFirstFrame({ children }: { children: ReactNode }) {
  return useFirstFrameDrawn() ? children : null;
}
