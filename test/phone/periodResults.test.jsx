// Period results and the year through the phone's own entry: a recovery grade, offline, to accepted.
import { fireEvent, screen } from '@testing-library/react-native';
import { smallWorld } from '../../dev/sample/smallWorld.js';
import { newPhone, press, type } from './support/app.jsx';

test('a recovery grade is submitted offline, accepted, and counted in the year', async () => {
  const assessments = [{ grades: [4, 8] }, { grades: [5] }];
  const students = ['Alice Fontoura', 'Bernardo Klein'];
  const phone = await newPhone(smallWorld({ students, rule: { recovery: true }, assessments }));
  await phone.openSignedIn();
  await phone.goOffline();
  fireEvent.press((await screen.findAllByText('Turma 101 · Matemática')).at(-1));
  await press(/Resultados do período/);

  await press(/Alice Fontoura/);
  await type('Recuperação', '6,5');
  await press('Salvar');
  await press('Enviar ao sistema escolar');
  await screen.findByText('1 de 2. Sem lançar: Prova 2');
  await press('Enviar');
  await screen.findByText('2 enviados');

  await phone.goOnline();
  await screen.findByText('2 aceitos');
  const { data } = phone.api.record({ classId: 'c1', kind: 'periodResult', key: 'p1/s1' });
  expect(data).toMatchObject({ computed: 4.5, recovery: 6.5, state: 'submitted' });

  await press('Voltar');
  await press(/Fechamento do ano/);
  expect(await screen.findAllByText('Alcançou a média')).toHaveLength(2);
  expect(phone.reported()).toEqual([]);
});
