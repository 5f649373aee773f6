// Expo accepts a misspelt option in silence, so these read the manifests that app.json really produces.
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { MOBILE, runExpo } from './expo.js';

const config = JSON.parse((await runExpo(MOBILE, ['config', '--type', 'introspect', '--json'])).stdout);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const application = manifest.application[0].$;
const resource = (list, name) => list.find(({ $ }) => $.name === name)._;

test('the app is Caderneta, with a light interface, on phones and tablets', () => {
  assert.equal(resource(android.strings.resources.string, 'app_name'), 'Caderneta');
  assert.equal(resource(android.strings.resources.string, 'expo_system_ui_user_interface_style'), 'light');
  assert.equal(ios.infoPlist.CFBundleDisplayName, 'Caderneta');
  assert.equal(ios.infoPlist.UIUserInterfaceStyle, 'Light');
  assert.equal(ios.infoPlist['UISupportedInterfaceOrientations~ipad'].length, 4);
});

test('it has its own icons, and a navy splash', () => {
  const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');
  for (const image of [config.icon, config.android.adaptiveIcon.foregroundImage, splash.image]) {
    assert.ok(existsSync(join(MOBILE, image)), image);
  }
  assert.equal(resource(android.colors.resources.color, 'splashscreen_background'), '#17365F');
});

test('it speaks Portuguese and English', () => {
  assert.deepEqual(ios.infoPlist.CFBundleLocalizations, ['pt-BR', 'en']);
  assert.equal(application['android:localeConfig'], '@xml/locales_config');
});

test('Android backup is off', () => {
  assert.equal(application['android:allowBackup'], 'false');
});

test('it asks Android only for the network, and iOS for nothing', () => {
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  assert.deepEqual(asked.map(({ $ }) => $['android:name']).sort(), [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
  ]);
  // The development launcher's own entry, which its build phase strips from a release.
  const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  assert.deepEqual(
    reasons.filter(([, text]) => !text.startsWith('Expo Dev Launcher')),
    [],
  );
});

test('neither system lets it use plain HTTP on the internet', () => {
  assert.equal(application['android:usesCleartextTraffic'], undefined);
  assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test("Sentry's config plugin runs", () => {
  assert.ok(config._internal.pluginHistory['@sentry/react-native']);
});
