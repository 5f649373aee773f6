// The roll call, from the screen to the school system.
import { lessonRecord, marksFor } from '../../dev/sample/index.js';
import { aprilWorld, FRIDAY, FRIDAY_NIGHT, lessonOn } from './support/april.js';
import { expect, test } from './support/fixtures.js';
import { button, goBack, markOf, openRollCall, pickDate, saveRollCall, shown } from './support/screens.js';

test.use({ world: aprilWorld() });
test.beforeEach(async ({ page, app }) => {
  await page.clock.setSystemTime(FRIDAY_NIGHT);
  await app.signIn();
});

test('Acceptance 1: a roll call taken offline reaches the school system', async ({ app, page, school }) => {
  await app.goOffline();
  await openRollCall(page);
  await expect(button(page, 'Data: sex., 17/04')).toBeVisible();
  await expect(markOf(page, 'Alice Fontoura', 'Presente')).toBeChecked();
  await markOf(page, 'Bernardo Klein', 'Falta').click();
  await markOf(page, 'Davi Schneider', 'Falta').click();
  await page.getByRole('textbox', { name: 'Conteúdo da aula' }).fill(' Frações: <b>½</b> & “porções” 🍕 ');
  await saveRollCall(page);

  await button(page, 'Linha do tempo').click();
  await expect(button(page, /Aula 1 · sex., 17\/04 Pendente 2 de 4 presentes/)).toBeVisible();
  await goBack(page);
  await goBack(page);
  await expect(button(page, /^Turma 101 · .*1 pendente$/)).toBeVisible();
  expect(school.records('c1', 'lesson')).toEqual([]);

  // Only those answered: the app retries while offline, and may do so just before the connection comes back.
  const requests = [];
  page.on('response', (response) => response.url().includes('/sync/') && requests.push(response.url()));
  await app.goOnline();
  await expect(button(page, /^Turma 101 · .*Sincronizada$/)).toBeVisible();
  expect(requests).toEqual([`${app.url}/api/sync/records`]);
  expect(school.record(lessonOn(FRIDAY)).data).toEqual({
    date: FRIDAY,
    slot: 1,
    content: 'Frações: <b>½</b> & “porções” 🍕',
    marks: marksFor(4, { s2: 'absent', s4: 'absent' }),
  });
  await app.open('/classes/c1/timeline');
  await expect(button(page, /Aula 1 · sex., 17\/04 Sincronizada .*<b>½<\/b>/)).toBeVisible();
});

test.describe('in English', () => {
  test.use({ locale: 'en-US' });

  test('Acceptance 3: a non-school day blocks Save with the calendar message', async ({ page }) => {
    await openRollCall(page);
    for (const [day, message] of [
      ['3 April', 'This date is not a school day in the calendar.'],
      ['8 April', 'This class has no lesson on this date.'],
      ['18 April', 'A roll call cannot be taken for a future date.'],
      ['1 April', 'Period closed: its records are read-only.'],
    ]) {
      await pickDate(page, day);
      await expect(shown(page, message)).toBeVisible();
      await expect(button(page, 'Save')).toBeDisabled();
    }
    await pickDate(page, '16 April');
    await expect(button(page, 'Save')).toBeEnabled();
    await goBack(page);
    await button(page, 'Timeline').click();
    await expect(shown(page, 'No lessons or assessments yet.')).toBeVisible();
  });
});

test.describe('with lessons recorded', () => {
  const first = lessonRecord({
    date: FRIDAY,
    content: 'Equações',
    marks: marksFor(4, { s3: 'absent' }),
    room: 12,
  });
  const inClosedPeriod = lessonRecord({ date: '2026-04-01', marks: marksFor(4, { s1: 'justified' }) });
  test.use({ world: aprilWorld({ records: [first, inClosedPeriod] }) });

  test('Acceptance 4: a slot that has a lesson opens it for editing', async ({ page, school }) => {
    await openRollCall(page);
    await expect(page.getByLabel('Aula do dia')).toHaveValue('2');
    await page.getByLabel('Aula do dia').selectOption('1');
    await expect(page.getByRole('textbox', { name: 'Conteúdo da aula' })).toHaveValue('Equações');
    await expect(markOf(page, 'Cecília Prates', 'Falta')).toBeChecked();
    await markOf(page, 'Cecília Prates', 'Falta justificada').click();
    await saveRollCall(page);

    await expect
      .poll(() => school.record(first).data)
      .toEqual({ ...first.data, marks: marksFor(4, { s3: 'justified' }) });
    expect(school.records('c1', 'lesson')).toHaveLength(2);
  });

  test('the timeline filters by period, and a closed period is read-only', async ({ app, page }) => {
    await app.open('/classes/c1/timeline');
    await expect(button(page, /^Aula 1/)).toHaveText([/17\/04/, /01\/04/]);
    await page.getByRole('tab', { name: '1º trimestre' }).click();
    await expect(button(page, /^Aula 1/)).toHaveText([/01\/04/]);
    await button(page, /^Aula 1/).click();
    await expect(markOf(page, 'Alice Fontoura', 'Falta justificada')).toBeChecked();
    await expect(markOf(page, 'Alice Fontoura', 'Presente')).toBeDisabled();
    await expect(button(page, 'Salvar')).toBeDisabled();
    await expect(button(page, 'Excluir aula')).toHaveCount(0);

    await button(page, /^Data:/).click();
    await expect(button(page, /, 17 de abril, Feita em parte/)).toBeVisible();
    await expect(button(page, /, 3 de abril, Não letivo, Sexta-feira Santa/)).toBeVisible();
  });

  test('a lesson saved on the wrong day is moved, and can be deleted', async ({ app, page, school }) => {
    await app.open(`/classes/c1/roll-call?date=${FRIDAY}&slots=1`);
    await button(page, 'Mudar a data').click();
    await button(page, /, 16 de abril,/).click();
    await expect(shown(page, 'a aula de 17/04 passa para 16/04')).toBeVisible();
    await button(page, 'Salvar').click();
    await expect.poll(() => school.record(first).data).toBeNull();
    expect(school.record(lessonOn('2026-04-16')).data).toEqual({ ...first.data, date: '2026-04-16' });

    await app.open('/classes/c1/roll-call?date=2026-04-16&slots=1');
    await button(page, 'Excluir aula').click();
    await button(page, 'Excluir').click();
    await expect.poll(() => school.record(lessonOn('2026-04-16')).data).toBeNull();
  });
});

