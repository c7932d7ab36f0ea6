import { existsSync } from 'node:fs';
import path from 'node:path';

import { test } from './test';

/** The path of a real camera's file. Without it the test is skipped, and says so. */
export function samplePhoto(name: string): string {
  const file = path.join(__dirname, '../../../shared/photos', name);
  if (!existsSync(file)) {
    const reason = `Skipped: ../shared/photos/${name} is absent.`;
    console.log(reason);
    test.skip(true, reason);
  }
  return file;
}
