// The one way that changes reach the school system. Requests and the worker both call it.
import { importOfficeEdits } from './import.js';
import { releaseLease, takeLease, waitForLease } from './lease.js';
import { planStep } from './plan.js';
import { postpone, recordPlan, sendBatch } from './send.js';
import { loadEvidence, refreshCopies, startTurn } from './turn.js';

/**
 * Gives a turn to each of `order.classIds` that has one of `order.changeIds` to deliver, or whose copy is
 * too old. It waits for a class that someone else holds until `order.deadline`, and resolves to whether
 * none was left waiting.
 */
export async function deliver(parts, order) {
  let { classIds } = order;
  for (let tries = 0; ; tries += 1) {
    const { busy, ...taken } = await takeLease(parts, { ...order, classIds });
    if (taken.lease.classes.length > 0) await takeTurn(startTurn(parts, taken, order));
    else if (busy.length > 0) await waitForLease(parts, busy, { deadline: order.deadline, tries });
    if (busy.length === 0 || order.deadline.leftMs() < 1) return busy.length === 0;
    classIds = busy;
  }
}

async function takeTurn(turn) {
  const outdated = turn.lease.classes.filter((leased) => leased.outdated);
  try {
    await importOfficeEdits(turn, outdated);
    await drainQueue(turn);
  } finally {
    await releaseLease(turn);
  }
}

async function drainQueue(turn) {
  await loadEvidence(turn);
  while (turn.queue.length > 0) {
    const plan = planStep(turn);
    if (plan.doubted.length > 0) {
      await refreshCopies(turn, plan.doubted);
    } else if (plan.verdicts.length > 0 || plan.batch.length > 0) {
      await recordPlan(turn, plan);
      // After a failed call the rest waits for the worker, so an outage is not met with a run of calls.
      if (plan.batch.length > 0 && !(await sendBatch(turn, plan.batch))) return;
    } else {
      return postpone(turn, plan);
    }
  }
}
