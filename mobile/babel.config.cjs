// Paper's plugin leaves its unused components out of a release bundle.
module.exports = {
  presets: ['babel-preset-expo'],
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
