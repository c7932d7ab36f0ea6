import { useEffect, useRef, useState } from 'react';

import {
  checkLibraryAccess,
  readPhotos,
  requestLibraryAccess,
  widenLibraryAccess,
} from '@/device/photos/photoLibrary';
import { useOnReturn } from '@/hooks/useOnReturn';
import { NEW_SCAN, scanLibrary, type Scan } from '@/rules/discovery/discovery';
import { useContent } from '@/stores/content';
import type { LibraryAccess } from '@/type/photoLibrary';
import { logError, logged } from '@/utils/logger';

type Phase = 'idle' | 'searching' | 'finished' | 'stopped' | 'failed';

/** There are hundreds of game days, and most add nothing to show. */
const PROGRESS_STEP = 0.02;

export function useDiscovery() {
  const [access, setAccess] = useState<LibraryAccess | null>(null);
  const [phase, setPhase] = useState<Phase>('idle');
  const [scan, setScan] = useState(NEW_SCAN);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function search(signal: AbortSignal) {
    let shown = NEW_SCAN;
    const report = (next: Scan) => {
      if (
        next.progress === 1 ||
        next.progress - shown.progress >= PROGRESS_STEP
      ) {
        shown = next;
        setScan(next);
      }
    };
    const { catalog } = useContent.getState();
    await scanLibrary(catalog, readPhotos, {
      now: Date.now(),
      stop: signal,
      report,
    });
  }

  async function start(getAccess: () => Promise<LibraryAccess | null>) {
    running.current?.abort();
    running.current = new AbortController();
    const { signal } = running.current;
    try {
      const given = await getAccess();
      if (given === null || signal.aborted) {
        return;
      }
      const maySearch = given === 'full' || given === 'limited';
      setAccess(given);
      setScan(NEW_SCAN);
      setPhase(maySearch ? 'searching' : 'idle');
      if (maySearch) {
        await search(signal);
        setPhase(now => (signal.aborted ? now : 'finished'));
      }
    } catch (error) {
      logError('discovery.search', error);
      setPhase(now => (signal.aborted ? now : 'failed'));
    }
  }

  // The fan may have changed the permission in the system settings.
  useOnReturn(async () => {
    const now =
      access &&
      (await checkLibraryAccess().catch(logged('discovery.access', access)));
    if (now !== access) {
      await start(checkLibraryAccess);
    }
  });

  return {
    access,
    phase,
    scan,
    search: () => start(requestLibraryAccess),
    choosePhotos: () => start(widenLibraryAccess),
    stop() {
      running.current?.abort();
      setPhase('stopped');
    },
  };
}

export type Discovery = ReturnType<typeof useDiscovery>;
