const { spawnSync } = require('node:child_process');
const path = require('node:path');

const PREFIX = path.join(__dirname, '../../../.cache/seaweedfs');
const INSTALLED = path.join(PREFIX, 'bin/weed');

const runs = program => spawnSync(program, ['version']).status === 0;

/** Leaves the path of SeaweedFS in WEED, after installing it if need be. */
module.exports = async () => {
  if (!runs('weed') && !runs(INSTALLED)) {
    console.log(`\nInstalling SeaweedFS from conda-forge into ${PREFIX}`);
    const channel = ['--override-channels', '-c', 'conda-forge'];
    spawnSync(
      'micromamba',
      ['create', '-yq', '-p', PREFIX, ...channel, 'seaweedfs>=4.18'],
      {
        stdio: 'inherit',
      },
    );
  }
  const weed = ['weed', INSTALLED].find(runs);
  if (!weed) {
    console.error(
      'SeaweedFS is missing and could not be installed. Put its `weed` program (4.18 or later) on PATH, or install micromamba, which gets it from conda-forge.',
    );
    process.exit(1);
  }
  process.env.WEED = weed;
};
