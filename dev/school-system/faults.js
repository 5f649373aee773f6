// The ways in which the stand-in can be told to fail, and the one place where a call meets them.
import { matchesRecord } from '../sample/world.js';

export function createFaults() {
  const active = new Set();

  /** Sets a fault on the next `times` calls named `call` (any, if left out). Gives the function that ends it. */
  function add(name, { call, times = Infinity, when = () => true } = {}, act, onEnd) {
    const fault = { name, call, times, when, act, end: () => void (active.delete(fault) && onEnd?.()) };
    active.add(fault);
    return fault.end;
  }

  const end = (name) => active.forEach((fault) => (!name || fault.name === name) && fault.end());

  const controls = {
    down: (scope) => add('down', scope, (response) => void response.status(503).send('Service Unavailable')),
    up: () => end('down'),

    garbage: ({ body = '<html><body>Sistema em manutenção</body></html>', ...scope } = {}) =>
      add('garbage', scope, (response) => void response.send(body)),

    breakRecord(match) {
      const when = (body) => body?.writes?.some((write) => matchesRecord(match, write));
      return add('breakRecord', { call: 'records', when }, (response) => void response.sendStatus(500));
    },

    loseReply: (scope) =>
      add('loseReply', { call: 'records', times: 1, ...scope }, (response, work) => {
        work();
        response.destroy();
      }),

    hang({ applied = false, ...scope } = {}) {
      const waiting = new Set();
      const wait = (response, work) => {
        if (applied) work();
        waiting.add(response.on('close', () => waiting.delete(response)));
      };
      return add('hang', scope, wait, () => waiting.forEach((response) => response.destroy()));
    },

    hold({ applied = false, ...scope } = {}) {
      let arrive, proceed;
      const reached = new Promise((resolve) => (arrive = resolve));
      const released = new Promise((resolve) => (proceed = resolve));
      const wait = async (response, work) => {
        const early = applied && work();
        arrive(response.req.body);
        await released;
        return early || work();
      };
      return { reached, release: add('hold', { call: 'records', times: 1, ...scope }, wait, proceed) };
    },
  };

  return {
    controls,
    end,
    isOn: (name) => [...active].some((fault) => fault.name === name && fault.times > 0),

    /** Resolves to the reply that `work` gives, or to nothing if a fault has dealt with the response. */
    async meet(call, response, work) {
      const fault = [...active].find(
        (each) => each.times > 0 && (each.call ?? call) === call && each.when(response.req.body),
      );
      if (!fault) return work();
      fault.times -= 1;
      return fault.act(response, work);
    },
  };
}
