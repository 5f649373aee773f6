// The one thing that she should know about the lesson that is open: why it is blocked, or where it came from.
import { parseLessonKey } from '@caderneta/core';
import { problemText } from '../i18n/problemText.js';
import { useTexts } from '../i18n/useTexts.js';
import { Notice } from '../ui/Notice.jsx';

export function LessonNotice({ classroom, form, problem, entry }) {
  const texts = useTexts();
  const { t, format } = texts;
  if (problem) {
    const closed = problem.code === 'periodClosed';
    return (
      <Notice
        tone={closed ? 'navy' : 'waiting'}
        icon={closed ? 'lock-outline' : 'calendar-remove-outline'}
        title={closed ? problem.params.period : classroom.days[form.date]?.label}
        text={problemText(texts, problem)}
      />
    );
  }
  if (form.movedFrom) {
    if (form.lessons[0].saved)
      return <Notice icon="calendar-remove-outline" text={t('attendance.slotTaken')} />;
    const from = format.day(parseLessonKey(form.movedFrom.key).date);
    return (
      <Notice
        tone="navy"
        icon="calendar-arrow-right"
        text={t('attendance.moving', { from, to: format.day(form.date) })}
      />
    );
  }
  if (form.conflictIds)
    return <Notice tone="navy" icon="compare-horizontal" text={t('outbox.conflict.inForm')} />;
  if (entry?.queued) return <Notice icon="cloud-clock-outline" text={t('outbox.why.queued')} />;
  if (form.lessons[0].saved && !entry?.rejection)
    return <Notice tone="navy" icon="pencil-outline" text={t('attendance.editing')} />;
  return null;
}
