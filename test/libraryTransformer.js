// Jest caches compiled code for each project, so each phone would compile React
// Native again. This compiles a library's file once for both.
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const babelJest = require('babel-jest');

const CACHE = path.join(os.tmpdir(), `arena-logbook-${os.userInfo().uid}`);

const COMPILER = JSON.stringify([
  require('../babel.config'),
  ...['@babel/core', 'babel-preset-expo', 'react-native-worklets'].map(
    name => require(`${name}/package.json`).version,
  ),
]);

exports.createTransformer = ({ caller }) => {
  const babel = babelJest.createTransformer({ caller });
  fs.mkdirSync(CACHE, { recursive: true, mode: 0o700 });

  const getCacheKey = (source, file) =>
    createHash('sha1')
      .update(COMPILER + file.slice(file.indexOf('node_modules')) + source)
      // The one thing that Babel compiles differently for each phone in a test.
      .update(source.includes('EXPO_OS') ? caller.platform : '')
      .digest('hex');

  return {
    getCacheKey,
    process(source, file, options) {
      const compiled = path.join(CACHE, getCacheKey(source, file));
      if (!fs.existsSync(compiled)) {
        const { code } = babel.process(source, file, options);
        // Another worker must not read half a file.
        const unfinished = `${compiled}-${process.pid}`;
        fs.writeFileSync(unfinished, code.replace(/\/\/# sourceMap.*$/, ''));
        fs.renameSync(unfinished, compiled);
      }
      return { code: fs.readFileSync(compiled, 'utf8') };
    },
  };
};
