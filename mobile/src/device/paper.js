// The sheet that every PDF is printed on: A4 with 10 mm margins, in points.
const [SHORT_SIDE, LONG_SIDE, MARGIN] = [595, 842, 28];

export const paperSize = (landscape) =>
  landscape ? { width: LONG_SIDE, height: SHORT_SIDE } : { width: SHORT_SIDE, height: LONG_SIDE };

/** For iOS, which takes its margins as an option. */
export const PAPER_MARGINS = { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN };

/** For Android and browsers, which take theirs from the page's CSS. */
export function withPaperRule(html, landscape) {
  const rule = `@page { size: A4 ${landscape ? 'landscape' : 'portrait'}; margin: ${MARGIN}pt; }`;
  return html.replace(/<\/head>|$/, `<style>${rule}</style>$&`);
}
