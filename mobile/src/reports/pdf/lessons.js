// The lesson records: each lesson's date, slot and whole content. Notes on students stay out of it.
import { DASH } from '../../i18n/format.js';
import { lessonCountText, presentText, skillsText } from '../wording.js';
import { reportDocument, stacked } from './register.js';

export function lessonsPdf(texts, report, issue) {
  const { t, format } = texts;
  const columns = [
    { title: t('common.date'), width: 74 },
    { title: t('reports.lessons.slot'), width: 38, align: 'center' },
    { title: t('reports.lessons.content') },
    { title: t('reports.lessons.present'), width: 70, align: 'center' },
  ];
  const rows = report.lessons.map((lesson) => [
    format.date(lesson.date),
    lesson.slot,
    stacked(lesson.content?.trim() || DASH, skillsText(texts, lesson)),
    presentText(texts, 'reports.lessons.presentOf', report.classroom.students, lesson),
  ]);
  return reportDocument(texts, 'lessons', report, issue, {
    summary: lessonCountText(texts, report),
    sections: [{ columns, rows }],
  });
}
