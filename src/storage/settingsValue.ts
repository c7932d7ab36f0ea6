import { settingsSchema } from '@/type/settings';

import { storedValue } from './storedValue';

export const { read: readSettings, write: writeSettings } = storedValue(
  'settings',
  settingsSchema,
  {},
);
