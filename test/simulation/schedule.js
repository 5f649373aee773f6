// One schedule: a stormy minute or so that its seed decides, then calm, then the oracle's judgement.
import { createRandom } from '../../dev/sample/random.js';
import { createOracle } from './oracle.js';
import { openSchool } from './school.js';
import { startServers } from './servers.js';
import { createTeacher } from './teacher.js';
import { createTimeline } from './timeline.js';
import { createWeather } from './weather.js';
import { FORMS, PHONES } from './world.js';

const ACTIONS_PER_PHONE = 9;
const STORM_MS = 45_000;

async function storm({ random, timeline, school, servers }, teachers) {
  async function repeat(times, action, spanMs = STORM_MS) {
    for (let done = 0; done < times; done += 1) {
      await timeline.sleep((random.next() * 2 * spanMs) / (times + 1));
      await action();
    }
  }
  async function operate() {
    let restore;
    await repeat(1, async () => (restore = await servers.backUp()), STORM_MS / 2);
    await repeat(random.below(3), servers.restartOne, STORM_MS / 3);
    await repeat(random.below(2), restore, STORM_MS / 3);
    await repeat(random.below(2), servers.restartOne, STORM_MS / 3);
  }
  await Promise.all([
    ...teachers.map((teacher) => repeat(ACTIONS_PER_PHONE, teacher.act)),
    repeat(random.below(7), school.editInOffice),
    repeat(random.below(3), school.haveTrouble),
    repeat(random.below(2), school.haveTrouble),
    operate(),
  ]);
}

async function calm({ timeline, weather, postgres }, teachers) {
  timeline.tell('calm returns');
  weather.calm = true;
  // What was answered `queued` must be delivered even if no phone calls again.
  for (const teacher of teachers) teacher.putAway();
  await timeline.sleep(Math.max(0, weather.clearsAtMs - timeline.elapsedMs()));
  do await timeline.sleep(5_000);
  while (await timeline.during(postgres.hasWorkAt(timeline.elapsedMs())));

  const allCaughtUp = async () => (await Promise.all(teachers.map((each) => each.catchUp()))).every(Boolean);
  while (!(await allCaughtUp())) await timeline.sleep(10_000);
  // Once more, for what the others have just sent.
  await allCaughtUp();
}

/** Resolves to `{ faults, story, counts }`. */
export async function playSchedule(postgres, seed) {
  await postgres.clear();
  const random = createRandom(`schedule ${seed}`);
  const timeline = createTimeline();
  const someForms = [random.pick(FORMS.slice(1)), random.pick(FORMS), random.pick(FORMS)];
  const stage = { postgres, random, timeline, forms: random.pick([FORMS, someForms]) };
  stage.weather = createWeather(stage);
  stage.school = openSchool(stage);
  stage.oracle = createOracle(stage.school);
  stage.servers = startServers(stage);

  const teachers = [];
  let counts = {};
  try {
    for (const who of PHONES) teachers.push(await createTeacher(stage, who));
    await timeline.run(() => storm(stage, teachers).then(() => calm(stage, teachers)));
    counts = stage.oracle.judge(await Promise.all(teachers.map((teacher) => teacher.showAll())));
  } catch (error) {
    stage.oracle.fail('stopped', error.stack);
  }
  for (const teacher of teachers) await teacher.close();
  return { faults: stage.oracle.faults, story: timeline.story, counts };
}
