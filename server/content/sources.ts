import { hash } from 'node:crypto';
import path from 'node:path';

import type { GameCells } from './games';
import type { Loaded } from './load';

export type FolderHistory = {
  paths: string[];
  /** Of every cell in the folders. */
  digest: string;
  earlierDigests: string[];
  /** The time of the newest file, when these cells were first published. */
  editedAt: number;
};

/** Where a snapshot's content came from. It is stored with it, and never sent to phones. */
export type Sources = {
  folders?: FolderHistory;
  /** One for each game in the folders. `digest` tells whether its row has been edited since. */
  rows: { id: string; digest: string; gameNumber: string }[];
  /** What the results feed last said of each game, under the id that the game is published with. */
  feed: { id: string; game: GameCells }[];
};

export const NO_SOURCES: Sources = { rows: [], feed: [] };

const DIGESTS_KEPT = 1_000;
const BUNDLED_CONTENT = path.join(__dirname, '../../content');

const digestOf = (value: unknown) =>
  hash('sha256', JSON.stringify(value), 'base64url').slice(0, 11);

export function folderHistory(
  { folders }: Loaded,
  before?: FolderHistory,
): FolderHistory {
  const paths = folders
    .filter(folder => !folder.isEmpty)
    .map(folder => path.resolve(folder.path))
    // It moves with the installation.
    .map(folder =>
      folder === BUNDLED_CONTENT ? "The project's content" : folder,
    );
  const digest = digestOf(
    folders.flatMap(({ teams, formerNames, arenas, arenaNames, games }) =>
      [teams, formerNames, arenas, arenaNames, games]
        .flat()
        .map(table => table.grid),
    ),
  );
  if (before?.digest === digest) return { ...before, paths };
  return {
    paths,
    digest,
    earlierDigests: before
      ? [...before.earlierDigests, before.digest].slice(-DIGESTS_KEPT)
      : [],
    editedAt: Math.max(...folders.map(folder => folder.editedAt)),
  };
}

/** The same cells in another folder or file count as an edit: that row was put there to win. */
export const rowDigests = ({ games }: Loaded): Sources['rows'] =>
  [...games.values()].map(({ value, place }) => ({
    id: value.id,
    digest: digestOf([
      place.file.split(path.sep).slice(-3),
      Object.values(value),
    ]),
    gameNumber: value.gameNumber,
  }));
