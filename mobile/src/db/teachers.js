// The teachers who have data on this phone. At most one of them is signed in.

/** Another teacher's rows stay as they are, for when she signs in again. */
export const admitTeacher = (database, { id, networkId, name, sessionExpiresAt }) =>
  database.transaction(async (connection) => {
    await connection.runAsync('UPDATE teachers SET signed_in = 0', []);
    await connection.runAsync(
      `INSERT INTO teachers (id, network_id, name, session_expires_at, signed_in) VALUES (?, ?, ?, ?, 1)
       ON CONFLICT DO UPDATE SET network_id = excluded.network_id, name = excluded.name,
         session_expires_at = excluded.session_expires_at, signed_in = 1`,
      [id, networkId, name, sessionExpiresAt],
    );
  });

export const readSignedInTeacher = (database) =>
  database.enqueue((connection) =>
    connection.getFirstAsync(
      `SELECT id, network_id AS networkId, name, session_expires_at AS sessionExpiresAt
       FROM teachers WHERE signed_in = 1`,
    ),
  );

/** Every other row of hers goes with this one. */
export const removeTeacher = (database, id) =>
  database.transaction((connection) => connection.runAsync('DELETE FROM teachers WHERE id = ?', [id]));

/** Deleted rows would otherwise linger in the write-ahead log. */
export const eraseDeleted = (database) =>
  database.enqueue((connection) => connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)'));

/** `ready` says that the first sync has finished. */
export async function readSyncMarks(store) {
  const [row] = await store.all('SELECT ready, reference_tag FROM teachers WHERE id = $teacher');
  return { ready: row?.ready === 1, referenceTag: row?.reference_tag ?? null };
}

export const markReady = (store) =>
  store.write((tx) => tx.run('UPDATE teachers SET ready = 1 WHERE id = $teacher'));
