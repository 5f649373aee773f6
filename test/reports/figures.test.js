// The reports' numbers and words, as they reach the paper.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@caderneta/core';
import {
  assessmentId,
  lessonRecord,
  marksFor,
  periodResultRecord,
  resultRecord,
} from '../../dev/sample/index.js';
import { spreadOf } from '../../mobile/src/reports/achievement.js';
import { chosenSpan, firstChoice, periodSpan, withEnd, yearSpan } from '../../mobile/src/reports/span.js';
import { classWith, rowsIn, rowsOf } from './support.js';

const students = ['Alice', 'Bento', 'Cora'];
const TWO_PERIODS = [
  { startDate: '2026-03-01', endDate: '2026-03-31' },
  { startDate: '2026-04-06', endDate: '2026-05-30' },
];

/** One lesson a day from 1 March, with `marksOn(index)` as its marks. */
const daily = (count, marksOn) =>
  Array.from({ length: count }, (_, n) =>
    lessonRecord({ date: addDays('2026-03-01', n), marks: marksOn(n) }),
  );

/** Lessons, absences, justified absences and percentage. */
const totalsOf = (pdf, name) => rowsOf(pdf, name)[0].slice(-4);

test('51 of 80 is 63.8%, on both of its pages', () => {
  const entries = daily(80, (n) => ({ s1: n < 51 ? 'present' : 'absent' }));
  const pdf = classWith({ students, entries }).pdf('attendance');
  assert.deepEqual(
    rowsOf(pdf, 'Alice').map((cells) => cells.slice(-4)),
    Array(2).fill(['80', '29', '0', '63,8%']),
  );
  assert.deepEqual(totalsOf(pdf, 'Bento'), ['0', '0', '0', '—'], 'never marked: no percentage');
  assert.equal(pdf.landscape, true);
});

test('40 planned and 4 held, present at all 4, is 100.0%', () => {
  const periods = [{ startDate: '2026-03-01', endDate: '2026-03-21' }];
  const days = { '2026-03-10': { isSchoolDay: false, slots: 2 } };
  const pdf = classWith({ students, periods, days, entries: daily(4, () => marksFor(3)) }).pdf('attendance');
  assert.equal(totalsOf(pdf, 'Alice').at(-1), '100,0%');
  assert.match(pdf.html, /Aulas dadas: 4 · Aulas previstas: 40/);
});

test('a student counts only while enrolled, and is never silently present', () => {
  const group = classWith({
    students: [...students, 'Davi'],
    student: {
      s1: { activeFrom: '2026-03-07' },
      s2: { status: 'transferred', activeTo: '2026-03-04' },
      s4: { status: 'transferred', activeFrom: '2026-02-01', activeTo: '2026-02-20' },
    },
    assessments: [
      { date: '2026-03-02', grades: [null, 7] },
      { date: '2026-03-09', grades: [8] },
    ],
    entries: daily(10, (n) => ({ s1: n === 9 ? 'absent' : 'present', s2: n < 2 ? 'present' : 'absent' })),
  });
  const attendance = group.pdf('attendance');
  const marksOf = (name) => rowsOf(attendance, name)[0].slice(2, 12).join('');
  assert.equal(marksOf('Alice Matrícula em 07/03'), '––––––•••F');
  assert.deepEqual(totalsOf(attendance, 'Alice'), ['4', '1', '0', '75,0%']);
  assert.equal(marksOf('Bento Transferido em 04/03'), '••FF––––––');
  assert.deepEqual(totalsOf(attendance, 'Bento'), ['4', '2', '0', '50,0%']);
  assert.equal(marksOf('Cora'), '');
  assert.deepEqual(rowsOf(attendance, 'Davi'), []);

  const achievement = group.pdf('achievement');
  assert.deepEqual(rowsOf(achievement, 'Alice')[0].slice(2), ['—', '8,0', '8,0'], 'not incomplete');
  assert.deepEqual(rowsOf(achievement, 'Bento Transferido')[0].slice(2), ['7,0', '—', '7,0']);
});

