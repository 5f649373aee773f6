// The page frame of every PDF. The phones' print engines repeat no heading and number no page, so each sheet is
// laid out here, whole, at a fixed size.
import { PAPER_MARGINS, paperSize } from '../../device/paper.js';
import { dotted } from '../../i18n/format.js';
import { fileName } from '../fileName.js';
import { GRID_STYLE, gridMarkup, measureRow, RULE, sum, TYPES, widthsOf } from './grid.js';
import { linesOf } from './lines.js';
import { markup } from './markup.js';
import { CAPTION, GAP, paginate } from './paginate.js';

const PIXELS_PER_POINT = 96 / 72;
// A sheet one pixel too tall for an engine's page would be followed by an empty one.
const HEIGHT_USED = 0.98;
const TITLE = { fontSize: 15, lineHeight: 22, bold: true };
const NOTE = { fontSize: 9, lineHeight: 12 };
// For the summary and the page number.
const CORNER_WIDTH = 340;
const [LABEL_WIDTH, LETTERS_UNDER_A_LABEL] = [124, 18];
const SIGNING_HEIGHT = 44;

// WebKit prints a pixel larger than Chromium does, then shrinks a wide page to fit: a fixed width makes them agree.
function sheetSize(landscape) {
  const { width, height } = paperSize(landscape);
  const { top, right, bottom, left } = PAPER_MARGINS;
  return {
    width: Math.floor((width - left - right) * PIXELS_PER_POINT),
    height: Math.floor((height - top - bottom) * PIXELS_PER_POINT * HEIGHT_USED),
  };
}

/** Each has room for its label, and a share of the rest by the length of its text. */
function factColumns(facts, width) {
  const needs = facts.map(({ text }) => Math.min(Math.max(text.length - LETTERS_UNDER_A_LABEL, 1), 30));
  const share = (width - facts.length * LABEL_WIDTH) / sum(needs);
  const others = needs.slice(1).map((need) => ({ width: LABEL_WIDTH + Math.floor(need * share) }));
  return widthsOf([{}, ...others], width);
}

function factGrids({ t }, { classroom, teacher, period, landscape }, width) {
  const fact = (name, text) => ({ label: t(`reports.pdf.${name}`), text, bold: true });
  const shift = t(`common.shift.${classroom.shift}`);
  const who = [fact('school', classroom.school.name), fact('teacher', teacher.name)];
  const what = [
    fact('class', dotted(classroom.name, classroom.grade, shift, classroom.schoolYear)),
    fact('component', classroom.component.name),
    fact('period', period),
  ];
  return (landscape ? [[...who, ...what]] : [who, what]).map((facts) => {
    const grid = { type: landscape ? TYPES.compact : TYPES.roomy, columns: factColumns(facts, width) };
    return { ...grid, rows: [measureRow(grid, facts)] };
  });
}

const textStyle = ({ fontSize, lineHeight }) =>
  markup`font-size: ${fontSize}px; line-height: ${lineHeight}px;`;

const styleFor = ({ width, height }) => markup`
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: #000; background: #fff; font-family: Helvetica, Arial, Roboto, sans-serif; }
h1, h2, p { margin: 0; white-space: pre; }
h1 { ${textStyle(TITLE)} }
h2 { ${textStyle(CAPTION)} }
section { padding-top: ${GAP}px; }
header table + table { margin-top: -${RULE}px; }
footer { position: absolute; left: 0; right: 0; bottom: 0; ${textStyle(NOTE)} }
.sheet { position: relative; width: ${width}px; height: ${height}px; page-break-inside: avoid; }
.sheet + .sheet { page-break-before: always; }
.number { position: absolute; top: 0; right: 0; font-size: 11px; line-height: ${TITLE.lineHeight}px; }
.signing { position: relative; height: ${SIGNING_HEIGHT}px; }
.signing p { position: absolute; bottom: 0; }
.line { width: 33%; border-top: ${RULE}px solid #000; text-align: center; }
.teacher { right: 37%; }
.coordinator { right: 0; }
${GRID_STYLE}`;

const sectionMarkup = (grid) =>
  markup`<section>${grid.caption.length > 0 ? markup`<h2>${grid.caption.join('\n')}</h2>` : ''}${gridMarkup(grid)}</section>`;

/**
 * Gives what `files.sharePdf` takes. `names` begin the file's name, `period` is a text, a short `summary` goes by
 * the page number, `legend` lists notes for the foot, and `unsent` adds the warning about records not yet synced.
 * - A section: `{ title?, columns, rows, above?, type?, newPage? }`; one without rows is left out. `above`
 *   holds rows over the columns' titles, and `type` is roomy, compact or dense.
 * - A column: `{ title?, width?, align? }`, in pixels, of which an upright sheet has 718.
 * - A cell: a text of any length, or `{ text, bold?, shaded?, align?, span? }`. It is never read as HTML.
 */
export function pdfDocument(texts, content) {
  const { t, format } = texts;
  const { title, names, today, sections, legend = [], unsent = false, landscape = false } = content;
  const { width, height } = sheetSize(landscape);
  const titleLines = linesOf(title, { ...TITLE, width: width - CORNER_WIDTH });
  const facts = factGrids(texts, content, width);
  const notes = legend.filter(Boolean).flatMap((note) => linesOf(note, { ...NOTE, width }));
  const warning = unsent ? linesOf(t('reports.pdf.unsent'), { ...NOTE, width, bold: true }) : [];
  const above = titleLines.length * TITLE.lineHeight + RULE + sum(facts.map(({ rows }) => rows[0].height));
  const below = GAP + (notes.length + warning.length) * NOTE.lineHeight + SIGNING_HEIGHT;
  const pages = paginate(sections, {
    width,
    height: height - above - below,
    continued: t('reports.pdf.continued'),
  });

  const sheet = (grids, index) => markup`<div class="sheet">
<header><h1>${titleLines.join('\n')}</h1>
<p class="number">${dotted(content.summary, t('reports.pdf.page', { page: index + 1, pages: pages.length }))}</p>${facts.map(gridMarkup)}</header>
${grids.map(sectionMarkup)}
<footer><p>${notes.join('\n')}</p><p class="bold">${warning.join('\n')}</p>
<div class="signing"><p>${t('reports.pdf.issued', { date: format.date(today) })}</p>
<p class="line teacher">${t('reports.pdf.teacherSigns')}</p>
<p class="line coordinator">${t('reports.pdf.coordinatorSigns')}</p></div></footer></div>`;

  const page = markup`<!DOCTYPE html><html lang="${texts.language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=${width}"><title>${title}</title>
<style>${styleFor({ width, height })}</style></head><body>${pages.map(sheet)}</body></html>`;
  return { name: fileName(names, today, 'pdf'), html: page.source, landscape, title };
}
