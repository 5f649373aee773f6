// A student's pages on the phone's own components, which refuse things that a browser lets pass, such as stray text.
import { addDays, localDate } from '@caderneta/core';
import { screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { lessonRecord, marksFor } from '../../dev/sample/records.js';
import { smallWorld } from '../../dev/sample/smallWorld.js';
import { newPhone, press, type } from './support/app.jsx';

test('she finds a student, justifies an absence and shares the PDF', async () => {
  const lesson = lessonRecord({ marks: marksFor(2, { s1: 'absent' }) });
  const phone = await newPhone(
    smallWorld({
      students: ['Cecília Prates', 'Davi Kuhn'],
      assessments: [{ grades: [4, 8] }],
      records: [lesson],
    }),
  );
  await phone.openSignedIn();
  await press(/^Turma 101 · Matemática/);
  await screen.findByText(/^Abaixo da média até agora:\s4,0/);
  await press(/Alunos$/);
  await screen.findByText('1 aviso');
  await press('Buscar aluno');
  await type('Nome do aluno', 'cecilia');
  await press(/^Cecília Prates/);

  await press('Justificar faltas');
  await press('Justificar 1 falta');
  await press('Pronto');
  await waitFor(() =>
    expect(phone.api.record(lesson).data.marks).toEqual({ s1: 'justified', s2: 'present' }),
  );

  await press('Ficha em PDF');
  await press(/Compartilhar PDF/);
  await waitFor(() => expect(decodeURI(shareAsync.mock.lastCall[0])).toMatch(/\/Cecília Prates-.*\.pdf$/));
  expect(phone.reported()).toEqual([]);
});

test('a class with no periods warns of attendance on its home, its list and the student', async () => {
  const records = [0, 1, 2, 3].map((back) =>
    lessonRecord({ date: addDays(localDate(), -back), marks: marksFor(2, back > 0 && { s1: 'absent' }) }),
  );
  const phone = await newPhone({
    ...smallWorld({ students: ['Cecília Prates', 'Davi Kuhn'], records }),
    periods: [],
  });
  await phone.openSignedIn();
  await press(/^Turma 101 · Matemática/);
  await screen.findByText('Frequência de 25,0% no ano');
  await press(/Alunos$/);
  await screen.findByText('25,0%');
  await press(/^\d avisos?$/);
  await screen.findByText('Frequência de 25,0% no ano, abaixo de 75%');
  expect(phone.reported()).toEqual([]);
});

test('the dates of a justification outlive the app, and their draft goes with the save', async () => {
  const month = addDays(localDate(), -40).slice(0, 7);
  const records = ['absent', 'present', 'absent'].map((s1, n) =>
    lessonRecord({ date: `${month}-1${n}`, marks: { s1 } }),
  );
  const phone = await newPhone(smallWorld({ students: ['Cecília Prates'], records }));
  const drafts = () => phone.database.raw.all('SELECT body FROM drafts').map(({ body }) => JSON.parse(body));
  await phone.openSignedIn();
  await press(/^Turma 101 · Matemática/);
  await press(/Alunos$/);
  await press(/Cecília Prates/);
  await press('Justificar faltas');
  await press(/De 12/);
  await press(/\b10 de /);
  await waitFor(() => expect(drafts()).toEqual([{ from: `${month}-10`, to: `${month}-12` }]));

  await phone.restart();
  await press(/1.rascunho/);
  await press(/Justificar faltas: Cecília Prates/);
  await press('Justificar 2 faltas');
  await screen.findByText('Pronto');
  expect([drafts(), phone.reported()]).toEqual([[], []]);
});
