// The guards on a release bundle: its server's address, and what it may hold.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MOBILE, runExpo } from './expo.js';
import { sourceProblems } from './sources.js';

for (const address of ['http://caderneta.example', '']) {
  test(`a release build for the address "${address}" fails, and names the setting`, async () => {
    const args = ['export', '--platform', 'android', '--output-dir', '.cache/refused'];
    await assert.rejects(
      runExpo(MOBILE, args, { EXPO_PUBLIC_SERVER_URL: address, EXPO_NO_DOTENV: '1' }),
      ({ stderr }) => stderr.includes("Set EXPO_PUBLIC_SERVER_URL to the server's https:// address"),
    );
  });
}

const APP = ['/mobile/index.js', '/mobile/app/_layout.jsx', '/mobile/src/device/vault.js'];

test("the bundle check passes the app, core and a library's own dev folder", () => {
  assert.deepEqual(sourceProblems([...APP, '/core/src/index.js', '/node_modules/a/dev/b.js']), []);
});

test('the bundle check names each path that must not ship, however it is written', () => {
  for (const path of [
    '/dev/sample/world.js',
    '../dev/preview/vault.js',
    '/mobile/src/../../test/support/sqlite.js',
    '/bench/run.js',
    '/server/src/server.js',
    '/node_modules/@caderneta/dev/preview/index.js',
    '/core/src/dates.test.js',
  ]) {
    assert.deepEqual(sourceProblems([...APP, path]), [`must not ship: ${path}`]);
  }
});

test('the bundle check names a library that came in whole', () => {
  const path = '/node_modules/react-native-paper/lib/module/index.js';
  assert.deepEqual(sourceProblems([...APP, path]), [`not needed: ${path}`]);
});

test('the bundle check refuses a map that is not of the app', () => {
  assert.equal(sourceProblems([]).length, APP.length);
});
