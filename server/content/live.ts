import { setTimeout as sleep } from 'node:timers/promises';

import type { BlobStore } from '../blobs/store';
import { codeOf, InputError, Refusal } from '../errors';
import { type Answer, type Answers, prepareAnswers } from './answers';
import { latestVersion, readLatest } from './editions';
import type { Log } from './publish';

/** The longest that a request waits for the store. */
const CATCH_UP_MS = 2_000;

export type LiveContent = {
  answer(since: string | null): Promise<Answer>;
  status(): {
    cursor?: string;
    storeReachable: boolean;
    contentProblem?: string;
  };
  refresh(): Promise<void>;
  stop(): void;
};

/** Serves the store's newest snapshot from memory, and looks for another now and then. */
export async function watchSnapshots(
  store: BlobStore,
  pollMs: number,
  log: Log,
): Promise<LiveContent> {
  let version: string | undefined;
  let answers: Answers | undefined;
  let contentProblem: string | undefined;
  let storeReachable = true;
  let running: Promise<void> | null = null;

  async function load(found: string) {
    const { edition, snapshot, damage } = await readLatest(store);
    if (edition === 0 && !answers && !contentProblem) {
      throw new InputError('No content has been published yet.');
    }
    const problems = edition === 0 ? ['The store holds no snapshot.'] : damage;
    // What is in memory is at least as new as the snapshot before a damaged one.
    const isWanted = answers
      ? damage.length === 0 && snapshot?.cursor !== answers.cursor
      : true;
    if (snapshot && isWanted) {
      if (answers) log(`Now serving the content of ${snapshot.cursor}`);
      answers = await prepareAnswers(snapshot);
    }
    const problem =
      problems.length > 0
        ? `${problems.join(' ')} Run content:publish.`
        : undefined;
    if (problem && problem !== contentProblem) log(problem);
    contentProblem = problem;
    // A damaged file may be a copy in progress, so it is read again.
    version = problem ? undefined : found;
  }

  async function look() {
    try {
      const found = await latestVersion(store);
      if (found !== version) await load(found);
      storeReachable = true;
    } catch (error) {
      if (storeReachable) log(`Cannot look for new content (${codeOf(error)})`);
      storeReachable = false;
    }
  }

  await load(await latestVersion(store));
  const refresh = () => (running ??= look().finally(() => (running = null)));
  const timer = setInterval(refresh, pollMs).unref();

  return {
    async answer(since) {
      // Another replica may have handed out a cursor that this one has yet to see.
      if (
        since !== null &&
        answers &&
        since > answers.cursor &&
        storeReachable
      ) {
        await Promise.race([
          refresh(),
          sleep(CATCH_UP_MS, null, { ref: false }),
        ]);
      }
      if (!answers) throw new Refusal(503, 'the content is unavailable');
      return answers.since(since);
    },
    status: () => ({ cursor: answers?.cursor, storeReachable, contentProblem }),
    async refresh() {
      // A look that is under way may have begun before the publication.
      await running;
      await refresh();
    },
    stop: () => clearInterval(timer),
  };
}