test('25 listed, 2 inactive and 2 absent is 21 of 23; slots are in order, with their skills', () => {
  const gone = { status: 'inactive' };
  const marks = marksFor(23, { s1: 'absent', s2: 'absent' });
  const entries = [
    lessonRecord({ date: '2026-03-02', slot: 10, marks, notes: { s1: 'Particular' } }),
    lessonRecord({ date: '2026-03-02', slot: 2, marks, content: 'Frações', skills: ['EX-1', 'EX-2'] }),
  ];
  const pdf = classWith({ students: 25, student: { s24: gone, s25: gone }, entries }).pdf('lessons');
  assert.deepEqual(rowsIn(pdf).slice(-2), [
    ['02/03/2026', '2', 'Frações Habilidades: EX-1, EX-2', '21 de 23'],
    ['02/03/2026', '10', '—', '21 de 23'],
  ]);
  assert.doesNotMatch(pdf.html, /Particular/);
});

for (const [justifiedCountsAsPresent, percent, legend] of [
  [true, '75,0%', /conta como presença/],
  [false, '50,0%', /conta como falta/],
]) {
  test(`justifiedCountsAsPresent ${justifiedCountsAsPresent} gives ${percent}, and the legend says why`, () => {
    const entries = daily(4, (n) => ({ s1: ['absent', 'justified'][n] ?? 'present' }));
    const group = classWith({ students, rule: { justifiedCountsAsPresent }, entries });
    assert.deepEqual(totalsOf(group.pdf('attendance'), 'Alice'), ['4', '1', '1', percent]);
    assert.deepEqual(rowsOf(group.pdf('council'), 'Alice')[0].slice(3, 7), ['1', '1', percent, percent]);
    for (const type of ['attendance', 'council']) assert.match(group.pdf(type).html, legend);
  });
}

test('only the register adds the civil name to a social name', () => {
  const group = classWith({ students, student: { s2: { socialName: 'Bia' } }, lessons: 1, assessments: 1 });
  for (const type of ['attendance', 'achievement'])
    assert.equal(rowsOf(group.pdf(type), 'Bia')[0][1], 'Bia Nome civil: Bento');
  assert.equal(rowsOf(group.pdf('council'), 'Bia')[0][1], 'Bia');
});

test('exempt, blank and zero differ; computed, recovery and override are all printed, with the note', () => {
  const pdf = classWith({
    students: [...students, 'Davi'],
    rule: { recovery: true },
    assessments: [{ grades: [8, 8, 8, 5.8] }, { grades: [null, null, 0, 6.1] }],
    entries: [
      resultRecord({ assessmentId: assessmentId(2), exempt: true }),
      periodResultRecord({ studentId: 's3', computed: 4, recovery: 6.5 }),
      periodResultRecord({
        studentId: 's4',
        computed: 6,
        recovery: 9,
        override: 7,
        overrideNote: 'Conselho',
      }),
    ],
  }).pdf('achievement');
  const figures = (name) => rowsOf(pdf, name)[0].slice(2);
  assert.deepEqual(figures('Alice'), ['8,0', 'Disp.', '8,0', '—', '—', '8,0']);
  assert.deepEqual(figures('Bento'), ['8,0', '—', '8,0', '—', '—', '8,0*']);
  assert.deepEqual(figures('Cora'), ['8,0', '0,0', '4,0', '6,5', '—', '6,5']);
  assert.deepEqual(figures('Davi'), ['5,8', '6,1', '6,0', '9,0', '7,0', '7,0']);
  assert.match(rowsOf(pdf, 'Davi')[1][2], /Vale o ajuste Conselho$/);
});

test('a result that she enters herself is no override', () => {
  const entries = [periodResultRecord({ override: 7 })];
  const pdf = classWith({ students, rule: { formula: 'manual' }, entries }).pdf('achievement');
  assert.deepEqual(rowsOf(pdf, 'Alice'), [['1', 'Alice', '7,0']]);
});

