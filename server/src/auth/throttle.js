// Ten wrong passwords stop one username from one address, on every instance. The count is per pair, so a
// school's teachers do not use up each other's tries, and a stranger elsewhere cannot lock one out.
import { foldText } from '@caderneta/core';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { rethrowDatabaseError } from '../database.js';
import { digestJson } from '../digest.js';
import { ThrottledError } from '../errors.js';

const TRIES = 10;
const WINDOW_SECONDS = 15 * 60;
/** Tries in flight count as wrong, so a burst of right ones waits in line rather than throttle itself. */
const TRIES_AT_ONCE = 4;

// Hashed, because people type their password into the username field.
const keyOf = (username, address) =>
  digestJson([foldText(username.normalize('NFKC')).replace(/[\s\p{C}]/gu, ''), address]);

export function createSignInThrottle(db) {
  const lines = new LRUCache({ max: 1_000, memoMethod: () => pLimit(TRIES_AT_ONCE) });
  const tries = new RateLimiterPostgres({
    storeClient: db,
    storeType: 'knex',
    tableName: 'sign_in_tries',
    tableCreated: true,
    clearExpiredByTimeout: false,
    points: TRIES,
    duration: WINDOW_SECONDS,
  });

  async function attempt(key, verify) {
    // Counted before the password is checked, or guesses sent together would all find the count at zero.
    const count = await tries.penalty(key).catch(rethrowDatabaseError);
    let teacher;
    try {
      if (count.consumedPoints > TRIES) throw new ThrottledError(count.msBeforeNext);
      teacher = await verify();
    } catch (error) {
      await tries.reward(key).catch(rethrowDatabaseError);
      throw error;
    }
    if (teacher) await tries.delete(key).catch(rethrowDatabaseError);
    return teacher;
  }

  /** `verify` resolves to the teacher, or to null for a wrong password, which alone uses up a try. */
  return function throttled({ username, address }, verify) {
    const key = keyOf(username, address);
    return lines.memo(key)(attempt, key, verify);
  };
}

export const clearExpiredTries = (db) => db('sign_in_tries').where('expire', '<', Date.now()).delete();
