// Phone tests: the app's own entry under jest-expo's Android and iOS presets.
const PUBLISHED_UNCOMPILED = [
  '(@?react-native|@?expo|@?react-navigation|standard-navigation)',
  '@sentry/react-native',
  '@formatjs',
  'uuid',
];

// Some of those publish a compiled copy too, and Jest takes that one.
const COMPILED_COPY = '/node_modules/.+/lib/commonjs/';

const babel = (caller) => [
  'babel-jest',
  {
    configFile: require.resolve('./mobile/babel.config.cjs'),
    // As in a build, the React Compiler runs on our code and on no library: it decides when a screen draws again.
    caller: { name: 'metro', bundler: 'metro', supportsReactCompiler: true, ...caller },
    // Jest runs import() only behind an experimental flag of Node's.
    plugins: ['@babel/plugin-transform-dynamic-import'],
  },
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/phone', '<rootDir>/mobile'],
  testMatch: ['**/*.test.jsx'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.js'],
  transform: {
    '/node_modules/.+\\.[jt]sx?$': babel({ platform, isNodeModule: true }),
    '\\.[jt]sx?$': babel({ platform }),
  },
  transformIgnorePatterns: [`/node_modules/(?!${PUBLISHED_UNCOMPILED.join('|')})`, COMPILED_COPY],
});

module.exports = {
  projects: ['android', 'ios'].map(project),
  testTimeout: 120_000,
  // Importing Sentry starts an interval that nothing can stop, and Jest would wait for it for ever.
  forceExit: true,
};
