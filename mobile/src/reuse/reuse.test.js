// Suggested contents and copied assessments, on the real database.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assessmentId, lessonRecord } from '../../../dev/sample/index.js';
import { aprilWorld } from '../../../test/browser/support/april.js';
import { standInPhone } from '../../../test/support/standInPhone.js';
import { readEntries } from '../db/records.js';
import { saveEdits } from '../db/edits.js';
import { editsOfCopies, planCopies, readTargets } from './copies.js';
import { readSuggestions } from './suggestions.js';

const saveCopies = (store, copies) => saveEdits(store, editsOfCopies(copies));

const lesson = (day, content, fields) => lessonRecord({ date: `2026-04-${day}`, content, ...fields });

test("suggestions are the class's last content, then its parallels' nearest, each once", async (t) => {
  const { store, classroom } = await standInPhone(
    t,
    aprilWorld({
      classes: [
        {
          records: [
            lesson('07', 'Older'),
            lesson('09', 'Last', { skills: ['A'] }),
            lesson('10', ' '),
            lesson('14', 'Itself'),
            lesson('16', 'Later'),
          ],
        },
        {
          records: [
            lesson('09', 'Last'),
            lesson('10', 'Behind'),
            lesson('15', 'Ahead'),
            lesson('15', 'Ahead', { slot: 2 }),
          ],
        },
        { grade: '2º ano', records: [lesson('14', 'Another grade')] },
      ],
    }),
  );
  const read = async (slot) =>
    (await readSuggestions(store, classroom, { date: '2026-04-14', slot })).map(
      ({ own, content, skills }) => [own, content, skills],
    );
  assert.deepEqual(await read(1), [
    [true, 'Last', ['A']],
    [false, 'Ahead', []],
    [false, 'Behind', []],
  ]);
  assert.deepEqual((await read(2))[0], [true, 'Itself', []]);
});

async function start(t, assessments, ...others) {
  const { phone, store, classroom } = await standInPhone(
    t,
    aprilWorld({ classes: [{ assessments }, ...others] }),
  );
  phone.goOffline();
  const held = async (classId, kind = 'assessment') =>
    (await readEntries(store, classId, kind)).flatMap(({ data }) => data ?? []);
  const all = await held('c1');
  const ids = others.map((_, index) => `c${index + 2}`);
  const plan = async (mends = {}, chosen = all) =>
    planCopies({ classroom, assessments: chosen, all }, await readTargets(store, ids), mends);
  return { phone, store, all, plan, held };
}

const statesOf = (copies) => copies.map(({ state }) => state);

test('a copy is not repeated, even when renamed, unless she asks for it or has deleted it', async (t) => {
  const { phone, store, plan, held } = await start(t, [{}], {});
  await saveCopies(store, await plan());
  const [data] = await held('c2');
  const record = { classId: 'c2', kind: 'assessment', key: data.id };
  await phone.save({ ...record, data: { ...data, title: 'Renamed' } });
  assert.deepEqual(statesOf(await plan()), ['skipped']);

  await phone.save({ ...record, data: null });
  assert.deepEqual(statesOf(await plan()), ['fits']);
  await saveCopies(store, await plan());
  assert.deepEqual(await held('c2'), [data]);

  await saveCopies(store, await plan({ [data.id]: { againAs: randomUUID() } }));
  assert.equal((await held('c2')).length, 2);
});

test('one typed in that class is a twin, but the copy of a namesake is not', async (t) => {
  const titled = (date) => ({ title: 'Tema', date });
  const typed = { assessments: [{ ...titled('2026-04-21'), id: assessmentId(9) }] };
  const { store, all, plan } = await start(t, [titled('2026-04-20'), titled('2026-05-20')], {}, typed);
  const first = await plan({}, [all[0]]);
  assert.deepEqual(statesOf(first), ['fits', 'skipped']);
  await saveCopies(store, [first[0]]);
  assert.deepEqual(statesOf(await plan()).slice(0, 2), ['skipped', 'fits']);
});

test('a weight is taken as she types it', async (t) => {
  const { plan } = await start(t, [{}], { rule: { formula: 'weightedMean' } });
  const [{ id }] = await plan();
  const outcomes = await Promise.all(
    [undefined, 'dois', '0', ' 0,5'].map((weight) => plan({ [id]: { weight } })),
  );
  assert.deepEqual(
    outcomes.map(([{ data, problems }]) => problems.weight?.code ?? data.weight),
    ['weightRequired', 'notANumber', 'weightNotPositive', 0.5],
  );
});

test('all the copies are saved, or none', async (t) => {
  const { store, plan, held } = await start(t, [{}], {}, {});
  const [good, bad] = await plan();
  await assert.rejects(
    saveCopies(store, [good, { ...bad, data: { ...bad.data, description: 'x'.repeat(300_000) } }]),
    { code: 'tooLarge' },
  );
  assert.deepEqual(await held('c2'), []);
});
