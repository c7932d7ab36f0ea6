import { create } from 'zustand';

/** The games selected in the schedule. In a store, so that a tick draws one row again and not the list. */
export const useTickedGames = create<{ ids: ReadonlySet<string> }>(() => ({
  ids: new Set(),
}));

export function setTicked(gameIds: Iterable<string>, ticked: boolean): void {
  const ids = new Set(useTickedGames.getState().ids);
  for (const id of gameIds) {
    ids[ticked ? 'add' : 'delete'](id);
  }
  useTickedGames.setState({ ids });
}
