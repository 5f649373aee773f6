// To do: each kind of row opens the place where it is fixed, and leaves the list once it is.
import { assessmentId, lessonRecord, marksFor } from '../../dev/sample/index.js';
import { aprilWorld, FRIDAY, FRIDAY_NIGHT, lessonOn } from './support/april.js';
import { expectAccessible } from './support/audit.js';
import { expect, test } from './support/fixtures.js';
import { button, goBack, markOf, shown } from './support/screens.js';

const THURSDAY = '2026-04-16';

const summary = (page) => button(page, /a resolver/);
const rowsOf = (page, section) => page.getByRole('group', { name: section }).getByRole('button');
const contentField = (page) => page.getByRole('textbox', { name: 'Conteúdo da aula' });

test.beforeEach(async ({ app, page }) => {
  await page.clock.setFixedTime(FRIDAY_NIGHT);
  await app.signIn();
});

test.describe('near the end of a period', () => {
  test.use({
    world: aprilWorld({
      periods: [
        { startDate: '2026-03-01', endDate: '2026-04-15', closed: true },
        { startDate: THURSDAY, endDate: '2026-04-22' },
      ],
      assessments: [{ date: THURSDAY, grades: [7, 0, 9] }],
    }),
  });

  test('a roll call, its content, a draft, grades and the period each open their place', async ({
    app,
    page,
    school,
  }) => {
    await app.goOffline();
    await expect(summary(page)).toContainText(
      '3 itens a resolver1 período a enviar · 1 chamada em aberto · e mais 1',
    );
    await summary(page).tap();
    await expect(rowsOf(page, 'Chamadas em aberto')).toHaveAccessibleName(
      'Turma 101 · qui., 16/04 Aulas 1 e 2',
    );
    await expectAccessible(page);
    await rowsOf(page, 'Chamadas em aberto').tap();
    await markOf(page, 'Bernardo Klein', 'Falta').tap();
    await button(page, 'Salvar').tap();

    await rowsOf(page, 'Conteúdos a registrar').tap();
    await contentField(page).fill('Frações equivalentes');
    await goBack(page);
    await expect(rowsOf(page, 'Rascunhos')).toContainText('Conteúdo de 16/04');
    await expect(rowsOf(page, /Conteúdos|Chamadas/)).toHaveCount(0);
    await rowsOf(page, 'Rascunhos').tap();
    await expect(contentField(page)).toHaveValue('Frações equivalentes');
    await button(page, 'Salvar').tap();

    await button(page, 'Turma 101 · Prova 1 16/04 · falta 1 aluno').tap();
    await page.getByRole('textbox', { name: /Davi Schneider/ }).fill('7,5');
    await goBack(page);
    await button(page, /^Turma 101 · Resultados: Prova 1/).tap();
    await button(page, 'Salvar').tap();
    await app.goOnline();
    await expect.poll(() => school.records('c1', 'result').length).toBe(4);
    const lesson = { content: 'Frações equivalentes', marks: marksFor(4, { s2: 'absent' }) };
    await expect
      .poll(() => school.records('c1', 'lesson'))
      .toMatchObject([{ data: lesson }, { data: lesson }]);

    await app.restart();
    await button(page, /^1 item a resolver/).tap();
    await button(page, 'Turma 101 · 2º trimestre Termina em 5 dias, 22/04').tap();
    await expect(page.getByRole('tab', { name: '2º trimestre', selected: true })).toBeVisible();
    await expect(page).toHaveURL(/period-results\?periodId=p2/);
  });

  test('late, rejected and conflicting work stays in reach, also once its period is closed', async ({
    app,
    page,
    school,
  }) => {
    await app.goOffline();
    await shown(page, 'Fazer chamada').tap();
    await button(page, 'Salvar').tap();
    await expect(shown(page, '2 aulas · 4 de 4 presentes')).toBeVisible();
    await page.clock.setFixedTime(new Date('2026-04-21T08:00:00-03:00'));
    await app.restart();
    await summary(page).tap();
    await button(page, /^2 registros ainda não chegaram/).tap();
    await expect(page.getByRole('heading', { name: 'Registros não enviados' })).toBeVisible();

    school.refuse(lessonOn(FRIDAY), 'period closed');
    school.officeEdit(lessonRecord({ date: FRIDAY, slot: 2, content: 'Da secretaria', marks: marksFor(4) }));
    await app.goOnline();
    await expect(page.getByRole('heading', { name: /Conflitos|Recusados/ })).toHaveCount(2);
    school.closePeriod('c1', 'p2');
    await app.restart();
    await expect(summary(page)).toContainText('Nada mais a resolver');
    await expect(page.getByRole('alert')).toContainText('1 registro foi recusado.');
    await summary(page).tap();
    await button(page, /^Chamada de 17\/04, aula 1/).tap();
    await expect(button(page, 'Enviar de novo')).toBeVisible();
    await goBack(page);
    await button(page, /^Chamada de 17\/04, aula 2/).tap();
    await expect(shown(page, 'Da secretaria')).toBeVisible();
  });
});

test.describe('with two weeks unrecorded', () => {
  test.use({ world: aprilWorld({ classes: [{ assessments: [{ date: THURSDAY }] }, {}] }) });

  test('the backlog folds by class, and a draft that cannot be saved is read, shared and discarded', async ({
    app,
    page,
    school,
  }) => {
    await summary(page).tap();
    await rowsOf(page, 'Avaliações a lançar').tap();
    await page.getByRole('textbox', { name: /Alice Fontoura/ }).fill('8,5');
    await goBack(page);

    await expect(rowsOf(page, 'Chamadas em aberto')).toHaveCount(2);
    await button(page, 'Turma 102 12 chamadas em aberto · 04/04 a 16/04').tap();
    await button(page, 'Mostrar mais (7)').tap();
    await button(page, 'Sáb., 04/04 Aulas 1 e 2').tap();
    await contentField(page).fill('Sábado letivo');
    await markOf(page, 'Davi Schneider', 'Falta').tap();
    await goBack(page);
    await expect(rowsOf(page, 'Rascunhos')).toContainText('Chamada de 04/04');
    await goBack(page);

    school.unassign('t1', 'c2');
    school.officeEdit({ classId: 'c1', kind: 'assessment', key: assessmentId(1), data: null });
    await app.goOnline();
    await button(page, /A avaliação foi excluída/).tap();
    await expect(page.getByRole('main')).toContainText('Alice Fontoura8,5');
    await goBack(page);
    await button(page, 'Turma 102 · Chamada de 04/04 A turma não é mais sua').tap();
    await expect(shown(page, 'Sábado letivo')).toBeVisible();
    const { bytes } = await app.sharedFile(() => button(page, 'Compartilhar').tap());
    expect(String(bytes)).toContain('Aula 2 · Davi Schneider: Falta');
    await button(page, 'Descartar').tap();
    await button(page.getByRole('dialog'), 'Descartar').tap();
    await expect(rowsOf(page, 'Rascunhos')).toHaveCount(1);
  });
});
