// Period results from the screen's logic, through the real server, to the school system.
import assert from 'node:assert/strict';
import { addDays, localDate } from '@caderneta/core';
import { assessmentRecord, periodResultRecord } from '../../dev/sample/index.js';
import { TEXTS } from '../../mobile/src/i18n/index.js';
import { UNTOUCHED, withCopies } from '../../mobile/src/periods/form.js';
import { assertRejected, scenario, settle, syncUntil, syncUntilShown } from '../sync/scene.js';
import { enter, grade, regrade, saveOn, sheetOn, shownOn, take, typeOn } from './screen.js';

const graded = (rule) => ({
  world: { rule, assessments: [{ grades: [5.8, 8, 4] }, { grades: [6.1, null, 5] }] },
});
const held = (school, studentId) => school.record(periodResultRecord({ studentId }))?.data;
const statesAt = (school) => ['s1', 's2', 's3'].map((id) => held(school, id)?.state);
const standingOn = async (phone, index) => (await sheetOn(phone)).rows[index].standing;

async function changeRule({ school, phone }, fields) {
  school.updateRows('rules', { id: 'rule-c1' }, fields);
  await syncUntil(phone, async () => (await sheetOn(phone)).classroom.rule.step === fields.step);
}

scenario(
  'complete and Submit work offline, name the incomplete, and send what is shown',
  graded(),
  async ({ phone, school, newPhone }) => {
    phone.goOffline();
    assert.deepEqual(await take(phone, 'complete'), { incomplete: ['s2'] });
    assert.deepEqual(await shownOn(phone), ['6 complete', '8 complete', '4.5 complete']);
    assert.deepEqual(await take(phone, 'submit'), { incomplete: ['s2'] });
    assert.deepEqual(await take(phone, 'complete'), {});
    assert.deepEqual(await shownOn(phone), ['6 submitted', '8 submitted', '4.5 submitted']);

    await phone.goOnline();
    await settle(phone);
    assert.deepEqual(
      ['s1', 's2', 's3'].map((id) => held(school, id).computed),
      [6, 8, 4.5],
    );
    await changeRule({ school, phone }, { step: 1 });
    for (const each of [phone, await newPhone('bruno')]) {
      assert.deepEqual(await shownOn(each), ['6 accepted', '8 accepted', '4.5 accepted']);
    }
  },
);

scenario(
  'her later change to a grade takes that result back at the school system too',
  graded(),
  async ({ phone, school }) => {
    await enter(phone, { s3: { override: '6', note: 'Conselho' } });
    await take(phone, 'submit');
    await settle(phone);
    await regrade(phone, grade(1, 's3', { numeric: 9 }), grade(1, 's1', { numeric: 5.8 }));
    await settle(phone);
    assert.deepEqual(statesAt(school), ['submitted', 'submitted', 'draft']);
    assert.deepEqual(await shownOn(phone), ['6 accepted', '8 accepted', '6 draft']);
    const { computed, reopened, overrideStale } = await standingOn(phone, 2);
    assert.deepEqual([computed, reopened, overrideStale], [7, true, true]);

    assert.deepEqual(await take(phone, 'complete'), { overrideStale: ['s3'] });
    await enter(phone, { s3: { keep: true } });
    assert.deepEqual(await take(phone, 'submit'), {});
    await settle(phone);
    assert.equal((await shownOn(phone))[2], '6 accepted');
    assert.equal('reopened' in held(school, 's3'), false);
  },
);

scenario(
  'a weight changed while Submit still waits on the phone causes no rejection',
  graded({ formula: 'weightedMean' }),
  async ({ phone, school }) => {
    phone.goOffline();
    await take(phone, 'submit');
    const { data } = (await phone.entries('c1', 'assessment'))[1];
    await regrade(phone, assessmentRecord({ ...data, weight: 3 }));
    await phone.goOnline();
    await settle(phone);
    assert.deepEqual(await phone.unsent(), []);
    assert.deepEqual(statesAt(school), ['draft', 'submitted', 'draft']);
    assert.deepEqual(await shownOn(phone), ['6 draft', '8 accepted', '4.8 draft']);
  },
);

