import { existsSync, realpathSync } from 'node:fs';
import path from 'node:path';

import { likelySlips } from '../content/checks';
import {
  describeFinding,
  describePlace,
  quote,
  shortPath,
} from '../content/findings';
import type { GameCells } from '../content/games';
import { loadContent, withGames } from '../content/load';
import { groupByCause } from './feed';
import { GameFiles, lockFolder } from './files';
import { differences, mergeGame } from './merge';
import { openSource, readSource, type Source } from './source';

type Options = {
  into: string;
  contentDirs: string[];
  encoding?: string;
  dryRun?: boolean;
};

type ImportReport = {
  added: string[];
  changed: string[];
  /** Final games that a row without a result contradicts. */
  kept: string[];
  unchanged: number;
  unmatched: string[];
  skipped: number;
  notes: string[];
  files: string[];
};

const realPath = (folder: string) =>
  existsSync(folder) ? realpathSync(folder) : path.resolve(folder);

/** Merges the source's games with all loaded content, and leaves each of them in `into`. */
export async function importGames(
  address: string,
  options: Options,
): Promise<ImportReport> {
  const source = await openSource(address);
  const { report } = await planImport(source, options);
  if (options.dryRun || report.files.length === 0) return report;

  const unlock = await lockFolder(options.into);
  try {
    // Again, since another import may have written in the meantime.
    const plan = await planImport(source, options);
    await plan.files.save();
    return plan.report;
  } finally {
    await unlock();
  }
}

async function planImport(
  source: Source,
  { into, contentDirs, encoding }: Options,
) {
  const target = realPath(into);
  const order = [...new Set([...contentDirs.map(realPath), target])];
  const loaded = await loadContent(
    order.filter(folder => folder !== target || existsSync(target)),
    encoding,
  );
  const gamesIn = (folders: string[]) =>
    loaded.folders.flatMap(f => (folders.includes(f.path) ? f.games : []));
  const files = new GameFiles(target, gamesIn([target]));
  const laterTables = gamesIn(order.slice(order.indexOf(target) + 1));
  const laterFiles = new Set(laterTables.map(table => table.file));
  const workbooks = new Set(
    gamesIn([target])
      .filter(table => table.inWorkbook)
      .map(table => table.file),
  );

  const { games, unmatched, skipped, notes } = await readSource(
    source,
    loaded,
    encoding,
  );
  const report: ImportReport = {
    added: [],
    changed: [],
    kept: [],
    unchanged: 0,
    unmatched: groupByCause(unmatched),
    skipped,
    notes: notes.map(describeFinding),
    files: [],
  };

  const merged = new Map(
    [...loaded.games].map(([id, { value }]) => [id, value]),
  );
  for (const incoming of games) {
    const known = loaded.games.get(incoming.id);
    const game = mergeGame(known?.value, incoming);
    merged.set(game.id, game);
    if (!known) {
      report.added.push(describeGame(game));
      files.put(game);
      continue;
    }
    const changes = describeChanges(known.value, game);
    const obstacle = laterFiles.has(known.place.file)
      ? `loads after ${shortPath(target)} and would override it`
      : workbooks.has(known.place.file) &&
        'is in a workbook, which an import cannot edit: change it there, or save it as CSV';
    if (!obstacle) files.put(game, known);
    if (!changes) {
      report.unchanged += 1;
    } else if (obstacle) {
      report.skipped += 1;
      report.notes.push(
        `${game.id} was skipped, because ${describePlace(known.place)} ${obstacle}`,
      );
    } else {
      report.changed.push(`${game.id}: ${changes}`);
    }
    const refused = describeChanges(game, incoming);
    if (refused && game.status === 'final') {
      report.kept.push(`${game.id} is final, so not applied: ${refused}`);
    }
  }

  const imported = new Set(games.map(game => game.id));
  const slips = likelySlips(
    withGames(loaded.content, [...merged.values()]).games,
    id => (imported.has(id) ? { file: source.file } : undefined),
  );
  report.notes.push(...slips.map(slip => slip.cause));
  return { files, report: { ...report, files: files.editedFiles } };
}

function describeGame(game: GameCells): string {
  const score = game.homeScore ? `${game.homeScore}-${game.awayScore}` : 'v';
  return `${game.id}: ${game.date} ${game.home} ${score} ${game.away}`;
}

const describeChanges = (before: GameCells, after: GameCells) =>
  differences(before, after)
    .filter(column => after[column] !== '')
    .map(
      column => `${column} ${quote(before[column])} → ${quote(after[column])}`,
    )
    .join(', ');

export function describeImport(report: ImportReport, dryRun = false): string {
  const { added, changed, kept, unchanged, unmatched, skipped } = report;
  const files = report.files.map(shortPath).join(', ') || 'nothing';
  return [
    ...added.map(line => `Added ${line}`),
    ...changed.map(line => `Changed ${line}`),
    ...kept.map(line => `Kept: ${line}`),
    ...unmatched.map(line => `Not matched: ${line}`),
    ...report.notes.map(line => `Note: ${line}`),
    `${added.length} added, ${changed.length} changed, ${unchanged} unchanged, ${skipped} skipped; ${unmatched.length} names not matched`,
    dryRun ? `Dry run: would write ${files}` : `Wrote ${files}`,
  ].join('\n');
}
