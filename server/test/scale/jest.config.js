const { projects } = require('../../../jest.config');

module.exports = {
  ...projects.find(project => project.displayName === 'server'),
  displayName: 'scale',
  rootDir: '../../..',
  testMatch: ['<rootDir>/server/**/*.scale.ts'],
  globalSetup: '<rootDir>/server/test/scale/findSeaweed.js',
  testTimeout: 120_000,
};
