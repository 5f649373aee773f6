// A stored record as the phone gets it.

export const RECORD_COLUMNS = `kind, key, rev, remote_id as "remoteId", position,
  to_char(updated_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24":"MI":"SS.MS"Z"') as "updatedAt"`;

export function wireRecord({ kind, key, rev, data, remoteId, updatedAt }) {
  return { kind, key, data, remoteId, rev, updatedAt };
}
