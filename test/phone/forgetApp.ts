const kept = new Set<string>();

/**
 * Empties the app's memory, as killing it does: the next `require` of one of its
 * modules runs that module again. Libraries stay loaded, since running React
 * Native again takes longer than most tests.
 */
export function forgetApp() {
  for (const file of Object.keys(require.cache)) {
    if (file.includes('node_modules') && !kept.has(file)) {
      const library = require(file);
      jest.doMock(file, () => library);
      kept.add(file);
    }
  }
  jest.resetModules();
}
