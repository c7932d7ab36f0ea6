import { useEffect, useState } from 'react';

import { findOrphanFiles } from '@/stores/damage';
import { useLogbook } from '@/stores/logbook';
import { logged } from '@/utils/logger';

/** The photo files that belong to no record. They are looked for again after an import, and when `refreshOn` changes. */
export function useOrphanFiles(refreshOn?: unknown): string[] {
  const imports = useLogbook(logbook => logbook.imports);
  const damage = useLogbook(logbook => logbook.damage);
  const [paths, setPaths] = useState<string[]>([]);
  useEffect(() => {
    findOrphanFiles().then(setPaths, logged('damage.photos'));
  }, [imports, damage, refreshOn]);
  return paths;
}
