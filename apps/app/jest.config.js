// The app as a phone runs it, against the real server. Only the device itself is a stand-in.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1'

const SCRIPTS = '\\.[jt]sx?$'

function project(platform) {
  const { watchPlugins, passWithNoTests, snapshotResolver, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  )
  const [babel, options] = preset.transform[SCRIPTS]
  const transformer = [babel, { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] }]
  return {
    ...preset,
    testMatch: ['<rootDir>/test/*.test.js'],
    globalSetup: '<rootDir>/test/support/start-server.js',
    globalTeardown: '<rootDir>/test/support/stop-server.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/native-modules.js'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: {
      ...preset.transform,
      [SCRIPTS]: transformer,
      '\\.mjs$': transformer,
      '\\.po$': '<rootDir>/test/support/catalog.js',
    },
    // Too many packages ship as ES modules only to list them.
    transformIgnorePatterns: [
      '/node_modules/(react|react-reconciler|scheduler|test-renderer|@babel|lodash|@testing-library)/',
    ],
  }
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  maxWorkers: 2,
  testTimeout: 180_000,
  // An app is never closed: its socket and timers would keep a worker alive.
  forceExit: true,
}
