const {projects, testTimeout} = require('../../jest.config');

// These tests need every tool in .ci/toolchains, so `npm test` leaves them out.
module.exports = {
  ...projects.find(project => project.displayName === 'node'),
  displayName: 'toolchains',
  rootDir: '../..',
  roots: ['<rootDir>/test/toolchains'],
  testMatch: ['**/*.integration.ts'],
  testPathIgnorePatterns: [],
  testTimeout,
};
