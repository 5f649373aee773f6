// Signing in and out, and what the app does when the session or the server is gone.
import { aprilWorld, FRIDAY, FRIDAY_NIGHT, lessonOn } from './support/april.js';
import { expect, test } from './support/fixtures.js';
import { button, goBack, markOf, openRollCall, saveRollCall, shown } from './support/screens.js';

test.use({ world: aprilWorld() });
test.beforeEach(({ page }) => page.clock.setSystemTime(FRIDAY_NIGHT));

test.describe('in English', () => {
  test.use({ locale: 'en-US' });

  test('Acceptance 2: an account with no classes says so', async ({ app, page, world }) => {
    await app.signIn(world.teachers[2]);
    await expect(shown(page, 'No classes are assigned to you for the current school year.')).toBeVisible();

    await button(page, 'Settings').click();
    await page.getByRole('tab', { name: 'Português' }).click();
    await expect(page.getByRole('heading', { name: 'Configurações' })).toBeVisible();
    await app.restart();
    await expect(shown(page, 'Nenhuma turma está atribuída a você neste ano letivo.')).toBeVisible();
  });

  test('Acceptance 11: sign-out warns of two pending records, and cancelling keeps them', async ({
    app,
    page,
    school,
  }) => {
    await app.signIn();
    await app.goOffline();
    await openRollCall(page);
    await saveRollCall(page);
    await button(page, 'Roll call').click();
    await saveRollCall(page);
    await goBack(page);

    await button(page, 'Settings').click();
    await button(page, 'Sign out').click();
    await expect(page.getByRole('dialog')).toContainText('Unsent records will be lost.2 pending records');
    await button(page, 'Cancel').click();
    await goBack(page);
    await expect(button(page, '2 pending')).toBeVisible();

    await button(page, 'Settings').click();
    await button(page, 'Sign out').click();
    await button(page, 'Sign out anyway').click();
    await expect(shown(page, 'You are offline. Connect to sign in.')).toBeVisible();
    await app.goOnline();
    await app.signIn();
    await expect(button(page, 'Up to date')).toBeVisible();
    expect(school.records('c1', 'lesson')).toEqual([]);
  });
});

test('sign-in says what is wrong, and keeps what she typed', async ({ app, page, school, world }) => {
  await app.open();
  await button(page, 'Entrar').click();
  await expect(page.getByRole('alert')).toHaveText(['Digite o seu usuário.', 'Digite a sua senha.']);

  await page.getByLabel('Usuário').fill(' ana ');
  await page.getByLabel('Senha').fill('errada');
  await button(page, 'Entrar').click();
  await expect(page.getByRole('alert')).toHaveText('Usuário ou senha incorretos.');

  school.down();
  await page.getByLabel('Senha').fill(world.teachers[0].password);
  await button(page, 'Entrar').click();
  await expect(page.getByRole('alert')).toContainText('O sistema escolar não está respondendo.');

  school.up();
  await page.getByLabel('Senha').press('Enter');
  await expect(button(page, /^Turma 101 · Matemática 1º ano · Manhã/)).toBeVisible();
});

test('a first sync that is cut says so, and goes on', async ({ app, page }) => {
  await page.route('**/sync/**', (route) => route.abort());
  await app.signIn(undefined, { waitForSync: false });
  await expect(shown(page, 'O download das turmas foi interrompido')).toBeVisible();
  await expect(shown(page, 'Nenhuma turma')).toHaveCount(0);
  await page.unroute('**/sync/**');
  await app.restart();
  await expect(button(page, /^Turma 101 · .*Sincronizada$/)).toBeVisible();
});

test('pending work outlives a restart with no server, and an expired session', async ({
  app,
  page,
  school,
  stack,
  world,
}) => {
  await app.signIn();
  await app.cutServer();
  await openRollCall(page);
  await markOf(page, 'Alice Fontoura', 'Falta').click();
  await saveRollCall(page);

  await app.restart();
  await expect(shown(page, 'Tudo fica salvo neste aparelho.')).toBeVisible();
  await expect(button(page, '1 pendente')).toBeVisible();

  await stack.restartServer({ now: () => new Date(Date.now() + 400 * 86_400_000) });
  await app.goOnline();
  await button(page, 'Entrar de novo').click();
  await page.getByLabel('Usuário').fill('ana');
  await page.getByLabel('Senha').fill(world.teachers[0].password);
  await button(page, 'Entrar').click();
  await expect(button(page, 'Em dia')).toBeVisible();
  expect(school.record(lessonOn(FRIDAY)).data.marks.s1).toBe('absent');
});

test('a colleague who signs in after her sees none of her work, and is asked before leaving with no server', async ({
  app,
  page,
  stack,
  world,
}) => {
  await app.signIn();
  await app.cutServer();
  await openRollCall(page);
  await saveRollCall(page);
  await goBack(page);
  await expect(shown(page, 'falta a aula 2')).toBeVisible();

  await stack.restartServer({ now: () => new Date(Date.now() + 400 * 86_400_000) });
  await app.goOnline();
  await button(page, 'Entrar de novo').click();
  await app.signIn(world.teachers[1]);
  await expect(button(page, /^Turma 101 · .*Sincronizada$/)).toBeVisible();
  await expect(page.getByText('falta a aula 2')).toHaveCount(0);

  await app.cutServer();
  await button(page, 'Configurações').click();
  await button(page, 'Sincronizar agora').click();
  await expect(shown(page, 'Tudo fica salvo neste aparelho.')).toBeVisible();
  await button(page, 'Sair').click();
  await expect(page.getByRole('dialog')).toContainText('Não há conexão com o servidor');
});

test('a screen that crashes shows a way back', async ({ app, page }) => {
  await app.signIn();
  await button(page, /^Turma 101 · .*ano/).click();
  await page.evaluate(() => {
    const { padEnd } = String.prototype;
    // Every number is formatted through this, so the class's rules cannot be drawn.
    // eslint-disable-next-line no-extend-native
    String.prototype.padEnd = function (...args) {
      if (!window.mended) throw new Error('Broken on purpose');
      return padEnd.apply(this, args);
    };
  });
  await button(page, /^Regras da turma/).click();
  await expect(shown(page, 'Algo deu errado nesta tela')).toBeVisible();
  await expect.poll(() => app.errors.length).toBeGreaterThan(0);

  await page.evaluate(() => (window.mended = true));
  await button(page, 'Voltar às turmas').click();
  await openRollCall(page);
  await expect(markOf(page, 'Alice Fontoura', 'Presente')).toBeChecked();
  app.errors.length = 0;
});
