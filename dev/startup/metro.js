// Runs Expo's bundler: on dev/ for the browser preview, or on mobile/ for a phone.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout } from 'node:timers/promises';

const EXPO = createRequire(import.meta.url).resolve('expo/bin/cli');

// Without these, Expo waits on its own services, and fails when there is no internet.
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const METRO_PORT = 8081;

const expoStart = (folder, settings, options = []) =>
  spawn(process.execPath, [EXPO, 'start', '--port', METRO_PORT, ...options], {
    cwd: new URL(folder, import.meta.url),
    env: { ...OFFLINE, ...process.env, ...settings },
    stdio: 'inherit',
  });

/** Headless leaves out Expo's menu, its QR code and its download of a debugger for phones. */
export const startPreview = (serverUrl) =>
  expoStart('..', { SERVER_URL: serverUrl, EXPO_UNSTABLE_HEADLESS: '1' });

export function startForPhone(serverUrl, options) {
  const settings = {
    EXPO_PUBLIC_SERVER_URL: serverUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: new URL(serverUrl).hostname,
  };
  return expoStart('../../mobile', settings, options);
}

/** Resolves to true once Metro answers, or to false if it ends first. */
export async function isServing(metro) {
  const answers = () =>
    fetch(`http://localhost:${METRO_PORT}/status`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (metro.exitCode === null && metro.signalCode === null) {
    if (await answers()) return true;
    await setTimeout(200);
  }
  return false;
}
