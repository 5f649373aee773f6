// Nothing typed twice: contents taken from other lessons, curriculum skills, and assessments copied to other classes.
import { lessonRecord } from '../../dev/sample/index.js';
import { aprilWorld, FRIDAY, FRIDAY_NIGHT, lessonOn } from './support/april.js';
import { expectAccessible } from './support/audit.js';
import { expect, test } from './support/fixtures.js';
import { button, goBack, openRollCall, saveRollCall, shown } from './support/screens.js';

const component = {
  id: 'math',
  skills: [
    { code: 'EX-01', text: 'Comparar frações.' },
    { code: 'EX-02', text: 'Medir ângulos.' },
    { code: 'EX-03', text: 'Calcular áreas.' },
  ],
};
const exam = {
  title: 'Prova de frações',
  date: '2026-04-28',
  instrument: 'Prova',
  description: 'Sem consulta',
  skills: ['EX-01'],
};

const checkbox = (page, name) => page.getByRole('checkbox', { name });

test.beforeEach(async ({ page, app }) => {
  await page.clock.setSystemTime(FRIDAY_NIGHT);
  await app.signIn();
  await app.goOffline();
});

test.describe('in the roll call', () => {
  const taught = (date, content, skills) => ({
    component,
    records: [lessonRecord({ date, content, skills })],
  });
  test.use({
    world: aprilWorld({
      classes: [
        {
          ...taught('2026-04-14', 'Frações equivalentes', ['EX-01', 'ANTIGA']),
          assessments: [{ ...exam, skills: [] }],
        },
        taught('2026-04-16', 'Frações na reta', ['EX-03']),
        { component: { name: 'Projeto de Vida' } },
      ],
    }),
  });

  test('a content comes with its skills in two taps, and the class shows what is covered', async ({
    app,
    page,
    school,
  }) => {
    const content = page.getByRole('textbox', { name: 'Conteúdo da aula' });
    await openRollCall(page);
    await button(page, 'Repetir').click();
    await button(page, /^Última aula · ter., 14\/04/).click();
    await expect(content).toHaveValue('Frações equivalentes');

    await button(page, 'Repetir').click();
    await button(page, /^Turma 102 · qui., 16\/04/).click();
    await expect(content).toHaveValue('Frações na reta');
    await button(page, 'Desfazer').click();
    await expect(content).toHaveValue('Frações equivalentes');

    await button(page, '2 habilidades').click();
    await expect(checkbox(page, /^ANTIGA Não consta mais/)).toBeChecked();
    await page.getByRole('textbox', { name: 'Buscar por código ou palavra' }).fill('ANGULO');
    await expect(page.getByRole('checkbox')).toHaveCount(1);
    await checkbox(page, /^EX-02/).click();
    await expectAccessible(page);
    await button(page, 'Pronto').click();
    await saveRollCall(page);

    await button(page, 'Avaliações').click();
    await button(page, 'Opções de Prova de frações').click();
    await button(page, 'Editar avaliação').click();
    await button(page, 'Escolher habilidades').click();
    await checkbox(page, /^EX-03/).click();
    await button(page, 'Pronto').click();
    await button(page, 'Salvar').click();
    await expect(shown(page, 'Avaliação salva.')).toBeVisible();

    await app.open('/classes/c1/skills');
    for (const text of [
      '2 de 3 habilidades trabalhadas',
      '1 aula: 17/04',
      'Planejada',
      'Prova de frações: 28/04',
    ])
      await expect(shown(page, text)).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('tab', { name: 'A trabalhar' }).click();
    await expect(shown(page, /^EX-0/)).toHaveText(['EX-03']);

    await app.open('/classes/c3/roll-call');
    await expect(content).toBeVisible();
    await expect(button(page, 'Habilidades')).toBeHidden();
    await button(page, 'Repetir').click();
    await expect(shown(page, /^Ainda não há conteúdo escrito/)).toBeVisible();

    await app.goOnline();
    await expect
      .poll(() => school.record(lessonOn(FRIDAY))?.data)
      .toMatchObject({ content: 'Frações equivalentes', skills: ['EX-01', 'ANTIGA', 'EX-02'] });
  });
});

