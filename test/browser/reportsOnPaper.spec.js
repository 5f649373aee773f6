// The hardest PDFs, laid out by a print engine: our own pagination must agree with it.
import { expect, test } from '@playwright/test';
import { withPaperRule } from '../../mobile/src/device/paper.js';
import { hardPdfs } from '../reports/hardCases.js';

test.use({ isMobile: false });

const describeSheet = (sheets) =>
  sheets.map((sheet) => {
    const [header, footer] = ['header', 'footer'].map((part) => sheet.querySelector(part));
    const gap =
      footer.getBoundingClientRect().top - footer.previousElementSibling.getBoundingClientRect().bottom;
    return { header: header.textContent, signatures: footer.querySelectorAll('.line').length, gap };
  });

test('each sheet is one page, with its heading, number and signature lines, and nothing runs into them', async ({
  page,
}) => {
  for (const [name, { html, landscape }] of Object.entries(hardPdfs())) {
    await page.setContent(withPaperRule(html, landscape));
    const sheets = await page.locator('.sheet').evaluateAll(describeSheet);
    const pdf = await page.pdf({ preferCSSPageSize: true });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g), name).toHaveLength(sheets.length);
    sheets.forEach(({ header, signatures, gap }, index) => {
      const facts = `${index + 1} (de|of) ${sheets.length}.*Wojciechowski.*Fagundes.*7º A/B.*Matemática.*1º trimestre`;
      expect(header, name).toMatch(new RegExp(facts, 's'));
      expect(signatures, name).toBe(2);
      expect(gap, name).toBeGreaterThan(0);
    });
    if (name === 'council') expect(sheets).toHaveLength(1);
  }
});

function hasOnlyWideFonts() {
  const canvas = Object.assign(document.createElement('canvas').getContext('2d'), {
    font: '100px Helvetica, Arial, Roboto, sans-serif',
  });
  return canvas.measureText('0').width > 57;
}

const spilledTexts = (cells) =>
  cells.filter((cell) => cell.scrollWidth > cell.clientWidth).map((cell) => cell.textContent.slice(0, 40));

test('no text is wider than its cell', async ({ page }) => {
  test.skip(await page.evaluate(hasOnlyWideFonts), 'This computer has no font with the widths of a phone’s.');
  for (const [name, { html }] of Object.entries(hardPdfs())) {
    await page.setContent(html);
    expect(await page.locator('td, footer p').evaluateAll(spilledTexts), name).toEqual([]);
  }
});
