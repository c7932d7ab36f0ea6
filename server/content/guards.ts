import { difference } from 'es-toolkit';

import { InputError } from '../errors';
import { type Changes, countOf, listSome, summarise } from './changes';
import type { FolderHistory } from './sources';

export const MAX_REMOVALS = 20;

/** Phones drop what is removed, and fans' records follow what is changed. */
export function refuseLosses(
  changes: Changes,
  before: FolderHistory | undefined,
  after: FolderHistory,
): void {
  const lost = difference(before?.paths ?? [], after.paths);
  // A folder that has only moved takes no row with it.
  const isLost = lost.length > 0 && countOf(changes, 'changed', 'removed') > 0;
  if (!isLost && countOf(changes, 'removed') <= MAX_REMOVALS) return;
  const removed = summarise(changes, 'removed') || 'nothing';
  const changed = summarise(changes, 'changed') || 'nothing';
  throw new InputError(
    [
      `Refused: this would remove ${removed} and change ${changed}.`,
      ...listSome(
        changes.flatMap(lines => [...lines.removed, ...lines.changed]),
      ),
      ...lost.map(
        folder =>
          `${folder} was published before, but is now missing, empty or not listed.`,
      ),
      'Check CONTENT_DIRS, the working folder and the file names. If it is meant, add --force.',
    ].join('\n'),
  );
}

/** A restarted replica may hold an earlier copy of the folders. */
export function refuseOlderFolders(
  changes: Changes,
  before: FolderHistory | undefined,
  after: FolderHistory,
): void {
  if (!before || before.digest === after.digest) return;
  if (countOf(changes, 'added', 'changed', 'removed') === 0) return;
  const hasNewFolder = after.paths.length > before.paths.length;
  if (
    before.earlierDigests.includes(after.digest) ||
    (after.editedAt < before.editedAt && !hasNewFolder)
  ) {
    throw new InputError(
      'Refused: these folders are older than the published ones. To go back to them, run content:publish.',
    );
  }
}
