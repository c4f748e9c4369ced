const { appProject, nodeProject } = require('./test/appJestProject');
const firebaseProjects = require('./test/firebase/jestProjects');

// The users' time zone, which has daylight-saving changes and is ahead of UTC.
process.env.TZ = 'Europe/Berlin';

const testPathIgnorePatterns = [
  '/node_modules/',
  '<rootDir>/test/firebase/',
  '<rootDir>/test/acceptance/12-',
];

module.exports = {
  testTimeout: 120_000,
  // Each rendered-app suite retains memory, so a long-lived worker is restarted.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns,
    },
    {
      ...appProject,
      displayName: 'app',
      testMatch: ['**/*.test.tsx'],
      testPathIgnorePatterns,
    },
    ...firebaseProjects,
  ],
};
