import type { z } from 'zod';

import { keyValue } from '@/device/files/keyValue';

/** One small JSON value under a key. Until it is first written, it reads as `unset` does. */
export const storedValue = <Value>(
  key: string,
  schema: z.ZodType<Value>,
  unset: unknown,
) => ({
  async read(): Promise<Value> {
    const text = await keyValue.get(key);
    return schema.parse(text === null ? unset : JSON.parse(text));
  },
  write: (value: Value): Promise<void> =>
    keyValue.set(key, JSON.stringify(value)),
});
