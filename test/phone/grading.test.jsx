// Planning and grading through the phone's own entry, in each of the three forms.
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import { smallWorld } from '../../dev/sample/smallWorld.js';
import { newPhone, press, type } from './support/app.jsx';

const students = ['Alice', { name: 'Bernardo', status: 'inactive' }, 'Cecília'];
const focusedField = () => TextInput.prototype.focus.mock.contexts.at(-1)?.props['aria-label'];

let phone;
afterEach(() => expect(phone.reported()).toEqual([]));

async function openAssessments() {
  fireEvent.press((await screen.findAllByText('Turma 101 · Matemática')).at(-1));
  await press('Avaliações');
}

async function start(options) {
  phone = await newPhone(smallWorld({ students, ...options }));
  await phone.openSignedIn();
  await openAssessments();
}

const reachTheServer = (results) =>
  waitFor(() =>
    expect(
      phone.api
        .records('c1')
        .filter(({ kind }) => kind === 'result')
        .map(({ data }) => data),
    ).toMatchObject(results),
  );

test('a test is planned and graded offline with Next, and its draft outlives a restart', async () => {
  await start({ rule: { step: 0.5, formula: 'weightedMean' } });
  await phone.goOffline();
  await press('Nova avaliação');
  await type('Título', 'Frações');
  await type('Peso', '1,5');
  await press('Salvar');
  fireEvent.press(await screen.findByText(/Prova · peso 1,5$/));

  const alice = await screen.findByLabelText('Nota de Alice');
  await waitFor(() => expect(focusedField()).toBe('Nota de Alice'));
  expect(alice.props).toMatchObject({
    inputMode: 'decimal',
    submitBehavior: 'submit',
  });
  expect(alice.props.enterKeyHint).toBe(Platform.select({ android: 'next' }));
  await type('Nota de Alice', '7,5');
  await press('Próximo');
  expect(focusedField()).toBe('Nota de Cecília');

  // On a phone Save does not take the cursor away, so no blur brings this error out.
  await type('Nota de Cecília', ',');
  expect(screen.queryByText(/^Digite um número/)).toBeNull();
  await press('Salvar');
  await screen.findByText(/^Digite um número/);
  await type('Nota de Cecília', ',5');
  await screen.findByText('Rascunho guardado');

  await phone.restart();
  await openAssessments();
  await press(/^Frações/);
  expect(await screen.findByLabelText('Nota de Cecília')).toHaveDisplayValue('0,5');
  await press('Salvar');
  await screen.findByText('2 de 2 lançados');
  await phone.goOnline();
  await reachTheServer([
    { studentId: 's1', numeric: 7.5 },
    { studentId: 's3', numeric: 0.5 },
  ]);
});

test('a concept takes one tap', async () => {
  await start({ rule: { form: 'concept' }, assessments: [{}] });
  await press(/^Prova 1/);
  fireEvent.press(
    within(await screen.findByLabelText('Conceito de Cecília')).getByRole('radio', { name: 'B' }),
  );
  await press('Salvar');
  await reachTheServer([{ studentId: 's3', concept: 'B' }]);
});

test('descriptive texts are written one student after another', async () => {
  await start({ rule: { form: 'descriptive' }, assessments: [{}] });
  await press(/^Prova 1/);
  await press(/Alice/);
  await type('Parecer descritivo', 'Argumenta bem.');
  await press('Próximo aluno');
  await type('Parecer descritivo', 'Avançou na escrita.');
  await press('Pronto');
  await press('Salvar');
  await reachTheServer([
    { studentId: 's1', text: 'Argumenta bem.' },
    { studentId: 's3', text: 'Avançou na escrita.' },
  ]);
});
