// One phone running the app: what a teacher does to the phone itself, rather than on a screen.
import { readFile } from 'node:fs/promises';
import { lastSyncKey } from '../../../mobile/src/sync/workspace.js';
import { serveWebExport } from './webExport.js';

const CRASH_REPORT = 'Crash report:';

export async function attachApp(page, { world, serverUrl }) {
  const site = await serveWebExport(serverUrl);
  const password = page.getByLabel(/^(Senha|Password)$/);
  let offline = false;
  let reachable = true;

  // A test that causes a crash on purpose takes it out of this list.
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (line) => line.text().startsWith(CRASH_REPORT) && errors.push(line.text()));

  // Where there is a navigator.connection, NetInfo listens only to that, and it tells of going offline only if its
  // estimate of the speed happens to change too. Without one, as in Safari, NetInfo follows the window's events.
  await page.context().addInitScript(() => delete Navigator.prototype.connection);

  async function applyConnection() {
    site.setReachable(reachable && !offline);
    await page.context().setOffline(offline);
  }

  /** Starts the app afresh with its storage kept. A browser, unlike a phone, needs a network to load it. */
  async function open(path = '/') {
    await page.context().setOffline(false);
    await page.goto(site.url + path, { waitUntil: offline ? 'networkidle' : 'load' });
    await page.getByRole('button').first().waitFor();
    await applyConnection();
  }

  return {
    page,
    url: site.url,
    errors,
    open,
    restart: open,
    close: site.close,

    /** Signs in through the form, as the world's first teacher by default, and waits for the first sync. */
    async signIn(teacher = world.teachers[0], { waitForSync = true } = {}) {
      if (!page.url().startsWith(site.url)) await open();
      await page.getByLabel(/^(Usuário|Username)/).fill(teacher.username);
      await password.fill(teacher.password);
      await page.getByRole('button', { name: /^(Entrar|Sign in)$/ }).click();
      await page.getByRole('heading', { name: /^(Turmas|Classes)$/ }).waitFor();
      if (waitForSync)
        await page.waitForFunction((key) => localStorage.getItem(key), lastSyncKey(teacher.id));
    },

    /** Airplane mode. */
    async goOffline() {
      offline = true;
      await applyConnection();
    },

    /** The phone has a signal, but nothing reaches the server. */
    async cutServer() {
      reachable = false;
      await applyConnection();
    },

    /** Undoes both, as a connection that comes back: the app hears of it and syncs. */
    async goOnline() {
      await page.context().setOffline(true);
      await page.waitForFunction(() => !navigator.onLine);
      [offline, reachable] = [false, true];
      await applyConnection();
    },

    /** Runs `action`, and gives the file that it sends to the share sheet. */
    async sharedFile(action) {
      const [download] = await Promise.all([page.waitForEvent('download'), action()]);
      return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
    },

    /** Runs `action`, and gives the name and HTML of the PDF that it sends to the share sheet. */
    async sharedPdf(action) {
      const frame = page.locator('#print-frame[title]');
      await frame.evaluateAll((earlier) => earlier.forEach((element) => element.remove()));
      await action();
      return frame.evaluate(({ title, contentDocument }) => ({
        name: title,
        html: `<!DOCTYPE html>${contentDocument.documentElement.outerHTML}`,
      }));
    },
  };
}
