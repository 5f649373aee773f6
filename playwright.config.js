// Browser tests: the production web export in Chromium, against the real server on PostgreSQL.
import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { leanLaunchOptions, PHONE } from './test/browser/support/chromium.js';

// Specs lay their worlds out around "today", and must agree with the browser on what day it is.
process.env.TZ = PHONE.timezoneId;

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.js',
  globalSetup: './test/browser/support/globalSetup.js',
  fullyParallel: true,
  // Each worker runs a server with a pool of its own; more would use up PostgreSQL's connections.
  workers: Math.min(availableParallelism(), 4),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: { ...PHONE, launchOptions: leanLaunchOptions(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
