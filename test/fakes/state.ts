import { Platform } from 'react-native';

// Kept on the global object, so that the phone outlives `jest.resetModules()`,
// as it outlives the app.
const parts: Map<string, { value: object; fresh: () => object }> =
  (globalThis.fakePhoneParts ??= new Map());

/** One part of the phone's state. The object keeps its identity over a reset. */
export function phonePart<State extends object>(
  name: string,
  fresh: () => State,
): State {
  if (!parts.has(name)) {
    parts.set(name, { value: fresh(), fresh });
  }
  return parts.get(name).value as State;
}

export function resetParts(names = [...parts.keys()]) {
  for (const name of names) {
    const { value, fresh } = parts.get(name);
    Object.assign(value, fresh());
  }
}

export const isIos = Platform.OS === 'ios';

export const system = phonePart('system', () => ({
  androidApi: 35,
  languages: ['en-US'],
  names: 0,
  /** What would have killed the app. The test fails with it. */
  crashes: [] as string[],
}));

/** Native code aborts the app. Catching the rejection does not hide that from the test. */
export function crash(cause: string): Promise<never> {
  system.crashes.push(cause);
  return Promise.reject(new Error(`The app crashed: ${cause}`));
}

/** Unique within a test, and the same on every run. */
export function uniqueName(): string {
  return `00000000-0000-4000-8000-${String(++system.names).padStart(12, '0')}`;
}

export function nativeError(code: string, message: string) {
  return Object.assign(new Error(message), { code });
}
