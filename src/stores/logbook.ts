import pLimit from 'p-limit';
import { create } from 'zustand';

import { withBadges } from '@/rules/map/badges';
import { changeAfterSync } from '@/rules/records/followContent';
import {
  EMPTY_LOGBOOK,
  isEmptyChange,
  photosIn,
  photosTouchedBy,
  undoChange,
  withNames,
  type AppliedChange,
} from '@/rules/records/logbookChange';
import { withPlansRecorded } from '@/rules/records/planChange';
import {
  readDisposableFiles,
  readLogbook,
  writeChange,
  type FileChange,
} from '@/storage/logbookTables';
import { removePhotoFiles, storedPhotoPaths } from '@/storage/photoFiles';
import { checkedChange } from '@/storage/reader';
import {
  photoPaths,
  type Logbook,
  type LogbookChange,
  type Photo,
} from '@/type/logbook';

import { useContent } from './content';

/** A copy of what is on disk: it changes only after a write has succeeded. */
export const useLogbook = create<Logbook>(() => EMPTY_LOGBOOK);

const inTurn = pLimit(1);

/** The disposable files of earlier runs. Those of this run may be in an open editor, or wait for an Undo. */
let leftBehind: string[] = [];

export const loadLogbook = (): Promise<void> =>
  inTurn(async () => {
    const logbook = await readLogbook();
    leftBehind = await readDisposableFiles();
    useLogbook.setState(logbook);
  });

/** The logbook once the writes that were already asked for have ended. */
export const settledLogbook = (): Promise<Logbook> =>
  inTurn(async () => useLogbook.getState());

const heldForUndo = new Set<string>();

/** Those of the paths that no row names, damaged rows included. */
function unusedIn(logbook: Logbook, paths: string[]): string[] {
  if (paths.length === 0) {
    return paths;
  }
  const inUse = new Set([
    ...photosIn(logbook).flatMap(photoPaths),
    ...[...logbook.damage.values()].flatMap(({ files }) => files),
  ]);
  return paths.filter(path => !inUse.has(path));
}

/** Deletes those of the files that nothing holds. */
export const releaseFiles = (paths: string[]): Promise<void> =>
  removePhotoFiles(
    unusedIn(useLogbook.getState(), paths).filter(
      path => !heldForUndo.has(path),
    ),
  );

export const releasePhotos = (photos: Photo[]): Promise<void> =>
  releaseFiles(photos.flatMap(photoPaths));

/** Clears what earlier runs left: photos that the fan deleted, and those of an edit or import that was cut off. */
export async function tidyPhotos(): Promise<void> {
  const paths = leftBehind.splice(0);
  if (paths.length > 0) {
    await releaseFiles(paths);
    const stored = await storedPhotoPaths();
    await writeChange({}, { settled: paths.filter(path => !stored.has(path)) });
  }
}

function fileChangeOf({
  before,
  change,
  after,
}: AppliedChange): Required<FileChange> {
  const filesIn = (logbook: Logbook) =>
    new Set(photosTouchedBy(logbook, change).flatMap(photoPaths));
  const earlier = filesIn(before);
  const later = filesIn(after);
  return {
    disposable: unusedIn(
      after,
      [...earlier].filter(path => !later.has(path)),
    ),
    settled: [...later].filter(path => !earlier.has(path)),
  };
}

type ChangeOf = (logbook: Logbook) => LogbookChange;

async function store(changeOf: ChangeOf) {
  const before = useLogbook.getState();
  const { catalog } = useContent.getState();
  const wanted = withPlansRecorded(
    checkedChange(changeOf(before)),
    before,
    catalog,
  );
  const applied: AppliedChange = {
    before,
    ...withBadges(withNames(wanted, before, catalog), before, catalog),
  };
  const files = fileChangeOf(applied);
  if (!isEmptyChange(applied.change)) {
    await writeChange(applied.change, files);
    useLogbook.setState(applied.after);
  }
  return { applied, freed: files.disposable };
}

/**
 * The only way to write. `changeOf` sees the logbook as it is when its turn
 * comes, and its change is stored in one transaction or not at all, together
 * with the badges that it earns or takes back.
 */
export const changeLogbook = (changeOf: ChangeOf): Promise<void> =>
  inTurn(async () => releaseFiles((await store(changeOf)).freed));

/** Takes a change back. Once it has succeeded, another call does nothing. */
export type Undo = () => Promise<void>;

/** Like `changeLogbook`, but the photo files that the change frees stay until the next launch. */
export const changeWithUndo = (changeOf: ChangeOf): Promise<Undo> =>
  inTurn(async () => {
    const { applied } = await store(changeOf);
    // Also those that another row still uses, since that row may let go of them before the Undo.
    photosTouchedBy(applied.before, applied.change)
      .flatMap(photoPaths)
      .forEach(path => heldForUndo.add(path));
    let undone = false;
    return () =>
      inTurn(async () => {
        if (!undone) {
          const undoing = await store(current => undoChange(applied, current));
          undone = true;
          await releaseFiles(undoing.freed);
        }
      });
  });

/** Brings scores, moved games and names from the content into the records. */
export const updateFromContent = (): Promise<void> =>
  changeLogbook(logbook =>
    changeAfterSync(logbook, useContent.getState().catalog),
  );