test.describe('with students who came and went', () => {
  test.use({
    world: aprilWorld({
      student: { s1: { socialName: 'Alex Fontoura' }, s2: { status: 'transferred', activeTo: '2026-04-10' } },
      records: [lessonRecord({ date: '2026-04-07', marks: marksFor(3) })],
    }),
  });

  test('each is judged by the date of the lesson', async ({ page, school }) => {
    await openRollCall(page);
    await pickDate(page, '14 de abril');
    await expect(button(page, 'Data: ter., 14/04')).toBeVisible();
    await expect(shown(page, 'Transferido em 10/04')).toBeVisible();
    await expect(page.getByRole('radiogroup', { name: 'Bernardo Klein' })).toHaveCount(0);
    await expect(shown(page, 'Alice')).toHaveCount(0);
    await button(page, 'Todos presentes').click();
    await saveRollCall(page);
    await expect
      .poll(() => school.record(lessonOn('2026-04-14'))?.data.marks)
      .toEqual({ s1: 'present', s3: 'present', s4: 'present' });

    await button(page, 'Chamada').click();
    await pickDate(page, '7 de abril');
    await expect(button(page, 'Data: ter., 07/04')).toBeVisible();
    await page.getByLabel('Aula do dia').selectOption('1');
    await expect(shown(page, 'Você está editando')).toBeVisible();
    await markOf(page, 'Bernardo Klein', 'Falta').click();
    await expect(button(page, 'Davi Schneider Sem marcação')).toBeVisible();
    await button(page, 'Alex Fontoura').click();
    await page.getByRole('textbox', { name: 'Observação' }).fill('Saiu mais cedo ');
    await button(page, 'Pronto').click();
    await saveRollCall(page);
    await expect
      .poll(() => school.record(lessonOn('2026-04-07')).data)
      .toEqual({
        date: '2026-04-07',
        slot: 1,
        content: '',
        marks: marksFor(3, { s2: 'absent' }),
        notes: { s1: 'Saiu mais cedo' },
      });
  });
});

test('a double lesson is typed once, though she first picks one slot and the wrong date', async ({
  page,
  school,
}) => {
  const held = () => school.records('c1', 'lesson').map(({ data }) => data);
  await openRollCall(page);
  await markOf(page, 'Bernardo Klein', 'Falta').click();
  await page.getByLabel('Aula do dia').selectOption('1,2');
  await expect(shown(page, 'Veio só a uma das aulas?')).toBeVisible();
  await expect(shown(page, 'Recuperamos')).toHaveCount(0);
  await pickDate(page, '16 de abril');
  await button(page, 'Trazer para 16/04').click();
  await expect(markOf(page, 'Bernardo Klein', 'Falta')).toBeChecked();
  await saveRollCall(page);

  await goBack(page);
  await button(page, 'Dia anterior').click();
  await button(page, /^Turma 101 .*3 de 4 presentes/).click();
  await page.getByRole('textbox', { name: 'Conteúdo da aula' }).fill('Frações');
  await button(page, 'Salvar').click();
  const lesson = { date: '2026-04-16', content: 'Frações', marks: marksFor(4, { s2: 'absent' }) };
  await expect.poll(held).toEqual([1, 2].map((slot) => ({ ...lesson, slot })));

  await button(page, /^Turma 101 .*3 de 4 presentes/).click();
  await button(page, 'Excluir as 2 aulas').click();
  await button(page, 'Excluir').click();
  await expect.poll(held).toEqual([null, null]);
});

test('typing outlives All present, a sync and the app being killed', async ({ app, page, school }) => {
  const content = page.getByRole('textbox', { name: 'Conteúdo da aula' });
  await app.goOffline();
  await openRollCall(page);
  await markOf(page, 'Cecília Prates', 'Falta').click();
  await content.fill('Potências de base 10');
  // Undo must still lead back to her marks after a double tap.
  await button(page, 'Todos presentes').dblclick();
  await expect(markOf(page, 'Cecília Prates', 'Presente')).toBeChecked();
  await button(page, 'Desfazer').click();

  school.updateRows('students', { id: 's4' }, { name: 'Davi Luiz Schneider' });
  await app.goOnline();
  await expect(markOf(page, 'Davi Luiz Schneider', 'Presente')).toBeChecked();
  await expect(markOf(page, 'Cecília Prates', 'Falta')).toBeChecked();

  await app.restart();
  await openRollCall(page);
  await expect(content).toHaveValue('Potências de base 10');
  await expect(markOf(page, 'Cecília Prates', 'Falta')).toBeChecked();
  expect(school.records('c1', 'lesson')).toEqual([]);

  await button(page, 'Descartar rascunho').click();
  await expect(content).toHaveValue('');
  await button(page, 'Desfazer').click();
  await expect(content).toHaveValue('Potências de base 10');
});
