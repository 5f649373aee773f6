// POST /sync/records in memory: the server's verdicts and pull, with no school system to wait for.
import { changeSchema, checkChange, describeProblem, localDate, problem, sameJson } from '@caderneta/core';
import { createRandom } from '../sample/random.js';
import { matchesRecord } from '../sample/world.js';
import { createLedger } from '../school-system/ledger.js';

const PAGE_SIZE = 500;

const rejection = (found, reason = describeProblem(found)) => ({ status: 'rejected', reason, ...found });
const onWire = ({ version, ...record }) => record;

export function createSync({ records, now }) {
  const ledger = createLedger();
  const random = createRandom('revs');
  const decided = new Map();
  const refusals = new Set();
  const waits = new Set();

  const store = (record, rev = random.uuid()) => ledger.put(record, { rev, updatedAt: now().toISOString() });
  const ruleFor = (rules, change) => [...rules].find(({ match }) => matchesRecord(match, change));

  function decide(change, classroom) {
    if (!classroom) return rejection(problem('classNotAssigned'));
    const current = ledger.find(change);
    if (current && !change.basedOn.includes(current.rev)) return { status: 'conflict' };
    const found = checkChange(change, {
      classroom,
      today: localDate(now()),
      held: ledger.heldIn(classroom.id),
    });
    if (found) return rejection(found);
    const refusal = ruleFor(refusals, change);
    if (refusal) return rejection(problem('refused'), refusal.reason);
    store(change, change.changeId);
    return { status: 'ok' };
  }

  function answer(item, classrooms) {
    const { data: change, error } = changeSchema.safeParse(item);
    const changeId = typeof item?.changeId === 'string' ? item.changeId : null;
    if (error) return { changeId, ...rejection(problem('invalid', { field: error.issues[0].path[0] })) };

    const classroom = classrooms.find(({ id }) => id === change.classId);
    if (!decided.has(changeId)) {
      if (ruleFor(waits, change)) return { changeId, status: 'queued' };
      decided.set(changeId, { change, verdict: decide(change, classroom) });
    }
    const first = decided.get(changeId);
    if (!sameJson(first.change, change)) return { changeId, ...rejection(problem('changeIdReused')) };
    const showsRecord = classroom && first.verdict.status !== 'rejected';
    return { changeId, ...first.verdict, ...(showsRecord && { record: onWire(ledger.find(change)) }) };
  }

  function pull(classId, cursor) {
    const page = ledger.page(classId, cursor, PAGE_SIZE);
    return { ...page, reset: cursor != null && !/^\d+$/.test(cursor), records: page.records.map(onWire) };
  }

  for (const record of records) store(record);

  return {
    ledger,
    refusals,
    waits,
    store,
    run: ({ changes, cursors }, classrooms) => ({
      answers: changes.map((item) => answer(item, classrooms)),
      classes: classrooms.map(({ id }) => pull(id, cursors[id])),
    }),
  };
}
