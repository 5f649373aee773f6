// The teachers who have data on this phone. At most one of them is signed in.
import { putCursors } from './held.js';

/** Another teacher's rows stay as they are, for when she signs in again. */
export const admitTeacher = (database, { id, networkId, name, sessionExpiresAt }) =>
  database.transaction(async (connection) => {
    await connection.run('UPDATE teachers SET signed_in = 0');
    await connection.run(
      `INSERT INTO teachers (id, network_id, name, session_expires_at, signed_in) VALUES (?, ?, ?, ?, 1)
       ON CONFLICT DO UPDATE SET network_id = excluded.network_id, name = excluded.name,
         session_expires_at = excluded.session_expires_at, signed_in = 1`,
      [id, networkId, name, sessionExpiresAt],
    );
  });

export async function readSignedInTeacher(database) {
  const [teacher = null] = await database.enqueue((connection) =>
    connection.all(
      `SELECT id, network_id AS networkId, name, session_expires_at AS sessionExpiresAt
       FROM teachers WHERE signed_in = 1`,
    ),
  );
  return teacher;
}

/** Every other row of hers goes with this one. */
export const removeTeacher = (database, id) =>
  database.transaction((connection) => connection.run('DELETE FROM teachers WHERE id = ?', [id]));

/** Deleted rows would otherwise linger in the write-ahead log. */
export const eraseDeleted = (database) =>
  database.enqueue((connection) => connection.exec('PRAGMA wal_checkpoint(TRUNCATE)'));

const WITHOUT_CURSOR = `classes WHERE teacher_id = $teacher
  AND id NOT IN (SELECT class_id FROM cursors WHERE teacher_id = $teacher)`;

/** `ready`: the first sync has finished. `behind`: a class has not been pulled yet. */
export async function readSyncMarks(store) {
  const [row] = await store.all(
    `SELECT ready, reference_tag, EXISTS (SELECT 1 FROM ${WITHOUT_CURSOR}) AS behind
     FROM teachers WHERE id = $teacher`,
  );
  return { ready: row.ready === 1, behind: row.behind === 1, referenceTag: row.reference_tag };
}

/** Ends a sync that pulled everything. A class that the server left out has no records. */
export const markCaughtUp = (store) =>
  store.write(async (tx) => {
    await tx.run('UPDATE teachers SET ready = 1 WHERE id = $teacher');
    const empty = await tx.all(`SELECT id AS classId FROM ${WITHOUT_CURSOR}`);
    await putCursors(tx, empty);
    for (const { classId } of empty) tx.touch('reference', classId);
  });
