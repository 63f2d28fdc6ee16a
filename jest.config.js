const ESM_PACKAGES =
  '@noble|@scure|@zip.js|htmlparser2|domhandler|domutils|domelementtype|dom-serializer|entities';
const NATIVE_PACKAGES = '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|lucide-react-native';

const nodeProject = {
  testEnvironment: 'node',
  setupFiles: ['<rootDir>/test/support/setupNode.js'],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          ['@babel/preset-react', { runtime: 'automatic' }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES})`],
};

const createAppProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.tsx'],
  setupFiles: ['<rootDir>/test/support/setupNode.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupApp.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  moduleNameMapper: { '^lucide-react-native/icons/': '<rootDir>/test/support/IconStub.js' },
  transformIgnorePatterns: [`/node_modules/(?!${NATIVE_PACKAGES}|${ESM_PACKAGES})`],
});

// JEST_PLATFORM=android runs the UI tests under the Android preset.
module.exports = {
  testTimeout: 300_000,
  maxWorkers: '100%',
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/e2e/'],
    },
    createAppProject(process.env.JEST_PLATFORM ?? 'ios'),
    {
      ...nodeProject,
      displayName: 'e2e',
      testMatch: ['<rootDir>/test/e2e/*.test.ts'],
      globalSetup: '<rootDir>/test/e2e/support/startServer.ts',
      globalTeardown: '<rootDir>/test/e2e/support/stopServer.js',
    },
  ],
};
