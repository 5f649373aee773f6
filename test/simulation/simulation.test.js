// The first few schedules of `npm run soak`.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { openPostgres } from './postgres.js';
import { playSchedule } from './schedule.js';

const SEEDS = 12;

let postgres;
before(async () => (postgres = await openPostgres()));
after(() => postgres.close());

for (let seed = 1; seed <= SEEDS; seed += 1) {
  test(`nothing is lost, overwritten unseen or doubled (npm run soak -- --seed ${seed})`, async () => {
    const { faults, counts } = await playSchedule(postgres, seed);
    assert.deepEqual(faults, []);
    assert.ok(counts.saves > 0);
  });
}

test('a seed plays the same story again', async () => {
  assert.deepEqual(await playSchedule(postgres, SEEDS + 1), await playSchedule(postgres, SEEDS + 1));
});
