import { useEffect, useState } from 'react';

import { fileUri, knownFileUri } from '@/device/files/files';
import { logged } from '@/utils/logger';

/** An address for showing a stored file: undefined while it is looked up, null when the file is gone. */
export function useFileUri(path: string): string | null | undefined {
  const known = knownFileUri(path);
  const [found, setFound] = useState<{ path: string; uri: string | null }>();
  useEffect(() => {
    if (known !== undefined) {
      return;
    }
    let wanted = true;
    void fileUri(path)
      .catch(logged('files.uri', null))
      .then(uri => wanted && setFound({ path, uri }));
    return () => {
      wanted = false;
    };
  }, [path, known]);
  return known ?? (found?.path === path ? found.uri : undefined);
}
