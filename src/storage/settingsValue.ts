import { keyValue } from '@/device/keyValue';
import { settingsSchema, type Settings } from '@/type/settings';

const KEY = 'settings';

export const readSettings = async (): Promise<Settings> =>
  settingsSchema.parse(JSON.parse((await keyValue.get(KEY)) ?? '{}'));

export const writeSettings = (settings: Settings): Promise<void> =>
  keyValue.set(KEY, JSON.stringify(settings));
