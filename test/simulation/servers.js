// Two real server instances on one database, behind a balancer that picks either. They are stopped, killed, cut
// from the database and restored from a backup.
import { gunzipSync } from 'node:zlib';
import pino from 'pino';
import { createInstance } from '../../server/src/instance.js';
import { serveInMemory } from './http.js';
import { stampOf, START } from './world.js';

// The deadline, time-out, lease and back-off are the real ones.
const TIMING = { workerIntervalMs: 15_000, cacheAgeMs: 30_000, housekeepingIntervalMs: 3_600_000 };
// As on a busy machine, no timer fires sooner. Polling for a lease would otherwise be much of a schedule's cost.
const SHORTEST_TIMER_MS = 800;
const BAD_GATEWAY = { status: 502, text: 'Bad Gateway' };
const never = () => new Promise(() => {});

function describeSync(body, { status, text }) {
  const { answers = [], classes = [] } = status === 200 ? JSON.parse(text) : {};
  const verdicts = JSON.parse(body).changes.map(({ changeId, data }) => {
    const answer = answers.find((each) => each.changeId === changeId);
    return `${stampOf(data)} ${answer?.code ?? answer?.status ?? 'unanswered'}`;
  });
  const pages = classes.map(({ classId, reset, records, more }) => {
    return `${classId}${reset ? ' reset' : ''} [${records.map(({ data }) => stampOf(data))}]${more ? ' more' : ''}`;
  });
  return [status, ...verdicts, ...pages].join(', ');
}

function startInstance({ postgres, timeline, weather, random, school, oracle }, name) {
  let alive = true;
  let die;
  const died = new Promise((resolve) => (die = resolve));

  function mayCut() {
    if (!weather.strikes('database', 'lost')) return;
    timeline.tell(`${name} loses a database connection`);
    throw new Error('Connection terminated unexpectedly');
  }
  // A killed instance runs no more statements, calls or timers, and cleans nothing up.
  const before = () => weather.delay('database').then(() => (alive ? mayCut() : never()));
  const write = (line) => oracle.fail('crashed', `${name} logged ${line}`);
  const instance = createInstance({
    db: postgres.connect(timeline, { before, after: mayCut }),
    exchange: (...call) => (alive ? school.exchange(...call) : never()),
    clock: {
      elapsedMs: timeline.elapsedMs,
      random: random.next,
      after: (ms, call) => timeline.after(Math.max(ms, SHORTEST_TIMER_MS), () => alive && call()),
    },
    now: () => START + timeline.elapsedMs(),
    logger: pino({ level: 'error', serializers: { error: pino.stdSerializers.err } }, { write }),
    timing: TIMING,
  });
  instance.start();
  const send = serveInMemory(instance.app);

  return {
    name,
    stop: instance.stop,
    send: (request) => (alive ? Promise.race([send(request), died]) : died),
    kill() {
      alive = false;
      die(BAD_GATEWAY);
    },
  };
}

export function startServers(stage) {
  const { postgres, timeline, weather, random, oracle } = stage;
  const instances = ['server1', 'server2'].map((name) => startInstance(stage, name));

  async function startAgain(index) {
    await timeline.sleep(random.next() * 3_000);
    instances[index] = startInstance(stage, instances[index].name);
    timeline.tell(`${instances[index].name} starts`);
  }

  async function arrive(phone, request) {
    const instance = random.pick(instances);
    const answer = await instance.send(request);
    const said = request.path === '/sync/records' ? describeSync(request.body, answer) : answer.status;
    timeline.tell(`${instance.name} answers ${phone}'s ${request.path}: ${said}`);
    return answer;
  }

  return {
    fetchFor: (phone) => async (url, init) => {
      // Unzipped here, since the server would do it on another thread, out of the timeline's sight.
      const { 'Content-Encoding': zipped, ...headers } = init.headers;
      const request = {
        path: new URL(url).pathname,
        headers,
        body: zipped ? gunzipSync(init.body) : init.body,
      };
      const answer = await weather.carry('phone', `${phone}'s ${request.path}`, () => arrive(phone, request));
      return {
        status: answer.status,
        headers: new Map([['ETag', answer.etag]]),
        text: async () => answer.text,
      };
    },

    async restartOne() {
      const index = random.below(instances.length);
      const gently = random.chance(0.3);
      timeline.tell(`${instances[index].name} is ${gently ? 'stopped' : 'killed'}`);
      if (gently) await instances[index].stop();
      instances[index].kill();
      await startAgain(index);
    },

    /** Resolves to the function that restores it. */
    async backUp() {
      timeline.tell('a backup is taken');
      const dump = await timeline.during(postgres.backUp());
      return async function restore() {
        timeline.tell('the backup is restored');
        for (const instance of instances) instance.kill();
        await timeline.during(postgres.restore(dump));
        oracle.restored(dump.records);
        await Promise.all(instances.map((_, index) => startAgain(index)));
      };
    },
  };
}
