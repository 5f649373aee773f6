// Steps that the specs of assessments and results share.
import { button } from './screens.js';

export const LIST_PATH = '/classes/c1/assessments';

export const gradeOf = (page, name) =>
  page.getByRole('textbox', { name: new RegExp(`^(Nota de|Grade of) ${name}`) });

export const conceptOf = (page, name, concept) =>
  page
    .getByRole('radiogroup', { name: `Conceito de ${name}` })
    .getByRole('radio', { name: concept, exact: true });

/** Saves the open form, and waits for the list of assessments. */
export async function saveToList(page) {
  await button(page, /^(Salvar|Save)$/).click();
  await page.getByRole('heading', { name: /^(Avaliações|Assessments)$/ }).waitFor();
}

/** What the school system holds, by student. */
export const heldResults = (school) =>
  Object.fromEntries(
    school
      .records('c1', 'result')
      .flatMap(({ data }) =>
        data ? [[data.studentId, data.exempt ? 'exempt' : (data.numeric ?? data.concept ?? data.text)]] : [],
      ),
  );
