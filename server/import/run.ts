import { existsSync, realpathSync } from 'node:fs';
import path from 'node:path';

import {
  describeFinding,
  describePlace,
  type Finding,
  quote,
  shortPath,
} from '../content/findings';
import type { GameCells } from '../content/games';
import { loadContent } from '../content/load';
import { GameFiles } from './files';
import { differences, mergeGame } from './merge';
import { readSource } from './source';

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
  source: string,
  { into, contentDirs, encoding, dryRun }: Options,
): Promise<ImportReport> {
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

  for (const incoming of games) {
    const known = loaded.games.get(incoming.id);
    const game = mergeGame(known?.value, incoming);
    if (!known) {
      report.added.push(describeGame(game));
      files.put(game);
      continue;
    }
    const changes = describeChanges(known.value, game);
    const overridden = laterFiles.has(known.place.file);
    if (!overridden) files.put(game, known);
    if (!changes) {
      report.unchanged += 1;
    } else if (overridden) {
      report.skipped += 1;
      report.notes.push(
        `${game.id} was skipped, because ${describePlace(known.place)} loads after ${shortPath(target)} and would override it`,
      );
    } else {
      report.changed.push(`${game.id}: ${changes}`);
    }
    const refused = describeChanges(game, incoming);
    if (refused && game.status === 'final') {
      report.kept.push(`${game.id} is final, so not applied: ${refused}`);
    }
  }

  if (!dryRun) await files.save();
  return { ...report, files: files.editedFiles };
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

/** A feed repeats one unknown name for a whole season. */
function groupByCause(findings: Finding[]): string[] {
  const counts = new Map<string, number>();
  for (const { cause } of findings) {
    counts.set(cause, (counts.get(cause) ?? 0) + 1);
  }
  return [...counts].map(([cause, count]) => `${cause} (×${count})`);
}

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
