// From a warning on a class's home to the student's page, a medical note and the student's PDF.
import { lessonRecord, marksFor, periodResultRecord } from '../../dev/sample/index.js';
import { aprilWorld, FRIDAY_NIGHT } from './support/april.js';
import { expect, test } from './support/fixtures.js';
import { button, goBack, shown } from './support/screens.js';

// The 2nd is in the closed period. Davi misses every lesson until the 13th, and Alice one of them.
const DAYS = ['02', '06', '07', '09', '10', '13', '14'];
const lessons = DAYS.map((day) =>
  lessonRecord({
    date: `2026-04-${day}`,
    content: 'Frações',
    marks: marksFor(4, { ...(day !== '14' && { s4: 'absent' }), ...(day === '07' && { s1: 'absent' }) }),
    ...(day === '14' && { notes: { s2: 'Esqueceu o livro.', s3: 'Saiu mais cedo.' } }),
  }),
);

test.use({
  world: aprilWorld({
    rule: { step: 0.1, passMark: 6 },
    classes: [
      {
        student: { s3: { name: 'Rodrigo Prates', socialName: 'Cecília Prates' } },
        assessments: [{ periodId: 'p1', grades: [8, 7, 4, 7] }, { grades: [9.9, 4.5, null, 6] }],
      },
      { students: ['Cecilia Müller', 'João D’Ávila'] },
    ],
    records: [
      ...lessons,
      periodResultRecord({ studentId: 's3', computed: 4, override: 5, overrideNote: 'Luto na família.' }),
    ],
  }),
});

test.beforeEach(async ({ app, page }) => {
  await page.clock.setSystemTime(FRIDAY_NIGHT);
  await app.signIn();
  await app.goOffline();
});

/** Runs in the page: where a button under the warnings stands at every change. */
function watchLastButton() {
  const seen = [];
  new MutationObserver(() => {
    const buttons = [...document.querySelectorAll('[role=button]')];
    const last = buttons.find(({ textContent }) => textContent.includes('Fechamento do ano'));
    if (last?.checkVisibility()) seen.push(last.getBoundingClientRect().top);
  }).observe(document.body, { subtree: true, childList: true, characterData: true });
  return seen;
}

test('a warning leads to the student, and one medical note clears it', async ({ app, page, school }) => {
  const watching = await page.evaluateHandle(watchLastButton);
  await button(page, /^Turma 101 · .*ano/).click();
  await expect(shown(page, '2º trimestre · até 30/05')).toBeVisible();
  await expect(shown(page, '75,0%')).toBeVisible();
  await expect(shown(page, '6 de 26')).toBeVisible();
  await expect(button(page, /^(Alice|Bernardo|Cecília|Davi)/)).toHaveText([
    /Davi Schneider.*6 dias seguidos de falta.*Frequência abaixo de 75%:\s16,7%.*Faltas: 85,7% em abril/,
    /Bernardo Klein.*Abaixo da média até agora:\s4,5/,
  ]);
  await expect(shown(page, /^Avisos para repassar à coordenação/)).toBeVisible();
  await expect(button(page, /^Bernardo/)).toBeInViewport({ ratio: 1 });
  expect(new Set(await watching.jsonValue()).size, 'no button moves as the figures come in').toBe(1);

  await button(page, /^Davi/).click();
  await expect(shown(page, 'Faltou em 6 dias de aula seguidos, de 02/04 a 13/04')).toBeVisible();
  await expect(page.getByRole('img', { name: /, 13 de abril, 1 falta$/ })).toBeVisible();

  await button(page, 'Justificar faltas').click();
  await expect(shown(page, '5 aulas mudam')).toBeVisible();
  await expect(shown(page, '1 aula não pode mudar')).toBeVisible();
  await expect(shown(page, /fechado/)).toBeVisible();
  await button(page, 'Justificar 5 faltas').dblclick();
  await expect(shown(page, '5 faltas justificadas.')).toBeVisible();
  await button(page, 'Desfazer').click();
  await expect(shown(page, '5 aulas mudam')).toBeVisible();

  await button(page, 'Até 13/04').click();
  await button(page.getByRole('dialog'), /, 11 de abril$/).click();
  await button(page, 'Justificar 4 faltas').click();
  await button(page, 'Pronto').click();
  await expect(page.getByRole('img', { name: /, 10 de abril, 1 falta justificada$/ })).toBeVisible();
  await goBack(page);
  await expect(shown(page, '91,7%')).toBeVisible();
  await expect(button(page, /^Davi/)).toBeHidden();

  await app.goOnline();
  const justified = ['06', '07', '09', '10'];
  await expect
    .poll(() => lessons.map((lesson) => school.record(lesson).data))
    .toEqual(
      lessons.map(({ data }, i) =>
        justified.includes(DAYS[i]) ? { ...data, marks: { ...data.marks, s4: 'justified' } } : data,
      ),
    );
});

test('a student is found by her social name, and her PDF holds only what was chosen', async ({
  app,
  page,
}) => {
  await button(page, /^Turma 101 · .*ano/).click();
  await button(page, 'Alunos').click();
  await expect(button(page, /Davi Schneider/)).toContainText('16,7%3 avisos');
  await button(page, 'Buscar aluno').click();
  await page.getByLabel('Nome do aluno').fill('rodrigo');
  await expect(shown(page, 'Nenhum aluno encontrado')).toBeVisible();
  await page.getByLabel('Nome do aluno').fill('  CECILIA ');
  await expect(button(page, /^Cec/)).toHaveText([/Cecilia MüllerTurma 102/, /Cecília PratesTurma 101/]);

  await button(page, /^Cecília Prates/).click();
  await expect(page.getByRole('img', { name: /1º trimestre: 5,0; 2º trimestre: —/ })).toBeVisible();
  await expect(shown(page, 'Precisa de 6,9 no 2º trimestre')).toBeVisible();
  await expect(button(page, /^Aula de 14\/04\/2026 Saiu mais cedo/)).toBeVisible();

  await button(page, 'Ficha em PDF').click();
  const preview = page.getByRole('region', { name: 'O que vai no PDF' });
  const share = () => app.sharedPdf(() => button(page, 'Compartilhar PDF').click());
  await expect(preview).toContainText('Precisa de 6,9');
  await expect(preview).not.toContainText(/cedo|Luto/);
  expect(await page.content()).not.toContain('Rodrigo');
  const first = await share();
  expect(first.name).toBe('Cecília Prates-Turma 101-Matemática-20260417.pdf');
  expect(first.html).toContain('Precisa de 6,9');
  expect(first.html).not.toMatch(/Rodrigo|cedo|Luto|Alice|Bernardo|Davi|livro|9,9/);

  await page.getByRole('radio', { name: /^Nome civil/ }).click();
  await page.getByRole('checkbox', { name: /Saiu mais cedo/ }).click();
  await expect(preview).toContainText(/Rodrigo Prates.*Saiu mais cedo/);
  const second = await share();
  expect(second.name).toBe('Rodrigo Prates-Turma 101-Matemática-20260417.pdf');
  expect(second.html).toContain('Saiu mais cedo.');
  expect(second.html).not.toMatch(/Cecília|Luto|livro/);
});
