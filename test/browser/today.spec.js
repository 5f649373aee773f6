// Today, at the top of Classes: the day's lessons, and how few taps their roll calls take.
import { lessonRecord, marksFor } from '../../dev/sample/index.js';
import { aprilWorld, FRIDAY, FRIDAY_NIGHT, lessonOn } from './support/april.js';
import { expectAccessible } from './support/audit.js';
import { expect, test } from './support/fixtures.js';
import { button, goBack, markOf, shown } from './support/screens.js';

const daysWith = (friday) => ({
  [FRIDAY]: friday,
  '2026-04-18': { slots: 0 },
  '2026-04-19': { isSchoolDay: false, label: 'Dia dos Povos Indígenas' },
});
const colleagues = lessonRecord({ date: FRIDAY, content: 'Do colega', marks: marksFor(4, { s1: 'absent' }) });

test.use({
  world: aprilWorld({
    classes: [
      { name: 'Turma 82', days: daysWith({ startTimes: ['09:10', '10:15'] }) },
      {
        name: 'Turma 301',
        shift: 'evening',
        school: { id: 'school2', name: 'Lagoa Clara' },
        days: daysWith(),
      },
      { name: 'Turma 71', days: daysWith({ startTimes: ['07:30', '08:20'] }), records: [colleagues] },
    ],
  }),
});

const agenda = (page) => page.getByRole('region', { name: 'Aulas do dia' });
const visits = (page) => button(agenda(page), /^Turma/);
const takeRollCall = (page) => shown(page, 'Fazer chamada').tap();
const marksIn = (school, classId) =>
  school.records(classId, 'lesson').map(({ data }) => [data.slot, data.marks]);
const placesOf = (page) =>
  button(page, /^Turma/).evaluateAll((rows) => rows.map((row) => row.getBoundingClientRect().top));

test('a double lesson with two absent takes four taps, and the school system gets two lessons', async ({
  app,
  page,
  school,
}) => {
  await page.clock.setFixedTime(new Date('2026-04-17T09:15:00-03:00'));
  await app.signIn();
  await expect(visits(page)).toContainText([
    'Turma 7107:30 · 2 aulas · falta a aula 2',
    'Turma 8209:10 · 2 aulas · agoraFazer chamada',
    'Turma 301Noite · 2 aulas',
  ]);
  await expect(button(page, 'Sincronizar agora')).toBeVisible();
  const places = await placesOf(page);
  await app.goOffline();
  await page.evaluate(() => {
    window.taps = 0;
    window.addEventListener('pointerdown', () => (window.taps += 1), true);
  });

  await takeRollCall(page);
  await markOf(page, 'Bernardo Klein', 'Falta').tap();
  await markOf(page, 'Davi Schneider', 'Falta').tap();
  await button(page, 'Salvar').tap();

  await expect(visits(page).nth(1)).toContainText('09:10 · 2 aulas · 2 de 4 presentes');
  expect(await page.evaluate(() => window.taps)).toBe(4);
  await expect(visits(page).first()).toContainText('Fazer chamada');
  await expect(shown(page, 'Sem internet')).toBeVisible();
  expect(await placesOf(page), 'neither the save nor the lost signal moves a row').toEqual(places);

  await app.goOnline();
  const marks = marksFor(4, { s2: 'absent', s4: 'absent' });
  await expect
    .poll(() => marksIn(school, 'c1'))
    .toEqual([
      [1, marks],
      [2, marks],
    ]);
});

test('at night she catches up on the day, and looks at its neighbours', async ({ app, page, school }) => {
  await page.clock.setFixedTime(FRIDAY_NIGHT);
  await app.signIn();
  await expect(agenda(page).getByRole('heading')).toHaveText('Hoje, sexta-feira, 17 de abril');

  await test.step('a student came only to the second lesson', async () => {
    await expect(visits(page).last()).toContainText('Turma 301Noite · 2 aulasFazer chamada');
    await expectAccessible(page);
    await takeRollCall(page);
    await button(page, 'Cecília Prates').tap();
    await markOf(page, 'Aula 1', 'Falta').tap();
    await button(page, 'Pronto').tap();
    await button(page, 'Salvar').tap();
    await expect(visits(page).last()).toContainText('3 e 4 de 4 presentes');
    await expect
      .poll(() => marksIn(school, 'c2'))
      .toEqual([
        [1, marksFor(4, { s3: 'absent' })],
        [2, marksFor(4)],
      ]);
  });

  await test.step('a lesson that exists is never overwritten', async () => {
    await visits(page).first().tap();
    await expect(page.getByLabel('Aula do dia')).toHaveValue('2');
    await button(page, 'Salvar').tap();
    await expect.poll(() => marksIn(school, 'c3').length).toBe(2);
    expect(school.record({ ...lessonOn(FRIDAY), classId: 'c3' })).toMatchObject({
      version: 1,
      data: colleagues.data,
    });
  });

  await test.step('an unsaved roll call says so, and the button goes with the last save', async () => {
    await expect(visits(page).nth(1)).toContainText('Fazer chamada');
    await takeRollCall(page);
    await markOf(page, 'Alice Fontoura', 'Falta').tap();
    await goBack(page);
    await expect(visits(page).nth(1)).toContainText('falta salvar');
    await takeRollCall(page);
    await button(page, 'Salvar').tap();
    await expect(visits(page).nth(1)).toContainText('3 de 4 presentes');
    await expect(shown(page, 'Fazer chamada')).toHaveCount(0);
  });

  await test.step('other days: one missed, one empty and a holiday', async () => {
    await button(page, 'Dia anterior').tap();
    await button(page, 'Turma 82 Manhã · 2 aulas · sem chamada').tap();
    await expect(button(page, 'Data: qui., 16/04')).toBeVisible();
    await expect(page.getByLabel('Aula do dia')).toHaveValue('1,2');
    await goBack(page);
    await button(page, 'Hoje').tap();
    await button(page, 'Próximo dia').tap();
    await expect(agenda(page)).toContainText('Você não tem aula neste dia');
    await button(page, 'Próximo dia').tap();
    await expect(agenda(page)).toContainText('Dia dos Povos Indígenas');
    await button(page, 'Não é dia letivo Próximas aulas: seg., 20/04').tap();
    await expect(agenda(page).getByRole('heading')).toHaveText('Seg., 20/04');
    await expect(visits(page)).toHaveCount(3);
  });

  await test.step('put away and taken out again, it shows today', async () => {
    await page.evaluate(() => {
      for (const value of ['hidden', 'visible']) {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }
    });
    await expect(agenda(page).getByRole('heading')).toContainText('Hoje');
  });
});
