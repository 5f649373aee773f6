// The records that a stand-in holds: a version for each, and each class's in the order last written.

export function createLedger() {
  const classes = new Map();
  let created = 0;

  function classOf(classId) {
    if (!classes.has(classId)) classes.set(classId, { position: 0, rows: new Map() });
    return classes.get(classId);
  }

  const find = ({ classId, kind, key }) => classOf(classId).rows.get(`${kind} ${key}`)?.record ?? null;

  const all = (classId, kind) =>
    Array.from(classOf(classId).rows.values(), (row) => row.record).filter(
      (record) => !kind || record.kind === kind,
    );

  return {
    find,
    all,

    /** One class's records, as core's checkChange reads them. */
    heldIn: (classId) => ({
      get: (kind, key) => find({ classId, kind, key })?.data ?? null,
      all: (kind) => all(classId, kind).flatMap((record) => record.data ?? []),
    }),

    put({ classId, kind, key, data }, extra) {
      const { version, remoteId } = find({ classId, kind, key }) ?? { version: 0, remoteId: `R${++created}` };
      const record = { kind, key, version: version + 1, data, remoteId, ...extra };
      const held = classOf(classId);
      // A Map keeps the place of a key that is set again; paging needs it at the end.
      held.rows.delete(`${kind} ${key}`);
      held.rows.set(`${kind} ${key}`, { position: ++held.position, record });
      return record;
    },

    page(classId, cursor, size) {
      const { position, rows } = classOf(classId);
      // A cursor that this ledger never gave starts from nothing, so that it hides no record.
      const after = Number(cursor) <= position ? Number(cursor) : 0;
      const newer = after === position ? [] : [...rows.values()].filter((row) => row.position > after);
      const page = newer.slice(0, size);
      return {
        classId,
        records: page.map((row) => row.record),
        cursor: String(page.at(-1)?.position ?? position),
        more: newer.length > size,
      };
    },
  };
}
