import { create } from 'zustand';

/** A store of the ids that are being worked on at this moment, and the way to work on one. */
export function createInFlight() {
  const useIds = create<{ ids: string[] }>(() => ({ ids: [] }));
  async function during<Value>(id: string, work: () => Promise<Value>) {
    useIds.setState(({ ids }) => ({ ids: [...ids, id] }));
    try {
      return await work();
    } finally {
      useIds.setState(({ ids }) => ({
        ids: ids.filter(other => other !== id),
      }));
    }
  }
  return [useIds, during] as const;
}
