import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lessonRecord } from '../../../dev/sample/index.js';
import { aprilWorld, FRIDAY } from '../../../test/browser/support/april.js';
import { standInPhone } from '../../../test/support/standInPhone.js';
import { coverageOf, readSkillUses } from './coverage.js';
import { searchSkills, skillsToOffer } from './search.js';

const skills = [
  { code: 'EX-MAT-01', text: 'Resolver problemas com frações.' },
  { code: 'EX-MAT-02', text: 'Medir ângulos.' },
  { code: 'EX-MAT-03', text: 'Resolver equações do 1º grau.' },
];

test('a skill is found by its code or its words, whatever the accents and case', () => {
  const found = (query) =>
    searchSkills(skills, query)
      .map(({ code }) => code.slice(-1))
      .join('');
  const cases = {
    FRACOES: '1',
    ' ângulos ': '2',
    exmat02: '2',
    'ex-mat-03': '3',
    'grau resolver': '3',
    '1º grau': '3',
    resolver: '13',
    '': '123',
    '(.*': '123',
    volume: '',
  };
  for (const [query, expected] of Object.entries(cases)) assert.equal(found(query), expected, query);
});

test('a stored code that the school no longer lists is still offered', () => {
  assert.deepEqual(skillsToOffer({ skills }, ['OLD', 'EX-MAT-03']), [
    { code: 'OLD', text: null },
    skills[2],
    skills[0],
    skills[1],
  ]);
});

test('a lesson covers a skill, a future assessment only plans it, and a deleted lesson does neither', async (t) => {
  const deleted = lessonRecord({ date: '2026-04-15', skills: ['EX-MAT-03'] });
  const { phone, store, classroom } = await standInPhone(
    t,
    aprilWorld({
      component: { skills },
      assessments: [{ date: '2026-05-05', skills: ['EX-MAT-01', 'EX-MAT-02'] }],
      records: [
        lessonRecord({ date: '2026-04-14', skills: ['EX-MAT-01', 'EX-MAT-01', 'OLD'] }),
        lessonRecord({ date: '2026-04-13', skills: null }),
        deleted,
      ],
    }),
  );
  phone.goOffline();
  await phone.save({ ...deleted, data: null });
  const coverage = coverageOf(classroom.component, await readSkillUses(store, 'c1'), FRIDAY);
  assert.deepEqual(
    coverage.map(({ code, state, lessons, assessments }) => [
      code,
      state,
      lessons.length,
      assessments.length,
    ]),
    [
      ['EX-MAT-01', 'covered', 1, 1],
      ['EX-MAT-02', 'planned', 0, 1],
      ['EX-MAT-03', 'left', 0, 0],
      ['OLD', 'covered', 1, 0],
    ],
  );
});
