// Ruled tables whose every height is known before printing. All sizes are whole CSS pixels, which no engine rounds.
import { linesOf, widestWord } from './lines.js';
import { markup } from './markup.js';

export const RULE = 1;

// Android's WebView enlarges text under 8 px.
export const TYPES = {
  roomy: { name: 'roomy', fontSize: 11, lineHeight: 14, padX: 4, padY: 3 },
  compact: { name: 'compact', fontSize: 10, lineHeight: 12, padX: 3, padY: 1 },
  dense: { name: 'dense', fontSize: 10, lineHeight: 13, padX: 3, padY: 0 },
};

export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** Columns without a `width` share what the others leave. */
export function widthsOf(columns, total) {
  const free = columns.filter(({ width }) => !width).length;
  const share = Math.floor((total - RULE - sum(columns.map(({ width }) => width ?? 0))) / free);
  return columns.map((column) => ({ ...column, width: column.width ?? share }));
}

/** The width of a column in which no word of these texts is broken, even in bold. */
export function widthFor(typeName, texts) {
  const { fontSize, padX } = TYPES[typeName];
  return widestWord(texts.join(' '), { fontSize, bold: true }) + 2 * padX + RULE;
}

export const heightOf = (type, lines) => lines * type.lineHeight + 2 * type.padY + RULE;

export const rowOf = (type, cells) => ({
  cells,
  height: heightOf(type, Math.max(1, ...cells.map(({ lines, label }) => lines.length + (label ? 1 : 0)))),
});

/** Breaks each cell's text into lines. `look` holds what all the row's cells have in common. */
export function measureRow({ type, columns }, cells, look) {
  let next = 0;
  const measure = (given) => {
    const cell = {
      align: columns[next].align,
      span: 1,
      ...look,
      ...(given?.text === undefined ? { text: given ?? '' } : given),
    };
    const spanned = columns.slice(next, next + cell.span);
    next += cell.span;
    const padding = cell.align === 'center' ? 0 : 2 * type.padX;
    const width = sum(spanned.map((column) => column.width)) - padding - RULE;
    cell.lines = linesOf(String(cell.text), { width, fontSize: type.fontSize, bold: cell.bold });
    return cell;
  };
  return rowOf(type, cells.map(measure));
}

function cellMarkup({ lines, label, span, align, bold, shaded }) {
  const looks = [align, bold && 'bold', shaded && 'shaded'].filter(Boolean).join(' ');
  return markup`<td colspan="${span}" class="${looks}">${label ? markup`<small>${label}</small>` : ''}${lines.join('\n')}</td>`;
}

const rowsMarkup = (rows) => rows.map(({ cells }) => markup`<tr>${cells.map(cellMarkup)}</tr>`);

export function gridMarkup({ type, columns, head = [], rows }) {
  const widths = columns.map(({ width }) => width);
  return markup`<table class="${type.name}" style="width:${sum(widths)}px">
<colgroup>${widths.map((width) => markup`<col style="width:${width}px">`)}</colgroup>
<thead>${rowsMarkup(head)}</thead><tbody>${rowsMarkup(rows)}</tbody></table>`;
}

const typeStyle = ({ name, fontSize, lineHeight, padX, padY }) =>
  markup`.${name} td { font-size: ${fontSize}px; line-height: ${lineHeight}px; height: ${lineHeight}px; padding: ${padY}px ${padX}px; }`;

export const GRID_STYLE = markup`
table { table-layout: fixed; border-collapse: collapse; }
td { border: ${RULE}px solid #444; vertical-align: top; white-space: pre; }
thead td { vertical-align: middle; }
small { display: block; font-size: 8px; font-weight: normal; text-transform: uppercase; }
table tr td.center { text-align: center; padding-left: 0; padding-right: 0; }
.right { text-align: right; }
.bold { font-weight: bold; }
.shaded { background: #e4e4e4; }
${Object.values(TYPES).map(typeStyle)}`;
