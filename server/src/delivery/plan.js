// Walks the queue in arrival order and plans the next step of a turn. It reads and writes nothing.
import { dependsOn } from '@caderneta/core';
import { judge } from './judge.js';

const BATCH_WRITES = 250;
const BATCH_SIZE = 500_000;
const FAILURES_BEFORE_GOING_ALONE = 3;

/**
 * `batch` is the next call, and `verdicts` need none. `doubted` changes need a refresh first, and
 * `undecidable` ones could not get it.
 */
export function planStep(turn) {
  const plan = { batch: [], size: 0, verdicts: [], doubted: [], undecidable: [], alone: [], waiting: [] };
  for (const { id } of turn.lease.classes) {
    planClass(
      turn,
      turn.queue.filter(({ classId }) => classId === id),
      plan,
    );
  }
  // Fewest failures first, or a few changes that always fail would take every call.
  if (plan.batch.length === 0) plan.batch = plan.alone.sort((a, b) => a.failures - b.failures).slice(0, 1);
  return plan;
}

function planClass(turn, queue, plan) {
  const writing = [];
  const passedOver = [];

  for (const change of queue) {
    const waitsFor = (earlier) => dependsOn(change, earlier);
    if (passedOver.some(waitsFor)) {
      passedOver.push(change);
      continue;
    }
    // It could be sent now only with a guessed version, and a guess can overwrite an office edit.
    if (writing.some(waitsFor) || plan.batch.length >= BATCH_WRITES || plan.size >= BATCH_SIZE) return;

    const step = change.expectedVersion === null ? firstStep(turn, change) : retryStep(change);
    switch (step.status) {
      case 'blocking':
        return;
      case 'send':
        plan.batch.push(change);
        plan.size += change.size;
        writing.push(change);
        break;
      case 'ok':
      case 'rejected':
      case 'conflict':
        plan.verdicts.push({ change, ...step });
        if (step.record) writing.push(change);
        break;
      default:
        plan[step.status].push(change);
        // One who has lost the class, and waits to be rejected, must not hold back its teachers.
        if (!isStrangers(turn, change)) passedOver.push(change);
    }
  }
}

const firstStep = (turn, change) => (change.backingOff ? { status: 'waiting' } : judge(turn, change));

/** A sent change may have been applied, so it is retried as it is and never judged again. */
function retryStep({ failures, backingOff }) {
  if (failures < FAILURES_BEFORE_GOING_ALONE) return { status: backingOff ? 'blocking' : 'send' };
  return { status: backingOff ? 'waiting' : 'alone' };
}

const isStrangers = ({ classrooms }, { teacherId, classId, expectedVersion }) =>
  expectedVersion === null && !classrooms.get(teacherId).has(classId);
