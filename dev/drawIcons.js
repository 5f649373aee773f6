// Renders mobile/assets/mark.svg into the app's icons. Run `node dev/drawIcons.js` after changing the mark.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { launchChromium } from '../test/browser/support/chromium.js';

const ASSETS = fileURLToPath(new URL('../mobile/assets/', import.meta.url));
const NAVY = '#17365F';

// `share` is how much of the side the mark takes. Android masks an adaptive icon to a circle of 61%, and
// the splash to one of 67%: a larger mark would lose its corners.
const ICONS = [
  { name: 'icon', side: 1024, share: 0.64, ground: NAVY },
  { name: 'adaptive-icon', side: 1024, share: 0.46 },
  { name: 'splash', side: 1024, share: 0.56 },
  { name: 'logo', side: 288, share: 1 },
  { name: 'favicon', side: 48, share: 0.78, ground: NAVY, corner: '22%' },
];

const mark = await readFile(`${ASSETS}mark.svg`, 'utf8');
const browser = await launchChromium();
for (const { name, side, share, ground = 'none', corner = 0 } of ICONS) {
  const page = await browser.newPage({ viewport: { width: side, height: side } });
  await page.setContent(`
    <style>
      main { position: fixed; inset: 0; display: grid; place-items: center; }
      main { background: ${ground}; border-radius: ${corner}; }
      svg { width: ${share * side}px; }
    </style>
    <main>${mark}</main>`);
  await page.screenshot({ path: `${ASSETS}${name}.png`, omitBackground: true });
}
await browser.close();
