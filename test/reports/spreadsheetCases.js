// Exports, and the cells that a reader must find in them. A blank cell is null.
import { assessmentId, lessonRecord, resultRecord } from '../../dev/sample/index.js';
import { classWith, LONG_TEXT, longText } from './support.js';

const TEXTS = [LONG_TEXT, longText('😀'), '<b>x</b> & y', '=1+1', '7', 'linha 1\nlinha 2', '__proto__'];
const marks = ['absent', 'justified', 'present', 'present'];

export const SPREADSHEET_CASES = [
  {
    about: 'grades are numbers, a missing one is blank, and a title is never a formula',
    group: classWith({
      name: '7º A/B',
      rule: { formula: 'weightedMean', step: 0.5, justifiedCountsAsPresent: false },
      students: ['Alice', { name: 'Bento', socialName: 'Bia' }, 'Cora'],
      student: { s3: { status: 'transferred', activeTo: '2026-04-10' } },
      assessments: [
        { title: '=1+1', date: '2026-03-02', weight: 0.5, grades: [7, 0, 9.5] },
        { title: 'Prova', date: '2026-04-20', weight: 2, grades: [7.25] },
        { title: 'Prova', date: '2026-05-04' },
      ],
      entries: [
        resultRecord({ assessmentId: assessmentId(3), exempt: true }),
        ...marks.map((s1, n) => lessonRecord({ date: `2026-03-0${n + 1}`, marks: { s1, s3: 'present' } })),
      ],
    }),
    results: [
      ['Nome', '=1+1', 'Prova', 'Prova (2)', 'Frequência %'],
      ['Alice', 7, 7.25, 'Dispensado', 50],
      ['Bia', 0, null, null, null],
      ['Cora (Transferido em 10/04)', 9.5, null, null, 100],
    ],
  },
  {
    about: 'texts stay texts, whole',
    group: classWith({
      language: 'en',
      rule: { form: 'descriptive' },
      students: TEXTS.map((_, n) => `Aluno ${n}`),
      assessments: [{ title: 'Parecer', grades: TEXTS }],
    }),
    results: [['Name', 'Parecer', 'Attendance %'], ...TEXTS.map((text, n) => [`Aluno ${n}`, text, null])],
  },
];
