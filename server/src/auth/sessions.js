// Session tokens: random, stored only as a hash, expiring and revocable.
import { randomBytes } from 'node:crypto';
import { query, rethrowDatabaseError } from '../database.js';
import { digestText } from '../digest.js';
import { NotSignedInError } from '../errors.js';
import { COPY_COLUMNS } from '../school-system/referenceCopies.js';

// Every sync needs her classes next, so they come in the same round trip.
const FIND_SESSION = `
  select ${COPY_COLUMNS}
  from sessions left join reference_copies using (teacher_id)
  where token_hash = :tokenHash and expires_at > :now`;

export async function openSession({ db, now, timing }, teacherId) {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(now().getTime() + timing.sessionMs);
  await db('sessions')
    .insert({ token_hash: digestText(token), teacher_id: teacherId, expires_at: expiresAt })
    .catch(rethrowDatabaseError);
  return { token, expiresAt };
}

export function requireSession({ db, now, timing }) {
  return async (request, _response, next) => {
    const token = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
    if (!token) throw new NotSignedInError();
    const tokenHash = digestText(token);
    const [row] = await query(db, FIND_SESSION, { tokenHash, now: now(), cacheAgeMs: timing.cacheAgeMs });
    if (!row) throw new NotSignedInError();
    request.session = { tokenHash, teacherId: row.teacherId, referenceCopy: row.tag ? row : null };
    next();
  };
}

export const closeSession = (db, { tokenHash }) =>
  db('sessions').where({ token_hash: tokenHash }).delete().catch(rethrowDatabaseError);

export const revokeSessionsOf = (db, teacherId) => db('sessions').where({ teacher_id: teacherId }).delete();

export const revokeAllSessions = (db) => db('sessions').delete();

export const clearExpiredSessions = (db, now) => db('sessions').where('expires_at', '<=', now).delete();
