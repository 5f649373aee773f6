// What she does between Save and the form's closing, which a busy database can stretch to seconds.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { smallWorld } from '../../dev/sample/smallWorld.js';
import { newPhone, press, type } from './support/app.jsx';

let phone;
beforeEach(async () => {
  phone = await newPhone(smallWorld({ students: ['Alice', 'Bernardo'], assessments: [{}] }));
  await phone.openSignedIn();
  fireEvent.press((await screen.findAllByText('Turma 101 · Matemática')).at(-1));
  await press('Avaliações');
  await press(/^Prova 1/);
  await type('Nota de Alice', '7');
  await screen.findByText('Rascunho guardado');
});
afterEach(() => expect(phone.reported()).toEqual([]));

/** Presses a button that saves, and keeps the database from writing until `meanwhile` is done. */
async function saveSlowly(button, meanwhile) {
  let release;
  jest.spyOn(phone.database, 'execAsync').mockImplementationOnce(async (sql) => {
    await new Promise((resolve) => (release = resolve));
    phone.database.raw.exec(sql);
  });
  await press(button);
  await waitFor(() => expect(release).toBeDefined());
  await meanwhile();
  release();
  await waitFor(() => expect(phone.api.records('c1', 'result')).toMatchObject([{ data: { numeric: 7 } }]));
}

test('a form that is closing shows no typing that it will not keep', async () => {
  await saveSlowly('Salvar', async () => {
    await type('Nota de Bernardo', '9');
    expect(screen.getByLabelText('Nota de Bernardo').props.value).toBe('');
  });
});

test('a saved form that she has covered with another screen is not there when she comes back', async () => {
  await saveSlowly('Salvar', async () => {
    await press('Mais opções');
    await press('Copiar para outras turmas');
  });
  await press('Voltar');
  await waitFor(() => expect(screen.queryAllByLabelText('Nota de Alice').length).toBe(0));
  await screen.findByText('Nova avaliação');
});

test('a save that ends after she has gone back leads nowhere', async () => {
  await saveSlowly('Concluir resultados do período', () => press('Voltar'));
  expect(screen.queryAllByText('Nova avaliação').length).toBe(1);
});

test('an assessment deleted in its form leads back to where she opened it, past its results', async () => {
  await press('Voltar');
  await press('Voltar');
  await press('Linha do tempo');
  await press(/Prova 1/);
  await press('Mais opções');
  await press('Editar avaliação');
  await press('Excluir avaliação');
  await press('Excluir');
  await screen.findByRole('heading', { name: 'Linha do tempo' });
});
