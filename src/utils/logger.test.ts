import fc from 'fast-check';

import { logError, logged, readLog } from './logger';
import { isStorageFull } from './storageFull';

const lastEntry = () => readLog().at(-1);

test('an entry has the place, each cause with its codes, and stack frames', () => {
  const cause = Object.assign(new Error('Error code 10: disk I/O error'), {
    code: 'ERR_INTERNAL_SQLITE_ERROR',
  });
  logError('records.save', new TypeError('outer', { cause }));
  expect(lastEntry()).toMatch(
    /Z records\.save: TypeError < Error ERR_INTERNAL_SQLITE_ERROR Error code 10\n {2}at \S+:\d+:\d+\n/,
  );
});

test("Hermes's frames lose their paths", () => {
  const stack =
    'Error: x\n    at save (address at /var/mobile/main.jsbundle:1:52)';
  logError('a', { name: 'Error', message: 'x', stack });
  expect(lastEntry()).toMatch(/a: Error\n {2}at save:1:52$/);
});

test('no text of a message reaches the log, however it is thrown', () => {
  fc.assert(
    fc.property(fc.fullUnicodeString(), text => {
      const memo = `${text}Hanako\n    at Hanako (Hanako.jpg:1:2)`;
      const wrapped = new Error('failed', { cause: new Error(memo) });
      [memo, new Error(memo), wrapped, { message: memo }].forEach(logged('a'));
      expect(readLog().join()).not.toMatch('Hanako');
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('the log keeps the last 50 entries, and takes anything', async () => {
  const loop = new Error('loop');
  loop.cause = loop;
  for (let round = 0; round < 20; round++) {
    [undefined, null, 7, loop].forEach(logged('odd'));
  }
  expect(await Promise.reject(loop).catch(logged('last', 'fallback'))).toBe(
    'fallback',
  );
  expect(readLog()).toHaveLength(50);
  expect(lastEntry()).toMatch('last: Error');
});

test.each([
  [{ message: 'write failed: ENOSPC (No space left on device)' }, true],
  [{ message: 'Error code 13: database or disk is full' }, true],
  [{ code: 'NSCocoaErrorDomain:640', message: '空き領域がありません' }, true],
  [
    { message: 'Failed to write.Error Domain=NSCocoaErrorDomain Code=640' },
    true,
  ],
  [new Error('wrapped', { cause: { name: 'QuotaExceededError' } }), true],
  [{ code: 'NSCocoaErrorDomain:516' }, false],
  [{ message: 'Error code 10: disk I/O error' }, false],
  [new TypeError('undefined is not a function'), false],
  [undefined, false],
])('whether %p means full storage: %p', (error, full) => {
  expect(isStorageFull(error)).toBe(full);
});
