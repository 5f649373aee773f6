// Answers each item of a request from its stored verdict, so that a change sent again gets the same one.
import { problem } from '@caderneta/core';
import { rejectionOf } from '../rejection.js';
import { ANSWERS_SIZE } from './outcome.js';
import { wireRecord } from './wireRecord.js';

const rejected = (changeId, found) => ({ changeId, status: 'rejected', ...rejectionOf(found) });

/** `answered` lists the records that the answers carry, as `{ classId, position }`. */
export function answer(items, verdicts) {
  const stored = new Map(verdicts.map((row) => [row.id, row]));
  let room = ANSWERS_SIZE;
  const answered = [];

  const answers = items.flatMap(({ changeId, fingerprint, foreign, problem: malformed }) => {
    if (malformed) return rejected(changeId, malformed);
    const row = stored.get(changeId);
    // It found no room on disk, so it is not `queued`. With no answer, the phone sends it again.
    if (!row && foreign) return foreign === 'rejected' ? rejected(changeId, problem('classNotAssigned')) : [];
    // A verdict whose record does not fit in this reply is given the next time that the change is sent.
    if (!row || (row.size && room <= 0)) return { changeId, status: 'queued' };
    if (row.fingerprint !== fingerprint) return rejected(changeId, problem('changeIdReused'));
    if (row.status === 'unconfirmed') return { changeId, status: 'queued' };
    if (!row.rev) return { changeId, status: row.status, ...row.rejection };
    room -= row.size;
    answered.push(row);
    const record = wireRecord(row.rev === changeId ? { ...row, data: undefined } : row);
    return { changeId, status: row.status, record };
  });
  return { answers, answered };
}
