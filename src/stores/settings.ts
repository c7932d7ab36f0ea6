import pLimit from 'p-limit';
import { create } from 'zustand';

import { storedValue } from '@/storage/storedValue';
import { settingsSchema, type Settings } from '@/type/settings';

export const useSettings = create<Settings>(() => settingsSchema.parse({}));

const storedSettings = storedValue('settings', settingsSchema, {});

/** Gives the stored text if it was damaged. Defaults then stand in for what could not be read. */
export async function loadSettings(): Promise<string | null> {
  let damagedText: string | null = null;
  useSettings.setState(await storedSettings.read(text => (damagedText = text)));
  return damagedText;
}

const inTurn = pLimit(1);

/** Shows the change only once it is stored. */
export const changeSettings = (change: Partial<Settings>): Promise<void> =>
  inTurn(async () => {
    await storedSettings.write({ ...useSettings.getState(), ...change });
    useSettings.setState(change);
  });
