// The school system's ids are opaque, and must come through a link whole.
import { aprilWorld, FRIDAY, FRIDAY_NIGHT } from './support/april.js';
import { expect, test } from './support/fixtures.js';
import { button, openRollCall, saveRollCall } from './support/screens.js';

const ODD = '7º A/B?x=1#%20&50%';

test.use({ world: aprilWorld({ id: ODD, students: [{ id: ODD, name: 'Alice Fontoura' }] }) });

test('a class and a student open whatever their ids hold', async ({ app, page, school }) => {
  await page.clock.setSystemTime(FRIDAY_NIGHT);
  await app.signIn();
  await openRollCall(page);
  await saveRollCall(page);
  await expect
    .poll(() => school.records(ODD, 'lesson'))
    .toMatchObject([{ data: { date: FRIDAY, marks: { [ODD]: 'present' } } }]);

  await button(page, /a resolver/).click();
  await expect(page.getByRole('banner')).toContainText('A resolverTurma 101');
  await button(page, 'Voltar').click();
  await button(page, 'Alunos').click();
  await button(page, /Alice Fontoura/).click();
  await expect(page.getByRole('heading', { name: 'Alice Fontoura' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Alice Fontoura' })).toBeVisible();
});
