// The invented network: its rules, schools, classes, timetables and teachers.
import { buildRule } from '../rules.js';

const RULES = {
  mean: buildRule({ id: 'media', recovery: true }),
  weighted: buildRule({ id: 'ponderada', formula: 'weightedMean', step: 0.5 }),
  sum: buildRule({ id: 'soma', formula: 'sum', justifiedCountsAsPresent: false }),
  manual: buildRule({ id: 'manual', formula: 'manual', max: 100, step: 1, passMark: 60 }),
  concept: buildRule({ id: 'conceito', form: 'concept' }),
  descriptive: buildRule({
    id: 'parecer',
    form: 'descriptive',
    instruments: ['Portfólio', 'Autoavaliação', 'Observação'],
  }),
};

export const BELLS = {
  morning: ['07:30', '08:20', '09:10', '10:15', '11:05'],
  afternoon: ['13:15', '14:05', '14:55', '16:00', '16:50'],
  evening: ['19:00', '19:45', '20:30', '21:25', '22:10'],
};

const TRANSFERS = { 6: 'transferred', last: 'late' };

/** Parallel classes of 35 for the teacher-year; `stories` go round them. */
function parallel(numbers, fields) {
  const stories = [
    { ...TRANSFERS, 12: 'oftenAbsent', 20: 'struggling' },
    { 17: 'struggling' },
    { 9: 'stoppedComing', 23: 'ill' },
    { ...TRANSFERS, 28: 'badMonth' },
  ];
  return numbers.map((number, index) => ({
    number,
    size: 35,
    stories: stories[index % stories.length],
    graded: [3, 3, 3],
    ...fields,
  }));
}

// `ends` are the trimesters' last days, counted from today. A timetable has a line for each of five days, with
// today's first, and a class's number for each bell. A school that is `alwaysOpen` has lessons on every day
// to come. `stories` go by roll number, and `graded` counts the assessments already held in each trimester.
export const ANA_SCHOOLS = [
  {
    id: 'coxilha-verde',
    name: 'E.E.E.F. Coxilha Verde',
    ends: [-84, 5, 100],
    alwaysOpen: true,
    timetable: {
      morning: ['71 71 82 82 72', '72 72 - 82', '82 82 71 71', '- 71 72 72', ''],
      afternoon: ['', '', '61', '', '61 61'],
    },
    classes: [
      {
        number: 71,
        subject: 'math7',
        rule: RULES.mean,
        size: 31,
        stories: {
          3: 'longName',
          8: 'badMonth',
          14: 'struggling',
          19: 'ill',
          22: 'transferred',
          last: 'late',
        },
        unrecorded: 2,
      },
      {
        number: 72,
        subject: 'math7',
        rule: RULES.mean,
        size: 29,
        stories: { 11: 'struggling' },
        noContent: true,
      },
      {
        number: 82,
        subject: 'math8',
        rule: RULES.weighted,
        size: 32,
        stories: { ...TRANSFERS, 4: 'stoppedComing', 9: 'struggling', 15: 'socialName', 21: 'oftenAbsent' },
        partGraded: true,
      },
      { number: 61, subject: 'science6', rule: RULES.concept, size: 26, stories: { 13: 'inactive' } },
    ],
  },
  {
    id: 'lagoa-clara',
    name: 'E.E.E.M. Lagoa Clara',
    ends: [-70, 24, 120],
    timetable: { evening: ['101 - 301', '201 201 301', '', '101 101', '201'] },
    classes: [
      {
        number: 101,
        subject: 'physics1',
        rule: RULES.sum,
        size: 34,
        stories: { ...TRANSFERS, 10: 'ill', 18: 'oftenAbsent', 25: 'struggling' },
        unrecorded: 1,
      },
      { number: 201, subject: 'physics2', rule: RULES.manual, size: 27, stories: { 7: 'struggling' } },
      {
        number: 301,
        subject: 'lifePlan',
        rule: RULES.descriptive,
        size: 21,
        graded: [2, 1, 0],
        noTimes: true,
      },
    ],
  },
];

export const TEACHER_YEAR_LESSONS = 1300;

export const DENISE_SCHOOLS = [
  {
    id: 'vento-minuano',
    name: 'Colégio Estadual Vento Minuano',
    ends: [-170, -65, 40],
    alwaysOpen: true,
    timetable: {
      morning: [
        '111 111 112 112 113',
        '114 114 115 115 116',
        '117 117 118 118 111',
        '113 113 116 116 112',
        '114 115 117 118',
      ],
    },
    classes: [
      ...parallel([111, 112, 113, 114], { subject: 'math1', rule: RULES.mean, graded: [3, 4, 3] }),
      ...parallel([115, 116, 117, 118], { subject: 'math1', rule: RULES.mean }),
    ],
  },
  {
    id: 'passo-do-butia',
    name: 'Instituto Estadual Passo do Butiá',
    ends: [-170, -65, 40],
    timetable: { afternoon: ['211 211', '212 212 213 213', '214 214', '215 215', '216 216'] },
    classes: parallel([211, 212, 213, 214, 215, 216], { subject: 'physics2', rule: RULES.weighted }),
  },
];

export const classIdOf = (number) => `turma-${number}`;

const classIdsIn = (schools) =>
  schools.flatMap(({ classes }) => classes.map(({ number }) => classIdOf(number)));

export const TEACHERS = [
  {
    username: 'ana',
    name: 'Ana Lúcia Fagundes',
    about: 'seven classes in two schools, with every form of assessment',
    classIds: classIdsIn(ANA_SCHOOLS),
  },
  { username: 'bruno', name: 'Bruno Weber', about: 'shares Turma 82 with Ana', classIds: [classIdOf(82)] },
  { username: 'carla', name: 'Carla Dornelles', about: 'no classes', classIds: [] },
  {
    username: 'denise',
    name: 'Denise Kuhn Barcellos',
    about: 'a full year: 14 classes of 35, 1,300 lessons',
    classIds: classIdsIn(DENISE_SCHOOLS),
  },
];
