// Each form of assessment the whole way: planned and graded offline, accepted by the school system, and then
// the same on a second phone.
import { smallWorld } from '../../dev/sample/index.js';
import { expectAccessible } from './support/audit.js';
import { expect, test } from './support/fixtures.js';
import { conceptOf, gradeOf, heldResults, saveToList } from './support/grading.js';
import { button, goBack, shown } from './support/screens.js';

const students = ['Alice', 'Bernardo'];
const lineOf = (page, name) => button(page.getByRole('main'), new RegExp(name));
const lineShows = (page, name, text) => expect(lineOf(page, name)).toContainText(text);
const withComma = (grade) => String(grade).replace('.', ',');

const FORMS = {
  numeric: {
    values: [7.5, 5.8],
    enter: (page, name, grade) => gradeOf(page, name).fill(withComma(grade)),
    shows: (page, name, grade) => expect(gradeOf(page, name)).toHaveValue(withComma(grade)),
    showsComputed: (page, name, grade) => lineShows(page, name, withComma(grade)),
  },
  concept: {
    values: ['A', 'C'],
    enter: (page, name, concept) => conceptOf(page, name, concept).click(),
    shows: (page, name, concept) => expect(conceptOf(page, name, concept)).toBeChecked(),
  },
  descriptive: {
    values: ['Argumenta com clareza.', 'Avançou na escrita.'],
    async enter(page, name, text) {
      await lineOf(page, name).click();
      await expect(page.getByRole('textbox', { name: 'Parecer descritivo' })).toBeFocused();
      await page.keyboard.insertText(text);
      await button(page, 'Pronto').click();
    },
    shows: lineShows,
  },
};

async function openAssessments(page) {
  await button(page, /^Turma 101 · .*ano/).click();
  await button(page, 'Avaliações').click();
}

for (const [form, { values, enter, shows, showsComputed }] of Object.entries(FORMS)) {
  async function forEachStudent(page, step) {
    for (const [index, name] of students.entries()) await step(page, name, values[index]);
  }

  test.describe(`${form} results`, () => {
    test.use({ world: smallWorld({ students, rule: { form } }) });

    test('go from planning, offline, to accepted, and show on a second phone', async ({
      app,
      page,
      school,
      newPhone,
    }) => {
      test.slow();
      await app.signIn();
      await app.goOffline();
      await openAssessments(page);
      await button(page, 'Nova avaliação').click();
      await page.getByLabel('Título').fill('Leitura');
      await saveToList(page);
      await button(page, /^Leitura .*Pendente/).click();
      await forEachStudent(page, enter);
      // A message that is fading out has no steady contrast.
      await expect(page.getByText('Avaliação salva.')).toHaveCount(0);
      await expectAccessible(page);

      if (showsComputed) await button(page, 'Concluir resultados do período').click();
      else {
        await saveToList(page);
        await button(page, /^Resultados do período/).click();
        await forEachStudent(page, enter);
        await button(page, 'Salvar').click();
        await button(page, 'Concluir resultados').click();
      }
      await button(page, 'Concluir').click();
      await expect(shown(page, '2 concluídos')).toBeVisible();
      await button(page, 'Enviar ao sistema escolar').click();
      await button(page, 'Enviar').click();
      await expect(shown(page, '2 enviados')).toBeVisible();
      expect(school.records('c1')).toEqual([]);

      await app.goOnline();
      await expect(shown(page, '2 aceitos')).toBeVisible();
      expect(heldResults(school)).toEqual({ s1: values[0], s2: values[1] });
      expect(school.records('c1', 'periodResult').map(({ data }) => data)).toMatchObject(
        values.map((value) => ({ state: 'submitted', [showsComputed ? 'computed' : 'override']: value })),
      );

      const second = await newPhone();
      await second.signIn();
      await openAssessments(second.page);
      await button(second.page, /^Leitura .*2 de 2 lançados.*Sincronizada/).click();
      await forEachStudent(second.page, shows);
      await goBack(second.page);
      await button(second.page, /^Resultados do período/).click();
      await expect(shown(second.page, '2 aceitos')).toBeVisible();
      await forEachStudent(second.page, showsComputed ?? shows);
    });
  });
}
