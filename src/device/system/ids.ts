import { getRandomValues, randomUUID } from 'expo-crypto';

export const newId = (): string => randomUUID();

/** 32 random bytes, as hex. */
export const newSecret = (): string =>
  Array.from(getRandomValues(new Uint8Array(32)), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
