const { appProject, nodeProject } = require('../appJestProject');

const setupFilesAfterEnv = [
  ...nodeProject.setupFilesAfterEnv,
  '<rootDir>/test/firebase/disableKeepAlive.js',
];

/** The Jest projects that need the emulators of scripts/runWithEmulators.ts. */
module.exports = [
  {
    ...nodeProject,
    displayName: 'firebase',
    setupFilesAfterEnv,
    testMatch: ['<rootDir>/test/firebase/**/*.test.ts'],
  },
  {
    ...appProject,
    displayName: 'firebase-app',
    setupFilesAfterEnv,
    testMatch: [
      '<rootDir>/test/acceptance/12-*.test.tsx',
      '<rootDir>/test/firebase/**/*.test.tsx',
    ],
    // The preset's conditions select Firebase's ES modules, which Jest cannot
    // load. `node` selects its CommonJS build.
    testEnvironmentOptions: {
      customExportConditions: ['require', 'react-native', 'node'],
    },
  },
];