test('a grade or a text from before a change of rule is printed as it is, and flagged', () => {
  const entries = [resultRecord({ studentId: 's2', text: 'Lê com autonomia' })];
  const pdf = classWith({ students, rule: { step: 0.5 }, assessments: [{ grades: [7.25] }], entries }).pdf(
    'achievement',
  );
  assert.deepEqual(
    rowsOf(pdf, 'Alice').map((cells) => cells[2]),
    ['7,25', 'Fora da regra atual'],
  );
  assert.equal(rowsOf(pdf, 'Bento')[1].at(-1), 'Lê com autonomia');
});

test('a date range includes both ends, and lists its assessments beside the whole period’s result', () => {
  const group = classWith({
    students,
    assessments: [
      { date: '2026-03-04', grades: [10] },
      { date: '2026-03-05', grades: [5] },
    ],
    entries: daily(6, () => marksFor(3)),
  });
  const span = { from: '2026-03-02', to: '2026-03-04' };
  assert.equal(group.report('attendance', span).given, 3);
  const pdf = group.pdf('achievement', span);
  assert.deepEqual(rowsOf(pdf, 'Alice')[0].slice(2), ['10,0', '7,5']);
  assert.match(pdf.html, /O resultado é o do período inteiro/);
  assert.deepEqual(withEnd(span, 'from', '2026-03-09'), { from: '2026-03-09', to: '2026-03-09' });
  assert.deepEqual(withEnd(span, 'to', '2026-03-01'), { from: '2026-03-01', to: '2026-03-01' });
});

test('an empty range gives empty reports', () => {
  const group = classWith({ lessons: 2, assessments: 1 });
  for (const type of ['attendance', 'lessons', 'achievement']) {
    assert.equal(group.report(type, { from: '2026-03-02', to: '2026-03-04' }).empty, true, type);
    assert.equal(group.report(type).empty, false, type);
  }
  assert.equal(classWith().report('council').empty, true);
});

test('the year takes in a lesson between periods, and stands in for a period that is gone', () => {
  const group = classWith({ periods: TWO_PERIODS, entries: [lessonRecord({ date: '2026-04-02' })] });
  assert.equal(group.report('lessons', chosenSpan(group.classroom, { value: 'period:gone' })).given, 1);
});

test('a report says so when, and only when, what it covers is not synced', () => {
  const warned = (entry) => {
    const group = classWith({ periods: TWO_PERIODS, lessons: 2, assessments: 1, entries: [entry] });
    const span = periodSpan(group.classroom.periods[1]);
    return ['attendance', 'lessons', 'achievement', 'council'].filter((type) =>
      group.pdf(type, span).html.includes('não sincronizados'),
    );
  };
  const [march, may] = ['2026-03-02', '2026-05-02'].map((date) => lessonRecord({ date }));
  const overLessons = ['attendance', 'lessons', 'council'];
  assert.deepEqual(warned(may), []);
  assert.deepEqual(warned({ ...may, syncState: 'rejected' }), overLessons);
  assert.deepEqual(warned({ ...may, data: null, syncState: 'pending' }), overLessons);
  assert.deepEqual(warned({ ...march, syncState: 'pending' }), ['council']);
  assert.deepEqual(warned({ ...resultRecord({ numeric: 1 }), syncState: 'pending' }), [
    'achievement',
    'council',
  ]);
  assert.deepEqual(warned({ ...periodResultRecord(), syncState: 'pending' }), ['council']);
});

test('the council’s sheet has the results so far, their average, attendance and warnings', () => {
  const group = classWith({
    students,
    periods: TWO_PERIODS,
    assessments: [
      { periodId: 'p1', grades: [7, 9] },
      { periodId: 'p2', grades: [4, 9] },
    ],
    entries: daily(46, (n) => marksFor(3, n > 40 && { s1: 'absent' })),
  });
  const pdf = group.pdf('council', yearSpan(group.classroom));
  const [alice] = rowsOf(pdf, 'Alice');
  assert.deepEqual(alice.slice(2, -1), ['7,0', '4,0', '5,5', '5', '0', '50,0%', '89,1%']);
  assert.match(alice.at(-1), /5 dias seguidos.*abaixo de 75%.*abril.*Abaixo da média/);
  assert.equal(rowsOf(pdf, 'Bento')[0].at(-1), '');
});

