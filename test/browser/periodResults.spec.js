// Period results and the year, as she uses them: offline first, then to the school system's verdict.
import { addDays, localDate } from '@caderneta/core';
import { assessmentId, periodResultRecord, resultRecord, smallWorld } from '../../dev/sample/index.js';
import { expectAccessible } from './support/audit.js';
import { expect, test } from './support/fixtures.js';
import { button, goBack, shown } from './support/screens.js';

const students = ['Alice Fontoura', 'Bernardo Klein', { name: 'Nome Civil', socialName: 'Cecília Prates' }];
const SHEET = '/classes/c1/period-results';

const line = (page, name) => button(page.getByRole('main'), new RegExp(name));
const field = (page, label) => page.getByLabel(label, { exact: true });
const held = (school, studentId, classId) => school.record(periodResultRecord({ studentId, classId }))?.data;

async function submit(page, action = 'Enviar ao sistema escolar') {
  await button(page, action).click();
  await button(page.getByRole('dialog'), 'Enviar').click();
}

test.describe('a weighted mean', () => {
  const assessments = [
    { weight: 2, grades: [8, 8, 4] },
    { weight: 1, grades: [5, null, 5] },
  ];
  test.use({ world: smallWorld({ students, rule: { formula: 'weightedMean', step: 0.5 }, assessments }) });

  test.describe('in English', () => {
    test.use({ locale: 'en-US' });

    test('Acceptance 7: 8 at weight 2 and 5 at weight 1 give 7.0', async ({ app, page }) => {
      await app.signIn();
      await button(page, /^Turma 101 · .*ano/).click();
      await button(page, 'Period results').click();
      await expect(line(page, 'Alice').getByText('7.0', { exact: true })).toBeVisible();
      await expect(line(page, 'Bernardo')).toContainText('Incomplete: 1 of 2');
      await expect(line(page, 'Cecília')).toContainText('Below the pass mark');
      await expect(button(page, 'Mark complete')).toBeEnabled();
      await expect(button(page, 'Submit to school system')).toBeEnabled();
      await expectAccessible(page);
      await line(page, 'Alice').click();
      await expect(page.getByRole('dialog')).toContainText('(8.0 × 2 + 5.0 × 1) ÷ 3 = 7.0');
      await expectAccessible(page);
    });
  });

  test('an override goes from a draft, offline, to rejected, accepted and back in draft', async ({
    app,
    page,
    school,
  }) => {
    const dialog = page.getByRole('dialog');
    await app.signIn();
    await app.goOffline();
    await app.open(`${SHEET}?studentId=s3`);
    await expect(dialog).toContainText('4,333… arredonda para 4,5');

    await field(page, 'Ajuste').fill('6');
    await button(dialog, 'Salvar').click();
    await expect(dialog).toContainText('Escreva o motivo do ajuste.');
    await button(dialog, 'Fechar').click();
    await expect(line(page, 'Cecília')).toContainText(/4,5.*Falta salvar: 6,0/);
    await expect(button(page, 'Enviar ao sistema escolar')).toBeHidden();

    await expect(shown(page, 'Rascunho guardado')).toBeVisible();
    await app.restart(`${SHEET}?complete=1`);
    await expect(shown(page, 'Recuperamos o que você tinha começado')).toBeVisible();
    await line(page, 'Cecília').click();
    await expect(field(page, 'Ajuste')).toHaveValue('6,0');
    await field(page, 'Ajuste').fill('6,3');
    await expect(dialog).toContainText('Use passos de 0,5: 6,0 ou 6,5.');
    await field(page, 'Ajuste').fill('6');
    await field(page, 'Motivo do ajuste').fill('Conselho de classe');
    await button(dialog, 'Salvar').click();
    await button(page, 'Concluir resultados').click();
    await expect(dialog.getByRole('group', { name: 'Incompletos' })).toContainText('Bernardo Klein');
    await button(dialog, 'Concluir').click();
    await expect(line(page, 'Cecília')).toContainText('Calculado 4,5 · Ajuste 6,0');
    await expect(shown(page, '3 concluídos')).toBeVisible();
    await submit(page);
    await expect(shown(page, '3 enviados')).toBeVisible();

    const relent = school.refuse({ key: 'p1/s3' }, 'Falta a ata do conselho');
    await app.goOnline();
    await expect(line(page, 'Alice')).toContainText('Aceito');
    await expect(line(page, 'Cecília')).toContainText('Recusado');
    await expect(shown(page, 'Falta a ata do conselho')).toBeVisible();
    relent();
    await submit(page, 'Conferir e enviar de novo');
    await expect(shown(page, '3 aceitos')).toBeVisible();
    const sent = { computed: 4.5, override: 6, overrideNote: 'Conselho de classe', state: 'submitted' };
    expect(held(school, 's3')).toMatchObject(sent);

    school.officeEdit(resultRecord({ studentId: 's3', numeric: 8 }));
    await app.goOnline();
    await expect(line(page, 'Cecília')).toContainText(/Voltou a rascunho.*Rever: as notas mudaram/);
    await line(page, 'Cecília').click();
    await expect(dialog).toContainText('O sistema escolar ainda tem o resultado anterior: 6,0.');
    await button(dialog, 'Manter assim').click();
    await expect(line(page, 'Cecília')).not.toContainText('Rever');
    await submit(page);
    await expect.poll(() => held(school, 's3')).toMatchObject({ ...sent, computed: 7 });

    await app.open(`/classes/c1/assessments/${assessmentId(2)}`);
    await field(page, 'Nota de Bernardo Klein').fill('3');
    await button(page, 'Salvar').click();
    await expect.poll(() => held(school, 's2')).toMatchObject({ computed: 6.5, state: 'draft' });
    expect(held(school, 's1').state).toBe('submitted');

    await app.open('/classes/c1/reports');
    await page.getByRole('tab', { name: 'Aproveitamento' }).click();
    const { html } = await app.sharedPdf(() => button(page, 'Compartilhar PDF').click());
    const printed = html.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');
    expect(printed).toMatch(/Bernardo Klein 8,0 3,0 6,5\D+6,5.*Cecília Prates\D+8,0 5,0 7,0 6,0 6,0/);
  });
});

