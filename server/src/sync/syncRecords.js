// One sync: store the phone's changes, deliver them while there is time, answer each, and pull.
import { deliver } from '../delivery/deliver.js';
import { SchoolOutageError } from '../errors.js';
import { answer } from './answers.js';
import { readItem, storeChanges } from './intake.js';
import { readOutcome } from './outcome.js';
import { pull } from './pull.js';
import { openReference } from './reference.js';

export async function syncRecords(parts, call, { changes: sent, cursors, refresh }) {
  const items = sent.map((item) => readItem(item, call.session.teacherId));
  const changes = items.filter((item) => !item.problem);
  const classIds = changes.map((change) => change.classId);
  const changeIds = changes.map((change) => change.changeId);

  const reference = await openReference(parts, call, { refresh, classIds });
  await storeChanges(parts, reference, changes);
  const ended = await deliverInTime(parts, call, { reference, changeIds, refresh });
  const { verdicts, heads } = await readOutcome(parts.db, reference, changeIds);
  const { answers, answered } = answer(items, verdicts);
  const { classes, stalled } = await pull(parts.readPage, {
    heads,
    cursors,
    answered,
    onReplied: call.onReplied,
  });

  // The import has failed. "More" with nothing in it would only make the phone ask again at once, for ever.
  if (stalled && ended && answers.length === 0) throw new SchoolOutageError('no copy of these records yet');
  return { answers, classes, referenceTag: reference.copy.tag };
}

/** Whether the delivery ended before the deadline. If not, it carries on without the request. */
function deliverInTime(parts, { deadline, log }, { reference, changeIds, refresh }) {
  const { classIds } = reference.copy;
  const order = { classIds, changeIds, references: [reference], refresh, deadline, log };
  const ended = parts.background.run(() => deliver(parts, order), log);
  return deadline.waitFor(ended);
}
