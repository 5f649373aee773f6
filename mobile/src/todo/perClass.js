// Remembers what a search found in each class. One query serves all classes at first; after a save, only that
// class is searched again. A react-query entry per class would cost a query and a redraw for each.

/** Wraps `find(store, classes, today)`, whose items have a `classId` and depend only on `topics` and reference data. */
export function rememberedPerClass(topics, find) {
  const memories = new WeakMap();

  function memoryOf(store) {
    if (!memories.has(store)) {
      const memory = new Map();
      memories.set(store, memory);
      store.subscribe((change) => {
        if (!change.topics.some((topic) => topic === 'reference' || topics.includes(topic))) return;
        for (const classId of change.classIds) memory.delete(classId);
      });
    }
    return memories.get(store);
  }

  return async (store, classes, today) => {
    const memory = memoryOf(store);
    // A note is filed before the search starts, so that a change during the search throws its answer away.
    const notes = classes.map((row) => {
      const asked = JSON.stringify([today, row.periods]);
      if (memory.get(row.id)?.asked !== asked) memory.set(row.id, { asked, row, items: null });
      return memory.get(row.id);
    });
    const blank = notes.filter(({ items }) => !items);
    if (blank.length > 0) {
      const found = await find(
        store,
        blank.map(({ row }) => row),
        today,
      );
      for (const note of blank) note.items = found.filter(({ classId }) => classId === note.row.id);
    }
    return notes.flatMap(({ items }) => items);
  };
}
