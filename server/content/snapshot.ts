import type { ContentReply } from '../../contract/content';
import type { Content } from './load';
import type { Sources } from './sources';

/** Each row and removal carries the cursor of the publication that last touched it. */
type Stamped<T> = {
  rows: { row: T; at: string }[];
  removed: { id: string; at: string }[];
};

export type Snapshot = {
  cursor: string;
  /** The older cursors that can still be answered with a delta, oldest first. */
  earlier: string[];
  sources?: Sources;
} & { [Kind in keyof Content]: Stamped<Content[Kind][number]> };

/** A phone that has missed more publications than this downloads everything. */
export const MAX_EARLIER = 200;

const rowsOf = <T>(stamped?: Stamped<T>) =>
  stamped?.rows.map(({ row }) => row) ?? [];

export const contentIn = (snapshot: Snapshot | null): Content => ({
  teams: rowsOf(snapshot?.teams),
  arenas: rowsOf(snapshot?.arenas),
  games: rowsOf(snapshot?.games),
});

/** The snapshot that follows `last`, or `last` itself if nothing differs. */
export function nextSnapshot(
  last: Snapshot | null,
  content: Content,
  now: number,
): Snapshot {
  // Cursors only grow, even if this machine's clock is behind the last publisher's.
  const time = Math.max(now, last ? Date.parse(last.cursor) + 1 : 0);
  const cursor = new Date(time).toISOString();
  const earlier = last
    ? [...last.earlier, last.cursor].slice(-MAX_EARLIER)
    : [];
  const oldest = earlier[0] ?? cursor;
  let changed = false;

  function stamp<T extends { id: string }>(
    rows: T[],
    before: Stamped<T> = { rows: [], removed: [] },
  ): Stamped<T> {
    const old = new Map(before.rows.map(entry => [entry.row.id, entry]));
    const ids = new Set(rows.map(row => row.id));
    const gone = [...old.keys()].filter(id => !ids.has(id));
    changed ||= gone.length > 0;
    return {
      rows: rows.map(row => {
        const entry = old.get(row.id);
        if (entry && JSON.stringify(entry.row) === JSON.stringify(row)) {
          return entry;
        }
        changed = true;
        return { row, at: cursor };
      }),
      removed: [
        ...before.removed.filter(({ id, at }) => at > oldest && !ids.has(id)),
        ...gone.map(id => ({ id, at: cursor })),
      ],
    };
  }

  const next = {
    cursor,
    earlier,
    teams: stamp(content.teams, last?.teams),
    arenas: stamp(content.arenas, last?.arenas),
    games: stamp(content.games, last?.games),
  };
  return last && !changed ? last : next;
}

/** What changed after one of the snapshot's own cursors, or everything for null. */
export function replySince(
  snapshot: Snapshot,
  since: string | null,
): ContentReply {
  const changedIn = <T>({ rows }: Stamped<T>) =>
    rows.filter(({ at }) => since === null || at > since);
  const removedFrom = ({ removed }: Stamped<unknown>) =>
    removed
      .filter(({ at }) => since !== null && at > since)
      .map(({ id }) => id);
  return {
    teams: changedIn(snapshot.teams).map(({ row }) => row),
    arenas: changedIn(snapshot.arenas).map(({ row, at }) => ({
      ...row,
      updatedAt: at,
    })),
    games: changedIn(snapshot.games).map(({ row }) => row),
    removed: {
      teams: removedFrom(snapshot.teams),
      arenas: removedFrom(snapshot.arenas),
      games: removedFrom(snapshot.games),
    },
    cursor: snapshot.cursor,
    complete: since === null,
  };
}
