import type { BlobStore } from '../blobs/store';
import { withKeptResults } from '../results/merge';
import { type Changes, describeChanges, findChanges } from './changes';
import { futureResults, likelySlips } from './checks';
import { readLatest, writeEdition } from './editions';
import { describeNote } from './findings';
import { refuseLosses, refuseOlderFolders } from './guards';
import {
  type Content,
  countContent,
  describeLoaded,
  type Loaded,
  loadContent,
  refuseFaults,
} from './load';
import { contentIn, nextSnapshot } from './snapshot';
import { folderHistory, NO_SOURCES, rowDigests, type Sources } from './sources';

export type Log = (line: string) => void;

export type Publication = { content: Content; sources: Sources };

/** Makes the next publication from the last. Its `check` throws to refuse the changes. */
type Revise = (
  last: Publication,
) => Publication & { check?(changes: Changes): void };

const NEW_STORE =
  'This store is new. If the server has run before, check DATA_DIR and the working folder.';

/**
 * Editions are numbered, and only one publisher can create a number. The other
 * starts again from the winner's snapshot, so replicas agree on every cursor.
 */
export async function publish(store: BlobStore, revise: Revise) {
  for (;;) {
    const { edition, snapshot: last, damage } = await readLatest(store);
    const before = {
      content: contentIn(last),
      sources: last?.sources ?? NO_SOURCES,
    };
    const { content, sources, check } = revise(before);
    const next = nextSnapshot(last, content, Date.now());
    const changes = findChanges(before.content, contentIn(next));
    check?.(changes);

    const changed = next !== last;
    const snapshot = { ...next, sources };
    const isStored =
      !changed &&
      damage.length === 0 &&
      JSON.stringify(sources) === JSON.stringify(before.sources);
    if (isStored || (await writeEdition(store, edition + 1, snapshot))) {
      const outcome = `${changed ? 'Published at' : 'Unchanged since'} ${snapshot.cursor}`;
      const report = [
        ...(edition === 0 ? [NEW_STORE] : damage),
        `${outcome}: ${countContent(content)}`,
        ...describeChanges(changes),
      ];
      return { snapshot, content, changed, report };
    }
  }
}

/** Loads the folders, prints what they hold, and throws an `InputError` for their faults. */
export async function checkFolders(
  folders: string[],
  log: Log,
  encoding?: string,
) {
  const loaded = await loadContent(folders, encoding);
  refuseFaults(futureResults(loaded.games.values()));
  describeLoaded(loaded).forEach(line => log(line));
  return loaded;
}

export const describeSlips = ({ games }: Content, loaded: Loaded): string[] =>
  likelySlips(games, id => loaded.games.get(id)?.place).map(describeNote);

export type PublishOptions = {
  encoding?: string;
  /** Publish whatever is lost by it. */
  force?: boolean;
  /** Nobody asked for this publication, so it must not undo a later one. */
  atStart?: boolean;
};

/** Publishes the folders, together with what the results feed has brought so far. */
export async function publishFolders(
  store: BlobStore,
  paths: string[],
  log: Log,
  { encoding, force, atStart }: PublishOptions = {},
): Promise<void> {
  const loaded = await checkFolders(paths, log, encoding);
  const rows = rowDigests(loaded);
  const { content, report } = await publish(store, last => {
    const before = last.sources.folders;
    const folders = folderHistory(loaded, before);
    return {
      content: withKeptResults(loaded, rows, last),
      sources: { folders, rows, feed: last.sources.feed },
      check(changes) {
        if (force) return;
        refuseLosses(changes, before, folders);
        if (atStart) refuseOlderFolders(changes, before, folders);
      },
    };
  });
  [...describeSlips(content, loaded), ...report].forEach(line => log(line));
}