scenario(
  "after the office's change to a grade she is told what the school system still holds",
  graded(),
  async ({ phone, school }) => {
    await take(phone, 'submit');
    await settle(phone);
    const corrected = grade(1, 's3', { numeric: 9 });
    school.officeEdit(corrected);
    await syncUntilShown(phone, corrected);
    const { state, reopened, value, submittedValue } = await standingOn(phone, 2);
    assert.deepEqual([state, reopened, value, submittedValue], ['draft', true, 7, 4.5]);
  },
);

scenario(
  'an override needs its note, and a bad entry stays in the form while the others are saved',
  graded(),
  async ({ phone }) => {
    const left = await enter(phone, {
      s1: { override: '7', note: '  ' },
      s2: { override: '11', note: 'Projeto' },
      s3: { override: ' 0 ', note: 'Plágio' },
    });
    assert.deepEqual(await shownOn(phone), ['6 draft', '8 draft', '0 draft']);
    assert.deepEqual(
      Object.values(left.typed).map(({ override }) => override),
      ['7', '11'],
    );
    await enter(phone, { s3: { override: '' } });
    const { value, overrideNote } = await standingOn(phone, 2);
    assert.deepEqual([value, overrideNote], [4.5, null]);
  },
);

scenario(
  'under sum an exemption holds that student back until it is overridden',
  graded({ formula: 'sum' }),
  async ({ phone, school }) => {
    const exempt = grade(2, 's2', { exempt: true });
    await regrade(phone, exempt);
    assert.deepEqual(await take(phone, 'complete'), { needsOverride: ['s2'] });
    assert.deepEqual(await take(phone, 'submit'), { held: ['s2'] });
    await settle(phone);
    assert.equal(school.record(exempt).data.exempt, true);
    assert.deepEqual(await shownOn(phone), ['10 accepted', '8 complete', '9 accepted']);

    const unchecked = periodResultRecord({ studentId: 's2', computed: 8, state: 'submitted' });
    await phone.save(unchecked);
    await settle(phone);
    await assertRejected(phone, unchecked, 'overrideNeeded');
    await enter(phone, { s2: { override: '9,5', note: 'Atestado' } });
    await take(phone, 'submit');
    await settle(phone);
    assert.equal((await shownOn(phone))[1], '9.5 accepted');
  },
);

scenario(
  'the server takes a recovery grade that fits, and rejects what breaks a rule',
  graded({ recovery: true }),
  async ({ phone, school }) => {
    await enter(phone, { s3: { recovery: '6,5' }, s1: { recovery: '3' } });
    await take(phone, 'submit');
    await settle(phone);
    assert.deepEqual(await shownOn(phone), ['6 accepted', '8 accepted', '6.5 accepted']);
    assert.deepEqual([held(school, 's3').computed, held(school, 's3').recovery], [4.5, 6.5]);

    const wrong = {
      resultChanged: periodResultRecord({ computed: 5.9, state: 'submitted' }),
      gradeOutOfRange: periodResultRecord({ studentId: 's2', computed: 8, recovery: 11 }),
      noteRequired: periodResultRecord({ studentId: 's3', computed: 4.5, override: 6 }),
      invalid: grade(2, 's2', { numeric: 7, exempt: true }),
    };
    await phone.save(...Object.values(wrong));
    await settle(phone);
    for (const [code, record] of Object.entries(wrong)) await assertRejected(phone, record, code);
    assert.equal(held(school, 's1').computed, 6);
  },
);

