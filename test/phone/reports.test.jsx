// Reports and Export through the phone's own entry: what reaches the printer and the share sheet, and their failures.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { smallWorld } from '../../dev/sample/smallWorld.js';
import { newPhone, press } from './support/app.jsx';

// Jest cannot load an .mjs file, so it gets the library's CommonJS build.
jest.mock('xlsx/xlsx.mjs', () => {
  globalThis.xlsxWasLoaded = true;
  return jest.requireActual('xlsx');
});

let phone;

async function open(page) {
  phone = await newPhone(
    smallWorld({
      name: '7º A/B',
      students: ['Alice', 'Bento'],
      lessons: 4,
      assessments: [{ grades: [7.5] }],
    }),
  );
  await phone.openSignedIn();
  await phone.goOffline();
  fireEvent.press((await screen.findAllByText('7º A/B · Matemática')).at(-1));
  await press(page);
}

async function shared(button) {
  const before = shareAsync.mock.calls.length;
  fireEvent.press(await screen.findByRole('button', { name: button, busy: false }));
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(before + 1));
  const [uri, options] = shareAsync.mock.lastCall;
  return { file: new File(uri), path: decodeURIComponent(uri), options };
}

test('a report is printed on its side and shared; a failure to print says why, and she can try again', async () => {
  await open('Relatórios');
  await screen.findByLabelText(/^Alice; Frequência: 100,0%/);
  printToFileAsync.mockRejectedValueOnce(new Error('no WebView'));
  await press('Compartilhar PDF');
  await screen.findByText('Não foi possível compartilhar: no WebView');
  expect(shareAsync).not.toHaveBeenCalled();

  const { path, options } = await shared('Compartilhar PDF');
  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({
    width: 842,
    height: 595,
    html: expect.stringContaining('Ana Fagundes'),
  });
  expect(path).toMatch(/\/Frequência-7º A_B Matemática-1º trimestre-\d{8}\.pdf$/);
  expect(options).toEqual({
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: 'Diário de classe · Frequência',
  });

  for (const tab of ['Aulas', 'Aproveitamento', 'Conselho']) {
    await press(tab, 'tab');
    await shared('Compartilhar PDF');
    expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 595, height: 842 });
  }
  expect(phone.reported()).toEqual(['no WebView']);
});

test('xlsx loads only for an export; a failed share says why; signing out removes the file', async () => {
  await open('Exportar');
  await screen.findByText('2 alunos · 1 avaliação');
  expect(globalThis.xlsxWasLoaded).toBeUndefined();

  shareAsync.mockRejectedValueOnce(new Error('no app takes it'));
  await press('Exportar XLS');
  await screen.findByText('Não foi possível compartilhar: no app takes it');
  expect(globalThis.xlsxWasLoaded).toBe(true);

  const { file, path, options } = await shared('Exportar XLS');
  expect(path).toMatch(/\/7º A_B-1º trimestre-\d{8}\.xls$/);
  expect(options).toEqual({
    mimeType: 'application/vnd.ms-excel',
    UTI: 'com.microsoft.excel.xls',
    dialogTitle: 'Exportar',
  });
  const book = jest.requireActual('xlsx').read(await file.bytes(), { type: 'array' });
  expect(book.Sheets.Resultados.B2).toMatchObject({ t: 'n', v: 7.5 });

  await press('Voltar');
  await press('Voltar');
  await press('Configurações');
  await press('Sair');
  await press('Sair mesmo assim');
  await screen.findByLabelText('Senha');
  await waitFor(() => expect(file.exists).toBe(false));
});
