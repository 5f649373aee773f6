// What she is told, and can do, when a record does not reach the school system.
import { lessonRecord, marksFor } from '../../dev/sample/index.js';
import { aprilWorld, FRIDAY, FRIDAY_NIGHT, lessonOn } from './support/april.js';
import { expect, test } from './support/fixtures.js';
import { button, goBack, markOf, openRollCall, saveRollCall, shown } from './support/screens.js';

const HERS = lessonRecord({ date: FRIDAY, content: 'Ângulos', marks: marksFor(4, { s2: 'absent' }) });
const ROW = /^Chamada de 17\/04, aula 1/;

test.use({
  world: aprilWorld(),
  timing: { deadlineMs: 2000, backoffMs: 50, maxBackoffMs: 200, workerIntervalMs: 50 },
});
test.beforeEach(async ({ app, page }) => {
  await page.clock.setSystemTime(FRIDAY_NIGHT);
  await app.signIn();
  await app.goOffline();
  await openRollCall(page);
  await markOf(page, 'Bernardo Klein', 'Falta').click();
  await page.getByRole('textbox', { name: 'Conteúdo da aula' }).fill('Ângulos');
  await saveRollCall(page);
  await goBack(page);
});

async function openFromBadge(page, badge = 'Erro') {
  await button(page, badge).click();
  await button(page, ROW).click();
}

test('Acceptance 9: a rejected lesson shows its reason, and the sync log has it', async ({
  app,
  page,
  school,
}) => {
  const stopRefusing = school.refuse(HERS, 'period closed');
  await app.goOnline();
  await expect(button(page, /^Turma 101 · .*Erro$/)).toBeVisible();
  await button(page, 'Configurações').click();
  await expect(shown(page, /^Recusado · Turma 101/)).toBeVisible();
  await expect(shown(page, 'period closed')).toBeVisible();

  await app.open('/classes/c1/timeline');
  await button(page, /^Aula 1 .*Recusada.*period closed/).click();
  stopRefusing();
  await button(page, 'Enviar de novo').click();
  await expect(button(page, /^Aula 1 .*Sincronizada/)).toBeVisible();
  expect(school.record(HERS).data).toEqual(HERS.data);
});

test('a lesson whose day became a holiday is kept, and moved to another date', async ({
  app,
  page,
  school,
}) => {
  school.makeHoliday('c1', FRIDAY, 'Enchente');
  await app.goOnline();
  await openFromBadge(page);
  await expect(page.getByRole('alert')).toContainText('Esta data não é um dia letivo no calendário.');
  await button(page, 'Editar').click();
  await button(page, 'Mudar a data').first().click();
  await button(page, /, 15 de abril,/).click();
  await expect(shown(page, 'passa para 15/04')).toBeVisible();
  await button(page, 'Salvar').click();
  await expect(shown(page, 'Tudo enviado')).toBeVisible();
  expect(school.records('c1', 'lesson').map(({ data }) => data)).toEqual([
    { ...HERS.data, date: '2026-04-15' },
  ]);
});

test('in a period that closed meanwhile it can be read, shared and discarded', async ({
  app,
  page,
  school,
}) => {
  school.closePeriod('c1', 'p2');
  await app.goOnline();
  await openFromBadge(page);
  await expect(shown(page, 'Compartilhe o registro com a secretaria')).toBeVisible();
  await expect(button(page, 'Editar')).toHaveCount(0);
  const { bytes } = await app.sharedFile(() => button(page, 'Compartilhar').click());
  expect(bytes.toString()).toContain('Conteúdo: Ângulos\nAlice Fontoura: Presente\nBernardo Klein: Falta\n');

  await button(page, 'Descartar').click();
  await button(page.getByRole('dialog'), 'Descartar').click();
  await expect(shown(page, 'Tudo enviado')).toBeVisible();
});

test('a conflict shows the differences, and her copy opens as a new edit', async ({ app, page, school }) => {
  const theirs = { ...HERS.data, marks: marksFor(4, { s3: 'justified' }) };
  school.officeEdit({ ...HERS, data: theirs });
  await app.goOnline();
  await openFromBadge(page);
  await expect(page.getByRole('main')).toContainText(
    '2 diferençasBernardo KleinSua cópiaFaltaVersão atualPresenteCecília PratesSua cópiaPresenteVersão atualFalta justificada',
  );
  expect(school.record(HERS).data).toEqual(theirs);

  await button(page, 'Abrir minha cópia').click();
  await markOf(page, 'Cecília Prates', 'Falta justificada').click();
  await button(page, 'Salvar').click();
  await expect(shown(page, 'Tudo enviado')).toBeVisible();
  expect(school.record(HERS).data.marks).toEqual(marksFor(4, { s2: 'absent', s3: 'justified' }));
});

test('the record of a class no longer assigned is kept and flagged until she deletes it', async ({
  app,
  page,
  school,
}) => {
  school.unassign('t1', 'c1');
  await app.goOnline();
  await expect(shown(page, 'é de uma turma que não é mais sua')).toBeVisible();
  await openFromBadge(page);
  await expect(shown(page, 'Bernardo Klein')).toBeVisible();
  await button(page, 'Excluir').click();
  await button(page, 'Descartar').click();
  await expect(shown(page, 'Tudo enviado')).toBeVisible();
  expect(school.record(lessonOn(FRIDAY))).toBeFalsy();

  await app.open('/classes/c1');
  await expect(shown(page, 'Turma não é mais sua')).toBeVisible();
});

test('while the school system is down, it says that it is waiting for it', async ({ app, page, school }) => {
  school.down();
  await app.goOnline();
  await button(page, '1 pendente').click();
  await expect(page.getByRole('heading', { name: 'Aguardando o sistema escolar' })).toBeVisible();
  school.up();
  await expect(shown(page, 'Tudo enviado')).toBeVisible();
  expect(school.record(HERS).data).toEqual(HERS.data);
});