test('the last council of four periods has 45 students on one page', () => {
  const periods = ['03-01', '03-21', '04-10', '05-01'].map((day) => ({
    startDate: `2026-${day}`,
    endDate: addDays(`2026-${day}`, 19),
  }));
  const grades = Array.from({ length: 45 }, (_, n) => 100 - n);
  const assessments = periods.map((_, n) => ({ periodId: `p${n + 1}`, grades }));
  const rule = { max: 100, step: 0.5, passMark: 60 };
  for (const language of ['pt', 'en']) {
    const group = classWith({ students: 45, rule, periods, assessments, lessons: 22, language });
    const pdf = group.pdf('council', periodSpan(group.classroom.periods[3]));
    assert.deepEqual(rowsIn(pdf).at(-1).slice(2, 7), Array(5).fill(language === 'pt' ? '56,0' : '56.0'));
    assert.equal(pdf.html.match(/class="sheet"/g).length, 1);
  }
});

test('the results of a period under way are called partial, and a partial sum stays out of the average', () => {
  const assessments = [
    { periodId: 'p1', grades: [7] },
    { periodId: 'p2', grades: [2] },
  ];
  const group = classWith({ students, rule: { formula: 'sum' }, periods: TWO_PERIODS, assessments });
  const [ended, current] = group.classroom.periods.map(periodSpan);
  for (const type of ['achievement', 'council']) {
    assert.doesNotMatch(group.pdf(type, ended).html, /parciais/);
    assert.match(group.pdf(type, current).html, /2º\strimestre:\shá\sresultados\sainda\sparciais/);
  }
  assert.deepEqual(rowsOf(group.pdf('council', current), 'Alice')[0].slice(2, 5), ['7,0', '2,0', '7,0']);
});

test('a lesson without marks has no roll call, and a month with few lessons is still named', () => {
  const entries = ['03-30', '03-31', '04-01'].map((day) => lessonRecord({ date: `2026-${day}`, marks: {} }));
  const group = classWith({ entries });
  assert.equal(rowsIn(group.pdf('lessons')).at(-1).at(-1), 'Sem chamada');
  assert.deepEqual(rowsIn(group.pdf('attendance'))[1].slice(1, 3), ['Mar', '04']);
});

test('dates begin as this month, or after the year as its last; with no periods a report covers the year', () => {
  const group = classWith({ lessons: 2 });
  const choiceOn = (today) => Object.values(firstChoice(group.classroom, today));
  assert.deepEqual(choiceOn('2026-04-17'), ['period:p1', '2026-04-01', '2026-04-17']);
  assert.deepEqual(choiceOn('2027-01-07'), ['period:p1', '2026-05-01', '2026-05-30']);
  const bare = { ...group.classroom, periods: [] };
  assert.equal(group.report('attendance', chosenSpan(bare, firstChoice(bare, '2026-05-20'))).given, 2);
});

test('no bar of the spread holds both passes and fails', () => {
  const filled = (rule, values) =>
    spreadOf({ form: 'numeric', min: 0, ...rule }, values).flatMap(({ from, count }) =>
      count ? [[from, count]] : [],
    );
  assert.deepEqual(filled({ max: 10, step: 0.1, passMark: 6 }, [5.9, 6, 6.9, 10]), [
    [5, 1],
    [6, 2],
    [10, 1],
  ]);
  assert.deepEqual(filled({ max: 100, step: 1, passMark: 65 }, [64, 65]), [
    [60, 1],
    [65, 1],
  ]);
  assert.deepEqual(filled({ form: 'concept', concepts: ['A', 'B'] }, ['B', 'B']), [['B', 2]]);
});