test.describe('where nothing is computed', () => {
  const rules = [{ formula: 'manual' }, { form: 'concept' }, { form: 'descriptive' }];
  test.use({ world: smallWorld({ students, classes: rules.map((rule) => ({ rule })) }) });

  test('her grade, concept or text is stored as the override, with no note', async ({
    app,
    page,
    school,
  }) => {
    await app.signIn();
    await app.open(`${SHEET}?complete=1`);
    await expect(button(page, 'Enviar ao sistema escolar')).toBeDisabled();
    await field(page, 'Nota de Alice Fontoura').click();
    await expect(button(page, 'Próximo')).toBeVisible();
    await page.keyboard.type('7,5');
    await button(page, 'Próximo').click();
    await page.keyboard.type('11\n0');
    await button(page, 'Salvar').click();
    await expect(shown(page, 'A nota vai de 0 a 10.')).toBeVisible();
    await expect(field(page, 'Nota de Bernardo Klein')).toBeFocused();
    await expect.poll(() => held(school, 's3')?.override).toBe(0);
    await field(page, 'Nota de Bernardo Klein').fill('10');

    async function saveAndSubmit(classId, override) {
      await button(page, 'Salvar').click();
      await submit(page);
      await expect(shown(page, '3 aceitos')).toBeVisible();
      expect(held(school, 's1', classId)).toMatchObject({ computed: null, override, overrideNote: null });
    }
    await saveAndSubmit('c1', 7.5);

    await app.open('/classes/c2/period-results');
    await field(page, 'Conceito de Alice Fontoura').getByRole('radio', { name: 'B' }).click();
    await button(page, 'Salvar').click();
    await test.step('a result missing in the question is entered from there', async () => {
      const dialog = page.getByRole('dialog');
      await button(page, 'Enviar ao sistema escolar').click();
      await button(dialog, /Bernardo/).click();
      await dialog.getByRole('radio', { name: 'C' }).click();
      // A message that is fading out has no steady contrast.
      await expect(page.getByText('1 resultado salvo.')).toHaveCount(0);
      await expectAccessible(page);
      await button(dialog, 'Fechar').click();
      await expect(dialog).toContainText('Salve o que você digitou');
      await expect(button(dialog, 'Enviar')).toBeHidden();
      await button(dialog, 'Salvar').click();
      await expect(button(dialog, /Bernardo/)).toBeHidden();
      await button(dialog, 'Enviar').click();
      await expect(shown(page, '3 aceitos')).toBeVisible();
      expect(['s1', 's2'].map((id) => held(school, id, 'c2').override)).toEqual(['B', 'C']);
    });

    await app.open('/classes/c3/period-results');
    await line(page, 'Alice').click();
    await field(page, 'Parecer descritivo').fill('Lê com fluência.');
    await button(page, 'Próximo aluno').click();
    await field(page, 'Parecer descritivo').fill('Participa.');
    await button(page, 'Pronto').click();
    await saveAndSubmit('c3', 'Lê com fluência.');
    expect(held(school, 's2', 'c3').override).toBe('Participa.');
  });

  test('her copy replaces what the office entered, and a period that closes shows only what is saved', async ({
    app,
    page,
    school,
  }) => {
    const alice = field(page, 'Nota de Alice Fontoura').filter({ visible: true });
    await app.signIn();
    await button(page, /^Turma 101 · .*ano/).click();
    await app.goOffline();
    await button(page, 'Resultados do período').click();
    await alice.fill('7');
    await button(page, 'Salvar').click();
    await expect(button(page, 'Concluir resultados')).toBeEnabled();
    school.officeEdit(periodResultRecord({ override: 5 }));
    await app.goOnline();
    await expect(alice).toHaveValue('5,0');

    await button(page, 'Ver e resolver').click();
    await button(page, /1º trimestre/).click();
    await button(page, 'Abrir minha cópia').click();
    await expect(shown(page, 'Esta é a sua cópia')).toBeVisible();
    await expect(alice).toHaveValue('7,0');
    await button(page, 'Salvar').click();
    await expect.poll(() => held(school, 's1').override).toBe(7);
    await expect(shown(page, 'Esta é a sua cópia')).toBeHidden();

    await alice.fill('9');
    school.closePeriod('c1', 'p1');
    await app.goOnline();
    await expect(shown(page, 'não chegou a ser salvo')).toBeVisible();
    await expect(alice).toHaveValue('7,0');
  });
});

