// Applies the server's answers. The record in an answer is always stored. The edit is touched only if it is
// still the one that was sent: she may have saved again while the request was out.
import { sameJson } from '@caderneta/core';
import { deleteEdits, markEdits, readUnanswered, resave } from '../db/edits.js';
import { putRecords } from '../db/held.js';
import { groupKeyOf } from '../db/identity.js';
import { appendLog, putConflictCopies } from '../db/log.js';
import { noteResends, withResends } from '../db/seen.js';
import { groupsOf } from '../groups.js';

/** Null where there is nothing to act on, which leaves the edit pending. */
function verdictOf(change, answer) {
  if (!answer) return null;
  const { status } = answer;
  let record = answer.record ?? null;
  if (record && record.data === undefined) {
    if (record.rev !== change.changeId) return null;
    record = { ...record, data: change.data };
  }
  if (status === 'rejected') {
    const rejection = {
      reason: answer.reason ?? '',
      code: answer.code ?? 'refused',
      params: answer.params ?? {},
    };
    return { change, record, status, rejection };
  }
  // If the winner says just what she said, there is no difference to show her.
  const agreed = status === 'conflict' && record && sameJson(record.data, change.data);
  return { change, record, agreed, status: agreed ? 'ok' : status };
}

function logLinesOf(verdicts) {
  const partsOf = ({ change, status, rejection }) => [
    change.classId,
    change.kind,
    groupKeyOf(change),
    status,
    rejection,
  ];
  return groupsOf(verdicts, partsOf).map((group) => {
    const [classId, kind, key, outcome, rejection] = partsOf(group[0]);
    return {
      outcome,
      classId,
      kind,
      key,
      code: outcome === 'ok' ? 'sent' : outcome,
      ...rejection,
      count: group.length,
    };
  });
}

function conflictCopyOf({ change: { changeId, classId, kind, key, data }, record }) {
  return { id: changeId, classId, kind, key, mine: data, theirs: record?.data ?? null };
}

/**
 * Saves again each change that lost only to what she had seen, and resolves to the true conflicts. It takes a rev
 * learnt since or a reset, or a server that always answers `conflict` would be asked for ever.
 */
async function retryFalseConflicts(tx, verdicts, pages) {
  if (verdicts.length === 0) return verdicts;
  const changes = await withResends(
    tx,
    verdicts.map(({ change }) => change),
  );
  const isFalse = verdicts.map(({ change, record }, index) => {
    const seen = changes[index].basedOn;
    const learnt = seen.some((rev) => rev !== change.changeId && !change.basedOn.includes(rev));
    const wasReset = pages.some(({ classId, reset }) => reset && classId === change.classId);
    return seen.includes(record?.rev) && (learnt || wasReset);
  });
  await resave(
    tx,
    changes.filter((_, index) => isFalse[index]),
  );
  if (isFalse.includes(true)) tx.touch('saved');
  return verdicts.filter((_, index) => !isFalse[index]);
}

/** Resolves to how many of the changes sent have no verdict yet. */
export async function applyAnswers(tx, changes, { answers, classes: pages }) {
  if (changes.length === 0) return 0;
  const answerOf = new Map(answers.map((answer) => [answer.changeId, answer]));
  const verdicts = changes.map((change) => verdictOf(change, answerOf.get(change.changeId))).filter(Boolean);

  const withRecords = verdicts.filter(({ record }) => record);
  for (const group of groupsOf(withRecords, ({ change }) => change.classId)) {
    const records = group.map(({ record }) => record);
    await putRecords(tx, group[0].change.classId, records);
  }

  // A form or draft based on her change has seen the winner, if that says the same.
  const twins = verdicts
    .filter(({ agreed }) => agreed)
    .map(({ change, record }) => [change.changeId, record.rev]);
  if (twins.length > 0) await noteResends(tx, twins);

  const changeIds = changes.map(({ changeId }) => changeId);
  const edits = new Map((await readUnanswered(tx, changeIds)).map((edit) => [edit.changeId, edit]));
  const [ok, rejected, beaten, queued] = ['ok', 'rejected', 'conflict', 'queued'].map((wanted) =>
    verdicts.filter(({ change, status }) => status === wanted && edits.has(change.changeId)),
  );

  const conflicts = await retryFalseConflicts(tx, beaten, pages);
  const settled = [...ok, ...conflicts].map(({ change }) => change);
  await deleteEdits(tx, settled);
  await putConflictCopies(tx, conflicts.map(conflictCopyOf));
  await markEdits(tx, [...rejected, ...queued.filter(({ change }) => !edits.get(change.changeId).queued)]);
  // What needs her attention goes last, so that a month of accepted lessons cannot push it out of the log.
  await appendLog(tx, logLinesOf([...ok, ...rejected, ...conflicts]));

  return edits.size - settled.length - rejected.length;
}
