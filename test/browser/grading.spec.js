// Entering an assessment's results.
import { resultRecord, smallWorld } from '../../dev/sample/index.js';
import { expectAccessible } from './support/audit.js';
import { expect, test } from './support/fixtures.js';
import { conceptOf, gradeOf, heldResults, LIST_PATH, saveToList } from './support/grading.js';
import { button, goBack, shown } from './support/screens.js';

const students = ['Alice', 'Bernardo', 'Cecília', 'Davi', 'Eduarda'];
const worldWith = (options) => smallWorld({ students, rule: { step: 0.5 }, assessments: [{}], ...options });
const openResults = (page) => button(page, /^Prova 1 /).click();

test.use({ world: worldWith() });
test.beforeEach(async ({ app, page }) => {
  await app.signIn();
  await app.open(LIST_PATH);
  await openResults(page);
});

test.describe('in English', () => {
  test.use({ locale: 'en-US' });

  test('Acceptance 6: 10.5 and 7.3 are rejected inline, and 7.5 is accepted', async ({ page, school }) => {
    const alice = gradeOf(page, 'Alice');
    await alice.fill('10.5');
    await expect(button(page, /^Alice/)).toContainText('The grade must be between 0 and 10.');
    await alice.fill('7.3');
    await expect(button(page, /^Alice/)).toContainText('Use steps of 0.5: 7.0 or 7.5.');
    await expect(alice).toHaveAttribute('aria-invalid', 'true');

    await test.step('half of a valid grade is no error until she leaves it', async () => {
      await gradeOf(page, 'Bernardo').fill('.');
      await expect(gradeOf(page, 'Bernardo')).toHaveAttribute('aria-invalid', 'false');
      await button(page, 'Next').click();
      await expect(button(page, /^Bernardo/)).toContainText('Enter a number');
      await gradeOf(page, 'Bernardo').fill('.5');
    });

    await test.step('the bad grade holds back no other', async () => {
      await button(page, 'Save').click();
      await expect(page.getByRole('alert')).toHaveText('1 result saved. 1 result still needs fixing.');
      await expect(alice).toBeFocused();
      await expect.poll(() => heldResults(school)).toEqual({ s2: 0.5 });
    });

    await alice.fill('7.5');
    await expect(alice).toHaveAttribute('aria-invalid', 'false');
    await gradeOf(page, 'Bernardo').fill('5');
    await saveToList(page);
    await expect.poll(() => heldResults(school)).toEqual({ s1: 7.5, s2: 5 });
  });
});

test.describe('a full class, in the room that a keypad leaves', () => {
  const world = worldWith({
    students: 50,
    student: { s20: { status: 'inactive' } },
    assessments: [{ grades: Array(14).fill(6) }],
  });
  test.use({ world, viewport: { width: 360, height: 380 } });

  test('35 grades go in with digits, Next and one Save', async ({ page, school }) => {
    const toGrade = world.students.slice(14).filter(({ status }) => status === 'active');
    const expected = heldResults(school);
    expect(toGrade).toHaveLength(35);
    const focused = page.locator('input:focus');
    for (const [index, { id, name }] of toGrade.entries()) {
      expected[id] = (index % 21) / 2;
      await expect(focused).toHaveAttribute('aria-label', `Nota de ${name}`);
      await expect(focused).toBeInViewport({ ratio: 1 });
      await page.keyboard.type(String(expected[id]).replace('.', ','));
      await (index % 5 === 0 ? button(page, 'Próximo').tap() : page.keyboard.press('Enter'));
    }
    await expect(focused).toHaveAttribute('aria-label', `Nota de ${toGrade.at(-1).name}`);
    await saveToList(page);
    await expect(button(page, /^Prova 1 .*49 de 49 lançados.*Sincronizada/)).toBeVisible();
    expect(heldResults(school)).toEqual(expected);
  });
});

test.describe('with a grade from an earlier rule', () => {
  test.use({ world: worldWith({ assessments: [{ grades: [7.25] }] }) });

  test('filling the blanks spares grades and exemptions, and can be undone', async ({ page, school }) => {
    async function fill(text) {
      await button(page, 'Preencher os vazios').click();
      await page.getByRole('textbox', { name: 'Nota', exact: true }).fill(text);
      await button(page, 'Preencher').click();
    }
    await expect(button(page, /^Alice/)).toContainText('7,25 não cabe na regra atual');
    await button(page, 'Cecília').click();
    await page.getByRole('checkbox', { name: /^Dispensar/ }).click();
    await gradeOf(page, 'Bernardo').fill('0');
    await button(page, 'Próximo').click();
    await expect(gradeOf(page, 'Davi')).toBeFocused();

    await fill('10');
    await expect(gradeOf(page, 'Eduarda')).toHaveValue('10,0');
    await button(page, 'Desfazer').click();
    await expect(page.getByRole('heading', { name: '3 de 5 notas lançadas' })).toBeVisible();
    await fill('9,5');
    await saveToList(page);
    await expect.poll(() => heldResults(school)).toEqual({ s1: 7.25, s2: 0, s3: 'exempt', s4: 9.5, s5: 9.5 });
  });
});

