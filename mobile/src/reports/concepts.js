// A concept may be a phrase. In a phone's table and chart it goes by its initials, as CSA does on paper.

const LONGEST_WHOLE = 12;
// As many as fit under a chart at 320 dp.
const LETTERS_ACROSS = 44;

const initialsOf = (concept) =>
  concept
    .trim()
    .split(/\s+/)
    .filter((word, index) => index === 0 || !/^(d[aeo]s?|e)$/i.test(word))
    .map(([letter = '']) => letter.toUpperCase())
    .join('');

/** A Map from each concept to a short name of its own. Empty where they fit as they are. */
export function shortConcepts({ form, concepts }) {
  const longest = Math.max(0, ...concepts.map(({ length }) => length));
  const fit = longest <= LONGEST_WHOLE && (longest + 1) * concepts.length <= LETTERS_ACROSS;
  if (form !== 'concept' || fit) return new Map();
  const all = concepts.map(initialsOf);
  const isShared = (initials) => all.indexOf(initials) !== all.lastIndexOf(initials);
  return new Map(
    all.map((initials, n) => [concepts[n], isShared(initials) ? `${initials}${n + 1}` : initials]),
  );
}

/** Any other text stays as it is. */
export const shortConcept = (rule, text) =>
  (rule.form === 'concept' && shortConcepts(rule).get(text)) || text;
