// Runs the real Sentry SDK, and reads each envelope at the point where it is handed to the native sender.
import { waitFor } from '@testing-library/react-native';

const DSN = 'https://key@sentry.example/1';
const PERSONAL = ['Alice', 'Fontoura', 'Marta', '7,5', 'Equações', 'senha-secreta', 'token-abc'];

const native = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  addBreadcrumb: jest.fn(),
  setUser: jest.fn(),
  disableNativeFramesTracking: jest.fn(),
  setContext: jest.fn(),
  setExtra: jest.fn(),
  fetchModules: async () => null,
  fetchNativeSdkInfo: async () => null,
  fetchNativeRelease: async () => ({ id: 'app.caderneta', version: '1.0.0', build: '1' }),
  fetchNativeDeviceContexts: async () => ({
    user: { id: 'installation-of-Marta' },
    contexts: { device: { name: 'Celular da Marta', model: 'moto e13' }, os: { name: 'Android' } },
    breadcrumbs: [{ message: 'tapped Alice Fontoura' }],
  }),
};

/** Starts the app's crash reports afresh, as a release build with this DSN would. */
async function start(dsn) {
  jest.resetModules();
  jest.clearAllMocks();
  delete globalThis.__SENTRY__;
  process.env.EXPO_PUBLIC_SENTRY_DSN = dsn;
  globalThis.__DEV__ = false;
  jest.requireActual('react-native').NativeModules.RNSentry = native;
  globalThis.ErrorUtils.setGlobalHandler(jest.fn());
  return (await import('../../mobile/src/device/crashes.js')).crashes;
}

async function sentEnvelope() {
  await waitFor(() => expect(native.captureEnvelope).toHaveBeenCalledTimes(1));
  const text = Buffer.from(native.captureEnvelope.mock.lastCall[0], 'base64').toString();
  for (const word of PERSONAL) expect(text).not.toContain(word);
  const [, item, event, ...rest] = text
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect([item.type, rest]).toEqual(['event', []]);
  return event;
}

test('with no DSN, Sentry never starts and a report does nothing', async () => {
  const crashes = await start('');
  crashes.report(new Error('anything'));
  expect((await import('@sentry/react-native')).getClient()).toBeUndefined();
  expect(native.initNativeSdk).not.toHaveBeenCalled();
});

test('an unhandled error is sent with its place in the code and the model of phone', async () => {
  await start(DSN);
  const saveRollCall = () => Object.assign(new TypeError('Alice Fontoura: 7,5'), { code: 'ERR_SQLITE' });
  globalThis.ErrorUtils.getGlobalHandler()(saveRollCall(), true);

  const event = await sentEnvelope();
  expect(event).toMatchObject({
    level: 'fatal',
    release: 'app.caderneta@1.0.0+1',
    contexts: { device: { model: 'moto e13' } },
    exception: { values: [{ type: 'TypeError', value: 'ERR_SQLITE', mechanism: { handled: false } }] },
  });
  expect(event.exception.values[0].stacktrace.frames.at(-1).function).toBe('saveRollCall');
});

test.each([
  ['a cause', new Error('failed', { cause: new Error('Bearer token-abc, senha-secreta') })],
  ['a record as the cause', new Error('failed', { cause: { name: 'Alice Fontoura' } })],
  ['a line of a message that looks like a frame', new Error('Bad:\nAlice faltou em 10/04\n at Equações (x)')],
  ['a thrown text', 'Alice Fontoura'],
  ['a thrown record', { name: 'Alice Fontoura', code: 'token-abc', content: 'Equações', grade: '7,5' }],
])('nothing personal leaves in %s', async (_place, thrown) => {
  (await start(DSN)).report(thrown);
  expect((await sentEnvelope()).exception.values.at(-1).value).toBe('(message withheld)');
});

test('nothing leaves in breadcrumbs, the user or extras', async () => {
  const crashes = await start(DSN);
  const Sentry = await import('@sentry/react-native');
  Sentry.addBreadcrumb({ category: 'console', message: 'Alice Fontoura' });
  Sentry.setUser({ username: 'Marta' });
  Sentry.setExtra('content', 'Equações');
  crashes.report(new Error('failed'));

  expect(await sentEnvelope()).not.toHaveProperty('breadcrumbs');
  expect(native.addBreadcrumb).not.toHaveBeenCalledWith(expect.objectContaining({ category: 'console' }));
});

test('the native SDKs, whose events cannot be cleaned, are told to make none', async () => {
  await start(DSN);
  expect(native.initNativeSdk.mock.lastCall[0]).toMatchObject({
    dsn: DSN,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    enableNativeCrashHandling: false,
    enableAutoSessionTracking: false,
  });
});

test('the app carries on when a report cannot be sent', async () => {
  const crashes = await start(DSN);
  native.captureEnvelope.mockRejectedValueOnce(new Error('unreachable'));
  crashes.report(new Error('first'));
  await sentEnvelope();

  native.captureEnvelope.mockClear();
  crashes.report(new RangeError('second'));
  expect((await sentEnvelope()).exception.values[0].type).toBe('RangeError');
});
