const path = require('node:path');

const ES_MODULE_PACKAGES = [
  '@?react-native[^/]*',
  '@exodus/bytes',
  '@react-navigation',
  'gifted-charts-core',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
];

const commonSettings = {
  rootDir: path.join(__dirname, '..'),
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/functions/build/'],
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
};

/** For tests that render nothing. */
const nodeProject = { ...commonSettings, testEnvironment: 'node' };

/** For tests that render components. */
const appProject = {
  ...commonSettings,
  preset: '@react-native/jest-preset',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: { '\\.mjs$': 'babel-jest' },
};

module.exports = { appProject, nodeProject };
