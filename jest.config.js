const untranspiled = [
  '@react-native[^/]*',
  'react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin/react-native-fs',
  '@op-engineering/op-sqlite',
  '@sayem314/react-native-keep-awake',
  '@shopify/flash-list',
  'gifted-charts-core',
  'mingo',
  'nanoid',
];

const swc = (parser) => [
  '@swc/jest',
  {
    jsc: {
      target: 'es2022',
      parser,
      transform: { react: { runtime: 'automatic' }, useDefineForClassFields: false },
    },
  },
];

module.exports = {
  testTimeout: 600_000,
  maxWorkers: '100%',
  testSequencer: '<rootDir>/test/support/longest-first.js',
  projects: [
    {
      // Rules, data and actions need no React Native, whose preset is slow to start.
      displayName: 'node',
      testEnvironment: 'node',
      // Jest's sandbox makes each look-up of a global slow.
      sandboxInjectedGlobals: [
        'Array',
        'Boolean',
        'Date',
        'Infinity',
        'JSON',
        'Map',
        'Math',
        'Number',
        'Object',
        'Promise',
        'RegExp',
        'Set',
        'String',
        'Symbol',
      ],
      testMatch: ['<rootDir>/**/*.test.ts'],
      transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      setupFilesAfterEnv: [
        '<rootDir>/test/support/prompt-timers.ts',
        '<rootDir>/test/support/fail-on-console-error.ts',
      ],
    },
    {
      displayName: 'native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      // The app and React Native go through the preset's Babel, as for a phone. The other libraries
      // would more than double its time on a cold cache.
      transform: {
        'node_modules/(?!@?react-native/).+\\.tsx?$': swc({ syntax: 'typescript', tsx: true }),
        'node_modules/(?!@?react-native/).+\\.js$': swc({ syntax: 'ecmascript', jsx: true }),
      },
      transformIgnorePatterns: [
        `node_modules/(?!(${untranspiled.join('|')})/)`,
        // Already compiled, and very large.
        'node_modules/react-native/Libraries/Renderer/implementations/',
      ],
      moduleNameMapper: {
        '^lucide-react-native/icons/(.*)$':
          '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      },
      setupFilesAfterEnv: [
        '<rootDir>/test/support/native-libraries.ts',
        '<rootDir>/test/support/fail-on-console-error.ts',
      ],
    },
  ],
};
