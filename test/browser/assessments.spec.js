// Planning, changing and deleting assessments.
import { assessmentId, assessmentRecord } from '../../dev/sample/index.js';
import { aprilWorld, FRIDAY_NIGHT } from './support/april.js';
import { expect, test } from './support/fixtures.js';
import { gradeOf, LIST_PATH, saveToList } from './support/grading.js';
import { button, goBack, pickDate, shown } from './support/screens.js';

const FIRST = { classId: 'c1', kind: 'assessment', key: assessmentId(1) };
const field = (page, name) => page.getByRole('textbox', { name });
const planned = (school) => school.records('c1', 'assessment').flatMap(({ data }) => data ?? []);

test.beforeEach(async ({ app, page }) => {
  await page.clock.setSystemTime(FRIDAY_NIGHT);
  await app.signIn();
  await app.open(LIST_PATH);
});

test.describe('in English', () => {
  const periods = [
    { name: 'Period 1', startDate: '2026-03-01', endDate: '2026-05-30' },
    { name: 'Period 2', startDate: '2026-06-01', endDate: '2026-08-31' },
  ];
  test.use({
    locale: 'en-US',
    world: aprilWorld({ periods, assessments: [{ title: 'Quiz', grades: [8] }] }),
  });

  test('Acceptance 5: an assessment dated outside its period is refused', async ({ page, school }) => {
    await expect(page.getByRole('tab', { selected: true })).toHaveText('Period 1');
    await button(page, 'Add assessment').click();
    await field(page, 'Title').fill('Fractions');
    await expect(field(page, 'Weight')).toHaveCount(0);
    await pickDate(page, '3 April');
    await expect(page.getByRole('alert')).toHaveText('This date is not a school day in the calendar.');

    await button(page, /^Date:/).click();
    await button(page, 'Next month').click();
    await button(page, 'Next month').click();
    await button(page, /, 2 June,/).click();
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('The date must fall within the period.');

    await button(page, /^Date:/).click();
    await button(page, 'Previous month').click();
    await button(page, /, 30 May,/).click();
    await saveToList(page);
    await expect(button(page, /^Fractions .*30\/05.*Planned.*Synced/i)).toBeVisible();
    expect(
      planned(school)
        .map(({ date }) => date)
        .sort(),
    ).toEqual(['2026-04-17', '2026-05-30']);

    await test.step('a graded one moves to another period with its results', async () => {
      await button(page, 'Options for Quiz').click();
      await button(page, 'Edit assessment').click();
      await page.getByRole('combobox', { name: 'Period' }).selectOption('Period 2');
      await saveToList(page);
      await page.getByRole('tab', { name: 'Period 2' }).click();
      await expect(button(page, /^Quiz .*01\/06.*1 of 4 entered.*Synced/i)).toBeVisible();
      expect(school.record(FIRST).data).toMatchObject({ periodId: 'p2', date: '2026-06-01' });
    });
  });

  test('Acceptance 8: an assessment is deleted only after its result is cleared', async ({
    page,
    school,
  }) => {
    async function askToDelete() {
      await button(page, 'Options for Quiz').click();
      await button(page, 'Delete assessment').click();
    }
    await askToDelete();
    await expect(page.getByRole('dialog')).toContainText(
      'This assessment has results. Clear them before deleting it.',
    );
    await expect(button(page, 'Delete')).toHaveCount(0);
    await button(page, 'Close').click();

    await button(page, /^Quiz/).click();
    await gradeOf(page, 'Alice').fill('');
    await saveToList(page);
    await askToDelete();
    await button(page, 'Delete').click();
    await expect(shown(page, 'No assessments in this period.')).toBeVisible();
    await expect.poll(() => planned(school)).toEqual([]);
  });
});

test.describe('with weights and skills', () => {
  test.use({
    world: aprilWorld({
      rule: { formula: 'weightedMean' },
      component: { skills: [{ code: 'EX01', text: 'Resolver equações' }] },
      assessments: [{ title: 'Ângulos' }, { title: 'Sondagem', periodId: 'p1', grades: [7] }],
    }),
  });

  test('the form names each wrong field, and its draft outlives a restart', async ({ app, page, school }) => {
    await button(page, 'Nova avaliação').click();
    await field(page, 'Peso').fill('0');
    await button(page, 'Salvar').click();
    await expect(page.getByRole('alert')).toHaveText([
      'Digite um título.',
      'O peso deve ser maior que zero.',
    ]);
    await field(page, 'Título').fill(' Equações ');
    await field(page, 'Peso').fill('0,5');
    await page.getByRole('combobox', { name: 'Instrumento' }).selectOption('Trabalho');
    await field(page, 'Descrição').fill('Em duplas');
    await pickDate(page, '8 de abril');
    await button(page, /habilidades/i).click();
    await page.getByRole('checkbox', { name: /EX01/ }).click();
    await button(page, 'Pronto').click();
    await goBack(page);
    await expect(button(page, 'Continuar a nova avaliação')).toBeVisible();

    await app.restart(LIST_PATH);
    await button(page, 'Continuar a nova avaliação').click();
    await expect(shown(page, 'Recuperamos o que você tinha começado')).toBeVisible();
    await saveToList(page);
    await expect(button(page, /^Equações .*08\/04 · Trabalho · peso 0,5.*Sincronizada/)).toBeVisible();
    await expect(button(page, 'Nova avaliação')).toBeVisible();
    const fields = {
      periodId: 'p2',
      title: 'Equações',
      date: '2026-04-08',
      instrument: 'Trabalho',
      weight: 0.5,
    };
    expect(planned(school)).toContainEqual(
      assessmentRecord({ ...fields, id: expect.any(String), description: 'Em duplas', skills: ['EX01'] })
        .data,
    );

    await test.step('a closed period can only be read', async () => {
      await page.getByRole('tab', { name: '1º trimestre' }).click();
      await expect(button(page, 'Nova avaliação')).toHaveCount(0);
      await button(page, /^Sondagem/).click();
      await expect(gradeOf(page, 'Alice')).toHaveValue('7,0');
      await expect(gradeOf(page, 'Alice')).not.toBeEditable();
      await expect(button(page, 'Salvar')).toHaveCount(0);
    });
  });

  test('an edit that lost to the office opens from its copy, and then stands', async ({
    app,
    page,
    school,
  }) => {
    await app.goOffline();
    await button(page, 'Opções de Ângulos').click();
    await button(page, 'Editar avaliação').click();
    await field(page, 'Peso').fill('3');
    await saveToList(page);
    school.officeEdit({ ...FIRST, data: (held) => ({ ...held, weight: 2, room: 'B' }) });
    await app.goOnline();
    await expect(button(page, /^Ângulos .*peso 2/)).toBeVisible();

    await button(page, 'Ver e resolver').click();
    await button(page, /Ângulos/).click();
    await button(page, 'Abrir minha cópia').click();
    await expect(field(page, 'Peso')).toHaveValue('3');
    await button(page, 'Salvar').click();
    await expect(shown(page, 'Tudo enviado')).toBeVisible();
    expect(school.record(FIRST).data).toMatchObject({ weight: 3, room: 'B' });
  });
});
