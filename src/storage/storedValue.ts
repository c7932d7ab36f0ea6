import type { z } from 'zod';

import { keyValue } from '@/device/files/keyValue';

import { readStored } from './reader';

/** One small JSON value under a key. It reads as `unset` does until it is written, and if it is past mending. */
export const storedValue = <Value>(
  key: string,
  schema: z.ZodType<Value>,
  unset: unknown,
) => ({
  async read(onDamage?: (text: string) => void): Promise<Value> {
    const text = (await keyValue.get(key)) ?? JSON.stringify(unset);
    const { value, damaged } = readStored(text, schema);
    if (damaged) {
      onDamage?.(text);
    }
    return value ?? schema.parse(unset);
  },
  write: (value: Value): Promise<void> =>
    keyValue.set(key, JSON.stringify(value)),
});
