// HTML that escapes by construction: whatever is put into the `markup` tag is text, unless the tag made it.

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function sourceOf(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(sourceOf).join('');
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** A template tag. The HTML is the result's `source`. */
export const markup = (parts, ...values) =>
  new Markup(values.reduce((source, value, index) => source + sourceOf(value) + parts[index + 1], parts[0]));
