// Phone tests: the app's own entry under jest-expo's Android and iOS presets.
const PUBLISHED_UNCOMPILED = [
  '(@?react-native|@?expo|@?react-navigation|standard-navigation)',
  '@sentry',
  '@formatjs',
  'uuid',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/phone', '<rootDir>/mobile'],
  testMatch: ['**/*.test.jsx'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.js'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: require.resolve('./mobile/babel.config.cjs'),
        // With the React Compiler, as in a build: it decides when a screen draws again.
        caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true },
        // Jest runs import() only behind an experimental flag of Node's.
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${PUBLISHED_UNCOMPILED.join('|')})`],
});

module.exports = {
  projects: ['android', 'ios'].map(project),
  testTimeout: 120_000,
  // Importing Sentry starts an interval that nothing can stop, and Jest would wait for it for ever.
  forceExit: true,
};
