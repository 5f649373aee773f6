// Runs Expo's bundler: on dev/ for the browser preview, or on mobile/ for a phone.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const EXPO = createRequire(import.meta.url).resolve('expo/bin/cli');

// Without these, Expo waits on its own services, and fails when there is no internet.
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export const METRO_PORT = 8081;

const expoStart = (folder, options, settings, stdio) =>
  spawn(process.execPath, [EXPO, 'start', '--port', METRO_PORT, ...options], {
    cwd: new URL(folder, import.meta.url),
    env: { ...OFFLINE, ...process.env, ...settings },
    stdio,
  });

export function startPreview(serverUrl) {
  // Through a pipe, so that Expo's menu of phones and simulators stays off the screen.
  const metro = expoStart('..', [], { SERVER_URL: serverUrl }, ['ignore', 'pipe', 'inherit']);
  metro.stdout.pipe(process.stdout);
  return metro;
}

/** Expo gets the terminal itself: it draws its QR code nowhere else. */
export function startForPhone(serverUrl, options) {
  const settings = {
    EXPO_PUBLIC_SERVER_URL: serverUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: new URL(serverUrl).hostname,
  };
  return expoStart('../../mobile', options, settings, 'inherit');
}
