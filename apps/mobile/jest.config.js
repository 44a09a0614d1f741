const LIBRARIES_TO_COMPILE =
  '@lingui|@formatjs|@messageformat|@shopify/flash-list|@noble|lucide-react-native|d3-|internmap|vazirmatn|uuid';

const TIMERS =
  'Date nextTick performance queueMicrotask requestAnimationFrame cancelAnimationFrame setImmediate clearImmediate setInterval clearInterval setTimeout clearTimeout';

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  // The app polls for prices for as long as it lives.
  forceExit: true,
  projects: ['ios', 'android'].map((os) => {
    const {
      transform,
      transformIgnorePatterns: [ignored, ...alsoIgnored],
    } = require(`jest-expo/${os}/jest-preset`);
    const [babel, options] = transform['\\.[jt]sx?$'];
    return {
      preset: `jest-expo/${os}`,
      displayName: os,
      testMatch: ['<rootDir>/test/*.test.tsx'],
      // The router's test helper turns on fake timers, which a real server does not follow.
      fakeTimers: { doNotFake: TIMERS.split(' ') },
      resolver: 'react-native-reanimated/jest/resolver',
      moduleNameMapper: { '^~/(.*)': '<rootDir>/src/$1' },
      setupFiles: ['<rootDir>/test/native-modules.js'],
      globalSetup: '<rootDir>/test/start-sandbox.js',
      globalTeardown: '<rootDir>/test/stop-sandbox.js',
      transform: {
        '\\.mjs$': [babel, options],
        // Jest has no import(), by which the chart is loaded.
        'src/features/.+\\.tsx?$': [babel, { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] }],
      },
      transformIgnorePatterns: [ignored.replace('(?!(', `(?!(${LIBRARIES_TO_COMPILE}|`), ...alsoIgnored],
    };
  }),
};
