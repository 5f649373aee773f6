// Runs Expo's command line in one of the two projects, with no need of the internet.
import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const MOBILE = fileURLToPath(new URL('../../mobile/', import.meta.url));
export const PREVIEW = fileURLToPath(new URL('../../dev/', import.meta.url));

export const runExpo = (cwd, args, env = {}) =>
  promisify(execFile)('npx', ['--no', '--', 'expo', ...args], {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    maxBuffer: Infinity,
  });
