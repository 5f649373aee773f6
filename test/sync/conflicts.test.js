// Two hands on one record: the one that arrived first wins, and the other keeps her copy.
import assert from 'node:assert/strict';
import { addDays, localDate } from '@caderneta/core';
import { resultRecord } from '../../dev/sample/index.js';
import { readDraft, writeDraft } from '../../mobile/src/db/drafts.js';
import { resendEdits, saveEdits } from '../../mobile/src/db/edits.js';
import { assertConflicts, lesson, scenario } from './scene.js';

const YEAR_MS = 365 * 24 * 3_600_000;
const mine = lesson('Equações');
const theirs = lesson('Geometria');

scenario('two phones, same slot', async ({ phone, school, newPhone, assertSynced }) => {
  const other = await newPhone();
  await phone.save(mine);
  await other.save(theirs);
  await other.sync();
  await phone.sync();

  assert.equal(school.applied.length, 1);
  await assertSynced(phone, theirs);
  await assertSynced(other, theirs);
  await assertConflicts(phone, [mine, theirs]);
  await assertConflicts(other);
  const [line] = await phone.log();
  assert.deepEqual([line.outcome, line.className, line.key], ['conflict', 'Turma 101', mine.key]);
});

scenario('a conflict whose winner equals her data counts as ok', async (scene) => {
  const { phone, newPhone, stack, assertSynced, writesTo } = scene;
  const other = await newPhone('bruno');
  await phone.save(mine);
  await other.save(mine);
  await other.sync();
  await phone.sync();

  const verdicts = await stack.database.query("select status from changes where teacher_id = 't1'");
  assert.deepEqual(verdicts, [{ status: 'conflict' }]);
  await assertSynced(phone, mine);
  await assertConflicts(phone);
  assert.equal((await phone.log())[0].outcome, 'ok');
  assert.deepEqual(writesTo(mine), [mine.data]);
});

scenario('saved again from a form whose first save agreed with the winner', async (scene) => {
  const { phone, newPhone, assertSynced } = scene;
  const [form, other] = [await phone.openForm(mine), await newPhone('bruno')];
  await form.save(theirs);
  await other.save(theirs);
  await other.sync();
  await phone.sync();
  await form.save(mine);
  await phone.sync('save');
  await assertSynced(phone, mine);
  await assertConflicts(phone);
});

scenario('two teachers grade different students', { world: { assessments: [{}] } }, async (scene) => {
  const { phone, newPhone, assertSynced } = scene;
  const bruno = await newPhone('bruno');
  const grades = [
    resultRecord({ studentId: 's1', numeric: 7.5 }),
    resultRecord({ studentId: 's2', numeric: 6.1 }),
  ];
  await phone.save(grades[0]);
  await bruno.save(grades[1]);
  await Promise.all([phone.sync(), bruno.sync()]);

  for (const each of [phone, bruno]) {
    await each.sync();
    await assertSynced(each, ...grades);
    await assertConflicts(each);
  }
});

scenario('pull while the form is open', { world: { records: [lesson('Antes')] } }, async (scene) => {
  const { phone, school, assertSynced } = scene;
  const form = await phone.openForm(mine);
  school.officeEdit(theirs);
  await phone.sync();
  await assertSynced(phone, theirs);

  await form.save(mine);
  await phone.sync('save');
  await assertSynced(phone, theirs);
  await assertConflicts(phone, [mine, theirs]);
});

scenario(
  'a restored draft does not overwrite what was pulled since',
  async ({ phone, school, assertSynced }) => {
    const ref = { classId: 'c1', form: 'rollCall', key: mine.key };
    await writeDraft(phone.store, ref, { data: mine.data, basedOn: [] });
    school.officeEdit(theirs);
    await phone.restart();

    await saveEdits(phone.store, [{ ...mine, ...(await readDraft(phone.store, ref)) }], {
      dropDrafts: [ref],
    });
    await phone.sync('save');
    await assertSynced(phone, theirs);
    await assertConflicts(phone, [mine, theirs]);
    assert.equal(await readDraft(phone.store, ref), null);
  },
);

scenario(
  'a stale form does not overwrite a later save on the same phone',
  async ({ phone, assertSynced }) => {
    const [stale, agreeing] = [
      await phone.openForm(mine, lesson('', { slot: 2 })),
      await phone.openForm(mine),
    ];
    const [basedOn] = await phone.save(theirs);
    const beside = lesson('Outra aula', { slot: 2 });
    assert.deepEqual(await stale.save(mine, beside), [[], (await phone.entry(beside)).basedOn]);
    assert.deepEqual(await agreeing.save(theirs), [basedOn]);
    await assertConflicts(phone, [mine, theirs]);
    assert.deepEqual(
      [(await phone.conflicts())[0].local, (await phone.log())[0].outcome],
      [true, 'conflict'],
    );

    await phone.sync('save');
    await assertSynced(phone, theirs, beside);
  },
);

scenario('saved twice from one form', async ({ phone, assertSynced, writesTo }) => {
  const [one, two, three] = ['Um', 'Dois', 'Três'].map((content) => lesson(content));
  const form = await phone.openForm(one);
  await form.save(one);
  await phone.sync('save');
  await form.save(two);
  await form.save(three);
  await phone.sync('save');

  await assertSynced(phone, three);
  await assertConflicts(phone);
  assert.deepEqual(writesTo(one), [one.data, three.data]);
});

scenario('sent again while a form or draft is open', async ({ phone, school, assertSynced }) => {
  const relent = school.refuse(mine);
  await phone.save(mine);
  const form = await phone.openForm(mine);
  for (let tries = 0; tries < 2; tries += 1) {
    await phone.sync('save');
    await resendEdits(phone.store, [mine]);
  }
  relent();
  await phone.sync('save');
  await assertSynced(phone, mine);

  const edited = lesson('Equações do 2º grau');
  await form.save(edited);
  await phone.sync('save');
  await assertConflicts(phone);
  await assertSynced(phone, edited);
});

scenario('conflict copy outlives 50 newer log entries', async ({ phone, school, assertSynced }) => {
  await phone.save(mine);
  school.officeEdit(theirs);
  await phone.sync();
  await phone.save(
    ...Array.from({ length: 55 }, (_, n) => lesson('Aula', { date: addDays(localDate(), -1 - n) })),
  );
  await phone.restart();

  const outcomes = (await phone.log()).map(({ outcome }) => outcome);
  assert.deepEqual(outcomes, Array(50).fill('ok'));
  await assertConflicts(phone, [mine, theirs]);

  const [copy] = await phone.conflicts();
  await saveEdits(phone.store, [{ ...(await phone.entry(copy)), data: copy.mine }], {
    settleConflicts: [copy.id],
  });
  await phone.sync('save');
  await assertSynced(phone, mine);
  await assertConflicts(phone);
});

scenario('phone clock a year off', async ({ phone: ahead, newPhone, assertSynced }) => {
  const behind = await newPhone();
  ahead.clock.skewMs = YEAR_MS;
  behind.clock.skewMs = -YEAR_MS;
  await behind.save(theirs);
  await ahead.save(mine);
  await behind.sync();
  await ahead.restart();
  assert.equal(ahead.engine.getState().problem, null);
  await assertSynced(ahead, theirs);
  await assertConflicts(ahead, [mine, theirs]);

  await ahead.save(mine);
  await ahead.sync();
  await behind.sync();
  await behind.save(theirs);
  await behind.sync();
  await assertSynced(behind, theirs);
  await assertConflicts(behind);
});