test('a draft outlives a sync and a restart, and what it had not seen becomes a conflict copy', async ({
  app,
  page,
  school,
}) => {
  await gradeOf(page, 'Alice').fill('8');
  await gradeOf(page, 'Bernardo').fill('6,');
  school.officeEdit(resultRecord({ studentId: 's1', numeric: 3 }));
  school.officeEdit(resultRecord({ studentId: 's4', numeric: 9 }));
  await app.goOnline();
  await expect(button(page, /^Alice/)).toContainText('Alterado em outro lugar para: 3,0');
  await page.keyboard.type('5');
  await expect(gradeOf(page, 'Bernardo')).toHaveValue('6,5');
  await goBack(page);
  await expect(button(page, /^Prova 1 .*2 de 5 lançados.*Rascunho/)).toBeVisible();

  await app.restart(LIST_PATH);
  await openResults(page);
  await expect(shown(page, 'este registro foi alterado depois')).toBeVisible();
  await expect(gradeOf(page, 'Alice')).toHaveValue('8,0');
  await expect(gradeOf(page, 'Davi')).toHaveValue('9,0');
  expect(heldResults(school)).toEqual({ s1: 3, s4: 9 });
  await saveToList(page);
  await button(page, 'Ver e resolver').click();
  await expect.poll(() => heldResults(school)).toEqual({ s1: 3, s2: 6.5, s4: 9 });

  await button(page, /cópia foi guardada/).click();
  await button(page, 'Abrir minha cópia').click();
  await expect(gradeOf(page, 'Alice')).toHaveValue('8,0');
  await button(page, 'Salvar').click();
  await expect(shown(page, 'Tudo enviado')).toBeVisible();
  expect(heldResults(school)).toEqual({ s1: 8, s2: 6.5, s4: 9 });
});

test('rejected results show the reason, and an edit sends them all again', async ({ page, school }) => {
  const stopRefusing = school.refuse({ kind: 'result' }, 'Diário bloqueado');
  await gradeOf(page, 'Alice').fill('8');
  await gradeOf(page, 'Bernardo').fill('6');
  await saveToList(page);
  await button(page, /^Prova 1 .*Recusada.*Diário bloqueado/).click();
  await expect(page.getByRole('alert')).toContainText('Diário bloqueado');
  await expect(button(page, /^Bernardo/)).toContainText('Recusado');

  stopRefusing();
  await gradeOf(page, 'Alice').fill('9');
  await saveToList(page);
  await expect(button(page, /^Prova 1 .*Sincronizada/)).toBeVisible();
  expect(heldResults(school)).toEqual({ s1: 9, s2: 6 });
});

test.describe('concepts too long for a line', () => {
  const concepts = ['Plenamente satisfatório', 'Satisfatório', 'Insatisfatório'];
  test.use({ world: worldWith({ rule: { form: 'concept', concepts } }) });

  test('are in a picker on a phone, and take one tap on a tablet', async ({ page, school }) => {
    await page.getByRole('combobox', { name: 'Conceito de Alice' }).selectOption('Satisfatório');
    await page.setViewportSize({ width: 800, height: 1000 });
    await expect(conceptOf(page, 'Alice', 'Satisfatório')).toBeChecked();
    await conceptOf(page, 'Bernardo', 'Insatisfatório').click();
    await conceptOf(page, 'Cecília', 'Satisfatório').click();
    await conceptOf(page, 'Cecília', 'Satisfatório').click();
    await saveToList(page);
    await expect.poll(() => heldResults(school)).toEqual({ s1: 'Satisfatório', s2: 'Insatisfatório' });
  });
});

test.describe('descriptive texts', () => {
  test.use({
    world: worldWith({
      rule: { form: 'descriptive' },
      assessments: [{}, { title: 'Sondagem', grades: [null, 'Lê com ajuda.'] }],
    }),
  });

  test('the editor counts, steps through the students and has their earlier texts', async ({
    page,
    school,
  }) => {
    const editor = page.getByRole('dialog');
    const text = editor.getByRole('textbox', { name: 'Parecer descritivo' });
    await button(page, /Alice/).click();
    await expect(text).toBeFocused();
    await page.keyboard.insertText('a'.repeat(1999));
    await page.keyboard.type('bc');
    await expect(editor).toContainText('2000/2000');
    await expectAccessible(page);

    await button(editor, 'Próximo aluno').click();
    await expect(editor).toContainText(/Bernardo.*Sondagem.*Lê com ajuda\./);
    await button(editor, 'Começar por este texto').click();
    await expect(text).toHaveValue('Lê com ajuda.');
    await text.fill('Já lê sozinho.');
    await button(editor, 'Aluno anterior').click();
    await expect(text).toHaveValue(/^a{1999}b$/);
    await button(editor, 'Pronto').click();
    await saveToList(page);
    await expect(button(page, /^Prova 1 .*2 de 5 lançados.*Sincronizada/)).toBeVisible();
    const held = school.records('c1', 'result').map(({ data }) => data.text);
    expect(held.sort()).toEqual(['Já lê sozinho.', 'Lê com ajuda.', `${'a'.repeat(1999)}b`]);
  });
});
