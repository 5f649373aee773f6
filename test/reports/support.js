// Classes for the reports' tests, and the reports made from them with no screen in between.
import { classroomsOf, referenceSchema } from '@caderneta/core';
import { referenceOf, smallWorld } from '../../dev/sample/index.js';
import { TEXTS } from '../../mobile/src/i18n/index.js';
import { achievementReport } from '../../mobile/src/reports/achievement.js';
import { attendanceReport, lessonsReport } from '../../mobile/src/reports/attendance.js';
import { councilReport } from '../../mobile/src/reports/council.js';
import { achievementPdf } from '../../mobile/src/reports/pdf/achievement.js';
import { attendancePdf } from '../../mobile/src/reports/pdf/attendance.js';
import { councilPdf } from '../../mobile/src/reports/pdf/council.js';
import { lessonsPdf } from '../../mobile/src/reports/pdf/lessons.js';
import { recordsOf } from '../../mobile/src/reports/records.js';
import { periodSpan } from '../../mobile/src/reports/span.js';
import { exportReport, spreadsheetFile } from '../../mobile/src/reports/spreadsheet.js';

export const TODAY = '2026-05-20';

const REPORTS = {
  attendance: [attendanceReport, attendancePdf],
  lessons: [lessonsReport, lessonsPdf],
  achievement: [achievementReport, achievementPdf],
  council: [councilReport, councilPdf],
};

/** `seed` repeated to the 2,000 characters that she can type. */
export const longText = (seed) => [...seed.repeat(2000)].slice(0, 2000).join('');

export const LONG_TEXT = longText('Avaliação: João compreende frações 😀 e já lê gráficos. ');

/** Takes smallWorld's options. A record among `entries` may have a `syncState`, or null data. */
export function classWith({ entries = [], language = 'pt', ...options } = {}) {
  const world = smallWorld({
    today: TODAY,
    periods: [{ startDate: '2026-03-01', endDate: '2026-05-30' }],
    ...options,
  });
  const [classroom] = classroomsOf(referenceSchema.parse(referenceOf(world, 't1')));
  const byKey = new Map(
    [...world.records, ...entries].map((entry) => [entry.key, { syncState: 'synced', ...entry }]),
  );
  const records = recordsOf([...byKey.values()]);
  const texts = TEXTS[language];
  const report = (type, span = periodSpan(classroom.periods[0])) =>
    REPORTS[type][0](classroom, records, span, TODAY);
  return {
    classroom,
    report,
    pdf: (type, span) =>
      REPORTS[type][1](texts, report(type, span), { teacher: world.teachers[0], today: TODAY }),
    xls: () => spreadsheetFile(texts, exportReport(classroom, records, classroom.periods[0]), TODAY),
  };
}

/** The cells of each table row in a PDF's HTML, still escaped, with line breaks as spaces. */
export const rowsIn = ({ html }) =>
  [...html.matchAll(/<tr>(.*?)<\/tr>/gs)].map(([, row]) =>
    [...row.matchAll(/<td[^>]*>(.*?)<\/td>/gs)].map(([, cell]) => cell.replaceAll('\n', ' ')),
  );

export const rowsOf = (pdf, name) => rowsIn(pdf).filter((cells) => cells[1]?.startsWith(name));
