// The PDFs that are hardest to lay out: 45 students, 120 lessons, long names, and the longest texts of every shape.
import {
  assessmentId,
  lessonRecord,
  marksFor,
  periodResultRecord,
  resultRecord,
} from '../../dev/sample/index.js';
import { classWith, LONG_TEXT, longText } from './support.js';

export const HARD_TEXTS = [
  LONG_TEXT,
  longText('REVISÃO DO CONTEÚDO COM WHATSAPP E MÚSICA. '),
  longText('W'),
  longText('um item da lista\n'),
  longText('😀'),
  '<b>x</b> & y',
];

const fullClass = (options) =>
  classWith({
    name: '7º A/B',
    school: {
      name: 'Escola Estadual de Ensino Médio Professora Maria Auxiliadora de Albuquerque Wojciechowski',
    },
    students: 45,
    student: {
      s3: { name: 'MARIA EDUARDA WOJCIECHOWSKI DE ALBUQUERQUE DOS SANTOS DALL’AGNOL' },
      s6: { status: 'transferred', activeTo: '2026-04-10' },
      s9: { socialName: 'Ariel Corrêa' },
      s45: { activeFrom: '2026-04-20' },
    },
    lessons: 120,
    ...options,
  });

const lessons = HARD_TEXTS.map((content, index) => ({
  ...lessonRecord({
    date: `2026-03-2${index + 2}`,
    content,
    skills: ['EX-MAT7-01', 'EX-MAT7-02'],
    marks: marksFor(44, { s2: 'justified', s4: 'absent' }),
  }),
  syncState: 'pending',
}));

export function hardPdfs() {
  const numeric = fullClass({
    rule: { formula: 'weightedMean', recovery: true },
    assessments: 4,
    entries: [
      ...lessons,
      resultRecord({ assessmentId: assessmentId(2), studentId: 's2', exempt: true }),
      resultRecord({ studentId: 's5' }),
      periodResultRecord({ studentId: 's3', override: 5, overrideNote: LONG_TEXT }),
      periodResultRecord({ studentId: 's4', recovery: 9.5 }),
    ],
  });
  const concepts = ['Construção Satisfatória', 'Construção Parcial', 'Construção Restrita'];
  const byConcept = fullClass({ rule: { form: 'concept', concepts }, assessments: 3, language: 'en' });
  return {
    attendance: numeric.pdf('attendance'),
    lessons: numeric.pdf('lessons'),
    achievement: numeric.pdf('achievement'),
    council: numeric.pdf('council'),
    manyAssessments: fullClass({ assessments: 26 }).pdf('achievement'),
    concepts: byConcept.pdf('achievement'),
    attendanceInEnglish: byConcept.pdf('attendance'),
    descriptive: fullClass({ rule: { form: 'descriptive' }, assessments: [{ grades: HARD_TEXTS }] }).pdf(
      'achievement',
    ),
  };
}
