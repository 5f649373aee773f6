// What is particular to the browser preview.
import { expect, test } from './support/fixtures.js';

const classesTitle = (page) => page.getByRole('heading', { name: 'Turmas', exact: true });

test('a second tab says that the app is open in another, and takes over once that closes', async ({
  app,
  page,
  context,
}) => {
  await app.signIn();
  const second = await context.newPage();
  await second.goto(app.url);
  await expect(second.getByText('já está aberta em outra aba')).toBeVisible();

  await page.close();
  await second.getByRole('button', { name: 'Tentar de novo' }).click();
  await expect(classesTitle(second)).toBeVisible();
});

test('the app calls no address but its own, NetInfo included', async ({ app, context }) => {
  const called = [];
  context.on('request', (request) => called.push(request.url()));
  await app.signIn();
  expect(called).toContain(`${app.url}/api/health`);
  expect(called.filter((url) => !url.startsWith(`${app.url}/`))).toEqual([]);
});

test('each phone of a test has storage and a connection of its own', async ({ app, newPhone, world }) => {
  await app.signIn();
  await app.goOffline();
  await app.restart();

  const other = await newPhone();
  await other.signIn(world.teachers[2]);
  await expect(other.page.getByText('Nenhuma turma está atribuída')).toBeVisible();
  await expect(app.page.getByText('Sem internet.')).toBeVisible();
});
