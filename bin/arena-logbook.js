#!/usr/bin/env node
const path = require('node:path');

// Image work holds up to four threads; the rest keep file writes moving.
process.env.UV_THREADPOOL_SIZE ??= '12';
// Otherwise tsx would apply the tsconfig.json of whatever folder this runs in.
process.env.TSX_TSCONFIG_PATH = path.join(__dirname, '../server/tsconfig.json');

require('tsx/cjs');
require('../server/cli.ts');
