// Expo's Metro with Sentry's debug ids. It also checks the server's address, so that a wrong one stops the
// build and not a teacher's sign-in.
const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const address = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

function checkAddress({ dev }) {
  const protocols = dev ? ['https:', 'http:'] : ['https:'];
  if (URL.canParse(address) && protocols.includes(new URL(address).protocol)) return;
  const wanted = dev ? "the server's address" : "the server's https:// address for a release build";
  throw new Error(`Set EXPO_PUBLIC_SERVER_URL to ${wanted}. It is now "${address}".`);
}

const config = getSentryExpoConfig(__dirname);
const { getTransformOptions } = config.transformer;

config.transformer.getTransformOptions = async (entries, options, ...rest) => {
  checkAddress(options);
  return getTransformOptions(entries, options, ...rest);
};

// Metro's cache does not know the settings that Babel writes into the code: without this, a build for one
// server could ship with the address of the build before it.
config.cacheVersion = [address, process.env.EXPO_PUBLIC_SENTRY_DSN].join();

module.exports = config;
