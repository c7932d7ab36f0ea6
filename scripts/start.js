const { installPackages, run } = require('./steps');

installPackages();
run('npm run build:web');

// In this process, so that the server receives the signal that stops it.
process.argv.splice(2, 0, 'serve');
require('../bin/arena-logbook');
