// Deals tables out over pages. A row is never cut, unless it is taller than a whole page.
import { heightOf, measureRow, rowOf, RULE, sum, TYPES, widthsOf } from './grid.js';
import { linesOf } from './lines.js';

export const CAPTION = { fontSize: 12, lineHeight: 18, bold: true };
export const GAP = 6;

const HEAD = { bold: true, shaded: true };
// In lines.
const SHORT_CELL = 6;

function measureSection({ title, type = 'roomy', columns, above = [], rows, newPage }, width) {
  const grid = { type: TYPES[type], columns: widthsOf(columns, width) };
  const titles = columns.some((column) => column.title) ? [columns.map((column) => column.title)] : [];
  const head = [...above, ...titles].map((cells) => measureRow(grid, cells, HEAD));
  const caption = title ? linesOf(title, { ...CAPTION, width }) : [];
  const lead = GAP + RULE + caption.length * CAPTION.lineHeight + sum(head.map(({ height }) => height));
  return { ...grid, caption, head, lead, newPage, rows: rows.map((cells) => measureRow(grid, cells)) };
}

/** The part of a row that fits in `room`, and the rest, which repeats the short cells that say whose it is. */
function cutRow(type, { cells }, room, continued) {
  const count = Math.max(2, Math.floor((room - heightOf(type, 0)) / type.lineHeight));
  const part = (linesIn) =>
    rowOf(
      type,
      cells.map((cell) => ({ ...cell, lines: linesIn(cell.lines) })),
    );
  const rest = (lines) => {
    if (lines.length > count) return [continued, ...lines.slice(count)];
    return lines.length <= SHORT_CELL ? lines : [];
  };
  return [part((lines) => lines.slice(0, count)), part(rest)];
}

/** Gives the pages, each a list of tables that together are at most `height` tall. */
export function paginate(sections, { width, height, continued }) {
  const pages = [[]];
  let room = height;
  let open = null;

  function turnPage() {
    if (pages.at(-1).length > 0) pages.push([]);
    [room, open] = [height, null];
  }

  for (const section of sections.map((each) => measureSection(each, width))) {
    const roomForRows = () => (open ? room : room - section.lead);
    const leastPart = heightOf(section.type, SHORT_CELL);
    const put = (row) => {
      room = roomForRows() - row.height;
      if (!open) pages.at(-1).push((open = { ...section, rows: [] }));
      open.rows.push(row);
    };

    open = null;
    if (section.newPage) turnPage();
    for (let row of section.rows) {
      const needed = row.height > height - section.lead ? leastPart : row.height;
      if (needed > roomForRows()) turnPage();
      while (row.height > Math.max(roomForRows(), leastPart)) {
        const [first, rest] = cutRow(section.type, row, roomForRows(), continued);
        put(first);
        turnPage();
        row = rest;
      }
      put(row);
    }
  }
  return pages;
}
