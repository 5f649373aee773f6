// Simulated time. One event runs at a time, and the next starts only when all that it set off is waiting again.
// So a seed decides the order of everything, however busy the machine is.
import { setImmediate as nextTurn } from 'node:timers/promises';

const LONGEST_MS = 30 * 60_000;
const MOST_EVENTS = 50_000;

export function createTimeline() {
  const events = new Set();
  const realWork = new Set();
  let elapsed = 0;

  async function quiet() {
    do {
      await Promise.allSettled(realWork);
      await nextTurn();
      // Express passes from one router to the next through setImmediate.
    } while (realWork.size > 0 || process.getActiveResourcesInfo().includes('Immediate'));
  }

  function fireNext() {
    const next = [...events].reduce((first, event) => (event.due < first.due ? event : first));
    events.delete(next);
    elapsed = next.due;
    next.call();
  }

  const timeline = {
    /** What happened, a line for each thing. */
    story: [],
    tell: (line) => void timeline.story.push(`${(elapsed / 1000).toFixed(3).padStart(8)}  ${line}`),
    elapsedMs: () => elapsed,
    sleep: (ms) => new Promise((resolve) => timeline.after(ms, resolve)),

    after(ms, call) {
      const event = { due: elapsed + ms, call };
      events.add(event);
      return () => void events.delete(event);
    },

    /** Time stands still until this real input or output has ended. */
    during(work) {
      realWork.add(work);
      return work.finally(() => realWork.delete(work));
    },

    /** Moves time on until `play` has ended. */
    async run(play) {
      let ended = false;
      const playing = play();
      Promise.allSettled([playing]).then(() => (ended = true));
      await quiet();
      for (let fired = 0; !ended; fired += 1) {
        if (elapsed > LONGEST_MS || fired > MOST_EVENTS) throw new Error('It never came to rest.');
        fireNext();
        await quiet();
      }
      return playing;
    },
  };
  return timeline;
}
