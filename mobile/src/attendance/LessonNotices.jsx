// What she should know about the open roll call: a rejection, why it is blocked or where it came from, its draft.
import { hasRollCall, parseLessonKey } from '@caderneta/core';
import { router } from 'expo-router';
import { RestoredDraftNotice } from '../data/DraftNotices.jsx';
import { useWrite } from '../data/useWrite.js';
import { writeDraft } from '../db/drafts.js';
import { problemText } from '../i18n/problemText.js';
import { useTexts } from '../i18n/useTexts.js';
import { RejectionNotice } from '../outbox/RejectionNotice.jsx';
import { draftLink } from '../todo/useToDo.js';
import { Notice } from '../ui/Notice.jsx';
import { slotsOfForm } from './form.js';

/** `entries` are those of the form's slots as they stand now, deleted ones included. */
export function LessonNotices({ classroom, opening, draft, problem, entries, onMove, onChoose }) {
  const texts = useTexts();
  const { t } = texts;
  const { form } = draft;
  const edited = draft.status !== 'clean';
  const standing = problem
    ? blockOf(texts, problem, classroom.days[form.date])
    : originOf(texts, { classroom, opening, form, entries });
  return (
    <>
      <RejectionNotice
        entries={entries}
        unsaved={edited && opening.name}
        actions={[onMove && { label: t('attendance.move'), onPress: onMove }]}
      />
      {standing && <Notice {...standing} />}
      {problem && edited && (
        <Notice
          icon="file-lock-outline"
          text={t('attendance.draftBlocked')}
          actions={[{ label: t('outbox.review'), onPress: () => router.replace(draftLink(opening.name)) }]}
        />
      )}
      {!problem && opening.leftBehind && (
        <LeftBehindNotice {...opening.leftBehind} disabled={edited} onChoose={onChoose} />
      )}
      {!problem && (!opening.carried || opening.outdated) && (
        <RestoredDraftNotice draft={draft} outdated={opening.outdated} />
      )}
    </>
  );
}

// She may notice the wrong date only after marking everyone.
function LeftBehindNotice({ date, name, here, disabled, onChoose }) {
  const { t, format } = useTexts();
  const write = useWrite();
  const bring = () =>
    write(
      (store) => writeDraft(store, name, here),
      () => onChoose({ slots: slotsOfForm(here).join(), from: name.key }),
    );
  return (
    <Notice
      tone="navy"
      icon="file-restore-outline"
      text={t('attendance.leftBehind', { date: format.day(date) })}
      actions={[
        here && { label: t('attendance.bring', { date: format.day(here.date) }), disabled, onPress: bring },
      ]}
    />
  );
}

function blockOf(texts, problem, day) {
  const text = problemText(texts, problem);
  return problem.code === 'periodClosed'
    ? { tone: 'navy', icon: 'lock-outline', title: problem.params.period, text }
    : { icon: 'calendar-remove-outline', title: day?.label, text };
}

function originOf({ t, format }, { classroom, opening, form, entries }) {
  const [{ saved }] = form.lessons;
  if (form.movedFrom) {
    if (saved) return { icon: 'calendar-remove-outline', text: t('attendance.slotTaken') };
    const [from, to] = [parseLessonKey(form.movedFrom.key).date, form.date].map(format.day);
    return { tone: 'navy', icon: 'calendar-arrow-right', text: t('attendance.moving', { from, to }) };
  }
  if (form.conflictIds) {
    const text = t(opening.sheHadDeleted ? 'attendance.deletionInConflict' : 'outbox.conflict.inForm');
    return { tone: 'navy', icon: 'compare-horizontal', text };
  }
  if (!saved || entries.some(({ rejection }) => rejection)) return null;
  if (entries.some(({ queued }) => queued))
    return { icon: 'cloud-clock-outline', text: t('outbox.why.queued') };
  const text = t(hasRollCall(classroom.students, saved) ? 'attendance.editing' : 'attendance.unmarked');
  return { tone: 'navy', icon: 'pencil-outline', text };
}
