import { getRandomValues } from 'expo-crypto';

function randomHex(byteCount: number): string {
  return Array.from(getRandomValues(new Uint8Array(byteCount)), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}

/** A version 4 UUID. `randomUUID` is of no use: a browser hides it on plain HTTP. */
export function newId(): string {
  return randomHex(15).replace(
    /(.{8})(.{4})(.{3})(.{3})(.{12})/,
    '$1-$2-4$3-a$4-$5',
  );
}

/** 32 random bytes, as hex. */
export function newSecret(): string {
  return randomHex(32);
}
