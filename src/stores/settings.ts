import pLimit from 'p-limit';
import { create } from 'zustand';

import { readSettings, writeSettings } from '@/storage/settingsValue';
import { settingsSchema, type Settings } from '@/type/settings';

export const useSettings = create<Settings>(() => settingsSchema.parse({}));

export async function loadSettings(): Promise<void> {
  useSettings.setState(await readSettings());
}

const inTurn = pLimit(1);

/** Shows the change only once it is stored. */
export const changeSettings = (change: Partial<Settings>): Promise<void> =>
  inTurn(async () => {
    await writeSettings({ ...useSettings.getState(), ...change });
    useSettings.setState(change);
  });
