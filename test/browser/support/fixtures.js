// Playwright's `test`, with a school system, server, database and phone of each test's own.
import { test as base, expect } from '@playwright/test';
import { smallWorld } from '../../../dev/sample/index.js';
import { startStack } from '../../support/stack.js';
import { attachApp } from './app.js';

export { expect };

export const test = base.extend({
  /** What the school system holds. Set it with `test.use({ world })`. */
  world: [smallWorld(), { option: true }],
  timing: [undefined, { option: true }],

  async stack({ world, timing }, provide) {
    // A copy, so that closing a period in one test does not close it for the next.
    const stack = await startStack({ world: structuredClone(world), timing });
    await provide(stack);
    await stack.close();
  },

  school: ({ stack }, provide) => provide(stack.school),

  /** `await newPhone()` gives one more app, with storage of its own, on the same server. */
  async newPhone({ browser, stack, world }, provide) {
    const apps = [];
    const contexts = [];
    async function newPage() {
      contexts.push(await browser.newContext());
      return contexts.at(-1).newPage();
    }
    await provide(async (page) => {
      apps.push(await attachApp(page ?? (await newPage()), { world, serverUrl: stack.server.url }));
      return apps.at(-1);
    });
    const errors = apps.flatMap((app) => app.errors);
    await Promise.all([...contexts, ...apps].map((part) => part.close()));
    expect(errors, 'errors in the page').toEqual([]);
  },

  app: async ({ newPhone, page }, provide) => provide(await newPhone(page)),
});
