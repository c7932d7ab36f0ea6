import { setTimeout as sleep } from 'node:timers/promises';

import type { BlobStore } from '../blobs/store';
import { codeOf, InputError } from '../errors';
import { type Answer, prepareAnswers } from './answers';
import { readLatest } from './publish';

/** The longest that a request waits for the store. */
const CATCH_UP_MS = 2_000;

export type LiveContent = {
  answer(since: string | null): Promise<Answer>;
  status(): { cursor: string; storeReachable: boolean };
  refresh(): Promise<void>;
  stop(): void;
};

/** Serves the newest snapshot from memory, and looks for a newer one now and then. */
export async function followContent(
  store: BlobStore,
  pollMs: number,
  log: (line: string) => void,
): Promise<LiveContent> {
  const first = await readLatest(store);
  if (!first) throw new InputError('No content has been published yet.');
  let edition = first.number;
  let answers = await prepareAnswers(first.snapshot);
  let storeReachable = true;
  let running: Promise<void> | null = null;

  async function look() {
    try {
      const latest = await readLatest(store, edition);
      storeReachable = true;
      if (!latest) return;
      answers = await prepareAnswers(latest.snapshot);
      edition = latest.number;
      log(`Now serving the content of ${answers.cursor}`);
    } catch (error) {
      if (storeReachable) log(`Cannot look for new content (${codeOf(error)})`);
      storeReachable = false;
    }
  }

  const refresh = () => (running ??= look().finally(() => (running = null)));
  const timer = setInterval(refresh, pollMs).unref();

  return {
    async answer(since) {
      // Another replica may have handed out a cursor that this one has yet to see.
      if (since !== null && since > answers.cursor && storeReachable) {
        await Promise.race([refresh(), sleep(CATCH_UP_MS, null, { ref: false })]);
      }
      return answers.since(since);
    },
    status: () => ({ cursor: answers.cursor, storeReachable }),
    async refresh() {
      // A look that is under way may have begun before the publication.
      await running;
      await refresh();
    },
    stop: () => clearInterval(timer),
  };
}