scenario(
  'results rejected after a change of rule go again as the new rule has them, and she is told',
  graded({ recovery: true }),
  async ({ phone, school, newPhone }) => {
    const colleague = await newPhone('bruno');
    await enter(phone, { s1: { recovery: '7' } });
    await take(phone, 'submit');
    await changeRule({ school, phone: colleague }, { step: 1, recovery: false });
    await settle(phone);
    assert.deepEqual(await shownOn(phone), ['7 rejected', '8 accepted', '4.5 rejected']);
    const codes = (await sheetOn(phone)).rows.map(({ entry }) => entry.rejection?.code);
    assert.deepEqual(codes, ['recoveryNotAllowed', undefined, 'resultChanged']);

    assert.deepEqual(await take(phone, 'submit'), { misfit: ['s1'], recomputed: ['s1', 's3'] });
    await settle(phone);
    assert.deepEqual(await shownOn(phone), ['6 accepted', '8 accepted', '5 accepted']);
  },
);

scenario(
  'the question names a student whose grade was rejected, and one with no result',
  { world: { assessments: [{ grades: [7, 8] }] } },
  async ({ phone }) => {
    await regrade(phone, grade(1, 's2', { numeric: 11 }));
    await settle(phone);
    assert.deepEqual(await take(phone, 'submit'), { blank: ['s3'], misfit: ['s2'], gradeRejected: ['s2'] });
  },
);

scenario(
  "typing never overwrites the office's later edit, and her copy reopens as a new edit",
  graded({ formula: 'manual' }),
  async ({ phone, school }) => {
    const form = await typeOn(phone, { s1: { override: '7' }, s2: { override: '8' } });
    const theirs = periodResultRecord({ override: 5, council: 'yes' });
    school.officeEdit(theirs);
    await syncUntilShown(phone, theirs);
    await saveOn(phone, form);
    await settle(phone);
    assert.deepEqual(await shownOn(phone), ['5 draft', '8 draft', 'null draft']);

    const restored = withCopies(UNTOUCHED, await sheetOn(phone), await phone.conflicts(), TEXTS.pt.format);
    assert.deepEqual(await saveOn(phone, restored), { typed: {} });
    await settle(phone);
    const { override, overrideNote, council } = held(school, 's1');
    assert.deepEqual([override, overrideNote, council], [7, null, 'yes']);
    assert.deepEqual(await phone.conflicts(), []);
  },
);

scenario(
  'a draft begun before her own change of grade saves with no conflict',
  graded(),
  async ({ phone, school }) => {
    await take(phone, 'submit');
    const form = await typeOn(phone, { s3: { override: '8', note: 'Projeto' } });
    await regrade(phone, grade(1, 's3', { numeric: 9 }));
    await saveOn(phone, form);
    await settle(phone);
    assert.deepEqual(await phone.conflicts(), []);
    assert.deepEqual([held(school, 's3').computed, held(school, 's3').override], [7, 8]);
  },
);

scenario(
  'the question names a late arrival in a sum, and a recovery grade that her override undercuts',
  {
    world: {
      rule: { formula: 'sum', recovery: true },
      student: { s2: { activeFrom: localDate() } },
      assessments: [{ date: addDays(localDate(), -1), grades: [3, null, 2] }, { grades: [4, 4, 2] }],
    },
  },
  async ({ phone }) => {
    await enter(phone, { s3: { recovery: '7', override: '5', note: 'Conselho' } });
    assert.deepEqual(await take(phone, 'complete'), { joinedLate: ['s2'], recoveryUnused: ['s3'] });
  },
);

scenario(
  'her conflict copy opens under what she has typed since, and is settled even if a student has gone',
  graded(),
  async ({ phone }) => {
    const sheet = await sheetOn(phone);
    const { typed } = await typeOn(phone, { s1: { note: 'Ata 12' } });
    const copy = { id: 'copy', key: 'p1/s1', mine: { override: 7, overrideNote: 'Conselho' } };
    const form = withCopies({ typed: { ...typed, gone: typed.s1 } }, sheet, [copy], TEXTS.pt.format);
    assert.deepEqual(await saveOn(phone, form), { typed: { gone: typed.s1 } });
    const { override, overrideNote } = await standingOn(phone, 0);
    assert.deepEqual([override, overrideNote], [7, 'Ata 12']);
  },
);