test.describe('with five parallel classes', () => {
  const offDay = { days: { [exam.date]: { slots: 0 } } };
  test.use({
    world: aprilWorld({
      component,
      classes: [{ assessments: [exam] }, {}, {}, {}, offDay, offDay, { grade: '2º ano' }],
    }),
  });

  test('one assessment goes to all five in six taps, each on a lesson day, and never twice unawares', async ({
    app,
    page,
    school,
  }) => {
    async function openCopy() {
      await button(page, 'Opções de Prova de frações').click();
      await button(page, 'Copiar para outras turmas').click();
    }
    const taps = await page.evaluateHandle(() => {
      const seen = [];
      window.addEventListener('pointerdown', (event) => seen.push(event), true);
      return seen;
    });
    await button(page, /^Turma 101 · .*ano/).click();
    await button(page, 'Avaliações').click();
    await openCopy();
    await button(page, 'Usar o dia de aula mais próximo').click();
    await button(page, 'Copiar').click();
    await expect(shown(page, 'Copiado para 5 turmas.')).toBeVisible();
    expect(await taps.evaluate((seen) => seen.length)).toBe(6);

    await openCopy();
    await expect(shown(page, /^A turma já tem “Prova de frações”, em 2[89]\/04/)).toHaveCount(5);
    await expect(button(page, 'Copiar')).toBeDisabled();

    await app.goOnline();
    const moved = { ...exam, date: '2026-04-29' };
    for (const [classId, data] of Object.entries({ c2: exam, c3: exam, c4: exam, c5: moved, c6: moved }))
      await expect.poll(() => school.records(classId, 'assessment')).toMatchObject([{ data }]);
    expect(school.records('c7', 'assessment')).toEqual([]);
  });
});

test.describe('with a class of another calendar and rule', () => {
  const other = {
    grade: '2º ano',
    rule: { formula: 'weightedMean', instruments: ['Teste', 'Trabalho'] },
    periods: [{ id: 'sem1', name: '1º semestre', startDate: '2026-03-01', endDate: '2026-05-15' }],
    days: { '2026-04-28': { isSchoolDay: false } },
  };
  test.use({
    world: aprilWorld({
      classes: [
        { assessments: [exam, { title: 'Maquete', date: '2026-05-20', instrument: 'Trabalho' }] },
        other,
      ],
    }),
  });

  test("what does not fit of a period's plan is shown and mended before saving", async ({
    app,
    page,
    school,
  }) => {
    await app.open('/classes/c1/assessments');
    await button(page, 'Copiar o plano para outras turmas').click();
    await checkbox(page, /^Turma 102/).click();
    const [first, second] = [exam.title, 'Maquete'].map((name) => page.getByRole('group', { name }));
    for (const text of ['não é um dia letivo', 'Escolha um dos instrumentos', 'Digite o peso.'])
      await expect(first).toContainText(text);
    await expect(second).toContainText('Esta data não fica em nenhum período da turma.');
    await expectAccessible(page);

    await button(first, 'Passar para qua., 29/04').click();
    await first.getByRole('combobox', { name: 'Instrumento' }).selectOption('Teste');
    await first.getByRole('textbox', { name: 'Peso' }).pressSequentially('2,5');
    await expect(shown(page, 'Falta ajustar 1: Turma 102')).toBeVisible();
    await expect(button(page, 'Copiar')).toBeDisabled();
    await button(second, /^Data:/).click();
    await button(page.getByRole('dialog'), /, 14 de maio,/).click();
    await expect(second).toContainText('qui., 14/05 · 1º semestre');
    await goBack(page);
    await button(page, 'Copiar o plano para outras turmas').click();
    await expect(second).toContainText('qui., 14/05');
    await app.restart('/to-do');
    await button(page, /Cópia do plano: 2º trimestre/).click();
    await button(second, 'Não copiar').click();
    await button(page, 'Copiar').click();
    await expect(shown(page, 'Copiado para 1 turma.')).toBeVisible();

    await app.goOnline();
    await expect
      .poll(() => school.records('c2', 'assessment'))
      .toMatchObject([
        {
          data: { title: exam.title, periodId: 'sem1', date: '2026-04-29', instrument: 'Teste', weight: 2.5 },
        },
      ]);
  });
});
