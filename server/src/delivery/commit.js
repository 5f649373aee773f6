// The only write to a leased class. Verdicts, records and the class's position commit together or not at all.
import { query } from '../database.js';
import { DatabaseOutageError, LeaseLostError } from '../errors.js';

// Every part joins `leased`, so a holder that has lost a class writes nothing to it. The position is counted
// in the class's locked row: with a sequence, a slow commit could land behind a cursor already given out.
const COMMIT = `
  with leased as (
    update classes set
      position = position + added,
      import_cursor = coalesce("importCursor", import_cursor),
      imported_at = coalesce("importedAt", imported_at),
      lease_holder = case when not :release then lease_holder end,
      lease_until = case when :release then now() else now() + :leaseMs * interval '1 ms' end
    from jsonb_to_recordset(:classes) as given (id text, added int, "importCursor" jsonb, "importedAt" timestamptz)
    where classes.id = any(:classIds) and classes.id = given.id and lease_holder = :holder
    returning classes.id as "classId", position - added as start
  ), stored as (
    insert into records (class_id, kind, key, rev, version, data, size, remote_id, position, updated_at)
    select "classId", kind, key, rev, version, data, size, "remoteId", start + step, now()
    from jsonb_to_recordset(:records) as given ("classId" text, kind text, key text, rev text, version bigint,
      data jsonb, size int, "remoteId" text, step int)
    join leased using ("classId")
    on conflict (class_id, kind, key) do update
    set (rev, version, data, size, remote_id, position, updated_at) = (excluded.rev, excluded.version,
      excluded.data, excluded.size, excluded.remote_id, excluded.position, excluded.updated_at)
  ), updated as (
    update changes set
      status = coalesce(given.status, 'queued'),
      rejection = given.rejection,
      data = case when given.status is null then data end,
      based_on = case when given.status is null then based_on else '[]' end,
      expected_version = coalesce("expectedVersion", expected_version),
      failures = coalesce(given.failures, changes.failures),
      retry_at = coalesce(now() + "retryInMs" * interval '1 ms', retry_at)
    from jsonb_to_recordset(:changes) as given (id text, "classId" text, status text, rejection jsonb,
      "expectedVersion" bigint, failures int, "retryInMs" float)
    join leased using ("classId")
    where changes.id = any(:changeIds) and changes.id = given.id
  )
  select "classId" from leased`;

/** After either of these, what the turn remembers may no longer be what is stored. */
export const endsTheTurn = (error) => error instanceof LeaseLostError || error instanceof DatabaseOutageError;

/**
 * Checks and renews the lease, and stores:
 * - `verdicts`: `{ change, status, rejection?, record? }`;
 * - `updates` to changes that stay queued: `{ change, expectedVersion?, failures?, retryInMs? }`;
 * - `imported` records, and `progress`, a map from class id to `{ importCursor?, importedAt? }`.
 * It lets the lease go if that empties the queue, unless the import has `more` pages.
 */
export async function commit(turn, { verdicts = [], updates = [], imported = [], progress, more }) {
  const { parts, lease } = turn;
  const records = [...imported, ...verdicts.flatMap(({ record }) => record ?? [])];
  const classes = new Map(lease.classes.map(({ id }) => [id, { id, added: 0, ...progress?.get(id) }]));
  const rows = records.map((record) => ({
    ...record,
    size: JSON.stringify(record.data).length,
    step: ++classes.get(record.classId).added,
  }));
  const changes = [...verdicts, ...updates].map(({ change: { id, classId }, record, ...fields }) => {
    return { id, classId, ...fields };
  });
  const release = !more && verdicts.length === turn.queue.length;

  const kept = await query(parts.db, COMMIT, {
    holder: lease.holder,
    leaseMs: parts.timing.leaseMs,
    release,
    classIds: [...classes.keys()],
    classes: JSON.stringify([...classes.values()]),
    records: JSON.stringify(rows),
    changeIds: changes.map(({ id }) => id),
    changes: JSON.stringify(changes),
  });
  if (kept.length < classes.size) throw new LeaseLostError();

  lease.released = release;
  const decided = new Set(verdicts.map(({ change }) => change));
  turn.queue = turn.queue.filter((change) => !decided.has(change));
  for (const { change, ...fields } of updates) Object.assign(change, fields);
  if (turn.queue.length > 0) records.forEach(turn.held.put);
}
