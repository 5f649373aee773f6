// Finds the installed Chromium (none is downloaded), and says how to start it as a teacher's phone.
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(names) {
  const folders = process.env.PATH.split(delimiter);
  const onPath = names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
  const found = process.env.CHROMIUM_PATH ?? onPath;
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its program.');
  return found;
}

// Chromium reads only the last --disable-features, so this repeats what matters here of Playwright's own list.
const DISABLED_FEATURES = [
  // The address bar's popups are web pages, which each new window loads even when headless: two seconds of CPU.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // These upset Playwright's navigation, input and closing of contexts.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'PaintHolding',
  'DestroyProfileOnBrowserClose',
  // These call other hosts.
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

const ARGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  `--disable-features=${DISABLED_FEATURES.join()}`,
];

export const launchOptions = () => ({ executablePath: findChromium(NAMES), args: ARGS });

/**
 * For specs, and not for timings. The headless shell, where installed, is the same engine with no browser around it,
 * and a page that lives for seconds does not repay V8's optimizing compilers.
 */
export const leanLaunchOptions = () => ({
  executablePath: findChromium(['chromium-headless-shell', ...NAMES]),
  args: [...ARGS, '--js-flags=--disable-optimizing-compilers'],
});

export const launchChromium = () => chromium.launch(launchOptions());

export const PHONE = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'pt-BR',
  timezoneId: 'America/Sao_Paulo',
};
