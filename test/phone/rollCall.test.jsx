// The roll call through the phone's own entry, and each native call that it leans on failing.
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { AppState, DeviceEventEmitter, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { newPhone, press, type } from './support/app.jsx';
import { setConnected } from './support/radio.js';

const keepAwake = globalThis.expo.modules.ExpoKeepAwake;
const TAKEN = { content: 'Frações', marks: { s1: 'absent', s2: 'present', s3: 'absent' } };

let phone;
beforeEach(async () => {
  keepAwake.activate.mockReset();
  keepAwake.deactivate.mockReset();
  phone = await newPhone();
  await phone.openSignedIn();
});

function absenceOf(studentId) {
  const { name } = phone.world.students.find(({ id }) => id === studentId);
  const toggle = screen.getAllByLabelText(name).find(({ props }) => props.role === 'radiogroup');
  return within(toggle).getByRole('radio', { name: 'Falta' });
}

async function openRollCall() {
  const { classes, components } = phone.world;
  fireEvent.press((await screen.findAllByText(`${classes[0].name} · ${components[0].name}`)).at(-1));
  await press('Chamada');
  await screen.findByLabelText('Conteúdo da aula');
}

async function takeRollCall() {
  await openRollCall();
  fireEvent.press(absenceOf('s1'));
  fireEvent.press(absenceOf('s3'));
  await type('Conteúdo da aula', TAKEN.content);
}

async function save() {
  await press('Salvar');
  await waitFor(() => expect(screen.queryAllByLabelText('Conteúdo da aula').length).toBe(0));
}

const reachesTheServer = () =>
  waitFor(() => expect(phone.api.records('c1')).toMatchObject([{ data: TAKEN }]));

test('a roll call saved offline outlives a restart, and is sent when NetInfo reports the connection', async () => {
  await phone.goOffline();
  await takeRollCall();
  await save();
  await press('Linha do tempo');
  await screen.findByText('Pendente');

  await phone.restart();
  await screen.findAllByText('1 pendente');
  expect(phone.api.records('c1')).toEqual([]);

  await phone.goOnline();
  await reachesTheServer();
  await waitFor(() => expect(screen.queryAllByText('1 pendente').length).toBe(0));
  expect(phone.reported()).toEqual([]);
});

test("a save's id comes from expo-crypto", async () => {
  await takeRollCall();
  await save();
  await reachesTheServer();
  const [{ changeId }] = phone.api.requests.flatMap(({ body }) => body?.changes ?? []);
  expect(randomUUID).toHaveBeenCalledWith();
  expect(randomUUID).toHaveReturnedWith(changeId);
});

test('the screen stays awake only while the roll call is open', async () => {
  // In development Expo keeps the screen awake too, under a tag of its own.
  expect(keepAwake.activate).not.toHaveBeenCalledWith('roll-call');
  await takeRollCall();
  expect(keepAwake.activate).toHaveBeenCalledWith('roll-call');
  expect(keepAwake.deactivate).not.toHaveBeenCalledWith('roll-call');
  await save();
  await waitFor(() => expect(keepAwake.deactivate).toHaveBeenCalledWith('roll-call'));
});

test('coming back to the app syncs', async () => {
  const syncs = () => phone.api.requests.filter(({ route }) => route === 'POST /sync/records').length;
  const before = syncs();
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener('active')));
  await waitFor(() => expect(syncs()).toBeGreaterThan(before));
});

describe('when a native call fails', () => {
  test('a screen that cannot be kept awake does not stop the roll call', async () => {
    keepAwake.activate.mockRejectedValueOnce(new Error('No current activity'));
    keepAwake.deactivate.mockRejectedValueOnce(new Error('No current activity'));
    await takeRollCall();
    await save();
    await reachesTheServer();
    expect(phone.reported()).toEqual([]);
  });

  test('NetInfo wrongly saying "offline" does not hold a save back', async () => {
    await act(async () => setConnected(false));
    await takeRollCall();
    await save();
    await reachesTheServer();
  });

  const refuse = () => {
    throw new Error('refused');
  };
  test.each([
    ['SQLite cannot write', () => jest.spyOn(phone.database, 'execute')],
    ['expo-crypto gives no id', () => randomUUID],
  ])('if %s, Save says so, keeps the marks and works the next time', async (_fault, nativeCall) => {
    await takeRollCall();
    await nativeCall().withImplementation(refuse, async () => {
      await press('Salvar');
      await screen.findByText(/^Não foi possível salvar/);
    });
    expect(absenceOf('s1')).toBeChecked();
    expect(phone.api.records('c1')).toEqual([]);
    expect(phone.reported()).toContain('refused');

    await save();
    await reachesTheServer();
  });

  test('a secure store that breaks costs her a sign-in, and not the unsent roll call', async () => {
    await phone.goOffline();
    await takeRollCall();
    await save();
    SecureStore.getItemAsync.mockRejectedValue(new Error('Could not decrypt'));
    await phone.restart();
    await phone.goOnline();
    await phone.submitSignIn();
    await reachesTheServer();
  });
});

test('Undo shows above a keyboard that was open before it', async () => {
  await takeRollCall();
  const frame = { persist: jest.fn(), nativeEvent: { layout: { y: 0, height: 800 } } };
  await act(async () => {
    for (const { children } of screen.UNSAFE_getAllByType(KeyboardAvoidingView))
      children[0].props.onLayout(frame);
    for (const event of ['keyboardWillShow', 'keyboardDidShow']) {
      DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 500, height: 300 } });
    }
  });
  await press('Todos presentes');
  const paddings = [];
  for (let view = await screen.findByText('Todos marcados como presentes.'); view; view = view.parent) {
    if (view.type === 'View') paddings.push(StyleSheet.flatten(view.props.style)?.paddingBottom);
  }
  expect(paddings).toContain(300);
});
