// The real NetInfo, over a stand-in for its native half.
import { Platform } from 'react-native';
import { commonParts } from '../../mobile/src/device/common.js';
import { setConnected } from './support/radio.js';

const MINUTE = 60_000;
let heard;

beforeEach(async () => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn(async () => ({ status: 200 }));
  setConnected(false);
  heard = [];
  commonParts('https://caderneta.example/').network.subscribe((online) => heard.push(online));
  await jest.advanceTimersByTimeAsync(0);
});

test('tells the state once, then only its changes', async () => {
  setConnected(true, { cellularGeneration: '4g' });
  setConnected(true, { cellularGeneration: '3g' });
  await jest.advanceTimersByTimeAsync(0);
  setConnected(false);
  expect(heard).toEqual([false, true, false]);
});

test('an hour online costs Android no probe and iOS four, all to our own /health', async () => {
  setConnected(true);
  await jest.advanceTimersByTimeAsync(59 * MINUTE);
  const probes = fetch.mock.calls.map(([url, { method }]) => `${method} ${url}`);
  expect(probes).toEqual(
    Array(Platform.select({ android: 0, ios: 4 })).fill('HEAD https://caderneta.example/health'),
  );
});

test('airplane mode costs no probe', async () => {
  await jest.advanceTimersByTimeAsync(60 * MINUTE);
  expect(fetch).not.toHaveBeenCalled();
});
