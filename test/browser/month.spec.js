// The month as a grid, from the screen to the school system.
import { lessonRecord, marksFor } from '../../dev/sample/index.js';
import { aprilWorld, FRIDAY_NIGHT, lessonOn } from './support/april.js';
import { expectAccessible } from './support/audit.js';
import { expect, test } from './support/fixtures.js';
import { button, shown } from './support/screens.js';

const LESSON_DAYS = ['03-31', '04-07', '04-10', '04-14', '04-16', '04-21'].map((day) => `2026-${day}`);
const recorded = lessonRecord({
  date: '2026-04-07',
  content: 'Frações',
  notes: { s1: 'Saiu cedo' },
  marks: { s1: 'present', s2: 'absent', s4: 'present' },
});

const cell = (page, name, day) => button(page, new RegExp(`^${name}.* ${day}, Aula 1:`));
const head = (page, day, state = '') => button(page, new RegExp(`^\\S+, ${day}, Aula 1: ${state}`));

test.use({
  world: aprilWorld({
    student: { s4: { status: 'transferred', activeTo: '2026-04-09' } },
    days: (date) => ({ slots: LESSON_DAYS.includes(date) ? 1 : 0 }),
    records: [recorded, lessonRecord({ date: '2026-03-31' })],
  }),
});

test.beforeEach(async ({ page, app }) => {
  await page.clock.setSystemTime(FRIDAY_NIGHT);
  await app.signIn();
  await app.goOffline();
  await button(page, /^Turma 101 · .*ano/).click();
  await button(page, 'Grade do mês').click();
});

test('several days are caught up and corrected offline, and one Save writes only those', async ({
  app,
  page,
  school,
}) => {
  await expect(cell(page, 'Alice', '10/04')).toHaveText('');
  await cell(page, 'Alice', '21/04').click();
  await expect(shown(page, 'Não é possível fazer a chamada de uma data futura.')).toBeVisible();
  await cell(page, 'Davi', '10/04').click();
  await expect(shown(page, 'Transferido em 09/04')).toBeVisible();
  await expect(button(page, 'Salvar')).toBeDisabled();

  await head(page, '10/04', 'sem chamada').click();
  await cell(page, 'Alice', '14/04').click();
  await expect(cell(page, 'Alice', '14/04')).toHaveText('F');
  await expect(cell(page, 'Cecília', '14/04')).toHaveText('P');
  await cell(page, 'Alice', '16/04').click();
  await button(page, 'Desfazer').click();
  await expect(cell(page, 'Cecília', '16/04')).toHaveText('');
  await cell(page, 'Bernardo', '07/04').click();
  await expect(cell(page, 'Cecília', '07/04')).toHaveText('');

  await button(page, 'Mês anterior').click();
  await cell(page, 'Alice', '31/03').click();
  await expect(cell(page, 'Alice', '31/03')).toHaveAccessibleName(/Presente, só leitura$/);
  await button(page, 'Abrir abril').click();
  await expect(shown(page, '3 aulas a salvar')).toBeVisible();

  await app.restart('/classes/c1/month');
  await expect(shown(page, /^Recuperamos o que você tinha começado/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Salvar').click();
  await expect(shown(page, '3 aulas salvas.')).toBeVisible();
  await app.goOnline();
  await expect
    .poll(() => ['07', '10', '14'].map((day) => school.record(lessonOn(`2026-04-${day}`))?.data))
    .toEqual([
      { ...recorded.data, marks: { ...recorded.data.marks, s2: 'justified' } },
      { date: '2026-04-10', slot: 1, content: '', marks: marksFor(3) },
      { date: '2026-04-14', slot: 1, content: '', marks: marksFor(3, { s1: 'absent' }) },
    ]);
  expect(school.records('c1', 'lesson')).toHaveLength(4);
});

test('a sync under the grid keeps her marks, and says which can no longer be saved', async ({
  app,
  page,
  school,
}) => {
  for (const day of ['07/04', '10/04', '14/04']) await cell(page, 'Alice', day).click();
  school.officeEdit({ ...recorded, data: { ...recorded.data, content: 'Da secretaria' } });
  school.updateRows('calendarDays', { date: '2026-04-10' }, { isSchoolDay: false, slots: 0 });
  await app.goOnline();
  await expect(shown(page, /^A chamada de 07\/04 foi alterada em outro lugar/)).toBeVisible();
  await expect(shown(page, /^As marcações de 10\/04 não podem mais ser salvas/)).toBeVisible();
  await expect(cell(page, 'Alice', '07/04')).toHaveText('F');
  await button(page, 'Usar a mais nova').click();
  await expect(cell(page, 'Alice', '07/04')).toHaveText('P');

  await button(page, 'Salvar').click();
  await expect.poll(() => school.record(lessonOn('2026-04-14'))?.data.marks.s1).toBe('absent');
  await app.restart('/classes/c1/month');
  await button(page, 'Descartar essas marcações').click();
  await expect(shown(page, /^(As marcações de|Recuperamos)/)).toHaveCount(0);
  await head(page, '07/04', 'chamada feita').click();
  await button(page, 'Abrir a chamada').click();
  await expect(page.getByRole('textbox', { name: 'Conteúdo da aula' })).toHaveValue('Da secretaria');
});

test.describe('with 50 students and a lesson every day', () => {
  const students = Array.from({ length: 50 }, (_, index) => `Estudante ${index + 1} da Silva`);
  test.use({ world: aprilWorld({ students, slots: 1 }), viewport: { width: 320, height: 568 } });

  test('names and dates stay in line with the cells as both scroll', async ({ page }) => {
    await cell(page, 'Estudante 1 ', '04/04').hover();
    await page.mouse.wheel(0, 5000);
    const name = shown(page, 'Estudante 50 da Silva');
    await expect(name).toBeInViewport();
    await cell(page, 'Estudante 50', '04/04').hover();
    await page.mouse.wheel(480, 0);
    const last = cell(page, 'Estudante 50', '15/04');
    await last.click();
    await expect(last).toHaveText('F');
    await expect(name).toBeInViewport({ ratio: 1 });
    await expect(head(page, '15/04')).toBeInViewport({ ratio: 1 });
    const [mark, date, words] = await Promise.all(
      [last, head(page, '15/04'), name].map((each) => each.boundingBox()),
    );
    expect([mark.x, mark.width, mark.height]).toEqual([date.x, 48, 48]);
    expect(Math.abs(words.y + words.height / 2 - (mark.y + 24))).toBeLessThan(2);
  });
});
