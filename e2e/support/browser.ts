import browserOnPath from '../../scripts/browserOnPath';

/** Without a Chromium on PATH, Playwright starts its own. */
export const launchOptions = {
  executablePath: browserOnPath(),
  args: ['--disable-gpu', '--disable-quic'],
};
