import { inspect } from 'node:util';

import type { Game } from '../../contract/content';
import type { HealthReply } from '../../contract/health';
import { type BlobStore, StoreError } from '../blobs/store';
import { DAY_MS, dayInJapan } from '../content/dates';
import { latestVersion } from '../content/editions';
import { counted } from '../content/findings';
import type { GameCells } from '../content/games';
import type { Content } from '../content/load';
import { arenaFinder, teamFinder } from '../content/names';
import { type Log, publish } from '../content/publish';
import { codeOf, InputError, messageOf } from '../errors';
import { type Download, download, NotFoundError } from '../import/download';
import { groupByCause, readFeed } from '../import/feed';
import { mergeGame } from '../import/merge';
import { type DataFile, dataFiles } from './dataSet';
import { withNewResults } from './merge';

/** On a day with no game, checks are this many times further apart. */
const QUIET_FACTOR = 30;

type Fetched = DataFile & Download & { isNew: boolean };

export type ResultsFollower = {
  /** Settles when the first check has ended, well or not. */
  started: Promise<void>;
  status(): NonNullable<HealthReply['results']>;
  stop(): void;
};

/** A result often reaches the data set after midnight, so it is awaited through the next day. */
export function delayAfter(
  games: Game[],
  failures: number,
  pollMs: number,
  now: number,
): number {
  const today = dayInJapan(now);
  const yesterday = dayInJapan(now - DAY_MS);
  const isGameDay = games.some(
    ({ competition, date, status }) =>
      competition === 'league' &&
      (date === today || (date === yesterday && status === 'scheduled')),
  );
  if (isGameDay) return pollMs;
  return (
    pollMs *
    (failures > 0 ? Math.min(2 ** (failures - 1), QUIET_FACTOR) : QUIET_FACTOR)
  );
}

/**
 * Keeps the store's content in step with the data set at `url`. It reads no
 * folder, so it publishes no half-finished edit and is safe on every replica.
 */
export function followResults(
  store: BlobStore,
  url: string,
  pollMs: number,
  log: Log,
): ResultsFollower {
  const downloads = new Map<string, Download>();
  const printedNotes = new Set<string>();
  const status: ReturnType<ResultsFollower['status']> = {
    checkedAt: null,
    error: null,
  };
  let applied: { version: string; problems: string[] } | undefined;
  let games: Game[] = [];
  let failures = 0;
  let timer: NodeJS.Timeout | undefined;
  let stopped = false;

  async function fetchFile(
    file: DataFile,
    problems: string[],
  ): Promise<Fetched[]> {
    const previous = downloads.get(file.name);
    try {
      const latest = await download(`${url}/${file.name}`, previous);
      downloads.set(file.name, latest);
      const isNew = !previous?.bytes.equals(latest.bytes);
      if (isNew)
        log(
          `Downloaded ${file.name} (${Math.ceil(latest.bytes.length / 1_000)} KB)`,
        );
      return [{ ...file, ...latest, isNew }];
    } catch (error) {
      // Not every season and division is in the data set.
      if (previous || !(error instanceof NotFoundError)) {
        problems.push(`${file.name} ${messageOf(error)}`);
      }
      return [];
    }
  }

  async function apply(files: Fetched[]): Promise<string[]> {
    const yesterday = dayInJapan(Date.now() - DAY_MS);
    // The same files can give other games on a later day, or after another publication.
    const version = `${await latestVersion(store)} ${yesterday} ${files.map(file => file.name)}`;
    if (applied?.version === version) return applied.problems;
    let read = { problems: [] as string[], notes: [] as string[] };
    const { content, changed, report } = await publish(store, last => {
      const { incoming, ...findings } = readFiles(files, last.content);
      read = findings;
      return withNewResults(last, incoming, yesterday);
    });
    for (const note of read.notes.filter(each => !printedNotes.has(each))) {
      printedNotes.add(note);
      log(`Note: ${note}`);
    }
    if (changed || !applied) report.forEach(line => log(line));
    games = content.games;
    applied = { version, problems: read.problems };
    return read.problems;
  }

  async function findProblems(): Promise<string[]> {
    const problems: string[] = [];
    const wanted = dataFiles(dayInJapan(Date.now()));
    const files = (
      await Promise.all(wanted.map(file => fetchFile(file, problems)))
    ).flat();
    problems.sort();
    if (files.length === 0) {
      return problems.length > 0
        ? problems
        : ['the address holds no results files (status 404)'];
    }
    if (files.some(file => file.isNew)) applied = undefined;
    try {
      return [...problems, ...(await apply(files))];
    } catch (error) {
      if (error instanceof InputError || error instanceof StoreError) {
        return [error.message];
      }
      log(inspect(error));
      return [`internal error (${codeOf(error)})`];
    }
  }

  async function check() {
    const [first, ...rest] = await findProblems();
    const error = first
      ? first +
        (rest.length > 0 ? `, and ${counted(rest.length, 'more problem')}` : '')
      : null;
    if (error !== status.error) {
      log(
        error
          ? `Results are not up to date: ${error}. The last content stays in use.`
          : 'Results are up to date again.',
      );
    }
    status.error = error;
    if (!error) status.checkedAt = new Date().toISOString();
    failures = error ? failures + 1 : 0;
    if (stopped) return;
    timer = setTimeout(
      check,
      delayAfter(games, failures, pollMs, Date.now()),
    ).unref();
  }

  return {
    started: check(),
    status: () => status,
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}

/** A bad file or entry holds up no other. */
function readFiles(files: Fetched[], { teams, arenas }: Content) {
  if (teams.length === 0) throw new InputError('no teams have been published');
  const find = { team: teamFinder(teams), arena: arenaFinder(arenas) };
  const incoming = new Map<string, GameCells>();
  const problems: string[] = [];
  const notes: string[] = [];
  for (const { name, division, bytes } of files) {
    try {
      const { games, faults, unmatched, skipped } = readFeed(name, bytes, find);
      for (const game of games) {
        incoming.set(
          game.id,
          mergeGame(incoming.get(game.id), { ...game, division }),
        );
      }
      const findings = [...faults, ...unmatched];
      notes.push(...groupByCause(findings).map(cause => `${name}: ${cause}`));
      if (skipped > 0) {
        const reason = findings.find(({ column }) => column !== 'arena');
        problems.push(
          `${name} has ${counted(skipped, 'unusable game')} (${reason?.cause})`,
        );
      }
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      problems.push(`${name} ${error.message}`);
    }
  }
  return { incoming: [...incoming.values()], problems, notes };
}
