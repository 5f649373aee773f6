// Checks that hold for any screen.
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { LANGUAGES } from '../../../mobile/src/i18n/index.js';

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page })
    .exclude('#print-frame')
    .options({ resultTypes: ['violations'] })
    .analyze();
  expect
    .soft(
      violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      page.url(),
    )
    .toEqual([]);
}

// A missing text shows as its key, and a missing value as its blank or as JavaScript's word for nothing.
const UNWORDED = new RegExp(
  `\\b(${Object.keys(LANGUAGES.pt).join('|')})\\.[a-z]\\w+|{{|undefined|NaN|\\bnull\\b|\\[object`,
);

export async function expectWorded(page) {
  expect.soft(await page.locator('body').ariaSnapshot(), page.url()).not.toMatch(UNWORDED);
}
