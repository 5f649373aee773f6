// Signing in and out through the phone's own entry, and each native call that it leans on failing.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { newPhone, press, SERVER_URL } from './support/app.jsx';

const THIS_DEVICE_ONLY = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

let phone;
beforeEach(async () => {
  phone = await newPhone();
});

const seesHerClass = () => screen.findAllByText(new RegExp(phone.world.classes[0].name));
const seesSignIn = () => screen.findByLabelText('Senha');

async function signOut() {
  await press('Configurações');
  await press('Sair');
  await seesSignIn();
}

test('signing in keeps the token in the secure store alone, and calls only our server', async () => {
  await phone.openSignedIn();
  await seesHerClass();

  expect(openDatabaseAsync.mock.calls).toEqual([['caderneta.db']]);
  expect(SecureStore.getItemAsync.mock.calls).toEqual([['session', THIS_DEVICE_ONLY]]);
  const { token } = phone.api.requests.find(({ route }) => route === 'POST /sync/records');
  expect(SecureStore.setItemAsync.mock.calls).toEqual([
    ['session', expect.stringContaining(token), THIS_DEVICE_ONLY],
  ]);

  const tables = phone.database.raw.all("select name from sqlite_master where type = 'table'");
  const elsewhere = JSON.stringify([
    tables.map(({ name }) => phone.database.raw.all(`select * from "${name}"`)),
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
  ]);
  expect(elsewhere).not.toContain(token);
  expect(elsewhere + phone.keychain.get('session')).not.toContain(phone.world.teachers[0].password);
  expect(fetch.mock.calls.filter(([url]) => !url.startsWith(`${SERVER_URL}/`))).toEqual([]);
  expect(phone.reported()).toEqual([]);
});

test('a wrong password shows beside the field, and stores nothing', async () => {
  phone.open();
  await phone.submitSignIn({ username: 'ana', password: 'errada' });
  await screen.findByText('Usuário ou senha incorretos.');
  expect(SecureStore.setItemAsync).not.toHaveBeenCalled();
  expect(phone.reported()).toEqual([]);
});

test('with no connection, Sign-in says so', async () => {
  await phone.goOffline();
  phone.open();
  expect(await screen.findByText('Sem internet. Conecte-se para entrar.')).toBeVisible();
});

test('a stored session opens on Classes with no connection', async () => {
  await phone.openSignedIn();
  await phone.goOffline();
  await phone.restart();
  await seesHerClass();
  expect(await screen.findByText(/^Sem internet/)).toBeVisible();
});

test('signing out removes the token from the secure store', async () => {
  await phone.openSignedIn();
  await signOut();
  expect(SecureStore.deleteItemAsync.mock.calls).toEqual([['session', THIS_DEVICE_ONLY]]);
});

describe('when a native call fails', () => {
  test('a secure store that cannot be read leads to Sign-in', async () => {
    await phone.openSignedIn();
    SecureStore.getItemAsync.mockRejectedValue(new Error('Could not decrypt'));
    await phone.restart();
    await phone.submitSignIn();
    await seesHerClass();
    expect(phone.reported()).toEqual(['Could not decrypt']);
  });

  test('a secure store that cannot be written lets her work until the next start', async () => {
    SecureStore.setItemAsync.mockRejectedValue(new Error('Keystore locked'));
    await phone.openSignedIn();
    await seesHerClass();
    await phone.restart();
    await seesSignIn();
    expect(phone.reported()).toEqual(['Keystore locked']);
  });

  test('a token that cannot be removed does not sign her back in', async () => {
    await phone.openSignedIn();
    SecureStore.deleteItemAsync.mockRejectedValue(new Error('Keystore locked'));
    await signOut();
    await phone.restart();
    await seesSignIn();
    expect(phone.reported()).toEqual(['Keystore locked']);
  });

  test('a database that will not open says so, and can be tried again', async () => {
    openDatabaseAsync.mockRejectedValueOnce(new Error('unable to open database file'));
    phone.open();
    await screen.findByText('Não foi possível abrir os seus registros');
    await press('Tentar de novo');
    await seesSignIn();
    expect(phone.reported()).toEqual(['unable to open database file']);
  });

  test('settings that cannot be read do not keep her out', async () => {
    const broken = () => Promise.reject(new Error('Row too big'));
    await AsyncStorage.getItem.withImplementation(broken, phone.openSignedIn);
    await seesHerClass();
    expect(phone.reported()).toContain('Row too big');
  });
});
