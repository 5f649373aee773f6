// `npm run soak`: plays 2,000 schedules on every core, and stops at the first that fails.
import { fork } from 'node:child_process';
import { on } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

const DEFAULTS = { schedules: 2_000, from: 1, processes: Math.min(availableParallelism(), 16), seed: null };
const USAGE = 'npm run soak -- [--schedules N] [--from SEED] [--processes N], or --seed SEED to replay one';

function readOptions() {
  const options = Object.fromEntries(Object.keys(DEFAULTS).map((name) => [name, { type: 'string' }]));
  const given = Object.entries(parseArgs({ options }).values).map(([name, text]) => {
    if (!/^[1-9]\d*$/.test(text)) throw new Error(`--${name} must be a whole number from 1. Usage: ${USAGE}`);
    return [name, Number(text)];
  });
  const { seed, ...chosen } = { ...DEFAULTS, ...Object.fromEntries(given) };
  return seed ? { schedules: 1, from: seed, processes: 1, replay: true } : chosen;
}

const { schedules, from, processes, replay } = readOptions();
const totals = {};
const failures = [];
let started = 0;
let played = 0;
let interrupted = false;
process.on('SIGINT', () => (interrupted = true));

async function keepPlaying() {
  const player = fork(new URL('player.js', import.meta.url));
  const outcomes = on(player, 'message', { close: ['exit'] });
  while (started < schedules && failures.length === 0 && !interrupted) {
    const seed = from + started++;
    player.send(seed);
    const { value: [outcome] = [{ faults: ['crashed: the process ended'] }] } = await outcomes.next();
    const { faults, story = [], counts = {} } = outcome;
    if (replay) console.log(story.join('\n'));
    if (faults.length > 0) failures.push({ seed, faults });
    for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
    if (++played % 100 === 0) console.log(`${played} of ${schedules}`);
  }
  if (player.connected) player.disconnect();
}

await Promise.all(Array.from({ length: Math.min(processes, schedules) }, keepPlaying));

for (const { seed, faults } of failures.sort((a, b) => a.seed - b.seed)) {
  console.log(`\nSeed ${seed} failed.\n  ${faults.join('\n  ')}\nReplay it: npm run soak -- --seed ${seed}`);
}
const counted = Object.entries(totals).map(([name, count]) => `${count} ${name}`);
const seconds = Math.round(process.uptime());
console.log(
  `\n${played - failures.length} of ${played} schedules passed in ${seconds} s: ${counted.join(', ')}.`,
);
process.exitCode = failures.length > 0 || played < schedules ? 1 : 0;
