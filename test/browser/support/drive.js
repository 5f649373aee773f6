// The whole product in one call, for scripts outside the test runner: benchmarks and screenshots.
import { chromium } from '@playwright/test';
import { startStack } from '../../support/stack.js';
import { attachApp } from './app.js';
import { launchOptions, PHONE } from './chromium.js';

export { buildWebExport } from './webExport.js';

// A world laid out around "today" must agree with the browser on what day it is.
process.env.TZ = PHONE.timezoneId;

/** Starts a stack and a phone, runs `script`, and ends them. Other options go to Playwright's context. */
export async function driveApp({ world, timing, ...phone }, script) {
  const started = [];
  const keep = (part) => started.unshift(part) && part;
  try {
    const stack = keep(await startStack({ world, timing }));
    // A temporary profile on disk. Without one, each page that SQLite reads or writes is a call to another process.
    const browser = keep(
      await chromium.launchPersistentContext('', { ...launchOptions(), ...PHONE, ...phone }),
    );
    const [page] = browser.pages();
    const app = keep(await attachApp(page, { world, serverUrl: stack.server.url }));
    try {
      return await script({ app, page, stack, school: stack.school, world });
    } finally {
      for (const error of app.errors) console.error(`Error in the page: ${error}`);
      if (app.errors.length > 0) process.exitCode = 1;
    }
  } finally {
    for (const part of started) await part.close();
  }
}
