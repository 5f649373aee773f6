// Carries out a plan: marks changes as sent, makes the call, and stores its verdicts or backs off.
import { problem, sameJson } from '@caderneta/core';
import { logFailure } from '../logger.js';
import { rejectionOf } from '../rejection.js';
import { commit, endsTheTurn } from './commit.js';
import { officeRev } from './heldRecords.js';

/** The mark goes to disk before the call: after a crash, nothing else tells that it may have been applied. */
export function recordPlan(turn, { verdicts, batch }) {
  const updates = batch
    .filter(({ expectedVersion }) => expectedVersion === null)
    .map((change) => ({ change, expectedVersion: turn.held.find(change)?.version ?? 0, failures: 0 }));
  return commit(turn, { verdicts, updates });
}

/** Resolves to whether the batch got its verdicts. */
export async function sendBatch(turn, batch) {
  try {
    const outcomes = await turn.parts.school.write(batch.map(writeOf));
    const verdicts = batch.map((change, index) => verdictOf(change, outcomes[index]));
    const again = verdicts.filter(lostToWhatSheSaw);
    await commit(turn, {
      verdicts: verdicts.filter((verdict) => !again.includes(verdict)),
      updates: again.map(({ change, record }) => ({ change, expectedVersion: record.version })),
      imported: again.map(({ record }) => record),
    });
    return true;
  } catch (error) {
    if (endsTheTurn(error)) throw error;
    logFailure(turn.log, error);
    await commit(turn, { updates: backOff(turn.parts, batch) });
    return false;
  }
}

/** Nothing can go now. Changes held back behind others are put off too, or the worker would spin on them. */
export function postpone(turn, { undecidable }) {
  const { timing } = turn.parts;
  const heldBack = turn.queue.filter((change) => change.failures === 0 && !undecidable.includes(change));
  const later = heldBack.map((change) => ({ change, retryInMs: timing.backoffMs * 4 }));
  return commit(turn, { updates: [...backOff(turn.parts, undecidable), ...later] });
}

const writeOf = ({ teacherId, classId, kind, key, expectedVersion, data }) => {
  return { teacherId, classId, kind, key, expectedVersion, data };
};

function verdictOf(change, { status, reason, version, data, remoteId }) {
  if (status === 'refused')
    return { change, status: 'rejected', rejection: rejectionOf(problem('refused'), reason) };
  const { id, classId, kind, key } = change;
  const record = { classId, kind, key, version, data, remoteId };
  // Stale with the content that we sent means that an earlier try got through.
  return status === 'ok' || sameJson(data, change.data)
    ? { change, status: 'ok', record: { ...record, data: change.data, rev: id } }
    : { change, status: 'conflict', record: { ...record, rev: officeRev(record) } };
}

/** After a restore, her phone may have seen an office edit that our copy lacks. It goes again, over that version. */
const lostToWhatSheSaw = ({ change, status, record }) =>
  status === 'conflict' && change.basedOn.includes(record.rev) && record.version > change.expectedVersion;

/** One jitter for them all, so that they come due together and share a call again. */
function backOff({ timing: { backoffMs, maxBackoffMs }, clock }, changes) {
  const jitter = 0.75 + clock.random() / 4;
  return changes.map((change) => ({
    change,
    failures: change.failures + 1,
    retryInMs: Math.min(backoffMs * 2 ** change.failures, maxBackoffMs) * jitter,
  }));
}
