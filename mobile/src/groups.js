// Grouping for lists and reports. Hermes has no Map.groupBy.

/** Splits items into arrays of those whose `partsOf(item)` are equal, in order of first appearance. */
export function groupsOf(items, partsOf) {
  const groups = new Map();
  for (const item of items) {
    const name = JSON.stringify(partsOf(item));
    if (!groups.has(name)) groups.set(name, []);
    groups.get(name).push(item);
  }
  return [...groups.values()];
}