test.describe('the year', () => {
  const day = (offset) => addDays(localDate(), offset);
  test.use({
    world: smallWorld({
      students,
      rule: { recovery: true },
      periods: [
        { startDate: day(-60), endDate: day(-41), weight: 3, closed: true },
        { startDate: day(-40), endDate: day(-21), weight: 3 },
        { startDate: day(-20), endDate: day(20), weight: 4 },
      ],
      assessments: [
        { periodId: 'p1', grades: [5, 10, 3] },
        { periodId: 'p2', grades: [5, 10, 3] },
        { periodId: 'p3', grades: [null, 4] },
      ],
    }),
  });

  test('it forecasts the grade needed, and a recovery grade lowers it', async ({ app, page, school }) => {
    const dialog = page.getByRole('dialog');
    await app.signIn();
    await button(page, /^Turma 101 · .*ano/).click();
    await app.goOffline();
    await button(page, 'Fechamento do ano').click();
    await expect(shown(page, /palavra final é do sistema escolar. Em andamento: 3º trimestre/)).toBeVisible();
    await expect(line(page, 'Alice')).toContainText('Precisa de 7,4 no 3º trimestre');
    await expect(line(page, 'Bernardo')).toContainText(/4,0\s\(parcial\).*7,6.*Média já garantida/);
    await expect(line(page, 'Cecília')).toContainText('Não alcança a média nem com 10,0');
    await expectAccessible(page);
    await line(page, 'Alice').click();
    await expect(dialog).toContainText('5,96 arredonda para 6,0');
    await button(dialog, 'Fechar').click();
    await goBack(page);

    await button(page, 'Resultados do período').click();
    await page.getByRole('tab', { name: '1º trimestre' }).click();
    await expect(shown(page, 'Período fechado')).toBeVisible();
    await expect(button(page, 'Enviar ao sistema escolar')).toBeHidden();
    await line(page, 'Alice').click();
    await expect(dialog).toContainText('Vale o calculado');
    await expect(dialog.getByRole('textbox')).toHaveCount(0);
    await button(dialog, 'Fechar').click();

    await page.getByRole('tab', { name: '2º trimestre' }).click();
    await expect(button(page, 'Enviar ao sistema escolar')).toBeVisible();
    await line(page, 'Alice').click();
    await field(page, 'Recuperação').fill('4');
    await expect(dialog).toContainText('Vale o calculado');
    await field(page, 'Recuperação').fill('7');
    await expect(dialog).toContainText('Vale a recuperação');
    await button(dialog, 'Salvar').click();
    await expect(line(page, 'Alice')).toContainText('Calculado 5,0 · Recuperação 7,0');
    await expect(line(page, 'Alice')).not.toContainText('Abaixo da média');
    await goBack(page);
    await button(page, 'Fechamento do ano').click();
    await expect(line(page, 'Alice')).toContainText('Precisa de 5,9 no 3º trimestre');

    await app.goOnline();
    const recovered = periodResultRecord({ periodId: 'p2' });
    await expect.poll(() => school.record(recovered)?.data).toMatchObject({ computed: 5, recovery: 7 });
  });
});
