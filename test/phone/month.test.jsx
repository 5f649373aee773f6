// The month grid on React Native's own scroll views and animated values, which the browser replaces.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { newPhone, press } from './support/app.jsx';

test('a tap on a blank cell starts its lesson, and Save sends it', async () => {
  const phone = await newPhone();
  await phone.openSignedIn();
  fireEvent.press((await screen.findAllByText('Turma 101 · Matemática')).at(-1));
  await press('Grade do mês');
  fireEvent.press((await screen.findAllByLabelText(/: Sem marcação$/))[0]);
  await press('Salvar');
  const marks = { s1: 'absent', s2: 'present', s3: 'present' };
  await waitFor(() => expect(phone.api.records('c1')).toMatchObject([{ data: { slot: 1, marks } }]));
});
